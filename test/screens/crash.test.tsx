import { screen, userEvent } from "@testing-library/react-native";

import { getSectionsPath } from "@/storage/document-storage";

import { addTestDocument } from "../factories";
import { createPhone, renderApp } from "../render-app";

it("returns to the Library after a screen fails to render", async () => {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const phone = await createPhone({ account: null });
    const { id } = await addTestDocument(phone.store);
    await phone.store.files.writeText(getSectionsPath(phone.store, id), "[null]");
    renderApp(phone, `/documents/${id}`);

    await userEvent.press(await screen.findByRole("button", { name: "Start again" }));

    expect(await screen.findByRole("button", { name: "Add" })).toBeOnTheScreen();
});

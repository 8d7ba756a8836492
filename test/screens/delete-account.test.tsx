import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { getOriginalPath } from "@/storage/document-storage";

import { createPlanAccount } from "../account-factories";
import { addUploadedDocument } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createErrorResponse } from "../stub-server";
import { createTestNetwork } from "../test-services";

const URL = "/settings/delete-account";

async function typeConfirmation(text) {
    const input = await screen.findByLabelText("Type DELETE to confirm");
    fireEvent.changeText(input, text);
    return input;
}

function getDeleteButton() {
    return screen.getByRole("button", { name: "Delete my account" });
}

describe("Delete account", () => {
    it.each(["", "DELET", "delete"])("disables the button for the text %j", async (text) => {
        renderApp(await createPhone(), URL);

        await typeConfirmation(text);

        expect(getDeleteButton()).toBeDisabled();
    });

    it("accepts the space that a keyboard adds after the word", async () => {
        renderApp(await createPhone(), URL);

        await typeConfirmation("DELETE ");

        expect(getDeleteButton()).toBeEnabled();
    });

    it("explains a wrong word when it is submitted", async () => {
        renderApp(await createPhone(), URL);

        fireEvent(await typeConfirmation("delete"), "submitEditing");

        expect(screen.getByText("Type the word DELETE, in capitals.")).toBeOnTheScreen();
    });

    it("erases the phone's copy and returns to Welcome", async () => {
        const phone = await createPhone();
        const { id } = await addUploadedDocument(phone.store);
        phone.server.handlers["DELETE /me"] = () => undefined;
        renderApp(phone, URL);

        await typeConfirmation("DELETE");
        fireEvent.press(getDeleteButton());

        expect(await screen.findByText("Your account and its data have been deleted.")).toBeOnTheScreen();
        expect(await phone.services.tokenStore.read()).toBeNull();
        expect(await phone.services.files.exists(getOriginalPath(phone.store, id))).toBe(false);
        expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(phone.store.ownerId))).toEqual([]);
    });

    it("keeps the phone's copy when the server fails", async () => {
        const phone = await createPhone();
        const { id } = await addUploadedDocument(phone.store);
        phone.server.handlers["DELETE /me"] = () => createErrorResponse(503, "service_unavailable");
        renderApp(phone, URL);

        await typeConfirmation("DELETE");
        fireEvent.press(getDeleteButton());

        expect(await screen.findByText(/server is busy/)).toBeOnTheScreen();
        expect(await phone.services.files.exists(getOriginalPath(phone.store, id))).toBe(true);
    });

    it("disables the button while offline", async () => {
        renderApp(await createPhone({ network: createTestNetwork(false) }), URL);

        await typeConfirmation("DELETE");

        expect(getDeleteButton()).toBeDisabled();
    });

    it("tells a paying user that a subscription continues", async () => {
        renderApp(await createPhone({ account: createPlanAccount({ plan: "pro" }) }), URL);

        expect(await screen.findByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
    });
});

import { screen, userEvent } from "@testing-library/react-native";

import { createPhone, renderApp } from "../render-app";
import { createErrorResponse, stubServer } from "../stub-server";
import { createTestServices } from "../test-services";

function renderFreshInstall() {
    stubServer();
    renderApp({ services: createTestServices() });
}

it("lets a guest through to the Library", async () => {
    renderFreshInstall();

    await userEvent.press(await screen.findByRole("button", { name: "Continue as guest" }));

    expect(await screen.findByText("No documents yet – add a file or scan a page.")).toBeOnTheScreen();
});

it("says that guest mode still works when the server is unreachable", async () => {
    renderFreshInstall();

    await userEvent.press(await screen.findByRole("button", { name: "Sign in with email" }));

    expect(await screen.findByText(/As a guest you can still add and read documents/)).toBeOnTheScreen();
});

it("returns to Welcome on a 401", async () => {
    const phone = await createPhone();
    phone.server.handlers["GET /me"] = () => createErrorResponse(401, "unauthorized");

    renderApp(phone);

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

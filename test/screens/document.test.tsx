import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { getSectionsPath } from "@/storage/document-storage";

import { addTestResult, addTestDocument, addUploadedDocument, createResult, createServerDocument } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createErrorResponse } from "../stub-server";
import { createTestNetwork } from "../test-services";

async function renderDocument({ phoneOptions = {}, documentOptions = {}, path = "" } = {}) {
    const phone = await createPhone(phoneOptions);
    const document = await addTestDocument(phone.store, documentOptions);
    renderApp(phone, `/documents/${document.id}${path}`);
    return phone;
}

async function pressButton(name) {
    await userEvent.press(await screen.findByRole("button", { name }));
}

it("renames the Document", async () => {
    await renderDocument();
    await pressButton("Lease. Rename");

    fireEvent.changeText(screen.getByLabelText("Title"), "  Flat lease ");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Flat lease. Rename" })).toBeOnTheScreen();
});

it("disables Translate while offline", async () => {
    await renderDocument({ phoneOptions: { network: createTestNetwork(false) } });

    expect(await screen.findByRole("button", { name: "Translate" })).toBeDisabled();
});

it("asks a guest to sign in before an AI action", async () => {
    await renderDocument({ phoneOptions: { account: null } });

    await pressButton("Summarize");

    expect(await screen.findByText("Sign in to use AI")).toBeOnTheScreen();
});

it("names the pages that could not be read", async () => {
    await renderDocument({ documentOptions: { pageCount: 9, unreadablePages: [3, 4, 5, 9] } });

    expect(await screen.findByText(/No text could be read on pages 3–5, 9/)).toBeOnTheScreen();
});

it("offers Scan for a Document without text", async () => {
    await renderDocument({ documentOptions: { sections: [] } });

    expect(await screen.findByRole("button", { name: "Try Scan" })).toBeOnTheScreen();
});

it("highlights a cited quote", async () => {
    await renderDocument({ path: "?order=0&quote=due%20monthly" });

    expect(await screen.findByTestId("highlight")).toHaveTextContent("due monthly");
});

it("shows the translation beneath a cited passage", async () => {
    const phone = await createPhone();
    const { id } = await addTestDocument(phone.store);
    await addTestResult(phone.store, { documentId: id });

    renderApp(phone, `/documents/${id}?order=0&quote=rent`);

    expect(await screen.findByText("Die Miete ist monatlich fällig.")).toBeOnTheScreen();
});

it("says that a Document from another phone needs the internet once", async () => {
    const phone = await createPhone();
    const { id } = await addTestDocument(phone.store);
    await phone.store.files.remove(getSectionsPath(phone.store, id));

    renderApp(phone, `/documents/${id}`);

    expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();
});

it("says that a deleted Document is gone", async () => {
    renderApp(await createPhone(), `/documents/${createServerDocument().id}`);

    expect(await screen.findByText("This document is gone")).toBeOnTheScreen();
});

it("uploads the Document before it starts a translation", async () => {
    const { server } = await renderDocument({ documentOptions: { detectedLanguage: "de" }, path: "/translate" });
    await screen.findByRole("button", { name: "Start" });
    Object.assign(server.handlers, {
        "POST /documents": ({ body }) => createServerDocument(body),
        "PUT /documents/:id/sections": () => undefined,
        "POST /documents/:id/translate": ({ id, body }) => createResult({ ...body, documentId: id }),
    });

    await pressButton("Start");

    await screen.findByText("English translation");
    expect(server.requests.map(({ route }) => route)).toEqual([
        "POST /documents",
        "PUT /documents/:id/sections",
        "POST /documents/:id/translate",
    ]);
});

it("names the same Result when Start is pressed again after a failure", async () => {
    const phone = await createPhone();
    const { id } = await addUploadedDocument(phone.store, { detectedLanguage: "de" });
    phone.server.handlers["POST /documents/:id/translate"] = () => createErrorResponse(503, "service_unavailable");
    renderApp(phone, `/documents/${id}/translate`);
    await pressButton("Start");
    await screen.findByText(/server is busy/);

    await pressButton("Start");

    await waitFor(() => expect(phone.server.requests).toHaveLength(2));
    expect(phone.server.requests[1].body.id).toBe(phone.server.requests[0].body.id);
});

it("finds a target language by its native name", async () => {
    await renderDocument({ path: "/translate" });

    fireEvent.changeText(await screen.findByLabelText("Search languages"), "espanol");

    expect(await screen.findByRole("radio", { name: "Spanish" })).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { deleteDocument } from "@/storage/document-storage";

import { addMembers, addTestChannel, addTurn } from "../chat-factories";
import { addTestDocument } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createTestNetwork } from "../test-services";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const toggleMember = async (title) => fireEvent.press(await screen.findByRole("checkbox", { name: new RegExp(title) }));
const enterName = async (name) => fireEvent.changeText(await screen.findByLabelText("Name"), name);

let phone;

beforeEach(async () => {
    phone = await createPhone();
});

async function openForm(titles = ["Parkallee", "Hafenweg", "Lindenstraße"]) {
    await addMembers(phone.store, titles);
    renderApp(phone, "/channels");
    await pressButton("New channel");
    await screen.findByLabelText("Name");
}

describe("the Channels tab", () => {
    it("lists each Channel with its Document count", async () => {
        await addTestChannel(phone.store);

        renderApp(phone, "/channels");

        expect(await screen.findByRole("button", { name: /^Flat hunt/ })).toHaveTextContent(/2 documents/);
    });

    it("asks a guest to sign in", async () => {
        renderApp(await createPhone({ account: null }), "/channels");

        expect(await screen.findByRole("button", { name: "Sign in with email" })).toBeOnTheScreen();
    });

    it("leads to the Library while it has fewer than two readable Documents", async () => {
        await addMembers(phone.store, ["Parkallee"]);
        await addTestDocument(phone.store, { sections: [] });

        renderApp(phone, "/channels");

        expect(await screen.findByRole("button", { name: "Go to Library" })).toBeOnTheScreen();
    });

    it("shows a new name after renaming", async () => {
        await addTestChannel(phone.store);
        renderApp(phone, "/channels");

        await pressButton("Actions for Flat hunt");
        await pressButton("Rename");
        await enterName(" Leases ");
        await pressButton("Save");

        expect(await screen.findByText("Leases")).toBeOnTheScreen();
    });

    it("deletes a Channel after confirmation and tells the server", async () => {
        const { id } = await addTestChannel(phone.store);
        phone.server.handlers["DELETE /channels/:id"] = () => undefined;
        renderApp(phone, "/channels");

        await pressButton("Actions for Flat hunt");
        await pressButton("Delete channel");
        await pressButton("Delete");

        await waitFor(() => expect(phone.server.getRequests("DELETE /channels/:id")).toMatchObject([{ id }]));
        expect(screen.queryByText("Flat hunt")).toBeNull();
    });
});

describe("creating a Channel", () => {
    it("works offline and reaches the server on reconnect", async () => {
        phone = await createPhone({ network: createTestNetwork(false) });
        phone.server.handlers["POST /channels"] = () => ({});
        await openForm();
        await enterName("Flat hunt");
        await toggleMember("Parkallee");
        await toggleMember("Hafenweg");
        await pressButton("Create channel");
        await screen.findByRole("heading", { name: "Flat hunt" });

        act(() => phone.services.network.setOnline(true));

        await waitFor(() => expect(phone.server.getRequests("POST /channels")[0]?.body.name).toBe("Flat hunt"));
    });

    it("needs two Documents", async () => {
        await openForm();

        await toggleMember("Parkallee");

        expect(screen.getByRole("button", { name: "Create channel" })).toBeDisabled();
    });

    it("needs a name", async () => {
        await openForm();
        await toggleMember("Parkallee");
        await toggleMember("Hafenweg");
        await enterName("   ");

        await pressButton("Create channel");

        expect(screen.getByText("Give the channel a name.")).toBeOnTheScreen();
    });

    it("shows the quota that chatting will use", async () => {
        await openForm();

        await toggleMember("Parkallee");
        await toggleMember("Hafenweg");

        expect(screen.getByText(/2 of your 2 documents/)).toBeOnTheScreen();
    });

    it("finds Documents regardless of case and accents", async () => {
        await openForm();

        fireEvent.changeText(screen.getByLabelText("Search documents"), "LINDENSTRASSE");

        expect(screen.getByRole("checkbox")).toHaveTextContent(/Lindenstraße/);
    });

    it("asks before discarding what was entered", async () => {
        await openForm();
        await enterName("Flat hunt");

        await pressButton("Back");

        expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
    });
});

describe("a Channel's screen", () => {
    it("shows an added member after saving", async () => {
        const { id } = await addTestChannel(phone.store);
        await addMembers(phone.store, ["Lindenstraße"]);
        renderApp(phone, `/channels/${id}`);

        await pressButton("Edit documents");
        await toggleMember("Lindenstraße");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: /^Lindenstraße/ })).toBeOnTheScreen();
    });

    it("refuses a 21st member", async () => {
        const titles = Array.from({ length: 20 }, (_, index) => `Report ${index}`);
        const { id } = await addTestChannel(phone.store, { titles });
        await addMembers(phone.store, ["Appendix"]);
        renderApp(phone, `/channels/${id}/members`);
        fireEvent.changeText(await screen.findByLabelText("Search documents"), "Appendix");

        await toggleMember("Appendix");

        expect(await screen.findByText("A channel holds up to 20 documents.")).toBeOnTheScreen();
        expect(screen.getByRole("checkbox")).not.toBeChecked();
    });

    it("warns and disables Chat below two Documents", async () => {
        const { id, documentIds } = await addTestChannel(phone.store);
        await deleteDocument(phone.store, documentIds[0]);

        renderApp(phone, `/channels/${id}`);

        expect(await screen.findByText("A channel needs at least 2 documents to chat.")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Chat" })).toBeDisabled();
    });

    it("keeps the history readable below two Documents", async () => {
        const { id, documentIds } = await addTestChannel(phone.store);
        await addTurn(phone.store, id);
        await deleteDocument(phone.store, documentIds[0]);
        renderApp(phone, `/channels/${id}`);

        await pressButton("Read earlier answers");

        expect(await screen.findByText("It is due monthly.")).toBeOnTheScreen();
    });

    it("says that a deleted Channel is gone", async () => {
        renderApp(phone, "/channels/unknown");

        expect(await screen.findByText("This channel is gone")).toBeOnTheScreen();
    });
});

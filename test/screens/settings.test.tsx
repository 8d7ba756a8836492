import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { editDocument, getOriginalPath } from "@/storage/document-storage";
import { readPreferences } from "@/storage/preference-storage";
import { updateScanDraft } from "@/storage/scan-draft-storage";

import { createPlanAccount } from "../account-factories";
import { addTestDocument, addUploadedDocument } from "../factories";
import { createPhone, renderApp } from "../render-app";
import { createTestNetwork } from "../test-services";

async function pressButton(name) {
    fireEvent.press(await screen.findByRole("button", { name }));
}

async function confirmSignOut() {
    await pressButton("Sign out");
    await screen.findByText("Sign out?");
    fireEvent.press(within(screen.getByLabelText("Dialog")).getByRole("button", { name: /^Sign out/ }));
    await screen.findByRole("button", { name: "Continue as guest" });
}

async function chooseDefaultLanguage(name) {
    await pressButton(/Translate into/);
    fireEvent.changeText(await screen.findByLabelText("Search languages"), name);
    fireEvent.press(await screen.findByRole("radio", { name }));
}

describe("Settings", () => {
    it("shows the address, plan and usage", async () => {
        renderApp(await createPhone({ account: createPlanAccount({ used: 1 }) }), "/settings");

        expect(await screen.findByText("reader@example.com")).toBeOnTheScreen();
        expect(screen.getByText("Free plan")).toBeOnTheScreen();
        expect(screen.getByText("1 of 2 documents used")).toBeOnTheScreen();
    });

    it("offers a guest sign-in and no account actions", async () => {
        renderApp(await createPhone({ account: null }), "/settings");

        expect(await screen.findByRole("button", { name: "Sign in with email" })).toBeOnTheScreen();
        expect(screen.queryByText("Sign out")).toBeNull();
        expect(screen.queryByText("Delete account and all data")).toBeNull();
    });

    it("saves the default language on the server", async () => {
        const account = createPlanAccount();
        const phone = await createPhone({ account });
        phone.server.handlers["PATCH /me"] = ({ body }) => ({ ...account, ...body });
        renderApp(phone, "/settings");

        await chooseDefaultLanguage("German");

        await waitFor(() => expect(phone.server.getRequests("PATCH /me")[0].body).toEqual({ defaultLanguage: "de" }));
        await waitFor(() => expect(screen.getByRole("button", { name: "Translate into" })).toHaveTextContent(/German/));
    });

    it("keeps the default language and reports a failed save", async () => {
        renderApp(await createPhone(), "/settings");

        await chooseDefaultLanguage("German");

        expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
        await waitFor(() =>
            expect(screen.getByRole("button", { name: "Translate into" })).toHaveTextContent(/English/),
        );
    });

    it("stores the chosen appearance", async () => {
        renderApp(await createPhone(), "/settings");

        await pressButton(/Appearance/);
        fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));

        await waitFor(async () => expect((await readPreferences()).appearance).toBe("dark"));
    });

    it("opens the privacy statement for a guest", async () => {
        renderApp(await createPhone({ account: null }), "/settings");

        await pressButton("Privacy");

        expect(await screen.findByText(/Google keeps requests and replies for 55 days/)).toBeOnTheScreen();
    });
});

describe("Sign out", () => {
    it("revokes the token on the server", async () => {
        const phone = await createPhone();
        phone.server.handlers["POST /auth/signout"] = () => undefined;
        renderApp(phone, "/settings");

        await confirmSignOut();

        await waitFor(() => expect(phone.server.getRequests("POST /auth/signout")).toHaveLength(1));
    });

    it("erases the token, records and files while offline", async () => {
        const phone = await createPhone({ network: createTestNetwork(false) });
        const { id } = await addUploadedDocument(phone.store);
        renderApp(phone, "/settings");

        await confirmSignOut();

        expect(await phone.services.tokenStore.read()).toBeNull();
        expect(await phone.services.files.exists(getOriginalPath(phone.store, id))).toBe(false);
        expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(phone.store.ownerId))).toEqual([]);
    });

    it("warns of a Document that is not uploaded", async () => {
        const phone = await createPhone();
        await addTestDocument(phone.store);
        renderApp(phone, "/settings");

        await pressButton("Sign out");

        expect(await screen.findByText(/1 document hasn’t been uploaded/)).toBeOnTheScreen();
    });

    it("warns of a rename that is not uploaded", async () => {
        const phone = await createPhone();
        const { id } = await addUploadedDocument(phone.store);
        await editDocument(phone.store, id, { title: "Renamed" });
        renderApp(phone, "/settings");

        await pressButton("Sign out");

        expect(await screen.findByText(/latest changes haven’t reached your account/)).toBeOnTheScreen();
    });

    it("warns of an unfinished scan", async () => {
        const phone = await createPhone();
        await updateScanDraft(phone.store, () => ({ pages: [{ id: "page", width: 1, height: 1, sizeBytes: 1 }] }));
        renderApp(phone, "/settings");

        await pressButton("Sign out");

        expect(await screen.findByText(/You have an unfinished scan/)).toBeOnTheScreen();
    });

    it("gives no warning of a Document that another phone is still uploading", async () => {
        const phone = await createPhone();
        const { id } = await addUploadedDocument(phone.store);
        await phone.store.documents.update(id, () => ({ hasFile: false }));
        await phone.services.files.remove(getOriginalPath(phone.store, id));
        renderApp(phone, "/settings");

        await pressButton("Sign out");

        expect(await screen.findByText(/They stay in your account/)).toBeOnTheScreen();
    });

    it("gives no warning when everything is uploaded", async () => {
        const phone = await createPhone();
        await addUploadedDocument(phone.store);
        renderApp(phone, "/settings");

        await pressButton("Sign out");

        expect(await screen.findByText(/They stay in your account/)).toBeOnTheScreen();
    });
});

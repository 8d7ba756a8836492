import { randomUUID } from "node:crypto";

import {
    addTextDocument,
    connectToApi,
    deleteAccount,
    DOCUMENT_TEXT,
    expectEmptyLibrary,
    expectWelcome,
    fillLibrary,
    getLibraryRow,
    listStoredKeys,
    signOut,
    waitForUploads,
} from "./support/account";
import {
    completeSignIn,
    continueAsGuest,
    createEmail,
    createTextFile,
    expect,
    getButton,
    getText,
    goBack,
    openTab,
    pickFile,
    signIn,
    startSummary,
} from "./support/app";
import { API_URL } from "./support/config";
import { goOffline, goOnline, restartApp, test } from "./support/phones";

const QUESTION = "How much is the deposit?";
const LONG_PRESS_MS = 1_000;

async function renameDocument(page, title, newTitle) {
    await getLibraryRow(page, title).click({ delay: LONG_PRESS_MS });
    await getButton(page, "Rename").click();
    await page.getByRole("textbox", { name: "Title" }).fill(newTitle);
    await getButton(page, "Save").click();
    await expect(getLibraryRow(page, newTitle)).toBeVisible();
}

async function deleteDocument(page, title) {
    await getLibraryRow(page, title).click({ delay: LONG_PRESS_MS });
    await getButton(page, "Delete").click();
    await expect(getText(page, `Delete “${title}”?`)).toBeVisible();
    await getButton(page, "Delete").click();
    await expect(getLibraryRow(page, title)).toBeHidden();
}

/** Signs in and leaves `titles` uploaded. */
async function signInWithLibrary(page, titles) {
    const email = await signIn(page);
    await fillLibrary(page, titles);
    const callApi = await connectToApi(page);
    return { email, callApi, documentsByTitle: await waitForUploads(callApi, titles) };
}

/** Gives the account a summary of "Lease", and a Channel with one answered question. */
async function signInWithAiContent(page) {
    const { email, callApi, documentsByTitle } = await signInWithLibrary(page, ["Lease", "Rules"]);
    const documentIds = Object.values(documentsByTitle).map(({ id }) => id);
    const summary = { id: randomUUID(), length: "short", targetLanguage: "en" };
    await callApi("POST", `/documents/${documentsByTitle.Lease.id}/summarize`, summary);
    const channel = await callApi("POST", "/channels", { id: randomUUID(), name: "Flat hunt", documentIds });
    const messagesRoute = `/threads/${channel.id}/messages`;
    await callApi("POST", messagesRoute, { id: randomUUID(), text: QUESTION });
    await expect.poll(async () => (await callApi("GET", messagesRoute)).messages.at(-1).status).toBe("sent");
    await expect.poll(async () => (await callApi("GET", `/results/${summary.id}`)).result.status).toBe("done");
    return { email, accountId: (await callApi("GET", "/me")).id };
}

/** Waits until the phone holds the Sections of both Documents and the chat, which is downloaded last. */
async function waitForAiContent(page, accountId) {
    const countKeys = async (part) =>
        (await listStoredKeys(page, accountId)).filter((key) => key.includes(part)).length;
    await expect.poll(() => countKeys("/sections.json")).toBe(2);
    await expect.poll(() => countKeys("/messages/")).toBe(2);
}

async function expectAiContentToOpen(page) {
    await getLibraryRow(page, "Lease").click();
    await expect(getText(page, DOCUMENT_TEXT)).toBeVisible();
    await page.getByRole("button", { name: /Short summary/ }).click();
    await expect(getText(page, "Key points")).toBeVisible();
    await goBack(page, 2);
    await openTab(page, "Channels");
    await page.getByRole("button", { name: /^Flat hunt/ }).click();
    await getButton(page, "Chat").click();
    await expect(getText(page, QUESTION)).toBeVisible();
    await expect(getText(page, /900 euros/).first()).toBeVisible();
}

test.describe("offline", () => {
    test("Documents, Results, Channels and chat history open after a restart", async ({ page }) => {
        const { accountId } = await signInWithAiContent(page);
        await restartApp(page);
        await waitForAiContent(page, accountId);

        await goOffline(page);
        await restartApp(page);

        await expectAiContentToOpen(page);
    });

    test("AI actions are disabled under a banner after a restart", async ({ page }) => {
        await signInWithLibrary(page, ["Lease"]);
        await goOffline(page);
        await restartApp(page);

        await getLibraryRow(page, "Lease").click();

        await expect(page.getByRole("alert").filter({ hasText: "You’re offline" })).toBeVisible();
        await expect(getButton(page, "Translate")).toBeDisabled();
        await expect(getButton(page, "Summarize")).toBeDisabled();
    });

    test("an addition, a rename and a deletion survive a restart and reach the server", async ({ page }) => {
        const { callApi } = await signInWithLibrary(page, ["Lease", "Rules"]);
        await goOffline(page);
        await fillLibrary(page, ["Invoice"]);
        await renameDocument(page, "Lease", "Contract");
        await deleteDocument(page, "Rules");
        await restartApp(page);
        await expect(getLibraryRow(page, "Invoice")).toBeVisible();

        await goOnline(page);

        await waitForUploads(callApi, ["Contract", "Invoice"]);
    });
});

test("an AI action uploads its Document first", async ({ page }) => {
    await signIn(page);
    // A sync that hangs in its first request never reaches the upload.
    await page.route(`${API_URL}/me`, () => undefined);
    await addTextDocument(page, "Lease");
    const callApi = await connectToApi(page);
    expect((await callApi("GET", "/documents")).documents).toEqual([]);

    await startSummary(page);

    await expect(getText(page, "Key points")).toBeVisible();
});

test("a guest's Documents join the account at sign-in", async ({ page }) => {
    await continueAsGuest(page);
    await fillLibrary(page, ["Lease"]);
    await openTab(page, "Settings");

    await completeSignIn(page, createEmail());

    await expect(getText(page, "0 of 2 documents used")).toBeVisible();
    await waitForUploads(await connectToApi(page), ["Lease"]);
    await openTab(page, "Library");
    await getLibraryRow(page, "Lease").click();
    await expect(getText(page, DOCUMENT_TEXT)).toBeVisible();
});

test.describe("a second phone", () => {
    test("gets the same library, and opens it offline", async ({ page, secondPage }) => {
        const { email, accountId } = await signInWithAiContent(page);

        await signIn(secondPage, { email });
        await waitForAiContent(secondPage, accountId);
        await goOffline(secondPage);

        await expectAiContentToOpen(secondPage);
    });

    test("gets renames and deletions", async ({ page, secondPage }) => {
        const { email, callApi } = await signInWithLibrary(page, ["Lease", "Rules"]);
        await signIn(secondPage, { email });
        await expect(getLibraryRow(secondPage, "Rules")).toBeVisible();
        await goOffline(secondPage);
        await renameDocument(page, "Lease", "Contract");
        await deleteDocument(page, "Rules");
        await waitForUploads(callApi, ["Contract"]);

        await goOnline(secondPage);

        await expect(getLibraryRow(secondPage, "Contract")).toBeVisible();
        await expect(getLibraryRow(secondPage, "Rules")).toBeHidden();
    });

    test("erases its copy of a deleted account at its next request", async ({ page, secondPage }) => {
        const { email, callApi } = await signInWithLibrary(page, ["Lease"]);
        const { id: accountId } = await callApi("GET", "/me");
        await signIn(secondPage, { email });
        await expect(getLibraryRow(secondPage, "Lease")).toBeVisible();
        await deleteAccount(page);

        await restartApp(secondPage);

        await expect(getText(secondPage, "Your account and its data have been deleted.")).toBeVisible();
        expect(await listStoredKeys(secondPage, accountId)).toEqual([]);
    });
});

test.describe("a shared phone", () => {
    test("shows the next account nothing of one that signed out", async ({ page }) => {
        await signInWithLibrary(page, ["Lease"]);
        await signOut(page);

        await completeSignIn(page, createEmail());

        await expectEmptyLibrary(page);
    });

    test("shows the next account nothing of one whose session expired", async ({ page }) => {
        const { callApi, documentsByTitle } = await signInWithLibrary(page, ["Lease"]);
        await callApi("POST", "/auth/signout");
        await restartApp(page);

        await completeSignIn(page, createEmail());

        await expectEmptyLibrary(page);
        await page.goto(`/documents/${documentsByTitle.Lease.id}`);
        await expect(getText(page, "This document is gone")).toBeVisible();
    });
});

test("a 401 returns to Welcome and loses nothing", async ({ page }) => {
    const { email, callApi } = await signInWithLibrary(page, ["Lease"]);
    await goOffline(page);
    await fillLibrary(page, ["Invoice"]);
    await callApi("POST", "/auth/signout");

    await goOnline(page);

    await expectWelcome(page);
    await expect(getText(page, /You were signed out/)).toBeVisible();
    await completeSignIn(page, email);
    await expect(getLibraryRow(page, "Invoice")).toBeVisible();
    await waitForUploads(await connectToApi(page), ["Invoice", "Lease"]);
});

test("a full disk gives a message and leaves the store readable", async ({ page }) => {
    await signInWithLibrary(page, ["Lease"]);
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException("Storage is full", "QuotaExceededError");
        };
    });

    await pickFile(page, createTextFile("Invoice", DOCUMENT_TEXT));

    await expect(getText(page, /out of space/).first()).toBeVisible();
    await restartApp(page);
    await expect(getLibraryRow(page, "Invoice")).toBeHidden();
    await getLibraryRow(page, "Lease").click();
    await expect(getText(page, DOCUMENT_TEXT)).toBeVisible();
});

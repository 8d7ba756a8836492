import { randomUUID } from "node:crypto";

import { addFile, createTextFile, expect, getButton, getText, goBack, openTab } from "./app";
import { API_URL } from "./config";

export const DOCUMENT_TEXT = "The tenant pays a deposit of 900 euros before moving in. The landlord repairs the roof.";

/** Returns a function that calls the API with the phone's current token, and resolves to the response's JSON. */
export async function connectToApi(page) {
    const token = await page.evaluate(() => localStorage.getItem("session-token"));
    return async (method, route, body) => {
        const response = await fetch(API_URL + route, {
            method,
            headers: { Authorization: `Bearer ${token}`, ...(body && { "Content-Type": "application/json" }) },
            body: body && JSON.stringify(body),
        });
        expect(response.ok, `${method} ${route} returned ${response.status}`).toBe(true);
        return response.status === 204 ? null : response.json();
    };
}

/** Waits until the server's complete Documents have exactly `expectedTitles`, and returns them by title. */
export async function waitForUploads(callApi, expectedTitles) {
    const listUploaded = async () =>
        (await callApi("GET", "/documents")).documents.filter(({ hasFile, hasSections }) => hasFile && hasSections);
    await expect
        .poll(async () => (await listUploaded()).map(({ title }) => title).sort())
        .toEqual([...expectedTitles].sort());
    return Object.fromEntries((await listUploaded()).map((document) => [document.title, document]));
}

/** Uses `count` Documents of the quota, as another phone would. */
export async function consumeQuota(callApi, count) {
    for (let index = 1; index <= count; index++) {
        const id = randomUUID();
        await callApi("POST", "/documents", {
            id,
            title: `Report ${index}`,
            sourceType: "txt",
            fileSizeBytes: DOCUMENT_TEXT.length,
            pageCount: 1,
            detectedLanguage: "en",
            unreadablePages: [],
            createdAt: new Date().toISOString(),
        });
        await callApi("PUT", `/documents/${id}/sections`, {
            sections: [{ id: randomUUID(), order: 0, kind: "paragraph", text: DOCUMENT_TEXT, page: 1 }],
        });
        await callApi("POST", `/documents/${id}/summarize`, {
            id: randomUUID(),
            length: "short",
            targetLanguage: "en",
        });
    }
}

/** From the Library, adds a text Document and stays on its screen. */
export function addTextDocument(page, title) {
    return addFile(page, createTextFile(title, DOCUMENT_TEXT));
}

/** Adds text Documents and returns to the Library. */
export async function fillLibrary(page, titles) {
    for (const title of titles) {
        await addTextDocument(page, title);
        await goBack(page);
    }
}

export function getLibraryRow(page, title) {
    return page.getByRole("button").filter({ has: page.getByText(title, { exact: true }) });
}

export async function expectEmptyLibrary(page) {
    await expect(getText(page, "No documents yet – add a file or scan a page.")).toBeVisible();
}

export async function expectWelcome(page) {
    await expect(getButton(page, "Continue as guest")).toBeVisible();
}

export async function openPlanScreen(page) {
    await openTab(page, "Settings");
    await page.getByRole("button", { name: /Plan & Usage/ }).click();
}

export async function signOut(page) {
    await openTab(page, "Settings");
    await getButton(page, "Sign out").click();
    await page
        .getByRole("dialog")
        .getByRole("button", { name: /^Sign out/ })
        .click();
    await expectWelcome(page);
}

export async function deleteAccount(page) {
    await openTab(page, "Settings");
    await getButton(page, "Delete account and all data").click();
    await page.getByLabel("Type DELETE to confirm").fill("DELETE");
    await getButton(page, "Delete my account").click();
    await expectWelcome(page);
}

/** Returns the keys of the phone's records and files that belong to `ownerId`. */
export function listStoredKeys(page, ownerId) {
    return page.evaluate(async (id) => {
        const toPromise = (request) =>
            new Promise((resolve, reject) => {
                request.onsuccess = () => resolve(request.result);
                request.onerror = () => reject(request.error);
            });
        const database = await toPromise(indexedDB.open("clearleaf"));
        const filePaths = await toPromise(database.transaction("files").objectStore("files").getAllKeys());
        return [...Object.keys(localStorage), ...filePaths].filter((key) => key.includes(id));
    }, ownerId);
}

import { randomUUID } from "node:crypto";
import path from "node:path";

import { test as baseTest, expect } from "@playwright/test";

import { PROJECT_DIRECTORY } from "./config";
import { getLatestMail, setPlan } from "./control";

export const test = baseTest.extend({
    async context({ context }, provideContext) {
        // Metro's sockets would reload the page when a source file changes during a test.
        await context.routeWebSocket(/\/(hot|message)/, () => undefined);
        await provideContext(context);
    },
});

export { expect };

export function getSamplePath(fileName) {
    return path.join(PROJECT_DIRECTORY, "dev/samples", fileName);
}

export function createEmail() {
    return `reader-${randomUUID().slice(0, 6)}@example.com`;
}

/** Finds the button `name`: in the open sheet if there is one, otherwise on the top screen. */
export function getButton(page, name) {
    return page.getByRole("button", { name, exact: true });
}

/** Finds `text` on the top screen; the screens beneath it stay in the DOM. */
export function getText(page, text) {
    return page.getByText(text).filter({ visible: true });
}

/** Presses "Sign in with email" and completes the server's page. */
export async function completeSignIn(page, email) {
    const popupPromise = page.waitForEvent("popup");
    await getButton(page, "Sign in with email").click();
    const popup = await popupPromise;
    await popup.getByLabel("Email").fill(email);
    await getButton(popup, "Send code").click();
    await expect(popup.getByLabel("Code")).toBeVisible();
    await popup.getByLabel("Code").fill((await getLatestMail(email)).code);
    await Promise.all([popup.waitForEvent("close"), getButton(popup, "Sign in").click({ noWaitAfter: true })]);
}

/** Opens the app, signs in and waits for the Library. Returns the address. */
export async function signIn(page, { email = createEmail(), plan = "free" } = {}) {
    if (plan !== "free") {
        await setPlan(email, plan);
    }
    await page.goto("/");
    await completeSignIn(page, email);
    await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
    return email;
}

export async function continueAsGuest(page) {
    await page.goto("/");
    await getButton(page, "Continue as guest").click();
    await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
}

/** From the Library, picks `file`: a path, or `{name, mimeType, buffer}`. */
export async function pickFile(page, file) {
    await getButton(page, "Add").click();
    const chooserPromise = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: /^File/ }).click();
    await (await chooserPromise).setFiles(file);
}

/** From the Library, adds `file` and waits for its Document screen. */
export async function addFile(page, file) {
    await pickFile(page, file);
    await expect(getButton(page, "Translate")).toBeVisible({ timeout: 60_000 });
}

export function createTextFile(title, text) {
    return { name: `${title}.txt`, mimeType: "text/plain", buffer: Buffer.from(text) };
}

export async function goBack(page, screenCount = 1) {
    for (let index = 0; index < screenCount; index++) {
        const previousUrl = page.url();
        await getButton(page, "Back").click();
        await expect(page).not.toHaveURL(previousUrl);
    }
}

export async function openTab(page, name) {
    await page.getByRole("tab", { name }).click();
}

/** From a Document, starts a translation into `language`. */
export async function startTranslation(page, language) {
    await getButton(page, "Translate").click();
    await page.getByRole("textbox", { name: "Search languages" }).fill(language);
    await page.getByRole("radio", { name: language, exact: true }).click();
    await getButton(page, "Start").click();
}

/** From a Document, starts a standard summary. */
export async function startSummary(page) {
    await getButton(page, "Summarize").click();
    await getButton(page, "Start").click();
}

import {
    addFile,
    continueAsGuest,
    createTextFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    signIn,
    startSummary,
    startTranslation,
    test,
} from "../support/app";
import { API_URL } from "../support/config";
import { captureScreen } from "./capture";

const LONG_TITLE =
    "Coastal wetlands as carbon sinks – a ten-year field study of sediment accretion in temperate estuaries";

test("Welcome", async ({ page }) => {
    await page.goto("/");
    await expect(getButton(page, "Sign in with email")).toBeVisible();
    await captureScreen(page, "welcome", { isMain: true });

    await page.route(`${API_URL}/**`, (route) => route.abort());
    await getButton(page, "Sign in with email").click();
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen(page, "welcome-unreachable");
});

test("Library of a guest", async ({ page }) => {
    await continueAsGuest(page);
    await captureScreen(page, "library-empty", { isMain: true });

    await addFile(page, getSamplePath("house-rules.txt"));
    await getButton(page, "Translate").click();
    await captureScreen(page, "document-guest");

    await page.goto("/no-such-page");
    await expect(getText(page, "This page doesn’t exist")).toBeVisible();
    await captureScreen(page, "unknown-link");

    await page.goto("/documents/00000000-0000-4000-8000-000000000000");
    await expect(getText(page, "This document is gone")).toBeVisible();
    await captureScreen(page, "document-deleted");
});

test("Library while it loads", async ({ page }) => {
    await page.route(`${API_URL}/documents`, () => undefined);
    await signIn(page);
    await captureScreen(page, "library-loading");
});

test("filled Library", async ({ page, context }) => {
    await signIn(page, { plan: "pro" });
    for (const file of [
        getSamplePath("house-rules.txt"),
        getSamplePath("contrat-de-maintenance.docx"),
        createTextFile(LONG_TITLE, "Salt marshes bury carbon faster than forests do."),
    ]) {
        await addFile(page, file);
        await goBack(page);
    }
    await addFile(page, getSamplePath("informe-arbolado-urbano.pdf"));
    await startSummary(page);
    await expect(getText(page, /^Key points$/)).toBeVisible();
    await goBack(page, 2);
    await addFile(page, getSamplePath("mietvertrag.docx"));
    await page.route(`${API_URL}/results/*`, async (route) => {
        const changes = await (await route.fetch()).json();
        const result = {
            ...changes.result,
            status: "running",
            completedCount: Math.round(changes.result.totalCount * 0.58),
        };
        await route.fulfill({ json: { ...changes, result } });
    });
    await startTranslation(page, "English");
    await expect(getButton(page, "Stop")).toBeVisible();
    await goBack(page, 2);
    await expect(getText(page, /Translating into English · 5/)).toBeVisible();
    await captureScreen(page, "library", { isMain: true });

    await page.getByRole("button", { name: /Coastal wetlands/ }).click({ delay: 900 });
    await captureScreen(page, "library-row-menu");
    await getButton(page, "Delete").click();
    await captureScreen(page, "library-delete");
    await getButton(page, "Cancel").click();

    await page.getByRole("textbox", { name: "Search documents" }).fill("invoice");
    await captureScreen(page, "library-no-match");
    await getButton(page, "Show all documents").click();

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(true);
    await expect(getText(page, "English translation unfinished")).toBeVisible();
    await captureScreen(page, "library-offline");

    await page.getByRole("button", { name: /Coastal wetlands/ }).click();
    await expect(getText(page, "Salt marshes")).toBeVisible();
    await captureScreen(page, "document-offline-long-title", { isMain: true });
});

import { randomUUID } from "node:crypto";

import {
    addTextDocument,
    connectToApi,
    consumeQuota,
    fillLibrary,
    openPlanScreen,
    waitForUploads,
} from "../support/account";
import {
    continueAsGuest,
    createEmail,
    expect,
    getButton,
    getText,
    goBack,
    openTab,
    pickFile,
    signIn,
    startSummary,
} from "../support/app";
import { API_URL } from "../support/config";
import { goOffline, restartApp, test } from "../support/phones";
import { captureScreen } from "./capture";

const LARGE_FILE = { name: "Report.txt", mimeType: "text/plain", buffer: Buffer.alloc(7 * 1024 * 1024, "a") };

async function captureSheet(page, name, options) {
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, name, options);
    await getButton(page, "Close").click();
}

async function signInWithUsage(page, usedCount, options) {
    await signIn(page, options);
    await consumeQuota(await connectToApi(page), usedCount);
    await restartApp(page);
}

/** Makes the fake store list its products as the release does. */
function closeStore(page) {
    return page.addInitScript(() => localStorage.setItem("fake-store/closed", "true"));
}

async function waitForToastToHide(page) {
    await expect(page.getByRole("status")).toBeHidden();
}

test("Settings and its sheets", async ({ page }) => {
    await signInWithUsage(page, 1);
    await openTab(page, "Settings");
    await expect(getText(page, "1 of 2 documents used")).toBeVisible();
    await captureScreen(page, "settings", { isMain: true });

    for (const [row, name] of [
        [/Translate into/, "language"],
        [/Appearance/, "appearance"],
        [/Text size/, "text-size"],
        [/Sign out/, "sign-out"],
    ]) {
        await page.getByRole("button", { name: row }).click();
        await captureSheet(page, `settings-${name}`);
    }

    await getButton(page, "Privacy").click();
    await captureScreen(page, "privacy", { isMain: true });
    await getText(page, /anonymous marker/).scrollIntoViewIfNeeded();
    await captureScreen(page, "privacy-end");
});

test("Settings offline", async ({ page }) => {
    await signIn(page);
    await goOffline(page);
    await fillLibrary(page, ["Lease"]);
    await openTab(page, "Settings");
    await captureScreen(page, "settings-offline");
    await getButton(page, "Sign out").click();
    await captureSheet(page, "settings-sign-out-warning", { isMain: true });
    await openPlanScreen(page);
    await captureScreen(page, "plan-offline");
    await goBack(page);
    await getButton(page, "Delete account and all data").click();
    await captureScreen(page, "delete-account-offline");
});

test("Settings and the upgrade sheet of a guest", async ({ page }) => {
    await continueAsGuest(page);
    await openTab(page, "Settings");
    await captureScreen(page, "settings-guest", { isMain: true });
    await goOffline(page);
    await getButton(page, "Sign in with email").click();
    await expect(getText(page, /can’t reach its server/)).toBeVisible();
    await captureScreen(page, "settings-guest-offline");

    await openTab(page, "Library");
    await pickFile(page, LARGE_FILE);
    await getButton(page, "See plans").click();
    await captureSheet(page, "upgrade-file-size-guest", { isMain: true });
});

test("Plan & Usage through a purchase", async ({ page }) => {
    await signInWithUsage(page, 1, { email: `a-reader-with-an-unusually-long-address.${createEmail()}` });
    await openPlanScreen(page);
    await expect(getButton(page, "Upgrade to Pro")).toBeVisible();
    await captureScreen(page, "plan-free", { isMain: true });

    const routePromise = new Promise((resolve) => page.route(`${API_URL}/purchases`, resolve, { times: 1 }));
    await getButton(page, "Upgrade to Pro").click();
    const purchaseRoute = await routePromise;
    await captureScreen(page, "plan-purchasing");
    await purchaseRoute.abort();
    await expect(getText(page, /Your purchase went through/)).toBeVisible();
    await captureScreen(page, "plan-purchase-unconfirmed");

    await getButton(page, "Restore purchases").click();
    await expect(page.getByRole("heading", { name: "Pro plan" })).toBeVisible();
    await waitForToastToHide(page);
    await captureScreen(page, "plan-pro");

    await getButton(page, "Upgrade to Max").click();
    await expect(page.getByRole("heading", { name: "Max plan" })).toBeVisible();
    await waitForToastToHide(page);
    await captureScreen(page, "plan-max");
    await goBack(page);
    await captureScreen(page, "settings-max-long-address", { isMain: true });
    await getButton(page, "Delete account and all data").click();
    await captureScreen(page, "delete-account-subscriber");
});

test("quota reached, with the plans not on sale", async ({ page }) => {
    await closeStore(page);
    await signInWithUsage(page, 2);
    await openPlanScreen(page);
    await expect(getText(page, "Coming soon").first()).toBeVisible();
    await captureScreen(page, "plan-coming-soon", { isMain: true });
    await goBack(page);

    await openTab(page, "Library");
    await addTextDocument(page, "Lease");
    await captureScreen(page, "quota-notice", { isMain: true });
    await getButton(page, "See plans").click();
    await captureSheet(page, "upgrade-quota", { isMain: true });
    await getButton(page, "Summarize").click();
    await captureScreen(page, "quota-note");
});

test("upgrade sheet for a Channel that needs more Documents than are left", async ({ page }) => {
    await signIn(page);
    const callApi = await connectToApi(page);
    await consumeQuota(callApi, 1);
    await fillLibrary(page, ["Lease", "Rules"]);
    const documents = Object.values(await waitForUploads(callApi, ["Lease", "Rules"]));
    await callApi("POST", "/channels", {
        id: randomUUID(),
        name: "Flat hunt",
        documentIds: documents.map(({ id }) => id),
    });
    await restartApp(page);
    await openTab(page, "Channels");
    await page.getByRole("button", { name: /^Flat hunt/ }).click();
    await getButton(page, "Chat").click();
    await expect(getText(page, /Needs 2 documents/)).toBeVisible();
    await captureScreen(page, "quota-note-channel");

    await page.getByRole("textbox", { name: "Ask about these documents" }).fill("How much is the deposit?");
    await getButton(page, "Send").click();
    await captureSheet(page, "upgrade-channel");
});

test("upgrade sheet for export", async ({ page }) => {
    await signIn(page);
    await addTextDocument(page, "Lease");
    await startSummary(page);
    await expect(getText(page, "Key points")).toBeVisible();
    await getButton(page, "Export PDF").click();
    await captureSheet(page, "upgrade-export", { isMain: true });
});

test("Delete account", async ({ page }) => {
    await signIn(page);
    await openTab(page, "Settings");
    await getButton(page, "Delete account and all data").click();
    await captureScreen(page, "delete-account", { isMain: true });

    const input = page.getByLabel("Type DELETE to confirm");
    await input.fill("delete");
    await input.press("Enter");
    await captureScreen(page, "delete-account-mismatch");

    await input.fill("DELETE");
    await page.route(`${API_URL}/me`, (route) => route.abort());
    await getButton(page, "Delete my account").click();
    await expect(getText(page, /can’t reach its server/)).toBeVisible();
    await captureScreen(page, "delete-account-error");

    await page.unroute(`${API_URL}/me`);
    await getButton(page, "Delete my account").click();
    await expect(getText(page, "Your account and its data have been deleted.")).toBeVisible();
    await captureScreen(page, "delete-account-done");
});

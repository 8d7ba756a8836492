import { readFile } from "node:fs/promises";

import { addTextDocument, connectToApi, consumeQuota, getLibraryRow, openPlanScreen } from "./support/account";
import { expect, getButton, getText, goBack, signIn, startSummary } from "./support/app";
import { restartApp, test } from "./support/phones";

async function summarizeNewDocument(page, title) {
    await addTextDocument(page, title);
    await startSummary(page);
    await expect(getText(page, "Key points")).toBeVisible();
}

test("check 4: a Free user at 2 of 2 is blocked by the upgrade sheet, and no Result is created", async ({ page }) => {
    await signIn(page);
    for (const title of ["First", "Second"]) {
        await summarizeNewDocument(page, title);
        await goBack(page, 2);
    }
    await addTextDocument(page, "Third");
    await expect(getText(page, /AI has to wait until/)).toBeVisible();

    await startSummary(page);

    const sheet = page.getByRole("dialog");
    await expect(sheet.getByText("You’ve used both free documents this month")).toBeVisible();
    await expect(sheet.getByText("2 of 2 documents used")).toBeVisible();
    const callApi = await connectToApi(page);
    expect((await callApi("GET", "/results")).results).toHaveLength(2);
});

test("check 10: Pro exports a summary as a PDF, and Free sees the upgrade sheet", async ({ page, secondPage }) => {
    await signIn(page, { plan: "pro" });
    await summarizeNewDocument(page, "Lease");
    const downloadPromise = page.waitForEvent("download", { timeout: 60_000 });
    await getButton(page, "Export PDF").click();
    const download = await downloadPromise;
    expect(download.suggestedFilename()).toBe("Lease – summary.pdf");
    expect((await readFile(await download.path())).subarray(0, 5).toString()).toBe("%PDF-");

    await signIn(secondPage);
    await summarizeNewDocument(secondPage, "Lease");
    await getButton(secondPage, "Export PDF").click();
    await expect(secondPage.getByRole("dialog").getByText("PDF export needs Pro or Max")).toBeVisible();
});

test("a Free user at 2 of 2 keeps using a counted Document", async ({ page }) => {
    await signIn(page);
    await consumeQuota(await connectToApi(page), 2);
    await restartApp(page);

    await getLibraryRow(page, "Report 1").click();
    await startSummary(page);

    await expect(getText(page, "Key points")).toBeVisible();
});

test("a purchase in the upgrade sheet unblocks the action", async ({ page }) => {
    await signIn(page);
    await consumeQuota(await connectToApi(page), 2);
    await addTextDocument(page, "Third");
    await startSummary(page);

    await getButton(page, "Upgrade to Pro").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await getButton(page, "Start").click();

    await expect(getText(page, "Key points")).toBeVisible();
});

test("Restore applies a purchase that had not reached the server", async ({ page }) => {
    await signIn(page);
    await openPlanScreen(page);
    await page.route("**/purchases", (route) => route.abort());
    await getButton(page, "Upgrade to Pro").click();
    await expect(getText(page, /Your purchase went through/)).toBeVisible();
    await page.unroute("**/purchases");

    await getButton(page, "Restore purchases").click();

    await expect(page.getByRole("heading", { name: "Pro plan" })).toBeVisible();
    await expect(getText(page, /Active until/)).toBeVisible();
});

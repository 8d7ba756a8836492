import {
    addFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    openTab,
    signIn,
    startSummary,
    startTranslation,
    test,
} from "./support/app";
import { setGeminiBehavior } from "./support/control";
import { createLongContract } from "./support/documents";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });
test.afterEach(() => setGeminiBehavior({}));

async function waitUntilDone(page) {
    await expect(getButton(page, "Export PDF")).toBeEnabled({ timeout: 60_000 });
}

async function copyResult(page) {
    await getButton(page, "Copy").click();
    await expect(getText(page, "Copied")).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
}

async function expectOneDocumentUsed(page) {
    await goBack(page, 2);
    await openTab(page, "Settings");
    await expect(getText(page, "1 of 2 documents used")).toBeVisible();
}

test("check 3: a German translation keeps headings, lists and the table, and uses 1 of 2 documents", async ({
    page,
}) => {
    await signIn(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));

    await startTranslation(page, "German");
    await waitUntilDone(page);

    await expect(page.getByRole("heading", { name: "1. [de] Term" })).toBeVisible();
    const text = await copyResult(page);
    expect(text).toContain("• [de] unpaid rent or fees;\n• [de] damage beyond normal wear and tear;");
    expect(text).toContain(
        "[de] Payment\t[de] Amount\t[de] Due\n[de] Monthly rent\t$1,450\t[de] First day of each month",
    );
    await expectOneDocumentUsed(page);
});

test("check 6: a repeated term has one rendering although the model drifts", async ({ page }) => {
    const clauseCount = 520;
    await setGeminiBehavior({ driftTerms: true });
    await signIn(page);
    await addFile(page, createLongContract("Long lease", clauseCount));

    await startTranslation(page, "German");
    await waitUntilDone(page);

    const renderings = [...(await copyResult(page)).matchAll(/Under this (.+?), /g)].map((match) => match[1]);
    expect(renderings).toHaveLength(clauseCount);
    expect(new Set(renderings).size).toBe(1);
});

test("check 11: a network cut keeps the partial translation, and Retry finishes it with no second charge", async ({
    page,
    context,
}) => {
    await setGeminiBehavior({
        failures: ["rate_limit"],
        failOnText: "Clause 60 ",
        retryAfterSeconds: 3,
        failAfterCalls: 1,
    });
    await signIn(page);
    await addFile(page, createLongContract("Long lease", 60));
    await startTranslation(page, "German");
    await expect(getText(page, "[de] Clause 1 concerns")).toBeVisible();

    await context.setOffline(true);
    await setGeminiBehavior({});
    await expect(getText(page, /The connection was lost\. Translated so far: \d+ of 60/)).toBeVisible();
    await expect(getText(page, "[de] Clause 1 concerns")).toBeVisible();
    await context.setOffline(false);
    await getButton(page, "Retry").click();
    await waitUntilDone(page);

    expect(await copyResult(page)).toContain("[de] Clause 60 concerns");
    await expectOneDocumentUsed(page);
});

test("switching between Translation, Both and Original keeps the reading position", async ({ page }) => {
    await signIn(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));
    await startTranslation(page, "German");
    await waitUntilDone(page);
    await getButton(page, "More").click();
    await getButton(page, "Outline").click();
    await page.getByRole("button", { name: /Pets and smoking/ }).click();
    const heading = page.getByRole("heading", { name: /Pets and smoking/ });
    await expect(heading).toBeInViewport();

    for (const mode of ["Both", "Original", "Translation"]) {
        await page.getByRole("radio", { name: mode }).click();
        await expect(heading).toBeInViewport();
    }
});

test("changing a term's rendering changes it throughout the translation", async ({ page }) => {
    await signIn(page);
    await addFile(page, createLongContract("Long lease", 60));
    await startTranslation(page, "German");
    await waitUntilDone(page);

    await getButton(page, "Terms").click();
    await page.getByRole("button", { name: /^lease agreement/ }).click();
    await page.getByRole("textbox", { name: "Translation" }).fill("Mietvertrag");
    await getButton(page, "Update translation").click();
    await expect(page.getByRole("button", { name: /Mietvertrag/ })).toBeEnabled();
    await goBack(page);

    expect((await copyResult(page)).match(/Mietvertrag/g)).toHaveLength(60);
});

test("a summary's key point opens its passage", async ({ page }) => {
    await signIn(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));
    await startSummary(page);

    await getButton(page, "Open the passage on page 3").last().click();

    await expect(page.getByRole("heading", { name: /Notices and disputes/ })).toBeInViewport();
});

import { connectToApi, listStoredKeys, openPlanScreen, waitForUploads } from "./support/account";
import {
    addFile,
    continueAsGuest,
    createTextFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    pickFile,
    signIn,
    test,
} from "./support/app";
import {
    chooseFiles,
    getOriginalImage,
    openOriginal,
    RECOGNITION_TIMEOUT,
    selectLanguage,
    submitPassword,
} from "./support/intake";
import {
    createFile,
    createMixedPdf,
    createPaddedDocx,
    createPaddedPdf,
    createProtectedPdf,
    MEGABYTE,
    readSample,
} from "./support/intake-files";

test("several picked files are added in turn, and a bad one can be left out", async ({ page }) => {
    await continueAsGuest(page);
    const text = "The rent is due on the first day of each month.";

    await pickFile(page, [createTextFile("North", text), createTextFile("Empty", ""), createTextFile("South", text)]);
    await getButton(page, "Continue without it").click();

    await expect(page.getByRole("button", { name: /1 page/ })).toHaveText([/South/, /North/]);
});

test("check 2: a Free user adds a 2 MB PDF offline, and the quota stays at 0 of 2", async ({ page, context }) => {
    await signIn(page);
    const callApi = await connectToApi(page);
    await page.waitForLoadState("networkidle");
    await context.setOffline(true);

    await addFile(page, await createPaddedPdf(2 * MEGABYTE));
    await goBack(page);
    await expect(getText(page, "Ready")).toBeVisible();

    await context.setOffline(false);
    await waitForUploads(callApi, ["Residential lease"]);
    await openPlanScreen(page);
    await expect(getText(page, "0 of 2 documents used").last()).toBeVisible();
    expect((await callApi("GET", "/me")).quota).toMatchObject({ used: 0, limit: 2 });
});

test("check 5: a Free user's 7 MB DOCX is rejected before extraction", async ({ page }) => {
    await signIn(page);

    await pickFile(page, await createPaddedDocx(7 * MEGABYTE));

    await expect(getText(page, "File too large for your plan")).toBeVisible();
    await expect(page.getByTitle("Extractor")).toHaveCount(0);
    expect(await listStoredKeys(page, "/original")).toEqual([]);
});

test("a Pro user adds a 7 MB DOCX", async ({ page }) => {
    await signIn(page, { plan: "pro" });

    await addFile(page, await createPaddedDocx(7 * MEGABYTE));

    await expect(getText(page, /7\.1 MB/)).toBeVisible();
});

test("the file after an incomplete one is added", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, createFile("Lease.pdf", readSample("residential-lease.pdf").subarray(0, 2000)));
    await expect(getText(page, "This file is incomplete")).toBeVisible();

    await chooseFiles(page, "Choose another file", getSamplePath("house-rules.txt"));

    await expect(getButton(page, "Translate")).toBeVisible();
    await goBack(page);
    await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});

test("a PDF opens with its password, after a wrong one", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, await createProtectedPdf("open sesame"));
    await submitPassword(page, "guess");
    await expect(getText(page, "That password didn’t work")).toBeVisible();

    await submitPassword(page, "open sesame");

    await expect(getButton(page, "Translate")).toBeVisible();
});

test("a PDF page that is only a picture is recognized", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, await createMixedPdf({ textPageCount: 1, photoPageCount: 1 }));

    await getButton(page, "Read this page").click();
    await selectLanguage(page, "English");

    await expect(getText(page, "The heating system of the building")).toBeVisible(RECOGNITION_TIMEOUT);
});

test("a skipped picture page is named on the Document", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, await createMixedPdf({ textPageCount: 1, photoPageCount: 1 }));

    await getButton(page, "Skip this page").click();

    await expect(getText(page, "No text could be read on page 2")).toBeVisible();
});

test("a file without text leads to Scan", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, createFile("Blank.txt", "\n \n"));

    await getButton(page, "Try Scan").click();

    await expect(getButton(page, "Take photo")).toBeVisible();
});

test.describe("original pages", () => {
    test.beforeEach(async ({ page }) => {
        await continueAsGuest(page);
        await addFile(page, getSamplePath("residential-lease.pdf"));
        await openOriginal(page);
    });

    test("a double tap enlarges the page", async ({ page }) => {
        const image = getOriginalImage(page, 1);
        const { width } = await image.boundingBox();

        await page.mouse.dblclick(195, 400, { delay: 20 });

        await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(width * 2.5, 0);
    });

    test("a swipe turns the page", async ({ page }) => {
        await expect(getOriginalImage(page, 1)).toBeVisible();

        await page.mouse.move(320, 400);
        await page.mouse.down();
        await page.mouse.move(80, 400, { steps: 8 });
        await page.mouse.up();

        await expect(getOriginalImage(page, 2)).toBeVisible();
    });
});

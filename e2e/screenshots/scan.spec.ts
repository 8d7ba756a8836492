import { continueAsGuest, expect, getButton, getText, goBack, test } from "../support/app";
import {
    changeScanLanguage,
    chooseFiles,
    denyCamera,
    expectPageCount,
    openScan,
    RECOGNITION_TIMEOUT,
} from "../support/intake";
import { createNoisePhoto, NOTICE_PHOTO_PATH } from "../support/intake-files";
import { captureScreen } from "./capture";

test.beforeEach(async ({ page }) => {
    await continueAsGuest(page);
    await openScan(page);
    await expect(getButton(page, "Take photo")).toBeEnabled();
});

test("scan without pages", async ({ page }) => {
    await captureScreen(page, "scan-empty", { isMain: true });
    await page.getByRole("button", { name: /^Language/ }).click();
    await captureScreen(page, "scan-language");
    await getButton(page, "Close").click();
    await changeScanLanguage(page, "Russian");
    await captureScreen(page, "scan-unreadable-language", { isMain: true });

    await changeScanLanguage(page, "English");
    await denyCamera(page);
    await getButton(page, "Take photo").click();
    await expect(getButton(page, "Open Settings")).toBeVisible();
    await captureScreen(page, "scan-denied", { isMain: true });
});

test("scan with pages", async ({ page, context }) => {
    await changeScanLanguage(page, "English");
    await chooseFiles(page, "Choose from photos", Array(3).fill(NOTICE_PHOTO_PATH));
    await expectPageCount(page, 3);
    await page.getByRole("radio", { name: "Page 2" }).click();
    await captureScreen(page, "scan-pages", { isMain: true });
    await getButton(page, "Delete").click();
    await captureScreen(page, "scan-delete-page");
    await getButton(page, "Cancel").click();
    await getButton(page, "More").click();
    await getButton(page, "Discard scan").click();
    await captureScreen(page, "scan-discard");
    await getButton(page, "Cancel").click();

    await context.route("**/tesseract/*.gz", () => undefined);
    await getButton(page, "Done").click();
    await expect(getText(page, "Reading page 1 of 3")).toBeVisible();
    await captureScreen(page, "scan-progress");
    await getButton(page, "Cancel").click();

    await changeScanLanguage(page, "Greek");
    await captureScreen(page, "scan-pages-unreadable-language");

    // The preview's recognizer fails on any script but Latin.
    await changeScanLanguage(page, "Japanese");
    await getButton(page, "Done").click();
    await expect(getButton(page, "Back to pages")).toBeVisible();
    await captureScreen(page, "scan-error");
    await getButton(page, "Back to pages").click();

    await goBack(page);
    await getButton(page, "Add").click();
    await expect(getText(page, "Continue your scan of 3 pages")).toBeVisible();
    await captureScreen(page, "scan-continue");
});

test("scan near and over the size limit", async ({ page }) => {
    const photo = await createNoisePhoto(page, 1400);
    await chooseFiles(page, "Choose from photos", Array(3).fill(photo));
    await expectPageCount(page, 3);
    await expect(getText(page, /more pages? fits? in your plan/)).toBeVisible();
    await captureScreen(page, "scan-near-limit");
    await chooseFiles(page, "Photos", Array(4).fill(photo));
    await expectPageCount(page, 7);
    await expect(getText(page, "This scan is over your plan’s 5 MB")).toBeVisible(RECOGNITION_TIMEOUT);
    await captureScreen(page, "scan-over-limit", { isMain: true });
});

test("scan at the page limit", async ({ page }) => {
    await chooseFiles(page, "Choose from photos", Array(50).fill(await createNoisePhoto(page, 60)));
    await expectPageCount(page, 50);
    await captureScreen(page, "scan-full");
});

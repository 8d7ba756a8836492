import { gzipSync } from "node:zlib";

import { connectToApi, waitForUploads } from "../support/account";
import {
    addFile,
    continueAsGuest,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    pickFile,
    signIn,
} from "../support/app";
import { API_URL } from "../support/config";
import { changeScanLanguage, chooseFiles, getOriginalImage, openOriginal, submitPassword } from "../support/intake";
import {
    createFile,
    createMixedPdf,
    createPaddedDocx,
    createProtectedPdf,
    MEGABYTE,
    readSample,
} from "../support/intake-files";
import { test } from "../support/phones";
import { captureScreen } from "./capture";

/** Drops the extractor page's messages after the first that reports at least 40 percent. */
function freezeExtractionProgress() {
    let isFrozen = false;
    window.addEventListener("message", (event) => {
        if (isFrozen) {
            event.stopImmediatePropagation();
        }
        isFrozen ||= /"fraction":0\.[4-9]/.test(event.data);
    });
}

test("add menu and progress", async ({ page }) => {
    await page.addInitScript(freezeExtractionProgress);
    await continueAsGuest(page);
    await getButton(page, "Add").click();
    await captureScreen(page, "add-menu");
    await getButton(page, "Close").click();

    const file = await createMixedPdf({ textPageCount: 400, photoPageCount: 0 });
    await pickFile(page, { ...file, name: "Coastal wetlands as carbon sinks - a ten-year field study (final).pdf" });
    await expect(getText(page, /Reading page \d{3} of 400/)).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, "add-progress", { isMain: true });
});

test("add errors", async ({ page }) => {
    await signIn(page);
    await pickFile(page, await createPaddedDocx(7 * MEGABYTE));
    await expect(getText(page, "File too large for your plan")).toBeVisible();
    await captureScreen(page, "add-too-large", { isMain: true });
    await getButton(page, "See plans").click();
    await captureScreen(page, "add-upgrade");
    await getButton(page, "Close").click();

    const failures = [
        [
            "unsupported",
            "Unsupported file type",
            createFile("Letter.pdf", gzipSync(readSample("residential-lease.pdf"))),
        ],
        ["picture", "This is a picture", createFile("Notice.pdf", readSample("heating-notice.jpg"))],
        ["empty", "This file is empty", createFile("Lease.docx", "")],
    ];
    for (const [name, title, file] of failures) {
        await chooseFiles(page, "Choose another file", file);
        await expect(getText(page, title)).toBeVisible();
        await captureScreen(page, `add-${name}`);
    }
});

test("add password", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, await createProtectedPdf("open sesame"));
    await expect(getText(page, "This PDF has a password")).toBeVisible();
    await captureScreen(page, "add-password", { isMain: true });
    await submitPassword(page, "guess");
    await expect(getText(page, "That password didn’t work")).toBeVisible();
    await captureScreen(page, "add-password-wrong");

    await submitPassword(page, "open sesame");
    await openOriginal(page);
    await expect(getText(page, "This PDF has a password")).toBeVisible();
    await captureScreen(page, "original-password");
    await submitPassword(page, "open sesame");
    await expect(getOriginalImage(page, 1)).toBeVisible();
});

test("add picture pages", async ({ page }) => {
    await continueAsGuest(page);
    await pickFile(page, await createMixedPdf({ textPageCount: 1, photoPageCount: 3 }));
    await expect(getText(page, "3 pages need text recognition")).toBeVisible();
    await captureScreen(page, "add-picture-pages", { isMain: true });
    await changeScanLanguage(page, "Arabic");
    await captureScreen(page, "add-picture-pages-unreadable", { isMain: true });
});

test("original pages", async ({ page, secondPage }) => {
    const email = await signIn(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));
    await openOriginal(page);
    await expect(getOriginalImage(page, 1)).toBeVisible();
    await captureScreen(page, "original-page", { isMain: true });
    await getButton(page, "Zoom in").click();
    await captureScreen(page, "original-zoomed");
    await goBack(page);
    await waitForUploads(await connectToApi(page), ["Residential lease"]);

    const fileUrl = `${API_URL}/documents/*/file`;
    await secondPage.route(fileUrl, (route) => route.abort("internetdisconnected"));
    await signIn(secondPage, { email });
    await getText(secondPage, "Residential lease").click();
    await openOriginal(secondPage);
    await expect(getText(secondPage, "Original not downloaded")).toBeVisible();
    await captureScreen(secondPage, "original-offline");

    await secondPage.route(
        fileUrl,
        (route) => route.fulfill({ body: "damaged", headers: { "Access-Control-Allow-Origin": "*" } }),
        { times: 1 },
    );
    await secondPage.route(fileUrl, () => undefined, { times: 1 });
    await getButton(secondPage, "Retry").click();
    await expect(secondPage.getByRole("progressbar")).toBeVisible();
    await captureScreen(secondPage, "original-loading");
    await secondPage.reload();
    await expect(getText(secondPage, "This page can’t be shown")).toBeVisible();
    await captureScreen(secondPage, "original-error");
});

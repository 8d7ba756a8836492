import { connectToApi, waitForUploads } from "./support/account";
import { continueAsGuest, expect, getButton, getText, signIn, test } from "./support/app";
import {
    chooseFiles,
    denyCamera,
    expectPageCount,
    openScan,
    RECOGNITION_TIMEOUT,
    selectLanguage,
} from "./support/intake";
import { createSidewaysPhoto, NOTICE_PHOTO_PATH } from "./support/intake-files";

async function finishScan(page) {
    await expectPageCount(page, 1);
    await getButton(page, "Done").click();
    await selectLanguage(page, "English");
    await expect(getButton(page, "Translate")).toBeVisible(RECOGNITION_TIMEOUT);
}

test("check 9: a denied camera permission is explained, with a settings button", async ({ page }) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await denyCamera(page);
    await continueAsGuest(page);
    await openScan(page);

    await getButton(page, "Take photo").click();

    await expect(getText(page, "Clearleaf needs the camera to photograph pages.")).toBeVisible();
    await expect(getButton(page, "Open Settings")).toBeVisible();
    expect(pageErrors).toEqual([]);
});

test("a photographed page becomes a Document with its structure, using no other host", async ({ page, context }) => {
    const externalUrls = [];
    await context.route(
        (url) => url.hostname !== "localhost" && url.protocol.startsWith("http"),
        (route) => {
            externalUrls.push(route.request().url());
            return route.abort();
        },
    );
    await signIn(page);
    await openScan(page);

    await chooseFiles(page, "Take photo", NOTICE_PHOTO_PATH);
    await finishScan(page);

    await expect(page.getByRole("heading", { name: "What to expect" })).toBeVisible();
    await expect(getText(page, /^The heating system of the building .* of every apartment\.$/)).toBeVisible();
    const documents = await waitForUploads(await connectToApi(page), ["Notice of Heating Works"]);
    expect(documents["Notice of Heating Works"]).toMatchObject({ sourceType: "scan", detectedLanguage: "en" });
    expect(externalUrls).toEqual([]);
});

test("a photo that is stored sideways is read upright", async ({ page }) => {
    await continueAsGuest(page);
    await openScan(page);

    await chooseFiles(page, "Take photo", await createSidewaysPhoto(page));
    await finishScan(page);

    await expect(getText(page, "The heating system of the building")).toBeVisible();
});

test("an unfinished scan survives a restart", async ({ page }) => {
    await continueAsGuest(page);
    await openScan(page);
    await chooseFiles(page, "Choose from photos", [NOTICE_PHOTO_PATH, NOTICE_PHOTO_PATH]);
    await expectPageCount(page, 2);

    await page.goto("/");
    await openScan(page);

    await expectPageCount(page, 2);
});

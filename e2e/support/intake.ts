import { expect, getButton, getText } from "./app";

export const RECOGNITION_TIMEOUT = { timeout: 90_000 };

/** From the Library, opens Scan. */
export async function openScan(page) {
    await getButton(page, "Add").click();
    await page.getByRole("dialog").getByRole("button", { name: /^Scan/ }).click();
}

/** Presses the button `buttonName` and answers the file input that stands in for the camera or a picker. */
export async function chooseFiles(page, buttonName, files) {
    const chooserPromise = page.waitForEvent("filechooser");
    await getButton(page, buttonName).click();
    await (await chooserPromise).setFiles(files);
}

export async function expectPageCount(page, pageCount) {
    await expect(getText(page, `${pageCount} of 50 pages`)).toBeVisible(RECOGNITION_TIMEOUT);
}

/** Picks `language` in the open language sheet. */
export async function selectLanguage(page, language) {
    await page.getByRole("textbox", { name: "Search languages" }).fill(language);
    await page.getByRole("radio", { name: language, exact: true }).click();
}

export async function changeScanLanguage(page, language) {
    await page.getByRole("button", { name: /^Language/ }).click();
    await selectLanguage(page, language);
}

export async function submitPassword(page, password) {
    await page.getByLabel("Password", { exact: true }).fill(password);
    await getButton(page, "Unlock").click();
}

/** Granting an empty list makes Chromium deny every permission. */
export function denyCamera(page) {
    return page.context().grantPermissions([]);
}

/** From a Document, opens the original of its first page. */
export function openOriginal(page) {
    return getButton(page, "View original page 1").click();
}

export function getOriginalImage(page, pageNumber) {
    return page.getByRole("img", { name: `Original page ${pageNumber}` });
}

import {
    addFile,
    continueAsGuest,
    createTextFile,
    expect,
    getButton,
    getText,
    goBack,
    signIn,
    test,
} from "./support/app";

test("check 1: a new Free account sees the empty Library and the Add button", async ({ page }) => {
    await signIn(page);

    await expect(getText(page, "No documents yet – add a file or scan a page.")).toBeVisible();
    await expect(getButton(page, "Add")).toBeVisible();
});

test("swiping a row deletes its Document after confirmation", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, createTextFile("Notes", "The rent is due on the first day of each month."));
    await goBack(page);
    const { x, y, width, height } = await page.getByRole("button", { name: /Notes/ }).boundingBox();

    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
    await page.mouse.up();
    await getButton(page, "Delete").click();

    await expect(getText(page, "No documents yet")).toBeVisible();
});

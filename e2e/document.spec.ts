import {
    addFile,
    continueAsGuest,
    createTextFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    test,
} from "./support/app";
import { createLongContract, waitForReadingPosition } from "./support/documents";

async function findText(page, query) {
    await getButton(page, "Find").click();
    await page.getByRole("textbox", { name: "Find in text" }).fill(query);
}

test("Find scrolls to a match deep in a long Document", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, createLongContract("Long lease", 3000));

    await findText(page, "CLAUSE 2871 ");

    await expect(page.getByTestId("highlight")).toBeInViewport();
});

test("To the top returns from deep in a Document to its title", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, createLongContract("Long lease", 300));
    await findText(page, "Clause 200 ");
    await expect(page.getByTestId("highlight")).toBeInViewport();
    await getButton(page, "Close").click();

    await getButton(page, "To the top").click();

    await expect(getButton(page, "Long lease. Rename")).toBeInViewport();
});

test("a Document reopens where it was left", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, createLongContract("Long lease", 300));
    await findText(page, "Clause 200 ");
    await expect(page.getByTestId("highlight")).toBeInViewport();
    await waitForReadingPosition(page, 190, 199);
    await getButton(page, "Close").click();
    await goBack(page);

    await page.getByRole("button", { name: /Long lease/ }).click();

    await expect(getText(page, "Clause 200 concerns")).toBeInViewport();
});

test("the outline reaches headings across paragraphs of very different lengths", async ({ page }) => {
    const chapters = Array.from({ length: 60 }, (_, index) => {
        const paragraph = "The rent is due monthly. ".repeat(1 + ((index * 37) % 70));
        return `# Chapter ${index}\n\n${`${paragraph}\n\n`.repeat(1 + (index % 7))}`;
    });
    await continueAsGuest(page);
    await addFile(page, createTextFile("Handbook", chapters.join("")));

    for (const name of ["Chapter 12", "Chapter 10", "Chapter 19"]) {
        await getButton(page, "Outline").click();
        await page.getByRole("button", { name: new RegExp(`^${name} `) }).click();
        await expect(page.getByRole("heading", { name, exact: true })).toBeInViewport();
    }
});

test("the outline jumps to a heading", async ({ page }) => {
    await continueAsGuest(page);
    await addFile(page, getSamplePath("residential-lease.pdf"));

    await getButton(page, "Outline").click();
    await page.getByRole("button", { name: /Pets and smoking/ }).click();

    await expect(page.getByRole("heading", { name: "6. Pets and smoking" })).toBeInViewport();
});

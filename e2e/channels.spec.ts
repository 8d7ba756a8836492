import { expect, getButton, getText, goBack, openTab, signIn, test } from "./support/app";
import { addFiles, askQuestion, createChannel, createReport, getCitations, LEASES } from "./support/chat";

test("check 8: a Channel's answer cites the third document and opens that passage", async ({ page }) => {
    await signIn(page, { plan: "pro" });
    await addFiles(page, LEASES);
    await createChannel(page, "Flat hunt", ["Hafenweg", "Lindenstraße", "Parkallee"]);
    await getButton(page, "Chat").click();

    await askQuestion(page, "Where can bicycles be stored?");

    await expect(getCitations(page)).toHaveAccessibleName("Open the passage in Parkallee, § 1.3 · p. 1");
    await expect(getText(page, "Nothing on this in “Hafenweg”, “Lindenstraße”")).toBeVisible();
    await getCitations(page).click();
    await expect(page).toHaveURL(/\/documents\//);
    await expect(getText(page, /^Bicycles may be stored in the courtyard shed/).first()).toBeInViewport();
});

test("check 8: a Channel too large to send whole cites the third document and opens that passage", async ({ page }) => {
    const fact = "A colony of spoonbills nested beside the abandoned lighthouse.";
    await signIn(page, { plan: "pro" });
    await addFiles(page, [
        createReport("Spring survey", 200),
        createReport("Summer survey", 200),
        createReport("Autumn survey", 200, { 171: fact }),
    ]);
    await createChannel(page, "Wetlands", ["Spring survey", "Summer survey", "Autumn survey"]);
    await getButton(page, "Chat").click();

    await askQuestion(page, "Where did the spoonbills nest?");

    await expect(getCitations(page)).toHaveAccessibleName("Open the passage in Autumn survey, p. 171");
    await expect(getText(page, /Only the most relevant passages were searched/)).toBeVisible();
    await getCitations(page).click();
    await expect(page).toHaveURL(/\/documents\//);
    await expect(getText(page, /^A colony of spoonbills/).first()).toBeInViewport();
});

test("a second phone gets a Channel that was created offline, with its chat", async ({ page, context, browser }) => {
    const email = await signIn(page);
    await addFiles(page, LEASES.slice(0, 2));
    await context.setOffline(true);
    await createChannel(page, "Flat hunt", ["Hafenweg", "Lindenstraße"]);
    await context.setOffline(false);
    await getButton(page, "Chat").click();
    await askQuestion(page, "What is the notice period?");
    await expect(getCitations(page)).toHaveCount(2);

    const secondPage = await browser.newPage();
    await signIn(secondPage, { email });
    await openTab(secondPage, "Channels");
    await secondPage.getByRole("button", { name: /Flat hunt.*2 documents/ }).click();
    await getButton(secondPage, "Chat").click();

    await expect(getCitations(secondPage)).toHaveCount(2);
    await secondPage.close();
});

test("deleting a Channel on one phone removes it from the other", async ({ page, browser }) => {
    const email = await signIn(page);
    await addFiles(page, LEASES.slice(0, 2));
    await createChannel(page, "Flat hunt", ["Hafenweg", "Lindenstraße"]);
    await goBack(page);
    const secondPage = await browser.newPage();
    await signIn(secondPage, { email });
    await openTab(secondPage, "Channels");
    await getButton(secondPage, "Actions for Flat hunt").click();
    await getButton(secondPage, "Delete channel").click();
    const deletionPromise = secondPage.waitForResponse((response) => response.request().method() === "DELETE");
    await getButton(secondPage, "Delete").click();
    await deletionPromise;
    await secondPage.close();

    await page.reload();

    await expect(getText(page, "Ask several documents at once")).toBeVisible();
});

import {
    connectToApi,
    deleteAccount,
    expectEmptyLibrary,
    fillLibrary,
    getLibraryRow,
    listStoredKeys,
    signOut,
    waitForUploads,
} from "./support/account";
import { completeSignIn, expect, getButton, getText, openTab, signIn } from "./support/app";
import { goOffline, test } from "./support/phones";

test("check 12: deleting the account signs out, and the next sign-in finds an empty Library", async ({ page }) => {
    const email = await signIn(page);
    await fillLibrary(page, ["Lease"]);
    const callApi = await connectToApi(page);
    await waitForUploads(callApi, ["Lease"]);
    const { id: accountId } = await callApi("GET", "/me");

    await deleteAccount(page);

    await expect(getText(page, "Your account and its data have been deleted.")).toBeVisible();
    expect(await listStoredKeys(page, accountId)).toEqual([]);
    await completeSignIn(page, email);
    await expectEmptyLibrary(page);
    expect((await (await connectToApi(page))("GET", "/documents")).documents).toEqual([]);
});

test("signing out erases the phone's copy, and signing in brings it back", async ({ page }) => {
    const email = await signIn(page);
    await fillLibrary(page, ["Lease"]);
    const callApi = await connectToApi(page);
    await waitForUploads(callApi, ["Lease"]);
    const { id: accountId } = await callApi("GET", "/me");

    await signOut(page);

    expect(await listStoredKeys(page, accountId)).toEqual([]);
    await completeSignIn(page, email);
    await expect(getLibraryRow(page, "Lease")).toBeVisible();
});

test("signing out offline warns of a Document that is not uploaded", async ({ page }) => {
    await signIn(page);
    await goOffline(page);
    await fillLibrary(page, ["Lease"]);
    await openTab(page, "Settings");

    await getButton(page, "Sign out").click();

    await expect(getText(page, /1 document hasn’t been uploaded/)).toBeVisible();
    await getButton(page, "Sign out anyway").click();
    await getButton(page, "Continue as guest").click();
    await expectEmptyLibrary(page);
});

test("the default language reaches a second phone", async ({ page, secondPage }) => {
    const email = await signIn(page);
    await openTab(page, "Settings");
    await page.getByRole("button", { name: /Translate into/ }).click();
    await page.getByRole("textbox", { name: "Search languages" }).fill("Polish");
    await page.getByRole("radio", { name: "Polish" }).click();

    await signIn(secondPage, { email });
    await openTab(secondPage, "Settings");

    await expect(secondPage.getByRole("button", { name: /Translate into.*Polish/ })).toBeVisible();
});

import { continueAsGuest, expect, getButton, getText, goBack, openTab, signIn, test } from "../support/app";
import { addFiles, createChannel, createLease, LEASES, toggleMembers } from "../support/chat";
import { captureScreen } from "./capture";

const LONG_TITLE = "Framework agreement on the maintenance of lifts, heating and fire safety equipment, 2027 revision";
const LONG_NAME = "Everything that the property manager sent us in late January";

test("Channels for a guest", async ({ page }) => {
    await continueAsGuest(page);
    await openTab(page, "Channels");
    await captureScreen(page, "channels-guest");
});

test("Channels", async ({ page, context }) => {
    await signIn(page);
    await openTab(page, "Channels");
    await captureScreen(page, "channels-too-few-documents");

    await openTab(page, "Library");
    await addFiles(page, [...LEASES, createLease(LONG_TITLE, 300, "The lift is inspected every year.")]);
    await openTab(page, "Channels");
    await captureScreen(page, "channels-empty");

    await getButton(page, "New channel").click();
    await captureScreen(page, "channel-new", { isMain: true });
    await toggleMembers(page, ["Hafenweg", "Lindenstraße", "Parkallee"]);
    await getButton(page, "Create channel").click();
    await captureScreen(page, "channel-new-invalid");
    await page.getByRole("textbox", { name: "Name" }).fill("Flat hunt");
    await page.getByRole("textbox", { name: "Search documents" }).fill("invoice");
    await captureScreen(page, "channel-new-no-match");
    await getButton(page, "Back").click();
    await captureScreen(page, "channel-discard");
    await getButton(page, "Cancel").click();
    await getButton(page, "Create channel").click();
    await expect(page.getByRole("heading", { name: "Flat hunt" })).toBeVisible();
    await captureScreen(page, "channel", { isMain: true });

    await getButton(page, "Edit documents").click();
    await toggleMembers(page, ["Parkallee"]);
    await captureScreen(page, "channel-members");
    await getButton(page, "Save").click();
    await getButton(page, "More").click();
    await captureScreen(page, "channel-menu");
    await getButton(page, "Rename").click();
    await captureScreen(page, "channel-rename");
    await getButton(page, "Close").click();
    await goBack(page);

    await createChannel(page, LONG_NAME, [LONG_TITLE, "Parkallee"]);
    await page.getByRole("button", { name: "Parkallee" }).click();
    await getButton(page, "More").click();
    await getButton(page, "Delete").click();
    await expect(getText(page, "Delete “Parkallee”?")).toBeVisible();
    await getButton(page, "Delete").click();
    await expect(getText(page, /needs at least 2 documents/)).toBeVisible();
    await captureScreen(page, "channel-too-few-documents", { isMain: true });

    await goBack(page);
    await captureScreen(page, "channels", { isMain: true });
    await context.setOffline(true);
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen(page, "channels-offline");
    await getButton(page, "Actions for Flat hunt").click();
    await getButton(page, "Delete channel").click();
    await captureScreen(page, "channel-delete");
});

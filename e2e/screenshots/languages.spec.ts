import { createInstance } from "i18next";

import de from "../../src/locales/de.json";
import es from "../../src/locales/es.json";
import fr from "../../src/locales/fr.json";
import zh from "../../src/locales/zh.json";
import {
    addFile,
    expect,
    getButton,
    getSamplePath,
    getText,
    goBack,
    openTab,
    signIn,
    startSummary,
    startTranslation,
    test,
} from "../support/app";
import { addFiles, LEASES, toggleMembers } from "../support/chat";
import { chooseFiles } from "../support/intake";
import { NOTICE_PHOTO_PATH } from "../support/intake-files";
import { restartApp } from "../support/phones";
import { captureScreen } from "./capture";

const MESSAGES_BY_TAG = { "es-ES": es, "de-DE": de, "fr-FR": fr, "zh-Hans-CN": zh };

/** Restarts the app on a phone set to `tag`, and returns helpers that find controls by translation key. */
async function switchLanguage(page, tag) {
    await page.addInitScript((value) => Object.defineProperty(navigator, "languages", { value: [value] }), tag);
    await restartApp(page);
    const t = await createInstance().init({ lng: tag, resources: { [tag]: { translation: MESSAGES_BY_TAG[tag] } } });
    return {
        t,
        pressButton: (key) => getButton(page, t(key)).click(),
        pressRow: (name) => page.getByRole("button", { name }).first().click(),
        captureMainScreen: (name) => captureScreen(page, `${tag}-${name}`, { isMain: true }),
    };
}

for (const tag of Object.keys(MESSAGES_BY_TAG)) {
    test(`Welcome and Scan in ${tag}`, async ({ page }) => {
        const { t, pressButton, pressRow, captureMainScreen } = await switchLanguage(page, tag);
        await expect(getButton(page, t("welcome.continueAsGuest"))).toBeVisible();
        await captureMainScreen("welcome");
        await pressButton("welcome.continueAsGuest");
        await pressButton("library.add");
        await captureMainScreen("add-menu");
        await pressRow(t("add.menu.scanDescription"));
        await chooseFiles(page, t("scan.pickPhotos"), [NOTICE_PHOTO_PATH, NOTICE_PHOTO_PATH]);
        await expect(getText(page, t("scan.pageUsage", { pageCount: 2, maxPages: 50 }))).toBeVisible();
        await captureMainScreen("scan");
    });

    test(`Library, Document and Results in ${tag}`, async ({ page }) => {
        await signIn(page);
        await addFile(page, getSamplePath("residential-lease.pdf"));
        await startSummary(page);
        await expect(getText(page, /^Key points$/)).toBeVisible();
        await goBack(page);
        await startTranslation(page, "German");
        await expect(getButton(page, "Export PDF")).toBeEnabled();

        const { t, pressButton, pressRow, captureMainScreen } = await switchLanguage(page, tag);
        await expect(getText(page, "Residential lease").first()).toBeVisible();
        await captureMainScreen("library");
        await pressRow("Residential lease");
        await captureMainScreen("document");
        await pressButton("document.translate");
        await captureMainScreen("translate");
        await pressButton("common.back");
        await pressButton("document.summarize");
        await captureMainScreen("summarize");
        await pressButton("common.back");
        const language = new Intl.DisplayNames(tag, { type: "language" }).of("de");
        await pressRow(t("result.translationName", { language }));
        await captureMainScreen("translation");
        await pressButton("result.exportPdf");
        await captureMainScreen("upgrade-export");
    });

    test(`Channels, Chat and Settings in ${tag}`, async ({ page }) => {
        await signIn(page);
        await addFiles(page, LEASES.slice(0, 2));

        const { t, pressButton, pressRow, captureMainScreen } = await switchLanguage(page, tag);
        await openTab(page, t("tabs.settings"));
        await captureMainScreen("settings");
        await pressRow(t("plan.title"));
        await captureMainScreen("plan");
        await pressButton("common.back");
        await openTab(page, t("tabs.channels"));
        await pressButton("channels.create");
        await toggleMembers(page, ["Hafenweg", "Lindenstraße"]);
        await captureMainScreen("channel-new");
        await page.getByRole("textbox", { name: t("channels.form.name"), exact: true }).fill("Hamburg");
        await pressButton("channels.form.submit");
        await expect(getButton(page, t("channels.chat"))).toBeVisible();
        await captureMainScreen("channel");
        await pressButton("channels.chat");
        await captureMainScreen("chat");
    });
}

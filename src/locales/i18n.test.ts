import * as Localization from "expo-localization";
import i18next, { t } from "i18next";

import { getInterfaceLanguage, initializeI18n } from "@/locales/i18n";
import { formatDayAndMonth } from "@/utils/format";

const FEBRUARY_FOURTH = new Date(2027, 1, 4).toISOString();

function initializeWithLanguages(tags) {
    const locales = tags.map((languageTag) => ({ languageTag, languageCode: languageTag.split("-")[0] }));
    jest.spyOn(Localization, "getLocales").mockReturnValue(locales);
    initializeI18n();
}

describe("language selection", () => {
    it.each([
        ["en-GB", "en", "Settings"],
        ["es-419", "es", "Ajustes"],
        ["de-CH", "de", "Einstellungen"],
        ["fr-CA", "fr", "Réglages"],
        ["zh-CN", "zh", "设置"],
        ["zh-Hans-CN", "zh", "设置"],
        ["zh-Hans-HK", "zh", "设置"],
        ["zh-Hans-CN-u-fw-mon-mu-celsius", "zh", "设置"],
    ])("shows a phone set to %s the strings of %s", (tag, expectedLanguage, expectedText) => {
        initializeWithLanguages([tag]);
        expect([getInterfaceLanguage(), t("tabs.settings")]).toEqual([expectedLanguage, expectedText]);
    });

    it("takes the first supported language of the phone's list", () => {
        initializeWithLanguages(["pt-BR", "fr-FR", "en-US"]);
        expect(getInterfaceLanguage()).toBe("fr");
    });

    it("falls back to English when no language is supported", () => {
        initializeWithLanguages(["ja-JP", "ko-KR"]);
        expect(getInterfaceLanguage()).toBe("en");
    });

    it.each(["zh-Hant-TW", "zh-Hant-CN", "zh-TW", "zh-HK"])("skips Traditional Chinese, given as %s", (tag) => {
        initializeWithLanguages([tag, "de-DE"]);
        expect(getInterfaceLanguage()).toBe("de");
    });

    it("drops the extensions of a tag and keeps its region", () => {
        initializeWithLanguages(["de-AT-u-fw-mon-mu-celsius"]);
        expect(i18next.language).toBe("de-AT");
    });
});

describe("formatting", () => {
    it.each([
        ["en-US", 1, "1 page"],
        ["es-ES", 1, "1 página"],
        ["es-ES", 1_000_000, "1.000.000 de páginas"],
        ["de-DE", 0, "0 Seiten"],
        ["fr-FR", 0, "0 page"],
        ["zh-Hans-CN", 1, "1 页"],
    ])("selects the plural form of %s for a count of %d", (tag, count, expectedText) => {
        initializeWithLanguages([tag]);
        expect(t("common.pageCount", { count })).toBe(expectedText);
    });

    it.each([
        ["en-US", "February 4"],
        ["en-GB", "4 February"],
        ["es-ES", "4 de febrero"],
        ["de-DE", "4. Februar"],
        ["fr-FR", "4 février"],
        ["zh-Hans-CN", "2月4日"],
    ])("formats a date for %s, with no-break spaces", (tag, expectedText) => {
        initializeWithLanguages([tag]);
        expect(formatDayAndMonth(FEBRUARY_FOURTH)).toBe(expectedText.replaceAll(" ", "\u00a0"));
    });

    it.each([
        ["de-DE", "2,5\u00a0MB"],
        ["de-CH", "2.5\u00a0MB"],
        ["es-ES", "2,5\u00a0MB"],
        ["es-419", "2.5\u00a0MB"],
    ])("uses the decimal separator of %s", (tag, expectedText) => {
        initializeWithLanguages([tag]);
        expect(t("common.megabytes", { size: 2.5 })).toBe(expectedText);
    });
});

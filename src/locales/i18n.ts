import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import de from "@/locales/de.json";
import en from "@/locales/en.json";
import es from "@/locales/es.json";
import fr from "@/locales/fr.json";
import zh from "@/locales/zh.json";

type Messages = typeof en;

type WithoutSingular<Group> = {
    [Key in keyof Group as Exclude<Key, `${string}_one`>]: WithoutSingular<Group[Key]>;
};

export const RESOURCES = {
    en: { translation: en },
    es: { translation: es satisfies Messages },
    de: { translation: de satisfies Messages },
    fr: { translation: fr satisfies Messages },
    zh: { translation: zh satisfies WithoutSingular<Messages> },
};

export type InterfaceLanguage = keyof typeof RESOURCES;

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: Messages };
    }
}

const FALLBACK_LANGUAGE = "en";
const EXTENSIONS_PATTERN = /-[a-z]-.*/;
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

/** Returns whether the BCP 47 `tag` is Traditional Chinese: by its script, or by its region if it has no script. */
export function isTraditionalChinese(tag: string): boolean {
    return TRADITIONAL_CHINESE_PATTERN.test(tag);
}

/** Returns the language whose strings the interface shows. */
export function getInterfaceLanguage(): InterfaceLanguage {
    return i18next.resolvedLanguage as InterfaceLanguage;
}

function selectLanguageTag(): string {
    // iOS and Android do not substitute Simplified for Traditional Chinese in their own dialogs either.
    const locale = getLocales().find(
        ({ languageCode, languageTag }) =>
            languageCode !== null && languageCode in RESOURCES && !isTraditionalChinese(languageTag),
    );
    // Android appends regional preferences, such as "-u-fw-mon", and the tag is also sent to the server.
    return locale?.languageTag.replace(EXTENSIONS_PATTERN, "") ?? FALLBACK_LANGUAGE;
}

/** Starts i18next in the first of the phone's languages that the app has. The region is kept for dates and numbers. */
export function initializeI18n(): void {
    void i18next.use(initReactI18next).init({
        resources: RESOURCES,
        lng: selectLanguageTag(),
        fallbackLng: FALLBACK_LANGUAGE,
        initAsync: false,
        // React Native renders strings as text, so escaping would show entities.
        interpolation: { escapeValue: false },
    });
}

import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import en from "@/locales/en.json";

export const RESOURCES = { en: { translation: en } };

export type InterfaceLanguage = "en" | "es" | "de" | "fr" | "zh";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

/** Returns the language whose strings the interface shows. */
export function getInterfaceLanguage(): InterfaceLanguage {
    return i18next.resolvedLanguage as InterfaceLanguage;
}

/** Starts i18next in the first of the phone's languages that the app has. The region is kept for dates and numbers. */
export function initializeI18n(): void {
    const locale = getLocales().find(({ languageCode }) => languageCode !== null && languageCode in RESOURCES);
    void i18next.use(initReactI18next).init({
        resources: RESOURCES,
        lng: locale?.languageTag ?? "en",
        fallbackLng: "en",
        initAsync: false,
        // React Native renders strings as text, so escaping would show entities.
        interpolation: { escapeValue: false },
    });
}

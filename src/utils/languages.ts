import { getLocales } from "expo-localization";

import { getInterfaceLanguage, isTraditionalChinese, type InterfaceLanguage } from "@/locales/i18n";
import languageNames from "@/locales/language-names.json";
import type { LanguageCode } from "@/models/api";

export interface Language {
    code: LanguageCode;
    /** In the interface language. */
    name: string;
    englishName: string;
    nativeName: string;
}

// Hermes has no Intl.DisplayNames; `npm run generate:languages` writes this table.
const NAMES: Record<LanguageCode, Record<InterfaceLanguage | "native", string>> = languageNames;

const LANGUAGE_ALIASES: Record<string, string> = { iw: "he", in: "id", nb: "no", nn: "no", tl: "fil" };

function isLanguageCode(code: string): code is LanguageCode {
    return code in NAMES;
}

/** Returns the target language that matches the BCP 47 `tag`, or null if there is none. */
export function matchLanguage(tag: string | null): LanguageCode | null {
    if (tag === null || isLanguageCode(tag)) {
        return tag;
    }
    const [primarySubtag = ""] = tag.split("-");
    if (primarySubtag === "zh") {
        return isTraditionalChinese(tag) ? "zh-Hant" : "zh-Hans";
    }
    const code = LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;
    return isLanguageCode(code) ? code : null;
}

/** Returns the phone's language as a target language, or English if it is not one. */
export function getDeviceLanguage(): LanguageCode {
    return matchLanguage(getLocales()[0].languageTag) ?? "en";
}

/** Returns the name of `code` as it stands inside a sentence, which in Spanish and French is in lower case. */
export function getInlineLanguageName(code: LanguageCode): string {
    return NAMES[code][getInterfaceLanguage()];
}

/** Returns the name of `code` as a label, in the interface language. */
export function getLanguageName(code: LanguageCode): string {
    const name = getInlineLanguageName(code);
    return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns the name of a detected language, or null if none was detected or it is not a target language. */
export function getDetectedLanguageName(tag: string | null): string | null {
    const code = matchLanguage(tag);
    return code && getLanguageName(code);
}

/** Returns all target languages, sorted by their name in the interface language. */
export function listLanguages(): Language[] {
    const collator = new Intl.Collator(getInterfaceLanguage());
    return (Object.keys(NAMES) as LanguageCode[])
        .map((code) => ({
            code,
            name: getLanguageName(code),
            englishName: NAMES[code].en,
            nativeName: NAMES[code].native,
        }))
        .sort((first, second) => collator.compare(first.name, second.name));
}

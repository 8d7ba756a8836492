import type { LanguageCode } from "../../languages.js";

export interface LanguagePair {
    /** A BCP 47 tag, or null if the language was not detected. */
    sourceLanguage: string | null;
    targetLanguage: LanguageCode;
}

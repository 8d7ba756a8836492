import { z } from "zod";

/** The target languages as BCP 47 tags: those that Google lists for Gemini's text models. */
// prettier-ignore
export const LANGUAGE_CODES = [
    "af", "am", "ar", "as", "az", "be", "bg", "bn", "bs", "ca", "ceb", "co", "cs", "cy", "da", "de", "dv", "el", "en",
    "eo", "es", "et", "eu", "fa", "fi", "fil", "fr", "fy", "ga", "gd", "gl", "gu", "ha", "haw", "he", "hi", "hmn", "hr",
    "ht", "hu", "hy", "id", "ig", "is", "it", "ja", "jv", "ka", "kk", "km", "kn", "ko", "kri", "ku", "ky", "la", "lb",
    "lo", "lt", "lv", "mg", "mi", "mk", "ml", "mn", "mni-Mtei", "mr", "ms", "mt", "my", "ne", "nl", "no", "ny", "or",
    "pa", "pl", "ps", "pt", "ro", "ru", "sd", "si", "sk", "sl", "sm", "sn", "so", "sq", "sr", "st", "su", "sv", "sw",
    "ta", "te", "tg", "th", "tr", "ug", "uk", "ur", "uz", "vi", "xh", "yi", "yo", "zh-Hans", "zh-Hant", "zu",
] as const;

export const languageCodeSchema = z.enum(LANGUAGE_CODES).meta({ id: "LanguageCode" });
export type LanguageCode = z.infer<typeof languageCodeSchema>;

const MAX_LANGUAGE_TAG_LENGTH = 35;
const DEFAULT_SCRIPT = "Latn";
const RIGHT_TO_LEFT_SCRIPTS = new Set(["Adlm", "Arab", "Hebr", "Nkoo", "Rohg", "Syrc", "Thaa"]);

/** Any well-formed BCP 47 tag, as a source language can be one that is not a target. */
export const languageTagSchema = z
    .string()
    .max(MAX_LANGUAGE_TAG_LENGTH)
    .refine(isLanguageTag, "must be a BCP 47 language tag");

/** Tells whether `tag` is well-formed, which every exported function of this module requires. */
function isLanguageTag(tag: string): boolean {
    try {
        new Intl.Locale(tag);
        return true;
    } catch (error) {
        if (error instanceof RangeError) {
            return false;
        }
        throw error;
    }
}

/** Returns the name of `tag` in `locale`, such as "Simplified Chinese", or the bare tag if CLDR has no name for it. */
export function getLanguageName(tag: string, locale = "en"): string {
    const { baseName } = new Intl.Locale(tag);
    return new Intl.DisplayNames(locale, { type: "language" }).of(baseName) ?? baseName;
}

/** Returns the ISO 15924 code of the script that `tag` is most likely written in, such as "Arab" or "Jpan". */
export function getLanguageScript(tag: string): string {
    return new Intl.Locale(tag).maximize().script ?? DEFAULT_SCRIPT;
}

/** Returns the writing direction of `tag`'s script. */
export function getLanguageDirection(tag: string): "ltr" | "rtl" {
    return RIGHT_TO_LEFT_SCRIPTS.has(getLanguageScript(tag)) ? "rtl" : "ltr";
}

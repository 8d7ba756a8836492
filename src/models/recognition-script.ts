import type { LanguageCode } from "@/models/api";

/** The scripts that ML Kit reads. It returns nonsense, and no error, for any other. */
export type RecognitionScript = "Latin" | "Chinese" | "Devanagari" | "Japanese" | "Korean";

export interface RecognitionLanguage {
    language: LanguageCode;
    script: RecognitionScript;
}

// prettier-ignore
const LANGUAGES_BY_SCRIPT: Record<RecognitionScript, LanguageCode[]> = {
    Latin: [
        "af", "az", "bs", "ca", "ceb", "co", "cs", "cy", "da", "de", "en", "eo", "es", "et", "eu", "fi", "fil", "fr",
        "fy", "ga", "gd", "gl", "ha", "haw", "hmn", "hr", "ht", "hu", "id", "ig", "is", "it", "jv", "kri", "ku", "la",
        "lb", "lt", "lv", "mg", "mi", "ms", "mt", "nl", "no", "ny", "pl", "pt", "ro", "sk", "sl", "sm", "sn", "so",
        "sq", "st", "su", "sv", "sw", "tr", "uz", "vi", "xh", "yo", "zu",
    ],
    Chinese: ["zh-Hans", "zh-Hant"],
    Devanagari: ["hi", "mr", "ne"],
    Japanese: ["ja"],
    Korean: ["ko"],
};

/** Returns the script in which `language` is recognized, or null if the recognizer cannot read it. */
export function getRecognitionScript(language: LanguageCode): RecognitionScript | null {
    const scripts = Object.keys(LANGUAGES_BY_SCRIPT) as RecognitionScript[];
    return scripts.find((script) => LANGUAGES_BY_SCRIPT[script].includes(language)) ?? null;
}

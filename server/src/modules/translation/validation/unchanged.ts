import { francAll } from "franc";
import { getLanguageScript } from "../../../languages.js";
import type { LanguagePair } from "../language-pair.js";
import { getWeightedLength } from "./length.js";

/** Web and email addresses, paths, file names and identifiers. */
const CODE_TOKEN = /[@_\\=]|:\/\/|\w\.\w{2}|\p{Ll}\p{Lu}|^[/~]/u;
/** Three lower-case letters, a long word in capitals, or a letter of a script without case. */
const ORDINARY_WORD = /\p{Ll}{3}|\p{Lu}\p{Ll}{2}|\p{Lu}{5}|\p{Lo}/u;
const YEAR = /\b(1[5-9]|20)\d\d/;
/** Language detection is unreliable below this weighted length. */
const MIN_DETECTABLE_LENGTH = 60;
/** The detector gives its best guess the score 1. It confuses related languages, which then score nearly as high. */
const BEST_SCORE = 1;
const PLAUSIBLE_SCORE = 0.95;
const MIN_PROSE_LETTER_RATIO = 0.92;
const MAX_PROSE_CAPITALIZED_RATIO = 0.5;

/**
 * Tells whether `text` may stand unchanged in a translation. If the model declared it unchanged, as it does for names,
 * references and code, only evident prose in another language is refused. An undeclared copy is accepted only if it
 * has no words or is in the target language.
 */
export function canStayUnchanged(text: string, isDeclared: boolean, languages: LanguagePair): boolean {
    const { sourceLanguage, targetLanguage } = languages;
    const isSameLanguage =
        sourceLanguage !== null && getBaseLanguage(sourceLanguage) === getBaseLanguage(targetLanguage);
    if (isSameLanguage) {
        return isDeclared || getLanguageScript(sourceLanguage) === getLanguageScript(targetLanguage);
    }
    if (isDeclared) {
        return !isProse(text) || isInLanguage(text, targetLanguage, PLAUSIBLE_SCORE);
    }
    return !hasOrdinaryWord(text) || isInLanguage(text, targetLanguage, BEST_SCORE);
}

/** Also maps the ISO 639-3 codes of the detector to BCP 47: "deu" to "de" and "cmn" to "zh". */
function getBaseLanguage(tag: string): string {
    const { language } = new Intl.Locale(tag);
    return language === "nb" || language === "nn" ? "no" : language;
}

function hasOrdinaryWord(text: string): boolean {
    return text.split(/\s+/).some((token) => ORDINARY_WORD.test(token) && !CODE_TOKEN.test(token));
}

/** Excludes code and formulas by their symbols, lists of names by their capitals, and references by their year. */
function isProse(text: string): boolean {
    const letterCount = text.match(/[\p{L}\p{M}\s，。、]/gu)?.length ?? 0;
    const words = text.split(/\s+/);
    const capitalizedCount = words.filter((word) => /^\p{Lu}/u.test(word)).length;
    return (
        getWeightedLength(text) >= MIN_DETECTABLE_LENGTH &&
        letterCount / text.length >= MIN_PROSE_LETTER_RATIO &&
        capitalizedCount / words.length <= MAX_PROSE_CAPITALIZED_RATIO &&
        !YEAR.test(text)
    );
}

function isInLanguage(text: string, language: string, minScore: number): boolean {
    if (getWeightedLength(text) < MIN_DETECTABLE_LENGTH) {
        return false;
    }
    const baseLanguage = getBaseLanguage(language);
    return francAll(text).some(
        ([code, score]) => code !== "und" && score >= minScore && getBaseLanguage(code) === baseLanguage,
    );
}

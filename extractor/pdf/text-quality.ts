import { getShare } from "../layout/collections";

/** Characters that a glyph without a Unicode mapping produces: controls, private use and the replacement character. */
const UNMAPPED_CHARACTER = /[\p{Cc}\p{Co}\ufffd]/gu;
/** Formulas and bullets also use unmapped glyphs, so a lower limit applies to those within words. */
const UNMAPPED_CHARACTER_IN_WORD = /[\p{L}\p{M}][\p{Co}\ufffd]|[\p{Co}\ufffd][\p{L}\p{M}]/u;
/** A Devanagari word cannot start with the vowel sign i; it does when the text is in drawing order. */
const REORDERED_WORD = /^\u093f/;
const MAX_REORDERED_WORD_SHARE = 0.02;
const MAX_UNMAPPED_CHARACTER_SHARE = 0.2;
const MAX_DAMAGED_WORD_SHARE = 0.1;
/** A wrong encoding yields words in which letters alternate with symbols, such as `7K#H$`. */
const SCRAMBLED_WORD =
    /[A-Za-z0-9][!#$%&*@\\^`~"][!#$%&*@\\^`~A-Za-z0-9]|[!#$%&*@\\^`~]{2}[A-Za-z0-9'"()+]|[\u00a1-\u00ff]{4}/;
const MAX_SCRAMBLED_WORD_SHARE = 0.4;
const MIN_CHARACTER_COUNT = 20;

/** Returns whether text, as pdf.js decoded it for one page, is too damaged to use. */
export function isGarbledText(text: string): boolean {
    const words = text.split(/\s+/).filter((word) => word !== "");
    const characterCount = words.reduce((count, word) => count + word.length, 0);
    if (characterCount < MIN_CHARACTER_COUNT) {
        return false;
    }
    const unmappedCount = words.join("").match(UNMAPPED_CHARACTER)?.length ?? 0;
    return (
        unmappedCount > characterCount * MAX_UNMAPPED_CHARACTER_SHARE ||
        (unmappedCount > 0 &&
            getShare(words, (word) => UNMAPPED_CHARACTER_IN_WORD.test(word)) > MAX_DAMAGED_WORD_SHARE) ||
        getShare(words, (word) => REORDERED_WORD.test(word)) > MAX_REORDERED_WORD_SHARE ||
        getShare(words, (word) => SCRAMBLED_WORD.test(word)) > MAX_SCRAMBLED_WORD_SHARE
    );
}

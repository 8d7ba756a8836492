const GRAM_LENGTH = 4;
const WORD_START = "^";
const WORD_END = "$";

/** Accents, Hebrew and Arabic vowel points, the Arabic elongation, the soft hyphen and zero-width joiners. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640|\u00ad|\u200c|\u200d/g;

/** Scripts whose words are one to three characters long and not delimited by spaces or free of particles. */
const CJK = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}`;
const CJK_CHARACTER = new RegExp(`[${CJK}]`, "u");

/** A dotted number such as "4.2", a run of CJK letters, or a run of any other letters and digits. */
const WORD = new RegExp(String.raw`\p{Nd}+(?:\.\p{Nd}+)+|[\p{L}&&[${CJK}]]+|[[\p{L}\p{M}\p{N}]--[${CJK}]]+`, "gv");

/** Splits text into lowercase words without accents; in a script without spaces a "word" is a whole phrase. */
export function splitWords(text: string): string[] {
    return text.normalize("NFKD").toLowerCase().replace(OPTIONAL_MARKS, "").normalize("NFC").match(WORD) ?? [];
}

/**
 * Returns the index terms of a word: its characters and their pairs in CJK, else the word and its character 4-grams,
 * which match inflections, compounds and the words of a Thai phrase with no dictionary or stemmer.
 */
export function getWordTerms(word: string): string[] {
    if (CJK_CHARACTER.test(word)) {
        return [...getGrams(word, 1), ...getGrams(word, 2)];
    }
    return [WORD_START + word + WORD_END, ...getGrams(WORD_START + word, GRAM_LENGTH)];
}

/** Tells whether `term` stands for a whole word rather than for some of its characters. */
export function isWholeWord(term: string): boolean {
    return term.endsWith(WORD_END);
}

function getGrams(text: string, gramLength: number): string[] {
    const grams: string[] = [];
    for (let start = 0; start + gramLength <= text.length; start++) {
        grams.push(text.slice(start, start + gramLength));
    }
    return grams;
}

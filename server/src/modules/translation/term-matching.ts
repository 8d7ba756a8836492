import type { GlossaryEntry } from "../results/schemas.js";

/** Scripts in which a term can touch its neighbors: they have no spaces, or attach particles as Korean does. */
const UNSPACED_LETTER = /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]/u;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const SEPARATOR = String.raw`[^\p{L}\p{M}\p{N}]`;
/** Accents and vowel points, which inflection adds or changes: "Vertrag", "Verträge". */
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const ARABIC_ARTICLE = /^ال(?=..)/u;
const JAPANESE_ENDING = /(?<=\p{sc=Han})\p{sc=Hira}+$/u;
/** Bantu noun classes and Celtic mutations change the start of a word. */
const PREFIX_INFLECTING_LANGUAGES = new Set(["cy", "ga", "gd", "ny", "sn", "st", "sw", "xh", "zu"]);
const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;
const MIN_STEM_RATIO = 0.6;
/** Inflection can replace the last letter of a word of five letters, and the last two of a word of nine. */
const LETTERS_PER_ENDING_LETTER = 4;
const MAX_REPLACED_ENDING_LENGTH = 2;

/** Returns the form in which two spellings of one term are equal. */
export function getTermKey(term: string): string {
    return toLowerCase(normalizeSpacing(term));
}

/**
 * Counts the certain occurrences of each entry's term in `text`: whole words, and not within a longer term. Entries
 * that do not occur are left out.
 */
export function countTerms(text: string, glossary: GlossaryEntry[]): Map<GlossaryEntry, number> {
    const counts = new Map<GlossaryEntry, number>();
    const casedText = normalizeSpacing(text);
    const lowerText = toLowerCase(casedText);
    const matchedMask = new Uint8Array(lowerText.length);
    for (const entry of glossary.toSorted((first, second) => second.term.length - first.term.length)) {
        const key = getTermKey(entry.term);
        for (let start = lowerText.indexOf(key); start >= 0; start = lowerText.indexOf(key, start + 1)) {
            const end = start + key.length;
            if (
                !matchedMask.subarray(start, end).includes(1) &&
                isWholeWord(lowerText, start, end) &&
                hasTermCase(casedText.slice(start, end), entry.term)
            ) {
                counts.set(entry, (counts.get(entry) ?? 0) + 1);
                matchedMask.fill(1, start, end);
            }
        }
    }
    return counts;
}

/** Returns a function that counts how often a phrase occurs in `text`, in any inflected form or within a compound. */
export function createInflectedCounter(text: string, language: string | null): (phrase: string) => number {
    const foldedText = foldText(text);
    const inflectsPrefix = PREFIX_INFLECTING_LANGUAGES.has(language ?? "");

    function countWord(word: string): number {
        const stem = getStem(word);
        const stems = inflectsPrefix ? [stem, word.slice(-stem.length)] : [stem];
        return Math.max(...stems.map((candidate) => foldedText.split(candidate).length - 1));
    }

    return (phrase) => Math.min(...listContentWords(foldText(phrase)).map(countWord));
}

/** Returns a pattern for `term` as a whole phrase, each of whose words may have another ending. */
export function createTermPattern(term: string): RegExp {
    const words = term.normalize().match(WORD) ?? [];
    if (UNSPACED_LETTER.test(term)) {
        return new RegExp(words.join(`${SEPARATOR}*`), "iu");
    }
    // An optional separator between words with variable endings would make the pattern backtrack exponentially.
    const phrase = words.map(createWordPattern).join(`${SEPARATOR}+`);
    // Only cased letters bound the phrase: Arabic and Hebrew attach articles and prepositions to a word.
    return new RegExp(`(?<!\\p{LC})${phrase}(?!\\p{LC})`, "iu");
}

function createWordPattern(word: string): string {
    if (word.length <= MIN_STEM_LENGTH) {
        return `${word}s?`;
    }
    const endingLength = Math.min(
        MAX_REPLACED_ENDING_LENGTH,
        Math.floor((word.length - 1) / LETTERS_PER_ENDING_LETTER),
    );
    return `${word.slice(0, word.length - endingLength)}[\\p{L}\\p{M}]{0,${endingLength + MAX_ENDING_LENGTH}}`;
}

function normalizeSpacing(text: string): string {
    return text
        .normalize()
        .replace(/\s{2,}|[^\S ]/g, " ")
        .replaceAll("’", "'")
        .trim();
}

/** Preserves the length of `text`, which the lower case of "İ" alone would change. */
function toLowerCase(text: string): string {
    return text.replaceAll("İ", "i").toLowerCase();
}

function foldText(text: string): string {
    return text.normalize("NFKD").toLowerCase().replace(OPTIONAL_MARK, "").normalize();
}

function isWholeWord(text: string, start: number, end: number): boolean {
    const endWithPlural = text[end] === "s" ? end + 1 : end;
    return (
        isWordBoundary(text.charAt(start - 1), text.charAt(start)) &&
        isWordBoundary(text.charAt(endWithPlural), text.charAt(end - 1))
    );
}

function isWordBoundary(outerCharacter: string, innerCharacter: string): boolean {
    return !WORD_CHARACTER.test(outerCharacter) || UNSPACED_LETTER.test(outerCharacter + innerCharacter);
}

/** A single capitalized word is a name, an acronym or a defined term: "Term" is not "term", nor "IT" "It". */
function hasTermCase(occurrence: string, term: string): boolean {
    const isCaseSensitive = !term.includes(" ") && term !== term.toLowerCase();
    return !isCaseSensitive || [term, term.toUpperCase()].map(normalizeSpacing).includes(occurrence);
}

/** Leaves out the short words of a phrase, since articles and prepositions contract or disappear in a sentence. */
function listContentWords(phrase: string): string[] {
    const words = phrase.match(WORD) ?? [phrase];
    const contentWords = words.filter((word) => word.length >= MIN_STEM_LENGTH || UNSPACED_LETTER.test(word));
    return contentWords.length > 0 ? contentWords : words;
}

function getStem(word: string): string {
    if (UNSPACED_LETTER.test(word)) {
        return word.replace(JAPANESE_ENDING, "");
    }
    const bareWord = word.replace(ARABIC_ARTICLE, "");
    const { length } = bareWord;
    const stemLength = Math.max(MIN_STEM_LENGTH, length - MAX_ENDING_LENGTH, Math.round(length * MIN_STEM_RATIO));
    return bareWord.slice(0, stemLength);
}

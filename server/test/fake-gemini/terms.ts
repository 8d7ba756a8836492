import type { GlossaryEntry } from "../../src/modules/results/schemas.js";

/** The phrases that the fake takes for terms wherever they occur. Only these drift. */
export const KNOWN_TERMS = ["lease agreement", "security deposit", "notice period"];

const MAX_REPEATED_TERM_COUNT = 8;
const WORD_PAIR = /(?<!\p{L})(?=(\p{L}{4,} \p{L}{4,}))/gu;
// prettier-ignore
const FUNCTION_WORDS = new Set([
    "after", "also", "been", "before", "between", "does", "each", "every", "from", "have", "into", "more", "must",
    "only", "other", "shall", "such", "than", "that", "their", "there", "these", "they", "this", "under", "were",
    "when", "which", "will", "with", "within", "without",
]);
const SYLLABLES = [..."bdfgklmnprstvz"].flatMap((consonant) => [..."aeiou"].map((vowel) => consonant + vowel));
const RENDERING_SYLLABLE_COUNT = 6;

/** Returns the known terms in `texts`, and with `includeRepeated` their most repeated pairs of words. */
export function findTerms(texts: string[], includeRepeated = true): string[] {
    const text = texts.join("\n").toLowerCase();
    const knownTerms = KNOWN_TERMS.filter((term) => text.includes(term));
    return includeRepeated ? [...knownTerms, ...findRepeatedPairs(text)] : knownTerms;
}

/** Returns a random word in guillemets, such as «bakolumiteza», which a test can find in a translation. */
export function inventRendering(random: () => number): string {
    const syllables = Array.from(
        { length: RENDERING_SYLLABLE_COUNT },
        () => SYLLABLES[Math.floor(random() * SYLLABLES.length)],
    );
    return `«${syllables.join("")}»`;
}

/** Replaces each term in `text` with its rendering. A term that is its own rendering keeps its capitals. */
export function renderTerms(text: string, entries: GlossaryEntry[]): string {
    return entries
        .filter(({ term, rendering }) => term !== rendering)
        .reduce((renderedText, { term, rendering }) => {
            const escapedTerm = term.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
            return renderedText.replace(new RegExp(`(?<![a-z])${escapedTerm}`, "gi"), () => rendering);
        }, text);
}

/** No two terms share a word, so they never overlap in a text. */
function findRepeatedPairs(text: string): string[] {
    const counts = new Map<string, number>();
    for (const [, pair = ""] of text.matchAll(WORD_PAIR)) {
        counts.set(pair, (counts.get(pair) ?? 0) + 1);
    }
    const usedWords = new Set([...FUNCTION_WORDS, ...KNOWN_TERMS.flatMap((term) => term.split(" "))]);
    const pairs: string[] = [];
    for (const [pair] of [...counts].filter(([, count]) => count > 1).sort((first, second) => second[1] - first[1])) {
        const words = pair.split(" ");
        if (pairs.length < MAX_REPEATED_TERM_COUNT && !words.some((word) => usedWords.has(word))) {
            pairs.push(pair);
            words.forEach((word) => usedWords.add(word));
        }
    }
    return pairs;
}

import type { GlossaryEntry } from "../results/schemas.js";
import { countTerms, createInflectedCounter, getTermKey } from "./term-matching.js";

export const MAX_GLOSSARY_SIZE = 1_000;
export const MAX_TERM_LENGTH = 120;

/** Returns the entries whose term may occur in `text`, in any inflected form. */
export function selectEntries(glossary: GlossaryEntry[], text: string, language: string | null): GlossaryEntry[] {
    const countOccurrences = createInflectedCounter(text, language);
    return glossary.filter(({ term }) => countOccurrences(term) > 0);
}

/** Appends the usable entries of `candidates` to `glossary`. A term that is already there keeps its rendering. */
export function extendGlossary(glossary: GlossaryEntry[], candidates: GlossaryEntry[]): GlossaryEntry[] {
    if (candidates.length === 0) {
        return glossary;
    }
    const entriesByKey = new Map(glossary.map((entry) => [getTermKey(entry.term), entry]));
    for (const { term, rendering } of candidates) {
        const key = getTermKey(term);
        if (isUsablePhrase(term) && isUsablePhrase(rendering) && !entriesByKey.has(key)) {
            entriesByKey.set(key, { term: term.trim(), rendering: rendering.trim() });
        }
    }
    return [...entriesByKey.values()].slice(0, MAX_GLOSSARY_SIZE);
}

/**
 * Returns the terms of `sourceText` that `translatedText` does not render as `glossary` says. Half of a term's
 * occurrences suffice, since a translation may replace a repetition with a pronoun.
 */
export function findIgnoredTerms(
    glossary: GlossaryEntry[],
    sourceText: string,
    translatedText: string,
    targetLanguage: string,
): string[] {
    const termCounts = countTerms(sourceText, glossary);
    if (termCounts.size === 0) {
        return [];
    }
    const countRenderings = createInflectedCounter(translatedText, targetLanguage);
    return [...termCounts]
        .filter(([{ rendering }, termCount]) => countRenderings(rendering) < termCount / 2)
        .map(([{ term }]) => term);
}

function isUsablePhrase(phrase: string): boolean {
    return phrase.length <= MAX_TERM_LENGTH && /\p{L}/u.test(phrase);
}

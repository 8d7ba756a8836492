import type { TextRange } from "@/utils/text-search";

export interface TextRun {
    text: string;
    isMarked: boolean;
}

/** Cuts `text` into marked and unmarked runs at `ranges`, which are in order and do not overlap. */
export function splitIntoRuns(text: string, ranges: TextRange[]): TextRun[] {
    const runs: TextRun[] = [];
    let offset = 0;
    for (const { start, end } of ranges) {
        runs.push(
            { text: text.slice(offset, start), isMarked: false },
            { text: text.slice(start, end), isMarked: true },
        );
        offset = end;
    }
    runs.push({ text: text.slice(offset), isMarked: false });
    return runs.filter((run) => run.text !== "");
}

// Letters of the alphabets that put spaces between words.
const WORD_LETTER = "[A-Za-z\\u00c0-\\u052f]";

/** Returns a pattern that finds any of `terms` at the start of a word, with its ending, or null if there are none. */
export function createTermPattern(terms: string[]): RegExp | null {
    if (terms.length === 0) {
        return null;
    }
    const alternatives = [...terms]
        .sort((first, second) => second.length - first.length)
        .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
    return new RegExp(`(?<!${WORD_LETTER})(?:${alternatives.join("|")})${WORD_LETTER}*`, "gi");
}

/** Returns where the global `pattern` matches in `text`. */
export function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
    return [...text.matchAll(pattern)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

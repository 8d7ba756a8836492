import { MAX_QUOTE_WORD_COUNT } from "../prompts/answer.js";
import type { Passage } from "../retrieval/document-index.js";
import { CELL_SEPARATOR } from "../retrieval/passages.js";

/** A whole number, or a letter with its combining marks. Quotes are compared by these alone. */
const TOKEN = /(?<number>\p{Nd}+(?:[.,]\p{Nd}+)*)|[\p{L}\p{N}]\p{M}*/gu;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: "word" });

/**
 * Looks for `quote` in a passage, ignoring case, spacing, punctuation and Unicode form. Returns the Section's own
 * spelling of it, within one table cell and the word limit, so that the app finds it by an exact search.
 */
export function findQuote({ section, text }: Pick<Passage, "section" | "text">, quote: string): string | undefined {
    const normalizedMatch = findNormalizedMatch(text, quote);
    if (normalizedMatch === undefined) {
        return undefined;
    }
    // An exact quote keeps the punctuation at its ends, such as a currency sign.
    const match = text.includes(quote.trim()) ? quote.trim() : normalizedMatch;
    return truncateQuote(section.tableCells ? getLongestCell(match) : match);
}

/** Cuts a quote after its last allowed word, in any script. */
export function truncateQuote(quote: string): string {
    let wordCount = 0;
    for (const { segment, index, isWordLike } of wordSegmenter.segment(quote)) {
        if (isWordLike && ++wordCount === MAX_QUOTE_WORD_COUNT) {
            return quote.slice(0, index + segment.length);
        }
    }
    return quote;
}

function findNormalizedMatch(text: string, quote: string): string | undefined {
    const { text: normalizedText, starts, ends } = normalizeText(text);
    const normalizedQuote = normalizeText(quote).text;
    const offset = normalizedQuote === "" ? -1 : normalizedText.indexOf(normalizedQuote);
    return offset < 0 ? undefined : text.slice(starts[offset], ends[offset + normalizedQuote.length - 1]);
}

/** Returns the comparable form of `text`, with the range in `text` that each of its code units came from. */
function normalizeText(text: string): { text: string; starts: number[]; ends: number[] } {
    const normalized = { text: "", starts: [] as number[], ends: [] as number[] };
    for (const { 0: token, groups, index } of text.matchAll(TOKEN)) {
        const form = token.normalize("NFKD").toUpperCase();
        // The brackets keep "950" from matching within "1,950".
        normalized.text += groups?.number ? `<${form.replaceAll(",", ".")}>` : form;
        while (normalized.starts.length < normalized.text.length) {
            normalized.starts.push(index);
            normalized.ends.push(index + token.length);
        }
    }
    return normalized;
}

function getLongestCell(rows: string): string {
    const cells = rows.split("\n").flatMap((row) => row.split(CELL_SEPARATOR));
    return cells.reduce((longest, cell) => (cell.length > longest.length ? cell : longest));
}

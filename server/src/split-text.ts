const BOUNDARY_SEGMENTERS = (["sentence", "word", "grapheme"] as const).map(
    (granularity) => new Intl.Segmenter("en", { granularity }),
);
// A boundary depends on the characters after it, so the segmenter reads a little past the limit.
const LOOKAHEAD_LENGTH = 16;

/**
 * Splits `text` into pieces of at most `maxLength` characters whose concatenation is `text`. It splits between
 * sentences where it can, else between words, else between characters.
 */
export function splitText(text: string, maxLength: number): string[] {
    const pieces: string[] = [];
    let start = 0;
    while (text.length - start > maxLength) {
        const end = start + findLastBoundary(text.slice(start, start + maxLength + LOOKAHEAD_LENGTH), maxLength);
        pieces.push(text.slice(start, end));
        start = end;
    }
    pieces.push(text.slice(start));
    return pieces;
}

function findLastBoundary(text: string, maxIndex: number): number {
    for (const segmenter of BOUNDARY_SEGMENTERS) {
        const index = segmenter.segment(text).containing(maxIndex)?.index ?? 0;
        if (index > 0) {
            return index;
        }
    }
    return maxIndex;
}

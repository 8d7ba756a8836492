import { getMedian, groupBy } from "../collections";
import { getCenterX, getCenterY, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { createLine, type Line } from "../page/lines";
import { isNumericValue } from "../text/text-patterns";
import { estimateTextWidth } from "../text/text-width";
import { hasRulingAt, type Ruling } from "./rulings";
import { findInterval } from "./table-cells";

const MAX_ALIGNMENT_ERROR_EM = 0.9;
/** Two words can align with two columns by chance, so they only count as cells when both are numbers. */
const MIN_WORD_CELL_COUNT = 3;

/**
 * Splits each span that a vertical ruling crosses into words, because pdf.js merges text across narrow cell borders.
 */
export function splitSpansAtRulings(spans: TextSpan[], verticals: readonly Ruling[]): TextSpan[] {
    const isCrossed = (span: TextSpan): boolean =>
        hasRulingAt(verticals, getCenterX(span), getCenterY(span), getWidth(span) / 2 - span.fontSize / 2);
    return spans.flatMap((span) => (isCrossed(span) ? splitIntoWords(span) : [span]));
}

/** Splits each fragment of rows whose words align with several of the columns between edges. */
export function splitFragmentsAtColumns(rows: Line[][], edges: number[]): Line[][] {
    const isSingleColumn = (fragment: Line): boolean =>
        findInterval(edges, fragment.left) === findInterval(edges, fragment.right);
    const columns = groupBy(rows.flat().filter(isSingleColumn), (fragment) => findInterval(edges, fragment.left));
    const getMedianOf = (index: number, getX: (line: Line) => number): number =>
        getMedian((columns.get(index) ?? []).map(getX));
    const isAligned = ([index, cell]: [number, Line]): boolean =>
        [(line: Line) => line.left, getCenterX, (line: Line) => line.right].some(
            (getX) => Math.abs(getX(cell) - getMedianOf(index, getX)) <= cell.fontSize * MAX_ALIGNMENT_ERROR_EM,
        );
    const splitFragment = (fragment: Line): Line[] => {
        const words = fragment.spans.flatMap(splitIntoWords);
        const leftEdges = edges.map((edge, index) =>
            columns.has(index) ? getMedianOf(index, (line) => line.left) - fragment.fontSize / 2 : edge,
        );
        const attempts = [edges, leftEdges].map((boundaries) =>
            [...groupBy(words, (word) => findInterval(boundaries, getCenterX(word)))].map(
                ([index, spans]): [number, Line] => [index, createLine(spans)],
            ),
        );
        const cells = attempts.find(
            (attempt) =>
                attempt.every(isAligned) &&
                (attempt.length >= MIN_WORD_CELL_COUNT || attempt.every(([, cell]) => isNumericValue(cell.text))),
        );
        return cells?.map(([, cell]) => cell) ?? [fragment];
    };
    return rows.map((row) =>
        row.flatMap((fragment) => (isSingleColumn(fragment) ? [fragment] : splitFragment(fragment))),
    );
}

/** Returns the words of span at their estimated positions; they keep its sourceIndex. */
function splitIntoWords(span: TextSpan): TextSpan[] {
    if (span.isRotated || span.flow !== undefined || !span.text.includes(" ")) {
        return [span];
    }
    const scale = getWidth(span) / estimateTextWidth(span.text);
    let left = span.left;
    return span.text.split(" ").map((text) => {
        const word = { ...span, text, left, right: left + estimateTextWidth(text) * scale };
        left = word.right + estimateTextWidth(" ") * scale;
        return word;
    });
}

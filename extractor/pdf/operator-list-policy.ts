import { getHeight, getOverlapX, getWidth, isAlignedX } from "../layout/geometry";
import { getDominant, getLast, splitIntoRuns } from "../layout/collections";
import type { LayoutPage, TextSpan } from "../layout/layout-page";
import { isMarkerOnly } from "../layout/text/list-markers";
import { hasMathSymbol } from "../layout/text/text-patterns";

/** A gap of this width between consecutive spans may separate two cells. */
const MIN_CELL_GAP_EM = 0.7;
const MAX_ALIGNMENT_ERROR = 1;
const MIN_ALIGNED_CELL_COUNT = 3;
const MAX_SAME_LINE_OFFSET_EM = 0.5;
const WORD = /\p{L}{4}|\p{Ideographic}{2}/u;
const WRAPPED_CELL_RISE_EM = { min: 0.9, max: 25 };
const MIN_CONTINUED_TABLE_BOTTOM_SHARE = 0.8;
const MIN_HEADING_SIZE_RATIO = 0.85;
/** More than the single letters and digits of formulas and diagrams. */
const CELL_TEXT = /\p{L}{3}|\p{Lo}|\d\D?\d/u;

/** Returns whether the content order of spans repeatedly jumps across a gap to cells that line up in a column. */
export function mayContainTable(spans: readonly TextSpan[]): boolean {
    const cells = spans.filter(
        (span, index) =>
            index > 0 &&
            isCellJump(spans[index - 1], span) &&
            (CELL_TEXT.test(span.text) || CELL_TEXT.test(spans[index - 1].text)),
    );
    const alignedCells = cells.filter((cell) =>
        cells.some((other) => other !== cell && isAlignedX(cell, other, MAX_ALIGNMENT_ERROR)),
    );
    return (
        alignedCells.length >= MIN_ALIGNED_CELL_COUNT ||
        spans.some((span, index) => index > 0 && followsWrappedCell(spans[index - 1], span))
    );
}

/** Returns whether vertical rulings run into the bottom of page, so that a table may continue on the next one. */
export function mayContinueTable({ rulings, height }: LayoutPage): boolean {
    return rulings.some(
        (ruling) => getHeight(ruling) > getWidth(ruling) && ruling.bottom >= height * MIN_CONTINUED_TABLE_BOTTOM_SHARE,
    );
}

/** Returns the spans that hold a word and make up most of their line, so that their font may mark a heading. */
export function findLineSettingSpans(spans: readonly TextSpan[]): TextSpan[] {
    const lines = splitIntoRuns(
        spans,
        (span, line) => Math.abs(span.baseline - getLast(line).baseline) > span.fontSize * MAX_SAME_LINE_OFFSET_EM,
    );
    const minFontSize = spans.length > 0 ? getDominant(spans, (span) => span.fontSize) * MIN_HEADING_SIZE_RATIO : 0;
    return lines.flatMap((line) => {
        const font = getDominant(line, (span) => span.font);
        return line.filter((span) => span.font === font && span.fontSize >= minFontSize && WORD.test(span.text));
    });
}

function isCellJump(previous: TextSpan, span: TextSpan): boolean {
    const isBesidePrevious = span.baseline - previous.baseline <= span.fontSize * MAX_SAME_LINE_OFFSET_EM;
    return (
        isBesidePrevious &&
        -getOverlapX(previous, span) >= span.fontSize * MIN_CELL_GAP_EM &&
        !isMarkerOnly(previous.text) &&
        !hasMathSymbol(previous.text + span.text)
    );
}

/** Returns whether span is a word a few lines above and to the right of previous; the next column starts further up. */
function followsWrappedCell(previous: TextSpan, span: TextSpan): boolean {
    const riseEm = (previous.baseline - span.baseline) / span.fontSize;
    const isWordPair = WORD.test(span.text) && previous.fontSize === span.fontSize;
    return (
        riseEm >= WRAPPED_CELL_RISE_EM.min &&
        riseEm <= WRAPPED_CELL_RISE_EM.max &&
        isWordPair &&
        isCellJump(previous, span)
    );
}

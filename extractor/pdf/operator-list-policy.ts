import { getOverlapX } from "../layout/geometry";
import { countMatches, getDominant, getLast, splitIntoRuns } from "../layout/collections";
import type { TextSpan } from "../layout/layout-page";
import { isBullet } from "../layout/text/list-markers";

/** A gap of this width between consecutive spans may separate two cells. */
const MIN_CELL_GAP_EM = 0.7;
/** A page may hold a table when this many cell gaps cover one x coordinate. */
const MIN_ALIGNED_GAP_COUNT = 3;
const MAX_SAME_LINE_OFFSET_EM = 0.5;
const WORD = /\p{L}{4}|\p{Ideographic}{2}/u;

/** Returns whether the content order of spans repeatedly jumps across the same vertical gap, as it does between cells. */
export function mayContainTable(spans: readonly TextSpan[]): boolean {
    const gaps = spans.flatMap((span, index) => {
        const previous = spans[index - 1];
        return previous && isCellJump(previous, span)
            ? [{ left: Math.min(previous.right, span.right), right: Math.max(previous.left, span.left) }]
            : [];
    });
    return gaps.some(
        ({ right }) => countMatches(gaps, (gap) => gap.left < right && right <= gap.right) >= MIN_ALIGNED_GAP_COUNT,
    );
}

/** Returns the spans that hold a word and make up most of their line, so that their font may mark a heading. */
export function findLineSettingSpans(spans: readonly TextSpan[]): TextSpan[] {
    const lines = splitIntoRuns(
        spans,
        (span, line) => Math.abs(span.baseline - getLast(line).baseline) > span.fontSize * MAX_SAME_LINE_OFFSET_EM,
    );
    return lines.flatMap((line) => {
        const font = getDominant(line, (span) => span.font);
        return line.filter((span) => span.font === font && WORD.test(span.text));
    });
}

function isCellJump(previous: TextSpan, span: TextSpan): boolean {
    const isBesidePrevious = span.baseline - previous.baseline <= span.fontSize * MAX_SAME_LINE_OFFSET_EM;
    return (
        isBesidePrevious && -getOverlapX(previous, span) >= span.fontSize * MIN_CELL_GAP_EM && !isBullet(previous.text)
    );
}

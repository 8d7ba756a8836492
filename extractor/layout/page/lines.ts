import { getDominant, getLast, splitIntoRuns } from "../collections";
import { type Box, getBounds, getOverlapX, getOverlapY, getHeight } from "../geometry";
import type { Font, TextSpan } from "../layout-page";
import { hasCjkCharacter } from "../text/scripts";
import { orderSpansLogically } from "./text-direction";

/** Spans on one baseline: a whole line of a column, or a fragment of it between wide gaps. */
export interface Line extends Box {
    /** Ordered from left to right. */
    spans: TextSpan[];
    text: string;
    /** The baseline, font size and font of most characters. */
    baseline: number;
    fontSize: number;
    font: Font;
    sourceIndex: number;
}

/** A wider gap may separate columns or cells, so it ends a fragment. */
export const MAX_WORD_GAP_EM = 0.75;
const MIN_WORD_GAP_EM = 0.12;
/** Justified Chinese and Japanese text has gaps between characters that are not spaces. */
const MIN_CJK_WORD_GAP_EM = 0.45;
/** Two boxes are on one line when they share this part of the lower one's height. */
const MIN_SAME_LINE_OVERLAP = 0.45;
const MAX_STACKED_OFFSET_EM = 0.4;
const MIN_STACKED_OVERLAP_EM = 3;
const COMBINING_MARK_START = /^\p{M}/u;

/** Builds the line that consists of spans, which must not be empty. */
export function createLine(unorderedSpans: readonly TextSpan[]): Line {
    const spans = [...unorderedSpans].sort((first, second) => first.left - second.left);
    const fontSize = getDominant(spans, (span) => span.fontSize);
    const mainSpans = spans.filter((span) => span.fontSize === fontSize);
    const baseline = getDominant(mainSpans, (span) => span.baseline);
    const { top, bottom } = mainSpans.find((span) => span.baseline === baseline) ?? spans[0];
    const { left, right } = getBounds(spans);
    const font = getDominant(spans, (span) => span.font);
    const sourceIndex = spans[0].sourceIndex;
    return { left, top, right, bottom, spans, text: joinSpans(spans), baseline, fontSize, font, sourceIndex };
}

/** Returns whether two boxes overlap enough vertically to be on one line. */
export function isSameLine(first: Box, second: Box): boolean {
    return getOverlapY(first, second) >= Math.min(getHeight(first), getHeight(second)) * MIN_SAME_LINE_OVERLAP;
}

/** Merges spans that follow each other in the source and on the page into fragments, which never cross a wide gap. */
export function buildFragments(spans: readonly TextSpan[]): Line[] {
    const continuesAt = (span: TextSpan, previous: TextSpan): boolean =>
        span.isRotated === previous.isRotated && isSameLine(span, previous) && !isWideGap(previous, span);
    // A subscript can follow a superscript, so the span before the last one is also compared.
    const runs = splitIntoRuns(spans, (span, run) => !run.slice(-2).some((previous) => continuesAt(span, previous)));
    return runs.map(createLine);
}

/** Groups fragments that share a baseline into lines, ordered from top to bottom. */
export function groupIntoLines(fragments: readonly Line[]): Line[] {
    const sorted = [...fragments].sort((first, second) => first.baseline - second.baseline);
    const rows = splitIntoRuns(sorted, (fragment, row) => {
        const longest = row.reduce((best, other) => (other.text.length > best.text.length ? other : best));
        return !isSameLine(fragment, longest) || row.some((other) => isStacked(fragment, other));
    });
    return rows.map((row) => (row.length === 1 ? row[0] : createLine(row.flatMap((fragment) => fragment.spans))));
}

/** Splits line at its wide gaps. */
export function splitAtWideGaps(line: Line): Line[] {
    let right = -Infinity;
    const runs = splitIntoRuns(line.spans, (span, run) => {
        right = Math.max(right, getLast(run).right);
        return span.left - right > line.fontSize * MAX_WORD_GAP_EM;
    });
    return runs.length === 1 ? [line] : runs.map(createLine);
}

function isWideGap(first: TextSpan, second: TextSpan): boolean {
    return -getOverlapX(first, second) > Math.max(first.fontSize, second.fontSize) * MAX_WORD_GAP_EM;
}

/** Returns whether two fragments overlap so much horizontally that merging them would interleave their words. */
function isStacked(first: Line, second: Line): boolean {
    return (
        Math.abs(first.baseline - second.baseline) > first.fontSize * MAX_STACKED_OFFSET_EM &&
        getOverlapX(first, second) > first.fontSize * MIN_STACKED_OVERLAP_EM
    );
}

function joinSpans(spans: TextSpan[]): string {
    const ordered = orderSpansLogically(spans);
    let text = ordered[0].text;
    for (let index = 1; index < ordered.length; index++) {
        text += getSeparator(ordered, index) + ordered[index].text;
    }
    return text;
}

function getSeparator(spans: TextSpan[], index: number): string {
    const span = spans[index];
    const previous = spans[index - 1];
    const gap = Math.min(-getOverlapX(previous, span), -getOverlapX(spans[index - 2] ?? previous, span));
    const gapEm = gap / Math.max(previous.fontSize, span.fontSize);
    if (gapEm < MIN_WORD_GAP_EM || COMBINING_MARK_START.test(span.text)) {
        return "";
    }
    const isWithinCjk = hasCjkCharacter(span.text[0]) && hasCjkCharacter(previous.text.slice(-1));
    return isWithinCjk && gapEm < MIN_CJK_WORD_GAP_EM ? "" : " ";
}

import { getDominant, getLast, splitIntoRuns } from "../collections";
import { type Box, getBounds, getOverlapX, getOverlapY, getHeight } from "../geometry";
import type { Font, TextSpan } from "../layout-page";
import { hasCjkCharacter, hasRightToLeftCharacter } from "../text/scripts";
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

interface OpenFragment {
    spans: TextSpan[];
    /** The last span on the main baseline. */
    anchor: TextSpan;
    left: number;
    right: number;
}

/** A wider gap may separate columns or cells, so it ends a fragment. */
const MAX_WORD_GAP_EM = 0.75;
const MIN_WORD_GAP_EM = 0.12;
/** Justified Chinese and Japanese text has gaps between characters that are not spaces. */
const MIN_CJK_WORD_GAP_EM = 0.45;
/** Two boxes are on one line when they share this part of the lower one's height. */
const MIN_SAME_LINE_OVERLAP = 0.45;
const MAX_STACKED_OFFSET_EM = 0.4;
const MIN_STACKED_OVERLAP_EM = 3;
const MAX_SCRIPT_SIZE_RATIO = 0.85;
const MAX_SCRIPT_LENGTH = 8;
const MAX_MATH_OFFSET_EM = 1.1;
/** A subscript or a denominator starts up to this far before the end of what it stands under. */
const MAX_MATH_BACKTRACK_EM = 1.8;
const MIN_NOTE_LABEL_RISE_EM = 0.15;
const SINGLE_SYMBOL = /^\p{Sm}$/u;
const NOTE_LABEL = /^(?:\d{1,3}|[*†‡∗])$/;

/** Builds the line that consists of spans, which must not be empty. */
export function createLine(unorderedSpans: readonly TextSpan[]): Line {
    if (unorderedSpans.length === 1) {
        const [span] = unorderedSpans;
        const { left, top, right, bottom, text, baseline, fontSize, font, sourceIndex } = span;
        return { left, top, right, bottom, spans: [span], text, baseline, fontSize, font, sourceIndex };
    }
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
    const fragments: OpenFragment[] = [];
    for (const span of spans) {
        const fragment = fragments.at(-1);
        if (!fragment || !continuesFragment(span, fragment)) {
            fragments.push({ spans: [span], anchor: span, left: span.left, right: span.right });
            continue;
        }
        fragment.spans.push(span);
        fragment.left = Math.min(fragment.left, span.left);
        fragment.right = Math.max(fragment.right, span.right);
        fragment.anchor = isInlineMath(span, fragment.anchor) ? fragment.anchor : span;
    }
    return fragments.map((fragment) => createLine(fragment.spans));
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
    if (line.spans.length === 1) {
        return [line];
    }
    let right = -Infinity;
    const runs = splitIntoRuns(line.spans, (span, run) => {
        right = Math.max(right, getLast(run).right);
        return span.left - right > line.fontSize * MAX_WORD_GAP_EM;
    });
    return runs.length === 1 ? [line] : runs.map(createLine);
}

/** Returns whether line starts with a raised number or symbol, as a footnote does. */
export function startsWithNoteLabel({ spans }: Line): boolean {
    return spans.length > 1 && isNoteLabel(spans[0], spans[1]);
}

function isNoteLabel(span: TextSpan, next: TextSpan): boolean {
    return next.baseline - span.baseline > next.fontSize * MIN_NOTE_LABEL_RISE_EM && NOTE_LABEL.test(span.text);
}

function continuesFragment(span: TextSpan, { anchor, left, right }: OpenFragment): boolean {
    const fontSize = Math.max(anchor.fontSize, span.fontSize);
    if (
        span.isRotated ||
        anchor.isRotated ||
        Math.max(span.left - right, left - span.right) > fontSize * MAX_WORD_GAP_EM
    ) {
        return false;
    }
    const isAtEnd = span.left >= Math.max(right - fontSize * MAX_MATH_BACKTRACK_EM, left + fontSize);
    const isNearBaseline = Math.abs(span.baseline - anchor.baseline) <= fontSize * MAX_MATH_OFFSET_EM;
    return isSameLine(span, anchor) || (isAtEnd && isNearBaseline && isInlineMath(span, anchor));
}

/** Returns whether span may leave the baseline of anchor: a script, part of a fraction, or a large operator. */
function isInlineMath(span: TextSpan, anchor: TextSpan): boolean {
    const isSmaller = span.fontSize <= anchor.fontSize * MAX_SCRIPT_SIZE_RATIO;
    return span.text.length <= MAX_SCRIPT_LENGTH && (isSmaller || SINGLE_SYMBOL.test(span.text));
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
    const startsRightToLeftWord =
        span.flow !== previous.flow && hasRightToLeftCharacter(span.text[0]) && /[a-z]$/i.test(previous.text);
    if (startsRightToLeftWord || (index === 1 && isNoteLabel(previous, span))) {
        return " ";
    }
    const gap = Math.min(-getOverlapX(previous, span), -getOverlapX(spans[index - 2] ?? previous, span));
    const gapEm = gap / Math.max(previous.fontSize, span.fontSize);
    if (gapEm < MIN_WORD_GAP_EM) {
        return "";
    }
    const isWithinCjk = hasCjkCharacter(span.text[0]) && hasCjkCharacter(previous.text.slice(-1));
    return isWithinCjk && gapEm < MIN_CJK_WORD_GAP_EM ? "" : " ";
}

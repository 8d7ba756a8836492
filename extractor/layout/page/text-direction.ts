import { getDominant } from "../collections";
import type { Box } from "../geometry";
import type { LayoutPage, TextSpan } from "../layout-page";
import { hasRightToLeftCharacter } from "../text/scripts";

const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/**
 * Mirrors a right-to-left page, so that later stages only handle left-to-right geometry, and marks each span's flow.
 */
export function normalizeDirection(page: LayoutPage): LayoutPage {
    if (!page.spans.some((span) => hasRightToLeftCharacter(span.text))) {
        return page;
    }
    const wordSpans = page.spans.filter((span) => LETTER.test(span.text));
    const isRightToLeft = wordSpans.length > 0 && getDominant(wordSpans, (span) => hasRightToLeftCharacter(span.text));
    const spans = page.spans.map((span): TextSpan => {
        const isForward = hasRightToLeftCharacter(span.text) === isRightToLeft;
        return LETTER_OR_DIGIT.test(span.text) ? { ...span, flow: isForward ? "forward" : "reverse" } : span;
    });
    if (!isRightToLeft) {
        return { ...page, spans };
    }
    const mirror = <Item extends Box>(box: Item): Item => ({
        ...box,
        left: page.width - box.right,
        right: page.width - box.left,
    });
    return { ...page, spans: spans.map(mirror), rulings: page.rulings.map(mirror), shapes: page.shapes.map(mirror) };
}

/** Returns the spans of a line, given from left to right, in the order in which they are read. */
export function orderSpansLogically(spans: TextSpan[]): TextSpan[] {
    if (!spans.some((span) => span.flow === "reverse")) {
        return spans;
    }
    const isReversedLine = !spans.some((span) => span.flow === "forward" && LETTER.test(span.text));
    return isReversedLine
        ? reverseEmbeddedRuns([...spans].reverse(), "forward")
        : reverseEmbeddedRuns(spans, "reverse");
}

/** Reverses each run of spans with the given flow, together with the punctuation inside the run. */
function reverseEmbeddedRuns(spans: TextSpan[], flow: TextSpan["flow"]): TextSpan[] {
    const ordered: TextSpan[] = [];
    let run: TextSpan[] = [];
    let punctuation: TextSpan[] = [];
    for (const span of spans) {
        if (span.flow === flow) {
            run.push(...punctuation, span);
            punctuation = [];
        } else if (span.flow === undefined && run.length > 0) {
            punctuation.push(span);
        } else {
            ordered.push(...run.reverse(), ...punctuation, span);
            run = [];
            punctuation = [];
        }
    }
    return [...ordered, ...run.reverse(), ...punctuation];
}

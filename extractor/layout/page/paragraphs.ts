import { getLast, splitIntoRuns } from "../collections";
import { getBounds, getCenterX, getOverlapX, getWidth } from "../geometry";
import { getDecimalDepth, isBullet, parseMarker } from "../text/list-markers";
import { hasUnspacedCharacter } from "../text/scripts";
import { endsSentence, startsCaption, startsLowercase } from "../text/text-patterns";
import { isContentsEntry } from "./contents-entries";
import { isBold, isSameFontSize } from "./font-style";
import { measureLinePitches } from "./line-pitch";
import { type Line, startsWithNoteLabel } from "./lines";

/** Lines further apart than this multiple of the usual distance belong to different paragraphs. */
const MAX_LINE_PITCH_RATIO = 1.18;
/** A sentence that visibly continues tolerates this multiple, because a formula or an accent can stretch a line. */
const MAX_CONTINUED_LINE_PITCH_RATIO = 1.5;
export const MIN_INDENT_EM = 0.6;
/** Ragged text can leave this much room beyond the width of the word that did not fit. */
const RAGGED_EDGE_SLACK_EM = 1.5;
/**
 * The right edge of a column is measured over this many lines before and after, because text can wrap around a figure.
 */
const EDGE_WINDOW_LINE_COUNT = 3;
const MAX_CENTERING_OFFSET_EM = 0.5;
const CONJUNCTION_END = /[;,] (?:and|or|und|oder|et|ou|y|o)$/;

/** Splits the lines of one column into paragraphs, headings and list items. */
export function splitIntoParagraphs(lines: Line[]): Line[][] {
    const usualPitches = measureLinePitches(lines);
    return splitIntoRuns(lines, (line, paragraph, index) => {
        const previous = getLast(paragraph);
        const continuesSentence = !endsSentence(previous.text) && startsLowercase(line.text);
        const maxPitchRatio = continuesSentence ? MAX_CONTINUED_LINE_PITCH_RATIO : MAX_LINE_PITCH_RATIO;
        if (
            line.baseline - previous.baseline > usualPitches[index - 1] * maxPitchRatio ||
            getOverlapX(line, previous) < 0
        ) {
            return true;
        }
        const { right } = getBounds(
            lines.slice(Math.max(0, index - 1 - EDGE_WINDOW_LINE_COUNT), index + EDGE_WINDOW_LINE_COUNT),
        );
        const isPreviousShort = hasRoomForFirstWord(previous, line, right);
        return (
            isContentsEntry(previous) ||
            leavesListItem(line, paragraph, isPreviousShort) ||
            isHardBreak(line, paragraph) ||
            startsItem(line, paragraph, isPreviousShort) ||
            changesStyle(line, paragraph, isPreviousShort, continuesSentence) ||
            (!continuesSentence &&
                !isCenteredBelow(line, previous) &&
                (isPreviousShort || changesIndent(line, paragraph)))
        );
    });
}

/** Returns whether the first word of next would have fitted on line, in a column that ends at columnRight. */
export function hasRoomForFirstWord(line: Line, next: Line, columnRight: number): boolean {
    const [firstWord] = next.text.split(" ", 1);
    const characterCount = hasUnspacedCharacter(firstWord[0]) ? 1 : firstWord.length + 1;
    const wordWidth = (getWidth(next) * characterCount) / next.text.length;
    return columnRight - line.right > wordWidth + line.fontSize * RAGGED_EDGE_SLACK_EM;
}

/** Returns whether line starts a list item, a footnote or a caption, and does not only wrap before such a label. */
function startsItem(line: Line, paragraph: Line[], isPreviousShort: boolean): boolean {
    const previous = getLast(paragraph);
    const marker = parseMarker(line.text);
    if (!marker) {
        return (
            (startsWithNoteLabel(line) && endsSentence(previous.text)) || (startsCaption(line.text) && isPreviousShort)
        );
    }
    const { label } = marker;
    if (isPreviousShort || hasTabAfterLabel(line, label)) {
        return true;
    }
    // A cross-reference or a quantity can wrap to the start of a line: "clause / 4.2 applies".
    if (getDecimalDepth(label) > 1 && startsLowercase(marker.text) && !/[:;]$/.test(previous.text)) {
        return false;
    }
    const isOutdented = line.left < previous.left - line.fontSize * MIN_INDENT_EM;
    const isSibling = parseMarker(previous.text) !== undefined;
    const isUnambiguous = isBullet(label) && !/[–—-]/.test(label);
    const followsItem =
        endsSentence(previous.text) ||
        (CONJUNCTION_END.test(previous.text) && parseMarker(paragraph[0].text) !== undefined);
    return (
        isUnambiguous ||
        followsItem ||
        (isOutdented && paragraph.length > 1) ||
        (isSibling && line.left <= previous.left + line.fontSize * MIN_INDENT_EM)
    );
}

function hasTabAfterLabel({ spans, fontSize }: Line, label: string): boolean {
    return spans.length > 1 && spans[0].text === label && spans[1].left - spans[0].right > fontSize * MIN_INDENT_EM;
}

function changesStyle(line: Line, paragraph: Line[], isPreviousShort: boolean, continuesSentence: boolean): boolean {
    const previous = getLast(paragraph);
    if (!sharesFontSize(line, previous)) {
        return true;
    }
    const isPreviousBold = isBold([previous]);
    if (isPreviousBold === isBold([line])) {
        return false;
    }
    // A bold phrase that wraps ends within the next line or starts within the previous one.
    const isWrappedPhrase = getLast(previous.spans).font.isBold === line.spans[0].font.isBold;
    return isPreviousShort || !(isWrappedPhrase || continuesSentence);
}

/**
 * Small capitals and inline code can set most of a line in another size, so any word in the other line's size counts.
 */
function sharesFontSize(line: Line, previous: Line): boolean {
    const hasWordOfSize = ({ spans }: Line, fontSize: number): boolean =>
        spans.some((span) => span.text.length > 2 && isSameFontSize(span.fontSize, fontSize));
    return (
        isSameFontSize(line.fontSize, previous.fontSize) ||
        hasWordOfSize(line, previous.fontSize) ||
        hasWordOfSize(previous, line.fontSize)
    );
}

function isCenteredBelow(line: Line, previous: Line): boolean {
    const tolerance = line.fontSize * MAX_CENTERING_OFFSET_EM;
    return (
        Math.abs(getCenterX(line) - getCenterX(previous)) < tolerance &&
        Math.abs(line.left - previous.left) > tolerance &&
        !endsSentence(previous.text)
    );
}

/** Returns whether line has a first-line indent, or returns from the hanging indent of paragraph. */
function changesIndent(line: Line, paragraph: Line[]): boolean {
    const previous = getLast(paragraph);
    const shift = line.left - previous.left;
    if (Math.abs(shift) < line.fontSize * MIN_INDENT_EM || !endsSentence(previous.text)) {
        return false;
    }
    return paragraph.length > 1 || (shift > 0 && parseMarker(previous.text) === undefined);
}

/**
 * Returns whether line starts left of the marker of a list item that hangs or has ended, as the text after a list
 * does.
 */
function leavesListItem(line: Line, [first, second]: Line[], isPreviousShort: boolean): boolean {
    const indent = line.fontSize * MIN_INDENT_EM;
    const isHanging = second !== undefined && second.left > first.left + indent;
    const isOutside = isHanging ? line.left < first.left + indent : isPreviousShort && line.left < first.left - indent;
    return isOutside && parseMarker(first.text) !== undefined;
}

/** Returns whether a paragraph's only line is less than half as long as line, which no wrapping explains. */
function isHardBreak(line: Line, [first, second]: Line[]): boolean {
    const isLeftAligned = Math.abs(first.left - line.left) < line.fontSize * MIN_INDENT_EM;
    return (
        second === undefined &&
        isLeftAligned &&
        getWidth(first) < getWidth(line) / 2 &&
        hasRoomForFirstWord(first, line, line.right)
    );
}

import { getNumberDepth, splitTypedMarker } from "../flow/typed-marker";
import { getQuantile } from "../layout/collections";

/** Editors and mail programs wrap between these widths. */
const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 135;
/** A line counts as full when the next word would end beyond this share of the width, which allows for hand wrapping. */
const FULL_LINE_SHARE = 0.85;
/** In wrapped text, at least this share of the full lines ends inside a sentence. */
const MIN_MID_SENTENCE_SHARE = 0.5;

const SENTENCE_END = /[.!?:;。！？：；]["”’)）」]?$/;
const WIDE_CHARACTERS = /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uff00-\uff60]/g;
/** The scripts that put no spaces between words, and their punctuation. */
const UNSPACED_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\u9fff\uff00-\uff60]/;

/** Returns the number of columns at which `lines` are hard-wrapped, or undefined if each line is a paragraph. */
export function findWrapWidth(lines: string[]): number | undefined {
    const continuedLines = lines.filter((line, index) => line !== "" && lines[index + 1] && !/\t|\S {3}|\|/.test(line));
    const width = getQuantile(continuedLines.map(getColumnCount), 0.9);
    const fullLines = continuedLines.filter((line) => getColumnCount(line) >= width * FULL_LINE_SHARE);
    const midSentenceCount = fullLines.filter((line) => !SENTENCE_END.test(line)).length;
    const isWrapped =
        width >= MIN_WRAP_WIDTH &&
        width <= MAX_WRAP_WIDTH &&
        midSentenceCount >= fullLines.length * MIN_MID_SENTENCE_SHARE;
    return isWrapped ? width : undefined;
}

/** Returns whether `nextLine` continues `line`, the latest line of the paragraph that starts with `firstLine`. */
export function isContinuation(firstLine: string, line: string, nextLine: string, wrapWidth?: number): boolean {
    const nextText = nextLine.trimStart();
    const endsSentence = SENTENCE_END.test(line);
    const itemMarker = splitTypedMarker(firstLine.trimStart()).marker;
    const nextWordLength = UNSPACED_CHARACTER.test(nextText[0]) ? 1 : nextText.split(" ", 1)[0].length;
    const isFull = wrapWidth !== undefined && getColumnCount(line) + 1 + nextWordLength > wrapWidth * FULL_LINE_SHARE;
    const { marker } = splitTypedMarker(nextText);
    if (marker !== undefined) {
        // Wrapping can bring a number to the start of a line: "... as set out in clause" / "4. The Tenant ...".
        const isItemNumber = marker === "1." || getNumberDepth(marker) === 0 || getNumberDepth(itemMarker) > 0;
        return isFull && !isItemNumber && /\p{Ll}$/u.test(line);
    }
    const indentChange = getIndent(nextLine) - getIndent(line);
    if (indentChange > 0 && line === firstLine && itemMarker !== undefined) {
        return isFull || /^\p{Ll}/u.test(nextText);
    }
    if (endsSentence) {
        return isFull && indentChange <= 0;
    }
    return isFull || (line.length >= MIN_WRAP_WIDTH && /^\p{Ll}/u.test(nextText));
}

/** Joins the lines of a paragraph, with no space after a word's hyphen or between characters of an unspaced script. */
export function joinLines(lines: string[]): string {
    const texts = lines.map((line) => line.trim());
    const needsSpace = (text: string, nextText = ""): boolean =>
        !/\p{L}-$/u.test(text.slice(-2)) &&
        !(UNSPACED_CHARACTER.test(text.slice(-1)) && UNSPACED_CHARACTER.test(nextText.charAt(0)));
    return texts.map((text, index) => (needsSpace(text, texts[index + 1]) ? `${text} ` : text)).join("");
}

/** Returns the width of the leading whitespace, with a tab as four columns. */
export function getIndent(line: string): number {
    return line.slice(0, line.length - line.trimStart().length).replaceAll("\t", "    ").length;
}

function getColumnCount(line: string): number {
    return line.length + (line.match(WIDE_CHARACTERS)?.length ?? 0);
}

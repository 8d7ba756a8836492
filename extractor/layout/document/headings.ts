import { type Block, getFontSize, getPlainText, type TextBlock } from "../blocks";
import { getLast } from "../collections";
import { getHeadingFontSize, hasFontTrait, isBold, isSameFontSize } from "../page/font-style";
import { type Line, splitAtWideGaps } from "../page/lines";
import { getDecimalDepth, isBullet, parseHeadingMarker } from "../text/list-markers";
import {
    countLetters,
    endsSentence,
    hasMathSymbol,
    isUppercase,
    startsCaption,
    startsLowercase,
} from "../text/text-patterns";
import type { BodyStyle } from "./body-style";

export interface HeadingContext {
    previous?: Block;
    next?: Block;
    body: BodyStyle;
}

/** Font sizes as multiples of the body's. */
const SIZE_RATIO = { min: 0.88, large: 1.14, title: 1.45 };
/** The longest heading, by how much its type stands out. */
const MAX_LENGTH = { title: 200, bold: 180, large: 110, plain: 80 };
const MAX_LINE_COUNT = { title: 4, other: 3 };
const MIN_LETTER_SHARE = 0.5;
const MAX_WORD_COUNT_WITH_PERIOD = 4;
const MAX_UNSTYLED_WORD_COUNT = 8;
const MIN_SPACE_ABOVE_EM = 0.5;
const MAX_WORD_GAP_EM = 2;
const MIN_PROSE_LENGTH = 80;
const CLAUSE_END = /[,;。，；]["”’)]?$/;
const ADDRESS_OR_REMARK = /https?:|www\.|@|^[(*]|^[“"].*[”"]$/;
/** The number or label of a heading, which a tab may set apart from its title. */
const HEADING_LABEL = /^\S{1,5}$|^\S+ \S{1,5}$/;

/** Returns whether block is a heading: a short title whose type or position stands out from the body. */
export function isHeading(block: TextBlock, context: HeadingContext): boolean {
    const text = getPlainText(block.lines);
    const sizeRatio = getHeadingFontSize(block.lines) / context.body.fontSize;
    if (block.lines.length > MAX_LINE_COUNT.title || text.length > MAX_LENGTH.title || sizeRatio < SIZE_RATIO.min) {
        return false;
    }
    const marker = parseHeadingMarker(text);
    const title = marker?.text ?? text;
    if (!isTitleText(title) || isBullet(marker?.label ?? "") || isSpread(block.lines[0])) {
        return false;
    }
    if (sizeRatio >= SIZE_RATIO.title) {
        return true;
    }
    if (block.lines.length > MAX_LINE_COUNT.other || startsLowercase(title) || isPartOfNeighbor(block, context)) {
        return false;
    }
    if (isBold(block.lines) && !context.body.font.isBold) {
        return text.length <= MAX_LENGTH.bold;
    }
    if (sizeRatio >= SIZE_RATIO.large) {
        return text.length <= MAX_LENGTH.large && !(text.endsWith(":") && countWords(title) > MAX_UNSTYLED_WORD_COUNT);
    }
    return (
        text.length <= MAX_LENGTH.plain &&
        (!endsSentence(title) || title.endsWith("?")) &&
        isPlainHeading(block, context)
    );
}

/**
 * Returns whether block, in the body's size and weight, is set apart above prose and has some other sign of a heading.
 */
function isPlainHeading(block: TextBlock, { previous, next, body }: HeadingContext): boolean {
    const fontSize = getFontSize(block.lines);
    const spaceAbove = previous && previous.bottom <= block.top ? block.top - previous.bottom : Infinity;
    const isCode = block.lines[0].font.isMonospace && !body.font.isMonospace;
    if (spaceAbove < fontSize * MIN_SPACE_ABOVE_EM || isCode || next?.kind !== "text") {
        return false;
    }
    const text = getPlainText(block.lines);
    const label = parseHeadingMarker(text)?.label;
    const isOtherFont = hasFontTrait(
        block.lines,
        (font) => font !== body.font && font !== next.lines[0].font && !font.isMonospace,
    );
    const isEmphasized =
        isUppercase(text) || isOtherFont || (fontSize > body.fontSize && !isSameFontSize(fontSize, body.fontSize));
    const isAboveProse = getPlainText(next.lines).length >= MIN_PROSE_LENGTH;
    if (isEmphasized || !isAboveProse) {
        return isEmphasized && (isAboveProse || label !== undefined);
    }
    if (label !== undefined) {
        const nextLabel = parseHeadingMarker(next.lines[0].text)?.label;
        // The next item of the same list shows that a short numbered line is an item too.
        return (
            getDecimalDepth(label) > 0 &&
            (nextLabel === undefined || getDecimalDepth(nextLabel) > getDecimalDepth(label))
        );
    }
    const spaceBelow = next.top - block.bottom;
    const followsSentence = previous?.kind === "text" && endsSentence(getLast(previous.lines).text);
    return (
        followsSentence &&
        spaceAbove < Infinity &&
        spaceAbove >= spaceBelow + fontSize * MIN_SPACE_ABOVE_EM &&
        spaceBelow > 0 &&
        countWords(text) <= MAX_UNSTYLED_WORD_COUNT &&
        !startsLowercase(next.lines[0].text)
    );
}

function isTitleText(title: string): boolean {
    const letterCount = countLetters(title);
    const isSentence =
        CLAUSE_END.test(title) || (/\.["”’)]?$/.test(title) && countWords(title) > MAX_WORD_COUNT_WITH_PERIOD);
    return (
        letterCount >= 2 &&
        letterCount >= title.length * MIN_LETTER_SHARE &&
        !isSentence &&
        !hasMathSymbol(title) &&
        !ADDRESS_OR_REMARK.test(title)
    );
}

/** Returns whether the words of line stand far apart, as in a table row or a running header. */
function isSpread(line: Line): boolean {
    const fragments = splitAtWideGaps(line);
    const parts = fragments.length === 2 && HEADING_LABEL.test(fragments[0].text) ? [] : fragments;
    return parts.some(
        (part, index) => index > 0 && part.left - parts[index - 1].right > line.fontSize * MAX_WORD_GAP_EM,
    );
}

/**
 * Returns whether block is the title after a lone figure label, or the start of a sentence that the next block ends.
 */
function isPartOfNeighbor(block: TextBlock, { previous, next }: HeadingContext): boolean {
    const { fontSize } = block.lines[0];
    const followsLabel =
        previous?.kind === "text" &&
        startsCaption(previous.lines[0].text) &&
        HEADING_LABEL.test(getPlainText(previous.lines)) &&
        block.top - previous.bottom < fontSize;
    const isUnfinished =
        next?.kind === "text" &&
        getPlainText(block.lines).length > MAX_LENGTH.plain &&
        startsLowercase(next.lines[0].text);
    return followsLabel || isUnfinished;
}

function countWords(text: string): number {
    return text.split(" ").length;
}

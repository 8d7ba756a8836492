import { type Block, getFontSize, getPlainText, type TextBlock } from "../blocks";
import { hasFontTrait, isBold, isSameFontSize } from "../page/font-style";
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

const MAX_LINE_COUNT = 3;
const MAX_CHARACTER_COUNT = 180;
const MAX_PLAIN_CHARACTER_COUNT = 80;
const MIN_LETTER_SHARE = 0.5;
const LARGE_FONT_SIZE_RATIO = 1.14;
const TITLE_FONT_SIZE_RATIO = 1.45;
const MIN_FONT_SIZE_RATIO = 0.88;
const SENTENCE_PUNCTUATION_END = /[.,;。，；]["”’)]?$/;
const MAX_WORD_COUNT_WITH_PERIOD = 4;
const MIN_SPACE_ABOVE_EM = 0.5;
const MAX_TITLE_GAP_EM = 2;

/** Returns whether block is a heading: a short title whose type stands out from the body. */
export function isHeading(block: TextBlock, { previous, next, body }: HeadingContext): boolean {
    const text = getPlainText(block.lines);
    const fontSize = getFontSize(block.lines);
    const sizeRatio = fontSize / body.fontSize;
    if (
        block.lines.length > MAX_LINE_COUNT + (sizeRatio >= TITLE_FONT_SIZE_RATIO ? 1 : 0) ||
        text.length > MAX_CHARACTER_COUNT ||
        sizeRatio < MIN_FONT_SIZE_RATIO
    ) {
        return false;
    }
    const marker = parseHeadingMarker(text);
    const title = marker?.text ?? text;
    if (!isTitleText(title) || (marker && isBullet(marker.label)) || isSpread(block.lines[0])) {
        return false;
    }
    if (sizeRatio >= TITLE_FONT_SIZE_RATIO) {
        return !isSentence(title);
    }
    if (startsLowercase(title) || isSentence(title) || continuesCaption(block, previous)) {
        return false;
    }
    if (sizeRatio >= LARGE_FONT_SIZE_RATIO || (isBold(block.lines) && !body.font.isBold)) {
        return true;
    }
    const standsApart =
        !previous || previous.bottom > block.top || block.top - previous.bottom >= fontSize * MIN_SPACE_ABOVE_EM;
    const introducesText = next?.kind === "text" && getPlainText(next.lines).length > MAX_PLAIN_CHARACTER_COUNT;
    if (!standsApart || !introducesText || text.length > MAX_PLAIN_CHARACTER_COUNT || endsSentence(title)) {
        return false;
    }
    const isOtherFont = hasFontTrait(
        block.lines,
        (font) => font !== body.font && !font.isMonospace && font !== next.lines[0].font,
    );
    const isNumberedSection = marker !== undefined && getDecimalDepth(marker.label) > 1;
    return (
        isUppercase(title) ||
        isOtherFont ||
        isNumberedSection ||
        (!isSameFontSize(fontSize, body.fontSize) && sizeRatio > 1)
    );
}

function isTitleText(title: string): boolean {
    const letterCount = countLetters(title);
    return (
        letterCount >= 2 &&
        letterCount >= title.length * MIN_LETTER_SHARE &&
        !hasMathSymbol(title) &&
        !/https?:|www\.|@/.test(title) &&
        !/^[(*]/.test(title)
    );
}

function isSentence(title: string): boolean {
    return (
        SENTENCE_PUNCTUATION_END.test(title) &&
        (title.split(" ").length > MAX_WORD_COUNT_WITH_PERIOD || !/\.$/.test(title))
    );
}

/** Returns whether block is the title of a figure whose label stands alone before it. */
function continuesCaption(block: TextBlock, previous: Block | undefined): boolean {
    return (
        previous?.kind === "text" &&
        startsCaption(previous.lines[0].text) &&
        getPlainText(previous.lines).split(" ").length <= 2 &&
        block.top - previous.bottom < block.lines[0].fontSize
    );
}

/** Returns whether the words of line after any number stand far apart, as in a table row or a running header. */
function isSpread(line: Line): boolean {
    const fragments = splitAtWideGaps(line).filter(
        (fragment, index) => index > 0 || (/\p{Ll}{2}|\p{Lu}{4}/u.test(fragment.text) && !/\d\W?$/.test(fragment.text)),
    );
    return fragments.some(
        (fragment, index) => index > 0 && fragment.left - fragments[index - 1].right > line.fontSize * MAX_TITLE_GAP_EM,
    );
}

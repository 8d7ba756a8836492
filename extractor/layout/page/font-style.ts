import { getFontSize } from "../blocks";
import type { Font } from "../layout-page";
import { isUppercase } from "../text/text-patterns";
import type { Line } from "./lines";

/** Font sizes that differ by less than this fraction are the same size. */
const FONT_SIZE_TOLERANCE = 0.07;
/** A line has a trait when this share of its characters has it; a number or a symbol may be in another font. */
const MIN_TRAIT_SHARE = 0.85;
const LETTER = /\p{L}/u;

/** Returns whether two font sizes are equal within a tolerance. */
export function isSameFontSize(first: number, second: number): boolean {
    return Math.abs(first - second) <= Math.max(first, second) * FONT_SIZE_TOLERANCE;
}

/** Returns whether nearly all words of lines are in a font that satisfies hasTrait. */
export function hasFontTrait(lines: readonly Line[], hasTrait: (font: Font) => boolean): boolean {
    if (!lines.some((line) => hasTrait(line.font))) {
        return false;
    }
    const wordSpans = lines.flatMap((line) => line.spans).filter((span) => LETTER.test(span.text));
    const totalCount = wordSpans.reduce((count, span) => count + span.text.length, 0);
    const traitCount = wordSpans.reduce((count, span) => count + (hasTrait(span.font) ? span.text.length : 0), 0);
    return traitCount >= totalCount * MIN_TRAIT_SHARE;
}

/** Returns whether nearly all words of lines are bold. */
export function isBold(lines: readonly Line[]): boolean {
    return hasFontTrait(lines, (font) => font.isBold);
}

/** Returns the font size of a heading's lines; small capitals count at the size of their initials. */
export function getHeadingFontSize(lines: readonly Line[]): number {
    const { spans, text } = lines[0];
    const fontSize = getFontSize(lines);
    const initialSizes = isUppercase(text)
        ? spans.filter((span) => LETTER.test(span.text)).map((span) => span.fontSize)
        : [];
    return Math.max(fontSize, ...initialSizes);
}

import { countCharacters, getMedian } from "../collections";
import { getHeight, getWidth } from "../geometry";
import { DESCENT_EM } from "../layout-page";
import { estimateTextWidth } from "../text/text-width";
import type { Word } from "./straighten-page";

export interface SizedLine {
    words: Word[];
    fontSize: number;
}

const X_HEIGHT_EM = 0.5;
const ASCENDER_EM = 0.22;
const DESCENDER = /[gjpqyQ,;()[\]дзруфцщ]/;
const X_HEIGHT_ONLY = /^[acegmnopqrsuvwxyz.,:;-]+$/;
/** Estimates that differ by less than this fraction are one size; short lines vary more. */
const SIZE_TOLERANCE = { long: 0.12, short: 0.2 };
const MIN_LONG_LINE_LENGTH = 12;

/**
 * Estimates the font size of each line from both the width and the height of its words. A line differs from the
 * body only as far as both agree, because each alone is too noisy.
 */
export function estimateFontSizes(lines: Word[][]): SizedLine[] {
    const longLines = lines.filter((words) => countCharacters(words) >= MIN_LONG_LINE_LENGTH);
    const bodyLines = longLines.length > 0 ? longLines : lines;
    const bodySize = getMedian(bodyLines.map(measureByWidth));
    const bodyHeight = getMedian(bodyLines.map(measureByHeight));
    let previousRatio = 1;
    return lines.map((words) => {
        const ratio = getMedian([1, measureByWidth(words) / bodySize, measureByHeight(words) / bodyHeight]);
        const tolerance = countCharacters(words) >= MIN_LONG_LINE_LENGTH ? SIZE_TOLERANCE.long : SIZE_TOLERANCE.short;
        const [nearestRatio = 1] = [1, previousRatio].sort(
            (first, second) => Math.abs(first - ratio) - Math.abs(second - ratio),
        );
        previousRatio = Math.abs(ratio / nearestRatio - 1) <= tolerance ? nearestRatio : ratio;
        return { words, fontSize: Math.round(bodySize * previousRatio * 10) / 10 };
    });
}

/** Returns the median baseline of words, allowing for the letters that descend below it. */
export function estimateBaseline(words: Word[], fontSize: number): number {
    return getMedian(words.map((word) => word.bottom - (DESCENDER.test(word.text) ? fontSize * DESCENT_EM : 0)));
}

function measureByWidth(words: Word[]): number {
    const width = words.reduce((sum, word) => sum + getWidth(word), 0);
    return width / Math.max(estimateTextWidth(words.map((word) => word.text).join("")), X_HEIGHT_EM);
}

function measureByHeight(words: Word[]): number {
    const getHeightEm = (text: string): number =>
        X_HEIGHT_EM + (X_HEIGHT_ONLY.test(text) ? 0 : ASCENDER_EM) + (DESCENDER.test(text) ? DESCENT_EM : 0);
    return getMedian(words.map((word) => getHeight(word) / getHeightEm(word.text)));
}

import { countCharacters, getLast, getMedian, getShare } from "../collections";
import { type Box, getBounds, getCenterX, getCenterY, getHeight, getWidth } from "../geometry";
import type { RecognizedLine, RecognizedPage, RecognizedWord } from "../recognized-page";

export interface Word extends Box {
    text: string;
}

/** Recognized words by line, in points, on a page whose lines are horizontal. */
export interface StraightPage {
    width: number;
    height: number;
    lines: Word[][];
}

/** The shorter side of every image is scaled to that of an A4 page, so that sizes compare between pages. */
const SHORT_SIDE_LENGTH = 595;
const MIN_MEASURED_TEXT_LENGTH = 8;
const MIN_SKEW_WORD_COUNT = 4;
const QUARTER_TURN = Math.PI / 2;

/** Scales page to points and turns it so that its lines are horizontal, undoing both a quarter turn and a skew. */
export function straightenPage(page: RecognizedPage): StraightPage {
    const scale = SHORT_SIDE_LENGTH / Math.min(page.width, page.height);
    const lines = page.lines.map((line) => readWords(line, scale)).filter((words) => words.length > 0);
    const upright = turnPage({ width: page.width * scale, height: page.height * scale, lines }, findQuarterTurn(lines));
    return turnPage(upright, findSkew(upright.lines));
}

function readWords(line: RecognizedLine, scale: number): Word[] {
    const words: RecognizedWord[] = line.words.length > 0 ? line.words : [line];
    return words
        .filter(({ text, frame }) => text.trim() !== "" && frame.width > 0 && frame.height > 0)
        .map(({ text, frame: { left, top, width, height } }) => ({
            text: text.trim(),
            left: left * scale,
            top: top * scale,
            right: (left + width) * scale,
            bottom: (top + height) * scale,
        }));
}

/**
 * Returns the clockwise angle of the lines if they run down or up the image, as vertical text or a sideways photo
 * does.
 */
function findQuarterTurn(lines: Word[][]): number {
    const longLines = lines.filter((words) => countCharacters(words) >= MIN_MEASURED_TEXT_LENGTH);
    if (getShare(longLines.map(getBounds), (bounds) => getHeight(bounds) > getWidth(bounds)) <= 0.5) {
        return 0;
    }
    const runsUpwards = (words: Word[]): boolean =>
        getLast(words).bottom < getBounds(words).bottom - getWidth(getLast(words));
    return getShare(longLines, runsUpwards) > 0.5 ? -QUARTER_TURN : QUARTER_TURN;
}

/** Returns the median clockwise angle between the left and the right half of each long line. */
function findSkew(lines: Word[][]): number {
    const angles = lines
        .filter((words) => words.length >= MIN_SKEW_WORD_COUNT)
        .map((words) => {
            const sorted = [...words].sort((first, second) => first.left - second.left);
            const leftHalf = sorted.slice(0, sorted.length / 2);
            const rightHalf = sorted.slice(-leftHalf.length);
            const getShift = (getCoordinate: (word: Word) => number): number =>
                getMean(rightHalf.map(getCoordinate)) - getMean(leftHalf.map(getCoordinate));
            return Math.atan2(getShift(getCenterY), getShift(getCenterX));
        });
    return getMedian(angles);
}

function getMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Turns page counter-clockwise by angle around its center. */
function turnPage(page: StraightPage, angle: number): StraightPage {
    const isSideways = Math.abs(angle) === QUARTER_TURN;
    const [width, height] = isSideways ? [page.height, page.width] : [page.width, page.height];
    const turnWord = (word: Word): Word => {
        const offsetX = getCenterX(word) - page.width / 2;
        const offsetY = getCenterY(word) - page.height / 2;
        const x = width / 2 + offsetX * Math.cos(angle) + offsetY * Math.sin(angle);
        const y = height / 2 - offsetX * Math.sin(angle) + offsetY * Math.cos(angle);
        // The frame of a skewed word is higher than the word by the rise along its width.
        const skewedHeight = Math.max(
            getHeight(word) - getWidth(word) * Math.abs(Math.sin(angle)),
            getHeight(word) / 2,
        );
        const [wordWidth, wordHeight] = isSideways ? [getHeight(word), getWidth(word)] : [getWidth(word), skewedHeight];
        return {
            text: word.text,
            left: x - wordWidth / 2,
            top: y - wordHeight / 2,
            right: x + wordWidth / 2,
            bottom: y + wordHeight / 2,
        };
    };
    return { width, height, lines: page.lines.map((words) => words.map(turnWord)) };
}

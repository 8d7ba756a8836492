import { isLine, type PageItem } from "../blocks";
import { countMatches, getShare } from "../collections";
import { getBounds, getOverlapY, getWidth } from "../geometry";
import { isMarkerOnly } from "../text/list-markers";
import { countLetters, isPageNumber } from "../text/text-patterns";
import { groupIntoLines, type Line } from "./lines";

interface Side {
    lines: Line[];
    /** The number of lines that hold a long run of words. */
    proseCount: number;
}

const MIN_PROSE_WIDTH_EM = 8;
const MIN_PROSE_LETTER_SHARE = 0.5;
const MIN_PROSE_LINE_SHARE = 0.55;
const MIN_PROSE_INK_SHARE = 0.7;
const MIN_LONG_PROSE_COUNT = 8;
const MIN_FULL_LINE_WIDTH_SHARE = 0.8;
/** The source finishes one column before the next when it changes sides at most once per this many lines. */
const LINES_PER_SIDE_CHANGE = 4;
const MAX_SEQUENTIAL_CHANGE_COUNT = 12;
const MAX_BASELINE_OFFSET_EM = 0.15;
const MIN_ALIGNED_LINE_SHARE = 0.75;
/** Two sides without prose, such as two charts, are columns from this many lines each. */
const MIN_LABEL_COLUMN_LINE_COUNT = 5;
const MIN_FRAGMENT_COUNT = 3;
const MIN_FULL_COLUMN_LENGTH_RATIO = 3;

/** Returns whether the items on both sides of a gutter are read one side after the other, and not row by row. */
export function areTextColumns(leftItems: PageItem[], rightItems: PageItem[]): boolean {
    const itemsBySide = [leftItems, rightItems];
    if (getOverlapY(getBounds(leftItems), getBounds(rightItems)) <= 0 || itemsBySide.some(isLabelColumn)) {
        return false;
    }
    if (itemsBySide.some((items) => !items.every(isLine))) {
        return true;
    }
    if (leftItems.length + rightItems.length < MIN_FRAGMENT_COUNT) {
        return false;
    }
    const sides = itemsBySide.map(describeSide);
    const [shorter, longer] = sides.sort((first, second) => first.lines.length - second.lines.length);
    const lineCount = shorter.lines.length;
    const changeCount = countSideChanges(leftItems, rightItems);
    const hasLongProse = sides.every((side) => side.proseCount >= MIN_LONG_PROSE_COUNT);
    if (changeCount > Math.min(1 + lineCount / LINES_PER_SIDE_CHANGE, MAX_SEQUENTIAL_CHANGE_COUNT)) {
        // A table changes sides once per cell; a source that ignores columns changes sides on every line.
        return hasLongProse && changeCount >= lineCount && sides.every(fillsItsWidth);
    }
    // The last column of a text can be as short as one line.
    const isRemainder =
        changeCount === 1 && isProse(longer) && longer.proseCount >= lineCount * MIN_FULL_COLUMN_LENGTH_RATIO;
    if (hasLongProse || isRemainder || (sides.every(isProse) && lineCount > 1)) {
        return true;
    }
    const alignedShare = getShare(shorter.lines, (line) => longer.lines.some((other) => sharesBaseline(line, other)));
    const hasProse = sides.some((side) => side.proseCount > 1);
    return alignedShare < MIN_ALIGNED_LINE_SHARE && (hasProse || lineCount >= MIN_LABEL_COLUMN_LINE_COUNT);
}

function fillsItsWidth({ lines }: Side): boolean {
    const width = getWidth(getBounds(lines));
    return getShare(lines, (line) => getWidth(line) >= width * MIN_FULL_LINE_WIDTH_SHARE) >= MIN_PROSE_LINE_SHARE;
}

function describeSide(items: PageItem[]): Side {
    const lines = groupIntoLines(items.filter(isLine));
    return { lines, proseCount: countMatches(lines, isProseLine) };
}

function isProseLine(line: Line): boolean {
    const inkWidth = line.spans.reduce((sum, span) => sum + getWidth(span), 0);
    return (
        inkWidth >= line.fontSize * MIN_PROSE_WIDTH_EM &&
        inkWidth >= getWidth(line) * MIN_PROSE_INK_SHARE &&
        countLetters(line.text) >= line.text.length * MIN_PROSE_LETTER_SHARE
    );
}

function isProse(side: Side): boolean {
    return side.proseCount >= side.lines.length * MIN_PROSE_LINE_SHARE;
}

/** Returns whether items are only the markers, equation numbers or page numbers of the lines beside them. */
function isLabelColumn(items: PageItem[]): boolean {
    return items.every((item) => isLine(item) && (isMarkerOnly(item.text) || isPageNumber(item.text)));
}

function sharesBaseline(first: Line, second: Line): boolean {
    return Math.abs(first.baseline - second.baseline) <= first.fontSize * MAX_BASELINE_OFFSET_EM;
}

function countSideChanges(leftItems: PageItem[], rightItems: PageItem[]): number {
    const leftSet = new Set(leftItems);
    const sides = [...leftItems, ...rightItems]
        .sort((first, second) => first.sourceIndex - second.sourceIndex)
        .map((item) => leftSet.has(item));
    return countMatches(sides, (isLeft, index) => index > 0 && isLeft !== sides[index - 1]);
}

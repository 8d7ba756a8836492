import { isLine, type PageItem } from "../blocks";
import { countMatches, getShare } from "../collections";
import { getBounds, getOverlapY, getWidth } from "../geometry";
import { isMarkerOnly } from "../text/list-markers";
import { countLetters, isPageNumber } from "../text/text-patterns";
import { groupIntoLines, type Line } from "./lines";

interface Side {
    lines: Line[];
    hasTable: boolean;
    /** The number of lines that hold a long run of words. */
    proseCount: number;
}

const MIN_PROSE_WIDTH_EM = 8;
const MIN_PROSE_LETTER_SHARE = 0.5;
const MIN_PROSE_LINE_SHARE = 0.55;
/** Two sides with this many prose lines each are columns in whatever order the source has them. */
const MIN_UNORDERED_PROSE_COUNT = 8;
/** The source finishes one column before the next when it changes sides at most once per this many lines. */
const LINES_PER_SIDE_CHANGE = 4;
const MAX_BASELINE_OFFSET_EM = 0.15;
const MIN_ALIGNED_LINE_SHARE = 0.75;
/** Two sides without prose, such as two charts, are columns from this many lines each. */
const MIN_LABEL_COLUMN_LINE_COUNT = 5;

/** Returns whether the items on both sides of a gutter are read one side after the other, and not row by row. */
export function areTextColumns(leftItems: PageItem[], rightItems: PageItem[]): boolean {
    const left = describeSide(leftItems);
    const right = describeSide(rightItems);
    if (getOverlapY(getBounds(leftItems), getBounds(rightItems)) <= 0 || isLabelColumn(left) || isLabelColumn(right)) {
        return false;
    }
    if (left.hasTable || right.hasTable) {
        return true;
    }
    const [shorter, longer] = left.lines.length <= right.lines.length ? [left, right] : [right, left];
    const isSequential = countSideChanges(leftItems, rightItems) <= 1 + shorter.lines.length / LINES_PER_SIDE_CHANGE;
    if (isProse(left) && isProse(right) && shorter.lines.length > 1) {
        return isSequential || Math.min(left.proseCount, right.proseCount) >= MIN_UNORDERED_PROSE_COUNT;
    }
    if (!isSequential) {
        return false;
    }
    const hasProse = longer.proseCount > 1 || shorter.proseCount > 1;
    const alignedShare = getShare(shorter.lines, (line) => longer.lines.some((other) => sharesBaseline(line, other)));
    const hasLongProse = Math.min(left.proseCount, right.proseCount) >= MIN_UNORDERED_PROSE_COUNT;
    return (
        hasLongProse ||
        (alignedShare < MIN_ALIGNED_LINE_SHARE && (hasProse || shorter.lines.length >= MIN_LABEL_COLUMN_LINE_COUNT))
    );
}

function describeSide(items: PageItem[]): Side {
    const fragments = items.filter(isLine);
    const lines = groupIntoLines(fragments);
    return { lines, hasTable: fragments.length < items.length, proseCount: countMatches(lines, isProseLine) };
}

function isProseLine(line: Line): boolean {
    const inkWidth = line.spans.reduce((sum, span) => sum + getWidth(span), 0);
    return (
        inkWidth >= line.fontSize * MIN_PROSE_WIDTH_EM &&
        inkWidth >= getWidth(line) * 0.7 &&
        countLetters(line.text) >= line.text.length * MIN_PROSE_LETTER_SHARE
    );
}

function isProse(side: Side): boolean {
    return side.proseCount >= side.lines.length * MIN_PROSE_LINE_SHARE;
}

/** Returns whether side holds only the markers, equation numbers or page numbers of the lines beside it. */
function isLabelColumn(side: Side): boolean {
    return !side.hasTable && side.lines.every((line) => isMarkerOnly(line.text) || isPageNumber(line.text));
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

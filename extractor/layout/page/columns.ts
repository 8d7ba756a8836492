import { isLine, type PageItem } from "../blocks";
import { getLast, getMedian, groupBy, splitIntoRuns } from "../collections";
import { getBounds, getCenterX, getCenterY, getTotalArea } from "../geometry";
import { areTextColumns } from "./text-columns";
import { isSameLine } from "./lines";

/** An empty vertical channel, with the items beside it. */
interface Gutter {
    x: number;
    items: PageItem[];
    /** The text area of the side that has less. */
    support: number;
}

const MIN_GUTTER_WIDTH_EM = 0.7;
/** Hanging punctuation and glyph bearings move a line's start this far into the gutter. */
const EDGE_TOLERANCE_EM = 0.25;
/** Bounds the search on pages with thousands of labels. */
const MAX_GUTTER_CANDIDATE_COUNT = 30;
const MAX_TESTED_GUTTER_COUNT = 20;
/** An empty band of this height across all columns can end them. */
const MIN_BAND_GAP_EM = 0.9;
const MIN_GUTTER_ITEM_COUNT = 2;
/** Left edges within this many points are one candidate. */
const EDGE_RESOLUTION = 2;

/** Splits items into single-column regions in reading order, by recursive cuts along gutters. */
export function splitIntoRegions(items: PageItem[]): PageItem[][] {
    if (items.length < 2) {
        return items.length === 0 ? [] : [items];
    }
    const fontSize = getMedian(items.filter(isLine).map((line) => line.fontSize));
    const gutter = findGutters(items, fontSize).find(({ x, items: sides }) => areTextColumns(...splitAtX(sides, x)));
    if (!gutter) {
        return [items];
    }
    const gutterItems = new Set(gutter.items);
    const centerY = getCenterY(getBounds(gutter.items));
    const otherItems = items.filter((item) => !gutterItems.has(item));
    const parts = [otherItems.filter((item) => getCenterY(item) < centerY)];
    for (const band of splitIntoBands(gutter.items, fontSize)) {
        const [left, right] = splitAtX(band, gutter.x);
        if (left.length > 0 && right.length > 0) {
            parts.push(left, right, []);
        } else {
            getLast(parts).push(...band);
        }
    }
    getLast(parts).push(...otherItems.filter((item) => getCenterY(item) >= centerY));
    return parts.some((part) => part.length === items.length) ? [items] : parts.flatMap(splitIntoRegions);
}

function splitAtX(items: PageItem[], x: number): [PageItem[], PageItem[]] {
    return [items.filter((item) => getCenterX(item) < x), items.filter((item) => getCenterX(item) >= x)];
}

/** Returns the empty channels that end at a common left edge of items, the best supported first. */
function findGutters(items: PageItem[], fontSize: number): Gutter[] {
    const minLeft = getBounds(items).left + fontSize;
    const edges = [
        ...groupBy(
            items.filter((item) => item.left > minLeft),
            (item) => Math.round(item.left / EDGE_RESOLUTION),
        ).values(),
    ]
        .map((group) => ({
            x: getBounds(group).left,
            weight: getTotalArea(group),
        }))
        .sort((first, second) => second.weight - first.weight)
        .slice(0, MAX_GUTTER_CANDIDATE_COUNT);
    const sortedItems = [...items].sort((first, second) => getCenterY(first) - getCenterY(second));
    const gutters = edges
        .flatMap(({ x }) =>
            findGuttersAt(sortedItems, x - fontSize * MIN_GUTTER_WIDTH_EM, x - fontSize * EDGE_TOLERANCE_EM),
        )
        .sort((first, second) => second.support - first.support);
    return gutters.slice(0, MAX_TESTED_GUTTER_COUNT);
}

/** Returns the stretches of the channel from left to right that no item blocks and that have items on both sides. */
function findGuttersAt(sortedItems: PageItem[], left: number, right: number): Gutter[] {
    const gutters: Gutter[] = [];
    let start = 0;
    for (let end = 0; end <= sortedItems.length; end++) {
        const blocker = sortedItems.at(end);
        if (blocker && (blocker.left >= right || blocker.right <= left)) {
            continue;
        }
        if (end - start >= MIN_GUTTER_ITEM_COUNT) {
            const blockers = [sortedItems[start - 1], blocker].filter((item) => item !== undefined);
            const items = sortedItems
                .slice(start, end)
                .filter((item) => !blockers.some((other) => isSameLine(item, other)));
            gutters.push({ x: left, items, support: Math.min(...splitAtX(items, left).map(getTotalArea)) });
        }
        start = end + 1;
    }
    return gutters.filter((gutter) => gutter.support > 0);
}

/** Cuts items at each empty band where the source also finishes everything above it first. */
function splitIntoBands(items: PageItem[], fontSize: number): PageItem[][] {
    const sorted = [...items].sort((first, second) => first.top - second.top);
    let bottom = -Infinity;
    let maxSourceIndex = -Infinity;
    return splitIntoRuns(sorted, (item, _, index) => {
        bottom = Math.max(bottom, sorted[index - 1].bottom);
        maxSourceIndex = Math.max(maxSourceIndex, sorted[index - 1].sourceIndex);
        return (
            item.top - bottom >= fontSize * MIN_BAND_GAP_EM &&
            sorted.slice(index).every((other) => other.sourceIndex > maxSourceIndex)
        );
    });
}

import { countMatches, getLast } from "../collections";
import { getCenterY, getOverlapX, getOverlapY } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { buildFragments, groupIntoLines, type Line, splitAtWideGaps } from "../page/lines";
import { endsSentence, isPageNumber } from "../text/text-patterns";

/** A line near the top or the bottom edge of a page. */
interface EdgeLine {
    line: Line;
    fragments: Line[];
    pageIndex: number;
    /** The distance from the edge; negative at the bottom. */
    offset: number;
    /** The text without its numbers and spaces. */
    pattern: string;
    numbers: number[];
}

const EDGE_HEIGHT_SHARE = 0.16;
const MAX_RUNNING_LINE_COUNT = 4;
/** Books alternate two headers and omit them on opening pages, so repeats are sought within this many pages. */
const PAGE_WINDOW = 4;
const MAX_OFFSET_DIFFERENCE_EM = 0.6;
/** Photos of pages are framed differently, so recognized lines may be this share of the page's height apart. */
const MAX_RECOGNIZED_OFFSET_SHARE = 0.04;
/**
 * A line repeats when this share of the nearby lines at its position match it; body text matches rarely and by chance.
 */
const MIN_REPEAT_SHARE = 0.25;
/** Larger text is a title, which must repeat on most nearby pages to count as a header. */
const MAX_FONT_SIZE_RATIO = 1.35;
const MIN_TITLE_REPEAT_COUNT = 4;
const MIN_BODY_GAP_EM = 0.6;
const MAX_ROW_GAP_EM = 1.3;
const MIN_PAGE_NUMBER_GAP_EM = 1.2;
const MAX_HEADER_PART_COUNT = 3;

/** Removes the headers, footers and page numbers that repeat at the same position on nearby pages. */
export function removeRunningText(pages: LayoutPage[], bodyFontSize: number): LayoutPage[] {
    const edgesByPage = pages.map(findEdgeLines);
    return pages.map((page, pageIndex) => {
        const neighbors = edgesByPage
            .slice(Math.max(0, pageIndex - PAGE_WINDOW), pageIndex + PAGE_WINDOW + 1)
            .flat(2)
            .filter((other) => other.pageIndex !== pageIndex);
        const runningLines = edgesByPage[pageIndex].flatMap((lines) =>
            takeRunningLines(lines, (line) => isRepeated(line, neighbors, page, bodyFontSize)),
        );
        const runningSpans = new Set(runningLines.flatMap(({ line }) => line.spans));
        return { ...page, spans: page.spans.filter((span) => !runningSpans.has(span)) };
    });
}

/** Returns the lines at the top and at the bottom of page, each from the edge inwards. */
function findEdgeLines(page: LayoutPage, pageIndex: number): EdgeLine[][] {
    return [0, page.height].map((edge) => {
        const spans = page.spans.filter(
            (span) => !span.isRotated && Math.abs(getCenterY(span) - edge) <= page.height * EDGE_HEIGHT_SHARE,
        );
        const lines = groupIntoLines(buildFragments(spans));
        return (edge === 0 ? lines : lines.reverse()).slice(0, MAX_RUNNING_LINE_COUNT + 1).map((line) => ({
            line,
            fragments: splitAtWideGaps(line),
            pageIndex,
            offset: getCenterY(line) - edge,
            pattern: isPageNumber(line.text) ? "" : line.text.replace(/[\p{Nd}\s]+/gu, ""),
            numbers: (line.text.match(/\d+/g) ?? []).map(Number),
        }));
    });
}

/** Returns the outermost lines that repeat, up to the last one that stands apart from the body. */
function takeRunningLines(lines: EdgeLine[], isRunning: (line: EdgeLine) => boolean): EdgeLine[] {
    let count = 0;
    for (let index = 0; index < Math.min(lines.length, MAX_RUNNING_LINE_COUNT) && isRunning(lines[index]); index++) {
        count = standsApart(lines[index], lines[index + 1]) ? index + 1 : count;
    }
    return lines.slice(0, count);
}

/** Returns whether a gap separates outer from inner, and outer is not the repeated header row of a table. */
function standsApart(outer: EdgeLine, inner: EdgeLine | undefined): boolean {
    if (!inner) {
        return true;
    }
    const isHeaderRow =
        outer.offset > 0 &&
        outer.numbers.length === 0 &&
        outer.fragments.length > 1 &&
        inner.fragments.length > 1 &&
        -getOverlapY(outer.line, inner.line) < outer.line.fontSize * MAX_ROW_GAP_EM;
    return !isHeaderRow && -getOverlapY(outer.line, inner.line) >= outer.line.fontSize * MIN_BODY_GAP_EM;
}

function isRepeated(edgeLine: EdgeLine, neighbors: EdgeLine[], page: LayoutPage, bodyFontSize: number): boolean {
    const { fontSize } = edgeLine.line;
    const tolerance = page.isRecognized
        ? page.height * MAX_RECOGNIZED_OFFSET_SHARE
        : fontSize * MAX_OFFSET_DIFFERENCE_EM;
    const others = neighbors.filter((other) => Math.abs(other.offset - edgeLine.offset) <= tolerance);
    const pageCount = new Set(others.map((other) => other.pageIndex)).size;
    const minCount = fontSize > bodyFontSize * MAX_FONT_SIZE_RATIO ? MIN_TITLE_REPEAT_COUNT : 1;
    return (
        countMatches(others, (other) => matches(edgeLine, other)) >= Math.max(minCount, pageCount * MIN_REPEAT_SHARE)
    );
}

/** Returns whether two lines are equal apart from the page number, or both carry it at one end. */
function matches(first: EdgeLine, second: EdgeLine): boolean {
    const pageDistance = second.pageIndex - first.pageIndex;
    // Front matter has Roman numbers, which do not count up to the Arabic ones after it.
    const isRomanNumber = first.pattern === "" && first.numbers.length === 0;
    if (isRomanNumber && getOuterNumbers(second).length > 0) {
        return true;
    }
    if (first.pattern === second.pattern && first.numbers.length === second.numbers.length) {
        return first.numbers.every((value, index) => [0, pageDistance].includes(second.numbers[index] - value));
    }
    return getOuterNumbers(first).some((value) => getOuterNumbers(second).includes(value + pageDistance));
}

/** Returns the numbers that stand alone at either end of a line, as a page number does beside a chapter title. */
function getOuterNumbers({ line, fragments }: EdgeLine): number[] {
    if (fragments.length > MAX_HEADER_PART_COUNT || endsSentence(line.text)) {
        return [];
    }
    const isApart = (fragment: Line): boolean =>
        fragments.every(
            (other) => other === fragment || -getOverlapX(fragment, other) >= line.fontSize * MIN_PAGE_NUMBER_GAP_EM,
        );
    return [fragments[0], getLast(fragments)]
        .filter((fragment) => /^\d+$/.test(fragment.text) && isApart(fragment))
        .map(({ text }) => Number(text));
}

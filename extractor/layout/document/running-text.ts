import { countMatches, getLast } from "../collections";
import { getCenterY, getOverlapY, getWidth } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { buildFragments, groupIntoLines, type Line, splitAtWideGaps } from "../page/lines";
import { isPageNumber } from "../text/text-patterns";

/** A line near the top or the bottom edge of a page. */
interface EdgeLine {
    line: Line;
    pageIndex: number;
    /** The distance from the nearer edge; negative at the bottom. */
    offset: number;
    /** The text without its numbers. */
    pattern: string;
    numbers: number[];
}

const EDGE_HEIGHT_SHARE = 0.16;
const MAX_EDGE_LINE_COUNT = 4;
/** Books alternate two headers and omit them on opening pages, so a repeat is sought within this many pages. */
const PAGE_WINDOW = 4;
const MAX_OFFSET_DIFFERENCE_EM = 0.6;
const MAX_RECOGNIZED_OFFSET_SHARE = 0.04;
/** The innermost running line is at least this far from the body. */
const MIN_BODY_GAP_EM = 0.6;
const MAX_FONT_SIZE_RATIO = 1.35;

/** Removes the headers, footers and page numbers that repeat at the same position on nearby pages. */
export function removeRunningText(pages: LayoutPage[], bodyFontSize: number): LayoutPage[] {
    const edges = pages.map(findEdgeLines);
    return pages.map((page, pageIndex) => {
        const neighbors = edges
            .slice(Math.max(0, pageIndex - PAGE_WINDOW), pageIndex + PAGE_WINDOW + 1)
            .flat(2)
            .filter((other) => other.pageIndex !== pageIndex);
        const isRunning = (edgeLine: EdgeLine): boolean => {
            const tolerance = page.isRecognized
                ? page.height * MAX_RECOGNIZED_OFFSET_SHARE
                : edgeLine.line.fontSize * MAX_OFFSET_DIFFERENCE_EM;
            const others = neighbors.filter(
                (other) =>
                    Math.abs(other.offset - edgeLine.offset) <= tolerance &&
                    Math.abs(other.line.fontSize - edgeLine.line.fontSize) < edgeLine.line.fontSize * 0.25,
            );
            const repeatCount = countMatches(others, (other) => repeats(edgeLine, other));
            const isTitleSize = edgeLine.line.fontSize > bodyFontSize * MAX_FONT_SIZE_RATIO;
            return repeatCount >= (isTitleSize ? Math.min(PAGE_WINDOW, Math.max(2, pages.length - 1)) : 1);
        };
        const runningSpans = new Set(
            edges[pageIndex].flatMap((lines) => takeRunningLines(lines, isRunning)).flatMap(({ line }) => line.spans),
        );
        return { ...page, spans: page.spans.filter((span) => !runningSpans.has(span)) };
    });
}

/** Returns the lines at the top and at the bottom of page, each from the edge inwards. */
function findEdgeLines(page: LayoutPage, pageIndex: number): EdgeLine[][] {
    const readEdge = (getOffset: (y: number) => number): EdgeLine[] => {
        const spans = page.spans.filter(
            (span) => !span.isRotated && Math.abs(getOffset(getCenterY(span))) <= page.height * EDGE_HEIGHT_SHARE,
        );
        return groupIntoLines(buildFragments(spans))
            .map((line) => ({
                line,
                pageIndex,
                offset: getOffset(getCenterY(line)),
                pattern: isPageNumber(line.text) ? "" : line.text.replace(/[\d\s]+/g, ""),
                numbers: (line.text.match(/\d+/g) ?? []).map(Number),
            }))
            .sort((first, second) => Math.abs(first.offset) - Math.abs(second.offset))
            .slice(0, MAX_EDGE_LINE_COUNT + 1);
    };
    return [readEdge((y) => y), readEdge((y) => y - page.height)];
}

/** Returns the outermost lines that are running text, up to the last one that stands apart from the body. */
function takeRunningLines(lines: EdgeLine[], isRunning: (line: EdgeLine) => boolean): EdgeLine[] {
    let count = 0;
    for (let index = 0; index < Math.min(lines.length, MAX_EDGE_LINE_COUNT) && isRunning(lines[index]); index++) {
        const { line } = lines[index];
        const next = lines[index + 1]?.line;
        count = !next || -getOverlapY(line, next) >= line.fontSize * MIN_BODY_GAP_EM ? index + 1 : count;
    }
    return lines.slice(0, count);
}

/** Returns whether two lines are the same apart from the page number, or both carry it at one end. */
function repeats(first: EdgeLine, second: EdgeLine): boolean {
    const pageDistance = second.pageIndex - first.pageIndex;
    if (first.pattern === second.pattern && first.numbers.length === second.numbers.length) {
        return first.numbers.every((value, index) => [0, pageDistance].includes(second.numbers[index] - value));
    }
    return getOuterNumbers(first).some((value) => getOuterNumbers(second).includes(value + pageDistance));
}

/** Returns the numbers that stand alone at either end of a line, as a page number does beside a chapter title. */
function getOuterNumbers({ line }: EdgeLine): number[] {
    const fragments = splitAtWideGaps(line);
    const isApart = fragments.length === 1 || (fragments.length <= 3 && getWidth(line) > 0);
    return isApart
        ? [fragments[0], getLast(fragments)].filter(({ text }) => /^\d+$/.test(text)).map(({ text }) => Number(text))
        : [];
}

import { type Block, createTextBlock, isLine, type PageItem } from "../blocks";
import { getLast, groupBy, splitIntoRuns } from "../collections";
import { type Box, isNear, getBounds, getCenterY, getOverlapX } from "../geometry";
import type { LayoutPage, TextSpan } from "../layout-page";
import { findRuledTables } from "../tables/ruled-tables";
import { mergeRulings, type Ruling, SNAP_TOLERANCE } from "../tables/rulings";
import { findUnruledTables } from "../tables/unruled-tables";
import { splitIntoRegions } from "./columns";
import { findFigures } from "./figures";
import { buildFragments, createLine, groupIntoLines, type Line } from "./lines";
import { splitMargins } from "./margins";
import { splitIntoParagraphs } from "./paragraphs";

const MAX_ROTATED_LINE_GAP_EM = 4;

/**
 * Splits the spans of page into tables and paragraph-level blocks in reading order, with its header first and its
 * footer last.
 */
export function segmentPage(page: LayoutPage, bodyFontSize: number, hasMargins = true): Block[] {
    const { pageNumber } = page;
    const rulings = mergeRulings(page.rulings.filter((ruling) => !isPageEdge(ruling, page)));
    const { tables, spans, drawings } = findRuledTables(page.spans, rulings, page.shapes);
    const fragments = buildFragments(spans.filter((span) => !span.isRotated));
    const { header, body, footer } = hasMargins
        ? splitMargins(fragments, page, bodyFontSize)
        : { header: [], body: fragments, footer: [] };
    const figures = findFigures(drawings, body, page, bodyFontSize);
    const figureSpans = new Set(figures.flatMap((figure) => figure.lines.flatMap((line) => line.spans)));
    const items = [...body.filter((fragment) => !figureSpans.has(fragment.spans[0])), ...tables, ...figures];
    const bodyBlocks = splitIntoRegions(items).flatMap((region) =>
        segmentRegion(region, rulings.horizontals, pageNumber),
    );
    return [
        ...createMarginBlocks(header, pageNumber),
        ...insertByPosition(bodyBlocks, createRotatedBlocks(spans, pageNumber)),
        ...createMarginBlocks(footer, pageNumber),
    ];
}

function createMarginBlocks(fragments: Line[], pageNumber: number): Block[] {
    return splitIntoParagraphs(groupIntoLines(fragments)).map((lines) => createTextBlock(lines, "margin", pageNumber));
}

/** Returns the rotated text among spans, such as axis labels and stamps, with neighboring spans in one block. */
function createRotatedBlocks(spans: TextSpan[], pageNumber: number): Block[] {
    const lines = spans.filter((span) => span.isRotated).map((span) => createLine([span]));
    const runs = splitIntoRuns(
        lines,
        (line, run) => !isNear(line, getLast(run), line.fontSize * MAX_ROTATED_LINE_GAP_EM),
    );
    return runs.map((run) => createTextBlock(run, "figure", pageNumber));
}

function segmentRegion(region: PageItem[], horizontals: Ruling[], pageNumber: number): Block[] {
    const column = getBounds(region);
    const sorted = [...groupIntoLines(region.filter(isLine)), ...region.filter((item) => !isLine(item))].sort(
        (first, second) => getCenterY(first) - getCenterY(second),
    );
    const items = splitIntoLineRuns(sorted).flatMap((run) =>
        run.every(isLine) ? findUnruledTables(run, horizontals) : run,
    );
    return splitIntoLineRuns(items).flatMap((run): Block[] => {
        const [item] = run;
        if (isLine(item)) {
            return splitIntoParagraphs(run.filter(isLine)).map((lines) =>
                createTextBlock(lines, "paragraph", pageNumber, column),
            );
        }
        return [item.kind === "table" ? { ...item, pageNumber } : createTextBlock(item.lines, "figure", pageNumber)];
    });
}

/** Returns whether ruling lies along the border of page, as the edge of a background does. */
function isPageEdge(ruling: Box, { width, height }: LayoutPage): boolean {
    return Math.min(ruling.right, ruling.bottom, width - ruling.left, height - ruling.top) <= SNAP_TOLERANCE;
}

/** Splits items into runs of lines, and single tables and figures. */
function splitIntoLineRuns(items: PageItem[]): PageItem[][] {
    return splitIntoRuns(items, (item, [first]) => !isLine(item) || !isLine(first));
}

/** Inserts each of extraBlocks after the nearest of blocks. */
export function insertByPosition(blocks: Block[], extraBlocks: Block[]): Block[] {
    const getDistance = (first: Box, second: Box): number =>
        Math.max(0, -getOverlapX(first, second)) + Math.abs(getCenterY(first) - getCenterY(second));
    const extrasByAnchor = groupBy(extraBlocks, (extra) =>
        blocks.reduce(
            (nearest, block) => (getDistance(block, extra) < getDistance(nearest, extra) ? block : nearest),
            blocks[0],
        ),
    );
    return blocks.length === 0 ? extraBlocks : blocks.flatMap((block) => [block, ...(extrasByAnchor.get(block) ?? [])]);
}

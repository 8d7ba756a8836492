import { type Block, createTextBlock, isLine, type PageItem, type TextRole } from "../blocks";
import { groupBy, splitIntoRuns } from "../collections";
import { type Box, containsCenter, getBounds, getCenterY, getOverlapX } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { findRuledTables } from "../tables/ruled-tables";
import { mergeRulings, type Ruling } from "../tables/rulings";
import { findUnruledTables } from "../tables/unruled-tables";
import { splitIntoRegions } from "./columns";
import { findFigures } from "./figures";
import { buildFragments, createLine, groupIntoLines, type Line } from "./lines";
import { splitMargins } from "./margins";
import { splitIntoParagraphs } from "./paragraphs";

interface PageContext {
    pageNumber: number;
    horizontals: Ruling[];
    figures: Box[];
}

/** Splits an untagged page into tables and paragraph-level blocks in reading order. */
export function segmentPage(page: LayoutPage, bodyFontSize: number): Block[] {
    const { pageNumber } = page;
    const rulings = mergeRulings(page.rulings);
    const { tables, spans, drawings } = findRuledTables(page.spans, rulings, page.shapes);
    const fragments = buildFragments(spans.filter((span) => !span.isRotated));
    const figures = findFigures([...page.shapes, ...drawings], fragments, page.width * page.height);
    const { header, body, footer } = splitMargins(fragments, page, bodyFontSize);
    const context = { pageNumber, horizontals: rulings.horizontals, figures };
    const createFloats = (lines: Line[], role: TextRole): Block[] =>
        lines.map((line) => createTextBlock([line], role, pageNumber));
    const rotatedLines = spans.filter((span) => span.isRotated).map((span) => createLine([span]));
    const bodyBlocks = splitIntoRegions([...body, ...tables]).flatMap((region) => segmentRegion(region, context));
    return [
        ...createFloats(groupIntoLines(header), "margin"),
        ...insertByPosition(bodyBlocks, createFloats(rotatedLines, "figure")),
        ...createFloats(groupIntoLines(footer), "margin"),
    ];
}

function segmentRegion(region: PageItem[], { pageNumber, horizontals, figures }: PageContext): Block[] {
    const column = getBounds(region);
    const isInFigure = (item: Box): boolean => figures.some((figure) => containsCenter(figure, item));
    const sorted = [...groupIntoLines(region.filter(isLine)), ...region.filter((item) => !isLine(item))].sort(
        (first, second) => getCenterY(first) - getCenterY(second),
    );
    const items = splitAtTables(sorted).flatMap((run) => {
        if (!run.every(isLine)) {
            return run;
        }
        return splitIntoRuns(run, (line, [first]) => isInFigure(line) !== isInFigure(first)).flatMap((lines) =>
            isInFigure(lines[0]) ? lines : findUnruledTables(lines, horizontals),
        );
    });
    return splitAtTables(items).flatMap((run): Block[] => {
        if (!isLine(run[0])) {
            return [{ ...run[0], pageNumber }];
        }
        return splitIntoParagraphs(run.filter(isLine)).map((lines) =>
            createTextBlock(lines, lines.every(isInFigure) ? "figure" : "paragraph", pageNumber, column),
        );
    });
}

/** Splits items into runs of lines and single tables. */
function splitAtTables(items: PageItem[]): PageItem[][] {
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

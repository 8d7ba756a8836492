import { type Table } from "../blocks";
import { getDominant, getShare, groupBy } from "../collections";
import { getCenterX, getCenterY, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines, type Line, splitAtWideGaps } from "../page/lines";
import { clusterPositions, getRulingBounds, hasRulingAt, type RulingSet } from "./rulings";
import { createTable, findInterval, getFilledShare } from "./table-cells";
import { groupIntoRows, holdsSeveralRows, mergeTableLines, type TableLine } from "./table-rows";

interface Grid extends RulingSet {
    columnEdges: number[];
    rowEdges: number[];
    tolerance: number;
}

/** No cell is narrower or lower than this, so closer lines are one double border. */
const MIN_CELL_SIZE_EM = 0.6;
/** The grid lines of a chart enclose mostly empty cells. */
const MIN_FILLED_CELL_SHARE = 0.3;
const MIN_FILLED_ROW_SHARE = 0.5;
const MIN_FILLED_COLUMN_SHARE = 0.6;
/** The labels of a chart overlap its lines; the text of a table does not. */
const MAX_STRUCK_SPAN_SHARE = 0.12;
const MIN_SINGLE_COLUMN_ROW_COUNT = 4;

/** Builds the table that the connected rulings draw around spans, or returns undefined if they draw something else. */
export function buildGridTable(rulings: RulingSet, spans: TextSpan[]): Table | undefined {
    const bounds = getRulingBounds(rulings);
    const tolerance = getDominant(spans, (span) => span.fontSize) * MIN_CELL_SIZE_EM;
    const grid: Grid = {
        ...rulings,
        tolerance,
        columnEdges: clusterPositions(
            [bounds.left, bounds.right, ...rulings.verticals.map((ruling) => ruling.position)],
            tolerance,
        ),
        rowEdges: clusterPositions(
            [bounds.top, bounds.bottom, ...rulings.horizontals.map((ruling) => ruling.position)],
            tolerance,
        ),
    };
    if (
        grid.rowEdges.length < 3 ||
        grid.columnEdges.length < 2 ||
        getShare(spans, (span) => isStruck(span, grid)) > MAX_STRUCK_SPAN_SHARE
    ) {
        return undefined;
    }
    const spansByBand = groupBy(spans, (span) => findInterval(grid.rowEdges, getCenterY(span)));
    const bands = grid.rowEdges
        .slice(1)
        .map((_, bandIndex) => splitBandIntoCells(spansByBand.get(bandIndex) ?? [], grid));
    const usedColumnShare = getShare(grid.columnEdges.slice(1), (_, index) =>
        bands.flat().some(({ cells }) => cells[index].length > 0),
    );
    if (
        (spansByBand.size < bands.length * MIN_FILLED_ROW_SHARE && !isBlankForm(bands)) ||
        usedColumnShare < MIN_FILLED_COLUMN_SHARE * 0.5
    ) {
        return undefined;
    }
    const table = createTable(buildRows(bands, grid), bounds);
    const minRowCount = table.rows[0].length > 1 ? 2 : MIN_SINGLE_COLUMN_ROW_COUNT;
    return table.rows.length >= minRowCount && getFilledShare(table) >= MIN_FILLED_CELL_SHARE ? table : undefined;
}

/** Returns whether the first band labels every column, as in a table that is left to be filled in. */
function isBlankForm(bands: TableLine[][]): boolean {
    return bands[0].length > 0 && mergeTableLines(bands[0]).every((spans) => spans.length > 0);
}

function isStruck(span: TextSpan, { horizontals, verticals }: Grid): boolean {
    const insetX = span.fontSize / 2;
    return (
        hasRulingAt(horizontals, getCenterY(span), getCenterX(span), span.fontSize / 4) ||
        hasRulingAt(verticals, getCenterX(span), getCenterY(span), getWidth(span) / 2 - insetX)
    );
}

/** Assigns the spans between two row edges to columns; a cell that spans columns has its text in the first. */
function splitBandIntoCells(spans: TextSpan[], grid: Grid): TableLine[] {
    const { columnEdges, verticals, tolerance } = grid;
    const lines = groupIntoLines(buildFragments(spans));
    const fragments = lines.flatMap(splitAtWideGaps);
    const isRuled = (edgeIndex: number, y: number): boolean =>
        hasRulingAt(verticals, columnEdges[edgeIndex], y, tolerance);
    const findFirstColumn = (span: TextSpan): number => {
        let index = findInterval(columnEdges, getCenterX(span));
        while (index > 0 && !isRuled(index, getCenterY(span)) && !separatesFragments(index, fragments, grid)) {
            index--;
        }
        return index;
    };
    return lines.map((line) => {
        const spansByColumn = groupBy(line.spans, findFirstColumn);
        return { line, cells: columnEdges.slice(1).map((_, index) => spansByColumn.get(index) ?? []) };
    });
}

/** Returns whether a column edge without a ruling still divides a band: its column holds text of its own beside other text. */
function separatesFragments(
    edgeIndex: number,
    fragments: Line[],
    { columnEdges, verticals, tolerance }: Grid,
): boolean {
    const x = columnEdges[edgeIndex];
    const own = fragments.filter(
        (fragment) => fragment.left >= x - tolerance && fragment.left < columnEdges[edgeIndex + 1],
    );
    if (
        own.length === 0 ||
        fragments.some((fragment) => fragment.left < x - tolerance && fragment.right > x + tolerance)
    ) {
        return false;
    }
    const y = getCenterY(own[0]);
    const isInSameBox = (fragment: Line): boolean =>
        !verticals.some(
            ({ position, start, end }) =>
                start <= y && y <= end && position < getCenterX(own[0]) !== position < getCenterX(fragment),
        );
    return fragments.some((fragment) => !own.includes(fragment) && isInSameBox(fragment));
}

function buildRows(bands: TableLine[][], grid: Grid): TextSpan[][][] {
    const rows: TextSpan[][][] = [];
    let openCells: (TextSpan[] | undefined)[] = [];
    bands.forEach((band, bandIndex) => {
        const bandRows = holdsSeveralRows(band) ? groupIntoRows(band) : [band];
        const spanRows = bandRows.map((row) =>
            row.length > 0 ? mergeTableLines(row) : grid.columnEdges.slice(1).map(() => []),
        );
        openCells = spanRows[0].map((spans, columnIndex) => {
            const x = (grid.columnEdges[columnIndex] + grid.columnEdges[columnIndex + 1]) / 2;
            const cellAbove = openCells[columnIndex];
            if (!cellAbove || hasRulingAt(grid.horizontals, grid.rowEdges[bandIndex], x, grid.tolerance)) {
                return spans;
            }
            cellAbove.push(...spans.splice(0));
            return cellAbove;
        });
        openCells = spanRows.length > 1 ? [] : openCells;
        rows.push(...spanRows);
    });
    return rows;
}

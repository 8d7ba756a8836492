import { type Table } from "../blocks";
import { getDominant, getShare, groupBy } from "../collections";
import { getCenterX, getCenterY, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines, type Line, splitAtWideGaps } from "../page/lines";
import { isMarkerOnly } from "../text/list-markers";
import { findColumnEdges } from "./aligned-columns";
import { splitIntoCellFragments } from "./aligned-tables";
import { clusterPositions, getRulingBounds, hasRulingAt, type Ruling, type RulingSet } from "./rulings";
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
const MIN_FILLED_COLUMN_SHARE = 0.3;
const MIN_SPLIT_BAND_SHARE = 0.6;
/** The labels of a chart overlap its lines; the text of a table does not. */
const MAX_STRUCK_SPAN_SHARE = 0.12;
const MIN_SINGLE_COLUMN_ROW_COUNT = 4;
const MAX_SINGLE_COLUMN_LINE_COUNT = 3;

/** Builds the table that the connected rulings draw around spans, or returns undefined if they draw something else. */
export function buildGridTable(rulings: RulingSet, spans: TextSpan[]): Table | undefined {
    const bounds = getRulingBounds(rulings);
    const tolerance = getDominant(spans, (span) => span.fontSize) * MIN_CELL_SIZE_EM;
    const getEdges = (start: number, end: number, lines: Ruling[]): number[] =>
        clusterPositions([start, end, ...lines.map(({ position }) => position)], tolerance);
    const rowEdges = getEdges(bounds.top, bounds.bottom, rulings.horizontals);
    if (rowEdges.length < 3 || getShare(spans, (span) => isStruck(span, rulings)) > MAX_STRUCK_SPAN_SHARE) {
        return undefined;
    }
    const spansByBand = groupBy(spans, (span) => findInterval(rowEdges, getCenterY(span)));
    const bandLines = rowEdges.slice(1).map((_, index) => groupIntoLines(buildFragments(spansByBand.get(index) ?? [])));
    const columnEdges = addUnruledEdges(getEdges(bounds.left, bounds.right, rulings.verticals), bandLines);
    const grid: Grid = { ...rulings, tolerance, columnEdges, rowEdges };
    const bands = bandLines.map((lines) => splitBandIntoCells(lines, grid));
    if (columnEdges.length < 2 || (spansByBand.size < bands.length * MIN_FILLED_ROW_SHARE && !isBlankForm(bands))) {
        return undefined;
    }
    const table = createTable(buildRows(bands, grid), { bounds, columnEdges });
    const columnCount = table.rows[0].length;
    const isTable =
        (columnCount > 1 ? table.rows.length > 1 : isSingleColumnTable(table)) &&
        columnCount >= (columnEdges.length - 1) * MIN_FILLED_COLUMN_SHARE &&
        getFilledShare(table) >= MIN_FILLED_CELL_SHARE;
    return isTable ? table : undefined;
}

/**
 * Returns whether a box with dividers holds short entries, and not the paragraphs of a sidebar or the lines of a form.
 */
function isSingleColumnTable({ rows }: Table): boolean {
    return (
        rows.length >= MIN_SINGLE_COLUMN_ROW_COUNT &&
        rows.every(([cell]) => cell.length <= MAX_SINGLE_COLUMN_LINE_COUNT)
    );
}

/** Adds the edges that white space forms within a ruled column in most bands. */
function addUnruledEdges(ruledEdges: number[], bandLines: Line[][]): number[] {
    const bandRows = bandLines.filter((lines) => lines.length > 0).map((lines) => lines.map(splitIntoCellFragments));
    const unruledEdges = ruledEdges.slice(1).flatMap((_, columnIndex) => {
        const isInColumn = (fragment: Line): boolean =>
            findInterval(ruledEdges, getCenterX(fragment)) === columnIndex && !isCellPrefix(fragment.text);
        const bands = bandRows.map((rows) => rows.map((row) => row.filter(isInColumn)));
        if (getShare(bands, (rows) => rows.some((row) => row.length > 1)) < MIN_SPLIT_BAND_SHARE) {
            return [];
        }
        const rows = bands.flat().filter((row) => row.length > 0);
        const isClear = (x: number): boolean =>
            getShare(rows, (row) => row.some(({ left, right }) => left < x && x < right)) <= MAX_STRUCK_SPAN_SHARE;
        return findColumnEdges(rows).slice(1, -1).filter(isClear);
    });
    return [...ruledEdges, ...unruledEdges].sort((first, second) => first - second);
}

/** Returns whether text is a list marker or a currency sign, which stands apart from the rest of its cell. */
function isCellPrefix(text: string): boolean {
    return isMarkerOnly(text) || /^\p{Sc}$/u.test(text);
}

/** Returns whether the first band labels every column, as in a table that is left to be filled in. */
function isBlankForm(bands: TableLine[][]): boolean {
    return bands[0].length > 0 && mergeTableLines(bands[0]).every((spans) => spans.length > 0);
}

function isStruck(span: TextSpan, { horizontals, verticals }: RulingSet): boolean {
    const insetX = span.fontSize / 2;
    return (
        hasRulingAt(horizontals, getCenterY(span), getCenterX(span), span.fontSize / 4) ||
        hasRulingAt(verticals, getCenterX(span), getCenterY(span), getWidth(span) / 2 - insetX)
    );
}

/** Assigns the lines between two row edges to columns; a cell that spans columns has its text in the first. */
function splitBandIntoCells(lines: Line[], grid: Grid): TableLine[] {
    const { columnEdges, verticals, tolerance } = grid;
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

/**
 * Returns whether a column edge without a ruling still divides a band: its column holds text of its own beside other
 * text.
 */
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
        const bandRows = holdsSeveralRows(band, bands) ? groupIntoRows(band) : [band];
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

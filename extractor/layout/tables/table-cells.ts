import type { Cell, Table } from "../blocks";
import { getShare } from "../collections";
import { type Box, getBounds } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines } from "../page/lines";

/** Builds a table from the spans of each cell, without the rows and columns that have no text. */
export function createTable(spanRows: readonly TextSpan[][][], grid?: { bounds: Box; columnEdges: number[] }): Table {
    const columnCount = Math.max(0, ...spanRows.map((row) => row.length));
    const columnIndexes = Array.from({ length: columnCount }, (_, index) => index).filter((index) =>
        spanRows.some((row) => row[index]?.length > 0),
    );
    const rows = spanRows
        .filter((row) => row.some((spans) => spans.length > 0))
        .map((row) => columnIndexes.map((index) => createCell(row[index] ?? [])));
    const spans = spanRows.flat(2);
    const { left, top, right, bottom } = grid?.bounds ?? getBounds(spans);
    const columnOffsets = grid && columnIndexes.map((index) => grid.columnEdges[index] - left);
    return { kind: "table", rows, columnOffsets, left, top, right, bottom, sourceIndex: spans[0]?.sourceIndex ?? 0 };
}

/** Returns the index of the interval between edges that holds position, clamped to the outermost intervals. */
export function findInterval(edges: readonly number[], position: number): number {
    let index = 0;
    while (index < edges.length - 2 && position >= edges[index + 1]) {
        index++;
    }
    return index;
}

/** Returns the share of the cells of table that hold text. */
export function getFilledShare(table: Table): number {
    return getShare(table.rows.flat(), (cell) => cell.length > 0);
}

/** Returns the sourceIndex of each span of table. */
export function getSourceIndexes(table: Table): number[] {
    return table.rows.flat(2).flatMap((line) => line.spans.map((span) => span.sourceIndex));
}

function createCell(spans: readonly TextSpan[]): Cell {
    return groupIntoLines(buildFragments([...spans].sort((first, second) => first.sourceIndex - second.sourceIndex)));
}

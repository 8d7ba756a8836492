import { getFontSize } from "../blocks";
import { countMatches, getLast } from "../collections";
import { type Box, getBounds, getCenterX, getOverlapX, isAlignedX } from "../geometry";
import type { Line } from "../page/lines";
import { findInterval } from "./table-cells";

/** This share of the rows, such as a spanning header, may cross a gap between columns. */
const MAX_CROSSING_ROW_SHARE = 0.25;
const MIN_COLUMN_GAP_EM = 0.4;
const SPANNING_CELL_INSET_EM = 1.5;
const MAX_CENTERING_ERROR_EM = 0.7;

interface Gap {
    left: number;
    right: number;
    /** The number of fragments that cover the gap. */
    depth: number;
}

/**
 * Returns the x coordinates of the column edges, outer ones included, that the white space between the fragments of
 * rows forms.
 */
export function findColumnEdges(rows: readonly Line[][]): number[] {
    const fragments = rows.flat();
    const bounds = getBounds(fragments);
    const minWidth = getFontSize(fragments) * MIN_COLUMN_GAP_EM;
    const splitRows = rows.filter((row) => row.length > 1);
    const candidates = findCoverageMinima(splitRows.flat()).filter(
        (gap) => gap.right - gap.left >= minWidth && gap.depth <= splitRows.length * MAX_CROSSING_ROW_SHARE,
    );
    const edges = [bounds.left];
    candidates.forEach((gap, index) => {
        const x = (gap.left + gap.right) / 2;
        const leftColumn = { left: getLast(edges), right: x };
        const rightColumn = { left: x, right: candidates[index + 1]?.right ?? bounds.right };
        // A header that is offset from its values leaves a gap too, but no row has text on both sides of it.
        if (
            countMatches(splitRows, (row) => hasFragmentIn(row, leftColumn) && hasFragmentIn(row, rightColumn)) >
            gap.depth
        ) {
            edges.push(x);
        }
    });
    return [...edges, bounds.right];
}

/** Returns the column of fragment: the first one that it covers substantially. */
export function findColumnIndex(edges: readonly number[], fragment: Line): number {
    return findInterval(
        edges,
        Math.min(getCenterX(fragment), fragment.left + fragment.fontSize * SPANNING_CELL_INSET_EM),
    );
}

function hasFragmentIn(row: Line[], column: Pick<Box, "left" | "right">): boolean {
    return row.some((fragment) => getCenterX(fragment) >= column.left && getCenterX(fragment) <= column.right);
}

/** Returns the x ranges that fewer fragments cover than the ranges on both sides. */
function findCoverageMinima(fragments: Line[]): Gap[] {
    const events = fragments
        .flatMap(({ left, right }) => [
            { x: left, change: 1 },
            { x: right, change: -1 },
        ])
        .sort((first, second) => first.x - second.x);
    let depth = 0;
    return events.flatMap((event, index) => {
        depth += event.change;
        const next = events[index + 1];
        return event.change < 0 && next?.change > 0 ? [{ left: event.x, right: next.x, depth }] : [];
    });
}

/** Returns the bounds of the text in each column, from the rows that fill all columns; empty if there are none. */
export function measureColumns(rows: readonly Line[][], edges: readonly number[]): Box[] {
    const fullRows = rows.filter((row) => row.length === edges.length - 1);
    return fullRows[0]?.map((_, index) => getBounds(fullRows.map((row) => row[index]))) ?? [];
}

/** Returns the first of the columns that a fragment of a header row is centered over. */
export function findHeaderColumnIndex(fragment: Line, row: Line[], edges: readonly number[], columns: Box[]): number {
    const ownIndex = findColumnIndex(edges, fragment);
    const tolerance = fragment.fontSize * MAX_CENTERING_ERROR_EM;
    if (columns.length === 0 || isAlignedX(fragment, columns[ownIndex], tolerance)) {
        return ownIndex;
    }
    const isCenteredOver = (range: Box): boolean =>
        Math.abs(getCenterX(range) - getCenterX(fragment)) <= tolerance &&
        row.every((other) => other === fragment || getOverlapX(other, range) <= 0);
    for (let index = ownIndex; index >= 0; index--) {
        if (columns.slice(index + 1).some((last) => isCenteredOver(getBounds([columns[index], last])))) {
            return index;
        }
    }
    return ownIndex;
}

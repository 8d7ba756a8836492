import type { Table } from "../blocks";
import { getShare } from "../collections";
import { type Box, containsCenter, getHeight, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildGridTable } from "./grid-tables";
import { findGridLineAreas, findRuleStackTables } from "./rule-stack-tables";
import { findConnectedRulings, getRulingBounds, type RulingSet } from "./rulings";
import { splitSpansAtRulings } from "./split-spans";
import { getSourceIndexes } from "./table-cells";
import { isChartLike } from "./table-plausibility";

export interface RuledTables {
    tables: Table[];
    /** The spans outside all tables. */
    spans: TextSpan[];
    /** The bounds of the connected rulings that are not tables. */
    drawings: Box[];
}

/** A plotted curve covers this range of a chart's width and height; an icon is smaller, and a frame larger. */
const PLOT_SIZE_SHARE = { min: 0.25, max: 0.95 };
const MIN_FILLED_STRIPE_SHARE = 0.75;
/** A grid with no more rows may be only the shaded part of a striped table. */
const MAX_STRIPE_ROW_COUNT = 3;

/** Extracts the tables that rulings draw: full grids, and stacks of horizontal rules. */
export function findRuledTables(pageSpans: TextSpan[], rulings: RulingSet, shapes: readonly Box[]): RuledTables {
    const spans = splitSpansAtRulings(pageSpans, rulings.verticals);
    const grids: Table[] = [];
    const drawings = findGridLineAreas(rulings.horizontals);
    for (const component of findConnectedRulings(rulings)) {
        const bounds = getRulingBounds(component);
        // The words of one span stay together, so that none is lost or repeated.
        const innerIndexes = new Set(
            pageSpans.filter((span) => containsCenter(bounds, span)).map((span) => span.sourceIndex),
        );
        const innerSpans = spans.filter((span) => innerIndexes.has(span.sourceIndex));
        const table =
            innerSpans.length > 0 && !hasPlot(bounds, shapes) ? buildGridTable(component, innerSpans) : undefined;
        if (table && !isChartLike(table)) {
            grids.push(table);
        } else {
            drawings.push(bounds);
        }
    }
    const stacks = findRuleStackTables(rulings.horizontals, pageSpans).filter((table) => !hasPlot(table, shapes));
    const gridIndexes = new Set(grids.flatMap(getSourceIndexes));
    // The first candidate that claims a span keeps it.
    const takenIndexes = new Set<number>();
    const tables: Table[] = [];
    const candidates = [
        ...grids.filter((grid) => grid.rows.length > MAX_STRIPE_ROW_COUNT),
        ...stacks.filter((stack) => addsRows(stack, gridIndexes)),
        ...grids,
    ];
    for (const table of candidates) {
        const indexes = getSourceIndexes(table);
        if (!indexes.some((index) => takenIndexes.has(index))) {
            indexes.forEach((index) => takenIndexes.add(index));
            tables.push(table);
        }
    }
    return { tables, drawings, spans: pageSpans.filter((span) => !takenIndexes.has(span.sourceIndex)) };
}

function hasPlot(bounds: Box, shapes: readonly Box[]): boolean {
    return shapes.some(
        (shape) =>
            containsCenter(bounds, shape) &&
            getWidth(shape) > getWidth(bounds) * PLOT_SIZE_SHARE.min &&
            getHeight(shape) > getHeight(bounds) * PLOT_SIZE_SHARE.min &&
            getHeight(shape) < getHeight(bounds) * PLOT_SIZE_SHARE.max,
    );
}

/** Returns whether stack has full rows outside all grids, as a striped table has between its shaded parts. */
function addsRows(stack: Table, gridIndexes: ReadonlySet<number>): boolean {
    const outerRows = stack.rows.filter((row) => !row.flat().some((line) => gridIndexes.has(line.sourceIndex)));
    return (
        outerRows.length === stack.rows.length ||
        getShare(outerRows.flat(), (cell) => cell.length > 0) >= MIN_FILLED_STRIPE_SHARE
    );
}

import { type Table } from "../blocks";
import { getLast, groupBy, splitIntoRuns } from "../collections";
import { getCenterY } from "../geometry";
import { createLine, type Line, splitAtWideGaps } from "../page/lines";
import { isBullet } from "../text/list-markers";
import { findColumnEdges, findColumnIndex, findHeaderColumnIndex, measureColumns } from "./aligned-columns";
import type { Ruling } from "./rulings";
import { splitFragmentsAtColumns } from "./split-spans";
import { createTable } from "./table-cells";
import { groupIntoRows, holdsSeveralRows, mergeTableLines, type TableLine } from "./table-rows";

/** Rulings separate all rows when there are at least this many bands and few of them hold several records. */
const MIN_RULED_BAND_COUNT = 4;
const MAX_HEADER_LINE_COUNT = 3;
const MAX_UNDERLINE_OFFSET_EM = 0.2;

/** Builds a table whose columns are white space between the text of lines; rowRulings may separate its rows. */
export function buildAlignedTable(lines: Line[], rowRulings: readonly Ruling[]): Table {
    const gapRows = lines.map(splitIntoCellFragments);
    const edges = findColumnEdges(gapRows);
    const fragmentRows = splitFragmentsAtColumns(gapRows, edges);
    const columns = measureColumns(fragmentRows, edges);
    const tableLines = lines.map((line, index): TableLine => {
        const fragmentsByColumn = groupBy(fragmentRows[index], (fragment) =>
            index < MAX_HEADER_LINE_COUNT
                ? findHeaderColumnIndex(fragment, fragmentRows[index], edges, columns)
                : findColumnIndex(edges, fragment),
        );
        const cells = edges
            .slice(1)
            .map((_, column) => fragmentsByColumn.get(column)?.flatMap(({ spans }) => spans) ?? []);
        return { line, cells };
    });
    const bands = splitIntoRuns(tableLines, ({ line }, band) =>
        rowRulings.some(
            ({ position }) =>
                position > getLast(band).line.baseline + line.fontSize * MAX_UNDERLINE_OFFSET_EM &&
                position < getCenterY(line),
        ),
    );
    const isFullyRuled = bands.length >= MIN_RULED_BAND_COUNT;
    const rows = bands.flatMap((band, index) => {
        const isOneRow = isFullyRuled || (index === 0 && bands.length > 1 && band.length <= MAX_HEADER_LINE_COUNT);
        return isOneRow && !holdsSeveralRows(band, bands) ? [band] : groupIntoRows(band);
    });
    return createTable(rows.map(mergeTableLines));
}

/** Splits line at its wide gaps, except after a bullet. */
export function splitIntoCellFragments(line: Line): Line[] {
    const runs = splitIntoRuns(
        splitAtWideGaps(line),
        (_, run) => !isBullet(getLast(run).text) || /^[–—-]$/.test(getLast(run).text),
    );
    return runs.map((run) => (run.length === 1 ? run[0] : createLine(run.flatMap(({ spans }) => spans))));
}

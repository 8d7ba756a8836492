import type { PageItem, Table } from "../blocks";
import { getMedian, getShare } from "../collections";
import { getBounds, getOverlapX, getWidth } from "../geometry";
import type { Line } from "../page/lines";
import { isMarkerOnly } from "../text/list-markers";
import { isNumericValue, startsCaption } from "../text/text-patterns";
import { buildAlignedTable, splitIntoCellFragments } from "./aligned-tables";
import type { Ruling } from "./rulings";
import { isPlausibleTable } from "./table-plausibility";

const MAX_ROW_GAP_EM = 2.5;
/** A cell can wrap over this many lines that have no other cell. */
const MAX_SINGLE_CELL_RUN_LENGTH = 8;
const MAX_WRAPPED_LINE_GAP_EM = 0.6;
/** A line belongs to a table when it leaves this share of the previous row's gaps open. */
const MIN_OPEN_GAP_SHARE = 0.5;
/** The word gaps of justified text are narrower than the usual gap between columns. */
const MIN_MEDIAN_GAP_EM = 1.1;
const MIN_SHARED_GAP_EM = 0.5;
const MIN_ROW_PADDING_EM = 0.15;

/** Replaces each run of lines whose gaps align as columns by a table. */
export function findUnruledTables(lines: Line[], horizontals: readonly Ruling[]): PageItem[] {
    const rows = lines.map((line) => {
        const fragments = splitIntoCellFragments(line);
        return isListItem(fragments) ? [line] : fragments;
    });
    const buildTable = (start: number, end: number): Table | undefined => {
        const tableLines = lines.slice(start, end);
        const table = buildAlignedTable(tableLines, findRowRulings(tableLines, horizontals));
        return isPlausibleTable(table, false) ? table : undefined;
    };
    const items: PageItem[] = [];
    for (let start = 0, end = 0; start < lines.length; start = end) {
        end = findRunEnd(rows, start);
        if ((end - start < 2 && !isBoldAbove(lines, start)) || !hasWideGaps(rows.slice(start, end))) {
            items.push(...lines.slice(start, end));
            continue;
        }
        // The labels of a header can stand so close together that they form one fragment.
        const withHeader =
            items.at(-1) === lines[start - 1] && isBoldAbove(lines, start) ? buildTable(start - 1, end) : undefined;
        if (withHeader?.rows[0].every((cell) => cell.length > 0 && cell[0].baseline < lines[start].top)) {
            items[items.length - 1] = withHeader;
            continue;
        }
        const table = end - start > 1 ? buildTable(start, end) : undefined;
        items.push(...(table ? [table] : lines.slice(start, end)));
    }
    return items;
}

function isBoldAbove(lines: Line[], index: number): boolean {
    return (
        index > 0 && lines[index - 1].font.isBold && lines[index].top - lines[index - 1].bottom < lines[index].fontSize
    );
}

/** Returns the index after the last row that continues the columns of the row at start. */
function findRunEnd(rows: Line[][], start: number): number {
    if (rows[start].length < 2 || startsCaption(rows[start][0].text)) {
        return start + 1;
    }
    let reference = rows[start];
    let end = start + 1;
    let rowGapEm = 0;
    for (let index = start + 1; index < rows.length && index - end <= MAX_SINGLE_CELL_RUN_LENGTH; index++) {
        const row = rows[index];
        const gapEm =
            (row[0].top - getBounds(rows[index - 1]).bottom) / Math.max(row[0].fontSize, rows[index - 1][0].fontSize);
        if (gapEm > MAX_ROW_GAP_EM || startsCaption(row[0].text) || !keepsGapsOpen(row, reference)) {
            break;
        }
        const isTight = gapEm < Math.min(MAX_WRAPPED_LINE_GAP_EM, rowGapEm - MIN_ROW_PADDING_EM);
        const isInLaterColumn = gapEm < MAX_WRAPPED_LINE_GAP_EM && row[0].left > reference[0].right;
        const isWrappedCell = end === index && (isTight || isInLaterColumn);
        rowGapEm = row.length > 1 ? gapEm : rowGapEm;
        end = row.length > 1 || isWrappedCell ? index + 1 : end;
        reference = row.length >= reference.length ? row : reference;
    }
    return end;
}

function keepsGapsOpen(row: Line[], reference: Line[]): boolean {
    const isOpen = (fragment: Line, index: number): boolean => {
        const gap = { ...fragment, left: reference[index].right, right: fragment.left };
        const coveredWidth = row.reduce((sum, other) => sum + Math.max(0, getOverlapX(other, gap)), 0);
        return getWidth(gap) - coveredWidth >= fragment.fontSize * MIN_SHARED_GAP_EM;
    };
    return getShare(reference.slice(1), isOpen) > MIN_OPEN_GAP_SHARE;
}

function hasWideGaps(rows: Line[][]): boolean {
    const gaps = rows.flatMap((row) =>
        row.slice(1).map((fragment, index) => (fragment.left - row[index].right) / fragment.fontSize),
    );
    return getMedian(gaps) >= MIN_MEDIAN_GAP_EM;
}

function findRowRulings(lines: Line[], horizontals: readonly Ruling[]): Ruling[] {
    const bounds = getBounds(lines);
    return horizontals.filter(
        ({ start, end }) => Math.min(end, bounds.right) - Math.max(start, bounds.left) > getWidth(bounds) / 2,
    );
}

/** Returns whether the only gap between the fragments of a line is the tab after its marker. */
function isListItem(fragments: Line[]): boolean {
    return fragments.length === 2 && isMarkerOnly(fragments[0].text) && !isNumericValue(fragments[1].text);
}

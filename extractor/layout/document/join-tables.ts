import { type Block, type Cell, getPlainText, isFloat, type TableBlock } from "../blocks";
import { getWidth } from "../geometry";

const MAX_WIDTH_DIFFERENCE_SHARE = 0.25;
/** The column edges of the two parts of a ruled table differ by at most this many points. */
const MAX_COLUMN_OFFSET_DIFFERENCE = 4;
const CONTINUED_LABEL = /\bcont(?:inued|['’]d|\.)|fortsetzung|\bsuite\b|continuación|[续續続]/i;

/** Joins each table that ends a page with its continuation at the start of the next page. */
export function joinTables(blocks: Block[]): Block[] {
    const result: Block[] = [];
    let open: { table: TableBlock; lastPageNumber: number } | undefined;
    for (const block of blocks) {
        if (block.kind === "text") {
            const isContinuedLabel = block.lines.length === 1 && CONTINUED_LABEL.test(block.lines[0].text);
            open = isContinuedLabel || (isFloat(block) && block.role !== "caption") ? open : undefined;
            result.push(block);
            continue;
        }
        const rows = open?.lastPageNumber === block.pageNumber - 1 ? alignRows(block, open.table) : undefined;
        if (open && rows) {
            appendRows(open.table, rows);
            open.lastPageNumber = block.pageNumber;
        } else {
            open = { table: { ...block, rows: [...block.rows] }, lastPageNumber: block.pageNumber };
            result.push(open.table);
        }
    }
    return result;
}

/** Returns the rows of part in the columns of table, or undefined if their columns differ. */
function alignRows(part: TableBlock, table: TableBlock): Cell[][] | undefined {
    if (Math.abs(getWidth(part) - getWidth(table)) > getWidth(table) * MAX_WIDTH_DIFFERENCE_SHARE) {
        return undefined;
    }
    if (part.rows[0].length === table.rows[0].length) {
        return part.rows;
    }
    // A ruled column that is empty on one page is missing from that part.
    const sourceIndexes = (table.columnOffsets ?? []).map((offset) =>
        (part.columnOffsets ?? []).findIndex(
            (partOffset) => Math.abs(partOffset - offset) <= MAX_COLUMN_OFFSET_DIFFERENCE,
        ),
    );
    const matchedIndexes = sourceIndexes.filter((index) => index >= 0);
    const isComplete =
        matchedIndexes.length === part.rows[0].length && matchedIndexes.every((value, index) => value === index);
    return isComplete ? part.rows.map((row) => sourceIndexes.map((index) => row[index] ?? [])) : undefined;
}

/** Appends rows to table, without the header rows that they repeat. */
function appendRows(table: TableBlock, rows: Cell[][]): void {
    const getRowText = (row: Cell[] | undefined): string | undefined => row?.map(getPlainText).join("\t");
    const firstNewIndex = rows.findIndex((row, index) => getRowText(row) !== getRowText(table.rows[index]));
    table.rows.push(...rows.slice(Math.max(firstNewIndex, 0)));
}

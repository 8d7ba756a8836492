import { type FlowBlock, joinBlockTexts, type PageBreak } from "../flow/flow-block";

/** A table as rows of cells of blocks, before its cells are reduced to text. */
export type CellBlocks = FlowBlock[][][];

/** Reduces a table's cells to text. A table of one cell is only a frame, and gives its blocks instead. */
export function createTableBlocks(rows: CellBlocks): FlowBlock[] {
    if (rows.flat().length <= 1) {
        return rows.flat(2);
    }
    const leadingBreaks = getLeadingBreaks(rows[0]);
    return [
        {
            kind: "table",
            rows: rows.map((row) => row.map(joinBlockTexts)),
            footnotes: rows.flat(2).flatMap((block) => block.footnotes ?? []),
            leadingBreaks,
            trailingBreaks: Array(countRenderedBreaks(rows) - countRendered(leadingBreaks)).fill("rendered"),
        },
    ];
}

/** Word records a page break in every cell that it splits, and once more at the start of the next row. */
function countRenderedBreaks(rows: CellBlocks): number {
    let breakCount = 0;
    let isAfterSplitRow = false;
    for (const row of rows) {
        const leadingCount = countRendered(getLeadingBreaks(row));
        const rowCount = Math.max(0, ...row.map((cell) => countRendered(cell.flatMap(getBreaks))));
        breakCount += isAfterSplitRow ? rowCount - leadingCount : rowCount;
        isAfterSplitRow = rowCount > leadingCount;
    }
    return breakCount;
}

function getLeadingBreaks(row: FlowBlock[][]): PageBreak[] {
    return row.flat()[0]?.leadingBreaks ?? [];
}

function getBreaks({ leadingBreaks = [], trailingBreaks = [] }: FlowBlock): PageBreak[] {
    return [...leadingBreaks, ...trailingBreaks];
}

function countRendered(breaks: PageBreak[]): number {
    return breaks.filter((pageBreak) => pageBreak === "rendered").length;
}

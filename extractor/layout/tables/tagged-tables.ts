import { getBounds } from "../geometry";
import type { TextSpan } from "../layout-page";

/** Pads the rows that merged cells shorten, so that each cell stands in the first column that its text reaches. */
export function alignTaggedRows(rows: TextSpan[][][]): TextSpan[][][] {
    const columnCount = Math.max(...rows.map((row) => row.length));
    const fullRows = rows.filter((row) => row.length === columnCount);
    const columns = fullRows[0].map((_, index) => getBounds(fullRows.flatMap((row) => row[index])));
    return rows.map((row) => {
        const aligned: TextSpan[][] = [];
        row.forEach((spans, index) => {
            const lastPossibleIndex = columnCount - (row.length - index);
            const { left } = getBounds(spans);
            while (
                spans.length > 0 &&
                aligned.length < lastPossibleIndex &&
                columns[aligned.length].right < left &&
                row.length > 1
            ) {
                aligned.push([]);
            }
            aligned.push(spans);
        });
        return aligned;
    });
}

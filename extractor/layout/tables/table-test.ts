import { getPlainText, type Table } from "../blocks";
import { countMatches, getLast, getShare } from "../collections";
import { endsWithLeader, hasMathSymbol, isNumericValue, isPageNumber } from "../text/text-patterns";
import { isMarkerOnly } from "../text/list-markers";
import { getFilledShare } from "./table-cells";

const MIN_FILLED_CELL_SHARE = 0.55;
const MIN_LABEL_SHARE = 0.7;
const MAX_FORMULA_ROW_SHARE = 0.4;
const MIN_TWO_COLUMN_ROW_COUNT = 3;
const EQUATION_NUMBER = /^\([\d.]+[a-z]?\)$/;

/** Returns whether aligned text is a table, and not a list, a table of contents, formulas or the labels of a chart. */
export function isPlausibleTable(table: Table, isRuled: boolean): boolean {
    const rows = table.rows.map((row) => row.map(getPlainText));
    const columnCount = rows[0].length;
    const fullRowCount = countMatches(rows, (row) => countMatches(row, (text) => text !== "") > 1);
    if (columnCount < 2 || fullRowCount < (columnCount === 2 && !isRuled ? MIN_TWO_COLUMN_ROW_COUNT : 2)) {
        return false;
    }
    if (getFilledShare(table) < MIN_FILLED_CELL_SHARE * (isRuled ? 0.7 : 1)) {
        return false;
    }
    return isRuled
        ? !isContents(rows)
        : !isList(rows) && !isContents(rows) && !isFormulaOrCode(table, rows) && hasWords(rows);
}

function isLabelColumn(rows: string[][], columnIndex: number, isLabel: (text: string) => boolean): boolean {
    return (
        getShare(
            rows.map((row) => row[columnIndex]).filter((text) => text !== ""),
            isLabel,
        ) >= MIN_LABEL_SHARE
    );
}

function isList(rows: string[][]): boolean {
    const isLabel = (text: string): boolean => isMarkerOnly(text) || /^\d{1,3}$/.test(text);
    return rows[0]
        .slice(0, -1)
        .every((_, index) => isLabelColumn(rows, index, rows[0].length === 2 ? isLabel : isMarkerOnly));
}

/** A table of contents has titles, perhaps numbered, and then page numbers that never decrease. */
function isContents(rows: string[][]): boolean {
    const lastTexts = rows.map(getLast).filter((text) => text !== "");
    if (
        getShare(rows, (row) => endsWithLeader(row.join(" ").trim())) >= MIN_LABEL_SHARE &&
        !isNumericValue(rows[0].at(-2) ?? "")
    ) {
        return true;
    }
    const pageNumbers = lastTexts.map(Number).filter(Number.isInteger);
    const isAscending = getShare(pageNumbers, (value, index) => index === 0 || value >= pageNumbers[index - 1]) >= 0.9;
    const titleColumnIndex = rows[0].length - 2;
    return (
        rows[0].length <= 3 &&
        getShare(lastTexts, isPageNumber) >= MIN_LABEL_SHARE &&
        isAscending &&
        !isLabelColumn(rows, titleColumnIndex, isNumericValue)
    );
}

function isFormulaOrCode(table: Table, rows: string[][]): boolean {
    const isFormula = (row: string[]): boolean =>
        row.some((text) => hasMathSymbol(text) || (EQUATION_NUMBER.test(text) && text.includes(".")));
    return (
        getShare(rows, isFormula) > MAX_FORMULA_ROW_SHARE ||
        (getShare(table.rows.flat(2), (line) => line.font.isMonospace) > 0.9 && !rows.flat().some(isNumericValue))
    );
}

/** The ticks and values of a chart have no word in their first row or column. */
function hasWords(rows: string[][]): boolean {
    const isWord = (text: string): boolean => /\p{L}{2}|\p{Lo}/u.test(text);
    return getShare(rows[0], isWord) >= 0.5 || getShare(rows, (row) => isWord(row[0])) >= 0.5;
}

import { getPlainText, type Table } from "../blocks";
import { countMatches, getLast, getShare } from "../collections";
import { endsWithLeader, hasMathSymbol, isNumericValue, isPageNumber, startsLowercase } from "../text/text-patterns";
import { isMarkerOnly } from "../text/list-markers";
import { getFilledShare } from "./table-cells";

const MIN_FILLED_SHARE = { ruled: 0.4, unruled: 0.55, numeric: 0.7, symbolic: 0.9 };
const MIN_LABEL_SHARE = 0.7;
const MAX_FORMULA_ROW_SHARE = 0.4;
const MIN_RECORD_COUNT = 2;
const MIN_UNRULED_PAIR_COUNT = 3;
const MIN_WORD_SHARE = 0.5;
const MIN_ASCENDING_SHARE = 0.9;
const HEADER_WORD = /\p{L}{2}|\p{Lo}/u;
const WORD_OR_QUANTITY = /\p{L}{3}|\p{Lo}|\d[.,]?\d/u;
const MIN_WORD_CELL_SHARE = 0.25;
const EQUATION_NUMBER = /^\(\d{1,2}\.\d{1,2}[a-z]?\)$/;
const PAGE_HEADER = /^(?:pages?|seite|p[aá]gina|pg?\.?|页码?|стр\.?)$/i;
const MAX_CONTENTS_COLUMN_COUNT = 3;
/** A larger number is more likely a year. */
const MAX_PAGE_NUMBER = 1500;
const MAX_JUSTIFIED_ROW_COUNT = 4;
const MAX_JUSTIFIED_PIECE_WORD_COUNT = 4;

/** Returns whether aligned text is a table, and not a list, a table of contents, formulas or the labels of a chart. */
export function isPlausibleTable(table: Table, isRuled: boolean): boolean {
    const rows = getCellTexts(table);
    const columnCount = rows[0].length;
    const recordCount = countMatches(rows, (row) => countMatches(row, (text) => text !== "") > 1);
    const minRecordCount =
        columnCount === 2 && !isRuled && table.rows.every(([cell]) => cell.length <= 1)
            ? MIN_UNRULED_PAIR_COUNT
            : MIN_RECORD_COUNT;
    const minFilledShare = isRuled ? MIN_FILLED_SHARE.ruled : MIN_FILLED_SHARE.unruled;
    if (recordCount < minRecordCount || getFilledShare(table) < minFilledShare || isContents(rows)) {
        return false;
    }
    if (isRuled) {
        return (hasWordHeaders(rows) && hasWords(rows)) || getFilledShare(table) >= MIN_FILLED_SHARE.symbolic;
    }
    const isOtherText = isList(rows) || isFormulas(rows) || isJustifiedText(rows) || isCode(table, rows);
    return hasWordHeaders(rows) && hasWords(rows) && !isOtherText;
}

/** Returns whether table has gaps and no row or column of labels, like the value labels of a chart. */
export function isChartLike(table: Table): boolean {
    const rows = getCellTexts(table);
    const filledShare = getFilledShare(table);
    return (
        (filledShare < MIN_FILLED_SHARE.numeric && !hasWordHeaders(rows)) ||
        (filledShare < MIN_FILLED_SHARE.symbolic && !hasWords(rows))
    );
}

function getCellTexts(table: Table): string[][] {
    return table.rows.map((row) => row.map(getPlainText));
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
    const header = getLast(rows[0]);
    if (header !== "" && !isPageNumber(header) && !PAGE_HEADER.test(header)) {
        return false;
    }
    const pageNumbers = lastTexts.map(Number).filter(Number.isInteger);
    const isAscending =
        getShare(pageNumbers, (value, index) => index === 0 || value >= pageNumbers[index - 1]) >= MIN_ASCENDING_SHARE;
    const titleColumnIndex = rows[0].length - 2;
    return (
        rows[0].length <= MAX_CONTENTS_COLUMN_COUNT &&
        pageNumbers.every((value) => value <= MAX_PAGE_NUMBER) &&
        getShare(lastTexts, isPageNumber) >= MIN_LABEL_SHARE &&
        isAscending &&
        !isLabelColumn(rows, titleColumnIndex, isNumericValue)
    );
}

function isFormulas(rows: string[][]): boolean {
    const isFormula = (row: string[]): boolean => row.some((text) => hasMathSymbol(text) || EQUATION_NUMBER.test(text));
    return getShare(rows, isFormula) > MAX_FORMULA_ROW_SHARE;
}

/** The stretched spaces of a narrow justified column can line up over a few lines, in the middle of a sentence. */
function isJustifiedText(rows: string[][]): boolean {
    const texts = rows.flat().filter((text) => text !== "");
    return (
        rows.length <= MAX_JUSTIFIED_ROW_COUNT &&
        texts.every((text) => text.split(" ").length <= MAX_JUSTIFIED_PIECE_WORD_COUNT) &&
        rows[0].some(startsLowercase) &&
        getShare(texts, startsLowercase) >= MIN_WORD_SHARE
    );
}

function isCode(table: Table, rows: string[][]): boolean {
    return table.rows.flat(2).every((line) => line.font.isMonospace) && !rows.flat().some(isNumericValue);
}

/** Returns whether at least half of the first row or of any column is words. */
function hasWordHeaders(rows: string[][]): boolean {
    const isWord = (text: string): boolean => HEADER_WORD.test(text);
    return (
        getShare(rows[0], isWord) >= MIN_WORD_SHARE ||
        rows[0].some((_, index) => getShare(rows, (row) => isWord(row[index])) > MIN_WORD_SHARE)
    );
}

/** Returns whether enough cells hold more than the single letters and digits of a diagram or a matrix. */
function hasWords(rows: string[][]): boolean {
    return (
        getShare(
            rows.flat().filter((text) => text !== ""),
            (text) => WORD_OR_QUANTITY.test(text),
        ) >= MIN_WORD_CELL_SHARE
    );
}

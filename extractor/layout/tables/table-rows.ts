import { countMatches, getLast, getQuantile, getShare, splitIntoRuns } from "../collections";
import type { TextSpan } from "../layout-page";
import type { Line } from "../page/lines";
import { isNumericValue, startsLowercase } from "../text/text-patterns";

/** One line of a table, with its spans by column. */
export interface TableLine {
    line: Line;
    cells: TextSpan[][];
}

/** A line that overlaps the one above belongs to a vertically centered cell of the same row. */
const MAX_OVERLAPPING_PITCH_EM = 0.9;
const MAX_WRAPPED_PITCH_EM = 1.7;
/** Rows are padded when the wider baseline distances exceed the narrowest by this ratio. */
const MIN_ROW_PADDING_RATIO = 1.2;
const MAX_TIGHT_PITCH_EM = 1.35;

/** Groups tableLines that no ruling separates into rows, keeping the lines of a wrapped cell together. */
export function groupIntoRows(tableLines: readonly TableLine[]): TableLine[][] {
    const pitches = tableLines.slice(1).map((tableLine, index) => getPitchEm(tableLines[index], tableLine));
    const rowPitch = getQuantile(
        pitches.filter((_, index) => isFull(tableLines[index + 1]) && hasText(tableLines[index + 1].cells[0])),
        0.5,
    );
    return splitIntoRuns(tableLines, (tableLine, row) => {
        const pitch = getPitchEm(getLast(row), tableLine);
        if (pitch < MAX_OVERLAPPING_PITCH_EM) {
            return false;
        }
        if (pitch > MAX_WRAPPED_PITCH_EM || stacksNumbers(tableLine, row)) {
            return true;
        }
        const isTight = pitch <= MAX_TIGHT_PITCH_EM && pitch * MIN_ROW_PADDING_RATIO <= rowPitch;
        return !isTight && !continuesCells(tableLine);
    });
}

/** Concatenates the spans of tableLines by column. */
export function mergeTableLines(tableLines: readonly TableLine[]): TextSpan[][] {
    return tableLines[0].cells.map((_, columnIndex) => tableLines.flatMap(({ cells }) => cells[columnIndex]));
}

/** Returns whether band is the body of a table that has no rulings between its rows. */
export function holdsSeveralRows(band: TableLine[]): boolean {
    const isRecord = (tableLine: TableLine, index: number): boolean =>
        countMatches(tableLine.cells, (spans) => spans.length > 0) > 1 &&
        stacksNumbers(tableLine, band.slice(0, index));
    return countMatches(band, isRecord) >= Math.max(1, (band.length - 1) * 0.6);
}

/** Returns whether tableLine has a number below a number of row, which one cell would not hold. */
function stacksNumbers(tableLine: TableLine, row: readonly TableLine[]): boolean {
    return tableLine.cells.some(
        (spans, index) => isNumericCell(spans) && row.some(({ cells }) => isNumericCell(cells[index])),
    );
}

function continuesCells({ cells }: TableLine): boolean {
    const filledCells = cells.filter(hasText);
    const continuesText = (spans: TextSpan[]): boolean =>
        startsLowercase(spans[0].text) || spans[0].text.startsWith("(");
    if (!hasText(cells[0])) {
        return filledCells.length === 1 || filledCells.some(continuesText) || filledCells.length < cells.length - 1;
    }
    return filledCells.every(continuesText) && filledCells.length < cells.length;
}

function isFull({ cells }: TableLine): boolean {
    return getShare(cells, hasText) > 0.5;
}

function hasText(spans: TextSpan[]): boolean {
    return spans.length > 0;
}

function isNumericCell(spans: TextSpan[]): boolean {
    return hasText(spans) && isNumericValue(spans.map((span) => span.text).join(""));
}

function getPitchEm(upper: TableLine, lower: TableLine): number {
    return (lower.line.baseline - upper.line.baseline) / lower.line.fontSize;
}

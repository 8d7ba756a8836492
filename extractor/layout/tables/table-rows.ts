import { countMatches, getLast, getMedian, getShare, splitIntoRuns } from "../collections";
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
const MIN_RECORD_SHARE = 0.6;
const MIN_BODY_LINE_COUNT = 4;
const MIN_SOURCE_BREAK_COUNT = 2;
const MAX_CELL_PITCH_EM = 2.6;

/** Groups tableLines that no ruling separates into rows, keeping the lines of a wrapped cell together. */
export function groupIntoRows(tableLines: readonly TableLine[]): TableLine[][] {
    const pitches = tableLines.slice(1).map((tableLine, index) => getPitchEm(tableLines[index], tableLine));
    const rowPitch = getMedian(
        pitches.filter((_, index) => isFull(tableLines[index + 1]) && hasText(tableLines[index + 1].cells[0])),
    );
    const isSourceBreak = findSourceBreaks(tableLines);
    const breakCount = countMatches(isSourceBreak, Boolean);
    const isWrittenByCell = breakCount >= MIN_SOURCE_BREAK_COUNT && breakCount < tableLines.length - 1;
    return splitIntoRuns(tableLines, (tableLine, row, index) => {
        const pitch = getPitchEm(getLast(row), tableLine);
        if (isWrittenByCell && pitch <= MAX_CELL_PITCH_EM && !stacksNumbers(tableLine, row)) {
            return isSourceBreak[index] && !wrapsLastCell(tableLine, row);
        }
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

/** Returns whether band, one of the bands that rulings separate, is several rows that have no rulings between them. */
export function holdsSeveralRows(band: TableLine[], bands: TableLine[][]): boolean {
    const isNumericRecord = (tableLine: TableLine, index: number): boolean =>
        countMatches(tableLine.cells, hasText) > 1 && stacksNumbers(tableLine, band.slice(0, index));
    if (countMatches(band, isNumericRecord) >= Math.max(1, (band.length - 1) * MIN_RECORD_SHARE)) {
        return true;
    }
    const isWholeBody =
        band !== bands[0] && band.length >= MIN_BODY_LINE_COUNT && band.length > bands.flat().length / 2;
    return (
        isWholeBody &&
        band[0].cells.length > 2 &&
        getShare(band, ({ cells }) => cells.every(hasText)) >= MIN_RECORD_SHARE
    );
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

/**
 * Returns for each line whether the source finishes all lines above it first, as it does between rows written cell by
 * cell.
 */
function findSourceBreaks(tableLines: readonly TableLine[]): boolean[] {
    // Note references are often added after all other text.
    const isPlacedInOrder = (span: TextSpan): boolean => span.text.length > 1;
    const indexes = tableLines.map(({ line }) => line.spans.filter(isPlacedInOrder).map((span) => span.sourceIndex));
    const minIndexesFrom = indexes.map((lineIndexes) => Math.min(...lineIndexes));
    for (let index = indexes.length - 2; index >= 0; index--) {
        minIndexesFrom[index] = Math.min(minIndexesFrom[index], minIndexesFrom[index + 1]);
    }
    let maxIndexAbove = -Infinity;
    return indexes.map((lineIndexes, index) => {
        const isBreak = index > 0 && maxIndexAbove < minIndexesFrom[index];
        maxIndexAbove = Math.max(maxIndexAbove, ...lineIndexes);
        return isBreak;
    });
}

/**
 * Returns whether tableLine only has text below the last cell of row, which the source order cannot tell from a new
 * row.
 */
function wrapsLastCell(tableLine: TableLine, row: TableLine[]): boolean {
    const columnIndex = tableLine.cells.findIndex(hasText);
    return columnIndex > 0 && [...row, tableLine].every(({ cells }) => !cells.slice(columnIndex + 1).some(hasText));
}

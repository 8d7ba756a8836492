/** A line that only draws a table's border: `+---+---+`, `|:--|--:|`, `-----  -----`. */
const BORDER_LINE = /^[\s|+:\u2500-\u257f]*[-=\u2500-\u257f]{2}[-=\s|+:\u2500-\u257f]*$/;
const MIN_ROW_COUNT = 2;
/** Wrapped prose with two spaces after a full stop can line up by chance on two lines, but hardly on three. */
const MIN_ALIGNED_ROW_COUNT = 3;
const MIN_GUTTER_WIDTH = 2;
const MAX_ALIGNED_LINE_LENGTH = 400;
/** A first cell such as "1." or "-" makes the line a list item with a tab or spaces after its marker. */
const MARKER_CELL = /^(\W|\(?\w{1,4}[.)]|\d+(\.\d+)+\.?)$/;

export interface TextTable {
    rows: string[][];
    lineCount: number;
}

type SplitCells = (lines: string[]) => string[][];

const TABLE_STYLES: { rowPattern: RegExp; splitCells: SplitCells; minRowCount: number }[] = [
    { rowPattern: /[|│║]/, splitCells: (lines) => lines.map(splitAtBars), minRowCount: MIN_ROW_COUNT },
    { rowPattern: /\S *\t+ *\S/, splitCells: splitAtTabs, minRowCount: MIN_ROW_COUNT },
    { rowPattern: /\S {2,}\S/, splitCells: splitAtGutters, minRowCount: MIN_ALIGNED_ROW_COUNT },
];

/** Returns the number of consecutive lines from `start` that could be table rows or borders. */
export function countTableLikeLines(lines: string[], start: number): number {
    return Math.max(...TABLE_STYLES.map(({ rowPattern }) => takeTableLines(lines, start, rowPattern).length));
}

/** Reads a table that starts at line `start`, with cells separated by bars, by tabs, or by aligned runs of spaces. */
export function readTable(lines: string[], start: number): TextTable | undefined {
    for (const { rowPattern, splitCells, minRowCount } of TABLE_STYLES) {
        const tableLines = takeTableLines(lines, start, rowPattern);
        const rowLines = tableLines.filter((line) => !isBorderLine(line));
        if (rowLines.length < (rowLines.length < tableLines.length ? MIN_ROW_COUNT : minRowCount)) {
            continue;
        }
        const rows = splitCells(rowLines).map((row) => row.map((cell) => cell.trim()));
        const isList = rows.every((row) => row.length === 2 && (row[0] === "" || MARKER_CELL.test(row[0])));
        if (rows.every((row) => row.length > 1) && !isList) {
            return { rows, lineCount: tableLines.length };
        }
    }
    return undefined;
}

function isBorderLine(line: string): boolean {
    return line.length <= MAX_ALIGNED_LINE_LENGTH && !/[\p{L}\p{N}]/u.test(line) && BORDER_LINE.test(line);
}

function takeTableLines(lines: string[], start: number, rowPattern: RegExp): string[] {
    let end = start;
    while (end < lines.length && (rowPattern.test(lines[end]) || isBorderLine(lines[end]))) {
        end += 1;
    }
    return lines.slice(start, end);
}

function splitAtBars(line: string): string[] {
    return line
        .trim()
        .replace(/^[|│║]|[|│║]$/g, "")
        .split(/[|│║]/);
}

/** A spreadsheet writes one tab for each cell; a typist presses Tab until the columns line up. */
function splitAtTabs(lines: string[]): string[][] {
    const typedRows = lines.map((line) => line.trim().split(/\t+/));
    const isRectangular = typedRows.every((row) => row.length === typedRows[0].length);
    return isRectangular ? typedRows : lines.map((line) => line.split("\t"));
}

/** Splits at the runs of character positions that are blank in every line. */
function splitAtGutters(lines: string[]): string[][] {
    const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
    if (width > MAX_ALIGNED_LINE_LENGTH) {
        return [[]];
    }
    const isBlank = (position: number): boolean => lines.every((line) => (line[position] ?? " ") === " ");
    const occupancy = Array.from({ length: width }, (_, position) => (isBlank(position) ? " " : "x")).join("");
    const columns = [...occupancy.matchAll(new RegExp(`x+( {1,${MIN_GUTTER_WIDTH - 1}}x+)*`, "g"))];
    return lines.map((line) => columns.map((column) => line.slice(column.index, column.index + column[0].length)));
}

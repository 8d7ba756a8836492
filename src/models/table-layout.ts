export interface TableLayout {
    /** At text scale 1. */
    columnWidths: number[];
    /** Whether the table is wider than the screen and so scrolls sideways. */
    isWide: boolean;
}

const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 22;
const MAX_COLUMN_WIDTH = 220;
/** Keeps a column within the screen at large text sizes. */
const MAX_COLUMN_SHARE = 0.85;
/** Below this width, a column of sentences wraps into a strip too narrow to read. */
const MIN_TEXT_COLUMN_WIDTH = 112;
/** A longer word, such as a web address, may break, so that two columns always fit a phone. */
const MAX_UNBROKEN_WORD_WIDTH = 136;
const SAMPLE_ROW_COUNT = 200;

// Han, kana and Hangul are twice as wide as Latin letters, and lines may break between them.
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/g;

function estimateWidth(text: string): number {
    const characterCount = text.replace(FULL_WIDTH_PATTERN, "mm").length;
    return Math.min(characterCount * CHARACTER_WIDTH + CELL_PADDING, MAX_COLUMN_WIDTH);
}

function measureColumn(cells: string[]): { minimum: number; preferred: number; textLength: number } {
    const preferred = Math.max(...cells.map(estimateWidth));
    const words = cells.flatMap((cell) => cell.replace(FULL_WIDTH_PATTERN, " ").split(/[\s-]+/));
    const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest), "");
    const readableWidth = Math.min(preferred / 2, MIN_TEXT_COLUMN_WIDTH);
    const wordWidth = Math.min(estimateWidth(longestWord), MAX_UNBROKEN_WORD_WIDTH);
    return { minimum: Math.max(wordWidth, readableWidth), preferred, textLength: cells.join(" ").length + 1 };
}

function sumValues(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** Fits the columns into `contentWidth` if no ordinary word has to break; otherwise gives each the width that its text wants. */
export function computeTableLayout(tableCells: string[][], contentWidth: number): TableLayout {
    const sampleRows = tableCells.slice(0, SAMPLE_ROW_COUNT);
    const columns = (sampleRows[0] ?? []).map((_, index) => measureColumn(sampleRows.map((row) => row[index] ?? "")));
    const spareWidth = contentWidth - sumValues(columns.map((column) => column.minimum));
    if (spareWidth < 0) {
        return {
            columnWidths: columns.map((column) => Math.min(column.preferred, contentWidth * MAX_COLUMN_SHARE)),
            isWide: true,
        };
    }
    const totalTextLength = sumValues(columns.map((column) => column.textLength));
    return {
        columnWidths: columns.map(({ minimum, textLength }) => minimum + (spareWidth * textLength) / totalTextLength),
        isWide: false,
    };
}

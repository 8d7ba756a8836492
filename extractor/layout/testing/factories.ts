import { type Block, createTextBlock, getPlainText, type Table, type TextRole } from "../blocks";
import { ASCENT_EM, DESCENT_EM, type Font, type LayoutPage, type TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines } from "../page/lines";
import { createTable } from "../tables/table-cells";

export const REGULAR: Font = { isBold: false, isItalic: false, isMonospace: false };
export const BOLD: Font = { ...REGULAR, isBold: true };
export const BODY = { fontSize: 10, font: REGULAR };

/** 40 characters, so 200 points wide at the default size. */
export const FULL_LINE = "the tenant pays the rent to the landlord";

/** Creates a span whose characters are half an em wide. */
export function createSpan(text: string, left: number, baseline: number, overrides: Partial<TextSpan> = {}): TextSpan {
    const { fontSize = 10 } = overrides;
    const right = left + (text.length * fontSize) / 2;
    const [top, bottom] = [baseline - fontSize * ASCENT_EM, baseline + fontSize * DESCENT_EM];
    return { text, left, right, top, bottom, baseline, fontSize, font: REGULAR, sourceIndex: 0, ...overrides };
}

/** Creates one span for each of texts, 12 points apart from top to bottom. */
export function createColumn(texts: string[], left = 50, baseline = 200, overrides: Partial<TextSpan> = {}) {
    return texts.map((text, index) => createSpan(text, left, baseline + index * 12, overrides));
}

/** Creates the spans of rows, 20 points apart, in columns that start at x = 55, 155 and so on. */
export function createRows(rows: string[][], baseline = 214) {
    return rows.flatMap((row, rowIndex) =>
        row.flatMap((text, index) => (text ? [createSpan(text, 55 + index * 100, baseline + rowIndex * 20)] : [])),
    );
}

export function createHorizontal(y: number, left: number, right: number) {
    return { left, right, top: y, bottom: y };
}

export function createVertical(x: number, top: number, bottom: number) {
    return { left: x, right: x, top, bottom };
}

/** Creates the rulings around the cells of createRows. */
export function createGrid(rowCount: number, columnCount: number) {
    return [
        ...Array.from({ length: rowCount + 1 }, (_, index) =>
            createHorizontal(200 + index * 20, 50, 50 + columnCount * 100),
        ),
        ...Array.from({ length: columnCount + 1 }, (_, index) =>
            createVertical(50 + index * 100, 200, 200 + rowCount * 20),
        ),
    ];
}

/** Creates a page of 600 by 800 points whose source order is the order of spans. */
export function createPage(spans: TextSpan[], overrides: Partial<LayoutPage> = {}): LayoutPage {
    const orderedSpans = spans.map((span, sourceIndex) => ({ ...span, sourceIndex }));
    return {
        pageNumber: 1,
        width: 600,
        height: 800,
        spans: orderedSpans,
        rulings: [],
        shapes: [],
        taggedElements: [],
        isRecognized: false,
        ...overrides,
    };
}

export function createFragments(spans: TextSpan[]) {
    return buildFragments(createPage(spans).spans);
}

export function createLines(spans: TextSpan[]) {
    return groupIntoLines(createFragments(spans));
}

export function createBlock(spans: TextSpan[], role: TextRole = "paragraph", pageNumber = 1) {
    return createTextBlock(createLines(spans), role, pageNumber, { left: 50, right: 250, top: 0, bottom: 800 });
}

export function createTableBlock(rows: string[][], pageNumber: number): Block {
    const spanRows = rows.map((row) => row.map((text, index) => [createSpan(text, 55 + index * 100, 200)]));
    return { ...createTable(spanRows), left: 50, right: 250, pageNumber };
}

export function getCellTexts(table: Table) {
    return table.rows.map((row) => row.map(getPlainText));
}

/** Returns the text of each text block and the cell texts of each table. */
export function getContents(blocks: Block[]) {
    return blocks.map((block) => (block.kind === "table" ? getCellTexts(block) : getPlainText(block.lines)));
}

import { html, type Markup } from "./markup.js";
import { getTextDirection, type TextStyle } from "./text-style.js";

/** Widths in characters of the table's full type size. */
const PORTRAIT_WIDTH = 85;
const LANDSCAPE_WIDTH = 130;
const CELL_PADDING_WIDTH = 2.5;
const MIN_COLUMN_WIDTH = 2;
/** A longer word, such as a web address, is broken rather than given room. */
const MAX_WORD_WIDTH = 25;

const MIN_TYPE_SCALE = 0.7;

/** A run of characters in which a line cannot break. */
const WORD = /[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const NO_LETTERS = /^\P{L}*$/u;

/** Renders a table whose first row repeats on each page. A wide one gets smaller type, then a landscape page. */
export function renderTable(rows: string[][], style: TextStyle): Markup {
    const [header = [], ...body] = rows;
    const minWidth = estimateMinWidth(rows);
    const isWide = PORTRAIT_WIDTH / minWidth < MIN_TYPE_SCALE;
    const scale = Math.min(1, (isWide ? LANDSCAPE_WIDTH : PORTRAIT_WIDTH) / minWidth);
    const numericColumns = header.map((_cell, column) => isNumericColumn(body.map((row) => row[column] ?? "")));

    const renderCell = (tag: "th" | "td", text: string, column: number): Markup => {
        const direction = NO_LETTERS.test(text) ? "ltr" : getTextDirection(text, style);
        const hasLongWord = getLongestWordWidth(text) > MAX_WORD_WIDTH;
        const className = [numericColumns[column] && "numeric ", hasLongWord && "long-word"];
        return html`<${tag} dir="${direction}" class="${className}">${text}</${tag}>`;
    };
    const renderRow = (tag: "th" | "td", cells: string[]): Markup =>
        html`<tr>
            ${cells.map((text, column) => renderCell(tag, text, column))}
        </tr>`;

    const className = [isWide && "wide ", scale < MIN_TYPE_SCALE && "crowded"];
    return html`<table class="${className}" style="--scale: ${Math.max(scale, MIN_TYPE_SCALE)}">
        <thead>
            ${renderRow("th", header)}
        </thead>
        ${body.map((cells) => renderRow("td", cells))}
    </table>`;
}

function isNumericColumn(cells: string[]): boolean {
    return cells.some((text) => /\p{N}/u.test(text)) && cells.every((text) => NO_LETTERS.test(text));
}

/** Returns the width that the table needs if every column is as narrow as its longest word. */
function estimateMinWidth(rows: string[][]): number {
    const widths: number[] = [];
    for (const row of rows) {
        for (const [column, text] of row.entries()) {
            widths[column] = Math.max(widths[column] ?? MIN_COLUMN_WIDTH, getLongestWordWidth(text));
        }
    }
    return widths.reduce((total, width) => total + Math.min(width, MAX_WORD_WIDTH) + CELL_PADDING_WIDTH, 0);
}

function getLongestWordWidth(text: string): number {
    return [...text.matchAll(WORD)].reduce((width, [word]) => Math.max(width, word.length), 0);
}

import { html, type Markup } from "./markup.js";
import { getTextDirection, type TextStyle } from "./text-style.js";

/** How many characters fit across the page at the table's full type size, and what a cell's padding takes of them. */
const LINE_CHARACTER_COUNT = 85;
const PADDING_CHARACTER_COUNT = 2.5;
const MIN_SCALE = 0.7;

/** A run of characters in which a line cannot break. */
const UNBREAKABLE_RUN =
    /[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const NUMBER = /^[\p{N}\p{P}\p{S}\s]*$/u;

/** Renders a table whose first row repeats on each page. A wide one gets smaller type, then breaks its words. */
export function renderTable(rows: string[][], style: TextStyle): Markup {
    const [header = [], ...body] = rows;
    const numericColumns = header.map((_cell, column) => body.every((row) => NUMBER.test(row[column] ?? "")));
    const scale = Math.min(1, LINE_CHARACTER_COUNT / estimateMinWidth(rows));
    const renderAttributes = (cell: string, column: number): Markup =>
        html`dir="${NUMBER.test(cell) ? "ltr" : getTextDirection(cell, style)}"
        class="${body.length > 0 && numericColumns[column] ? "numeric" : "text"}"`;

    // prettier-ignore
    return html`<table class="${scale < MIN_SCALE && "crowded"}" style="--scale: ${Math.max(scale, MIN_SCALE)}">
        <thead><tr>${header.map((cell, column) => html`<th ${renderAttributes(cell, column)}>${cell}</th>`)}</tr></thead>
        <tbody>${body.map((row) => html`
            <tr>${row.map((cell, column) => html`<td ${renderAttributes(cell, column)}>${cell}</td>`)}</tr>`)}
        </tbody>
    </table>`;
}

/** Returns the characters that the table needs across, if every column is as narrow as its longest word. */
function estimateMinWidth(rows: string[][]): number {
    const widths: number[] = [];
    for (const row of rows) {
        for (const [column, cell] of row.entries()) {
            const runs = cell.match(UNBREAKABLE_RUN) ?? [];
            widths[column] = runs.reduce((width, run) => Math.max(width, run.length), widths[column] ?? 2);
        }
    }
    return widths.reduce((total, width) => total + width + PADDING_CHARACTER_COUNT, 0);
}

import type { Section } from "../documents/schemas.js";
import { html, type Markup } from "./markup.js";
import { renderTable } from "./table-html.js";
import { getTextDirection, type TextStyle } from "./text-style.js";

const BULLET = "•";
const MAX_LIST_DEPTH = 5;
const MAX_HEADING_LEVEL = 6;

export type SectionBody = Pick<Section, "kind" | "level" | "marker" | "text" | "tableCells">;

/** Renders a heading, paragraph, list item or table; `suffix` follows the text on its last line. */
export function renderSection(section: SectionBody, style: TextStyle, suffix?: Markup): Markup {
    const { kind, level = 1, text, tableCells } = section;
    if (tableCells) {
        return renderTable(tableCells, style);
    }
    const marker = section.marker ?? (kind === "list" && BULLET);
    const depth = kind === "list" ? Math.min(level - 1, MAX_LIST_DEPTH) : 0;
    // The PDF's title is its only heading of level 1.
    const role = kind === "heading" && html`role="heading" aria-level="${Math.min(level + 1, MAX_HEADING_LEVEL)}"`;

    // prettier-ignore
    return html`<div class="block" style="--depth: ${depth}" ${role}>
        ${marker && html`<span class="marker">${marker} </span>`}
        <p class="text" dir="${getTextDirection(text, style)}">${text}${suffix}</p>
    </div>`;
}

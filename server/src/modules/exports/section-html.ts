import type { Section } from "../documents/schemas.js";
import { html, type Markup } from "./markup.js";
import { renderTable } from "./table-html.js";
import { getTextDirection, type TextStyle } from "./text-style.js";

const BULLET = "•";
const MAX_LIST_DEPTH = 4;
const MAX_HEADING_LEVEL = 6;

/** Hanging indents in em, in three steps so that the items of one list align. */
const BULLET_INDENT = 1.2;
const ITEM_LABEL_INDENT = 2.2;
const CLAUSE_NUMBER_INDENT = 3;
const CLAUSE_NUMBER = /\p{Nd}\.\p{Nd}|\s/u;

type SectionBody = Pick<Section, "kind" | "level" | "marker" | "text" | "tableCells">;

interface Additions {
    /** Follows the text on its last line. */
    suffix?: Markup;
    /** Stands under the text. */
    note?: Markup;
}

/** Renders a heading, paragraph, list item or table. */
export function renderSection(section: SectionBody, style: TextStyle, { suffix, note }: Additions = {}): Markup {
    const { kind, level = 1, text, tableCells } = section;
    if (tableCells) {
        return html`${renderTable(tableCells, style)}${note}`;
    }
    const marker = section.marker ?? (kind === "list" ? BULLET : "");
    const depth = kind === "list" ? Math.min(level - 1, MAX_LIST_DEPTH) : 0;
    const indent = marker && kind !== "heading" ? getHangingIndent(marker) : 0;
    // The PDF's title is its only heading of level 1.
    const role = kind === "heading" && html`role="heading" aria-level="${Math.min(level + 1, MAX_HEADING_LEVEL)}"`;

    return html`<div class="block" style="--depth: ${depth}; --hang: ${indent}em">
        <div ${role}>
            ${marker && html`<span class="marker">${marker}&nbsp;</span>`}
            <p class="text" dir="${getTextDirection(text, style)}">${text}${suffix}</p>
        </div>
        ${note}
    </div>`;
}

function getHangingIndent(marker: string): number {
    if (marker.length === 1) {
        return BULLET_INDENT;
    }
    return CLAUSE_NUMBER.test(marker) ? CLAUSE_NUMBER_INDENT : ITEM_LABEL_INDENT;
}

import { html, type Markup } from "./markup.js";
import { renderStyleAttributes, type TextStyle } from "./text-style.js";

/** A font is chosen for a letter and its marks together. */
const LETTER_WITH_MARKS = /\P{M}\p{M}{1,3}/gu;

/** Returns each character of `text`, and each combination of a letter with marks, once. */
export function getDistinctCharacters(text: string): string {
    return [...new Set(text), ...new Set(text.match(LETTER_WITH_MARKS))].join(" ");
}

/**
 * Renders `characters` in every font and weight of `style`. Chromium lays a page out again for each font file that
 * arrives, so the fonts load for this short block while the rows are hidden, and the rows are laid out only to print.
 */
export function renderFontProbe(characters: string, style: TextStyle): Markup {
    const weights = html`${characters}<b>${characters}</b>`;
    return html`<div class="font-probe" ${renderStyleAttributes(style)}>
        <p>${weights}</p>
        <p class="label">${weights}</p>
    </div>`;
}

import { type Font, getScriptFont, listFallbackFonts, readFontFaces, SANS_FONT, SERIF_FONT } from "./fonts.js";

const PRIMARY = "#0b6e5a";
const PRIMARY_CONTAINER = "#e0f2ec";
const FOREGROUND = "#14201c";
const SECONDARY = "#55635e";
const DIVIDER = "#dde5e1";
const WARNING = "#8a5a00";

const LAYOUT_RULES = `
@page {
    size: A4;
    margin: 22mm 8mm 24mm;
    @bottom-center { content: counter(page) " / " counter(pages); font: 8pt "${SANS_FONT.family}"; color: ${SECONDARY}; }
}
* { box-sizing: border-box; margin: 0; }
/* The side margins belong to the body, because Chromium clips the page references at the page's margin. */
body { margin: 0 17mm; font-size: 10.5pt; color: ${FOREGROUND}; overflow-wrap: break-word; orphans: 2; widows: 2; }
body.bilingual { margin: 0 11mm; font-size: 9.5pt; }
[data-script] { font-family: var(--reading-fonts); line-height: var(--line-height); }
[data-script="Kore"] { word-break: keep-all; }
[data-script="Jpan"] { line-break: strict; }
.label { font: 8pt / 1.5 var(--label-fonts); color: ${SECONDARY}; }
.caption { font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
.text, th, td { white-space: pre-line; }
.text, .label, .title { text-align: -webkit-match-parent; }

header { margin-bottom: 18pt; padding-bottom: 12pt; border-bottom: 1.25pt solid ${PRIMARY}; }
header .caption { color: ${PRIMARY}; }
.title { margin: 4pt 0 6pt; font-size: 22pt; font-weight: 600; line-height: calc(var(--line-height) - 0.3); }

.row { position: relative; margin-top: 0.7em; }
.row.list + .row.list { margin-top: 0.35em; }
.row.heading { margin-top: 1.6em; break-inside: avoid; break-after: avoid; }
.row.heading + .row { margin-top: 0.5em; }
.row.table, .row.table + .row:not(.heading) { margin-top: 1.1em; }
.bilingual .row:not(.table) { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 8mm; }
.bilingual .row.table > * + * { margin-top: 0.7em; }
.original { color: ${SECONDARY}; }
.page-reference { position: absolute; top: 0.45em; inset-inline-start: calc(100% + 2mm); font-size: 6.5pt; white-space: nowrap; }
.key-points { margin-top: 18pt; }
.citation { padding: 1pt 4pt; border-radius: 4pt; font-size: 7.5pt; font-weight: 600; color: ${PRIMARY};
    background: ${PRIMARY_CONTAINER}; white-space: nowrap; }
.warning { margin-top: 2pt; color: ${WARNING}; break-before: avoid; }

.block { position: relative; margin-inline-start: calc(var(--depth) * 1.6em); }
.block:has(> .marker) { --hang: 1.6em; padding-inline-start: var(--hang); }
.marker { float: inline-start; min-width: var(--hang); margin-inline-start: calc(-1 * var(--hang));
    padding-inline-end: 0.45em; color: ${PRIMARY}; }
.heading .block { font-size: 1em; font-weight: 600; line-height: calc(var(--line-height) - 0.2); }
.heading .block[aria-level="2"] { font-size: 1.48em; }
.heading .block[aria-level="3"] { font-size: 1.24em; }
.heading .block[aria-level="4"] { font-size: 1.1em; }
.heading .block:has(> .marker) { --hang: 0em; }

table { width: 100%; border-collapse: collapse; font: calc(9pt * var(--scale)) / calc(var(--line-height) - 0.15) var(--label-fonts); }
table.crowded { overflow-wrap: anywhere; }
tr { break-inside: avoid; }
th, td { padding: 0.45em 0.65em; border-bottom: 0.5pt solid ${DIVIDER}; text-align: start; vertical-align: top; }
th { font-weight: 600; background: ${PRIMARY_CONTAINER}; border-bottom: none; }
.original th { background: #f3f7f5; }
.numeric { text-align: right; font-variant-numeric: tabular-nums; }
`;

/** The other scripts stack marks above and below their letters, or fill the whole em square. */
const SERIF_LINE_HEIGHT = 1.5;
const TALL_LINE_HEIGHT = 1.8;

/** Returns the style sheet of a PDF that shows `text`, with a font stack for each `data-script` value in `scripts`. */
export async function buildStylesheet(text: string, scripts: string[]): Promise<string> {
    const fallbackFonts = listFallbackFonts(text);
    const scriptFonts = scripts.map(getScriptFont).filter((font) => font !== undefined);
    const fontFaces = await Promise.all(
        [...new Set([SERIF_FONT, ...scriptFonts, ...fallbackFonts])].map(readFontFaces),
    );
    const scriptRules = scripts.map((script) => buildScriptRule(script, fallbackFonts));
    return [...fontFaces, ...scriptRules, LAYOUT_RULES].join("\n");
}

/** The script's own font comes first, as the same ideograph has different forms in Chinese and Japanese. */
function buildScriptRule(script: string, fallbackFonts: Font[]): string {
    const font = getScriptFont(script);
    const formatStack = (first: Font): string => [first, ...fallbackFonts].map(({ family }) => `"${family}"`).join();
    return `[data-script="${script}"] {
        --reading-fonts: ${formatStack(font ?? SERIF_FONT)};
        --label-fonts: ${formatStack(font ?? SANS_FONT)};
        --line-height: ${font ? TALL_LINE_HEIGHT : SERIF_LINE_HEIGHT};
    }`;
}

/** The page layout, in the colours of the app's light theme. */
export const PRINT_RULES = `
:root {
    --primary: #0b6e5a; --primary-container: #e0f2ec; --surface: #f3f7f5; --divider: #dde5e1;
    --foreground: #14201c; --secondary: #55635e; --warning: #8a5a00;
}
@page {
    size: A4;
    margin: 22mm 8mm 24mm;
    @bottom-center { content: counter(page) " / " counter(pages); font: 8pt var(--label-fonts); color: var(--secondary); }
}
@page landscape { size: A4 landscape; }
@media screen { .row { display: none !important; } }
@media print { .font-probe { display: none; } }

* { box-sizing: border-box; margin: 0; }
/* Most of the side margin belongs to the body, because Chromium clips whatever stands in the page's own margin. */
body { margin: 0 17mm; font-size: 10.5pt; color: var(--foreground); overflow-wrap: break-word; }
body.bilingual { margin: 0 11mm; font-size: 9.5pt; }
[data-script] { font-family: var(--reading-fonts); line-height: var(--line-height); }
:lang(ko) { word-break: keep-all; }
:lang(ja) { line-break: strict; }
.text, th, td { white-space: pre-line; }
/* Text in the other direction keeps its own word order, and the alignment of the page. */
.text, .title, th, td { text-align: -webkit-match-parent; }
.row:not(.heading) .text:is(:lang(ja), :lang(zh)) { text-align: justify; }
.label, .label > bdi { font-family: var(--label-fonts); line-height: 1.5; }
.label { font-size: 8pt; color: var(--secondary); }
.caption { font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }

header { margin-bottom: 18pt; padding-bottom: 12pt; border-bottom: 1.25pt solid var(--primary); }
header .caption { color: var(--primary); }
h1.title { margin: 4pt 0 6pt; font-size: 22pt; font-weight: 600; line-height: calc(var(--line-height) - 0.3); }

.row { position: relative; margin-top: 0.7em; }
.row.list + .row.list { margin-top: 0.35em; }
.row.heading { margin-top: 1.6em; break-inside: avoid; break-after: avoid; }
.row.heading + .row { margin-top: 0.5em; }
.row.table, .row.table + .row:not(.heading) { margin-top: 1.1em; }
.row:has(table.wide) { page: landscape; }
.bilingual .row:not(.table) { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 8mm; }
.bilingual .row.table > .original { margin-bottom: 0.7em; }
.original { color: var(--secondary); }
.page-reference {
    position: absolute; top: 0.5em; inset-inline-start: calc(100% + 2mm); font-size: 6.5pt; white-space: nowrap;
}
/* Positioned like the rows, so that its text comes between theirs when it is copied. */
.key-points { position: relative; margin-top: 18pt; }
.citation {
    padding: 1pt 4pt; border-radius: 4pt; font-size: 7.5pt; font-weight: 600; white-space: nowrap;
    color: var(--primary); background: var(--primary-container);
}
.warning { color: var(--warning); break-before: avoid; }

.block { margin-inline-start: calc(var(--depth) * 2.2em); padding-inline-start: var(--hang); }
.marker {
    float: inline-start; min-width: var(--hang); margin-inline-start: calc(-1 * var(--hang));
    padding-inline-end: 0.2em; color: var(--primary);
}
[role="heading"] { font-weight: 600; line-height: calc(var(--line-height) - 0.2); }
[aria-level="2"] { font-size: 1.48em; }
[aria-level="3"] { font-size: 1.24em; }
[aria-level="4"] { font-size: 1.1em; }

table {
    width: 100%; border-collapse: collapse;
    font: calc(9pt * var(--scale)) / calc(var(--line-height) - 0.15) var(--label-fonts);
}
tr { break-inside: avoid; }
th, td { padding: 0.45em 0.65em; vertical-align: top; }
th { font-weight: 600; background: var(--primary-container); }
td { border-bottom: 0.5pt solid var(--divider); }
.original th { background: var(--surface); }
.numeric { text-align: right; font-variant-numeric: tabular-nums; }
.long-word { min-width: 12em; overflow-wrap: anywhere; }
.crowded :is(th, td) { min-width: 0; padding-inline: 0.2em; overflow-wrap: anywhere; }
`;

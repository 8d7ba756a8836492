import { getLanguageName } from "../../languages.js";
import type { Section } from "../documents/schemas.js";
import type { ResultResponse, ResultSection, SectionWarning } from "../results/schemas.js";
import { isUntranslated } from "../results/warnings.js";
import { getDistinctCharacters, renderFontProbe } from "./font-probe.js";
import { getLabels, type Labels } from "./labels.js";
import { html, type Markup } from "./markup.js";
import type { PdfSource } from "./pdf-renderer.js";
import { renderSection } from "./section-html.js";
import { buildStylesheet } from "./stylesheet.js";
import { getTextDirection, getTextStyle, renderStyleAttributes, type TextStyle } from "./text-style.js";

export interface ExportContent {
    title: string;
    kind: ResultResponse["kind"];
    sourceLanguage: string | null;
    targetLanguage: string;
    createdAt: Date;
    sections: ResultSection[];
    /** The Document's own Sections, for a bilingual translation. */
    originalSections?: readonly Section[];
    locale?: string;
}

interface Layout extends ExportContent {
    labels: Labels;
    labelStyle: TextStyle;
    sourceStyle: TextStyle;
    targetStyle: TextStyle;
}

/** Lays out a translation or a summary for printing. */
export async function buildPdfSource(content: ExportContent): Promise<PdfSource> {
    const labels = getLabels(content.locale);
    const labelStyle = getTextStyle(labels.locale);
    const sourceStyle = getTextStyle(content.sourceLanguage);
    const targetStyle = getTextStyle(content.targetLanguage);
    const layout: Layout = { ...content, labels, labelStyle, sourceStyle, targetStyle };

    // The first column is the original's, so a bilingual page runs in the original's direction.
    const pageStyle = content.originalSections ? sourceStyle : targetStyle;

    const styles = [...new Map([labelStyle, sourceStyle, targetStyle].map((style) => [style.script, style])).values()];
    const header = renderHeader(layout);
    const rows = content.kind === "summary" ? renderSummary(layout) : renderTranslation(layout);
    const characters = getDistinctCharacters(html`${header}${rows}`.source);

    // The page numbers take their font from the root element.
    const { source } = html`<!doctype html>
        <html lang="${targetStyle.language}" data-script="${labelStyle.script}">
            <meta charset="utf-8" />
            <title>${content.title} – ${labels[content.kind]}</title>
            <link rel="stylesheet" href="/styles.css" />
            <body class="${content.originalSections && "bilingual"}" ${renderStyleAttributes(pageStyle)}>
                ${styles.map((style) => renderFontProbe(characters, style))} ${header} ${rows}
            </body>
        </html>`;
    const scripts = styles.map(({ script }) => script);
    return { html: source, css: await buildStylesheet(characters, scripts) };
}

function renderHeader(layout: Layout): Markup {
    const { title, kind, labels, createdAt, sourceStyle, targetStyle } = layout;
    const hasSourceLanguage = kind === "translation" && layout.sourceLanguage !== null;
    const styles = hasSourceLanguage ? [sourceStyle, targetStyle] : [targetStyle];
    const languages = styles.map(({ language }) => getLanguageName(language, labels.locale)).join(" → ");
    const date = createdAt.toLocaleDateString(labels.locale, { dateStyle: "long", timeZone: "UTC" });
    // The title is not translated, so it is set in the Document's own language.
    return html`<header>
        ${renderLabel(layout, "caption", labels[kind])}
        <h1 class="title" ${renderStyleAttributes(sourceStyle, getTextDirection(title, sourceStyle))}>${title}</h1>
        ${renderLabel(layout, "", [languages, date, labels.credit].join(" · "))}
    </header>`;
}

function renderSummary(layout: Layout): Markup[] {
    const { sections, labels, targetStyle } = layout;
    const firstKeyPoint = sections.find(({ kind }) => kind === "list");
    return sections.map((section) => {
        const suffix = section.kind === "list" ? renderCitation(layout, section.page) : undefined;
        const note = renderOmittedPages(layout, section.warnings);
        return html`${section === firstKeyPoint && renderLabel(layout, "caption key-points", labels.keyPoints)}
            <div class="row ${section.kind}">${renderSection(section, targetStyle, { suffix, note })}</div>`;
    });
}

function renderTranslation(layout: Layout): Markup {
    const { sections, labels, originalSections, sourceStyle, targetStyle } = layout;
    const columnCaptions = html`<div class="row heading">
        <div dir="${sourceStyle.direction}">${renderLabel(layout, "caption", labels.original)}</div>
        <div dir="${targetStyle.direction}">${renderLabel(layout, "caption", labels.translation)}</div>
    </div>`;
    const rows = sections.map((section, index) => {
        const original = originalSections?.[section.order];
        const note = renderWarnings(layout, section.warnings);
        const startsPage = section.page !== (sections[index - 1]?.page ?? 1);
        return html`<div class="row ${section.kind}">
            ${original && html`<div class="original">${renderSection(original, sourceStyle)}</div>`}
            <div ${renderStyleAttributes(targetStyle)}>${renderSection(section, targetStyle, { note })}</div>
            ${startsPage && renderLabel(layout, "page-reference", labels.formatPage(section.page))}
        </div>`;
    });
    return html`${originalSections && columnCaptions}${rows}`;
}

function renderCitation({ labels, labelStyle }: Layout, page: number): Markup {
    return html` <bdi class="label citation" ${renderStyleAttributes(labelStyle)}>${labels.formatPage(page)}</bdi>`;
}

/** The reader of a PDF cannot tap a warning, so it is printed under its Section. */
function renderWarnings(layout: Layout, warnings: SectionWarning[]): Markup | undefined {
    if (warnings.length === 0) {
        return undefined;
    }
    const note = isUntranslated(warnings) ? layout.labels.notTranslated : layout.labels.checkOriginal;
    const values = warnings.flatMap((warning) => warning.values);
    return renderLabel(layout, "warning", [note, ...values].join(" · "));
}

/** The only warning of a summary lists the pages whose text Gemini blocked. */
function renderOmittedPages(layout: Layout, warnings: SectionWarning[]): Markup | undefined {
    if (warnings.length === 0) {
        return undefined;
    }
    const { notSummarized, formatPage } = layout.labels;
    const pages = warnings.flatMap(({ values }) => values).join(", ");
    return renderLabel(layout, "warning", `${notSummarized} · ${formatPage(pages)}`);
}

function renderLabel({ labelStyle }: Layout, className: string, text: string): Markup {
    return html`<p class="label ${className}"><bdi ${renderStyleAttributes(labelStyle)}>${text}</bdi></p>`;
}

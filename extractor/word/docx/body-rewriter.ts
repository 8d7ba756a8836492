import { ExtractionError } from "../../errors";
import { linearizeMath } from "./math";
import type { ParagraphAnnotator } from "./paragraph-annotator";
import { type Formatting, mergeFormatting, readFormatting, type StyleSheet } from "./styles";
import { escapeXml, findAncestor, findChild, getValue, parseInteger, type XmlElement } from "./xml";

/** The name of the bookmark that stands for `w:lastRenderedPageBreak`. */
export const RENDERED_BREAK_BOOKMARK = "rendered";

/** In half points; body text is rarely this large. */
const MIN_PROMINENT_FONT_SIZE = 30;
/** Word's own limit. */
const MAX_COLUMN_COUNT = 63;
/** Elements that mammoth reads as they are. */
const COPIED_ELEMENTS = new Set(
    ["tbl", "br", "tab", "sym", "noBreakHyphen", "footnoteReference", "endnoteReference"]
        .concat(["fldChar", "ffData", "checkBox", "checked", "default"])
        .map((name) => `w:${name}`),
);
/** Properties that are read here instead, tracked deletions, and phonetic guides. */
const DROPPED_ELEMENTS = new Set(
    ["pPr", "rPr", "tblPr", "trPr", "tcPr", "sdtPr", "del", "moveFrom", "rt"].map((name) => `w:${name}`),
);

/**
 * Rewrites paragraphs and table rows, in document order, as XML from which mammoth loses nothing. Any element that is not
 * listed is replaced by its content, which recovers simple fields, DrawingML text boxes and other wrappers.
 */
export class BodyRewriter {
    /** Whether the last paragraph's mark is a tracked deletion, so that mammoth must see the next paragraph with it. */
    hasDeletedParagraphMark = false;
    private currentTable?: XmlElement;

    constructor(
        private readonly styles: StyleSheet,
        private readonly annotator: ParagraphAnnotator,
        /** The lines of text of each SmartArt diagram, by relationship ID. */
        private readonly diagramTexts = new Map<string, string[]>(),
    ) {}

    /**
     * Rewrites an outermost `w:p`, `w:tr` or `w:sectPr`. Each row becomes a table of its own, so that a long table can be
     * read in batches, and an empty paragraph separates the rows of different tables.
     */
    rewriteBlock(element: XmlElement): string {
        const xml = this.rewrite(element, {});
        if (element.name !== "w:tr" || xml === "") {
            return xml;
        }
        const table = findAncestor(element, "w:tbl");
        const separator = table === this.currentTable ? "" : "<w:p/>";
        this.currentTable = table;
        return `${separator}<w:tbl>${xml}</w:tbl>`;
    }

    private rewrite(element: XmlElement, inherited: Formatting): string {
        switch (element.name) {
            case "w:p":
                return this.rewriteParagraph(element);
            case "w:r":
                return this.rewriteRun(element, inherited);
            case "w:tr":
                return this.rewriteRow(element);
            case "w:tc":
                return this.rewriteCell(element);
            case "w:t":
            case "w:instrText":
                return `<${element.name}>${escapeXml(element.text)}</${element.name}>`;
            case "w:cr":
                return "<w:br/>";
            case "w:ptab":
                return "<w:tab/>";
            case "w:lastRenderedPageBreak":
                return createBookmark(RENDERED_BREAK_BOOKMARK);
            case "w:sectPr":
                this.annotator.addSection(element);
                return "";
            case "w:altChunk":
                // Some generators embed HTML, which only Word converts, when it opens the file.
                throw new ExtractionError("markup_file", "The document holds a w:altChunk");
            case "m:oMath":
                return `<w:r><w:t>${escapeXml(linearizeMath(element))}</w:t></w:r>`;
            case "w:txbxContent":
                // mammoth moves the content of a w:pict after the paragraph that anchors it.
                return `<w:pict>${this.rewriteChildren(element, {})}</w:pict>`;
            case "relIds":
                return `<w:pict>${this.diagramTexts.get(element.attributes.dm)?.map(createTextParagraph).join("") ?? ""}</w:pict>`;
            case "mc:AlternateContent":
                return this.rewriteFirstAlternative(element, inherited);
            default:
                return DROPPED_ELEMENTS.has(element.name) ? "" : this.copyOrUnwrap(element, inherited);
        }
    }

    private rewriteChildren(element: XmlElement, inherited: Formatting): string {
        return element.children.map((child) => this.rewrite(child, inherited)).join("");
    }

    private copyOrUnwrap(element: XmlElement, inherited: Formatting): string {
        const content = this.rewriteChildren(element, inherited);
        if (!COPIED_ELEMENTS.has(element.name)) {
            return content;
        }
        const attributes = Object.entries(element.attributes).map(
            ([name, value]) => ` w:${name}="${escapeXml(value)}"`,
        );
        return `<${element.name}${attributes.join("")}>${content}</${element.name}>`;
    }

    private rewriteFirstAlternative(element: XmlElement, inherited: Formatting): string {
        return element.children.reduce((xml, alternative) => xml || this.rewriteChildren(alternative, inherited), "");
    }

    private rewriteParagraph(paragraph: XmlElement): string {
        const styleId = getValue(paragraph, "w:pPr", "w:pStyle") ?? this.styles.defaultParagraphStyleId;
        const formatting = mergeFormatting(this.styles.getFormatting(styleId), readFormatting(paragraph));
        const markProperties = findChild(paragraph, "w:pPr", "w:rPr");
        if (findChild(markProperties, "w:del") ?? findChild(markProperties, "w:moveFrom")) {
            const content = this.rewriteChildren(paragraph, formatting);
            this.hasDeletedParagraphMark = true;
            return `<w:p><w:pPr><w:rPr><w:del/></w:rPr></w:pPr>${content}</w:p>`;
        }
        const annotation = this.annotator.addParagraph(paragraph, formatting, styleId);
        const content = this.rewriteChildren(paragraph, formatting);
        const hasBreak = annotation.hasPageBreakBefore || annotation.endedSectionIndex !== undefined;
        if (content === "" && !hasBreak && !this.hasDeletedParagraphMark) {
            return "";
        }
        this.hasDeletedParagraphMark = false;
        return `<w:p>${createBookmark(JSON.stringify(annotation))}${content}</w:p>`;
    }

    /** mammoth reads only a run's own formatting, so a run that its styles make bold or large is written as bold. */
    private rewriteRun(run: XmlElement, paragraphFormatting: Formatting): string {
        const properties = findChild(run, "w:rPr");
        const style = this.styles.getFormatting(getValue(properties, "w:rStyle"));
        const { isHidden, isBold, fontSize = 0 } = mergeFormatting(paragraphFormatting, style, readFormatting(run));
        const content = isHidden ? "" : this.rewriteChildren(run, paragraphFormatting);
        const position = getValue(properties, "w:vertAlign");
        const formatting = [
            isBold || fontSize >= MIN_PROMINENT_FONT_SIZE ? "<w:b/>" : "",
            position === undefined ? "" : `<w:vertAlign w:val="${escapeXml(position)}"/>`,
        ].join("");
        return content && `<w:r>${formatting && `<w:rPr>${formatting}</w:rPr>`}${content}</w:r>`;
    }

    private rewriteRow(row: XmlElement): string {
        if (findChild(row, "w:trPr", "w:del")) {
            return "";
        }
        const skippedColumnCount = readColumnCount(getValue(row, "w:trPr", "w:gridBefore"), 0);
        return `<w:tr>${"<w:tc/>".repeat(skippedColumnCount)}${this.rewriteChildren(row, {})}</w:tr>`;
    }

    /** Word shows only the first cell of a vertical merge, so the others become empty cells. */
    private rewriteCell(cell: XmlElement): string {
        const merge = findChild(cell, "w:tcPr", "w:vMerge");
        const content = merge && merge.attributes.val !== "restart" ? "" : this.rewriteChildren(cell, {});
        const columnCount = readColumnCount(getValue(cell, "w:tcPr", "w:gridSpan"), 1);
        // A deleted mark at the end of a cell has no next paragraph to join.
        const closingParagraph = this.hasDeletedParagraphMark ? "<w:p/>" : "";
        this.hasDeletedParagraphMark = false;
        return `<w:tc>${content}${closingParagraph}</w:tc>${"<w:tc/>".repeat(columnCount - 1)}`;
    }
}

function readColumnCount(value: string | undefined, minCount: number): number {
    return Math.min(Math.max(parseInteger(value) ?? 0, minCount), MAX_COLUMN_COUNT);
}

function createTextParagraph(text: string): string {
    return `<w:p><w:r><w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
}

function createBookmark(name: string): string {
    return `<w:bookmarkStart w:name="${escapeXml(name)}"/>`;
}

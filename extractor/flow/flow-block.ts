/** `rendered` is where Word ended a page when it last saved the file; `paragraph` is "page break before". */
export type PageBreak = "explicit" | "paragraph" | "rendered";

/** The text of a footnote or endnote, and the label by which the body refers to it. */
export interface FlowNote {
    label: string;
    text: string;
}

interface FlowBlockBase {
    /** The page breaks that precede the block's first character. */
    leadingBreaks?: PageBreak[];
    /** The page breaks inside the block or after it. */
    trailingBreaks?: PageBreak[];
    /** The footnotes that the block refers to. */
    footnotes?: FlowNote[];
}

export interface FlowParagraph extends FlowBlockBase {
    kind: "paragraph";
    text: string;
    /** The automatic bullet or number, which `text` does not contain. */
    marker?: string;
    /** The list depth, from 1, where the file states one. */
    listLevel?: number;
    /** The left indent, in any unit that is the same throughout the document. */
    indent?: number;
    /** The heading level, from 1, where the file states one. */
    outlineLevel?: number;
    /** Whether the whole paragraph is set apart as a heading would be: bold, large, or on a line of its own. */
    isProminent?: boolean;
}

export interface FlowTable extends FlowBlockBase {
    kind: "table";
    /** Rows may differ in length. */
    rows: string[][];
}

/** A block of a Word or text file: formats that, unlike PDF, give their content in reading order without positions. */
export type FlowBlock = FlowParagraph | FlowTable;

/** Returns a block's text with its marker, for use inside a table cell or a note. */
export function getBlockText(block: FlowBlock): string {
    if (block.kind === "table") {
        return block.rows.map((row) => row.filter(Boolean).join(" | ")).join("\n");
    }
    return block.text === "" ? "" : [block.marker, block.text].filter(Boolean).join(" ");
}

/** Returns the text of `blocks`, one on each line. */
export function joinBlockTexts(blocks: FlowBlock[]): string {
    return blocks.map(getBlockText).filter(Boolean).join("\n");
}

/** Trims each line, drops empty lines, and leaves one ordinary space between words. */
export function normalizeWhitespace(text: string): string {
    return text
        .split("\n")
        .map((line) => line.replace(/[ \t\u00a0]{2,}|\t|(?<=\p{L})\u00a0(?=\p{L})/gu, " ").trim())
        .filter(Boolean)
        .join("\n");
}

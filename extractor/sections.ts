export type SectionKind = "heading" | "paragraph" | "list" | "table";

/** One block of a document, in reading order. */
export interface ExtractedSection {
    kind: SectionKind;
    /** A heading's level or a list item's depth, from 1. */
    level?: number;
    /** A bullet or a label such as `4.2` or `(a)`, which `text` does not repeat. */
    marker?: string;
    /** Empty for a table. */
    text: string;
    /** Rectangular; a merged cell's text stands once, top left. */
    tableCells?: string[][];
    /** The 1-based page on which the Section starts. */
    page: number;
}

/** The format that the file's signature shows; RTF counts as `doc`. */
export type SourceType = "pdf" | "doc" | "docx" | "txt" | "scan";

export interface DocumentSummary {
    sourceType: SourceType;
    pageCount: number;
}

/** What a parser reads from one file. */
export interface ParsedDocument extends DocumentSummary {
    sections: ExtractedSection[];
}

/** A parsed document whose text is sanitized and within the limits. */
export interface ExtractedDocument extends ParsedDocument {
    /** A BCP 47 tag, or null when the text does not identify a language. */
    detectedLanguage: string | null;
    /** The 1-based pages that show content from which no reliable text was read. */
    unreadablePages: number[];
}

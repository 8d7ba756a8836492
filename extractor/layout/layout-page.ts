import type { Box } from "./geometry";

/** The parts of the font size that a span's box covers above and below its baseline. */
export const ASCENT_EM = 0.75;
export const DESCENT_EM = 0.2;

/** One object per font of a document, so that fonts compare by identity. */
export interface Font {
    isBold: boolean;
    isItalic: boolean;
    isMonospace: boolean;
}

/** A run of text in one font on one baseline, in logical character order. */
export interface TextSpan extends Box {
    text: string;
    baseline: number;
    fontSize: number;
    font: Font;
    /** The position in the PDF's content stream or the recognizer's output. */
    sourceIndex: number;
    /** Set when the text does not run in the page's main direction, such as an axis label. */
    isRotated?: boolean;
    /** On a page with right-to-left text: whether the span's letters run with or against the page's direction. */
    flow?: "forward" | "reverse";
    /** The marked-content ID that links the span to the structure tree. */
    contentId?: string;
}

/** The marked-content IDs of a tagged table's text, by row and cell. */
export type TaggedRows = string[][][];

/**
 * A block-level element of a tagged PDF, with the marked-content IDs of its text. A group is text of no stated role.
 */
export type TaggedElement =
    | { kind: "heading" | "list"; level: number; contentIds: string[] }
    | { kind: "paragraph" | "note" | "group"; contentIds: string[] }
    | { kind: "table"; rows: TaggedRows };

/** The input of layout analysis: one page, turned so that its main text runs horizontally. */
export interface LayoutPage {
    pageNumber: number;
    width: number;
    height: number;
    spans: TextSpan[];
    /** Horizontal and vertical lines, and the edges of filled rectangles. */
    rulings: Box[];
    /** The bounds of curves and diagonal lines, which indicate a chart or a diagram. */
    shapes: Box[];
    /** The structure tree's elements in reading order; empty for an untagged page. */
    taggedElements: TaggedElement[];
    /** Set when the text comes from text recognition, so that font sizes are estimates and weights are unknown. */
    isRecognized: boolean;
}

import type { Box } from "./geometry";

/** The parts of the font size that a span's box covers above and below its baseline. */
export const ASCENT_EM = 0.75;
export const DESCENT_EM = 0.2;

export interface TextStyle {
    fontSize: number;
    /** Equal for text in the same font; empty for recognized text. */
    fontId: string;
    isBold: boolean;
    isItalic: boolean;
    isMonospace: boolean;
}

/** A run of text in one style on one baseline, in logical character order. */
export interface TextSpan extends Box {
    text: string;
    baseline: number;
    style: TextStyle;
    /** The position in the PDF's content stream or the recognizer's output. */
    sourceIndex: number;
    /** Set when the text does not run in the page's main direction, such as an axis label. */
    isRotated?: boolean;
    /** The marked-content ID that links the span to the structure tree. */
    contentId?: string;
}

/** A block-level element of a tagged PDF, with the marked-content IDs of its text. */
export type TaggedElement =
    | { kind: "heading" | "list"; level: number; contentIds: string[] }
    | { kind: "paragraph" | "note"; contentIds: string[] }
    | { kind: "table"; rows: string[][][] };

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

import { getDominant } from "./collections";
import { type Box, getBounds } from "./geometry";
import type { Line } from "./page/lines";

/**
 * What a block of text is. Captions, notes, figure labels and margin text are floats: they stand outside the flow
 * of the body, so a sentence can continue after them.
 */
export type TextRole = "paragraph" | "heading" | "list" | "contents" | "caption" | "note" | "figure" | "margin";

/** A paragraph-level group of lines. */
export interface TextBlock extends Box {
    kind: "text";
    role: TextRole;
    lines: Line[];
    pageNumber: number;
    /** The bounds of the column that holds the block. */
    column: Box;
    level?: number;
    /** Set when the structure tree gave the block's extent and role. */
    isTagged?: boolean;
}

/** The lines of one table cell, from top to bottom. */
export type Cell = Line[];

export interface Table extends Box {
    kind: "table";
    /** Rectangular. */
    rows: Cell[][];
    sourceIndex: number;
    /** The distance of each column from the table's left edge, when rulings mark the columns. */
    columnOffsets?: number[];
}

export interface TableBlock extends Table {
    pageNumber: number;
}

export type Block = TextBlock | TableBlock;

/** The labels inside a chart or a diagram. */
export interface Figure extends Box {
    kind: "figure";
    lines: Line[];
    sourceIndex: number;
}

/** What a page's columns are made of: text fragments, and the tables and figures that are already recognized. */
export type PageItem = Line | Table | Figure;

const FLOAT_ROLES: ReadonlySet<TextRole> = new Set(["caption", "note", "figure", "margin"]);

/** Builds the block that consists of lines, which must not be empty. */
export function createTextBlock(lines: Line[], role: TextRole, pageNumber: number, column?: Box): TextBlock {
    const bounds = getBounds(lines);
    return { kind: "text", role, lines, pageNumber, column: column ?? bounds, ...bounds };
}

/** Returns whether item is text. */
export function isLine(item: PageItem): item is Line {
    return "spans" in item;
}

/** Returns whether block is text outside the flow of the body. */
export function isFloat(block: Block): boolean {
    return block.kind === "text" && FLOAT_ROLES.has(block.role);
}

/** Returns the texts of lines, separated by spaces. */
export function getPlainText(lines: readonly Line[]): string {
    return lines.map((line) => line.text).join(" ");
}

/** Returns the font size of most characters of lines, which must not be empty. */
export function getFontSize(lines: readonly Line[]): number {
    return getDominant(lines, (line) => line.fontSize);
}

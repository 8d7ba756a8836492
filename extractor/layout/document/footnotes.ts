import { type Block, getFontSize, getPlainText, type TextBlock } from "../blocks";
import { getOverlapX } from "../geometry";
import { isSameFontSize } from "../page/font-style";
import { startsWithNoteLabel } from "../page/lines";
import { isPageNumber } from "../text/text-patterns";
import type { BodyStyle } from "./body-style";
import { isHeading } from "./headings";

const MAX_NOTE_FONT_SIZE_RATIO = 0.93;
const NOTE_LABEL = /^(?:\d{1,3}|[*†‡∗])[.)]? ?\D/;

/**
 * Returns the footnotes among the blocks of one page: labelled small text at the foot of a column, and its
 * continuations.
 */
export function findFootnotes(blocks: Block[], body: BodyStyle): Set<Block> {
    const content = blocks.filter((block) => !isMarginText(block));
    const smallBlocks = content
        .filter((block) => block.kind === "text")
        .filter((block) => getFontSize(block.lines) <= body.fontSize * MAX_NOTE_FONT_SIZE_RATIO);
    const smallSet = new Set<Block>(smallBlocks);
    const bodyBlocks = content.filter((block) => !smallSet.has(block));
    const candidates = smallBlocks.filter((block) => isAtColumnFoot(block, bodyBlocks, body));
    const labelled = candidates.filter(({ lines: [line] }) => startsWithNoteLabel(line) || NOTE_LABEL.test(line.text));
    return new Set(candidates.filter((block) => labelled.some((note) => isInSameNoteArea(block, note))));
}

function isMarginText(block: Block): boolean {
    return block.kind === "text" && (block.role === "margin" || isPageNumber(getPlainText(block.lines)));
}

function isAtColumnFoot(block: TextBlock, bodyBlocks: Block[], body: BodyStyle): boolean {
    const sameColumn = bodyBlocks.filter((other) => getOverlapX(block, other) > 0);
    const last = sameColumn.at(-1);
    // Small text below a heading is a section of its own, such as a bibliography.
    const isBelowHeading = last?.kind === "text" && isHeading(last, { body });
    return last !== undefined && !isBelowHeading && sameColumn.every((other) => other.top < block.top);
}

/** Above the labelled note, block must have its font size, as the rest of a note from the previous page does. */
function isInSameNoteArea(block: TextBlock, note: TextBlock): boolean {
    const hasNoteSize = isSameFontSize(getFontSize(note.lines), getFontSize(block.lines));
    return getOverlapX(note, block) > 0 && (note.top <= block.top || hasNoteSize);
}

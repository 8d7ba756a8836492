import { type Block, getFontSize, type TextBlock, type TextRole } from "../blocks";
import { getLast } from "../collections";
import { getOverlapX } from "../geometry";
import { isContentsEntry } from "../page/contents-entries";
import { isSameFontSize } from "../page/font-style";
import { startsWithNoteLabel } from "../page/paragraphs";
import { parseMarker } from "../text/list-markers";
import { startsCaption } from "../text/text-patterns";
import type { BodyStyle } from "./body-style";
import { isHeading } from "./headings";

const MAX_NOTE_FONT_SIZE_RATIO = 0.93;
const NOTE_LABEL = /^(?:\d{1,3}|[*†‡∗])[.)]? ?\D/;
/** A sentence such as "Table 2 shows" starts like a caption but continues with a lowercase word. */
const REFERENCE_TO_FIGURE = /^\S+ [\d.]*\d[a-z]?,? \p{Ll}/u;

/** Assigns the role of each paragraph among the blocks of one page. */
export function assignRoles(blocks: Block[], body: BodyStyle): Block[] {
    const notes = findNotes(blocks, body);
    return blocks.map((block, index) => {
        if (block.kind === "table" || block.role !== "paragraph") {
            return block;
        }
        const role = notes.has(block) ? "note" : findRole(block, blocks[index - 1], blocks[index + 1], body);
        return { ...block, role };
    });
}

function findRole(block: TextBlock, previous: Block | undefined, next: Block | undefined, body: BodyStyle): TextRole {
    const { text } = block.lines[0];
    if (startsCaption(text) && !REFERENCE_TO_FIGURE.test(text)) {
        return "caption";
    }
    if (isContentsEntry(getLast(block.lines))) {
        return "contents";
    }
    if (isHeading(block, { previous, next, body })) {
        return "heading";
    }
    return parseMarker(text) ? "list" : "paragraph";
}

/** Returns the footnotes: small text with no larger text below it, from the first block that has a label. */
function findNotes(blocks: Block[], body: BodyStyle): Set<Block> {
    const flow = blocks.filter((block) => block.kind === "table" || block.role !== "margin");
    const isSmall = (block: Block): block is TextBlock =>
        block.kind === "text" && getFontSize(block.lines) <= body.fontSize * MAX_NOTE_FONT_SIZE_RATIO;
    const largeBlocks = flow.filter((block) => !isSmall(block));
    const isBelow = (upper: Block, lower: Block): boolean => lower.top > upper.top && getOverlapX(upper, lower) > 0;
    const bottomBlocks = flow
        .filter(isSmall)
        .filter(
            (block) =>
                !largeBlocks.some((other) => isBelow(block, other)) &&
                largeBlocks.some((other) => isBelow(other, block)),
        );
    const labelledBlocks = bottomBlocks.filter(
        ({ lines: [line] }) => startsWithNoteLabel(line) || NOTE_LABEL.test(line.text),
    );
    return new Set(
        bottomBlocks.filter((block) =>
            labelledBlocks.some(
                (note) =>
                    getOverlapX(note, block) > 0 &&
                    (note.top <= block.top || isSameFontSize(getFontSize(note.lines), getFontSize(block.lines))),
            ),
        ),
    );
}

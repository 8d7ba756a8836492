import { type Block, createTextBlock, getFontSize, getPlainText, type TextBlock, type TextRole } from "../blocks";
import { countCharacters, getLast, splitIntoRuns } from "../collections";
import { getOverlapX } from "../geometry";
import { isContentsEntry } from "../page/contents-entries";
import { isSameFontSize } from "../page/font-style";
import { startsWithNoteLabel } from "../page/lines";
import { parseMarker } from "../text/list-markers";
import { endsSentence, isPageNumber, startsCaption } from "../text/text-patterns";
import { type BodyStyle, findPageBodyStyle } from "./body-style";
import { refineHeadings } from "./heading-sequences";
import { isHeading } from "./headings";

const MAX_NOTE_FONT_SIZE_RATIO = 0.93;
const NOTE_LABEL = /^(?:\d{1,3}|[*†‡∗])[.)]? ?\D/;
/** A sentence such as "Table 2 shows" starts like a caption but continues with a lowercase word. */
const REFERENCE_TO_FIGURE = /^\S+ [\d.]*\d[a-z]?,? \p{Ll}/u;
const MAX_CAPTION_LINE_GAP_EM = { finished: 0.5, unfinished: 0.9 };
const WORD = /\p{L}{3}|\p{Lo}/u;
const MAX_TAGGED_HEADING_LENGTH = 200;

/** Assigns the role of each paragraph among the blocks of one page. */
export function assignRoles(blocks: Block[], documentBody: BodyStyle): Block[] {
    const body = findPageBodyStyle(blocks, documentBody);
    const notes = findNotes(blocks, body);
    const classified = blocks.map((block, index) => {
        if (block.kind === "table" || (block.role !== "paragraph" && !isOverlongHeading(block))) {
            return block;
        }
        const role = notes.has(block) ? "note" : findRole(block, blocks[index - 1], blocks[index + 1], body);
        return { ...block, role, level: undefined };
    });
    return mergeSymbolBlocks(refineHeadings(classified));
}

function findRole(block: TextBlock, previous: Block | undefined, next: Block | undefined, body: BodyStyle): TextRole {
    const { text } = block.lines[0];
    if (isCaption(block) || continuesCaption(block, previous)) {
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

/** Contracts tag whole clauses as headings. */
function isOverlongHeading(block: TextBlock): boolean {
    return block.role === "heading" && countCharacters(block.lines) > MAX_TAGGED_HEADING_LENGTH;
}

function isCaption({ lines: [{ text }] }: TextBlock): boolean {
    return startsCaption(text) && !REFERENCE_TO_FIGURE.test(text);
}

function continuesCaption({ lines: [line] }: TextBlock, previous: Block | undefined): boolean {
    if (previous?.kind !== "text" || previous.lines.length > 1 || !isCaption(previous)) {
        return false;
    }
    const gapEm = (line.top - previous.bottom) / line.fontSize;
    const isUnfinished = !endsSentence(previous.lines[0].text) && line.font === previous.lines[0].font;
    return (
        Math.abs(gapEm) <= (isUnfinished ? MAX_CAPTION_LINE_GAP_EM.unfinished : MAX_CAPTION_LINE_GAP_EM.finished) &&
        isSameFontSize(line.fontSize, previous.lines[0].fontSize)
    );
}

/** Merges consecutive blocks without words, which are the pieces of one formula or the labels of one drawing. */
function mergeSymbolBlocks(blocks: Block[]): Block[] {
    const isSymbols = (block: Block): block is TextBlock =>
        block.kind === "text" &&
        block.role === "paragraph" &&
        !block.isTagged &&
        !block.lines.some((line) => WORD.test(line.text));
    return splitIntoRuns(blocks, (block, [first]) => !isSymbols(block) || !isSymbols(first)).map((run) => {
        const [first] = run;
        return run.length > 1 && run.every(isSymbols)
            ? createTextBlock(
                  run.flatMap((block) => block.lines),
                  "paragraph",
                  first.pageNumber,
              )
            : first;
    });
}

/** Returns the footnotes: labelled small text that has only larger text above it and none below, and its continuations. */
function findNotes(blocks: Block[], body: BodyStyle): Set<Block> {
    const flow = blocks.filter((block) => block.kind === "table" || block.role !== "margin");
    const isSmall = (block: Block): boolean =>
        block.kind === "text" && getFontSize(block.lines) <= body.fontSize * MAX_NOTE_FONT_SIZE_RATIO;
    const largeBlocks = flow.filter(
        (block) => !isSmall(block) && !(block.kind === "text" && isPageNumber(getPlainText(block.lines))),
    );
    const bottomBlocks = flow
        .filter((block): block is TextBlock => isSmall(block))
        .filter((block) => {
            const sameColumn = largeBlocks.filter((other) => getOverlapX(block, other) > 0);
            const above = sameColumn.at(-1);
            // Small text below a heading is a section of its own, such as a bibliography.
            const isBelowHeading = above?.kind === "text" && isHeading(above, { body });
            return above !== undefined && !isBelowHeading && sameColumn.every((other) => other.top < block.top);
        });
    const labelled = bottomBlocks.filter(
        ({ lines: [line] }) => startsWithNoteLabel(line) || NOTE_LABEL.test(line.text),
    );
    const belongsTo = (block: TextBlock, note: TextBlock): boolean =>
        getOverlapX(note, block) > 0 &&
        (note.top <= block.top || isSameFontSize(getFontSize(note.lines), getFontSize(block.lines)));
    return new Set(bottomBlocks.filter((block) => labelled.some((note) => belongsTo(block, note))));
}

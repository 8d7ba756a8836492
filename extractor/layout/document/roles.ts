import { type Block, createTextBlock, type TextBlock, type TextRole } from "../blocks";
import { countCharacters, getLast, splitIntoRuns } from "../collections";
import { isContentsEntry } from "../page/contents-entries";
import { isSameFontSize } from "../page/font-style";
import { parseMarker } from "../text/list-markers";
import { endsSentence, startsCaption } from "../text/text-patterns";
import { type BodyStyle, findPageBodyStyle } from "./body-style";
import { findFootnotes } from "./footnotes";
import { refineHeadings } from "./heading-sequences";
import { isHeading } from "./headings";

/** A sentence such as "Table 2 shows" starts like a caption but continues with a lowercase word. */
const REFERENCE_TO_FIGURE = /^\S+ [\d.]*\d[a-z]?,? \p{Ll}/u;
const MAX_CAPTION_LINE_GAP_EM = { finished: 0.5, unfinished: 0.9 };
const WORD = /\p{L}{3}|\p{Lo}/u;
const MAX_TAGGED_HEADING_LENGTH = 200;

/** Assigns the role of each paragraph among the blocks of one page. */
export function assignRoles(blocks: Block[], documentBody: BodyStyle): Block[] {
    const body = findPageBodyStyle(blocks, documentBody);
    const notes = findFootnotes(blocks, body);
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

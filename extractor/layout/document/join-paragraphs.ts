import { type Block, getFontSize, isFloat, type TextBlock } from "../blocks";
import { getLast } from "../collections";
import { getWidth } from "../geometry";
import { isSameFontSize } from "../page/font-style";
import { hasRoomForFirstWord, MIN_INDENT_EM } from "../page/paragraphs";
import { parseMarker } from "../text/list-markers";
import { endsSentence, startsLowercase } from "../text/text-patterns";

/** A paragraph that may still continue. */
interface OpenParagraph {
    joined: TextBlock;
    lastPart: TextBlock;
    /** The index of lastPart among all blocks. */
    index: number;
}

const MIN_WRAPPED_LINE_WIDTH_EM = 12;
/** A page of figures can stand between the two parts of a paragraph. */
const MAX_PAGE_DISTANCE = 2;

/** Joins the paragraphs that a column break, a page break or a float divides; the floats then follow them. */
export function joinParagraphs(blocks: Block[]): Block[] {
    const result: Block[] = [];
    let openParagraphs: OpenParagraph[] = [];
    blocks.forEach((block, index) => {
        if (block.kind === "table" || isFloat(block)) {
            result.push(block);
            return;
        }
        const continued = openParagraphs.find((open) =>
            continuesParagraph(block, open.lastPart, index - open.index > 1),
        );
        const joined = continued?.joined ?? { ...block, lines: [] };
        joined.lines.push(...block.lines);
        if (!continued) {
            result.push(joined);
        }
        openParagraphs = [
            ...openParagraphs.filter((open) => isAside(block, open.lastPart)),
            { joined, lastPart: block, index },
        ];
    });
    return result;
}

/** Returns whether block is small print or code, which can stand between the two parts of an unfinished sentence. */
function isAside(block: TextBlock, paragraph: TextBlock): boolean {
    const isSmaller = getFontSize(block.lines) < getFontSize(paragraph.lines) && !isSameTextStyle(block, paragraph);
    const isCodeListing = isCode(block) && !isCode(paragraph);
    return (
        block.role !== "heading" &&
        (isSmaller || isCodeListing) &&
        !endsSentence(getLast(paragraph.lines).text) &&
        block.pageNumber <= paragraph.pageNumber + MAX_PAGE_DISTANCE
    );
}

function continuesParagraph(block: TextBlock, previous: TextBlock, isInterrupted: boolean): boolean {
    const lastLine = getLast(previous.lines);
    const [line] = block.lines;
    const isInNextColumn = block.top < lastLine.top && block.left >= lastLine.right;
    const isAfterBreak = block.pageNumber !== previous.pageNumber || isInNextColumn;
    // Floats, the end of a region and a tree that tags single lines can also divide a sentence.
    const isDivided = isAfterBreak || isInterrupted || block.column !== previous.column || block.isTagged === true;
    const isBodyText = previous.role === "paragraph" || previous.role === "list";
    // The structure tree repeats a list item on the page that it continues on.
    const hasNoLabel = block.role === "paragraph" || (block.role === "list" && isAfterBreak && !parseMarker(line.text));
    if (!isBodyText || !hasNoLabel || !isDivided) {
        return false;
    }
    if (block.pageNumber > previous.pageNumber + MAX_PAGE_DISTANCE || !isSameTextStyle(block, previous)) {
        return false;
    }
    const isFull =
        getWidth(lastLine) >= lastLine.fontSize * MIN_WRAPPED_LINE_WIDTH_EM &&
        !hasRoomForFirstWord(lastLine, line, previous.column.right);
    if (!endsSentence(lastLine.text) && startsLowercase(line.text)) {
        return isFull || (previous.lines.length > 1 && (isAfterBreak || isInterrupted));
    }
    if (!isAfterBreak || !isFull || hasFirstLineIndent(block)) {
        return false;
    }
    // Where paragraphs start with an indent, a line without one continues even after the end of a sentence.
    return !endsSentence(lastLine.text) || (hasFirstLineIndent(previous) && block.lines.length > 1);
}

function isSameTextStyle(first: TextBlock, second: TextBlock): boolean {
    return isSameFontSize(getFontSize(first.lines), getFontSize(second.lines)) && isCode(first) === isCode(second);
}

function isCode({ lines }: TextBlock): boolean {
    return lines.every((line) => line.font.isMonospace);
}

function hasFirstLineIndent({ lines }: TextBlock): boolean {
    return lines.length > 1 && lines[0].left - lines[1].left >= lines[0].fontSize * MIN_INDENT_EM;
}

import { type Block, createTextBlock, getFontSize, getPlainText, type TextBlock, type TextRole } from "../blocks";
import { getLast, splitIntoRuns } from "../collections";
import { getOverlapX } from "../geometry";
import { isBold, isSameFontSize } from "../page/font-style";
import { parseHeadingMarker, parseMarker } from "../text/list-markers";
import { isNumericValue, isUppercase } from "../text/text-patterns";

const MAX_HEADING_LINE_GAP_EM = 0.7;
const MAX_HEADING_LINE_COUNT = 4;
const MAX_CHAPTER_NUMBER_GAP_EM = 4;
const CHAPTER_NUMBER = /^\d{1,2}\.?$/;
/** A label such as "Chapter 2" or "Article IV", which is a heading even directly above its title. */
const DIVISION_LABEL = /^\p{Lu}\p{L}{3,} (?:\d{1,2}|[IVXL]+)[.:]?$/u;
const PART_ENTRY = /^\p{L}+ (?:\d{1,3}|[IVXL]+)\b/u;
/** This many headings of one size with no text between them are an emphasized list. */
const MIN_LIST_LENGTH = 3;
const MAX_CONTENTS_TITLE_LENGTH = 40;

/** Corrects the headings among the blocks of one page from their neighbors. */
export function refineHeadings(blocks: Block[]): Block[] {
    const merged = splitIntoRuns(blocks, (block, run) => !continuesHeading(block, getLast(run))).map(mergeHeadingParts);
    const headingRuns = splitIntoRuns(
        merged,
        (block, [first]) => !isUntaggedHeading(block) || !isUntaggedHeading(first),
    );
    const falseHeadings = new Set(headingRuns.flatMap(findFalseHeadings));
    return merged.map((block, index) => {
        if (block.kind === "table") {
            return block;
        }
        const [previous, next] = [merged[index - 1], merged[index + 1]];
        const isDemoted = falseHeadings.has(block) || isFigureLabel(block, previous, next);
        const role = findContentsRole(block, previous, next) ?? (isDemoted ? getDemotedRole(block) : block.role);
        return { ...block, role };
    });
}

function isUntaggedHeading(block: Block): block is TextBlock {
    return block.kind === "text" && block.role === "heading" && !block.isTagged;
}

/** Returns whether block is the next line of the heading previous, or the title below a chapter's number or label. */
function continuesHeading(block: Block, previous: Block): boolean {
    if (
        !isUntaggedHeading(block) ||
        previous.kind === "table" ||
        previous.top >= block.top ||
        getOverlapX(block, previous) <= 0
    ) {
        return false;
    }
    const fontSize = getFontSize(block.lines);
    const gapEm = (block.top - previous.bottom) / fontSize;
    const previousText = getPlainText(previous.lines);
    if (CHAPTER_NUMBER.test(previousText)) {
        return (
            gapEm <= MAX_CHAPTER_NUMBER_GAP_EM &&
            getFontSize(previous.lines) >= fontSize &&
            previous.role === "paragraph"
        );
    }
    if (DIVISION_LABEL.test(previousText) && previous.role === "paragraph") {
        return gapEm <= MAX_CHAPTER_NUMBER_GAP_EM && !isNumbered(block);
    }
    return (
        isUntaggedHeading(previous) &&
        gapEm <= MAX_HEADING_LINE_GAP_EM &&
        hasSameFont(block, previous) &&
        parseHeadingMarker(block.lines[0].text) === undefined
    );
}

function hasSameFont(first: TextBlock, second: TextBlock): boolean {
    return (
        isSameFontSize(getFontSize(first.lines), getFontSize(second.lines)) &&
        first.lines[0].font === second.lines[0].font
    );
}

function mergeHeadingParts(parts: Block[]): Block {
    const [first] = parts;
    if (parts.length === 1 || first.kind === "table") {
        return first;
    }
    const lines = parts.flatMap((part) => (part.kind === "text" ? part.lines : []));
    return createTextBlock(
        lines,
        lines.length > MAX_HEADING_LINE_COUNT ? "paragraph" : "heading",
        first.pageNumber,
        first.column,
    );
}

/** Returns the blocks that head no text among consecutive headings: lists of names, kickers and bylines. */
function findFalseHeadings(run: Block[]): Block[] {
    const headings = run.filter(isUntaggedHeading);
    const lists = splitIntoRuns(
        headings,
        (heading, [first]) => !hasSameFont(heading, first) || isNumbered(heading),
    ).filter((list) => list.length >= MIN_LIST_LENGTH);
    const isSubordinate = (heading: TextBlock, index: number): boolean => {
        const next = headings[index + 1];
        if (!next || next.top < heading.top || isNumbered(heading)) {
            return false;
        }
        const isPlain = !isBold(heading.lines) && !isUppercase(heading.lines[0].text);
        const isKicker = isPlain && isLarger(next, heading);
        const isByline = isPlain && isLarger(headings[0], heading) && !isLarger(heading, next);
        return isKicker || isByline;
    };
    return [...lists.flat(), ...headings.filter(isSubordinate)];
}

/** Returns whether block is a bold label of a chart, with a caption or other labels on both sides. */
function isFigureLabel(block: TextBlock, previous: Block | undefined, next: Block | undefined): boolean {
    const isFigurePart = (other: Block | undefined): boolean =>
        other?.kind === "text" &&
        (other.role === "figure" || other.role === "caption" || isNumericValue(getPlainText(other.lines)));
    return isUntaggedHeading(block) && !isNumbered(block) && isFigurePart(previous) && isFigurePart(next);
}

function isNumbered({ lines }: TextBlock): boolean {
    return DIVISION_LABEL.test(getPlainText(lines)) || parseHeadingMarker(lines[0].text) !== undefined;
}

function isLarger(first: TextBlock, second: TextBlock): boolean {
    const [firstSize, secondSize] = [getFontSize(first.lines), getFontSize(second.lines)];
    return firstSize > secondSize && !isSameFontSize(firstSize, secondSize);
}

function getDemotedRole(block: TextBlock): TextRole {
    return parseMarker(block.lines[0].text) ? "list" : "paragraph";
}

/** Returns the role of a block directly above an entry of a table of contents: its title, or the entry for a part. */
function findContentsRole(
    block: TextBlock,
    previous: Block | undefined,
    next: Block | undefined,
): TextRole | undefined {
    const isEntry = (other: Block | undefined): boolean => other?.kind === "text" && other.role === "contents";
    if (!isEntry(next) || block.isTagged || (block.role !== "heading" && block.role !== "paragraph")) {
        return undefined;
    }
    const text = getPlainText(block.lines);
    if (isEntry(previous) || PART_ENTRY.test(text)) {
        return "contents";
    }
    return text.length <= MAX_CONTENTS_TITLE_LENGTH && isBold(block.lines) ? "heading" : undefined;
}

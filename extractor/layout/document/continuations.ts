import { type Block, type Cell, getFontSize, getPlainText, isFloat, type TableBlock, type TextBlock } from "../blocks";
import { getLast } from "../collections";
import { getWidth } from "../geometry";
import { isSameFontSize } from "../page/font-style";
import { hasRoomForFirstWord } from "../page/paragraphs";
import { parseMarker } from "../text/list-markers";
import { endsSentence, startsLowercase } from "../text/text-patterns";

const MIN_INDENT_EM = 0.6;
const MIN_WRAPPED_LINE_WIDTH_EM = 12;
const MAX_TABLE_WIDTH_DIFFERENCE = 0.2;

/** Joins the paragraphs and tables that a column break, a page break or a float divides; the floats then follow them. */
export function joinContinuations(blocks: Block[]): Block[] {
    const result: Block[] = [];
    let openText: OpenBlock<TextBlock> | undefined;
    let openTable: OpenBlock<TableBlock> | undefined;
    let isInterrupted = false;
    for (const block of blocks) {
        if (block.kind === "table") {
            if (openTable && continuesTable(openTable.lastPart, block)) {
                appendRows(openTable.joined, block);
            } else {
                openTable = { joined: { ...block, rows: [...block.rows] }, lastPart: block };
                result.push(openTable.joined);
            }
            openTable.lastPart = block;
            isInterrupted = true;
        } else if (isFloat(block)) {
            result.push(block);
            isInterrupted = true;
            openTable = block.role === "caption" && !CONTINUED.test(getPlainText(block.lines)) ? undefined : openTable;
        } else {
            if (openText && continuesText(openText.lastPart, block, isInterrupted)) {
                openText.joined.lines.push(...block.lines);
            } else {
                openText = { joined: { ...block, lines: [...block.lines] }, lastPart: block };
                result.push(openText.joined);
            }
            openText.lastPart = block;
            openTable = undefined;
            isInterrupted = false;
        }
    }
    return result;
}

interface OpenBlock<Part> {
    joined: Part;
    lastPart: Part;
}
const CONTINUED = /\bcont(?:inued|['’]d|\.)|fortsetzung|suite|continuación|续|續|続/i;

function continuesText(previous: TextBlock, block: TextBlock, isInterrupted: boolean): boolean {
    const lastLine = getLast(previous.lines);
    const [line] = block.lines;
    const isAfterBreak = block.pageNumber !== previous.pageNumber || block.column !== previous.column;
    const canContinue =
        (previous.role === "paragraph" || previous.role === "list") &&
        (block.role === "paragraph" || (block.role === "list" && block.isTagged && !parseMarker(line.text)));
    if (
        !canContinue ||
        !(isAfterBreak || isInterrupted) ||
        block.pageNumber > previous.pageNumber + 2 ||
        !isSameFontSize(getFontSize(previous.lines), getFontSize(block.lines))
    ) {
        return false;
    }
    const isFull =
        getWidth(lastLine) >= lastLine.fontSize * MIN_WRAPPED_LINE_WIDTH_EM &&
        !hasRoomForFirstWord(lastLine, line, previous.column.right);
    if (!endsSentence(lastLine.text) && startsLowercase(line.text)) {
        return isFull || previous.lines.length > 1;
    }
    if (!isAfterBreak || !isFull || hasFirstLineIndent(block)) {
        return false;
    }
    // Where paragraphs start with an indent, a line without one continues even after the end of a sentence.
    return !endsSentence(lastLine.text) || (hasFirstLineIndent(previous) && block.lines.length > 1);
}

function hasFirstLineIndent({ lines }: TextBlock): boolean {
    return lines.length > 1 && lines[0].left - lines[1].left >= lines[0].fontSize * MIN_INDENT_EM;
}

function continuesTable(previous: TableBlock, table: TableBlock): boolean {
    return (
        table.pageNumber === previous.pageNumber + 1 &&
        table.rows[0].length === previous.rows[0].length &&
        Math.abs(getWidth(table) - getWidth(previous)) <= getWidth(previous) * MAX_TABLE_WIDTH_DIFFERENCE
    );
}

/** Appends the rows of part to table, without the header rows that it repeats. */
function appendRows(table: TableBlock, part: TableBlock): void {
    const getRowText = (row: Cell[] | undefined): string | undefined => row?.map(getPlainText).join("\t");
    const firstNewIndex = part.rows.findIndex((row, index) => getRowText(row) !== getRowText(table.rows[index]));
    table.rows.push(...part.rows.slice(Math.max(firstNewIndex, 0)));
}

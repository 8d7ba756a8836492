import { createDocument } from "../flow/create-document";
import { type FlowBlock, type FlowParagraph, normalizeWhitespace } from "../flow/flow-block";
import { splitTypedMarker } from "../flow/typed-marker";
import { splitIntoRuns } from "../layout/collections";
import { assertWithinLimit } from "../limits";
import type { ParsedDocument } from "../sections";
import { decodeText } from "./decode-text";
import { findWrapWidth, getIndent, isContinuation, joinLines } from "./hard-wrap";
import { countTableLikeLines, readTable } from "./text-tables";

/** Windows (also doubled by a transfer), classic Mac OS, Unix and Unicode line endings, and Word's vertical tab. */
const LINE_ENDING = /\r\r\n|\r\n|[\n\r\v\x85\u2028\u2029]/;
const PAGE_BREAK = "\f";
const MARKDOWN_HEADING = /^(#{1,6}) +(\S.*)$/;
/** A heading's underline, or a separator. */
const RULE = /^\s*([-=_*~─═])(?: ?\1){2,}$/;
const MAX_HEADING_LENGTH = 80;

/** Reads a plain text file: its headings, paragraphs, lists and simple tables. */
export function readText(bytes: Uint8Array): ParsedDocument {
    const text = decodeText(bytes);
    assertWithinLimit("character_count", text.replace(/\s+/g, " ").length);
    const pages = text.split(PAGE_BREAK).map((page) => page.split(LINE_ENDING).map(normalizeLine));
    const wrapWidth = findWrapWidth(pages.flat());
    const blocks = pages.flatMap((lines, index): FlowBlock[] => [
        // In a file with form feeds, they are the only page breaks.
        { kind: "paragraph", text: "", leadingBreaks: index > 0 ? ["rendered"] : [] },
        ...splitIntoRuns(lines, (line, [first]) => (line === "") !== (first === ""))
            .filter(([first]) => first !== "")
            .flatMap((group) => readLineGroup(group, wrapWidth)),
    ]);
    return createDocument({ sourceType: "txt", blocks });
}

function normalizeLine(line: string): string {
    return line
        .replace(/[\0\x1a\u200b\ufeff]/g, "")
        .normalize("NFC")
        .trimEnd();
}

/** Reads consecutive lines that are not blank. */
function readLineGroup(lines: string[], wrapWidth?: number): FlowBlock[] {
    const blocks: FlowBlock[] = [];
    let proseStart = 0;
    const addProse = (end: number): void => {
        for (const paragraph of readProse(lines.slice(proseStart, end), wrapWidth)) {
            blocks.push(paragraph);
        }
    };
    for (let index = 0; index < lines.length;) {
        const isUnderline = index > proseStart && RULE.test(lines[index]);
        const table = isUnderline ? undefined : readTable(lines, index);
        if (!table) {
            index += isUnderline ? 1 : Math.max(1, countTableLikeLines(lines, index));
            continue;
        }
        addProse(index);
        blocks.push({ kind: "table", rows: table.rows });
        index += table.lineCount;
        proseStart = index;
    }
    addProse(lines.length);
    return blocks;
}

function readProse(lines: string[], wrapWidth?: number): FlowParagraph[] {
    const isStandalone = (line: string): boolean => RULE.test(line) || MARKDOWN_HEADING.test(line);
    const paragraphs = splitIntoRuns(lines, (line, previousLines) => {
        const previousLine = previousLines[previousLines.length - 1];
        return (
            isStandalone(line) ||
            isStandalone(previousLine) ||
            !isContinuation(previousLines[0], previousLine, line, wrapWidth)
        );
    });
    return paragraphs.flatMap((paragraphLines, index) =>
        RULE.test(paragraphLines[0]) ? [] : [createParagraph(paragraphLines, index === 0, paragraphs[index + 1])],
    );
}

function createParagraph(lines: string[], isAfterBlankLine: boolean, nextLines?: string[]): FlowParagraph {
    const text = normalizeWhitespace(joinLines(lines));
    const [, hashes, title] = MARKDOWN_HEADING.exec(text) ?? [];
    if (hashes) {
        return { kind: "paragraph", text: title.replace(/ #+$/, ""), outlineLevel: hashes.length };
    }
    const isShortLine = lines.length === 1 && text.length <= MAX_HEADING_LENGTH;
    const underline = RULE.exec(nextLines?.[0] ?? "")?.[1];
    if (underline && isShortLine && !/[.,;]$/.test(text)) {
        return { kind: "paragraph", text, outlineLevel: "=═".includes(underline) ? 1 : 2 };
    }
    const isProminent = isShortLine && isSetApart(text, isAfterBlankLine, nextLines);
    return { kind: "paragraph", text, indent: getIndent(lines[0]), isProminent };
}

/** A short line may be a heading if it is in capitals, stands between blank lines, or is followed by a paragraph. */
function isSetApart(text: string, isAfterBlankLine: boolean, nextLines?: string[]): boolean {
    if (/\p{Lu}{3}/u.test(text) && text === text.toUpperCase()) {
        return true;
    }
    const { marker, text: title } = splitTypedMarker(text);
    // A lead-in, a field such as "Date: 1 May", or an item such as "(a) keys".
    if (/[:：]$|^[^:]{1,20}: .*\d|^\p{Ll}/u.test(title) || marker?.endsWith(")")) {
        return false;
    }
    if (!nextLines) {
        return isAfterBlankLine;
    }
    const nextText = joinLines(nextLines);
    const nextMarker = splitTypedMarker(nextText).marker;
    const isNextSibling = marker !== undefined && nextMarker?.replace(/\w+/g, "") === marker.replace(/\w+/g, "");
    return (
        nextText.length > MAX_HEADING_LENGTH &&
        !isNextSibling &&
        (isAfterBlankLine || marker !== undefined || !nextMarker)
    );
}

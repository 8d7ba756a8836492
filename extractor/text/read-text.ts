import { createDocument } from "../flow/create-document";
import { type FlowBlock, type FlowParagraph, normalizeWhitespace } from "../flow/flow-block";
import { splitTypedMarker } from "../flow/typed-marker";
import { splitIntoRuns } from "../layout/collections";
import type { ParsedDocument } from "../sections";
import { decodeText } from "./decode-text";
import { findWrapWidth, getIndent, isContinuation, joinLines } from "./hard-wrap";
import { splitLines } from "./split-lines";
import { countTableLikeLines, readTable } from "./text-tables";

const MARKDOWN_HEADING = /^(#{1,6}) +(\S.*)$/;
/** A heading's underline, or a separator. */
const RULE = /^\s*([-=_*#~─═])(?: ?\1){2,200}$/;
const BOXED_LINE = /^\s*([*#]).*\1$/;
const MAX_HEADING_LENGTH = 80;

/** Reads a plain text file: its headings, paragraphs, lists and simple tables. */
export function readText(bytes: Uint8Array): ParsedDocument {
    const pages = splitLines(decodeText(bytes));
    const wrapWidth = findWrapWidth(pages.flat());
    const blocks = pages.flatMap((lines, index): FlowBlock[] => [
        // In a file with form feeds, they are the only page breaks.
        { kind: "paragraph", text: "", leadingBreaks: index > 0 ? ["rendered"] : [] },
        ...splitAtBlankLines(lines)
            .flatMap(removeBox)
            .flatMap((group) => readLineGroup(group, wrapWidth)),
    ]);
    return createDocument({ sourceType: "txt", blocks });
}

function splitAtBlankLines(lines: string[]): string[][] {
    return splitIntoRuns(lines, (line, [first]) => (line === "") !== (first === "")).filter(([first]) => first !== "");
}

/** Returns the groups of lines inside a box that is drawn with asterisks or number signs, or else `lines` itself. */
function removeBox(lines: string[]): string[][] {
    const isBox = lines.length >= 3 && RULE.test(lines[0]) && lines.every((line) => BOXED_LINE.test(line));
    return isBox ? splitAtBlankLines(lines.slice(1).map((line) => line.trim().slice(1, -1).trimEnd())) : [lines];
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

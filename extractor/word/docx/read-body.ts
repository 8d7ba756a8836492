import { type FlowBlock, type FlowTable, getBlockText, joinBlockTexts, type PageBreak } from "../../flow/flow-block";
import { assertWithinLimit } from "../../limits";
import type { NoteCollector } from "../notes";
import type { MammothElement } from "./mammoth-reader";
import { readParagraph, type ResolveNote } from "./read-paragraph";

/** A table as rows of cells of blocks, before its cells are reduced to text. */
type CellBlocks = FlowBlock[][][];

/** Builds the blocks of a DOCX body from mammoth's paragraphs and one-row tables, in document order. */
export class BodyReader {
    private readonly blocks: FlowBlock[] = [];
    private readonly sectionEnds: { sectionIndex: number; breaks: PageBreak[] }[] = [];
    private tableRows: CellBlocks = [];
    private characterCount = 0;
    private paragraphCount = 0;

    constructor(
        private readonly notes: NoteCollector,
        private readonly resolveNote: ResolveNote,
    ) {}

    add(element: MammothElement): void {
        if (element.type === "table") {
            this.tableRows.push(...this.readRows(element));
            return;
        }
        this.closeTable();
        this.blocks.push(...this.readBlocks(element));
        assertWithinLimit("section_count", this.paragraphCount);
    }

    /** Returns the blocks; `sectionTypes` tells which Word sections start on a new page. */
    finish(sectionTypes: (string | undefined)[]): FlowBlock[] {
        this.closeTable();
        for (const { sectionIndex, breaks } of this.sectionEnds) {
            if (!["continuous", "nextColumn"].includes(sectionTypes[sectionIndex + 1] ?? "nextPage")) {
                breaks.push("paragraph");
            }
        }
        return this.blocks;
    }

    private closeTable(): void {
        for (const block of createTableBlocks(this.tableRows)) {
            this.blocks.push(block);
        }
        this.tableRows = [];
    }

    private readBlocks(element: MammothElement, isInCell = false): FlowBlock[] {
        if (element.type === "table") {
            return createTableBlocks(this.readRows(element));
        }
        if (element.type !== "paragraph") {
            return [];
        }
        const { paragraph, annotation } = readParagraph(element.children, this.resolveNote);
        if (annotation.endedSectionIndex !== undefined) {
            this.sectionEnds.push({ sectionIndex: annotation.endedSectionIndex, breaks: paragraph.trailingBreaks });
        }
        this.paragraphCount += isInCell || paragraph.text === "" ? 0 : 1;
        this.characterCount += paragraph.text.length;
        assertWithinLimit("character_count", this.characterCount);
        return [{ ...paragraph, footnotes: this.notes.takeFootnotes() }];
    }

    private readRows(table: MammothElement): CellBlocks {
        return getChildren(table).map((row) =>
            getChildren(row).map((cell) => getChildren(cell).flatMap((element) => this.readBlocks(element, true))),
        );
    }
}

/** Returns the text of each note in a footnotes or endnotes part, by note ID. */
export async function readNoteTexts(elements: AsyncIterable<MammothElement>): Promise<Map<string | undefined, string>> {
    const textById = new Map<string | undefined, string>();
    let characterCount = 0;
    const visit = (element: MammothElement): void => {
        if (element.type !== "paragraph") {
            return getChildren(element).forEach(visit);
        }
        const { paragraph, annotation } = readParagraph(element.children, () => "");
        characterCount += paragraph.text.length;
        assertWithinLimit("character_count", characterCount);
        const lines = [textById.get(annotation.noteId), getBlockText(paragraph)];
        textById.set(annotation.noteId, lines.filter(Boolean).join("\n"));
    };
    for await (const element of elements) {
        visit(element);
    }
    return textById;
}

function getChildren(element: MammothElement): MammothElement[] {
    return "children" in element ? element.children : [];
}

/** A table of one cell is only a frame, and gives its content. */
function createTableBlocks(rows: CellBlocks): FlowBlock[] {
    if (rows.flat().length <= 1) {
        return rows.flat(2);
    }
    const [firstBlock] = rows[0].flat();
    const leadingBreaks = firstBlock?.leadingBreaks ?? [];
    const table: FlowTable = {
        kind: "table",
        rows: rows.map((row) => row.map(joinBlockTexts)),
        footnotes: rows.flat(2).flatMap((block) => block.footnotes ?? []),
        leadingBreaks,
        trailingBreaks: rows.flatMap(getRowBreaks).slice(leadingBreaks.filter(isRendered).length),
    };
    return [table];
}

/** Each cell of a row records the same page breaks, so the cell with the most stands for the row. */
function getRowBreaks(row: FlowBlock[][]): PageBreak[] {
    return row
        .map((cell) => cell.flatMap((block) => [block.leadingBreaks ?? [], block.trailingBreaks ?? []].flat()))
        .map((breaks) => breaks.filter(isRendered))
        .reduce((most, breaks) => (breaks.length > most.length ? breaks : most), []);
}

function isRendered(pageBreak: PageBreak): boolean {
    return pageBreak === "rendered";
}

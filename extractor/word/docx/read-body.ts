import { type FlowBlock, getBlockText, type PageBreak } from "../../flow/flow-block";
import { assertWithinLimit } from "../../limits";
import type { NoteCollector } from "../notes";
import { type CellBlocks, createTableBlocks } from "../table-blocks";
import type { MammothElement } from "./mammoth-reader";
import { readParagraph, type ResolveNote } from "./read-paragraph";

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

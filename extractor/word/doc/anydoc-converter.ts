import type { Block, Inline, List, Note, Table } from "@firecrawl/anydoc-wasm";
import { type FlowBlock, type FlowParagraph, joinBlockTexts, normalizeWhitespace } from "../../flow/flow-block";
import { NoteCollector } from "../notes";
import { formatNumber } from "../number-formats";
import { createTableBlocks } from "../table-blocks";
import { getHeadingKey } from "./prepare-doc";

const NUMBER_FORMAT_BY_MARKER: Record<string, string> = { lowerAlpha: "lowerLetter", upperAlpha: "upperLetter" };

/** Converts anydoc's document model to flow blocks. */
export class AnydocConverter {
    readonly notes = new NoteCollector();
    private readonly unreferencedNotes: Map<string | undefined, Note>;

    constructor(
        notes: Note[],
        private readonly headingLevels = new Map<string, number>(),
    ) {
        this.unreferencedNotes = new Map(notes.map((note) => [note.id, note]));
    }

    /** `listLevel` is the number of lists that enclose `blocks`. */
    convertBlocks(blocks: Block[] = [], listLevel = 0): FlowBlock[] {
        return blocks.flatMap((block): FlowBlock[] => {
            if (block.list) {
                return this.convertList(block.list, listLevel + 1);
            }
            if (block.table) {
                return this.convertTable(block.table);
            }
            if (block.content) {
                return [this.convertParagraph(block.content, block.level)];
            }
            return block.text ? [{ kind: "paragraph", text: block.text }] : this.convertBlocks(block.blocks, listLevel);
        });
    }

    private convertParagraph(content: Inline[], outlineLevel?: number): FlowParagraph {
        const text = normalizeWhitespace(this.convertInlines(content));
        return {
            kind: "paragraph",
            text,
            outlineLevel,
            isProminent: isBold(content),
            footnotes: this.notes.takeFootnotes(),
        };
    }

    private convertList({ items, marker: markerKind, start }: List, listLevel: number): FlowBlock[] {
        return items.flatMap(({ blocks, markerLabel }, index) => {
            const number = formatNumber(start + index, NUMBER_FORMAT_BY_MARKER[markerKind] ?? markerKind);
            const marker = markerKind === "bullet" ? "•" : (markerLabel?.trim() ?? `${number}.`);
            const converted = this.convertBlocks(blocks, listLevel);
            // An item that starts with a nested list only fills a skipped level.
            if (blocks[0]?.content && converted[0].kind === "paragraph") {
                converted[0] = { ...converted[0], marker, listLevel };
            }
            return converted;
        });
    }

    private convertTable({ grid }: Table): FlowBlock[] {
        const rows = grid.map((row) => row.map((slot) => this.convertBlocks(slot.cell?.blocks)));
        return createTableBlocks(rows).map((block) => this.restoreHeading(block));
    }

    private restoreHeading(block: FlowBlock): FlowBlock {
        if (block.kind === "table") {
            return block;
        }
        return { ...block, outlineLevel: block.outlineLevel ?? this.headingLevels.get(getHeadingKey(block.text)) };
    }

    private convertInlines(inlines: Inline[] = []): string {
        return inlines.map((inline) => this.convertInline(inline)).join("");
    }

    private convertInline(inline: Inline): string {
        switch (inline.kind) {
            case "link":
                return this.convertInlines(inline.content);
            case "lineBreak":
                return "\n";
            case "checkbox":
                return inline.checked ? "☒" : "☐";
            case "noteRef":
                return this.addNoteReference(inline.noteId);
            default:
                return inline.text ?? "";
        }
    }

    private addNoteReference(noteId: string | undefined): string {
        const note = this.unreferencedNotes.get(noteId);
        if (!note) {
            return "";
        }
        this.unreferencedNotes.delete(noteId);
        return this.notes.addReference(note.kind, joinBlockTexts(new AnydocConverter([]).convertBlocks(note.blocks)));
    }
}

function isBold(inlines: Inline[]): boolean {
    return inlines.every(({ text = "", style, content }) =>
        content ? isBold(content) : style?.bold || !/[\p{L}\p{N}]/u.test(text),
    );
}

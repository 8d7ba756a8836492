import type { ExtractedSection } from "../../sections";
import type { Block } from "../blocks";
import type { Line } from "../page/lines";
import { collectVocabulary, joinLines, type Vocabulary } from "../text/join-lines";
import { parseHeadingMarker } from "../text/list-markers";

/** Converts blocks to Sections: joins their lines, and separates each marker from its text. */
export function createSections(blocks: Block[]): ExtractedSection[] {
    const lines = blocks.flatMap((block) => (block.kind === "table" ? block.rows.flat(2) : block.lines));
    const vocabulary = collectVocabulary(lines.map((line) => line.text));
    return blocks.map((block) => createSection(block, vocabulary));
}

function createSection(block: Block, vocabulary: Vocabulary): ExtractedSection {
    const page = block.pageNumber;
    const getText = (lines: Line[]): string =>
        joinLines(
            lines.map((line) => line.text),
            vocabulary,
        );
    if (block.kind === "table") {
        return { kind: "table", text: "", tableCells: block.rows.map((row) => row.map(getText)), page };
    }
    const text = getText(block.lines);
    if (block.role !== "heading" && block.role !== "list") {
        return { kind: "paragraph", text, page };
    }
    const marker = parseHeadingMarker(text);
    const section = { kind: block.role, level: block.level ?? 1, text, page };
    if (marker) {
        return { ...section, marker: marker.label, text: marker.text };
    }
    // A tagged list item can have its bullet drawn as a shape.
    return block.role === "list" ? { ...section, marker: "•" } : section;
}

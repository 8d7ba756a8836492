import { assertWithinLimit } from "../limits";
import type { ExtractedSection, ParsedDocument, SourceType } from "../sections";
import { type FlowBlock, type FlowNote, type FlowTable, getBlockText } from "./flow-block";
import { findHeadingLevels } from "./heading-levels";
import { ListLevelTracker } from "./list-levels";
import { paginate } from "./paginate";
import { isIsolatedMarker, splitTypedMarker } from "./typed-marker";

/** Two letters in a row that are no Roman numeral or repeated letter, or a Chinese or Korean word such as 第 or 조. */
const WORD_IN_MARKER = /(?!\b(?:[ivxlcdm]+|([a-z])\1+)\b)(?<!\p{L})\p{L}{2,}|[第条條章节節款项項제조장]/iu;

export interface FlowDocument {
    sourceType: SourceType;
    blocks: FlowBlock[];
    endnotes?: FlowNote[];
    declaredPageCount?: number;
}

/** Classifies the blocks of a Word or text file as Sections, with each page's footnotes at the end of that page. */
export function createDocument({ sourceType, blocks, endnotes = [], declaredPageCount }: FlowDocument): ParsedDocument {
    const { pages, pageCount } = paginate(blocks, declaredPageCount);
    const content = resolveMarkers(blocks)
        .map((block, index) => ({ block, page: pages[index] }))
        .filter(({ block }) => block.kind === "table" || block.text !== "");
    assertWithinLimit("section_count", content.length);
    const headingLevels = findHeadingLevels(content.map(({ block }) => block));
    const listLevels = new ListLevelTracker();
    const sections: ExtractedSection[] = [];
    let footnotes: ExtractedSection[] = [];
    for (const { block, page } of content) {
        if (footnotes.length > 0 && footnotes[0].page < page) {
            sections.push(...footnotes);
            footnotes = [];
        }
        const section = createSection(block, page, headingLevels.get(block), listLevels);
        if (section.kind !== "list") {
            listLevels.reset();
        }
        sections.push(section);
        footnotes.push(...(block.footnotes ?? []).map((note) => createNoteSection(note, page)));
    }
    const endnoteSections = endnotes.map((note) => createNoteSection(note, pageCount));
    return { sourceType, pageCount, sections: [...sections, ...footnotes, ...endnoteSections] };
}

/** Leaves in `marker` only what needs no translation: a typed "4.2" moves into it, an automatic "Article 4" out of it. */
function resolveMarkers(blocks: FlowBlock[]): FlowBlock[] {
    const markers = new Set(
        blocks.map((block) =>
            block.kind === "table" ? undefined : (block.marker ?? splitTypedMarker(block.text).marker),
        ),
    );
    return blocks.map((block) => {
        if (block.kind === "table") {
            return block;
        }
        if (block.marker !== undefined) {
            return WORD_IN_MARKER.test(block.marker)
                ? { ...block, marker: undefined, text: getBlockText(block) }
                : block;
        }
        const { marker, text } = splitTypedMarker(block.text);
        return marker === undefined || isIsolatedMarker(marker, markers) ? block : { ...block, marker, text };
    });
}

function createSection(
    block: FlowBlock,
    page: number,
    headingLevel: number | undefined,
    listLevels: ListLevelTracker,
): ExtractedSection {
    if (block.kind === "table") {
        return { kind: "table", text: "", tableCells: padRows(block), page };
    }
    const { marker, text } = block;
    if (headingLevel !== undefined) {
        return { kind: "heading", level: headingLevel, marker, text: text.replaceAll("\n", " "), page };
    }
    if (marker !== undefined) {
        return { kind: "list", level: listLevels.addItem(block), marker, text, page };
    }
    return { kind: "paragraph", text, page };
}

function createNoteSection({ label, text }: FlowNote, page: number): ExtractedSection {
    return { kind: "paragraph", marker: label, text, page };
}

function padRows({ rows }: FlowTable): string[][] {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
    // An empty cell counts as one character, so a ragged table cannot pad itself past the limit.
    assertWithinLimit("character_count", columnCount * rows.length);
    return rows.map((row) => Array.from({ length: columnCount }, (_, index) => row[index] ?? ""));
}

import type { Section } from "../documents/schemas.js";
import type { ChunkContext } from "./prompts/translation.js";
import { listSegments, listTexts, type Segment } from "./segments.js";

const MAX_HEADING_COUNT = 6;
const MAX_HEADING_LENGTH = 200;
const MAX_PRECEDING_LENGTH = 600;

/** Describes the position, among the document's `sections`, of a chunk that starts with `segment`. */
export function getChunkContext(segment: Segment, sections: readonly Section[]): ChunkContext {
    const { order } = segment.section;
    return {
        headingPath: getHeadingPath(segment.section, sections).map((text) =>
            text.slice(0, MAX_HEADING_LENGTH).toWellFormed(),
        ),
        precedingText: getPrecedingText(segment, sections[order - 1])
            .slice(-MAX_PRECEDING_LENGTH)
            .toWellFormed(),
    };
}

function getHeadingPath(section: Section, sections: readonly Section[]): string[] {
    const path: string[] = [];
    let childLevel = section.kind === "heading" ? (section.level ?? 1) : Infinity;
    for (let order = section.order - 1; order >= 0 && childLevel > 1; order--) {
        const { kind, level = 1, text = "" } = sections[order] ?? {};
        if (kind === "heading" && level < childLevel) {
            path.unshift(text);
            childLevel = level;
        }
    }
    return path.slice(-MAX_HEADING_COUNT);
}

/** Within a table, the header row says more than the previous cell. */
function getPrecedingText({ section, index }: Segment, previousSection: Section | undefined): string {
    if (index === 0) {
        return previousSection ? listTexts(previousSection).join(" | ") : "";
    }
    return section.tableCells?.[0]?.join(" | ") ?? listSegments(section)[index - 1]?.text ?? "";
}

import { splitText } from "../../split-text.js";
import type { Section } from "../documents/schemas.js";

export const MAX_PART_SIZE = 400_000;
/** A long Section becomes several passages, so that a part can end inside it. */
const MAX_PASSAGE_LENGTH = 8_000;
/** The least that a passage counts for, which bounds the size of the JSON around very short Sections. */
const MIN_PASSAGE_SIZE = 20;

/** Text of one Section, as the model reads and cites it. */
export interface Passage {
    /** The order of the Section. */
    id: number;
    kind: Section["kind"];
    text: string;
}

/** Divides `sections` into the fewest parts of at most MAX_PART_SIZE characters, all of about the same size. */
export function planParts(sections: readonly Section[]): Passage[][] {
    const passages = sections.flatMap(listPassages);
    const totalSize = getTotalSize(passages);
    if (totalSize <= MAX_PART_SIZE) {
        return [passages];
    }
    return dividePassages(passages, Math.ceil(totalSize / (MAX_PART_SIZE - MAX_PASSAGE_LENGTH)));
}

/** Divides `passages` into at most `partCount` parts, each of which exceeds its share by less than one passage. */
export function dividePassages(passages: Passage[], partCount: number): Passage[][] {
    const totalSize = getTotalSize(passages);
    const parts = Array.from({ length: partCount }, (): Passage[] => []);
    let offset = 0;
    for (const passage of passages) {
        const size = getSize(passage);
        parts[Math.floor(((offset + size / 2) / totalSize) * partCount)]?.push(passage);
        offset += size;
    }
    return parts.filter((part) => part.length > 0);
}

function getSize({ text }: Passage): number {
    return Math.max(text.length, MIN_PASSAGE_SIZE);
}

function getTotalSize(passages: Passage[]): number {
    return passages.reduce((totalSize, passage) => totalSize + getSize(passage), 0);
}

function listPassages({ order, kind, marker, text, tableCells }: Section): Passage[] {
    const body = tableCells?.map((row) => row.join(" | ")).join("\n") ?? text;
    return splitText(marker ? `${marker} ${body}` : body, MAX_PASSAGE_LENGTH)
        .filter((piece) => piece.trim() !== "")
        .map((piece) => ({ id: order, kind, text: piece }));
}

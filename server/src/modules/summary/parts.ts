import type { Section } from "../documents/schemas.js";
import { splitText } from "../translation/split-text.js";

export const MAX_PART_LENGTH = 400_000;
/** A long Section becomes several passages, so that a part can end inside it. */
const MAX_PASSAGE_LENGTH = 8_000;

/** Text of one Section, as the model reads and cites it. */
export interface Passage {
    /** The order of the Section. */
    id: number;
    kind: Section["kind"];
    text: string;
}

/** Divides `sections` into the fewest parts of at most MAX_PART_LENGTH characters, all of about the same length. */
export function planParts(sections: readonly Section[]): Passage[][] {
    const passages = sections.flatMap(listPassages);
    const totalLength = passages.reduce((length, { text }) => length + text.length, 0);
    if (totalLength <= MAX_PART_LENGTH) {
        return [passages];
    }

    // A passage belongs to the part in which it starts, so a part exceeds its share by less than one passage.
    const partCount = Math.ceil(totalLength / (MAX_PART_LENGTH - MAX_PASSAGE_LENGTH));
    const parts = Array.from({ length: partCount }, (): Passage[] => []);
    let offset = 0;
    for (const passage of passages) {
        parts[Math.floor((offset / totalLength) * partCount)]?.push(passage);
        offset += passage.text.length;
    }
    return parts;
}

function listPassages({ order, kind, marker, text, tableCells }: Section): Passage[] {
    const body = tableCells?.map((row) => row.join(" | ")).join("\n") ?? text;
    return splitText(marker ? `${marker} ${body}` : body, MAX_PASSAGE_LENGTH)
        .filter((piece) => piece.trim() !== "")
        .map((piece) => ({ id: order, kind, text: piece }));
}

import { splitText } from "../../../split-text.js";
import type { Section } from "../../documents/schemas.js";

/** Long enough for a clause with its conditions and exceptions. */
const MAX_PASSAGE_LENGTH = 4_000;
export const CELL_SEPARATOR = " | ";

/** A longer first row is content rather than column labels, so it is not repeated. */
const MAX_REPEATED_HEADER_LENGTH = 400;

/** Splits a Section's text into passages: prose between sentences, and a table between rows, under its header. */
export function splitIntoPassages({ text, tableCells }: Section): string[] {
    if (!tableCells) {
        return splitText(text, MAX_PASSAGE_LENGTH);
    }
    const rows = tableCells.flatMap((row) => splitText(row.join(CELL_SEPARATOR), MAX_PASSAGE_LENGTH));
    const [header = "", ...body] = rows;
    const prefix = header.length <= MAX_REPEATED_HEADER_LENGTH ? `${header}\n` : "";
    const passages: string[] = [];
    let passage = header;
    for (const row of body) {
        if (passage.length + row.length < MAX_PASSAGE_LENGTH) {
            passage += `\n${row}`;
        } else {
            passages.push(passage);
            passage = prefix + row;
        }
    }
    return [...passages, passage];
}

import type { Section } from "../../src/modules/documents/schemas.js";

/** Returns the content of a Result's Section when the fake translates `section` into German without a fault. */
export function getExpectedSection({ id, text, tableCells, ...structure }: Section) {
    return {
        ...structure,
        text: tagText(text),
        ...(tableCells && { tableCells: tableCells.map((row) => row.map(tagText)) }),
        sourceSectionIds: [id],
        warnings: [],
    };
}

function tagText(text: string): string {
    return /\p{L}/u.test(text) ? `[de] ${text}` : text;
}

import type { ExtractedSection } from "../sections";

/** Control characters other than tab and line feed, lone surrogates, soft hyphens and byte order marks. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f-\x9f\xad\ufeff\ufffe\uffff\p{Surrogate}]/gu;
/** The server refuses a longer marker, and Word allows a label of any length. */
const MAX_MARKER_LENGTH = 100;

function sanitizeText(text: string): string {
    return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

function sanitizeSection({ kind, level, marker, text, tableCells, page }: ExtractedSection): ExtractedSection {
    const sanitizedMarker = sanitizeText(marker ?? "");
    const isMarkerText = sanitizedMarker.length > MAX_MARKER_LENGTH;
    return {
        kind,
        ...(level !== undefined && { level }),
        ...(sanitizedMarker !== "" && !isMarkerText && { marker: sanitizedMarker }),
        text: sanitizeText(isMarkerText ? `${sanitizedMarker} ${text}` : text),
        ...(tableCells && { tableCells: tableCells.map((row) => row.map(sanitizeText)) }),
        page,
    };
}

/** Returns a Section's text, or a table's cells separated by spaces. */
export function getSectionText(section: ExtractedSection): string {
    return section.tableCells?.flat().join(" ") ?? section.text;
}

/** Normalizes text to NFC, removes the characters that JSONB rejects or no reader sees, and drops empty Sections. */
export function sanitizeSections(sections: ExtractedSection[]): ExtractedSection[] {
    return sections.map(sanitizeSection).filter((section) => getSectionText(section).trim() !== "");
}

import { getLanguageScript } from "../../languages.js";
import { splitText } from "../../split-text.js";
import type { Section } from "../documents/schemas.js";
import type { SectionContent, SectionWarning } from "../results/schemas.js";
import { mergeWarnings } from "../results/warnings.js";

export const MAX_CHUNK_LENGTH = 6_000;

const SCRIPTS_WITHOUT_SENTENCE_SPACING = new Set(["Hans", "Hant", "Jpan"]);

/** The unit of translation: a Section's text, a table cell, or a part of either that fits in a chunk. */
export interface Segment {
    section: Section;
    /** The position among the segments of `section`. */
    index: number;
    text: string;
}

export interface TranslatedSegment {
    text: string;
    warnings: SectionWarning[];
}

/** A Section that spans many batches would otherwise be split again for each. */
const segmentCache = new WeakMap<Section, Segment[]>();

/** Returns a Section's text, or a table's cells row by row. */
export function listTexts(section: Pick<Section, "text" | "tableCells">): string[] {
    return section.tableCells?.flat() ?? [section.text];
}

/** Returns the segments of `section`. Text without letters is no segment, so it is never sent. */
export function listSegments(section: Section): Segment[] {
    const segments =
        segmentCache.get(section) ??
        listTexts(section)
            .flatMap((text) => splitText(text, MAX_CHUNK_LENGTH))
            .filter(hasLetter)
            .map((piece, index) => ({ section, index, text: piece.trim() }));
    segmentCache.set(section, segments);
    return segments;
}

/** Puts `translations`, one for each segment of `section`, into a copy of the Section's structure. */
export function rebuildSection(
    section: Section,
    translations: TranslatedSegment[],
    targetLanguage: string,
): SectionContent {
    let segmentIndex = 0;

    function translatePiece(piece: string): string {
        if (!hasLetter(piece)) {
            return piece.trim();
        }
        const translation = translations[segmentIndex++];
        if (!translation) {
            throw new Error(`Section ${section.id} has more segments than its ${translations.length} translations`);
        }
        return translation.text;
    }

    function translateText(text: string): string {
        return splitText(text, MAX_CHUNK_LENGTH)
            .map((piece, index, pieces) => {
                const isLast = index === pieces.length - 1;
                return translatePiece(piece) + (isLast ? "" : getSeparator(piece, targetLanguage));
            })
            .join("");
    }

    const { id, text, tableCells, ...structure } = section;
    return {
        ...structure,
        ...(tableCells
            ? { text, tableCells: tableCells.map((row) => row.map(translateText)) }
            : { text: translateText(text) }),
        sourceSectionIds: [id],
        warnings: mergeWarnings(translations.flatMap(({ warnings }) => warnings)),
    };
}

function hasLetter(text: string): boolean {
    return /\p{L}/u.test(text);
}

/** Returns what follows the translation of `piece`: its line break, or the target language's sentence spacing. */
function getSeparator(piece: string, targetLanguage: string): string {
    const whitespace = piece.slice(piece.trimEnd().length);
    if (whitespace.includes("\n") || !hasLetter(piece)) {
        return whitespace;
    }
    return SCRIPTS_WITHOUT_SENTENCE_SPACING.has(getLanguageScript(targetLanguage)) ? "" : " ";
}

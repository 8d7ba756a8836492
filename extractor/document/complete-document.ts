import { ExtractionError } from "../errors";
import { assertWithinLimit } from "../limits";
import type { ExtractedDocument, ParsedDocument } from "../sections";
import { detectLanguage } from "./detect-language";
import { getSectionText, sanitizeSections } from "./sanitize-sections";

/** Sanitizes a parsed document, checks it against the limits, and detects its language. */
export function completeDocument(document: ParsedDocument, unreadablePages: number[]): ExtractedDocument {
    const sections = sanitizeSections(document.sections);
    if (sections.length === 0) {
        const reason = unreadablePages.length > 0 ? "unreadable_pages" : "blank_document";
        const { sourceType, pageCount } = document;
        throw new ExtractionError(reason, `No text found: pageCount=${pageCount}`, { sourceType, pageCount });
    }
    const text = sections.map(getSectionText).join(" ");
    assertWithinLimit("character_count", text.length);
    assertWithinLimit("section_count", sections.length);
    assertWithinLimit("page_count", document.pageCount);
    return { ...document, detectedLanguage: detectLanguage(text), unreadablePages, sections };
}

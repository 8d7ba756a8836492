import { ApiError } from "../../errors.js";
import { getPlanLimits, MEGABYTE, type PlanHolder } from "../account/plans.js";
import type { CreateDocumentRequest, Section } from "./schemas.js";

const MAX_PAGE_COUNT = 3000;
const MAX_SCAN_PAGE_COUNT = 50;
const MAX_CHARACTER_COUNT = 6_000_000;
const MAX_SECTION_COUNT = 100_000;

export const MAX_FILE_BODY_BYTES = getPlanLimits({ plan: "max", planExpiresAt: null }).maxFileSizeBytes;

/** Fits the largest Document: 3 bytes of UTF-8 per character and 200 bytes of JSON per Section. */
export const MAX_SECTIONS_BODY_BYTES = MAX_CHARACTER_COUNT * 3 + MAX_SECTION_COUNT * 200;

function assertWithinLimit(count: number, limit: number, unit: string): void {
    if (count > limit) {
        throw new ApiError("document_too_long", `The Document has ${count} ${unit}; the limit is ${limit}.`);
    }
}

/** Throws `file_too_large` if the user's plan does not allow a file of `sizeBytes`. */
export function assertFileSize(user: PlanHolder, sizeBytes: number): void {
    const { maxFileSizeBytes } = getPlanLimits(user);
    if (sizeBytes > maxFileSizeBytes) {
        throw new ApiError("file_too_large", `The file exceeds the plan's limit of ${maxFileSizeBytes / MEGABYTE} MB.`);
    }
}

/** Throws `document_too_long` if the Document has more pages than its source type allows. */
export function assertPageCount({ sourceType, pageCount }: CreateDocumentRequest): void {
    assertWithinLimit(pageCount, sourceType === "scan" ? MAX_SCAN_PAGE_COUNT : MAX_PAGE_COUNT, "pages");
}

/** Throws `document_too_long` if there are too many Sections. */
export function assertSectionCount(sectionCount: number): void {
    assertWithinLimit(sectionCount, MAX_SECTION_COUNT, "Sections");
}

/** Throws `document_too_long` if there are too many characters. */
export function assertCharacterCount(characterCount: number): void {
    assertWithinLimit(characterCount, MAX_CHARACTER_COUNT, "characters");
}

/** Returns the length of all Section texts and table cells, in UTF-16 code units. */
export function countCharacters(sections: readonly Section[]): number {
    const texts = sections.flatMap(({ text, tableCells = [] }) => [text, ...tableCells.flat()]);
    return texts.reduce((total, text) => total + text.length, 0);
}

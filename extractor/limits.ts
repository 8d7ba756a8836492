// The app bundles this module, so it imports only the dependency-free errors module.
import { ExtractionError } from "./errors";

const MEGABYTE = 1024 * 1024;

/** The extractor's upper limits, by the error reason that exceeding each one gives. */
export const EXTRACTION_LIMITS = {
    file_size: 25 * MEGABYTE,
    unpacked_size: 200 * MEGABYTE,
    page_count: 3_000,
    character_count: 6_000_000,
    section_count: 100_000,
} as const;

/** Throws an ExtractionError with the reason `name` if `value` exceeds that limit. */
export function assertWithinLimit(name: keyof typeof EXTRACTION_LIMITS, value: number): void {
    if (value > EXTRACTION_LIMITS[name]) {
        throw new ExtractionError(name, `${name}=${value} exceeds the limit of ${EXTRACTION_LIMITS[name]}`);
    }
}

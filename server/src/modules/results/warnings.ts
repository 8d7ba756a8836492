import type { SectionWarning } from "./schemas.js";

/** Tells whether a translated Section with `warnings` shows text of the original. */
export function isUntranslated(warnings: SectionWarning[]): boolean {
    return warnings.some(({ code }) => code === "untranslated" || code === "blocked");
}

/** Returns one warning for each code, with the distinct values of all that have it. */
export function mergeWarnings(warnings: SectionWarning[]): SectionWarning[] {
    return [...new Set(warnings.map(({ code }) => code))].map((code) => ({
        code,
        values: [...new Set(warnings.flatMap((warning) => (warning.code === code ? warning.values : [])))],
    }));
}

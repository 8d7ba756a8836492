import type { ExportContent } from "../../src/modules/exports/result-html.js";
import type { ResultSection } from "../../src/modules/results/schemas.js";

/** Builds an English to German translation; a string stands for a paragraph. */
export function buildContent(
    items: (string | Partial<ResultSection>)[],
    overrides: Partial<ExportContent> = {},
): ExportContent {
    const sections = items.map((item, order): ResultSection => {
        const fields = typeof item === "string" ? { text: item } : item;
        return {
            order,
            kind: "paragraph",
            text: "",
            page: 1,
            sourceSectionIds: [],
            warnings: [],
            revision: 1,
            ...fields,
        };
    });
    const languages = { sourceLanguage: "en", targetLanguage: "de" };
    return { title: "Lease", kind: "translation", ...languages, createdAt: new Date(0), sections, ...overrides };
}

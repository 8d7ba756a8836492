import type { Section } from "../documents/schemas.js";
import type { SectionContent, SectionWarning } from "../results/schemas.js";
import type { Summary } from "./prompts/summary.js";

/** Converts a summary to a Result's Sections. The overview's last paragraph names the pages of `blockedOrders`. */
export function buildSummarySections(
    { overview, keyPoints }: Summary,
    blockedOrders: number[],
    sources: readonly Section[],
): SectionContent[] {
    const blockedPages = blockedOrders.flatMap((order) => sources[order]?.page ?? []);
    const warnings: SectionWarning[] =
        blockedPages.length > 0 ? [{ code: "blocked", values: formatPageRanges(blockedPages) }] : [];
    const paragraphs = overview.map((text, index) => ({
        kind: "paragraph" as const,
        text,
        page: 1,
        sourceSectionIds: [],
        warnings: index === overview.length - 1 ? warnings : [],
    }));
    const listItems = keyPoints.map(({ text, passageIds }) => {
        const citedSections = passageIds.flatMap((order) => sources[order] ?? []);
        const page = citedSections[0]?.page ?? 1;
        const sourceSectionIds = citedSections.map(({ id }) => id);
        return { kind: "list" as const, level: 1, marker: "•", text, page, sourceSectionIds, warnings: [] };
    });
    return [...paragraphs, ...listItems].map((section, order) => ({ ...section, order }));
}

/** Turns the ascending pages 7, 7, 8 and 30 into "7–8" and "30". */
function formatPageRanges(pages: number[]): string[] {
    const ranges: { first: number; last: number }[] = [];
    for (const page of pages) {
        const range = ranges.at(-1);
        if (range && page <= range.last + 1) {
            range.last = page;
        } else {
            ranges.push({ first: page, last: page });
        }
    }
    return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
}

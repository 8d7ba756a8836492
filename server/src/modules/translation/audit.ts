import { Op } from "sequelize";
import type { Section } from "../documents/schemas.js";
import { loadGlossary } from "../results/content.js";
import { ResultSectionRow } from "../results/model.js";
import type { ResultRun } from "../results/run.js";
import type { GlossaryEntry, SectionContent } from "../results/schemas.js";
import { findIgnoredTerms } from "./glossary.js";
import { listTexts } from "./segments.js";
import { getTermKey } from "./term-matching.js";

/** Reading in pages bounds the memory, and lets other jobs run in between. */
const PAGE_SIZE = 200;

/**
 * Returns the orders of the Sections that contradict the final glossary without a warning. These were committed before
 * a later chunk reported one of their terms.
 */
export async function findInconsistentOrders({ result, sections }: ResultRun): Promise<number[]> {
    const glossary = await loadGlossary(result.id);
    const orders: number[] = [];
    for (let start = 0; start < sections.length && glossary.length > 0; start += PAGE_SIZE) {
        const rows = await ResultSectionRow.findAll({
            where: { resultId: result.id, order: { [Op.between]: [start, start + PAGE_SIZE - 1] } },
            raw: true,
        });
        const pageText = getTermKey(
            sections
                .slice(start, start + PAGE_SIZE)
                .flatMap(listTexts)
                .join("\n"),
        );
        const entries = glossary.filter(({ term }) => pageText.includes(getTermKey(term)));
        const inconsistentRows = rows.filter(
            ({ order, content }) =>
                listUnreportedTerms(sections[order], content, entries, result.targetLanguage).length > 0,
        );
        orders.push(...inconsistentRows.map(({ order }) => order));
    }
    return orders;
}

/** Returns the terms of `source` whose rendering `translation` lacks, except those that its warnings name. */
export function listUnreportedTerms(
    source: Section | undefined,
    translation: SectionContent,
    glossary: GlossaryEntry[],
    targetLanguage: string,
): string[] {
    const reportedTerms = translation.warnings.flatMap(({ values }) => values);
    const translatedTexts = listTexts(translation);
    const ignoredTerms = (source ? listTexts(source) : []).flatMap((sourceText, index) => {
        const translatedText = translatedTexts[index] ?? "";
        return translatedText === sourceText.trim()
            ? []
            : findIgnoredTerms(glossary, sourceText, translatedText, targetLanguage);
    });
    return ignoredTerms.filter((term) => !reportedTerms.includes(term));
}

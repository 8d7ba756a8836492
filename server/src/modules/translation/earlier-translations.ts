import { ResultSectionRow } from "../results/model.js";
import type { ResultRun } from "../results/run.js";
import type { GlossaryEntry, SectionContent, SectionWarning } from "../results/schemas.js";
import { isUntranslated, mergeWarnings } from "../results/warnings.js";
import { listUnreportedTerms } from "./audit.js";

/**
 * Replaces each of `translations` that fell back to the original with the Section's committed translation, if it has
 * one. That one predates a change of `glossary`, so it gets a warning for the terms that it renders differently.
 */
export async function restoreEarlierTranslations(
    { result, sections }: ResultRun,
    translations: SectionContent[],
    glossary: GlossaryEntry[],
): Promise<SectionContent[]> {
    const orders = translations.filter(({ warnings }) => isUntranslated(warnings)).map(({ order }) => order);
    if (orders.length === 0) {
        return translations;
    }
    const rows = await ResultSectionRow.findAll({ where: { resultId: result.id, order: orders }, raw: true });
    const earlierByOrder = new Map(rows.map(({ order, content }) => [order, content]));
    return translations.map((translation) => {
        const earlier = earlierByOrder.get(translation.order);
        if (!earlier || isUntranslated(earlier.warnings)) {
            return translation;
        }
        const values = listUnreportedTerms(sections[earlier.order], earlier, glossary, result.targetLanguage);
        const termWarnings: SectionWarning[] = values.length > 0 ? [{ code: "term_mismatch", values }] : [];
        return { ...earlier, warnings: mergeWarnings([...earlier.warnings, ...termWarnings]) };
    });
}

import type { Section } from "../documents/schemas.js";
import { loadCheckpoints, saveGlossaryEntries, saveResultSections } from "../results/content.js";
import { ResultCheckpoint, ResultSectionRow } from "../results/model.js";
import { commitResult, type ResultRun } from "../results/run.js";
import type { GlossaryEntry } from "../results/schemas.js";
import { restoreEarlierTranslations } from "./earlier-translations.js";
import { extendGlossary } from "./glossary.js";
import { listSegments, rebuildSection, type TranslatedSegment } from "./segments.js";
import type { TranslatedChunk } from "./translate-batch.js";

/** What a translation has committed, as far as the next commit depends on it. */
export interface Progress {
    completedCount: number;
    glossary: GlossaryEntry[];
    /** The translations of the first segments of a Section that spans chunks. */
    partialTranslations: TranslatedSegment[];
}

/** Returns the Sections that are left to translate: the stale ones, then those after the last committed one. */
export async function listRemainingSections({ result, sections }: ResultRun): Promise<Section[]> {
    const where = { resultId: result.id };
    const staleRows = await ResultSectionRow.findAll({
        attributes: ["order"],
        where: { ...where, isStale: true },
        raw: true,
    });
    const staleOrders = new Set(staleRows.map(({ order }) => order));
    const lastOrder = (await ResultSectionRow.max<number | null, ResultSectionRow>("order", { where })) ?? -1;
    return sections.filter(({ order }) => order > lastOrder || staleOrders.has(order));
}

/** Returns the committed translations of the first remaining Section's segments. */
export async function loadPartialTranslations({ result }: ResultRun): Promise<TranslatedSegment[]> {
    const checkpoints = await loadCheckpoints<TranslatedSegment[]>(result.id);
    return [...checkpoints.values()].flat();
}

/** Stores the chunk's completed Sections, its new terms and its part of an unfinished Section in one transaction. */
export async function commitChunk(run: ResultRun, progress: Progress, chunk: TranslatedChunk): Promise<Progress> {
    const { id: resultId, targetLanguage, totalCount } = run.result;
    // The translations are in document order, so each completed Section takes its own from the front.
    const translations = [...progress.partialTranslations, ...chunk.translations];
    const rebuiltSections = chunk.completedSections.map((section) =>
        rebuildSection(section, translations.splice(0, listSegments(section).length), targetLanguage),
    );
    const glossary = extendGlossary(progress.glossary, chunk.newTerms);
    const sections = await restoreEarlierTranslations(run, rebuiltSections, glossary);
    const savedSegmentCount = sections.length > 0 ? 0 : progress.partialTranslations.length;
    const savedTermCount = progress.glossary.length;
    // Sections that the final audit translates again are counted already.
    const completedCount = Math.min(progress.completedCount + sections.length, totalCount);

    await run.context.database.transaction(async (transaction) => {
        const result = await commitResult(run, { completedCount }, transaction);
        await saveResultSections(result, sections, transaction);
        await saveGlossaryEntries(result, glossary.slice(savedTermCount), savedTermCount, transaction);
        if (savedSegmentCount < progress.partialTranslations.length) {
            await ResultCheckpoint.destroy({ where: { resultId }, transaction });
        }
        if (savedSegmentCount < translations.length) {
            const checkpoint = {
                resultId,
                position: savedSegmentCount,
                content: translations.slice(savedSegmentCount),
            };
            await ResultCheckpoint.create(checkpoint, { returning: false, transaction });
        }
    });
    return { completedCount, glossary, partialTranslations: translations };
}

import { isAiError } from "../../gemini/ai-error.js";
import { lockUser } from "../account/service.js";
import { loadGlossary, saveGlossaryEntries } from "../results/content.js";
import { enqueueResultJob } from "../results/jobs.js";
import { ResultSectionRow } from "../results/model.js";
import { commitResult, type ResultRun } from "../results/run.js";
import type { GlossaryEntry } from "../results/schemas.js";
import { findInconsistentOrders } from "./audit.js";
import { getChunkContext } from "./chunk-context.js";
import { planChunks } from "./chunks.js";
import { extendGlossary } from "./glossary.js";
import { requestInitialGlossary } from "./initial-glossary.js";
import type { LanguagePair } from "./language-pair.js";
import { commitChunk, listRemainingSections, loadPartialTranslations, type Progress } from "./progress.js";
import { translateBatch, type BatchOptions } from "./translate-batch.js";

/**
 * Translates the next batch of chunks, then enqueues the job for the batch after it. A long document thus goes to the
 * back of the queue after each batch, and cannot hold up other users.
 */
export async function translateNextBatch(run: ResultRun): Promise<void> {
    const { context, result, sections, gemini } = run;
    const glossary = result.glossaryState === "pending" ? await startGlossary(run) : await loadGlossary(result.id);
    const remainingSections = await listRemainingSections(run);
    const partialTranslations = await loadPartialTranslations(run);
    const chunks = planChunks(remainingSections, context.config.translationBatchSize, partialTranslations.length);

    const options: BatchOptions = {
        gemini,
        glossary,
        languages: getLanguages(run),
        acceptsNewTerms: result.glossaryState !== "closed",
        getContext: ({ segments: [segment] }) => (segment ? getChunkContext(segment, sections) : null),
    };
    let progress: Progress = { completedCount: result.completedCount, glossary, partialTranslations };
    for await (const chunk of translateBatch(options, chunks)) {
        progress = await commitChunk(run, progress, chunk);
    }

    const isLastBatch = chunks.flatMap((chunk) => chunk.completedSections).length === remainingSections.length;
    if (!isLastBatch) {
        return enqueueNextBatch(run);
    }
    const inconsistentOrders = options.acceptsNewTerms ? await findInconsistentOrders(run) : [];
    if (inconsistentOrders.length > 0) {
        return enqueueNextBatch(run, inconsistentOrders);
    }
    await commitResult(run, { status: "done", runId: null, glossaryState: "closed" });
}

function getLanguages({ result: { sourceLanguage, targetLanguage } }: ResultRun): LanguagePair {
    return { sourceLanguage, targetLanguage };
}

/** Entries that the user added before the job started keep their renderings. */
async function startGlossary(run: ResultRun): Promise<GlossaryEntry[]> {
    const hasSeveralChunks = planChunks(run.sections, 2).length > 1;
    const terms = hasSeveralChunks ? await tryInitialGlossary(run) : [];
    const glossary = extendGlossary(await loadGlossary(run.result.id), terms);
    await run.context.database.transaction(async (transaction) => {
        const result = await commitResult(run, { glossaryState: "open" }, transaction);
        await saveGlossaryEntries(result, glossary, 0, transaction);
    });
    return glossary;
}

/** A failure of Gemini leaves the glossary empty. The daily limit does not, as it fails the chunks too. */
async function tryInitialGlossary(run: ResultRun): Promise<GlossaryEntry[]> {
    try {
        return await requestInitialGlossary(run.gemini, run.sections, getLanguages(run));
    } catch (error) {
        if (!isAiError(error, "timeout", "ai_unavailable", "invalid_response", "blocked")) {
            throw error;
        }
        run.context.logger.warn({ err: error, resultId: run.result.id }, "The glossary starts empty");
        return [];
    }
}

/** `inconsistentOrders` become stale and close the glossary, so that they are translated again only once. */
async function enqueueNextBatch(run: ResultRun, inconsistentOrders: number[] = []): Promise<void> {
    const { context, result } = run;
    await context.database.transaction(async (transaction) => {
        const user = await lockUser(result.userId, transaction);
        if (inconsistentOrders.length === 0) {
            await commitResult(run, { runId: null }, transaction);
        } else {
            await commitResult(run, { runId: null, glossaryState: "closed" }, transaction);
            const where = { resultId: result.id, order: inconsistentOrders };
            await ResultSectionRow.update({ isStale: true }, { where, transaction });
        }
        await enqueueResultJob(context, user, result, transaction);
    });
}

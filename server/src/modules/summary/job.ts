import { AiError } from "../../gemini/ai-error.js";
import { loadCheckpoints, saveResultSections } from "../results/content.js";
import { ResultCheckpoint } from "../results/model.js";
import { commitResult, type ResultRun } from "../results/run.js";
import { planParts, type Passage } from "./parts.js";
import { requestSummary } from "./request-summary.js";
import { buildSummarySections } from "./sections.js";
import { concatenateSummaries, summarizePassages, type PassageSummaries } from "./summarize-passages.js";

/** Summarizes the Document in one call, or a long one part by part and then in one call over the parts' points. */
export async function summarizeDocument(run: ResultRun): Promise<void> {
    const { context, result, sections, gemini } = run;
    const { targetLanguage } = result;
    const length = result.summaryLength ?? "standard";
    const parts = planParts(sections);
    const { summaries, blockedOrders, isDivided } =
        parts.length === 1
            ? await summarizePassages(gemini, parts.flat(), length, targetLanguage)
            : await summarizeParts(run, parts);
    if (!summaries[0]) {
        throw new AiError("blocked", `Gemini blocked all ${blockedOrders.length} passages of the Document`);
    }
    const summary = isDivided
        ? await requestSummary(gemini, { parts: summaries }, length, targetLanguage)
        : summaries[0];

    await context.database.transaction(async (transaction) => {
        const counts = { completedCount: parts.length, totalCount: parts.length };
        const doneResult = await commitResult(run, { ...counts, status: "done", runId: null }, transaction);
        await saveResultSections(doneResult, buildSummarySections(summary, blockedOrders, sections), transaction);
        await ResultCheckpoint.destroy({ where: { resultId: result.id }, transaction });
    });
}

/** Waits for all parts even if one fails, so that Retry repeats only the failed ones. */
async function summarizeParts(run: ResultRun, parts: Passage[][]): Promise<PassageSummaries> {
    const checkpoints = await loadCheckpoints<PassageSummaries>(run.result.id);
    await commitResult(run, { totalCount: parts.length });
    const promises = parts.map(
        async (passages, position) => checkpoints.get(position) ?? summarizePart(run, passages, position),
    );
    await Promise.allSettled(promises);
    return concatenateSummaries(await Promise.all(promises));
}

/** A part that is blocked entirely gets no checkpoint, so that Retry requests it again. */
async function summarizePart(run: ResultRun, passages: Passage[], position: number): Promise<PassageSummaries> {
    const { id: resultId, targetLanguage } = run.result;
    const content = await summarizePassages(run.gemini, passages, "part", targetLanguage);
    if (content.summaries.length === 0) {
        return content;
    }
    await run.context.database.transaction(async (transaction) => {
        const result = await commitResult(run, {}, transaction);
        await result.increment("completedCount", { transaction });
        await ResultCheckpoint.create({ resultId, position, content }, { returning: false, transaction });
    });
    return content;
}

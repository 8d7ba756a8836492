import type { Section } from "../documents/schemas.js";
import { loadCheckpoints, saveResultSections } from "../results/content.js";
import { ResultCheckpoint } from "../results/model.js";
import { commitResult, type ResultRun } from "../results/run.js";
import type { SectionContent } from "../results/schemas.js";
import { planParts, type Passage } from "./parts.js";
import type { Summary } from "./prompts/summary.js";
import { requestSummary } from "./request-summary.js";

/** Summarizes the Document in one call, or a long one part by part and then in one call over the parts' points. */
export async function summarizeDocument(run: ResultRun): Promise<void> {
    const { context, result, sections, gemini } = run;
    const parts = planParts(sections);
    const source = parts.length === 1 ? { passages: parts.flat() } : { parts: await summarizeParts(run, parts) };
    const summary = await requestSummary(gemini, source, result.summaryLength ?? "standard", result.targetLanguage);

    await context.database.transaction(async (transaction) => {
        const counts = { completedCount: parts.length, totalCount: parts.length };
        const doneResult = await commitResult(run, { ...counts, status: "done", runId: null }, transaction);
        await saveResultSections(doneResult, buildSections(summary, sections), transaction);
        await ResultCheckpoint.destroy({ where: { resultId: result.id }, transaction });
    });
}

/** Waits for all parts even if one fails, so that Retry repeats only the failed ones. */
async function summarizeParts(run: ResultRun, parts: Passage[][]): Promise<Summary[]> {
    const checkpoints = await loadCheckpoints<Summary>(run.result.id);
    await commitResult(run, { totalCount: parts.length });
    const summaries = parts.map(
        async (passages, position) => checkpoints.get(position) ?? summarizePart(run, passages, position),
    );
    await Promise.allSettled(summaries);
    return Promise.all(summaries);
}

async function summarizePart(run: ResultRun, passages: Passage[], position: number): Promise<Summary> {
    const { id: resultId, targetLanguage } = run.result;
    const summary = await requestSummary(run.gemini, { passages }, "part", targetLanguage);
    await run.context.database.transaction(async (transaction) => {
        const result = await commitResult(run, {}, transaction);
        await result.increment("completedCount", { transaction });
        await ResultCheckpoint.create({ resultId, position, content: summary }, { returning: false, transaction });
    });
    return summary;
}

function buildSections({ overview, keyPoints }: Summary, sources: readonly Section[]): SectionContent[] {
    const paragraphs = overview.map((text) => ({ kind: "paragraph" as const, text, page: 1, sourceSectionIds: [] }));
    const listItems = keyPoints.map(({ text, passageIds }) => {
        const citedSections = passageIds.flatMap((order) => sources[order] ?? []);
        const page = citedSections[0]?.page ?? 1;
        const sourceSectionIds = citedSections.map(({ id }) => id);
        return { kind: "list" as const, level: 1, marker: "•", text, page, sourceSectionIds };
    });
    return [...paragraphs, ...listItems].map((section, order) => ({ ...section, order, warnings: [] }));
}

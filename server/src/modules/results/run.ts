import { randomUUID } from "node:crypto";
import { literal, type InferAttributes, type Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { AiError } from "../../gemini/ai-error.js";
import type { GeminiClient } from "../../gemini/client.js";
import { classifyJobError } from "../../gemini/job-failure.js";
import { createUserGeminiClient } from "../../gemini/user-client.js";
import { runWithCancellation } from "../../plugins/cancellation.js";
import type { JobExecution } from "../../plugins/queue.js";
import { getOwnedDocument } from "../documents/ownership.js";
import type { Section } from "../documents/schemas.js";
import { loadSections } from "../documents/sections.js";
import { ACTIVE_STATUSES, Result } from "./model.js";

type ResultFields = Partial<InferAttributes<Result>>;

/** One execution of a Result's job. */
export interface ResultRun {
    context: AppContext;
    /** The Result as it was when the run started. */
    result: Result;
    sections: readonly Section[];
    /** Its requests abort when the run ends or is revoked. */
    gemini: GeminiClient;
}

/**
 * Claims an unfinished Result and calls `work`. The claim revokes any earlier run, as do Stop, a glossary edit and
 * deletion. A revoked run cannot commit and ends quietly, which makes every job safe to run twice.
 */
export async function runResult(
    context: AppContext,
    resultId: string,
    execution: JobExecution,
    work: (run: ResultRun) => Promise<void>,
): Promise<void> {
    const result = await updateResult({ status: "running", runId: randomUUID() }, { id: resultId });
    if (!result) {
        return;
    }

    const options = { logger: context.logger, signal: execution.signal, isCancelled: () => isRevoked(result) };
    try {
        await runWithCancellation(options, async (signal) => {
            const sections = await loadSections(await getOwnedDocument(result.userId, result.documentId));
            await work({ context, result, sections, gemini: createUserGeminiClient(context, result.userId, signal) });
        });
    } catch (error) {
        if (await isRevoked(result)) {
            return;
        }
        const errorCode = classifyJobError(error, execution, context.logger.child({ resultId }), "Result failed");
        await updateResult({ status: "failed", errorCode, runId: null }, { id: resultId, runId: result.runId });
    }
}

/** Updates the run's Result and raises its revision; throws `cancelled` if the run is revoked. */
export async function commitResult(run: ResultRun, fields: ResultFields, transaction?: Transaction): Promise<Result> {
    const { id, runId } = run.result;
    const result = await updateResult(fields, { id, runId }, transaction);
    if (!result) {
        throw new AiError("cancelled", `Run ${runId} of Result ${id} is revoked`);
    }
    return result;
}

async function updateResult(
    fields: ResultFields,
    where: Pick<ResultFields, "id" | "runId">,
    transaction?: Transaction,
): Promise<Result | undefined> {
    const [, [result]] = await Result.update(
        { ...fields, revision: literal("revision + 1") },
        { where: { ...where, status: ACTIVE_STATUSES }, returning: true, transaction },
    );
    return result;
}

async function isRevoked({ id, runId }: Result): Promise<boolean> {
    return (await Result.count({ where: { id, runId } })) === 0;
}

import type { Transaction } from "sequelize";
import { z } from "zod";
import type { AppContext } from "../../context.js";
import { buildLiveJobCondition, defineJob, enqueueJob } from "../../plugins/queue.js";
import { idSchema } from "../../schemas.js";
import type { User } from "../account/model.js";
import type { Result } from "./model.js";

const payloadSchema = z.object({ resultId: idSchema });

export const translateBatchJob = defineJob({ name: "translate_batch", pool: "results", payloadSchema });
export const summarizeDocumentJob = defineJob({ name: "summarize_document", pool: "results", payloadSchema });

/** Enqueues the job that continues `result`, behind the waiting jobs of the same priority. */
export function enqueueResultJob(
    context: AppContext,
    user: User,
    { id, kind }: Result,
    transaction: Transaction,
): Promise<void> {
    const jobType = kind === "translation" ? translateBatchJob : summarizeDocumentJob;
    return enqueueJob(context, jobType, { resultId: id }, { user, subjectId: id, transaction });
}

/** Fails the unfinished Results whose job has no attempts left, so that their users can retry them. */
export async function failAbandonedResults({ database }: AppContext): Promise<void> {
    await database.query(
        `UPDATE results SET status = 'failed', error_code = 'internal_error', run_id = NULL, revision = revision + 1
        WHERE status IN ('queued', 'running') AND NOT ${buildLiveJobCondition("results.user_id", "results.id")}`,
    );
}

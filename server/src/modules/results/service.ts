import type { CreationAttributes, Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { User } from "../account/model.js";
import { chargeQuota } from "../account/quota.js";
import { lockUser } from "../account/service.js";
import type { Document } from "../documents/model.js";
import { getOwnedDocument } from "../documents/ownership.js";
import { assertDailyBudget } from "../limits/ai-limits.js";
import { listResultSections, loadGlossary } from "./content.js";
import { enqueueResultJob } from "./jobs.js";
import { ACTIVE_STATUSES, Result } from "./model.js";
import type { ResultChanges, ResultResponse } from "./schemas.js";

const MAX_ACTIVE_RESULTS = 5;

type NewResult = Omit<CreationAttributes<Result>, "userId" | "documentId">;

/** Converts a Result to its API representation. */
export function serializeResult(result: Result): ResultResponse {
    const { userId, glossaryRevision, glossaryState, runId, createdAt, ...fields } = result.get();
    return { ...fields, createdAt: createdAt.toISOString() };
}

/** Returns the user's Result, locked if `transaction` is given; throws `not_found` if it is not theirs. */
export async function getOwnedResult(userId: string, id: string, transaction?: Transaction): Promise<Result> {
    const result = await Result.findOne({ where: { id, userId }, transaction, lock: transaction?.LOCK.UPDATE });
    if (!result) {
        throw new ApiError("not_found", `Result ${id} does not exist.`);
    }
    return result;
}

/**
 * Charges quota, stores the Result and enqueues its job in one transaction. A repeated ID returns the same Result.
 * `getAttributes` receives the Document as it is under the user's lock, when its Sections can no longer change.
 */
export function createResult(
    context: AppContext,
    userId: string,
    documentId: string,
    getAttributes: (document: Document) => NewResult,
): Promise<ResultResponse> {
    return context.database.transaction(async (transaction) => {
        const user = await chargeQuota(userId, [documentId], transaction);
        const document = await getOwnedDocument(userId, documentId, transaction);
        const attributes = getAttributes(document);
        const existing = await Result.findByPk(attributes.id, { transaction });
        if (existing) {
            assertSameResult(existing, document, attributes);
            return serializeResult(existing);
        }
        await assertCanStart(context, user, transaction);
        const result = await Result.create({ ...attributes, userId, documentId }, { transaction });
        await enqueueResultJob(context, user, result, transaction);
        return serializeResult(result);
    });
}

/** Returns all of the user's Results, newest first. */
export async function listResults(userId: string): Promise<{ results: ResultResponse[] }> {
    const results = await Result.findAll({ where: { userId }, order: [["createdAt", "DESC"]] });
    return { results: results.map(serializeResult) };
}

/** Returns the Result with the content that changed after `afterRevision`. */
export async function getResultChanges(userId: string, id: string, afterRevision: number): Promise<ResultChanges> {
    // The Result is read first, so the content is at least as new as the revision that the client will send next.
    const result = await getOwnedResult(userId, id);
    const sections = result.revision > afterRevision ? await listResultSections(id, afterRevision) : [];
    return {
        result: serializeResult(result),
        // Sections committed since then wait for the next poll, so that they agree with `completedCount`.
        sections: sections.filter(({ revision }) => revision <= result.revision),
        glossary: result.glossaryRevision > afterRevision ? await loadGlossary(id) : null,
    };
}

/** Resumes a failed Result after its last committed work, and returns any other unchanged. */
export function retryResult(context: AppContext, userId: string, id: string): Promise<ResultResponse> {
    return context.database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        const result = await getOwnedResult(userId, id, transaction);
        if (result.status === "failed") {
            await restartResult(context, user, result, transaction);
        }
        return serializeResult(result);
    });
}

/** Queues `result` again and revokes its running job. `transaction` holds the locks of `user` and `result`. */
export async function restartResult(
    context: AppContext,
    user: User,
    result: Result,
    transaction: Transaction,
): Promise<void> {
    if (!ACTIVE_STATUSES.includes(result.status)) {
        await assertCanStart(context, user, transaction);
    }
    await result.update(
        { status: "queued", errorCode: null, runId: null, revision: result.revision + 1 },
        { transaction },
    );
    await enqueueResultJob(context, user, result, transaction);
}

/** Fails a queued or running Result as cancelled, keeping its content, and returns any other unchanged. */
export function stopResult({ database }: AppContext, userId: string, id: string): Promise<ResultResponse> {
    return database.transaction(async (transaction) => {
        const result = await getOwnedResult(userId, id, transaction);
        if (ACTIVE_STATUSES.includes(result.status)) {
            await result.update(
                { status: "failed", errorCode: "cancelled", runId: null, revision: result.revision + 1 },
                { transaction },
            );
        }
        return serializeResult(result);
    });
}

/** Deletes the Result with its content; its job then stops by itself. */
export async function deleteResult(userId: string, id: string): Promise<void> {
    const result = await getOwnedResult(userId, id);
    await result.destroy();
}

function assertSameResult(existing: Result, document: Document, { id, kind }: NewResult): void {
    if (existing.userId !== document.userId) {
        throw new ApiError("not_found", `Result ${id} does not exist.`);
    }
    if (existing.documentId !== document.id || existing.kind !== kind) {
        throw new ApiError("conflict", `Result ${id} exists with another Document or kind.`);
    }
}

async function assertCanStart(context: AppContext, user: User, transaction: Transaction): Promise<void> {
    const activeCount = await Result.count({ where: { userId: user.id, status: ACTIVE_STATUSES }, transaction });
    if (activeCount >= MAX_ACTIVE_RESULTS) {
        throw new ApiError("too_many_results", `The limit is ${MAX_ACTIVE_RESULTS} queued or running Results.`);
    }
    await assertDailyBudget(context, user, transaction);
}

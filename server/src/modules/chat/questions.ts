import { addMilliseconds } from "date-fns/addMilliseconds";
import { Op, type Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { enqueueJob } from "../../plugins/queue.js";
import { chargeQuota } from "../account/quota.js";
import { lockUser } from "../account/service.js";
import { MIN_MEMBER_COUNT } from "../channels/schemas.js";
import { assertDailyBudget } from "../limits/ai-limits.js";
import { answerQuestionJob } from "./jobs.js";
import { Message, Thread } from "./model.js";
import type { SendMessageRequest, ThreadChanges } from "./schemas.js";
import { getOwnedScope, type Scope } from "./scope.js";
import { serializeThreadChanges } from "./threads.js";

/** Stores a question and enqueues its answer. Repeating it adds nothing, and restarts the answer if that failed. */
export function sendQuestion(
    context: AppContext,
    userId: string,
    threadId: string,
    request: SendMessageRequest,
): Promise<ThreadChanges> {
    return context.database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        const scope = await getOwnedScope(userId, threadId, transaction);
        const thread = await lockThread(userId, threadId, scope, transaction);
        const existingTurn = await findTurn(thread, request.id, transaction);
        if (existingTurn && existingTurn.answer.status !== "failed") {
            return serializeThreadChanges(thread, [existingTurn.question, existingTurn.answer]);
        }

        assertEnoughMembers(scope);
        await chargeQuota(userId, scope.documentIds, transaction);
        await assertDailyBudget(context, user, transaction);

        await thread.update({ revision: thread.revision + 1 }, { transaction });
        const { question, answer } = existingTurn ?? (await createTurn(thread, request, transaction));
        answer.set({ status: "sending", errorCode: null, documentIds: scope.documentIds, revision: thread.revision });
        await answer.save({ transaction });
        await enqueueJob(
            context,
            answerQuestionJob,
            { messageId: answer.id },
            { user, subjectId: answer.id, transaction },
        );
        return serializeThreadChanges(thread, [question, answer]);
    });
}

interface StoredTurn {
    question: Message;
    answer: Message;
}

function assertEnoughMembers({ channelId, documentIds }: Scope): void {
    if (channelId && documentIds.length < MIN_MEMBER_COUNT) {
        const message = `Channel ${channelId} has ${documentIds.length} of the ${MIN_MEMBER_COUNT} Documents that chat needs.`;
        throw new ApiError("channel_too_small", message);
    }
}

async function lockThread(userId: string, id: string, scope: Scope, transaction: Transaction): Promise<Thread> {
    const thread = await Thread.findOne({ where: { id, userId }, lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    const { documentId, channelId } = scope;
    return thread ?? Thread.create({ id, userId, documentId, channelId }, { transaction });
}

async function findTurn(thread: Thread, questionId: string, transaction: Transaction): Promise<StoredTurn | undefined> {
    const [question, answer] = await Message.findAll({
        where: { [Op.or]: [{ id: questionId }, { questionId }] },
        order: ["position"],
        transaction,
    });
    if (!question) {
        return undefined;
    }
    if (!answer || question.threadId !== thread.id) {
        throw new ApiError("conflict", `Message ID ${questionId} is in use by another Message.`);
    }
    return { question, answer };
}

/** Stores the question, and returns it with its answer, which is not saved yet. */
async function createTurn(
    thread: Thread,
    { id, text }: SendMessageRequest,
    transaction: Transaction,
): Promise<StoredTurn> {
    const common = { threadId: thread.id, revision: thread.revision };
    const question = await Message.create(
        { ...common, id, text, status: "sent", createdAt: new Date() },
        { transaction },
    );
    // A later time keeps the answer after its question for a client that sorts by createdAt.
    const createdAt = addMilliseconds(question.createdAt, 1);
    return { question, answer: Message.build({ ...common, questionId: id, status: "sending", createdAt }) };
}

import type { InferAttributes, WhereOptions } from "sequelize";
import { z } from "zod";
import type { AppContext } from "../../context.js";
import { AiError } from "../../gemini/ai-error.js";
import { classifyJobError } from "../../gemini/job-failure.js";
import { createUserGeminiClient } from "../../gemini/user-client.js";
import { runWithCancellation } from "../../plugins/cancellation.js";
import { buildLiveJobCondition, defineJob, type JobExecution } from "../../plugins/queue.js";
import { idSchema } from "../../schemas.js";
import { generateAnswer } from "./answering/generate-answer.js";
import { loadQuestion } from "./load-question.js";
import { Message } from "./model.js";
import { advanceRevision } from "./threads.js";

/** The user is waiting, so a job that keeps throwing gives up after seconds rather than minutes. */
const MAX_ATTEMPTS = 3;

export const answerQuestionJob = defineJob({
    name: "answer_question",
    pool: "chat",
    payloadSchema: z.object({ messageId: idSchema }),
    maxAttempts: MAX_ATTEMPTS,
});

type MessageFields = Partial<InferAttributes<Message>>;

/** Writes a pending answer, or fails it. Ends quietly if it was deleted or is already finished. */
export async function answerQuestion(context: AppContext, messageId: string, execution: JobExecution): Promise<void> {
    const message = await Message.findOne({
        where: { id: messageId, status: "sending" },
        include: ["thread", "question"],
    });
    if (!message?.thread) {
        return;
    }
    const { userId } = message.thread;
    const isCancelled = async (): Promise<boolean> => (await Message.count({ where: matchUnchanged(message) })) === 0;
    const cancellation = { logger: context.logger, signal: execution.signal, isCancelled };

    try {
        const answer = await runWithCancellation(cancellation, async (signal) => {
            const question = await loadQuestion(userId, message);
            if (question.members.length === 0) {
                throw new AiError("cancelled", `Every Document of Message ${messageId} was deleted`);
            }
            return generateAnswer(createUserGeminiClient(context, userId, signal), question);
        });
        await finishAnswer(context, message, { ...answer, status: "sent" });
    } catch (error) {
        const errorCode = classifyJobError(error, execution, context.logger.child({ messageId }), "Answer failed");
        await finishAnswer(context, message, { status: "failed", errorCode });
    }
}

/** Fails the pending answers whose job has no attempts left, so that their users can retry them. */
export async function failAbandonedAnswers(context: AppContext): Promise<void> {
    const hasNoJob = context.database.literal(`NOT ${buildLiveJobCondition("thread.user_id", '"Message".id')}`);
    const messages = await Message.findAll({ where: [{ status: "sending" }, hasNoJob], include: "thread" });
    for (const message of messages) {
        await finishAnswer(context, message, { status: "failed", errorCode: "internal_error" });
    }
}

/** Matches a Message only as it was read, so that a job that runs twice or late overwrites nothing. */
function matchUnchanged({ id, revision }: Message): WhereOptions<Message> {
    return { id, revision };
}

async function finishAnswer({ database }: AppContext, message: Message, fields: MessageFields): Promise<void> {
    await database.transaction(async (transaction) => {
        const thread = await advanceRevision(message.threadId, transaction);
        if (thread) {
            await Message.update(
                { ...fields, revision: thread.revision },
                { where: matchUnchanged(message), transaction },
            );
        }
    });
}

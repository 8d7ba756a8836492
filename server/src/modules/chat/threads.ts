import { literal, Op, type Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { Message, Thread } from "./model.js";
import type { MessageResponse, ThreadChanges, ThreadList } from "./schemas.js";
import { getOwnedScope } from "./scope.js";

/** Returns the user's threads that ever had a Message. */
export async function listThreads(userId: string): Promise<ThreadList> {
    const threads = await Thread.findAll({ where: { userId } });
    return {
        threads: threads.map(({ id, channelId, revision }) => ({
            id,
            scope: channelId ? "channel" : "document",
            revision,
        })),
    };
}

/** Returns the Messages that were added or changed after `afterRevision`, oldest first. */
export async function getThreadChanges(
    userId: string,
    threadId: string,
    afterRevision: number,
): Promise<ThreadChanges> {
    const thread = await findOwnedThread(userId, threadId);
    if (!thread) {
        return { revision: 0, clearedAtRevision: 0, messages: [] };
    }
    if (thread.revision <= afterRevision) {
        return serializeThreadChanges(thread, []);
    }
    // The thread was read first, so a change in between is sent twice rather than skipped.
    const where = { threadId, revision: { [Op.gt]: afterRevision } };
    return serializeThreadChanges(thread, await Message.findAll({ where, order: ["position"] }));
}

/** Deletes every Message of a thread, including an answer that is still being written. */
export async function clearThread({ database }: AppContext, userId: string, threadId: string): Promise<void> {
    if (!(await findOwnedThread(userId, threadId))) {
        return;
    }
    await database.transaction(async (transaction) => {
        const thread = await advanceRevision(threadId, transaction);
        if (thread) {
            await thread.update({ clearedAtRevision: thread.revision }, { transaction });
            await Message.destroy({ where: { threadId }, transaction });
        }
    });
}

/** Raises a thread's revision, if the thread exists. The row lock makes revisions commit in ascending order. */
export async function advanceRevision(threadId: string, transaction: Transaction): Promise<Thread | undefined> {
    const [, [thread]] = await Thread.update(
        { revision: literal("revision + 1") },
        { where: { id: threadId }, returning: true, transaction },
    );
    return thread;
}

/** Converts a thread and some of its Messages to their API form. */
export function serializeThreadChanges({ revision, clearedAtRevision }: Thread, messages: Message[]): ThreadChanges {
    return { revision, clearedAtRevision, messages: messages.map(serializeMessage) };
}

/** Returns null if the scope is the user's and has no thread yet. */
async function findOwnedThread(userId: string, threadId: string): Promise<Thread | null> {
    const thread = await Thread.findOne({ where: { id: threadId, userId } });
    if (!thread) {
        await getOwnedScope(userId, threadId);
    }
    return thread;
}

function serializeMessage(message: Message): MessageResponse {
    const { position, documentIds, createdAt, ...fields } = message.get();
    return { ...fields, role: message.questionId ? "assistant" : "user", createdAt: createdAt.toISOString() };
}

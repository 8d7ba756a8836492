import type { ThreadChanges } from "@/models/api";
import { isUnsent, UNSENT_REVISION, type MessageRecord, type ThreadRecord } from "@/models/message";
import type { Store } from "@/storage/store";

/** Tells whether the phone holds the Document or Channel that `threadId` names. */
export function hasScope(store: Store, threadId: string): boolean {
    return store.documents.get(threadId) !== undefined || store.channels.get(threadId) !== undefined;
}

/** Returns the Messages of `threadId`, in no defined order. */
export function getMessages(store: Store, threadId: string): MessageRecord[] {
    return store.messages.getAll().filter((message) => message.threadId === threadId);
}

/** Merges `changes` into the record of `threadId`, creating it unless its scope has been deleted. */
export function updateThread(store: Store, threadId: string, changes: Partial<ThreadRecord>): Promise<void> {
    return store.threads.putAll(() =>
        hasScope(store, threadId)
            ? [{ id: threadId, revision: 0, draft: "", ...store.threads.get(threadId), ...changes }]
            : [],
    );
}

/** Stores a new question as failed, so that it offers Retry if the app stops before the server acknowledges it. */
export async function addQuestion(store: Store, threadId: string, id: string, text: string): Promise<void> {
    // A phone whose clock is behind the server's must not sort the question before earlier ones.
    const time = getMessages(store, threadId).reduce(
        (latestTime, message) => Math.max(latestTime, Date.parse(message.createdAt) + 1),
        Date.now(),
    );
    await store.messages.put({
        id,
        threadId,
        role: "user",
        questionId: null,
        text,
        status: "failed",
        errorCode: null,
        statements: [],
        isNotFound: false,
        silentDocumentIds: [],
        partlySearchedDocumentIds: [],
        revision: UNSENT_REVISION,
        createdAt: new Date(time).toISOString(),
    });
}

/** Stores the Messages of one response and drops those that were cleared. Unsent questions stay. */
export async function saveThreadChanges(store: Store, threadId: string, changes: ThreadChanges): Promise<void> {
    const clearedMessages = getMessages(store, threadId).filter(
        (message) => !isUnsent(message) && message.revision <= changes.clearedAtRevision,
    );
    await store.messages.remove(clearedMessages.map((message) => message.id));
    await store.messages.putAll(() => (hasScope(store, threadId) ? changes.messages : []));
}

/** Removes every Message of `threadIds`. */
export function removeMessages(store: Store, threadIds: string[]): Promise<void> {
    const messages = store.messages.getAll().filter((message) => threadIds.includes(message.threadId));
    return store.messages.remove(messages.map((message) => message.id));
}

/** Removes the chat history and the drafts of deleted Documents or Channels. */
export async function removeThreads(store: Store, threadIds: string[]): Promise<void> {
    await removeMessages(store, threadIds);
    await store.threads.remove(threadIds);
}

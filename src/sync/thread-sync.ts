import { getData, withId } from "@/api/client";
import { ApiError, isMissingResource } from "@/models/errors";
import { isUnsent } from "@/models/message";
import { hasScope, removeMessages, saveThreadChanges, updateThread } from "@/storage/message-storage";
import { recordQuotaCharge } from "@/sync/account-sync";
import { uploadChannel } from "@/sync/channel-sync";
import type { Connection } from "@/sync/connection";
import { uploadDocumentText } from "@/sync/document-upload";

/** Orders the requests of one thread, so that an older response never overwrites a newer one. */
function runThreadRequest(connection: Connection, threadId: string, task: () => Promise<void>): Promise<void> {
    return connection.runExclusive(`thread:${threadId}`, task);
}

/** Fetches what has changed in a thread since the phone's revision. */
export function pullThread(connection: Connection, threadId: string): Promise<void> {
    const { api, store } = connection;
    return runThreadRequest(connection, threadId, async () => {
        const params = { path: { id: threadId }, query: { afterRevision: store.threads.get(threadId)?.revision ?? 0 } };
        const changes = await getData(api.GET("/threads/{id}/messages", { params }));
        await saveThreadChanges(store, threadId, changes);
        await updateThread(store, threadId, { revision: changes.revision });
    });
}

/** Downloads the chat history of every thread that has changed on the server. */
export async function pullThreads(connection: Connection): Promise<void> {
    const { api, store } = connection;
    const { threads } = await getData(api.GET("/threads"));
    for (const { id, revision } of threads) {
        if (hasScope(store, id) && revision > (store.threads.get(id)?.revision ?? 0)) {
            await pullThread(connection, id).catch(ignoreMissingResource);
        }
    }
}

async function postQuestion(connection: Connection, threadId: string, questionId: string): Promise<void> {
    const { api, store } = connection;
    const documentIds = store.channels.get(threadId)?.documentIds ?? [threadId];
    await Promise.all(documentIds.map((id) => uploadDocumentText(connection, id)));
    if (store.channels.get(threadId)) {
        await uploadChannel(connection, threadId);
    }
    await runThreadRequest(connection, threadId, async () => {
        // The history may have been cleared during the uploads.
        const question = store.messages.get(questionId);
        if (!question) {
            return;
        }
        const body = { id: questionId, text: question.text };
        const changes = await getData(api.POST("/threads/{id}/messages", { ...withId(threadId), body }));
        // The response holds this turn only, so the thread's revision stays for the next pull to advance.
        await saveThreadChanges(store, threadId, changes);
        await recordQuotaCharge(connection, documentIds);
    });
}

/** Sends a stored question after uploading what the server lacks. Sending it again restarts its failed answer. */
export async function sendQuestion(connection: Connection, threadId: string, questionId: string): Promise<void> {
    try {
        await postQuestion(connection, threadId, questionId);
    } catch (error) {
        const refusalCode = error instanceof ApiError ? error.code : undefined;
        await connection.store.messages.update(questionId, (question) => (isUnsent(question) ? { refusalCode } : {}));
        throw error;
    }
}

/** Deletes a thread's history on the server and then on the phone. */
export function clearThread(connection: Connection, threadId: string): Promise<void> {
    const { api, store } = connection;
    return runThreadRequest(connection, threadId, async () => {
        await api.DELETE("/threads/{id}/messages", withId(threadId)).catch(ignoreMissingResource);
        await removeMessages(store, [threadId]);
    });
}

function ignoreMissingResource(error: unknown): void {
    if (!isMissingResource(error)) {
        throw error;
    }
}

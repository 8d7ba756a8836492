import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/context/session-context";
import { useChannel } from "@/hooks/use-channels";
import { useDialogs } from "@/hooks/use-dialogs";
import { useDocument } from "@/hooks/use-documents";
import { useRecords } from "@/hooks/use-records";
import { useRequestSync } from "@/hooks/use-sync";
import { useThrottledWrite } from "@/hooks/use-throttled-write";
import { ApiError } from "@/models/errors";
import { groupIntoTurns, type ChatScope, type Turn } from "@/models/message";
import { updateThread } from "@/storage/message-storage";
import { clearThread, pullThread } from "@/sync/thread-sync";

const POLL_INTERVAL_MS = 600;
const POLL_INTERVAL_AFTER_ERROR_MS = 3_000;

/** Returns the Document or Channel `id` as the scope of a chat, or undefined if there is none to chat with. */
export function useChatScope(id: string): ChatScope | undefined {
    const document = useDocument(id);
    const channel = useChannel(id);
    if (channel) {
        const { name, documentIds, isOnServer } = channel;
        return { id, kind: "channel", title: name, documentIds, isOnServer };
    }
    if (document?.status === "ready") {
        return { id, kind: "document", title: document.title, documentIds: [id], isOnServer: document.isOnServer };
    }
    return undefined;
}

/** Returns the history of `threadId`, oldest first. */
export function useTurns(threadId: string): Turn[] {
    const messages = useRecords(useSession().store.messages);
    return groupIntoTurns(messages.filter((message) => message.threadId === threadId));
}

/** Refreshes an open thread, and polls it while `hasPendingAnswer`. */
export function useThreadPolling(scope: ChatScope, hasPendingAnswer: boolean): { isConnectionLost: boolean } {
    const session = useSession();
    const requestSync = useRequestSync();
    const { isError, isPaused } = useQuery({
        queryKey: [session.store.ownerId, "thread", scope.id],
        async queryFn() {
            try {
                await pullThread(session, scope.id);
                return null;
            } catch (error) {
                // Another phone deleted the scope; synchronization fetches its tombstone.
                if (error instanceof ApiError && error.code === "gone") {
                    requestSync();
                }
                throw error;
            }
        },
        enabled: scope.isOnServer,
        networkMode: "online",
        refetchOnReconnect: true,
        refetchInterval: ({ state }) =>
            hasPendingAnswer && (state.status === "error" ? POLL_INTERVAL_AFTER_ERROR_MS : POLL_INTERVAL_MS),
        gcTime: 0,
    });
    return { isConnectionLost: isError || isPaused };
}

/** Returns the text in the input of `threadId` and its setter. The text survives leaving the screen and a restart. */
export function useDraft(threadId: string): [string, (draft: string) => void] {
    const { store } = useSession();
    const [draft, setDraft] = useState(() => store.threads.get(threadId)?.draft ?? "");
    const writeDraft = useThrottledWrite((text: string) => updateThread(store, threadId, { draft: text }));

    function saveDraft(text: string): void {
        setDraft(text);
        writeDraft(text);
        // A question that was sent must not come back as a draft after a crash.
        if (text === "") {
            writeDraft.flush();
        }
    }

    return [draft, saveDraft];
}

/** Returns a function that asks for confirmation and deletes the history of `threadId`. */
export function useClearThread(threadId: string): () => Promise<void> {
    const { t } = useTranslation();
    const session = useSession();
    const { confirm } = useDialogs();
    const { mutate } = useMutation({ mutationFn: () => clearThread(session, threadId) });
    return async () => {
        const options = { title: t("chat.clearTitle"), message: t("chat.clearMessage"), confirmLabel: t("chat.clear") };
        if (await confirm(options)) {
            mutate();
        }
    };
}

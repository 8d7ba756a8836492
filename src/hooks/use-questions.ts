import { useMutation, useMutationState } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { useSession } from "@/context/session-context";
import { useErrorReporter } from "@/hooks/use-error-reporter";
import { useRequestSync } from "@/hooks/use-sync";
import { ApiError, isPermanentRefusal, NetworkError } from "@/models/errors";
import { isUnsent } from "@/models/message";
import { addQuestion } from "@/storage/message-storage";
import { sendQuestion } from "@/sync/thread-sync";

interface Submission {
    questionId: string;
    /** Absent on Retry, when the question is already stored. */
    text?: string;
    onStored?(): void;
}

export interface Questions {
    /** The questions whose request is in flight, also those sent before the screen was last opened. */
    sendingIds: string[];
    /** Stores and sends a question; `onStored` runs once it can no longer be lost. */
    askQuestion(text: string, onStored?: () => void): void;
    retryQuestion(questionId: string): void;
    /** Removes a question that was not sent. */
    discardQuestion(questionId: string): void;
}

/** Tells whether the line under an unsent question says all that the user needs about `error`. */
function isExplainedInline(error: Error): boolean {
    return error instanceof NetworkError || (error instanceof ApiError && error.status !== 402);
}

/** Returns the actions on the questions of `threadId`. */
export function useQuestions(threadId: string): Questions {
    const session = useSession();
    const { store } = session;
    const reportError = useErrorReporter();
    const requestSync = useRequestSync();
    const mutationKey = [store.ownerId, "question", threadId];

    const { mutate: submitQuestion } = useMutation({
        mutationKey,
        async mutationFn({ questionId, text, onStored }: Submission) {
            if (text !== undefined) {
                await addQuestion(store, threadId, questionId, text);
                onStored?.();
            }
            await sendQuestion(session, threadId, questionId);
        },
        onError(error, { questionId }) {
            const question = store.messages.get(questionId);
            if (!question || !isUnsent(question) || !isExplainedInline(error)) {
                reportError(error);
            }
            // A refusal means that the phone's usage, members or deletions are out of date.
            if (isPermanentRefusal(error)) {
                requestSync();
            }
        },
    });
    const { mutate: discardQuestion } = useMutation({ mutationFn: (id: string) => store.messages.remove([id]) });
    const sendingIds = useMutationState({
        filters: { mutationKey, status: "pending" },
        select: (mutation) => (mutation.state.variables as Submission).questionId,
    });

    return {
        sendingIds,
        askQuestion: (text, onStored) => submitQuestion({ questionId: randomUUID(), text, onStored }),
        retryQuestion: (questionId) => submitQuestion({ questionId }),
        discardQuestion,
    };
}

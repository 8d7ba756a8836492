import {
    keepPreviousData,
    skipToken,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { withId } from "@/api/client";
import { useSession } from "@/context/session-context";
import { useDialogs } from "@/hooks/use-dialogs";
import { useRecord, useRecords } from "@/hooks/use-records";
import { getPollQueryKey } from "@/hooks/use-result-polling";
import { useRequestSync } from "@/hooks/use-sync";
import type { GlossaryEntry } from "@/models/api";
import type { ResultContent, ResultRecord } from "@/models/result";
import { deleteResult, readResultContent } from "@/storage/result-storage";
import { pullResult, startResult, type ResultRequest } from "@/sync/result-sync";
import { goBack } from "@/utils/navigation";
import { sortNewestFirst } from "@/utils/sort";

const CONTENT_CACHE_TIME_MS = 5000;

/** Returns the Results of a Document, newest first. */
export function useDocumentResults(documentId: string): ResultRecord[] {
    const results = useRecords(useSession().store.results);
    return sortNewestFirst(results.filter((result) => result.documentId === documentId));
}

/** Returns the Result `id`, or undefined if the phone does not have it. */
export function useResult(id: string): ResultRecord | undefined {
    return useRecord(useSession().store.results, id);
}

/** Loads the content of `result` from the phone; while it grows, only the new parts are read. */
export function useResultContent(result: ResultRecord | undefined): UseQueryResult<ResultContent> {
    const { store } = useSession();
    const queryClient = useQueryClient();
    const resultKey = [store.ownerId, "result-content", result?.id];
    const revision = result?.contentRevisions.at(-1) ?? 0;

    function getCachedContent(): ResultContent | undefined {
        const entries = queryClient.getQueriesData<ResultContent>({ queryKey: resultKey });
        return entries.findLast(([, content]) => content && content.revision <= revision)?.[1];
    }

    return useQuery({
        queryKey: [...resultKey, revision],
        queryFn: result ? () => readResultContent(store, result, getCachedContent()) : skipToken,
        placeholderData: keepPreviousData,
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: CONTENT_CACHE_TIME_MS,
    });
}

/** Starts a translation or a summary, and replaces the current screen with its Result. */
export function useStartResult(documentId: string): { start(request: ResultRequest): void; isStarting: boolean } {
    const session = useSession();
    // Pressing Start again after a lost response must name the same Result.
    const [idsByRequest] = useState(() => new Map<string, string>());
    const { mutate, isPending } = useMutation({
        async mutationFn(request: ResultRequest) {
            const requestKey = JSON.stringify(request);
            const id = idsByRequest.get(requestKey) ?? randomUUID();
            idsByRequest.set(requestKey, id);
            await startResult(session, documentId, id, request);
            return id;
        },
    });
    return {
        // Given to `mutate`, the callback does not run if the user has left the screen.
        start: (request) =>
            mutate(request, { onSuccess: (id) => router.replace({ pathname: "/results/[id]", params: { id } }) }),
        isStarting: isPending,
    };
}

/** Runs `sendCommand` against the Result `id`, fetches its new state and restarts its polling. */
function useResultCommand<Input>(
    id: string,
    sendCommand: (input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
    const session = useSession();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn(input: Input) {
            await sendCommand(input);
            await pullResult(session, id);
            queryClient.setQueryData(getPollQueryKey(session, id), null);
        },
    });
}

/** Resumes a failed, stopped or interrupted Result. */
export function useRetryResult(id: string): UseMutationResult<void, Error, void> {
    const { api } = useSession();
    return useResultCommand(id, () => api.POST("/results/{id}/retry", withId(id)));
}

/** Stops a running Result and keeps what is done. */
export function useStopResult(id: string): UseMutationResult<void, Error, void> {
    const { api } = useSession();
    return useResultCommand(id, () => api.POST("/results/{id}/stop", withId(id)));
}

/** Changes a term's rendering, which translates the Sections that hold it again. */
export function useChangeRendering(id: string): UseMutationResult<void, Error, GlossaryEntry> {
    const { api } = useSession();
    return useResultCommand(id, (body) => api.PUT("/results/{id}/glossary", { ...withId(id), body }));
}

/** Returns a function that asks for confirmation, leaves the screen and deletes `result`. */
export function useDeleteResult(result: ResultRecord): () => Promise<void> {
    const { t } = useTranslation();
    const { store } = useSession();
    const { confirm } = useDialogs();
    const { mutate } = useMutation({ mutationFn: () => deleteResult(store, result), onSuccess: useRequestSync() });
    return async () => {
        const title = t(`result.deleteTitles.${result.kind}`);
        if (await confirm({ title, message: t("result.deleteMessage"), confirmLabel: t("common.delete") })) {
            goBack();
            mutate();
        }
    };
}

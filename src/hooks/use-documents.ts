import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSession } from "@/context/session-context";
import { useDialogs } from "@/hooks/use-dialogs";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useRequestSync } from "@/hooks/use-sync";
import type { Section } from "@/models/api";
import { MAX_TITLE_LENGTH, type DocumentChanges, type DocumentRecord } from "@/models/document";
import { deleteDocument, editDocument, readSections } from "@/storage/document-storage";
import { downloadSections } from "@/sync/document-download";
import { sortNewestFirst } from "@/utils/sort";

const SECTIONS_CACHE_TIME_MS = 30_000;

/** Returns the Library, newest first. */
export function useDocuments(): DocumentRecord[] {
    return sortNewestFirst(useRecords(useSession().store.documents));
}

/** Returns the Document `id`, or undefined if it is not in the Library. */
export function useDocument(id: string): DocumentRecord | undefined {
    return useRecord(useSession().store.documents, id);
}

/** Loads a Document's Sections from the phone, or from the server if it was added elsewhere. */
export function useSections(documentId: string): UseQueryResult<Section[]> {
    const session = useSession();
    return useQuery({
        queryKey: [session.store.ownerId, "sections", documentId],
        async queryFn() {
            await downloadSections(session, documentId);
            return readSections(session.store, documentId);
        },
        staleTime: Infinity,
        gcTime: SECTIONS_CACHE_TIME_MS,
        refetchOnReconnect: true,
    });
}

/** Changes a Document's title or language. */
export function useEditDocument(documentId: string): UseMutationResult<void, Error, DocumentChanges> {
    const { store } = useSession();
    return useMutation({
        mutationFn: (changes) => editDocument(store, documentId, changes),
        onSuccess: useRequestSync(),
    });
}

/** Returns a function that asks for a new title and saves it. */
export function useRenameDocument(document: DocumentRecord): () => Promise<void> {
    const { t } = useTranslation();
    const { promptText } = useDialogs();
    const { mutate } = useEditDocument(document.id);
    return async () => {
        const title = await promptText({
            title: t("document.rename"),
            label: t("document.titleLabel"),
            initialValue: document.title,
            maxLength: MAX_TITLE_LENGTH,
        });
        if (title !== null) {
            mutate({ title });
        }
    };
}

/** Returns a function that asks for confirmation, calls `onConfirmed` and deletes the Document. */
export function useDeleteDocument(document: DocumentRecord): (onConfirmed?: () => void) => Promise<void> {
    const { t } = useTranslation();
    const { store } = useSession();
    const { confirm } = useDialogs();
    const { mutate } = useMutation({
        mutationFn: (id: string) => deleteDocument(store, id),
        onSuccess: useRequestSync(),
    });
    return async (onConfirmed) => {
        const isConfirmed = await confirm({
            title: t("document.deleteTitle", { title: document.title }),
            message: t("document.deleteMessage"),
            confirmLabel: t("common.delete"),
        });
        if (isConfirmed) {
            onConfirmed?.();
            mutate(document.id);
        }
    };
}

/** Queues the upload of a Document again after the server refused it. */
export function useRetryUpload(documentId: string): UseMutationResult<void, Error, void> {
    const { store } = useSession();
    return useMutation({
        mutationFn: () => store.documents.update(documentId, () => ({ uploadErrorCode: null })),
        onSuccess: useRequestSync(),
    });
}

import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSession } from "@/context/session-context";
import { useDialogs } from "@/hooks/use-dialogs";
import { useDocuments } from "@/hooks/use-documents";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useRequestSync } from "@/hooks/use-sync";
import { MAX_CHANNEL_NAME_LENGTH, type ChannelChanges, type ChannelFields, type ChannelRecord } from "@/models/channel";
import type { DocumentRecord } from "@/models/document";
import { addChannel, deleteChannel, editChannel } from "@/storage/channel-storage";
import { sortNewestFirst } from "@/utils/sort";

/** Returns the Channels, newest first. */
export function useChannels(): ChannelRecord[] {
    return sortNewestFirst(useRecords(useSession().store.channels));
}

/** Returns the Channel `id`, or undefined if the phone does not have it. */
export function useChannel(id: string): ChannelRecord | undefined {
    return useRecord(useSession().store.channels, id);
}

/** Returns the Documents of `documentIds` that are in the Library, in the same order. */
export function useMembers(documentIds: string[]): DocumentRecord[] {
    const documents = useRecords(useSession().store.documents);
    return documentIds.flatMap((id) => documents.find((document) => document.id === id) ?? []);
}

/** Returns the Documents that can join a Channel, newest first. */
export function useMemberCandidates(): DocumentRecord[] {
    return useDocuments().filter((document) => document.status === "ready");
}

/** Creates a Channel. */
export function useCreateChannel(): UseMutationResult<ChannelRecord, Error, ChannelFields> {
    const { store } = useSession();
    return useMutation({ mutationFn: (fields) => addChannel(store, fields), onSuccess: useRequestSync() });
}

/** Changes a Channel's name or members. */
export function useEditChannel(channelId: string): UseMutationResult<void, Error, ChannelChanges> {
    const { store } = useSession();
    return useMutation({
        mutationFn: (changes) => editChannel(store, channelId, changes),
        onSuccess: useRequestSync(),
    });
}

/** Returns a function that asks for a new name and saves it. */
export function useRenameChannel(channel: ChannelRecord): () => Promise<void> {
    const { t } = useTranslation();
    const { promptText } = useDialogs();
    const { store } = useSession();
    const { mutate } = useMutation({
        mutationFn: ({ id, name }: Pick<ChannelRecord, "id" | "name">) => editChannel(store, id, { name }),
        onSuccess: useRequestSync(),
    });
    return async () => {
        const name = await promptText({
            title: t("channels.rename"),
            label: t("channels.form.name"),
            initialValue: channel.name,
            maxLength: MAX_CHANNEL_NAME_LENGTH,
        });
        if (name !== null) {
            // The ID is a variable because a recycled list row may show another Channel by now.
            mutate({ id: channel.id, name });
        }
    };
}

/** Returns a function that asks for confirmation, calls `onConfirmed` and deletes the Channel. */
export function useDeleteChannel(channel: ChannelRecord): (onConfirmed?: () => void) => Promise<void> {
    const { t } = useTranslation();
    const { confirm } = useDialogs();
    const { store } = useSession();
    const { mutate } = useMutation({
        mutationFn: (id: string) => deleteChannel(store, id),
        onSuccess: useRequestSync(),
    });
    return async (onConfirmed) => {
        const title = t("channels.deleteTitle", { name: channel.name });
        if (await confirm({ title, message: t("channels.deleteMessage"), confirmLabel: t("common.delete") })) {
            onConfirmed?.();
            mutate(channel.id);
        }
    };
}

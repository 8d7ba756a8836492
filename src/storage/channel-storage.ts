import { randomUUID } from "expo-crypto";

import type { ChannelChanges, ChannelFields, ChannelRecord } from "@/models/channel";
import { removeThreads } from "@/storage/message-storage";
import type { Store } from "@/storage/store";

/** Saves a new Channel on the phone; the next synchronization uploads it. */
export async function addChannel(store: Store, fields: ChannelFields): Promise<ChannelRecord> {
    const channel: ChannelRecord = {
        ...fields,
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        isOnServer: false,
        pendingChanges: null,
    };
    await store.channels.put(channel);
    return channel;
}

/** Applies `changes` on the phone and queues them for the server. */
export function editChannel(store: Store, channelId: string, changes: ChannelChanges): Promise<void> {
    return store.channels.update(channelId, ({ pendingChanges }) => ({
        ...changes,
        pendingChanges: { ...pendingChanges, ...changes },
    }));
}

/** Removes deleted Documents from every Channel, as the server does. */
export function removeChannelMembers(store: Store, deletedIds: string[]): Promise<void> {
    return store.channels.putAll(() =>
        store.channels.getAll().map((channel) => {
            const { pendingChanges } = channel;
            const documentIds = channel.documentIds.filter((id) => !deletedIds.includes(id));
            return {
                ...channel,
                documentIds,
                pendingChanges: pendingChanges?.documentIds ? { ...pendingChanges, documentIds } : pendingChanges,
            };
        }),
    );
}

/** Removes Channels and their chat history from the phone. */
export async function removeChannels(store: Store, channelIds: string[]): Promise<void> {
    await store.channels.remove(channelIds);
    await removeThreads(store, channelIds);
}

/** Removes a Channel from the phone and queues its deletion for the server. */
export async function deleteChannel(store: Store, channelId: string): Promise<void> {
    await store.deletions.put({ id: channelId, kind: "channel" });
    await removeChannels(store, [channelId]);
}

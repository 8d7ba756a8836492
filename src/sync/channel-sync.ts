import { getData, withId } from "@/api/client";
import type { Channel } from "@/models/api";
import { hasEnoughMembers, needsChannelUpload, type ChannelRecord } from "@/models/channel";
import { ApiError, isPermanentRefusal } from "@/models/errors";
import { removeChannels } from "@/storage/channel-storage";
import type { Store } from "@/storage/store";
import type { Connection } from "@/sync/connection";

function canUploadMembers(store: Store, documentIds: string[]): boolean {
    return hasEnoughMembers(documentIds) && documentIds.every((id) => store.documents.get(id)?.isOnServer !== false);
}

async function uploadChanges({ api, store }: Connection, channelId: string): Promise<void> {
    const sentChanges = store.channels.get(channelId)?.pendingChanges;
    if (!sentChanges) {
        return;
    }
    const { name, documentIds } = sentChanges;
    // Members that the server would refuse stay pending, and do not hold up a new name.
    const deferredChanges = documentIds && !canUploadMembers(store, documentIds) ? { documentIds } : null;
    if (deferredChanges && name === undefined) {
        return;
    }
    await api.PATCH("/channels/{id}", { ...withId(channelId), body: deferredChanges ? { name } : sentChanges });
    await store.channels.update(channelId, ({ pendingChanges }) => ({
        pendingChanges: pendingChanges === sentChanges ? deferredChanges : pendingChanges,
    }));
}

/** Sends a Channel and its edits. A new one waits until it has enough members and the server has them all. */
export function uploadChannel(connection: Connection, channelId: string): Promise<void> {
    const { api, store } = connection;
    return connection.runExclusive(`channel:${channelId}`, async () => {
        const channel = store.channels.get(channelId);
        if (channel && !channel.isOnServer) {
            const { id, name, documentIds } = channel;
            if (!canUploadMembers(store, documentIds)) {
                return;
            }
            await api.POST("/channels", { body: { id, name, documentIds } });
            await store.channels.update(id, () => ({ isOnServer: true }));
        }
        await uploadChanges(connection, channelId);
    });
}

/** Uploads the Channels and edits that the server lacks. A refused one stays on the phone and does not stop the rest. */
export async function pushChannels(connection: Connection): Promise<void> {
    const { store } = connection;
    for (const { id } of store.channels.getAll().filter(needsChannelUpload)) {
        try {
            await uploadChannel(connection, id);
        } catch (error) {
            if (error instanceof ApiError && error.code === "gone") {
                await removeChannels(store, [id]);
            } else if (isPermanentRefusal(error)) {
                console.warn(`Channel upload refused: id=${id} code=${error.code}`);
            } else {
                throw error;
            }
        }
    }
}

function mergeChannel(store: Store, remote: Channel): ChannelRecord {
    const pendingChanges = store.channels.get(remote.id)?.pendingChanges ?? null;
    const documentIds = remote.documentIds.filter((id) => !store.deletions.get(id));
    return { ...remote, documentIds, ...pendingChanges, isOnServer: true, pendingChanges };
}

/** Brings the Channels up to date. One is dropped only on its tombstone, never because the list lacks it. */
export async function pullChannels({ api, store }: Connection): Promise<void> {
    const recordsBeforeRequest = new Map(store.channels.getAll().map((channel) => [channel.id, channel]));
    const { channels, deletedIds } = await getData(api.GET("/channels"));
    await removeChannels(store, deletedIds);
    await store.channels.putAll(() =>
        channels
            // A record that changed during the request may be newer than the list.
            .filter(({ id }) => store.channels.get(id) === recordsBeforeRequest.get(id) && !store.deletions.get(id))
            .map((channel) => mergeChannel(store, channel)),
    );
}

import type { Store } from "@/storage/store";

/** Removes deleted Documents from every Channel, as the server does. */
export function removeChannelMembers(store: Store, documentIds: string[]): Promise<void> {
    return store.channels.putAll(() =>
        store.channels.getAll().map((channel) => ({
            ...channel,
            documentIds: channel.documentIds.filter((id) => !documentIds.includes(id)),
        })),
    );
}

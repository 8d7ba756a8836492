import type { Channel } from "@/models/api";

export const MAX_CHANNEL_NAME_LENGTH = 60;
export const MIN_MEMBER_COUNT = 2;
export const MAX_MEMBER_COUNT = 20;

export type ChannelFields = Pick<Channel, "name" | "documentIds">;
export type ChannelChanges = Partial<ChannelFields>;

/** The phone's copy of a Channel. */
export interface ChannelRecord extends Channel {
    isOnServer: boolean;
    /** Edits that the server has not acknowledged. */
    pendingChanges: ChannelChanges | null;
}

/** Tells whether `documentIds` are enough to save a Channel and to chat with it. */
export function hasEnoughMembers(documentIds: string[]): boolean {
    return documentIds.length >= MIN_MEMBER_COUNT;
}

/** Tells whether the server lacks `channel` or an edit of it. */
export function needsChannelUpload(channel: ChannelRecord): boolean {
    return !channel.isOnServer || channel.pendingChanges !== null;
}

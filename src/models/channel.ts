import type { Channel } from "@/models/api";

export type ChannelChanges = Partial<Pick<Channel, "name" | "documentIds">>;

/** The phone's copy of a Channel. */
export interface ChannelRecord extends Channel {
    isOnServer: boolean;
    /** Edits that the server has not acknowledged. */
    pendingChanges: ChannelChanges | null;
}

import type { Message } from "@/models/api";

/** The phone's copy of a Message. */
export type MessageRecord = Message;

/** The revision up to which the phone holds a thread's Messages. */
export interface ThreadRecord {
    id: string;
    revision: number;
}

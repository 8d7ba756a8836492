import type { ErrorCode, Message } from "@/models/api";

export const MAX_QUESTION_LENGTH = 2_000;

/** The revision of a question that the server has not acknowledged. */
export const UNSENT_REVISION = 0;

/** The phone's copy of a Message. */
export interface MessageRecord extends Message {
    /** The server's refusal of an unsent question. */
    refusalCode?: ErrorCode;
}

/** What the phone keeps about a thread besides its Messages. */
export interface ThreadRecord {
    id: string;
    /** The revision up to which the phone holds the thread's Messages. */
    revision: number;
    /** The text in the input, which stays on this phone. */
    draft: string;
}

/** The Document or Channel that a thread is about; they share the ID. */
export interface ChatScope {
    id: string;
    kind: "document" | "channel";
    title: string;
    documentIds: string[];
    isOnServer: boolean;
}

/** A question with its answer, which is null until the server has the question. */
export interface Turn {
    question: MessageRecord;
    answer: MessageRecord | null;
}

/** Tells whether the server has not acknowledged `message`. */
export function isUnsent(message: MessageRecord): boolean {
    return message.revision === UNSENT_REVISION;
}

/** Pairs the questions of `messages` with their answers, oldest first. */
export function groupIntoTurns(messages: MessageRecord[]): Turn[] {
    const answersByQuestionId = new Map(messages.map((message) => [message.questionId, message]));
    return messages
        .filter((message) => message.role === "user")
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
        .map((question) => ({ question, answer: answersByQuestionId.get(question.id) ?? null }));
}

import type { Store } from "@/storage/store";

/** Removes the chat history of deleted Documents or Channels. */
export async function removeThreads(store: Store, threadIds: string[]): Promise<void> {
    const messages = store.messages.getAll().filter((message) => threadIds.includes(message.threadId));
    await store.messages.remove(messages.map((message) => message.id));
    await store.threads.remove(threadIds);
}

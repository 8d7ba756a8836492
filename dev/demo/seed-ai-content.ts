import { getData, withId, type ApiClient } from "../../src/api/client";
import { CHANNEL, getDemoId, QUESTIONS, SAMPLES } from "./demo-content";
import { waitUntil } from "./wait-until";

async function askQuestion(api: ApiClient, text: string): Promise<void> {
    await api.POST("/threads/{id}/messages", { ...withId(CHANNEL.id), body: { id: getDemoId(text), text } });
    await waitUntil(`"${text}" is answered`, async () => {
        const { messages } = await getData(api.GET("/threads/{id}/messages", withId(CHANNEL.id)));
        return messages.every(({ status }) => status !== "sending");
    });
}

/** Starts a translation and a summary, then holds the Channel's conversation. */
export async function seedAiContent(api: ApiClient): Promise<void> {
    await api.POST("/documents/{id}/translate", {
        ...withId(SAMPLES.germanLease.id),
        body: { id: getDemoId("translation"), targetLanguage: "en" },
    });
    await api.POST("/documents/{id}/summarize", {
        ...withId(SAMPLES.lease.id),
        body: { id: getDemoId("summary"), length: "standard", targetLanguage: "en" },
    });
    for (const question of QUESTIONS) {
        await askQuestion(api, question);
    }
}

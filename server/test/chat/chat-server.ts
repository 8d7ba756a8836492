import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, vi } from "vitest";
import type { AnswerInput } from "../../src/modules/chat/prompts/answer.js";
import type { MessageResponse, ThreadChanges } from "../../src/modules/chat/schemas.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { buildSections, createDocument, createUser, type TestDocument, type TestUser } from "../support/factories.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

export const RENT_QUESTION = "How much is the monthly rent?";

const LEASE = [
    { kind: "heading", level: 1, marker: "4", text: "Payments" },
    { marker: "4.1", text: "The monthly rent is 950 euros. It is payable in advance.", page: 2 },
    { marker: "4.2", text: "The deposit is 2,850 euros and is returned within six weeks.", page: 3 },
] as const;

/** Starts the server, its workers and the fake Gemini for one test file, and returns a client for its threads. */
export async function startChatServer() {
    const gemini = await startFakeGemini();
    const env = { GEMINI_BASE_URL: gemini.url, GEMINI_RETRY_DELAY_MS: "1" };
    const server = await startTestServer({ env, withWorkers: true });
    const initialConfig = structuredClone(server.context.config);
    beforeEach(async () => {
        gemini.setBehavior({});
        Object.assign(server.context.config, structuredClone(initialConfig));
        await server.startWorkers();
    });
    afterAll(async () => {
        await gemini.close();
        await server.close();
    });

    function openThread(user: TestUser, threadId: string) {
        const url = `/threads/${threadId}/messages`;
        const send = (text = RENT_QUESTION, id: string = randomUUID()) =>
            server.request(user, "POST", url, { id, text });
        const getChanges = async (afterRevision = 0) =>
            (await server.request(user, "GET", `${url}?afterRevision=${afterRevision}`)).json<ThreadChanges>();
        const waitForAnswer = (questionId: string): Promise<MessageResponse> =>
            vi.waitUntil(
                async () =>
                    (await getChanges()).messages.find(
                        (message) => message.questionId === questionId && message.status !== "sending",
                    ),
                { timeout: 30_000, interval: 20 },
            );
        const ask = async (text = RENT_QUESTION, id: string = randomUUID()) => {
            await send(text, id);
            return waitForAnswer(id);
        };
        const clear = () => server.request(user, "DELETE", url);
        return { id: threadId, send, getChanges, waitForAnswer, ask, clear };
    }

    return {
        server,
        gemini,
        openThread,
        /** Creates a Free user with a lease, and opens its thread. */
        createLeaseThread: async () => {
            const user = await createUser();
            const document = await createDocument(user, { sections: buildSections(LEASE) });
            return { user, document, thread: openThread(user, document.id) };
        },
        createChannelThread: async (user: TestUser, documents: TestDocument[]) => {
            const channel = { id: randomUUID(), name: "Flat hunt", documentIds: documents.map(({ id }) => id) };
            await server.request(user, "POST", "/channels", channel);
            return openThread(user, channel.id);
        },
        getUsedQuota: createScenarios(server).getUsedQuota,
        listTasks: () => gemini.requests.map(({ task }) => task),
        getLastInput: () => JSON.parse(gemini.requests.at(-1)?.input ?? "null") as AnswerInput,
    };
}

import { randomUUID } from "node:crypto";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { consumeDailyBudget } from "../../src/modules/limits/ai-limits.js";
import { createDocument, createUser, type TestUser } from "../support/factories.js";
import { listUserJobs } from "../support/inspection.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const DAY_MS = 24 * 3600_000;

const server = await startTestServer();
const { getUsedQuota } = createScenarios(server);
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

function requestTranslation(user: TestUser, documentId: string) {
    const body = { id: randomUUID(), targetLanguage: "de" };
    return server.request(user, "POST", `/documents/${documentId}/translate`, body);
}

function sendQuestion(user: TestUser, documentId: string) {
    return server.request(user, "POST", `/threads/${documentId}/messages`, { id: randomUUID(), text: "Question" });
}

describe("the monthly quota", () => {
    it("charges exactly 2 of 20 concurrent first AI actions of a Free account", async () => {
        const user = await createUser();
        const documents = await Promise.all(Array.from({ length: 20 }, () => createDocument(user)));

        const responses = await Promise.all(
            documents.map(({ id }, index) => (index % 2 ? requestTranslation : sendQuestion)(user, id)),
        );

        expect(responses.filter(({ statusCode }) => statusCode === 402)).toHaveLength(18);
        expect(await getUsedQuota(user)).toBe(2);
        expect(await listUserJobs(server, user)).toHaveLength(2);
    });
});

describe("AI requests per minute", () => {
    async function sendQuestions(count: number) {
        const user = await createUser();
        const { id } = await createDocument(user);
        return { user, id, responses: await Promise.all(Array.from({ length: count }, () => sendQuestion(user, id))) };
    }

    it("accepts 30 of 33 concurrent requests", async () => {
        const { responses } = await sendQuestions(33);

        expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(30);
    });

    it("counts questions and translations together", async () => {
        const { user, id } = await sendQuestions(30);

        const response = await requestTranslation(user, id);

        expect(response.json()).toEqual({ code: "rate_limited", message: "The limit is 30 AI requests a minute." });
    });
});

describe("the daily character budget", () => {
    it.each([
        { plan: "free", limit: 5_000_000 },
        { plan: "pro", limit: 30_000_000 },
        { plan: "max", limit: 100_000_000 },
    ] as const)("is $limit on $plan", async ({ plan, limit }) => {
        const { id } = await createUser({ plan });

        const outcomes = [
            await consumeDailyBudget(server.context, id, limit),
            await consumeDailyBudget(server.context, id, 1),
        ];

        expect(outcomes).toEqual([true, false]);
    });

    it("refuses a new AI action once it is spent, without charging quota", async () => {
        const user = await createUser();
        await consumeDailyBudget(server.context, user.id, 5_000_000);

        const response = await requestTranslation(user, (await createDocument(user)).id);

        expect(response.json()).toMatchObject({ code: "daily_limit_reached" });
        expect(await getUsedQuota(user)).toBe(0);
    });

    it("starts again the next day", async () => {
        const { id } = await createUser();
        await consumeDailyBudget(server.context, id, 5_000_001);
        vi.setSystemTime(Date.now() + DAY_MS);

        expect(await consumeDailyBudget(server.context, id, 1)).toBe(true);
    });
});

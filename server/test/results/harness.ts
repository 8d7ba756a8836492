import { randomUUID } from "node:crypto";
import { afterAll, afterEach, expect } from "vitest";
import type { Environment } from "../../src/config.js";
import type { Section } from "../../src/modules/documents/schemas.js";
import type { ResultChanges, ResultResponse } from "../../src/modules/results/schemas.js";
import type { TranslationInput } from "../../src/modules/translation/prompts/translation.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { createDocument, createUser, type TestUser } from "../support/factories.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

/** A Result that a test has started, with its owner and source. */
export interface StartedResult {
    id: string;
    user: TestUser;
    documentId: string;
    sections: Section[];
}

/** Starts the app, its workers and the fake Gemini for one test file, and resets them after each test. */
export async function startResultHarness(env: Environment = {}) {
    const gemini = await startFakeGemini();
    const server = await startTestServer({
        env: { GEMINI_BASE_URL: gemini.url, GEMINI_RETRY_DELAY_MS: "2", ...env },
        withWorkers: true,
    });
    const initialConfig = structuredClone(server.context.config);
    afterEach(async () => {
        await server.context.database.query("DELETE FROM results");
        Object.assign(server.context.config, structuredClone(initialConfig));
        gemini.setBehavior({});
        await server.startWorkers();
    });
    afterAll(async () => {
        await gemini.close();
        await server.close();
    });

    async function startResult(action: string, sections: Section[], body: object, owner?: TestUser) {
        const user = owner ?? (await createUser());
        const { id: documentId } = await createDocument(user, { sections });
        const id = randomUUID();
        const url = `/documents/${documentId}/${action}`;
        const response = await server.request(user, "POST", url, { id, targetLanguage: "de", ...body });
        expect(response.statusCode, response.body).toBe(200);
        return { id, user, documentId, sections } satisfies StartedResult;
    }

    async function getChanges({ id, user }: StartedResult, afterRevision = 0): Promise<ResultChanges> {
        return (await server.request(user, "GET", `/results/${id}?afterRevision=${afterRevision}`)).json();
    }

    async function waitForResult(started: StartedResult, condition: (result: ResultResponse) => boolean) {
        // A revision above every real one keeps the polls free of content.
        await expect
            .poll(async () => (await getChanges(started, 2 ** 30)).result, { interval: 20 })
            .toSatisfy(condition);
        return getChanges(started);
    }

    const waitUntilFinished = (started: StartedResult) =>
        waitForResult(started, ({ status }) => status === "done" || status === "failed");

    return {
        server,
        gemini,
        getChanges,
        waitForResult,
        waitUntilFinished,
        startTranslation: (sections: Section[], body: object = {}, owner?: TestUser) =>
            startResult("translate", sections, body, owner),
        startSummary: (sections: Section[], body: object = {}) =>
            startResult("summarize", sections, { length: "standard", ...body }),
        translate: async (sections: Section[], body: object = {}) =>
            waitUntilFinished(await startResult("translate", sections, body)),
        sendAction: ({ id, user }: StartedResult, action: "retry" | "stop") =>
            server.request(user, "POST", `/results/${id}/${action}`),
        getUsedQuota: createScenarios(server).getUsedQuota,
        /** The segments of the translation requests that the fake has received since its behavior was last set. */
        listRequestedTexts: () =>
            gemini.requests
                .filter(({ task }) => task === "Translation")
                .flatMap(({ input }) => (JSON.parse(input) as TranslationInput).segments.map(({ text }) => text)),
    };
}

import { afterAll, afterEach, describe, expect, it } from "vitest";
import { startFakeGemini } from "../fake-gemini/index.js";
import { createUser } from "../support/factories.js";
import { listUserJobs } from "../support/inspection.js";
import { startApiProcess, startWorkerProcess } from "../support/processes.js";
import { buildClauses, createScenarios } from "../support/scenarios.js";
import { startDatabaseProxy } from "../support/tcp-proxy.js";
import { startTestServer } from "../support/test-server.js";

const CLAUSES = buildClauses(600);

const gemini = await startFakeGemini();
const server = await startTestServer({ env: { GEMINI_BASE_URL: gemini.url, TRANSLATION_BATCH_SIZE: "4" } });
const proxy = await startDatabaseProxy(server.context.config.database.url);
const env = { ...server.env, DATABASE_URL: proxy.url, WORKER_TIMEOUT_MS: "3000", PGAPPNAME: "fault-test" };
const [api, worker] = await Promise.all([startApiProcess(env), startWorkerProcess(env)]);
const { startTranslation, startQuestion, waitForProgress, waitForResult, waitForAnswer } = createScenarios(server);
afterEach(() => {
    proxy.restore();
    gemini.setBehavior({});
});
afterAll(async () => {
    await Promise.all([api.stop(), worker.stop()]);
    proxy.close();
    await Promise.all([server.close(), gemini.close()]);
});

function fetchAccount({ token }: { token: string }) {
    return fetch(`${api.origin}/me`, { headers: { authorization: `Bearer ${token}` } });
}

/** Cuts the connections, and restores them once a heartbeat of the worker has failed. */
async function causeOutage() {
    const firstLineIndex = worker.output.length;
    proxy.cut();
    await expect.poll(() => worker.output.slice(firstLineIndex).join()).toContain("Worker heartbeat failed");
    proxy.restore();
}

function terminateConnections() {
    return server.context.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'fault-test'`,
    );
}

describe("the API during a database outage", () => {
    it("answers 503 instead of ending the session", async () => {
        const user = await createUser();
        await fetchAccount(user);
        proxy.cut();

        const response = await fetchAccount(user);

        expect(await response.json()).toMatchObject({ code: "service_unavailable" });
    });

    it("fails its health check", async () => {
        proxy.cut();

        expect((await fetch(`${api.origin}/health`)).status).toBe(503);
    });

    it("serves requests again afterwards", async () => {
        const user = await createUser();

        await causeOutage();

        expect((await fetchAccount(user)).status).toBe(200);
    });
});

describe("the worker", () => {
    it.each([
        ["an outage", causeOutage],
        ["PostgreSQL terminates its connections", terminateConnections],
    ])("finishes a running translation, with every Section once, after %s", async (_description, causeFault) => {
        gemini.setBehavior({ delayMs: 200 });
        const translation = await startTranslation(CLAUSES);
        await waitForProgress(translation);

        await causeFault();

        const { result, sections } = await waitForResult(translation);
        expect(result.status).toBe("done");
        expect(sections.flatMap(({ sourceSectionIds }) => sourceSectionIds)).toEqual(CLAUSES.map(({ id }) => id));
    });

    it("finishes an answer that arrived during an outage, and removes its job", async () => {
        gemini.setBehavior({ delayMs: 300 });
        const question = await startQuestion();
        await expect.poll(() => gemini.requests, { interval: 10 }).toHaveLength(1);

        await causeOutage();

        expect(await waitForAnswer(question)).toMatchObject({ status: "sent" });
        await expect.poll(() => listUserJobs(server, question.user)).toEqual([]);
    });
});

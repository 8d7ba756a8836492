import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from "vitest";
import type { ResultChanges } from "../../src/modules/results/schemas.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { runScheduledTask } from "../support/inspection.js";
import { startWorkerProcess } from "../support/processes.js";
import { buildClauses, createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const CLAUSES = buildClauses(200);
const SHORT_WORKER_TIMEOUT = { WORKER_TIMEOUT_MS: "3000" };

// Each test starts two processes and then waits for a timeout of the worker.
vi.setConfig({ testTimeout: 150_000 });

const gemini = await startFakeGemini();
const server = await startTestServer({ env: { GEMINI_BASE_URL: gemini.url } });
const { startTranslation, startQuestion, waitForProgress, waitForResult, waitForAnswer, getUsedQuota } =
    createScenarios(server);
afterEach(() => gemini.setBehavior({}));
afterAll(() => Promise.all([server.close(), gemini.close()]));

async function startWorker(env = SHORT_WORKER_TIMEOUT) {
    const worker = await startWorkerProcess({ ...server.env, ...env });
    onTestFinished(async () => void (await worker.stop()));
    return worker;
}

/** Returns a translation of which some chunks are committed while the request of a later one hangs. */
async function startStalledTranslation() {
    gemini.setBehavior({ failures: ["hang"], failOnText: "Clause 150 " });
    const translation = await startTranslation(CLAUSES, undefined, { keepTermsConsistent: false });
    await waitForProgress(translation);
    await expect.poll(() => gemini.requests.some(({ failure }) => failure)).toBe(true);
    gemini.setBehavior({});
    return translation;
}

const listSourceIds = ({ sections }: ResultChanges) => sections.flatMap(({ sourceSectionIds }) => sourceSectionIds);

describe("a worker that is killed", () => {
    it("has its translation finished by another at the default timeout, complete and charged once", async () => {
        const defaultTimeout = { WORKER_TIMEOUT_MS: "" };
        const firstWorker = await startWorker(defaultTimeout);
        const translation = await startStalledTranslation();
        await startWorker(defaultTimeout);

        await firstWorker.stop("SIGKILL");

        const changes = await waitForResult(translation);
        expect(changes.result.status).toBe("done");
        expect(listSourceIds(changes)).toEqual(CLAUSES.map(({ id }) => id));
        expect(await getUsedQuota(translation.user)).toBe(1);
    });

    it("has its answer written by another", async () => {
        const firstWorker = await startWorker();
        gemini.setBehavior({ failures: ["hang"], maxFailureCount: 1 });
        const question = await startQuestion();
        await expect.poll(() => gemini.requests).toHaveLength(1);

        await firstWorker.stop("SIGKILL");
        await startWorker();

        expect(await waitForAnswer(question)).toMatchObject({ role: "assistant", status: "sent" });
    });

    it("has its Result failed if that was the job's last attempt", async () => {
        gemini.setBehavior({ failures: ["hang"] });
        const translation = await startTranslation();
        await server.context.database.query(
            "SELECT graphile_worker.reschedule_jobs(array_agg(id), max_attempts => 1) FROM graphile_worker.jobs",
        );
        const firstWorker = await startWorker();
        await expect.poll(() => gemini.requests).toHaveLength(1);

        await firstWorker.stop("SIGKILL");
        await (await startWorker()).waitForOutput(/Released orphaned jobs/);
        await runScheduledTask(server, "fail_abandoned_results");

        expect((await waitForResult(translation)).result).toMatchObject({
            status: "failed",
            errorCode: "internal_error",
        });
    });
});

describe("a worker that gets SIGTERM", () => {
    it("exits cleanly and hands its translation to the next worker", async () => {
        const firstWorker = await startWorker();
        const translation = await startStalledTranslation();

        const exitCode = await firstWorker.stop("SIGTERM");
        await startWorker({ WORKER_TIMEOUT_MS: "600000" });

        expect(exitCode).toBe(0);
        expect(listSourceIds(await waitForResult(translation))).toEqual(CLAUSES.map(({ id }) => id));
    });
});

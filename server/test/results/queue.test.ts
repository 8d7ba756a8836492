import { describe, expect, it } from "vitest";
import { failAbandonedResults } from "../../src/modules/results/jobs.js";
import { runResult } from "../../src/modules/results/run.js";
import { translateNextBatch } from "../../src/modules/translation/job.js";
import { buildSections, createUser } from "../support/factories.js";
import { buildChunkSections } from "../translation/contract.js";
import { getExpectedSection } from "../translation/expected.js";
import { startResultHarness } from "./harness.js";

const harness = await startResultHarness({ RESULT_CONCURRENCY: "1" });
const { server, gemini, startTranslation, waitUntilFinished, getChanges, listRequestedTexts } = harness;

const EXECUTION = { signal: new AbortController().signal, isLastAttempt: false };

async function queueTranslation(sections = buildSections(["The rent is due."])) {
    await server.stopWorkers();
    return startTranslation(sections);
}

function throwUnexpectedError(): Promise<void> {
    return Promise.reject(new Error("Unexpected"));
}

describe("order of jobs", () => {
    it("runs a Max user's job before an earlier Free one", async () => {
        const free = await queueTranslation(buildSections(["Free text"]));
        await startTranslation(buildSections(["Max text"]), {}, await createUser({ plan: "max" }));

        await server.startWorkers();
        await waitUntilFinished(free);

        expect(listRequestedTexts()).toEqual(["Max text", "Free text"]);
    });

    it("runs another user's job between the batches of a long document", async () => {
        server.context.config.translationBatchSize = 2;
        const long = await queueTranslation(buildChunkSections(6));
        await startTranslation(buildSections(["Short text"]));

        await server.startWorkers();
        await waitUntilFinished(long);

        expect(listRequestedTexts().indexOf("Short text")).toBe(2);
    });

    it("requests a whole batch before any chunk is answered", async () => {
        gemini.setBehavior({ failures: ["hang"] });

        await startTranslation(buildChunkSections(20), { keepTermsConsistent: false });

        await expect.poll(() => gemini.requests.length).toBe(16);
    });
});

describe("a job that runs twice", () => {
    it("loses and doubles nothing when both runs overlap", async () => {
        const started = await queueTranslation(buildChunkSections(6));

        await Promise.all([1, 2].map(() => runResult(server.context, started.id, EXECUTION, translateNextBatch)));

        expect(await getChanges(started)).toMatchObject({
            result: { status: "done", completedCount: 6 },
            sections: started.sections.map(getExpectedSection),
        });
    });

    it("leaves a done Result unchanged", async () => {
        const started = await startTranslation(buildSections(["The rent is due."]));
        const changes = await waitUntilFinished(started);

        await runResult(server.context, started.id, EXECUTION, translateNextBatch);

        expect(await getChanges(started)).toEqual(changes);
    });
});

describe("a job that cannot finish", () => {
    it("returns an unexpected error to the queue while it has attempts left", async () => {
        const { id } = await queueTranslation();

        await expect(runResult(server.context, id, EXECUTION, throwUnexpectedError)).rejects.toThrow("Unexpected");
    });

    it("fails the Result on its last attempt", async () => {
        const started = await queueTranslation();

        await runResult(server.context, started.id, { ...EXECUTION, isLastAttempt: true }, throwUnexpectedError);

        expect((await getChanges(started)).result).toMatchObject({ status: "failed", errorCode: "internal_error" });
    });

    it("leaves the Result to another worker on shutdown", async () => {
        gemini.setBehavior({ failures: ["hang"] });
        const started = await queueTranslation();
        const shutdown = new AbortController();
        const run = runResult(
            server.context,
            started.id,
            { ...EXECUTION, signal: shutdown.signal },
            translateNextBatch,
        );
        await expect.poll(() => gemini.requests.length).toBe(1);

        shutdown.abort();

        await expect(run).rejects.toThrow();
        expect((await getChanges(started)).result.status).toBe("running");
    });
});

describe("failAbandonedResults", () => {
    it("fails a Result whose job has no attempts left", async () => {
        const started = await queueTranslation();
        await server.context.database.query(
            "SELECT graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))",
        );

        await failAbandonedResults(server.context);

        expect((await getChanges(started)).result).toMatchObject({ status: "failed", errorCode: "internal_error" });
    });

    it("leaves a Result whose job is waiting", async () => {
        const started = await queueTranslation();

        await failAbandonedResults(server.context);

        expect((await getChanges(started)).result.status).toBe("queued");
    });
});

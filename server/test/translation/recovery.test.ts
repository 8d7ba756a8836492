import { describe, expect, it } from "vitest";
import { startResultHarness } from "../results/harness.js";
import { buildSections } from "../support/factories.js";
import { buildChunkSections } from "./contract.js";
import { getExpectedSection } from "./expected.js";

const harness = await startResultHarness();
const { server, gemini, translate, startTranslation, waitUntilFinished, sendAction, listRequestedTexts } = harness;

/** Returns a translation of eight chunks that lost its connection to Gemini at the fifth. */
async function interruptTranslation() {
    gemini.setBehavior({ failures: ["disconnect"], failOnText: "Clause 5." });
    const started = await startTranslation(buildChunkSections(8));
    const changes = await waitUntilFinished(started);
    gemini.setBehavior({});
    return { started, changes };
}

/** Returns a running translation of eight chunks whose fifth request is never answered. */
async function startHangingTranslation() {
    gemini.setBehavior({ failures: ["hang"], failOnText: "Clause 5.", failAfterCalls: 1 });
    const started = await startTranslation(buildChunkSections(8));
    await harness.waitForResult(started, ({ completedCount }) => completedCount === 4);
    return started;
}

describe("acceptance check 11", () => {
    it("fails the Result and keeps the chunks before the interruption", async () => {
        const { started, changes } = await interruptTranslation();

        expect(changes).toMatchObject({
            result: { status: "failed", errorCode: "ai_unavailable", completedCount: 4 },
            sections: started.sections.slice(0, 4).map(getExpectedSection),
        });
    });

    it("finishes on Retry", async () => {
        const { started } = await interruptTranslation();

        await sendAction(started, "retry");

        expect(await waitUntilFinished(started)).toMatchObject({
            result: { status: "done", errorCode: null },
            sections: started.sections.map(getExpectedSection),
        });
    });

    it("does not charge quota again on Retry", async () => {
        const { started } = await interruptTranslation();

        await sendAction(started, "retry");
        await waitUntilFinished(started);

        expect(await harness.getUsedQuota(started.user)).toBe(1);
    });

    it("does not repeat a committed chunk on Retry", async () => {
        const { started } = await interruptTranslation();

        await sendAction(started, "retry");
        await waitUntilFinished(started);

        expect(listRequestedTexts().sort()).toEqual(started.sections.slice(4).map(({ text }) => text));
    });
});

describe("failures of the service", () => {
    it.each([
        ["fail", "ai_unavailable"],
        ["rate_limit", "ai_unavailable"],
        ["payment_required", "ai_unavailable"],
        ["garbage", "invalid_response"],
        ["refuse", "blocked"],
    ] as const)("fails the Result on a persistent %s with %s", async (failure, errorCode) => {
        gemini.setBehavior({ failures: [failure] });

        const { result } = await translate(buildChunkSections(2));

        expect(result).toMatchObject({ status: "failed", errorCode });
    });

    it.each(["fail", "rate_limit", "garbage", "truncate"] as const)("recovers from a transient %s", async (failure) => {
        gemini.setBehavior({ failures: [failure], maxFailureCount: 1 });
        const source = buildSections(["The rent is due."]);

        const { sections } = await translate(source);

        expect(sections).toMatchObject(source.map(getExpectedSection));
    });

    it("fails the Result when a chunk times out", async () => {
        server.context.config.gemini.timeoutMs = 50;
        gemini.setBehavior({ failures: ["hang"] });

        const { result } = await translate(buildSections(["The rent is due."]));

        expect(result).toMatchObject({ status: "failed", errorCode: "timeout" });
    });

    it("resumes inside a table that spans chunks", async () => {
        gemini.setBehavior({ failures: ["payment_required"], failOnText: "Room 70" });
        const tableCells = Array.from({ length: 90 }, (_, row) => [`Room ${row}`]);
        const started = await startTranslation(buildSections([{ kind: "table", tableCells }]));
        await waitUntilFinished(started);
        gemini.setBehavior({});

        await sendAction(started, "retry");

        expect((await waitUntilFinished(started)).sections).toMatchObject(started.sections.map(getExpectedSection));
        expect(listRequestedTexts()).toEqual(tableCells.flat().slice(64));
    });
});

describe("daily character budget", () => {
    it("fails a Result that reaches it and keeps its content", async () => {
        server.context.config.translationBatchSize = 1;
        server.context.config.limits.dailyCharacters.free = 12_000;

        const { result } = await translate(buildChunkSections(8), { keepTermsConsistent: false });

        expect(result).toMatchObject({ status: "failed", errorCode: "daily_limit_reached", completedCount: 2 });
    });

    it("still starts the glossary when it is resumed the next day", async () => {
        server.context.config.limits.dailyCharacters.free = 1000;
        const started = await startTranslation(buildChunkSections(2));
        await waitUntilFinished(started);
        await server.context.database.query("UPDATE usage_counters SET expires_at = now()");
        server.context.config.limits.dailyCharacters.free = 1_000_000;

        await sendAction(started, "retry");
        await waitUntilFinished(started);

        expect(gemini.requests[0]?.task).toBe("Glossary");
    });

    it("refuses Retry on the same day", async () => {
        server.context.config.limits.dailyCharacters.free = 1000;
        const started = await startTranslation(buildChunkSections(1));
        await waitUntilFinished(started);

        expect((await sendAction(started, "retry")).json()).toMatchObject({ code: "daily_limit_reached" });
    });
});

describe("Stop", () => {
    it("fails the Result as cancelled and keeps what is done", async () => {
        const started = await startHangingTranslation();

        await sendAction(started, "stop");

        expect(await harness.getChanges(started)).toMatchObject({
            result: { status: "failed", errorCode: "cancelled" },
            sections: { length: 4 },
        });
    });

    it("can be resumed", async () => {
        const started = await startHangingTranslation();
        await sendAction(started, "stop");
        gemini.setBehavior({});

        await sendAction(started, "retry");

        expect((await waitUntilFinished(started)).sections).toMatchObject(started.sections.map(getExpectedSection));
    });
});

describe("a job whose Result is gone", () => {
    it.each([
        ["Stop", "POST", "/results/{id}/stop"],
        ["deleting the Result", "DELETE", "/results/{id}"],
        ["deleting the Document", "DELETE", "/documents/{documentId}"],
        ["deleting the account", "DELETE", "/me"],
    ] as const)("aborts its open request after %s", async (_action, method, path) => {
        const { id, documentId, user } = await startHangingTranslation();

        await server.request(user, method, path.replace("{id}", id).replace("{documentId}", documentId));

        await expect.poll(() => gemini.requests.filter(({ isOpen }) => isOpen)).toEqual([]);
    });
});

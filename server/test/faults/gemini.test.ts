import { afterAll, describe, expect, it } from "vitest";
import { startFakeGemini } from "../fake-gemini/index.js";
import { startWorkerProcess } from "../support/processes.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const gemini = await startFakeGemini();
const server = await startTestServer({ env: { GEMINI_BASE_URL: gemini.url } });
const worker = await startWorkerProcess({ ...server.env, GEMINI_TIMEOUT_MS: "3000", GEMINI_RETRY_DELAY_MS: "5" });
const { send, startTranslation, startQuestion, askQuestion, waitForResult, waitForAnswer } = createScenarios(server);
afterAll(async () => {
    await worker.stop();
    await Promise.all([server.close(), gemini.close()]);
});

describe.each([
    { failure: "hang", errorCode: "timeout" },
    { failure: "garbage", errorCode: "invalid_response" },
    { failure: "fail", errorCode: "ai_unavailable" },
    { failure: "disconnect", errorCode: "ai_unavailable" },
    { failure: "refuse", errorCode: "blocked" },
] as const)("a persistent Gemini failure of kind $failure", ({ failure, errorCode }) => {
    async function createFailedTranslation() {
        gemini.setBehavior({ failures: [failure] });
        const translation = await startTranslation();
        const { result } = await waitForResult(translation);
        gemini.setBehavior({});
        return { translation, result };
    }

    async function createFailedAnswer() {
        gemini.setBehavior({ failures: [failure] });
        const question = await startQuestion();
        const answer = await waitForAnswer(question);
        gemini.setBehavior({});
        return { question, answer };
    }

    it(`fails a translation with ${errorCode}`, async () => {
        expect((await createFailedTranslation()).result).toMatchObject({ status: "failed", errorCode });
    });

    it("lets Retry finish the translation afterwards", async () => {
        const { translation } = await createFailedTranslation();

        await send(translation.user, "POST", `/results/${translation.id}/retry`);

        expect((await waitForResult(translation)).result.status).toBe("done");
    });

    it(`fails an answer with ${errorCode}`, async () => {
        expect((await createFailedAnswer()).answer).toMatchObject({ status: "failed", errorCode });
    });

    it("lets Retry finish the answer afterwards", async () => {
        const { question } = await createFailedAnswer();

        await askQuestion(question.user, question.documentId, question.id);

        expect(await waitForAnswer(question)).toMatchObject({ status: "sent" });
    });
});

describe("the worker's log", () => {
    it("reports a failure without the Document's text", async () => {
        gemini.setBehavior({ failures: ["garbage"] });

        await waitForResult(await startTranslation());

        await worker.waitForOutput(/Result failed/);
        expect(worker.output.join()).not.toContain("tenant");
    });
});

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
] as const)("a lasting Gemini failure of kind $failure", ({ failure, errorCode }) => {
    it(`fails a translation with ${errorCode}, and Retry finishes it afterwards`, async () => {
        gemini.setBehavior({ failures: [failure] });
        const translation = await startTranslation();
        const failedResult = (await waitForResult(translation)).result;
        gemini.setBehavior({});

        await send(translation.user, "POST", `/results/${translation.id}/retry`);

        expect(failedResult).toMatchObject({ status: "failed", errorCode });
        expect((await waitForResult(translation)).result.status).toBe("done");
    });

    it(`fails an answer with ${errorCode}, and Retry finishes it afterwards`, async () => {
        gemini.setBehavior({ failures: [failure] });
        const question = await startQuestion();
        const failedAnswer = await waitForAnswer(question);
        gemini.setBehavior({});

        await askQuestion(question.user, question.documentId, question.id);

        expect(failedAnswer).toMatchObject({ status: "failed", errorCode });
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

import { afterAll, expect, it } from "vitest";
import { z } from "zod";
import { loadGeminiConfig, type GeminiConfig } from "../../src/config.js";
import { createGeminiClient } from "../../src/gemini/client.js";
import { convertInteractionStatus, convertSdkError } from "../../src/gemini/failures.js";
import { buildGlossaryRequest } from "../../src/modules/translation/prompts/glossary.js";
import { startFakeGemini, type FakeGeminiBehavior } from "../fake-gemini/index.js";
import { collectGarbage } from "../support/garbage-collection.js";

const gemini = await startFakeGemini();
afterAll(() => gemini.close());

const CONFIG = loadGeminiConfig({ GEMINI_API_KEY: "key", GEMINI_BASE_URL: gemini.url, GEMINI_RETRY_DELAY_MS: "1" });
const REQUEST = buildGlossaryRequest({ sourceLanguage: "en", targetLanguage: "de", excerpts: ["A lease agreement."] });
const OUTPUT = { terms: [{ term: "lease agreement", rendering: "lease agreement" }] };

function requestGlossary(behavior: FakeGeminiBehavior, config: Partial<GeminiConfig> = {}, signal?: AbortSignal) {
    gemini.setBehavior(behavior);
    return createGeminiClient({ ...CONFIG, ...config }).generate({ ...REQUEST, signal });
}

it("returns the parsed output", async () => {
    expect(await requestGlossary({})).toEqual(OUTPUT);
});

it.each(["fail", "rate_limit", "disconnect"] as const)("retries after %s", async (failure) => {
    expect(await requestGlossary({ failures: [failure], maxFailureCount: 3 })).toEqual(OUTPUT);
});

it.each([
    ["fail", "ai_unavailable", 6],
    ["payment_required", "ai_unavailable", 1],
    ["daily_quota", "ai_unavailable", 1],
    ["refuse", "blocked", 1],
    ["garbage", "invalid_response", 1],
    ["truncate", "invalid_response", 1],
] as const)("rejects a persistent %s as %s after %i requests", async (failure, code, requestCount) => {
    await expect(requestGlossary({ failures: [failure] })).rejects.toMatchObject({ code });

    expect(gemini.requests).toHaveLength(requestCount);
});

it("gives up at once when Retry-After exceeds the timeout", async () => {
    const promise = requestGlossary({ failures: ["rate_limit"], maxFailureCount: 1, retryAfterSeconds: 3600 });

    await expect(promise).rejects.toMatchObject({ code: "ai_unavailable", retryAfterMs: 3_600_000 });
});

it("does not retry before Retry-After has passed", async () => {
    const behavior: FakeGeminiBehavior = { failures: ["rate_limit"], maxFailureCount: 1, retryAfterSeconds: 60 };

    await expect(requestGlossary(behavior, {}, AbortSignal.timeout(300))).rejects.toMatchObject({ code: "cancelled" });
});

it("rejects output that does not satisfy the schema", async () => {
    gemini.setBehavior({});
    const schema = z.object({ other: z.string() }).meta({ title: "Glossary" });

    const promise = createGeminiClient(CONFIG).generate({ ...REQUEST, schema });

    await expect(promise).rejects.toMatchObject({ code: "invalid_response" });
});

it("times out a request that is never answered", async () => {
    await expect(requestGlossary({ failures: ["hang"] }, { timeoutMs: 50 })).rejects.toMatchObject({ code: "timeout" });
});

it("aborts a stalled request after a garbage collection", async () => {
    const controller = new AbortController();
    const promise = requestGlossary({ failures: ["hang"] }, {}, controller.signal);
    await expect.poll(() => gemini.requests.length).toBe(1);
    collectGarbage();

    controller.abort();

    await expect(promise).rejects.toMatchObject({ code: "cancelled" });
});

it("keeps Gemini's error message, which can quote a document, out of its own", () => {
    const body = { error: { code: "invalid_request", message: "Confidential" } };

    const { message } = convertSdkError({ status: 400, headers: new Headers(), error: body });

    expect(message).toBe("Gemini returned HTTP 400 with error code invalid_request");
});

it.each(["recitation", "https://errors.example/SAFETY"])("treats a failed interaction with %s as blocked", (code) => {
    expect(convertInteractionStatus("failed", [code]).code).toBe("blocked");
});

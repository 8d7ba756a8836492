import { setTimeout as sleep } from "node:timers/promises";
import { GoogleGenAI } from "@google/genai";
import { z } from "zod";
import { AiError } from "./ai-error.js";
import { convertInteractionStatus, convertSdkError, TransientError } from "./failures.js";

const MAX_ATTEMPTS = 6;
const MAX_OUTPUT_TOKENS = 32_768;
// The default level can think for minutes, and "low" is the lowest that every current model accepts.
const THINKING_LEVEL = "low";

export interface GeminiOptions {
    apiKey: string;
    /** Replaces Google's address. */
    baseUrl?: string;
    model: string;
    /** The limit for one `generate` call, retries and their delays included. */
    timeoutMs: number;
    /** The delay before the first retry, which doubles for each further one. */
    retryDelayMs: number;
}

export interface GenerationRequest<Output> {
    systemInstruction: string;
    input: string;
    /** Constrains the model's output and validates it. */
    schema: z.ZodType<Output>;
    signal?: AbortSignal;
}

export interface GeminiClient {
    /** Resolves with output that satisfies `request.schema`, or rejects with an AiError. */
    generate<Output>(request: GenerationRequest<Output>): Promise<Output>;
}

/** Creates a client for structured generation that retries transient failures within `options.timeoutMs`. */
export function createGeminiClient(options: GeminiOptions): GeminiClient {
    return { generate: (request) => generateWithTimeout(options, request) };
}

async function generateWithTimeout<Output>(
    options: GeminiOptions,
    request: GenerationRequest<Output>,
): Promise<Output> {
    // AbortSignal.timeout() is not used: Node 20 can garbage-collect it while only AbortSignal.any() refers to it.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs);
    const signal = request.signal ? AbortSignal.any([request.signal, timeout.signal]) : timeout.signal;
    try {
        return parseOutput(await requestWithRetries(options, request, signal), request.schema);
    } catch (error) {
        if (request.signal?.aborted) {
            throw new AiError("cancelled", "Gemini request was aborted by its caller");
        }
        if (timeout.signal.aborted) {
            throw new AiError("timeout", `Gemini request exceeded timeoutMs=${options.timeoutMs}`);
        }
        throw error;
    } finally {
        clearTimeout(timer);
    }
}

async function requestWithRetries(
    options: GeminiOptions,
    request: GenerationRequest<unknown>,
    signal: AbortSignal,
): Promise<string> {
    const deadline = Date.now() + options.timeoutMs;
    for (let attempt = 1; ; attempt++) {
        try {
            return await requestOutputText(options, request, signal);
        } catch (error) {
            if (!(error instanceof TransientError) || attempt === MAX_ATTEMPTS) {
                throw error;
            }
            // Jitter keeps the concurrent requests of a batch from retrying at the same moment.
            const backoffMs = options.retryDelayMs * 2 ** (attempt - 1) * (0.5 + Math.random());
            const delayMs = error.retryAfterMs + backoffMs;
            if (Date.now() + delayMs >= deadline) {
                throw error;
            }
            await sleep(delayMs, undefined, { signal });
        }
    }
}

async function requestOutputText(
    options: GeminiOptions,
    request: GenerationRequest<unknown>,
    signal: AbortSignal,
): Promise<string> {
    // interactions.create() loses its own `signal` option after a garbage collection, so each request has a client
    // whose fetch holds the signal.
    const sdk = new GoogleGenAI({
        apiKey: options.apiKey,
        httpOptions: { baseUrl: options.baseUrl, fetch: (input, init) => fetch(input, { ...init, signal }) },
    });
    const { $schema, ...schema } = z.toJSONSchema(request.schema, { io: "input" });
    const interaction = await sdk.interactions
        .create(
            {
                model: options.model,
                system_instruction: request.systemInstruction,
                input: request.input,
                store: false,
                automatic_continuation: false,
                response_format: { type: "text", mime_type: "application/json", schema },
                generation_config: { thinking_level: THINKING_LEVEL, max_output_tokens: MAX_OUTPUT_TOKENS },
            },
            { maxRetries: 0 },
        )
        .catch((error: unknown) => {
            throw convertSdkError(error);
        });

    if (interaction.status !== "completed") {
        const errorCodes = (interaction.errors ?? []).map(({ code }) => code ?? "none");
        throw convertInteractionStatus(interaction.status, errorCodes);
    }
    return interaction.output_text ?? "";
}

function parseOutput<Output>(outputText: string, schema: z.ZodType<Output>): Output {
    try {
        return schema.parse(JSON.parse(outputText, reviveStorableString));
    } catch (error) {
        // The parser's message quotes the output, so only its name is reported.
        const errorName = error instanceof Error ? error.name : typeof error;
        throw new AiError("invalid_response", `Gemini output of ${outputText.length} characters raised ${errorName}`);
    }
}

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
function reviveStorableString(_key: string, value: unknown): unknown {
    return typeof value === "string" ? value.replace(/[\0\p{Surrogate}]/gu, "") : value;
}

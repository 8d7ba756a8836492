import { setTimeout as sleep } from "node:timers/promises";
import { GoogleGenAI } from "@google/genai";
import { z } from "zod";
import type { GeminiConfig } from "../config.js";
import { sanitizeJson } from "../text.js";
import { AiError } from "./ai-error.js";
import { convertInteractionStatus, convertSdkError, TransientError } from "./failures.js";

const MAX_ATTEMPTS = 6;
const MAX_OUTPUT_TOKENS = 32_768;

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

/** Creates a client for structured generation that retries transient failures within `config.timeoutMs`. */
export function createGeminiClient(config: GeminiConfig): GeminiClient {
    return { generate: (request) => generateWithTimeout(config, request) };
}

async function generateWithTimeout<Output>(config: GeminiConfig, request: GenerationRequest<Output>): Promise<Output> {
    // AbortSignal.timeout() is not used: Node 20 can garbage-collect it while only AbortSignal.any() refers to it.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), config.timeoutMs);
    const signal = request.signal ? AbortSignal.any([request.signal, timeout.signal]) : timeout.signal;
    try {
        return parseOutput(await requestWithRetries(config, request, signal), request.schema);
    } catch (error) {
        if (request.signal?.aborted) {
            throw new AiError("cancelled", "Gemini request was aborted by its caller");
        }
        if (timeout.signal.aborted) {
            throw new AiError("timeout", `Gemini request exceeded timeoutMs=${config.timeoutMs}`);
        }
        throw error;
    } finally {
        clearTimeout(timer);
    }
}

async function requestWithRetries(
    config: GeminiConfig,
    request: GenerationRequest<unknown>,
    signal: AbortSignal,
): Promise<string> {
    const deadline = Date.now() + config.timeoutMs;
    for (let attempt = 1; ; attempt++) {
        try {
            return await requestOutputText(config, request, signal);
        } catch (error) {
            if (!(error instanceof TransientError) || attempt === MAX_ATTEMPTS) {
                throw error;
            }
            // Jitter keeps the concurrent requests of a batch from retrying at the same moment.
            const backoffMs = config.retryDelayMs * 2 ** (attempt - 1) * (0.5 + Math.random());
            const delayMs = error.retryAfterMs + backoffMs;
            if (Date.now() + delayMs >= deadline) {
                throw error;
            }
            await sleep(delayMs, undefined, { signal });
        }
    }
}

async function requestOutputText(
    config: GeminiConfig,
    request: GenerationRequest<unknown>,
    signal: AbortSignal,
): Promise<string> {
    // interactions.create() loses its own `signal` option after a garbage collection, so each request has a client
    // whose fetch holds the signal.
    const sdk = new GoogleGenAI({
        apiKey: config.apiKey,
        httpOptions: { baseUrl: config.baseUrl, fetch: (input, init) => fetch(input, { ...init, signal }) },
    });
    const { $schema, ...schema } = z.toJSONSchema(request.schema, { io: "input" });
    const interaction = await sdk.interactions
        .create(
            {
                model: config.model,
                system_instruction: request.systemInstruction,
                input: request.input,
                store: false,
                automatic_continuation: false,
                response_format: { type: "text", mime_type: "application/json", schema },
                generation_config: { thinking_level: config.thinkingLevel, max_output_tokens: MAX_OUTPUT_TOKENS },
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
        return schema.parse(JSON.parse(sanitizeJson(outputText.toWellFormed())));
    } catch (error) {
        // The parser's message quotes the output, so only its name is reported.
        const errorName = error instanceof Error ? error.name : typeof error;
        throw new AiError("invalid_response", `Gemini output of ${outputText.length} characters raised ${errorName}`);
    }
}

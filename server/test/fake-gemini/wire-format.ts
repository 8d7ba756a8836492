import type { ServerResponse } from "node:http";
import { z } from "zod";
import type { Failure, ResolvedBehavior } from "./behavior.js";

/** Gemini silently ignores the keywords that it does not support, such as `const` and `minLength`. The fake refuses. */
const jsonSchemaSchema = z.strictObject({
    type: z.string(),
    title: z.string().optional(),
    description: z.string().optional(),
    enum: z.array(z.union([z.string(), z.number()])).optional(),
    required: z.array(z.string()).optional(),
    minItems: z.int().optional(),
    maxItems: z.int().optional(),
    get items() {
        return jsonSchemaSchema.optional();
    },
    get properties() {
        return z.record(z.string(), jsonSchemaSchema).optional();
    },
});

/** The part of an Interactions request that the fake reads. It refuses a request that would be stored. */
export const interactionRequestSchema = z.object({
    model: z.string(),
    input: z.string(),
    system_instruction: z.string(),
    store: z.literal(false),
    response_format: z.object({
        mime_type: z.literal("application/json"),
        schema: jsonSchemaSchema.required({ title: true }),
    }),
    generation_config: z.object({ thinking_level: z.string() }),
});

/** Sends an interaction whose model output is `text`. */
export function sendInteraction(response: ServerResponse, text: string, status = "completed"): void {
    sendJson(response, 200, { status, steps: [{ type: "model_output", content: [{ type: "text", text }] }] });
}

/** Sends an error in the format of the Interactions API. */
export function sendError(response: ServerResponse, status: number, code: string, message = code): void {
    sendJson(response, status, { error: { code, message } });
}

/** Sends `failure` instead of the correct `outputText`. */
export function sendFailure(
    response: ServerResponse,
    failure: Failure,
    outputText: string,
    behavior: ResolvedBehavior,
): void {
    const senders: Record<Failure, () => void> = {
        fail: () => sendError(response, 503, "service_unavailable"),
        refuse: () => sendError(response, 400, "safety"),
        hang: () => undefined,
        disconnect: () => response.destroy(),
        garbage: () => sendInteraction(response, "Certainly! Here is what you asked for."),
        truncate: () => sendInteraction(response, outputText.slice(0, outputText.length / 2), "incomplete"),
        rate_limit: () =>
            sendError(response.setHeader("retry-after", behavior.retryAfterSeconds), 429, "rate_limit_exceeded"),
        daily_quota: () => sendError(response, 429, "quota_exceeded"),
        payment_required: () => sendError(response, 402, "payment_required"),
    };
    senders[failure]();
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}

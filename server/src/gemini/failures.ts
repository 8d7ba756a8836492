import { z } from "zod";
import { AiError } from "./ai-error.js";

const BLOCK_CODES = new Set([
    "blocklist",
    "content_blocked",
    "jailbreak",
    "language",
    "prohibited_content",
    "recitation",
    "safety",
    "spii",
]);
const DAILY_QUOTA_CODE = "quota_exceeded";
const TRANSIENT_CLIENT_STATUSES = new Set([408, 429]);

/** A failure that the same request may not meet again: a rate limit, a 5xx status or a broken connection. */
export class TransientError extends AiError {
    constructor(
        message: string,
        readonly retryAfterMs = 0,
    ) {
        super("ai_unavailable", message);
    }
}

// The SDK does not export the error classes of the Interactions API, so they are recognized by their fields.
const httpErrorSchema = z.object({ status: z.number(), headers: z.instanceof(Headers), error: z.unknown() });
const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

/** Converts an error of the SDK to an AiError, without its message, which can quote the request. */
export function convertSdkError(error: unknown): AiError {
    const httpError = httpErrorSchema.safeParse(error).data;
    if (!httpError) {
        return new TransientError(`Gemini request failed with ${error instanceof Error ? error.name : typeof error}`);
    }

    const { status, headers } = httpError;
    const code = errorBodySchema.safeParse(httpError.error).data?.error.code ?? "none";
    const message = `Gemini returned HTTP ${status} with error code ${code}`;
    if (isBlockCode(code)) {
        return new AiError("blocked", message);
    }
    if (status >= 500 || (TRANSIENT_CLIENT_STATUSES.has(status) && code !== DAILY_QUOTA_CODE)) {
        const retryAfterSeconds = Number(headers.get("retry-after")) || 0;
        return new TransientError(message, retryAfterSeconds * 1000);
    }
    // This includes HTTP 402, which concerns the operator's credit and not the user's quota.
    return new AiError("ai_unavailable", message);
}

/** Converts the `status` and error codes of an interaction that did not complete to an AiError. */
export function convertInteractionStatus(status: string, errorCodes: string[]): AiError {
    const message = `Gemini interaction has status ${status} and error codes [${errorCodes.join(", ")}]`;
    if (errorCodes.some(isBlockCode)) {
        return new AiError("blocked", message);
    }
    return status === "failed" ? new TransientError(message) : new AiError("invalid_response", message);
}

/** Google's guide lists bare codes, and the SDK's types describe a code as a URI, so only its last segment counts. */
function isBlockCode(code: string): boolean {
    return BLOCK_CODES.has(code.replace(/^.*[/#]/, "").toLowerCase());
}

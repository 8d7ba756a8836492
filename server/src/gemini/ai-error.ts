import { z } from "zod";

export const aiErrorCodeSchema = z
    .enum([
        "timeout",
        "ai_unavailable",
        "invalid_response",
        "blocked",
        "daily_limit_reached",
        "cancelled",
        "internal_error",
    ])
    .meta({ id: "AiErrorCode" });
export type AiErrorCode = z.infer<typeof aiErrorCodeSchema>;

/** An expected failure of an AI action. Its message holds no document text, so it is safe to log. */
export class AiError extends Error {
    override readonly name = "AiError";

    constructor(
        readonly code: AiErrorCode,
        message: string,
    ) {
        super(message);
    }
}

/** Tells whether `error` is an AiError with one of `codes`. */
export function isAiError(error: unknown, ...codes: AiErrorCode[]): error is AiError {
    return error instanceof AiError && codes.includes(error.code);
}

import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
    validation_failed: 400,
    invalid_code: 400,
    expired_code: 400,
    too_many_attempts: 400,
    invalid_grant: 400,
    invalid_receipt: 400,
    unauthorized: 401,
    account_deleted: 401,
    quota_exceeded: 402,
    plan_required: 402,
    not_found: 404,
    sections_locked: 409,
    sections_missing: 409,
    channel_too_small: 409,
    result_not_ready: 409,
    conflict: 409,
    gone: 410,
    file_too_large: 413,
    document_too_long: 413,
    payload_too_large: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    too_many_results: 429,
    daily_limit_reached: 429,
    internal_error: 500,
    service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: "ErrorCode" });

export const apiErrorSchema = z.object({ code: errorCodeSchema, message: z.string() }).meta({ id: "ApiError" });

interface ApiErrorOptions extends ErrorOptions {
    retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly statusCode: number;
    readonly retryAfterSeconds: number | undefined;

    constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
        super(message, options);
        this.code = code;
        this.statusCode = STATUS_BY_ERROR_CODE[code];
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}

/** An error that the operator fixes by changing a setting; entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

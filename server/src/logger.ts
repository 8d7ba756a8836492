import type { FastifyRequest } from "fastify";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.js";

/** Keeps an allowlist of fields, because database and SDK errors carry SQL parameters and request bodies. */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        code: "code" in error ? error.code : undefined,
        message: error.message,
        stack: error.stack,
        cause: error.cause ? serializeError(error.cause) : undefined,
    };
}

/** Omits the query string and the headers, which carry sign-in parameters and tokens. */
function serializeRequest(request: FastifyRequest): object {
    return { method: request.method, path: request.url.split("?")[0] };
}

/** Creates the JSON logger that the API and the worker share. */
export function createLogger(level: Config["logLevel"], destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

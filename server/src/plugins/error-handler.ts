import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ConnectionError, DatabaseError, ForeignKeyConstraintError, UniqueConstraintError } from "sequelize";
import { ApiError } from "../errors.js";
import type { App } from "../module.js";

const MAX_MESSAGE_LENGTH = 500;

/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

function isTransientDatabaseError(error: Error): boolean {
    if (!(error instanceof DatabaseError)) {
        return error instanceof ConnectionError;
    }
    // An error without a severity did not come from PostgreSQL: the connection broke during the query.
    const { code = "", severity } = error.original as { code?: string; severity?: string };
    return severity === undefined || TRANSIENT_SQLSTATE.test(code);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    if (error instanceof ForeignKeyConstraintError) {
        return new ApiError("not_found", "A referenced resource was deleted during the request.");
    }
    if (error instanceof UniqueConstraintError) {
        return new ApiError("conflict", "A concurrent request created the same resource.");
    }
    if (isTransientDatabaseError(error)) {
        return new ApiError("service_unavailable", "The database is unavailable. Retry the request.");
    }
    if (error.statusCode === 413) {
        return new ApiError("payload_too_large", `The request body exceeds ${request.routeOptions.bodyLimit} bytes.`);
    }
    if (error.statusCode === 415) {
        return new ApiError("unsupported_media_type", "This route does not accept the request's Content-Type.");
    }
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return new ApiError("validation_failed", error.message.slice(0, MAX_MESSAGE_LENGTH));
    }
    return new ApiError("internal_error", `Request ${request.id} failed unexpectedly.`);
}

/** Answers with `{code, message}`, and logs the cause if the fault is the server's. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { code, message, statusCode, retryAfterSeconds } = toApiError(error, request);
    if (statusCode >= 500) {
        request.log.error({ err: error }, "Request failed");
    }
    if (retryAfterSeconds !== undefined) {
        reply.header("retry-after", retryAfterSeconds);
    }
    reply.code(statusCode).type("application/json").send({ code, message });
}

/** Gives every failure, including an unknown route, the same response format. */
export function registerErrorHandlers(app: App): void {
    app.setErrorHandler(sendError);
    app.setNotFoundHandler((request) => {
        throw new ApiError("not_found", `No ${request.method} route matches the request's path.`);
    });
}

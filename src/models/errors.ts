import type { ErrorCode } from "@/models/api";

/** The server answered with an error status. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: ErrorCode,
        message: string,
    ) {
        super(message);
    }
}

/** The request got no response. */
export class NetworkError extends Error {}

/** A write to the phone's storage failed, which in practice means that the disk is full. */
export class StorageError extends Error {}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Tells whether repeating the request that threw `error` would get the same refusal. */
export function isPermanentRefusal(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}

/** Tells whether `error` reports that the server has no such resource, or has deleted it. */
export function isMissingResource(error: unknown): boolean {
    return error instanceof ApiError && (error.code === "not_found" || error.code === "gone");
}

/** Awaits `write` and rethrows its failure as a `StorageError`. */
export async function guardWrite(write: () => Promise<unknown>): Promise<void> {
    try {
        await write();
    } catch (error) {
        throw new StorageError("Write to device storage failed", { cause: error });
    }
}

import { Mutex } from "async-mutex";

import { createApiClient, getAuthorizationHeaders, parseApiError, type ApiClient } from "@/api/client";
import type { ApiError } from "@/models/errors";
import type { Store } from "@/storage/store";

/** A store together with the means to reach its owner's data on the server. */
export interface Connection {
    store: Store;
    api: ApiClient;
    /** Streams the stored file at `path` to the API route `route`. */
    uploadFile(path: string, route: string): Promise<void>;
    /** Runs `task` after the earlier tasks with the same `key` have settled. */
    runExclusive<Value>(key: string, task: () => Promise<Value>): Promise<Value>;
}

interface ConnectionOptions {
    store: Store;
    apiUrl: string;
    token: string | null;
    onUnauthorized?(error: ApiError): void;
}

/** Connects `store` to the server at `apiUrl`. */
export function createConnection({ store, apiUrl, token, onUnauthorized }: ConnectionOptions): Connection {
    const locksByKey = new Map<string, Mutex>();
    return {
        store,
        api: createApiClient(apiUrl, token, onUnauthorized),
        async uploadFile(path, route) {
            const headers = { ...getAuthorizationHeaders(token), "Content-Type": "application/octet-stream" };
            const { status, body } = await store.files.upload(path, apiUrl + route, headers);
            if (status >= 400) {
                throw parseApiError(status, body);
            }
        },
        runExclusive(key, task) {
            const lock = locksByKey.get(key) ?? new Mutex();
            locksByKey.set(key, lock);
            return lock.runExclusive(task);
        },
    };
}

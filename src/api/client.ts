import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "@/api/schema";
import { ApiError, NetworkError } from "@/models/errors";

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;
// On a phone `fetch` resolves after the last byte, and a poll after a long absence carries most of a translation.
const TRANSFER_PATH_PATTERN = /\/(sections|file|export)$|afterRevision=/;

async function fetchWithTimeout(request: Request): Promise<Response> {
    const controller = new AbortController();
    const timeoutMs = TRANSFER_PATH_PATTERN.test(request.url) ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        return await fetch(request, { signal: controller.signal });
    } catch (error) {
        throw new NetworkError(`No response: ${request.method} ${request.url}`, { cause: error });
    } finally {
        clearTimeout(timer);
    }
}

/** Converts an error response to an `ApiError`; a proxy's own error page is an outage, unless it is a 413. */
export function parseApiError(status: number, body: string): ApiError {
    try {
        const { code, message } = JSON.parse(body) as components["schemas"]["ApiError"];
        if (typeof code !== "string") {
            throw new Error("Field code is missing");
        }
        return new ApiError(status, code, message);
    } catch (error) {
        const message = `Response with status=${status} is not an API error: ${String(error)}`;
        return status === 413
            ? new ApiError(413, "file_too_large", message)
            : new ApiError(503, "service_unavailable", message);
    }
}

/** Returns the headers that authenticate a request with `token`. */
export function getAuthorizationHeaders(token: string | null): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Creates a client whose calls throw `ApiError` or `NetworkError`, and which reports each 401 to `onUnauthorized`. */
export function createApiClient(
    baseUrl: string,
    token: string | null = null,
    onUnauthorized?: (error: ApiError) => void,
): ApiClient {
    const client = createClient<paths>({ baseUrl, headers: getAuthorizationHeaders(token), fetch: fetchWithTimeout });
    client.use({
        async onResponse({ response }) {
            if (response.ok) {
                return;
            }
            const error = parseApiError(response.status, await response.text());
            if (error.status === 401) {
                onUnauthorized?.(error);
            }
            throw error;
        },
    });
    return client;
}

/** Resolves to the body of a successful response. */
export async function getData<Data>(request: Promise<{ data?: Data; response: Response }>): Promise<Data> {
    const { data, response } = await request;
    if (data === undefined) {
        throw new Error(`Response has no body: url=${response.url}`);
    }
    return data;
}

/** Returns the request options for a route whose only parameter is `id`. */
export function withId(id: string): { params: { path: { id: string } } } {
    return { params: { path: { id } } };
}

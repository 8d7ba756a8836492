import pRetry from "p-retry";
import { isAiError } from "./ai-error.js";

const MAX_RETRY_COUNT = 2;

/** Calls `request` again at once, at most twice, while it rejects with `invalid_response`. */
export function retryOnInvalidResponse<Output>(request: () => Promise<Output>): Promise<Output> {
    return pRetry(request, {
        retries: MAX_RETRY_COUNT,
        minTimeout: 0,
        shouldRetry: ({ error }) => isAiError(error, "invalid_response"),
    });
}

import { NetworkError } from "@/models/errors";

/** After this many requests in a row without a response, the server is down and the rest would only time out too. */
const MAX_CONSECUTIVE_NETWORK_ERRORS = 3;

/** Runs `task` for each item in order. A failure does not hold up later items; the first error is thrown at the end. */
export async function attemptEach<Item>(items: Item[], task: (item: Item) => Promise<void>): Promise<void> {
    const errors: unknown[] = [];
    let networkErrorCount = 0;
    for (const item of items) {
        try {
            await task(item);
            networkErrorCount = 0;
        } catch (error) {
            errors.push(error);
            networkErrorCount = error instanceof NetworkError ? networkErrorCount + 1 : 0;
        }
        if (networkErrorCount === MAX_CONSECUTIVE_NETWORK_ERRORS) {
            break;
        }
    }
    if (errors.length > 0) {
        throw errors[0];
    }
}

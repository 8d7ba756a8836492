import { queryOptions, useQueries, useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";

import { useSession } from "@/context/session-context";
import { useRecords } from "@/hooks/use-records";
import { isResultActive, type ResultRecord } from "@/models/result";
import type { Connection } from "@/sync/connection";
import { pullResult } from "@/sync/result-sync";

const POLL_INTERVAL_MS = 700;
const POLL_RETRY_COUNT = 2;

/** `interrupted` is a Result that may still be running on the server, but whose polls fail. */
export type ResultState = "active" | "interrupted" | "failed" | "done";

/** Returns the key of the query that polls the Result `id`. */
export function getPollQueryKey({ store }: Connection, id: string): QueryKey {
    return [store.ownerId, "result-poll", id];
}

// After a failure, polling resumes on Retry, on reopening the Result and on returning to the app.
function getPollOptions(connection: Connection, result: ResultRecord): UseQueryOptions<null> {
    return queryOptions({
        queryKey: getPollQueryKey(connection, result.id),
        queryFn: () => pullResult(connection, result.id).then(() => null),
        enabled: isResultActive(result),
        refetchInterval: (query) => query.state.status !== "error" && POLL_INTERVAL_MS,
        refetchOnReconnect: false,
        retry: POLL_RETRY_COUNT,
        retryDelay: POLL_INTERVAL_MS,
    });
}

/** Polls every running Result, whichever screen is showing. */
export function useActiveResultsPolling(): void {
    const session = useSession();
    const activeResults = useRecords(session.store.results).filter(isResultActive);
    useQueries({ queries: activeResults.map((result) => getPollOptions(session, result)), combine: () => null });
}

/** Returns the state in which the app presents `result`. */
export function useResultState(result: ResultRecord): ResultState {
    const { isError } = useQuery(getPollOptions(useSession(), result));
    if (isResultActive(result)) {
        return isError ? "interrupted" : "active";
    }
    return result.status === "done" ? "done" : "failed";
}

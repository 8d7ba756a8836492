import { useMutation, useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";

import { useSession } from "@/context/session-context";
import { useRecords } from "@/hooks/use-records";
import type { Session } from "@/sync/session-manager";
import { downloadLibrary, synchronize } from "@/sync/synchronize";

const SYNC_INTERVAL_MS = 120_000;
const RETRY_COUNT = 6;

// With the "online" network mode, retries back off exponentially and pause while the phone is offline.
function getBackgroundOptions(session: Session): Omit<UseQueryOptions<null>, "queryKey"> {
    return {
        enabled: session.status === "signedIn",
        networkMode: "online",
        refetchOnReconnect: true,
        refetchInterval: SYNC_INTERVAL_MS,
        retry: RETRY_COUNT,
    };
}

function getSyncOptions(session: Session): UseQueryOptions<null> {
    return {
        ...getBackgroundOptions(session),
        queryKey: [session.store.ownerId, "sync"],
        queryFn: () => synchronize(session).then(() => null),
    };
}

/** Keeps the store and the server in step: at launch, on reconnect, on returning to the app and periodically. */
export function useBackgroundSync(): void {
    const session = useSession();
    const documentIds = useRecords(session.store.documents).map((document) => document.id);
    useQuery(getSyncOptions(session));
    useQuery({
        ...getBackgroundOptions(session),
        queryKey: [session.store.ownerId, "library-download", documentIds.length],
        queryFn: () => downloadLibrary(session, documentIds).then(() => null),
        gcTime: 0,
    });
}

/** Returns a function that starts a synchronization; call it after each change to the store that the server needs. */
export function useRequestSync(): () => void {
    const session = useSession();
    const queryClient = useQueryClient();
    return () => {
        const filters = { queryKey: getSyncOptions(session).queryKey };
        // A run in progress may have passed the change already, so it must not stand in for the new one.
        void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    };
}

/** Returns the props of a pull-to-refresh list. */
export function useRefresh(): { refreshing: boolean; onRefresh?: () => void } {
    const session = useSession();
    const { isPending, mutate } = useMutation({ mutationFn: () => synchronize(session) });
    return { refreshing: isPending, onRefresh: session.status === "signedIn" ? () => mutate() : undefined };
}

/** Returns how the first synchronization since launch or sign-in stands; a guest has none and counts as `done`. */
export function useFirstSyncState(): "running" | "failed" | "done" {
    const session = useSession();
    const { data, isFetching, failureCount } = useQuery(getSyncOptions(session));
    if (data !== undefined || session.status !== "signedIn") {
        return "done";
    }
    return isFetching && failureCount === 0 ? "running" : "failed";
}

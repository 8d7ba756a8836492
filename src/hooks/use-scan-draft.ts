import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from "@tanstack/react-query";

import { useSession } from "@/context/session-context";
import type { ScanDraft } from "@/models/scan-draft";
import { getScanPagePath, readScanDraft } from "@/storage/scan-draft-storage";
import type { Store } from "@/storage/store";

function getDraftQueryKey(store: Store): QueryKey {
    return [store.ownerId, "scan-draft"];
}

/** Loads the unfinished scan. */
export function useScanDraft(): UseQueryResult<ScanDraft> {
    const { store } = useSession();
    return useQuery({ queryKey: getDraftQueryKey(store), queryFn: () => readScanDraft(store), gcTime: 0 });
}

/** Returns a function that makes `useScanDraft` read the draft again. */
export function useReloadScanDraft(): () => Promise<void> {
    const { store } = useSession();
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({ queryKey: getDraftQueryKey(store) });
}

/** Returns the URI of the JPEG of the page `pageId`, once it is known. */
export function useScanPageUri(pageId: string): string | undefined {
    const { store } = useSession();
    return useQuery({
        queryKey: [store.ownerId, "scan-page", pageId],
        queryFn: () => store.files.getUri(getScanPagePath(store, pageId)),
        staleTime: Infinity,
        gcTime: 0,
    }).data;
}

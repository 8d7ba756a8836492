import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import type { RenderedPage } from "@/services/extractor/extractor";
import { downloadOriginal } from "@/sync/document-download";

/** About twice a phone's screen, so that a zoomed page stays sharp. */
const PAGE_WIDTH_PIXELS = 2000;
/** Long enough to turn back a page without rendering it again. */
const PAGE_CACHE_TIME_MS = 10_000;

interface OriginalPage {
    image: RenderedPage | undefined;
    error: Error | null;
    retry(): void;
    submitPassword(password: string): void;
}

/** Renders page `pageNumber` of a Document's original PDF, after downloading that if the phone lacks it. */
export function useOriginalPage(documentId: string, pageNumber: number): OriginalPage {
    const session = useSession();
    const { extractor } = useServices();
    const [password, setPassword] = useState<string>();

    // The extractor receives the file again whenever the source object changes, so it is opened once.
    const source = useQuery({
        queryKey: [session.store.ownerId, "original", documentId],
        queryFn: async () => session.store.files.open(await downloadOriginal(session, documentId)),
        staleTime: Infinity,
        gcTime: 0,
        refetchOnReconnect: true,
    });
    const openedSource = source.data;
    const page = useQuery({
        queryKey: [session.store.ownerId, "original-page", documentId, pageNumber, password],
        queryFn: openedSource
            ? ({ signal }) =>
                  extractor.renderPage(openedSource, pageNumber, { width: PAGE_WIDTH_PIXELS, password, signal })
            : skipToken,
        staleTime: Infinity,
        gcTime: PAGE_CACHE_TIME_MS,
        refetchOnWindowFocus: false,
    });

    return {
        image: page.data,
        error: source.error ?? page.error,
        retry: () => void (openedSource ? page : source).refetch(),
        submitPassword: (newPassword) => (newPassword === password ? void page.refetch() : setPassword(newPassword)),
    };
}

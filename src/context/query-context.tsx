import { focusManager, MutationCache, onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/services-context";
import { useErrorReporter } from "@/hooks/use-error-reporter";

function createQueryClient(reportError: (error: unknown) => void): QueryClient {
    return new QueryClient({
        // Most queries and mutations use the phone's store, so none may pause while offline.
        defaultOptions: { queries: { networkMode: "always", retry: false }, mutations: { networkMode: "always" } },
        mutationCache: new MutationCache({
            onError(error, _variables, _context, mutation) {
                if (!mutation.options.onError) {
                    reportError(error);
                }
            },
        }),
    });
}

/** Provides the query client. A mutation without its own `onError` shows its failure to the user. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
    const { network } = useServices();
    const reportError = useErrorReporter();
    const [queryClient] = useState(() => createQueryClient(reportError));

    useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) =>
            focusManager.setFocused(state === "active"),
        );
        return () => subscription.remove();
    }, []);
    useEffect(() => () => queryClient.clear(), [queryClient]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

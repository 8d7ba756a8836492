import { useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useSyncExternalStore, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "@/context/required-context";
import { useServices } from "@/context/services-context";
import { useStartupValue } from "@/hooks/use-startup-value";
import { SessionManager, type Session } from "@/sync/session-manager";

const SessionManagerContext = createContext<SessionManager | null>(null);
SessionManagerContext.displayName = "SessionManager";

/** Restores the session and renders `children` once its store is open. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
    const services = useServices();
    const queryClient = useQueryClient();
    const manager = useStartupValue(() => SessionManager.restore(services));

    // Query keys start with the owner ID, so no account reads another's; this also frees the memory.
    useEffect(
        () =>
            manager?.subscribe(() => {
                const { ownerId } = manager.getSession().store;
                queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== ownerId });
            }),
        [manager, queryClient],
    );

    return manager && <SessionManagerContext value={manager}>{children}</SessionManagerContext>;
}

/** Returns the object that starts and ends sessions. */
export function useSessionManager(): SessionManager {
    return useRequiredContext(SessionManagerContext);
}

/** Returns the current session, with its store and API client. */
export function useSession(): Session {
    const manager = useSessionManager();
    return useSyncExternalStore(manager.subscribe, manager.getSession);
}

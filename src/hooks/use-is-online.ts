import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

function subscribe(listener: () => void): () => void {
    return onlineManager.subscribe(listener);
}

/** Tells whether the phone can reach the server. */
export function useIsOnline(): boolean {
    return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

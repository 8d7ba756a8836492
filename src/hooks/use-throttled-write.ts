import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useThrottledCallback, type DebouncedState } from "use-debounce";

const WRITE_INTERVAL_MS = 500;

/**
 * Limits how often `write` runs, because iOS rewrites all small AsyncStorage values on each write.
 * The last value is written when the caller unmounts or the app goes to the background. A failure is only logged.
 */
export function useThrottledWrite<Value>(
    write: (value: Value) => Promise<void>,
): DebouncedState<(value: Value) => void> {
    const throttledWrite = useThrottledCallback((value: Value) => {
        write(value).catch((error: unknown) => console.warn("Throttled write failed", error));
    }, WRITE_INTERVAL_MS);
    useEffect(() => {
        const unsubscribe = focusManager.subscribe(() => throttledWrite.flush());
        return () => {
            unsubscribe();
            throttledWrite.flush();
        };
    }, [throttledWrite]);
    return throttledWrite;
}

import { useEffect, useState } from "react";

/** Runs `load` once and returns its value, or null until then. A failure goes to the error boundary. */
export function useStartupValue<Value>(load: () => Promise<Value>): Value | null {
    const [initialLoad] = useState(() => load);
    const [outcome, setOutcome] = useState<{ value: Value } | { error: unknown } | null>(null);
    useEffect(() => {
        initialLoad().then(
            (value) => setOutcome({ value }),
            (error: unknown) => setOutcome({ error }),
        );
    }, [initialLoad]);
    if (outcome && "error" in outcome) {
        throw outcome.error;
    }
    return outcome ? outcome.value : null;
}

import { useEffect, useState } from "react";

/** Calls the `action` of the first render once, after the caller has mounted. */
export function useOnMount(action: () => void): void {
    const [initialAction] = useState(() => action);
    useEffect(() => {
        initialAction();
    }, [initialAction]);
}

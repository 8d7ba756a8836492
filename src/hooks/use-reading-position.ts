import { useState } from "react";

import { useSession } from "@/context/session-context";
import { useThrottledWrite } from "@/hooks/use-throttled-write";

/** Returns the order of the Section at which the Document or Result `id` was left, and a function that saves it. */
export function useReadingPosition(id: string): { savedOrder: number; saveOrder(order: number): void } {
    const { readingPositions } = useSession().store;
    const [savedOrder] = useState(() => readingPositions.get(id)?.order ?? 0);
    const saveOrder = useThrottledWrite((order: number) => readingPositions.put({ id, order }));
    return { savedOrder, saveOrder };
}

import { useState } from "react";

import { useSession } from "@/context/session-context";

/** Returns the order of the Section at which the Document or Result `id` was left, and a function that saves it. */
export function useReadingPosition(id: string): { savedOrder: number; saveOrder(order: number): void } {
    const { readingPositions } = useSession().store;
    const [savedOrder] = useState(() => readingPositions.get(id)?.order ?? 0);
    return {
        savedOrder,
        saveOrder(order) {
            readingPositions
                .put({ id, order })
                .catch((error: unknown) => console.warn("Reading position not saved", error));
        },
    };
}

import { useMemo, useState } from "react";

import type { TextMarks } from "@/components/viewer/MarkedText";
import type { ViewerTarget } from "@/models/viewer-focus";
import { getItemText, type ViewerItem } from "@/models/viewer-items";
import { foldText } from "@/utils/text-search";

export interface Find {
    /** Null while Find is closed. */
    query: string | null;
    /** The number of passages that contain the query. */
    matchCount: number;
    activeMatchIndex: number;
    setQuery(query: string | null): void;
    /** Moves to the next match for 1 and to the previous one for -1, wrapping around. */
    moveBy(step: 1 | -1): void;
    getMarks(itemIndex: number): TextMarks;
}

function findMatches(foldedTexts: string[], query: string | null): number[] {
    const foldedQuery = foldText(query?.trim() ?? "");
    const itemIndexes: number[] = [];
    foldedTexts.forEach((text, index) => {
        if (foldedQuery !== "" && text.includes(foldedQuery)) {
            itemIndexes.push(index);
        }
    });
    return itemIndexes;
}

/** Searches `items`, ignoring case and accents, and calls `onTargetChange` with the match to show. */
export function useFind(items: ViewerItem[], onTargetChange: (target: ViewerTarget) => void): Find {
    const [query, setQuery] = useState<string | null>(null);
    const [activeMatchIndex, setActiveMatchIndex] = useState(0);
    const isOpen = query !== null;
    // The texts are folded once when Find opens, and not on every keystroke.
    const foldedTexts = useMemo(
        () => (isOpen ? items.map((item) => foldText(getItemText(item))) : []),
        [items, isOpen],
    );
    const matches = findMatches(foldedTexts, query);

    function activateMatch(itemIndexes: number[], matchIndex: number, matchedQuery: string | null): void {
        const index = itemIndexes[matchIndex];
        setActiveMatchIndex(index === undefined ? 0 : matchIndex);
        if (index !== undefined && matchedQuery !== null) {
            onTargetChange({ index, query: matchedQuery });
        }
    }

    return {
        query,
        matchCount: matches.length,
        activeMatchIndex,
        setQuery(newQuery) {
            setQuery(newQuery);
            activateMatch(findMatches(foldedTexts, newQuery), 0, newQuery);
        },
        moveBy: (step) => activateMatch(matches, (activeMatchIndex + step + matches.length) % matches.length, query),
        getMarks: (itemIndex) => ({ query: query ?? undefined, isActive: matches[activeMatchIndex] === itemIndex }),
    };
}

import { useMemo, useState, type RefObject } from "react";

import type { TextMarks } from "@/components/viewer/MarkedText";
import type { ViewerHandle } from "@/components/viewer/SectionViewer";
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

/** Searches the `items` of `viewerRef` from its reading position on, ignoring case and accents. */
export function useFind(items: ViewerItem[], viewerRef: RefObject<ViewerHandle | null>): Find {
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
            viewerRef.current?.scrollToTarget({ index, query: matchedQuery });
        }
    }

    return {
        query,
        matchCount: matches.length,
        activeMatchIndex,
        setQuery(newQuery) {
            setQuery(newQuery);
            const newMatches = findMatches(foldedTexts, newQuery);
            const firstVisibleIndex = viewerRef.current?.getFirstVisibleIndex() ?? 0;
            const nextMatchIndex = newMatches.findIndex((itemIndex) => itemIndex >= firstVisibleIndex);
            activateMatch(newMatches, Math.max(nextMatchIndex, 0), newQuery);
        },
        moveBy: (step) => activateMatch(matches, (activeMatchIndex + step + matches.length) % matches.length, query),
        getMarks: (itemIndex) => ({ query: query ?? undefined, isActive: matches[activeMatchIndex] === itemIndex }),
    };
}

import { useRef, type RefObject } from "react";

import { OutlineSheet } from "@/components/viewer/OutlineSheet";
import type { ViewerHandle } from "@/components/viewer/SectionViewer";
import { useOverlays } from "@/context/overlay-context";
import { useFind, type Find } from "@/hooks/use-find";
import { findItemIndex, type ViewerItem, type ViewerSection } from "@/models/viewer-items";

interface Viewer {
    /** Goes to `SectionViewer`. */
    viewerRef: RefObject<ViewerHandle | null>;
    find: Find;
    openOutline(): Promise<void>;
}

/** Returns the ways to move around in a `SectionViewer` that shows `sections` as `items`. */
export function useViewer(sections: ViewerSection[], items: ViewerItem[]): Viewer {
    const viewerRef = useRef<ViewerHandle>(null);
    const { openSheet } = useOverlays();
    const find = useFind(items, viewerRef);

    async function openOutline(): Promise<void> {
        const currentOrder = viewerRef.current?.getFirstVisibleOrder() ?? 0;
        const order = await openSheet<number>((close) => (
            <OutlineSheet sections={sections} currentOrder={currentOrder} onSelect={close} />
        ));
        if (order === 0) {
            viewerRef.current?.scrollToTop();
        } else if (order !== null) {
            viewerRef.current?.scrollToTarget({ index: findItemIndex(items, order) });
        }
    }

    return { viewerRef, find, openOutline };
}

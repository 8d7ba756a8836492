import { useWindowDimensions } from "react-native";

import { useTextScale } from "@/hooks/use-text-scale";
import { hasPageImages, type DocumentRecord } from "@/models/document";
import { createViewerItems, type ViewerItem, type ViewerSection } from "@/models/viewer-items";

const VIEWER_MARGIN = 20;

/** Returns the viewer's items for `sections` of `document`, laid out for this screen and text size. */
export function useViewerItems(
    document: DocumentRecord,
    sections: ViewerSection[],
    companions?: ViewerSection[],
): ViewerItem[] {
    const { width, fontScale } = useWindowDimensions();
    const contentWidth = (width - 2 * VIEWER_MARGIN) / (useTextScale() * fontScale);
    const showsPageDividers = document.pageCount > 1 || hasPageImages(document);
    return createViewerItems(sections, { contentWidth, companions, showsPageDividers });
}

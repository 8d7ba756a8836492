import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { View } from "react-native";

import type { TextMarks } from "@/components/viewer/MarkedText";
import { PageDivider } from "@/components/viewer/PageDivider";
import { TableBlock } from "@/components/viewer/TableBlock";
import { TextBlock } from "@/components/viewer/TextBlock";
import { WarningBlock } from "@/components/viewer/WarningBlock";
import { useTextScale } from "@/hooks/use-text-scale";
import { getMatchFraction, type ViewerTarget } from "@/models/viewer-focus";
import type { ViewerItem } from "@/models/viewer-items";

/** How far below the top edge a match comes to rest, so that the text before it shows. */
const MATCH_TOP_MARGIN = 120;
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

export interface ViewerHandle {
    scrollToTarget(target: ViewerTarget): void;
    scrollToTop(): void;
    getFirstVisibleOrder(): number;
}

interface SectionViewerProps {
    ref?: Ref<ViewerHandle>;
    items: ViewerItem[];
    initialTarget?: ViewerTarget | null;
    getMarks(item: ViewerItem, index: number): TextMarks;
    /** The Section to tint as a whole. */
    tintedOrder?: number;
    header?: ReactNode;
    footer?: ReactNode;
    onOpenPage?(page: number): void;
    onOrderChange?(firstVisibleOrder: number): void;
    onScroll?(offset: number): void;
}

async function scrollList(
    list: FlashListRef<ViewerItem>,
    item: ViewerItem,
    { index, query }: ViewerTarget,
): Promise<void> {
    // One point past the item's top, so that its predecessor does not count as visible.
    await list.scrollToIndex({ index, viewOffset: query === undefined ? 1 : -MATCH_TOP_MARGIN });
    // The item's height is known only now that it has been rendered.
    const matchOffset = query ? (list.getLayout(index)?.height ?? 0) * getMatchFraction(item, query) : 0;
    if (matchOffset > MATCH_TOP_MARGIN) {
        await list.scrollToIndex({ index, viewOffset: matchOffset - MATCH_TOP_MARGIN });
    }
}

/** The virtualized reading view of a Document or a translation. */
export function SectionViewer({
    ref,
    items,
    initialTarget,
    getMarks,
    tintedOrder,
    ...props
}: SectionViewerProps): ReactNode {
    const listRef = useRef<FlashListRef<ViewerItem>>(null);
    const scale = useTextScale();

    function scrollToTarget(target: ViewerTarget): void {
        const item = items[target.index];
        if (listRef.current && item) {
            void scrollList(listRef.current, item, target);
        }
    }

    useImperativeHandle(ref, () => ({
        scrollToTarget,
        scrollToTop: () => listRef.current?.scrollToTop(),
        getFirstVisibleOrder: () => items[listRef.current?.getFirstVisibleIndex() ?? 0]?.order ?? 0,
    }));

    function renderContent(item: ViewerItem, index: number): ReactNode {
        switch (item.type) {
            case "page":
                return <PageDivider page={item.page} onOpenPage={props.onOpenPage} />;
            case "text":
                return <TextBlock item={item} marks={getMarks(item, index)} scale={scale} />;
            case "table":
                return <TableBlock item={item} marks={getMarks(item, index)} scale={scale} />;
            case "warning":
                return <WarningBlock warnings={item.warnings} />;
        }
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => (item.type === "text" ? item.section.kind : item.type)}
            renderItem={({ item, index }) => (
                <View className={`px-5 ${item.order === tintedOrder && item.type !== "page" ? "bg-highlight" : ""}`}>
                    {renderContent(item, index)}
                </View>
            )}
            initialScrollIndex={initialTarget?.index}
            onLoad={() => initialTarget && scrollToTarget(initialTarget)}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems: [first] }) => first && props.onOrderChange?.(first.item.order)}
            onScroll={(event) => props.onScroll?.(event.nativeEvent.contentOffset.y)}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            focusable
            ListHeaderComponent={<>{props.header}</>}
            ListFooterComponent={<View className="px-5 pt-2 pb-10">{props.footer}</View>}
        />
    );
}

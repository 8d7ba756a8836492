import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { startTransition, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";

import type { TextMarks } from "@/components/viewer/MarkedText";
import { PageDivider } from "@/components/viewer/PageDivider";
import { TableBlock } from "@/components/viewer/TableBlock";
import { TextBlock } from "@/components/viewer/TextBlock";
import { WarningBlock } from "@/components/viewer/WarningBlock";
import { useTextScale } from "@/hooks/use-text-scale";
import { getMatchFraction, type ViewerTarget } from "@/models/viewer-focus";
import type { ViewerItem } from "@/models/viewer-items";

/** How far below the top edge a matching item comes to rest, so that the text before it shows. */
const MATCH_TOP_MARGIN = 72;
/** A match further than this into a long item is scrolled up to this distance. */
const MAX_MATCH_OFFSET = 160;
const DRAW_DISTANCE = 250;
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

export interface ViewerHandle {
    scrollToTarget(target: ViewerTarget): void;
    scrollToTop(): void;
    getFirstVisibleIndex(): number;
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

/** Returns how far past the top of its item the list should scroll to show `target`. */
function getViewOffset(item: ViewerItem, itemHeight: number, { query }: ViewerTarget): number {
    if (query === undefined) {
        // One point past the top, so that the item's predecessor does not count as visible.
        return 1;
    }
    const matchOffset = itemHeight * getMatchFraction(item, query);
    return Math.max(matchOffset - MAX_MATCH_OFFSET, 0) - MATCH_TOP_MARGIN;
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
    const [jump, setJump] = useState({ count: 0, target: initialTarget });
    const scale = useTextScale();

    function alignTarget(target: ViewerTarget): void {
        const { index } = target;
        const item = items[index];
        const list = listRef.current;
        if (item && list) {
            void list.scrollToIndex({
                index,
                viewOffset: getViewOffset(item, list.getLayout(index)?.height ?? 0, target),
            });
        }
    }

    // Scrolling across unmeasured items misses the target, so the list is mounted again at it; null is the top.
    // As a transition, that does not delay the keystroke or tap that caused it.
    function jumpTo(target: ViewerTarget | null): void {
        startTransition(() => setJump(({ count }) => ({ count: count + 1, target })));
    }

    function scrollToTop(): void {
        jumpTo(null);
        props.onScroll?.(0);
    }

    function scrollToTarget(target: ViewerTarget): void {
        const visibleRange = listRef.current?.computeVisibleIndices();
        if (visibleRange && target.index >= visibleRange.startIndex && target.index <= visibleRange.endIndex) {
            alignTarget(target);
        } else {
            jumpTo(target);
        }
    }

    useImperativeHandle(ref, () => ({
        scrollToTarget,
        scrollToTop,
        getFirstVisibleIndex: () => listRef.current?.getFirstVisibleIndex() ?? 0,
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
            key={jump.count}
            ref={listRef}
            data={items}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={(item) => item.key}
            getItemType={(item) => (item.type === "text" ? item.section.kind : item.type)}
            renderItem={({ item, index }) => (
                <View className={`px-5 ${item.order === tintedOrder && item.type !== "page" ? "bg-highlight" : ""}`}>
                    {renderContent(item, index)}
                </View>
            )}
            initialScrollIndex={jump.target?.index}
            onLoad={() => jump.target && alignTarget(jump.target)}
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

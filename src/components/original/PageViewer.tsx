import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { Toolbar } from "@/components/ui/Toolbar";
import { usePageZoom } from "@/hooks/use-page-zoom";
import type { PageImage } from "@/services/extractor/extractor";
import { fitSize, type Size } from "@/utils/zoom";

interface PageViewerProps {
    /** Undefined while the page is loading. */
    image: PageImage | undefined;
    /** Shown in place of the page, above buttons that still lead to the other pages. */
    failure: ReactNode;
    pageNumber: number;
    pageCount: number;
    onChangePage(pageNumber: number): void;
}

const A4_SIZE: Size = { width: 210, height: 297 };
const PAGE_MARGIN = 12;

/** A zoomable page image, with buttons for each of its gestures. */
export function PageViewer({ image, failure, pageNumber, pageCount, onChangePage }: PageViewerProps): ReactNode {
    const { t } = useTranslation();
    const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
    const page = fitSize(image ?? A4_SIZE, viewport, PAGE_MARGIN);
    const zoom = usePageZoom({ viewport, page }, (pageOffset) => {
        if (pageNumber + pageOffset >= 1 && pageNumber + pageOffset <= pageCount) {
            onChangePage(pageNumber + pageOffset);
        }
    });

    function turnPage(pageOffset: number): void {
        zoom.resetZoom();
        onChangePage(pageNumber + pageOffset);
    }

    return (
        <>
            {failure ?? (
                <GestureDetector gesture={zoom.gesture}>
                    <View
                        collapsable={false}
                        style={{ flex: 1 }}
                        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
                    >
                        <View className="flex-1 items-center justify-center overflow-hidden bg-surface">
                            <Animated.View style={[page, { boxShadow: "0 1px 6px rgba(0, 0, 0, 0.18)" }, zoom.style]}>
                                {image ? (
                                    <Image
                                        accessible
                                        aria-label={t("original.image", { position: pageNumber })}
                                        source={{ uri: `data:image/jpeg;base64,${image.base64}` }}
                                        // Android would otherwise decode the page at its unzoomed size.
                                        resizeMethod="none"
                                        style={StyleSheet.absoluteFill}
                                    />
                                ) : (
                                    <View className="flex-1 overflow-hidden bg-canvas p-8">
                                        <TextSkeleton paragraphCount={4} />
                                    </View>
                                )}
                            </Animated.View>
                        </View>
                    </View>
                </GestureDetector>
            )}
            <Toolbar
                actions={[
                    {
                        icon: "chevron-back",
                        label: t("original.previous"),
                        isDisabled: pageNumber <= 1,
                        onPress: () => turnPage(-1),
                    },
                    {
                        icon: "remove-circle-outline",
                        label: t("original.zoomOut"),
                        isDisabled: !image || !zoom.canZoomOut,
                        onPress: zoom.zoomOut,
                    },
                    {
                        icon: "add-circle-outline",
                        label: t("original.zoomIn"),
                        isDisabled: !image || !zoom.canZoomIn,
                        onPress: zoom.zoomIn,
                    },
                    {
                        icon: "chevron-forward",
                        label: t("original.next"),
                        isDisabled: pageNumber >= pageCount,
                        onPress: () => turnPage(1),
                    },
                ]}
            />
        </>
    );
}

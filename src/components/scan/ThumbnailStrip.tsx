import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ScanPageImage } from "@/components/scan/ScanPageImage";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { ScanEditor } from "@/hooks/use-scan-editor";
import { MAX_SCAN_PAGES, type ScanPage } from "@/models/scan-draft";

interface ThumbnailProps {
    pageId: string;
    position: number;
    isSelected: boolean;
    onPress(): void;
}

interface SourceButtonProps {
    icon: IconName;
    label: string;
    isPrimary?: boolean;
    isDisabled: boolean;
    onPress(): void;
}

function Thumbnail({ pageId, position, isSelected, onPress }: ThumbnailProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Pressable
            role="radio"
            aria-label={t("scan.page", { position })}
            aria-checked={isSelected}
            onPress={onPress}
            className={`mr-1 h-19 w-15 rounded-chip border-2 p-0.5 active:opacity-60 ${isSelected ? "border-primary" : "border-canvas"}`}
        >
            <View className="flex-1 items-start justify-end overflow-hidden rounded-[6px] border border-divider bg-surface">
                <ScanPageImage pageId={pageId} resizeMode="cover" />
                <View className={`rounded-tr-[6px] px-1.5 ${isSelected ? "bg-primary" : "bg-foreground-secondary"}`}>
                    <AppText variant="badge" color="canvas" maxFontSizeMultiplier={1.3}>
                        {position}
                    </AppText>
                </View>
            </View>
        </Pressable>
    );
}

function SourceButton({ icon, label, isPrimary, isDisabled, onPress }: SourceButtonProps): ReactNode {
    const color = isPrimary ? "onPrimary" : "primary";
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`h-17 min-w-14 items-center justify-center gap-1 rounded-chip px-2 ${isPrimary ? "bg-primary" : "bg-primary-container"} ${isDisabled ? "opacity-40" : "active:opacity-70"}`}
        >
            <Icon name={icon} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2}>
                {label}
            </AppText>
        </Pressable>
    );
}

/** The scan's pages in order, of which one is selected, beside the buttons that add more. */
export function ThumbnailStrip({ pages, editor }: { pages: ScanPage[]; editor: ScanEditor }): ReactNode {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<ScanPage>>(null);
    const { selectedIndex } = editor;
    const isAddingDisabled = editor.isBusy || pages.length >= MAX_SCAN_PAGES;

    useEffect(() => {
        void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }, [selectedIndex]);

    return (
        <View className="flex-row items-center gap-2">
            <View role="radiogroup" aria-label={t("scan.pages")} className="h-19 flex-1">
                <FlashList
                    ref={listRef}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    maintainVisibleContentPosition={{ disabled: true }}
                    onLoad={() => listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 })}
                    data={pages}
                    keyExtractor={(page) => page.id}
                    renderItem={({ item, index }) => (
                        <Thumbnail
                            pageId={item.id}
                            position={index + 1}
                            isSelected={index === selectedIndex}
                            onPress={() => editor.selectPage(item.id)}
                        />
                    )}
                />
            </View>
            <SourceButton
                icon="images-outline"
                label={t("scan.photos")}
                isDisabled={isAddingDisabled}
                onPress={editor.pickPhotos}
            />
            <SourceButton
                icon="camera-outline"
                label={t("scan.camera")}
                isPrimary
                isDisabled={isAddingDisabled}
                onPress={editor.takePhoto}
            />
        </View>
    );
}

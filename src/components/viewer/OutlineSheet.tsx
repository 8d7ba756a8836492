import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { TallSheetBody } from "@/components/sheets/TallSheetBody";
import { AppText } from "@/components/ui/AppText";
import { getMarkedText } from "@/models/section-text";
import type { ViewerSection } from "@/models/viewer-items";

const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 4;

interface OutlineEntry {
    order: number;
    label: string;
    level: number;
    page: number | null;
}

interface OutlineSheetProps {
    sections: ViewerSection[];
    currentOrder: number;
    onSelect(order: number): void;
}

/** Lists the headings, or the pages of a text that has none, and marks the one being read. */
export function OutlineSheet({ sections, currentOrder, onSelect }: OutlineSheetProps): ReactNode {
    const { t } = useTranslation();
    const headings = sections
        .filter((section) => section.kind === "heading")
        .map((section) => ({
            order: section.order,
            label: getMarkedText(section),
            level: section.level ?? 1,
            page: section.page,
        }));
    const pages = sections
        .filter((section, index) => section.page !== sections[index - 1]?.page)
        .map(({ order, page }) => ({ order, label: t("viewer.page", { page }), level: 1, page: null }));
    const listedEntries: OutlineEntry[] = headings.length > 0 ? headings : pages;
    const startEntry = { order: 0, label: t("viewer.outlineStart"), level: 1, page: null };
    const entries = listedEntries[0]?.order === 0 ? listedEntries : [startEntry, ...listedEntries];
    const currentIndex = entries.findLastIndex((entry) => entry.order <= currentOrder);

    return (
        <TallSheetBody title={t("viewer.outline")}>
            <FlashList
                data={entries}
                initialScrollIndex={Math.max(currentIndex - 3, 0)}
                renderItem={({ item: { order, label, level, page }, index }) => (
                    <Pressable
                        role="button"
                        onPress={() => onSelect(order)}
                        className={`min-h-12 flex-row items-center gap-3 py-2 pr-5 active:bg-divider ${index === currentIndex ? "bg-primary-container" : ""}`}
                        style={{ paddingLeft: 20 + (Math.min(level, MAX_INDENT_LEVEL) - 1) * INDENT_WIDTH }}
                    >
                        <AppText variant={level === 1 ? "bodyStrong" : "body"} numberOfLines={2} className="flex-1">
                            {label}
                        </AppText>
                        {page !== null && (
                            <AppText variant="meta" color="foregroundSecondary">
                                {t("common.pageShort", { page })}
                            </AppText>
                        )}
                    </Pressable>
                )}
            />
        </TallSheetBody>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

/** Marks the start of a page, and opens its original if `onOpenPage` is given. */
export function PageDivider({ page, onOpenPage }: { page: number; onOpenPage?(page: number): void }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="min-h-11 flex-row items-center gap-3">
            <AppText variant="label" color="foregroundSecondary">
                {t("viewer.page", { page })}
            </AppText>
            <View className="h-px flex-1 bg-divider" />
            {onOpenPage && (
                <Pressable
                    role="button"
                    aria-label={t("viewer.viewPageLabel", { page })}
                    onPress={() => onOpenPage(page)}
                    className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
                >
                    <Icon name="document-outline" size={15} color="primary" />
                    <AppText variant="metaStrong" color="primary" className="shrink">
                        {t("viewer.viewPage")}
                    </AppText>
                </Pressable>
            )}
        </View>
    );
}

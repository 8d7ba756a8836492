import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextAction } from "@/components/controls/TextAction";
import { AppText } from "@/components/ui/AppText";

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
                <TextAction
                    icon="document-outline"
                    label={t("viewer.viewPage")}
                    spokenLabel={t("viewer.viewPageLabel", { page })}
                    onPress={() => onOpenPage(page)}
                />
            )}
        </View>
    );
}

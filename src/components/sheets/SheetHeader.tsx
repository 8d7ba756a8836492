import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { useOverlays } from "@/context/overlay-context";
import { useAnnouncement } from "@/hooks/use-announcement";

/** A sheet's title and its Close button. */
export function SheetHeader({ title }: { title: string }): ReactNode {
    const { t } = useTranslation();
    const { dismissSheet } = useOverlays();
    useAnnouncement(title);
    return (
        <View className="flex-row items-start pt-3 pr-2 pb-2 pl-5">
            <AppText
                variant="subtitle"
                role="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
                className="flex-1 pt-2"
            >
                {title}
            </AppText>
            <IconButton icon="close" label={t("common.close")} onPress={dismissSheet} />
        </View>
    );
}

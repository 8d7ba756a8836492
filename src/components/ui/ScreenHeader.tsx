import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { goBack } from "@/utils/navigation";

interface ScreenHeaderProps extends PropsWithChildren {
    title?: string;
    subtitle?: string;
    /** Draws an edge for text to scroll under. */
    hasDivider?: boolean;
    onBack?(): void;
}

const MAX_FONT_SCALE = 1.5;

/** The header of a pushed screen: Back, a title, and `children` as its trailing buttons. */
export function ScreenHeader({ title, subtitle, hasDivider, onBack = goBack, children }: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View
            className={`min-h-14 flex-row items-center border-b px-1 ${hasDivider ? "border-divider" : "border-canvas"}`}
        >
            <IconButton icon="arrow-back" label={t("common.back")} color="foreground" onPress={onBack} />
            <View className="flex-1 px-2">
                {title ? (
                    <AppText variant="header" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {title}
                    </AppText>
                ) : null}
                {subtitle ? (
                    <AppText
                        variant="meta"
                        color="foregroundSecondary"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    );
}

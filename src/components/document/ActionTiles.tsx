import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { ToolbarAction } from "@/components/ui/Toolbar";

/** Above this system text scale the labels no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.25;
/** A longer label, such as "Zusammenfassen", takes room from its neighbours. */
const MAX_EQUAL_TILE_LABEL_LENGTH = 10;

/** The AI actions as large tiles. */
export function ActionTiles({ actions }: { actions: ToolbarAction[] }): ReactNode {
    const { t } = useTranslation();
    const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
    const hasLongLabel = actions.some(({ label }) => label.length > MAX_EQUAL_TILE_LABEL_LENGTH);
    const equalWidthClassName = isStacked ? "" : "flex-1";
    return (
        <View className={isStacked ? "gap-2" : "flex-row gap-2"}>
            {actions.map(({ icon, label, onPress, isDisabled }) => {
                const color = isDisabled ? "foregroundSecondary" : "primary";
                return (
                    <Pressable
                        key={label}
                        role="button"
                        aria-label={label}
                        accessibilityHint={isDisabled ? t("common.needsInternet") : undefined}
                        disabled={isDisabled}
                        onPress={onPress}
                        className={`min-h-19 items-center justify-center gap-1 rounded-card px-1 py-2.5 active:opacity-70 ${hasLongLabel ? "shrink grow" : equalWidthClassName} ${isDisabled ? "bg-surface" : "bg-primary-container"}`}
                    >
                        <Icon name={icon} size={24} color={color} />
                        <AppText variant="cellStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
                            {label}
                        </AppText>
                        {isDisabled && (
                            <AppText variant="badge" color={color} scale={0.9} className="text-center">
                                {t("common.needsInternet")}
                            </AppText>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

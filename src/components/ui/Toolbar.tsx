import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";

export interface ToolbarAction {
    icon: IconName;
    label: string;
    onPress(): void;
    isDisabled?: boolean;
    isBusy?: boolean;
}

/** A row of labelled icon buttons at the bottom of a screen. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const colors = useColors();
    return (
        <View className="flex-row border-t border-divider bg-canvas px-2" style={{ paddingBottom: bottom }}>
            {actions.map(({ icon, label, onPress, isDisabled, isBusy }) => (
                <Pressable
                    key={label}
                    role="button"
                    aria-label={label}
                    aria-busy={isBusy}
                    disabled={isDisabled || isBusy}
                    onPress={onPress}
                    className={`min-h-14 flex-1 items-center justify-center gap-0.5 py-1 ${isDisabled ? "opacity-40" : "active:opacity-60"}`}
                >
                    <View aria-hidden className="h-6 justify-center">
                        {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon name={icon} />}
                    </View>
                    <AppText variant="badge" color="foregroundSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {label}
                    </AppText>
                </Pressable>
            ))}
        </View>
    );
}

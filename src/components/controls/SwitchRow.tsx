import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

interface SwitchRowProps {
    label: string;
    description: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}

/** A card that toggles one option when any part of it is tapped. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            accessibilityHint={description}
            onPress={() => onChange(!isOn)}
            className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
        >
            <View className="flex-1">
                <AppText>{label}</AppText>
                <AppText variant="meta" color="foregroundSecondary">
                    {description}
                </AppText>
            </View>
            <View
                className={`w-12 rounded-full p-[3px] ${isOn ? "items-end bg-primary" : "items-start bg-foreground-secondary"}`}
            >
                <View className="h-[22px] w-[22px] rounded-full bg-canvas" />
            </View>
        </Pressable>
    );
}

import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/context/theme-context";
import { TONES, type Tone } from "@/theme/tones";

/** A small status label. */
export function Badge({ label, tone = "primary" }: { label: string; tone?: Tone }): ReactNode {
    const { foreground, background } = TONES[tone];
    return (
        <View className="shrink rounded-[6px] px-2 py-0.5" style={{ backgroundColor: useColors()[background] }}>
            <AppText variant="badge" color={foreground} numberOfLines={1}>
                {label}
            </AppText>
        </View>
    );
}

import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import { TONES, type Tone } from "@/theme/tones";

/** A small status label. */
export function Badge({ label, tone = "primary", icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
    const { foreground, background } = TONES[tone];
    return (
        <View
            className="shrink flex-row items-center gap-1 rounded-[6px] px-2 py-0.5"
            style={{ backgroundColor: useColors()[background] }}
        >
            {icon && <Icon name={icon} size={12} color={foreground} />}
            <AppText className="shrink" variant="badge" color={foreground} numberOfLines={1}>
                {label}
            </AppText>
        </View>
    );
}

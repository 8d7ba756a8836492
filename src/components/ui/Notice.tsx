import type { ReactNode } from "react";
import { View } from "react-native";

import { TextAction } from "@/components/controls/TextAction";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { TONES } from "@/theme/tones";

interface NoticeProps {
    message: string;
    tone?: "neutral" | "primary" | "warning" | "danger";
    icon?: IconName;
    action?: { label: string; onPress(): void; isDisabled?: boolean };
}

/** An inline message, with the action that resolves it. */
export function Notice({ message, tone = "neutral", icon, action }: NoticeProps): ReactNode {
    const { foreground, background } = TONES[tone];
    const isProblem = tone === "warning" || tone === "danger";
    useAnnouncement(isProblem ? message : null);
    return (
        <View
            role={isProblem ? "alert" : undefined}
            className="flex-row items-center gap-3 rounded-card px-3"
            style={{ backgroundColor: useColors()[background] }}
        >
            <Icon
                name={icon ?? (isProblem ? "alert-circle-outline" : "information-circle-outline")}
                size={20}
                color={foreground}
            />
            <AppText variant="cell" color={tone === "neutral" ? foreground : "foreground"} className="flex-1 py-3">
                {message}
            </AppText>
            {action && (
                <View className="max-w-[40%] pr-1">
                    <TextAction {...action} color={tone === "neutral" ? "primary" : foreground} />
                </View>
            )}
        </View>
    );
}

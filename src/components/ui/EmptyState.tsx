import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/context/theme-context";
import { TONES, type Tone } from "@/theme/tones";

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    tone?: Tone;
    title?: string;
    message: string;
    refreshControl?: ScrollViewProps["refreshControl"];
}

/** Fills a screen that has nothing to show, or an error: an illustration, a sentence, and `children` as its actions. */
export function EmptyState({
    icon,
    tone = "primary",
    title,
    message,
    refreshControl,
    children,
}: EmptyStateProps): ReactNode {
    const { foreground, background } = TONES[tone];
    const colors = useColors();
    return (
        <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 32, gap: 8 }}
        >
            <View aria-hidden className="mb-4 h-28 w-32 items-center justify-center">
                <View
                    className="absolute top-2 left-3 h-24 w-19 rounded-chip bg-surface"
                    style={{ transform: [{ rotate: "-9deg" }] }}
                />
                <View
                    className="ml-4 h-25 w-20 items-center justify-center rounded-chip rounded-tr-[30px]"
                    style={{ backgroundColor: colors[background], transform: [{ rotate: "5deg" }] }}
                >
                    <Icon name={icon} size={34} color={foreground} />
                </View>
            </View>
            {title ? (
                <AppText variant="subtitle" role="heading" className="text-center">
                    {title}
                </AppText>
            ) : null}
            <AppText
                variant="message"
                color="foregroundSecondary"
                className={`text-center ${title ? "max-w-72" : "max-w-62"}`}
            >
                {message}
            </AppText>
            {children ? <View className="mt-4 max-w-80 min-w-52 gap-1">{children}</View> : null}
        </ScrollView>
    );
}

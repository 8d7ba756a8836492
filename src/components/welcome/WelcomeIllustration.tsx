import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

const LINE_WIDTHS = ["100%", "84%", "96%", "52%", "74%"] as const;
const HIGHLIGHTED_LINE_INDEX = 2;
const MIN_WINDOW_HEIGHT = 700;

/** A page and its translation. Left out on short screens, where the steps need the room. */
export function WelcomeIllustration(): ReactNode {
    const { t } = useTranslation();
    if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) {
        return null;
    }
    return (
        <View aria-hidden className="flex-row items-center justify-center py-3">
            <View className="h-42 w-40 gap-3 rounded-chip bg-surface p-4" style={{ transform: [{ rotate: "-6deg" }] }}>
                <AppText variant="rowTitle" color="foregroundSecondary" allowFontScaling={false}>
                    {t("welcome.illustrationSource")}
                </AppText>
                {LINE_WIDTHS.map((width) => (
                    <View key={width} className="h-[7px] rounded-full bg-divider" style={{ width }} />
                ))}
            </View>
            <View
                className="-ml-5 h-45 w-41 gap-3 rounded-chip rounded-tr-[44px] bg-primary p-4"
                style={{ transform: [{ rotate: "5deg" }], boxShadow: "0 10px 22px rgba(11, 110, 90, 0.28)" }}
            >
                <AppText variant="rowTitle" color="onPrimary" allowFontScaling={false}>
                    {t("welcome.illustrationTarget")}
                </AppText>
                {LINE_WIDTHS.map((width, index) => (
                    <View
                        key={width}
                        className={`h-[7px] rounded-full ${index === HIGHLIGHTED_LINE_INDEX ? "bg-highlight" : "bg-on-primary opacity-40"}`}
                        style={{ width }}
                    />
                ))}
            </View>
        </View>
    );
}

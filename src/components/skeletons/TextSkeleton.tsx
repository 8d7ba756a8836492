import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

const LINE_WIDTHS = ["100%", "94%", "62%"] as const;

const PULSE: CSSAnimationProperties = {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: 900,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
};

/** Pulsing lines in the shape of paragraphs that are still loading. */
export function TextSkeleton({ paragraphCount = 1, label }: { paragraphCount?: number; label?: string }): ReactNode {
    const { t } = useTranslation();
    const isMotionReduced = useReducedMotion();
    return (
        <Animated.View style={isMotionReduced ? undefined : PULSE}>
            <View accessible role="progressbar" aria-label={label ?? t("common.loading")} className="gap-7 py-3">
                {Array.from({ length: paragraphCount }, (_, index) => (
                    <View key={index} className="gap-3">
                        {LINE_WIDTHS.map((width) => (
                            <View key={width} className="h-3.5 rounded-full bg-divider" style={{ width }} />
                        ))}
                    </View>
                ))}
            </View>
        </Animated.View>
    );
}

import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useReducedMotion } from "react-native-reanimated";

const PULSE = {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: 900,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
} as const;

/** Makes placeholder shapes pulse, and presents them to a screen reader as one loading indicator. */
export function Skeleton({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
    const { t } = useTranslation();
    const isMotionReduced = useReducedMotion();
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={label ?? t("common.loading")}
            style={isMotionReduced ? undefined : PULSE}
        >
            {children}
        </Animated.View>
    );
}

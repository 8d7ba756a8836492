import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePendingIntake } from "@/hooks/use-pending-intake";
import { useActiveResultsPolling } from "@/hooks/use-result-polling";
import { useBackgroundSync } from "@/hooks/use-sync";

// Puts the tabs beneath a screen that a link opens, so that Back leads to the Library.
export const unstable_settings = { anchor: "(tabs)" };

/** The screens of a guest or a signed-in user, and the background work that feeds them. */
export default function MainLayout(): ReactNode {
    const { t } = useTranslation();
    useAnnouncement(useIsOnline() ? null : t("common.offlineBanner"));
    useBackgroundSync();
    useActiveResultsPolling();
    usePendingIntake();
    const isMotionReduced = useReducedMotion();
    return <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }} />;
}

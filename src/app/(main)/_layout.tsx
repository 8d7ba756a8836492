import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { usePendingIntake } from "@/hooks/use-pending-intake";
import { useActiveResultsPolling } from "@/hooks/use-result-polling";
import { useBackgroundSync } from "@/hooks/use-sync";

// Puts the tabs beneath a screen that a link opens, so that Back leads to the Library.
export const unstable_settings = { anchor: "(tabs)" };

/** The screens of a guest or a signed-in user, and the background work that feeds them. */
export default function MainLayout(): ReactNode {
    useBackgroundSync();
    useActiveResultsPolling();
    usePendingIntake();
    const isMotionReduced = useReducedMotion();
    return <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }} />;
}

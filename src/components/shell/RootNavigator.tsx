import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useOverlays } from "@/context/overlay-context";
import { useSession } from "@/context/session-context";

/** The root stack. It shows Welcome alone until the user signs in or continues as a guest. */
export function RootNavigator(): ReactNode {
    const { status } = useSession();
    const { dismissSheet } = useOverlays();
    useEffect(hideSplashScreen, []);
    useEffect(() => {
        if (status === "signedOut") {
            dismissSheet();
        }
    }, [status, dismissSheet]);
    return (
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={status !== "signedOut"}>
                <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={status === "signedOut"}>
                <Stack.Screen name="welcome" />
            </Stack.Protected>
        </Stack>
    );
}

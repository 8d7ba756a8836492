import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { OverlayProvider } from "@/context/overlay-context";
import { PreferencesProvider, usePreferences } from "@/context/preferences-context";
import { QueryProvider } from "@/context/query-context";
import { useServices } from "@/context/services-context";
import { SessionProvider } from "@/context/session-context";
import { ThemeProvider } from "@/context/theme-context";

function PreferredThemeProvider({ children }: PropsWithChildren): ReactNode {
    const { appearance } = usePreferences().preferences;
    const services = useServices();
    useEffect(
        () => services.setSystemColorScheme(appearance === "system" ? "unspecified" : appearance),
        [services, appearance],
    );
    return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

/** Wraps `children` in every provider that screens rely on. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <PreferencesProvider>
                    <PreferredThemeProvider>
                        <OverlayProvider>
                            <QueryProvider>
                                <SessionProvider>{children}</SessionProvider>
                            </QueryProvider>
                        </OverlayProvider>
                    </PreferredThemeProvider>
                </PreferencesProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

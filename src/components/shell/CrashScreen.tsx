import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ThemeProvider } from "@/context/theme-context";

/** Replaces the app after a rendering error; its button starts the app again from the Library. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    useEffect(hideSplashScreen, []);
    return (
        <ThemeProvider appearance="system">
            <Screen>
                <EmptyState icon="bandage-outline" tone="danger" title={t("crash.title")} message={t("crash.message")}>
                    <Button label={t("crash.action")} onPress={retry} />
                </EmptyState>
            </Screen>
        </ThemeProvider>
    );
}

import "../../global.css";

import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/shell/AppProviders";
import { OverlayHost } from "@/components/shell/OverlayHost";
import { RootNavigator } from "@/components/shell/RootNavigator";
import { useServices } from "@/context/services-context";
import { initializeI18n } from "@/locales/i18n";
import { SERIF_REGULAR, SERIF_SEMIBOLD } from "@/theme/typography";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

const FONTS = { [SERIF_REGULAR]: Literata_400Regular, [SERIF_SEMIBOLD]: Literata_600SemiBold, ...Ionicons.font };

initializeI18n();
void preventAutoHideAsync();

/** The root of the app. */
export default function RootLayout(): ReactNode {
    const { ExtractorHost } = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    if (!areFontsLoaded && !fontError) {
        return null;
    }
    return (
        <AppProviders>
            <OverlayHost>
                <RootNavigator />
            </OverlayHost>
            <ExtractorHost />
        </AppProviders>
    );
}

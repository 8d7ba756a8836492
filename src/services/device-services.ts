import { Appearance } from "react-native";

import { comingSoonBilling } from "@/services/billing";
import { createWebViewExtractor } from "@/services/extractor/web-view-extractor";
import { deviceFileStore } from "@/services/file-store";
import { createDeviceIntakeServices } from "@/services/intake/intake-services";
import { createDeviceNetwork } from "@/services/network";
import type { Services } from "@/services/services";
import { deviceSharing } from "@/services/sharing";
import { secureTokenStore } from "@/services/token-store";

/** Returns the server's address, which the bundler inlines from `EXPO_PUBLIC_API_URL`. */
export function getConfiguredApiUrl(): string {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL;
    if (!apiUrl) {
        throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
    }
    return apiUrl;
}

/** Creates the phone's services for the server at `apiUrl`. */
export function createDeviceServices(apiUrl: string): Services {
    return {
        apiUrl,
        billing: comingSoonBilling,
        files: deviceFileStore,
        network: createDeviceNetwork(apiUrl),
        sharing: deviceSharing,
        tokenStore: secureTokenStore,
        setSystemColorScheme: (scheme) => Appearance.setColorScheme(scheme),
        ...createWebViewExtractor(),
        ...createDeviceIntakeServices(),
    };
}

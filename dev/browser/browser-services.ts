import type { Network } from "@/services/network";
import type { Services } from "@/services/services";
import type { Sharing } from "@/services/sharing";
import type { TokenStore } from "@/services/token-store";

import { fakeBilling } from "../fake-billing";
import { browserFileStore } from "./browser-file-store";
import { createBrowserIntakeServices } from "./browser-intake-services";
import { createFrameExtractor } from "./extractor-frame";

const TOKEN_KEY = "session-token";

const tokenStore: TokenStore = {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const network: Network = {
    subscribe(listener) {
        const controller = new AbortController();
        const reportState = (): void => listener(navigator.onLine);
        window.addEventListener("online", reportState, { signal: controller.signal });
        window.addEventListener("offline", reportState, { signal: controller.signal });
        reportState();
        return () => controller.abort();
    },
};

function downloadFile(uri: string, fileName: string): void {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

// A download stands in for the share sheet.
const sharing: Sharing = {
    shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
    shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), "Shared text.txt"),
    clearSharedFiles: () => Promise.resolve(),
};

/** Creates the stand-ins that let the app run in a browser, against the server at `apiUrl`. */
export function createBrowserServices(apiUrl: string): Services {
    return {
        apiUrl,
        billing: fakeBilling,
        files: browserFileStore,
        network,
        sharing,
        tokenStore,
        setSystemColorScheme(scheme) {
            document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
        },
        ...createFrameExtractor(),
        ...createBrowserIntakeServices(),
    };
}

import { comingSoonBilling } from "@/services/billing";

import { createMemoryFileStore } from "./memory-file-store";
import { API_URL } from "./stub-server";

function createMemoryTokenStore() {
    let storedToken = null;
    return {
        read: async () => storedToken,
        write: async (token) => {
            storedToken = token;
        },
        clear: async () => {
            storedToken = null;
        },
    };
}

/** A Network whose state a test sets with `setOnline`. */
export function createTestNetwork(isInitiallyOnline = true) {
    let currentListener;
    return {
        setOnline: (isOnline) => currentListener(isOnline),
        subscribe(listener) {
            currentListener = listener;
            listener(isInitiallyOnline);
            return () => undefined;
        },
    };
}

export function createTestServices(overrides = {}) {
    return {
        apiUrl: API_URL,
        billing: comingSoonBilling,
        ExtractorHost: () => null,
        files: createMemoryFileStore(),
        network: createTestNetwork(),
        sharing: { shareFile: jest.fn(), shareText: jest.fn(), clearSharedFiles: jest.fn() },
        tokenStore: createMemoryTokenStore(),
        setSystemColorScheme: jest.fn(),
        ...overrides,
    };
}

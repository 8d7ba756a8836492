import NetInfo from "@react-native-community/netinfo";

export interface Network {
    /** Calls `listener` with the current state and on every change; returns the unsubscribe function. */
    subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Creates the phone's connectivity monitor, which probes the server at `apiUrl` and no other host. */
export function createDeviceNetwork(apiUrl: string): Network {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.ok,
        useNativeReachability: false,
    });
    return {
        // Both fields are null until known, which counts as online.
        subscribe: (listener) =>
            NetInfo.addEventListener((state) => {
                listener(state.isConnected !== false && state.isInternetReachable !== false);
            }),
    };
}

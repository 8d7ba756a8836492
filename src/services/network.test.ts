import NetInfo from "@react-native-community/netinfo";

import { createDeviceNetwork } from "@/services/network";

it("probes the app's own server", () => {
    createDeviceNetwork("https://api.clearleaf.example");

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
        expect.objectContaining({ reachabilityUrl: "https://api.clearleaf.example/health" }),
    );
});

it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as online=%s", (state, expected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementationOnce((emitState) => emitState(state));

    createDeviceNetwork("https://api.clearleaf.example").subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
});

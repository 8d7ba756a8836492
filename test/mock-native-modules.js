require("react-native-gesture-handler/jestSetup");
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
// @shopify/flash-list/jestSetup in 2.0.2 replaces FlashList with an export that does not exist; mock only the measurements.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const viewport = { x: 0, y: 0, width: 400, height: 900 };
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 100 }),
    };
});
jest.mock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    randomUUID: () => require("node:crypto").randomUUID(),
}));
// expo-router's testing library substitutes this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
    ...jest.requireActual("react-native-reanimated/mock"),
    useReducedMotion: () => true,
}));

import "@expo/metro-runtime";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device-services";

import { startBrowserPreview } from "./browser/start-preview";
import { fakeBilling } from "./fake-billing";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "4000";

if (Platform.OS === "web") {
    startBrowserPreview(`http://${window.location.hostname}:${API_PORT}`);
} else {
    // The phone reaches the server at the host that serves this bundle.
    const [host] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
    registerApp({ ...createDeviceServices(`http://${host}:${API_PORT}`), billing: fakeBilling });
}

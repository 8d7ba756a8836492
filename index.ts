import "@expo/metro-runtime";

import { registerApp } from "@/register-app";
import { createDeviceServices, getConfiguredApiUrl } from "@/services/device-services";

registerApp(createDeviceServices(getConfiguredApiUrl()));

import * as SecureStore from "expo-secure-store";

import { secureTokenStore } from "@/services/token-store";

jest.mock("expo-secure-store", () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
    setItemAsync: jest.fn(),
}));

it("keeps the token out of backups to other devices", async () => {
    await secureTokenStore.write("token");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token", {
        keychainAccessible: "this-device-only",
    });
});

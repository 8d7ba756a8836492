import timers from "node:timers";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { initializeI18n } from "@/locales/i18n";

// The first render of a test file loads every screen, which is slow on an empty transform cache.
configure({ asyncUtilTimeout: 60_000 });
initializeI18n();
notifyManager.setNotifyFunction((notify) => act(() => void notify()));
// A request that ends after its test schedules cache eviction, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
    clearTimeout: timers.clearTimeout,
    setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
    clearInterval: timers.clearInterval,
});

beforeEach(async () => {
    await AsyncStorage.clear();
    onlineManager.setOnline(true);
});

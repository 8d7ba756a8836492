import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { initializeI18n } from "@/locales/i18n";

// The first render of a test file loads every screen, which is slow on an empty transform cache.
configure({ asyncUtilTimeout: 60_000 });
initializeI18n();
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

beforeEach(async () => {
    await AsyncStorage.clear();
    onlineManager.setOnline(true);
});

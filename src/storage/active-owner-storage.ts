import AsyncStorage from "@react-native-async-storage/async-storage";

import { guardWrite } from "@/models/errors";

const ACTIVE_OWNER_KEY = "active-owner";

/** Returns the owner ID of the store to open at launch, or null when the app should show Welcome. */
export function readActiveOwnerId(): Promise<string | null> {
    return AsyncStorage.getItem(ACTIVE_OWNER_KEY);
}

/** Records whose store to open at the next launch. */
export function writeActiveOwnerId(ownerId: string | null): Promise<void> {
    return guardWrite(() =>
        ownerId === null ? AsyncStorage.removeItem(ACTIVE_OWNER_KEY) : AsyncStorage.setItem(ACTIVE_OWNER_KEY, ownerId),
    );
}

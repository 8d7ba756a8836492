import AsyncStorage from "@react-native-async-storage/async-storage";

import type { LanguageCode } from "@/models/api";
import { guardWrite } from "@/models/errors";
import type { ColorScheme } from "@/theme/colors";

export const TEXT_SCALES = { small: 0.88, medium: 1, large: 1.18, extraLarge: 1.4 };

export type TextSize = keyof typeof TEXT_SCALES;

/** Settings of the phone, shared by everyone who uses it. */
export interface Preferences {
    appearance: ColorScheme | "system";
    textSize: TextSize;
    recentLanguages: LanguageCode[];
    /** The language last chosen for text recognition. */
    scanLanguage: LanguageCode | null;
}

const PREFERENCES_KEY = "preferences";
const DEFAULTS: Preferences = { appearance: "system", textSize: "medium", recentLanguages: [], scanLanguage: null };

/** Reads the preferences, with the default for each that was never set. */
export async function readPreferences(): Promise<Preferences> {
    const json = await AsyncStorage.getItem(PREFERENCES_KEY);
    return { ...DEFAULTS, ...(JSON.parse(json ?? "{}") as Partial<Preferences>) };
}

/** Replaces the stored preferences. */
export function writePreferences(preferences: Preferences): Promise<void> {
    return guardWrite(() => AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)));
}

import { usePreferences } from "@/context/preferences-context";
import { useDefaultLanguage } from "@/hooks/use-account";
import type { LanguageCode } from "@/models/api";

const MAX_RECENT_LANGUAGE_COUNT = 3;

/** Returns the default target language followed by the recent ones, and a function that adds a recent one. */
export function useSuggestedLanguages(): {
    suggestedCodes: LanguageCode[];
    rememberLanguage(code: LanguageCode): void;
} {
    const { preferences, updatePreferences } = usePreferences();
    return {
        suggestedCodes: [useDefaultLanguage(), ...preferences.recentLanguages],
        rememberLanguage(code) {
            const recentLanguages = [...new Set([code, ...preferences.recentLanguages])];
            updatePreferences({ recentLanguages: recentLanguages.slice(0, MAX_RECENT_LANGUAGE_COUNT) });
        },
    };
}

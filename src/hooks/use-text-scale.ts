import { usePreferences } from "@/context/preferences-context";
import { TEXT_SCALES } from "@/storage/preference-storage";

/** Returns the factor by which the user has chosen to scale reading text. */
export function useTextScale(): number {
    return TEXT_SCALES[usePreferences().preferences.textSize];
}

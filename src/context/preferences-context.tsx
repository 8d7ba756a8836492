import { createContext, useState, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "@/context/required-context";
import { useStartupValue } from "@/hooks/use-startup-value";
import { readPreferences, writePreferences, type Preferences } from "@/storage/preference-storage";

interface PreferencesValue {
    preferences: Preferences;
    updatePreferences(changes: Partial<Preferences>): void;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);
PreferencesContext.displayName = "Preferences";

/** Loads the phone's preferences and renders `children` once they are known. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
    const storedPreferences = useStartupValue(readPreferences);
    const [changes, setChanges] = useState<Partial<Preferences>>({});
    if (!storedPreferences) {
        return null;
    }
    const preferences = { ...storedPreferences, ...changes };

    function updatePreferences(newChanges: Partial<Preferences>): void {
        setChanges((current) => ({ ...current, ...newChanges }));
        writePreferences({ ...preferences, ...newChanges }).catch((error: unknown) => {
            console.warn("Preferences apply until the next launch only", error);
        });
    }

    return <PreferencesContext value={{ preferences, updatePreferences }}>{children}</PreferencesContext>;
}

/** Returns the phone's preferences and their setter. */
export function usePreferences(): PreferencesValue {
    return useRequiredContext(PreferencesContext);
}

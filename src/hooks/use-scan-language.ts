import { useTranslation } from "react-i18next";

import { usePreferences } from "@/context/preferences-context";
import { useLanguagePicker } from "@/hooks/use-language-picker";
import type { LanguageCode } from "@/models/api";
import { getRecognitionScript, type RecognitionLanguage } from "@/models/recognition-script";
import { getDeviceLanguage, getLanguageName } from "@/utils/languages";

interface ScanLanguage {
    /** Null until the user has chosen one; the phone's language is no guide to a foreign page's. */
    languageName: string | null;
    isUnreadable: boolean;
    chooseLanguage(): Promise<LanguageCode | null>;
    /** Returns the language, asking if none was chosen. Null means that the user declined or it is unreadable. */
    requireLanguage(): Promise<RecognitionLanguage | null>;
}

/** Returns the remembered language for text recognition, and the ways to change it. */
export function useScanLanguage(): ScanLanguage {
    const { t } = useTranslation();
    const { preferences, updatePreferences } = usePreferences();
    const pickLanguage = useLanguagePicker();
    const { scanLanguage } = preferences;

    async function chooseLanguage(): Promise<LanguageCode | null> {
        const language = await pickLanguage({
            title: t("scan.language.title"),
            selectedCode: scanLanguage,
            getNote: (code) => (getRecognitionScript(code) ? null : t("scan.language.unreadableBadge")),
            suggestedCodes: [scanLanguage ?? getDeviceLanguage(), getDeviceLanguage(), "en"],
        });
        if (language) {
            updatePreferences({ scanLanguage: language });
        }
        return language;
    }

    async function requireLanguage(): Promise<RecognitionLanguage | null> {
        const language = scanLanguage ?? (await chooseLanguage());
        const script = language && getRecognitionScript(language);
        return language && script && { language, script };
    }

    const isUnreadable = scanLanguage !== null && getRecognitionScript(scanLanguage) === null;
    return {
        languageName: scanLanguage && getLanguageName(scanLanguage),
        isUnreadable,
        chooseLanguage,
        requireLanguage,
    };
}

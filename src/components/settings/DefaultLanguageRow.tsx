import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/controls/ListRow";
import { usePreferences } from "@/context/preferences-context";
import { useDefaultLanguage } from "@/hooks/use-account";
import { useSetDefaultLanguage } from "@/hooks/use-account-actions";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLanguagePicker } from "@/hooks/use-language-picker";
import { getDeviceLanguage, getLanguageName } from "@/utils/languages";

/** Shows and changes the language that translations and summaries start with. */
export function DefaultLanguageRow(): ReactNode {
    const { t } = useTranslation();
    const { recentLanguages } = usePreferences().preferences;
    const storedLanguage = useDefaultLanguage();
    const isOnline = useIsOnline();
    const pickLanguage = useLanguagePicker();
    const { mutate, isPending, variables } = useSetDefaultLanguage();
    const language = isPending ? variables : storedLanguage;

    async function chooseLanguage(): Promise<void> {
        const code = await pickLanguage({
            title: t("settings.defaultLanguage"),
            selectedCode: language,
            suggestedCodes: [...new Set([language, getDeviceLanguage(), ...recentLanguages])],
        });
        if (code !== null) {
            mutate(code);
        }
    }

    return (
        <ListRow
            icon="language-outline"
            label={t("settings.defaultLanguage")}
            description={isOnline ? undefined : t("common.needsInternet")}
            value={getLanguageName(language)}
            isDisabled={!isOnline}
            onPress={chooseLanguage}
        />
    );
}

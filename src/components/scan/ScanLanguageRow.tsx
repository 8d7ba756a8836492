import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/controls/ListRow";
import { CardGroup } from "@/components/ui/CardGroup";
import { Notice } from "@/components/ui/Notice";
import { useScanLanguage } from "@/hooks/use-scan-language";
import { getLanguageName } from "@/utils/languages";

/** Shows and changes the language for text recognition, and says so if its script cannot be read. */
export function ScanLanguageRow(): ReactNode {
    const { t } = useTranslation();
    const { language, isUnreadable, chooseLanguage } = useScanLanguage();
    const languageName = language && getLanguageName(language);
    return (
        <View className="gap-2">
            {isUnreadable && (
                <Notice tone="warning" message={t("scan.language.unreadable", { language: languageName })} />
            )}
            <CardGroup>
                <ListRow
                    icon="language-outline"
                    label={t("scan.language.label")}
                    value={languageName ?? t("scan.language.choose")}
                    onPress={chooseLanguage}
                />
            </CardGroup>
        </View>
    );
}

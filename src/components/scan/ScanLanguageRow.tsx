import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/controls/ListRow";
import { CardGroup } from "@/components/ui/CardGroup";
import { useScanLanguage } from "@/hooks/use-scan-language";

/** Shows and changes the language for text recognition. */
export function ScanLanguageRow(): ReactNode {
    const { t } = useTranslation();
    const { languageName, chooseLanguage } = useScanLanguage();
    return (
        <CardGroup>
            <ListRow
                icon="language-outline"
                label={t("scan.language.label")}
                value={languageName ?? t("scan.language.choose")}
                onPress={chooseLanguage}
            />
        </CardGroup>
    );
}

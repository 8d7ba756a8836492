import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/controls/ListRow";
import { DefaultLanguageRow } from "@/components/settings/DefaultLanguageRow";
import { CardGroup } from "@/components/ui/CardGroup";
import { usePreferences } from "@/context/preferences-context";
import { useAccount } from "@/hooks/use-account";
import { useDialogs } from "@/hooks/use-dialogs";
import { useTextSizeSheet } from "@/hooks/use-text-size-sheet";

const APPEARANCES = [
    { appearance: "system", icon: "phone-portrait-outline" },
    { appearance: "light", icon: "sunny-outline" },
    { appearance: "dark", icon: "moon-outline" },
] as const;

/** The default target language of an account, and the phone's appearance and text size. */
export function ReadingSettings(): ReactNode {
    const { t } = useTranslation();
    const account = useAccount();
    const { preferences, updatePreferences } = usePreferences();
    const { showMenu } = useDialogs();
    const openTextSizeSheet = useTextSizeSheet();

    function chooseAppearance(): void {
        showMenu({
            title: t("settings.appearance"),
            items: APPEARANCES.map(({ appearance, icon }) => ({
                icon,
                label: t(`settings.appearances.${appearance}`),
                isSelected: appearance === preferences.appearance,
                onPress: () => updatePreferences({ appearance }),
            })),
        });
    }

    return (
        <CardGroup label={t("settings.reading")}>
            {account && <DefaultLanguageRow />}
            <ListRow
                icon="contrast-outline"
                label={t("settings.appearance")}
                value={t(`settings.appearances.${preferences.appearance}`)}
                onPress={chooseAppearance}
            />
            <ListRow
                icon="text-outline"
                label={t("viewer.textSize")}
                value={t(`viewer.textSizes.${preferences.textSize}`)}
                onPress={openTextSizeSheet}
            />
        </CardGroup>
    );
}

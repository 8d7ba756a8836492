import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { LanguageCode } from "@/models/api";
import { getLanguageName } from "@/utils/languages";

interface LanguagePairProps {
    sourceCode: LanguageCode | null;
    targetCode: LanguageCode | null;
    onPressSource(): void;
}

/** The From and To of a translation. From is a button, because detection can be wrong. */
export function LanguagePair({ sourceCode, targetCode, onPressSource }: LanguagePairProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center rounded-card bg-surface">
            <Pressable
                role="button"
                accessibilityHint={t("document.changeLanguage")}
                onPress={onPressSource}
                className="flex-1 px-4 py-3 active:opacity-60"
            >
                <AppText variant="meta" color="foregroundSecondary">
                    {t("translate.from")}
                </AppText>
                <View className="flex-row items-center gap-1">
                    <AppText variant="header" className="shrink">
                        {sourceCode ? getLanguageName(sourceCode) : t("translate.unknownLanguage")}
                    </AppText>
                    <Icon name="chevron-down" size={16} />
                </View>
            </Pressable>
            <Icon name="arrow-forward" size={20} />
            <View accessible className="flex-1 items-end px-4 py-3">
                <AppText variant="meta" color="foregroundSecondary">
                    {t("translate.to")}
                </AppText>
                <AppText variant="header" color={targetCode ? "primary" : "foregroundSecondary"} className="text-right">
                    {targetCode ? getLanguageName(targetCode) : t("translate.chooseLanguage")}
                </AppText>
            </View>
        </View>
    );
}

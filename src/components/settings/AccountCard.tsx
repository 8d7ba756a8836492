import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { UsageMeter } from "@/components/plan/UsageMeter";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { Account } from "@/models/api";

/** The signed-in address with its plan and usage; opens Plan & Usage. */
export function AccountCard({ account }: { account: Account }): ReactNode {
    const { t } = useTranslation();
    const link = (
        <View className="flex-row items-center gap-0.5">
            <AppText variant="metaStrong" color="primary">
                {t("plan.title")}
            </AppText>
            <Icon name="chevron-forward" size={14} color="primary" />
        </View>
    );
    return (
        <Pressable
            role="button"
            onPress={() => router.push("/settings/plan")}
            className="gap-4 rounded-card bg-surface p-4 active:opacity-70"
        >
            <View className="flex-row items-center gap-3">
                <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-primary-container">
                    <AppText variant="subtitle" color="primary" allowFontScaling={false}>
                        {account.email.charAt(0).toUpperCase()}
                    </AppText>
                </View>
                <View className="flex-1 gap-0.5">
                    <AppText variant="header" numberOfLines={1} ellipsizeMode="middle">
                        {account.email}
                    </AppText>
                    <AppText variant="meta" color="foregroundSecondary">
                        {t(`plan.titles.${account.plan}`)}
                    </AppText>
                </View>
            </View>
            <UsageMeter account={account} trailing={link} />
        </Pressable>
    );
}

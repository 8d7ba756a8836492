import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountCard } from "@/components/settings/AccountCard";
import { DataSettings } from "@/components/settings/DataSettings";
import { GuestCard } from "@/components/settings/GuestCard";
import { ReadingSettings } from "@/components/settings/ReadingSettings";
import { AppText } from "@/components/ui/AppText";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAccount } from "@/hooks/use-account";

/** The Settings tab. */
export default function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const account = useAccount();
    return (
        <Screen>
            <TabHeader title={t("tabs.settings")} />
            <OfflineBanner />
            <ScrollContent>
                {account ? <AccountCard account={account} /> : <GuestCard />}
                <ReadingSettings />
                <DataSettings />
                <View className="gap-1">
                    <AppText variant="meta" color="foregroundSecondary" className="text-center">
                        {t("privacy.promise")}
                    </AppText>
                    <AppText variant="meta" color="foregroundSecondary" className="text-center">
                        {t("settings.version", { version: Constants.expoConfig?.version })}
                    </AppText>
                </View>
            </ScrollContent>
        </Screen>
    );
}

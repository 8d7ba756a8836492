import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountCard } from "@/components/settings/AccountCard";
import { GuestCard } from "@/components/settings/GuestCard";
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
            <ScrollContent>{account ? <AccountCard account={account} /> : <GuestCard />}</ScrollContent>
        </Screen>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CurrentPlan } from "@/components/plan/CurrentPlan";
import { PlanOffers } from "@/components/plan/PlanOffers";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useAccount } from "@/hooks/use-account";
import { useAccountRefresh } from "@/hooks/use-quota";

/** Plan & Usage: the current plan and the plans above it. */
export default function PlanScreen(): ReactNode {
    const { t } = useTranslation();
    const account = useAccount();
    useAccountRefresh();
    return (
        <Screen>
            <ScreenHeader title={t("plan.title")} />
            <OfflineBanner />
            <ScrollContent>
                {account && <CurrentPlan account={account} />}
                <PlanOffers label={t("plan.offers")} />
            </ScrollContent>
        </Screen>
    );
}

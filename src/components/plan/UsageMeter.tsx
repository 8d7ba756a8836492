import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Account } from "@/models/api";
import { getQuota } from "@/models/plan";
import { formatDayAndMonth } from "@/utils/format";

interface UsageMeterProps {
    account: Account;
    /** Replaces the reset date. */
    trailing?: ReactNode;
}

/** The Documents used this month, with a bar and the reset date unless the plan is unlimited. */
export function UsageMeter({ account, trailing }: UsageMeterProps): ReactNode {
    const { t } = useTranslation();
    const quota = getQuota(account);
    const usage = quota
        ? t("plan.usage", { used: quota.usedCount, count: quota.limit })
        : t("plan.unlimitedUsage", { count: account.quota.used });
    const resetDate = quota?.resetsAt ? (
        <AppText variant="meta" color="foregroundSecondary">
            {t("plan.resets", { date: formatDayAndMonth(quota.resetsAt) })}
        </AppText>
    ) : null;
    return (
        <View className="gap-2">
            {quota && <ProgressBar fraction={quota.usedCount / quota.limit} label={t("plan.usageLabel")} height={6} />}
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                <AppText variant="meta" color="foregroundSecondary" className="shrink">
                    {usage}
                </AppText>
                {trailing ?? resetDate}
            </View>
        </View>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UsageMeter } from "@/components/plan/UsageMeter";
import { FactRow } from "@/components/settings/FactRow";
import { AppText } from "@/components/ui/AppText";
import { CardGroup } from "@/components/ui/CardGroup";
import type { Account } from "@/models/api";
import { formatFileSize } from "@/utils/format";

/** The account's plan with its expiry, usage and limits. It takes focus, for scrolling with a hardware keyboard. */
export function CurrentPlan({ account }: { account: Account }): ReactNode {
    const { t } = useTranslation();
    const { plan, planExpiresAt, quota, maxFileSizeBytes, canExport } = account;
    return (
        <View className="gap-2">
            <CardGroup>
                <View tabIndex={0} className="gap-3 p-4">
                    <View className="gap-0.5">
                        <AppText variant="title" role="heading">
                            {t(`plan.titles.${plan}`)}
                        </AppText>
                        {planExpiresAt && (
                            <AppText variant="meta" color="foregroundSecondary">
                                {t("plan.activeUntil", { date: new Date(planExpiresAt) })}
                            </AppText>
                        )}
                    </View>
                    <UsageMeter account={account} />
                </View>
                <FactRow
                    icon="documents-outline"
                    label={t("plan.limits.documents")}
                    value={quota.limit === null ? t("plan.limits.unlimited") : String(quota.limit)}
                />
                <FactRow
                    icon="document-attach-outline"
                    label={t("plan.limits.fileSize")}
                    value={formatFileSize(maxFileSizeBytes)}
                />
                <FactRow
                    icon="download-outline"
                    label={t("plan.limits.export")}
                    value={t(canExport ? "plan.limits.included" : "plan.limits.notIncluded")}
                />
                {plan === "max" && (
                    <FactRow icon="flash-outline" label={t("plan.limits.priority")} value={t("plan.limits.included")} />
                )}
            </CardGroup>
            {quota.limit !== null && (
                <AppText variant="meta" color="foregroundSecondary" className="px-4">
                    {t("plan.countingRule")}
                </AppText>
            )}
        </View>
    );
}

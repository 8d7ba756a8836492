import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextAction } from "@/components/controls/TextAction";
import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { AppText } from "@/components/ui/AppText";
import { useOverlays } from "@/context/overlay-context";
import { useSession } from "@/context/session-context";
import { useQuota } from "@/hooks/use-quota";
import { useRecords } from "@/hooks/use-records";
import type { Quota } from "@/models/plan";
import { formatDayAndMonth } from "@/utils/format";

function describeCharge(count: number, { limit, remainingCount, resetsAt }: Quota): string {
    if (count > limit) {
        return t("quota.exceedsPlan", { count, limit });
    }
    if (count <= remainingCount || resetsAt === null) {
        return t("quota.charge", { count, limit });
    }
    const date = formatDayAndMonth(resetsAt);
    return remainingCount === 0
        ? t("quota.exhausted", { date })
        : t("quota.insufficient", { count, remaining: remainingCount, date });
}

/** Tells what an AI action on `documentIds` takes from the quota, or nothing if it is free of charge. */
export function QuotaNote({ documentIds }: { documentIds: string[] }): ReactNode {
    const { openSheet } = useOverlays();
    const quota = useQuota();
    const documents = useRecords(useSession().store.documents);
    const uncountedCount = documents.filter(
        ({ id, countedInQuota }) => !countedInQuota && documentIds.includes(id),
    ).length;
    if (!quota || uncountedCount === 0) {
        return null;
    }
    const isShort = uncountedCount > quota.remainingCount;
    return (
        <View className="items-center">
            <AppText variant="meta" color={isShort ? "warning" : "foregroundSecondary"} className="text-center">
                {describeCharge(uncountedCount, quota)}
            </AppText>
            {isShort && (
                <TextAction
                    label={t("quota.seePlans")}
                    onPress={() => void openSheet(() => <UpgradeSheet reason="quota" />)}
                />
            )}
        </View>
    );
}

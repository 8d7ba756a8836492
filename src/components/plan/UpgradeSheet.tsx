import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PlanOffers } from "@/components/plan/PlanOffers";
import { UsageMeter } from "@/components/plan/UsageMeter";
import { SheetBody } from "@/components/sheets/SheetBody";
import { AppText } from "@/components/ui/AppText";
import { useOverlayState } from "@/context/overlay-context";
import { useAccount, useMaxFileSizeBytes } from "@/hooks/use-account";
import { useAccountRefresh, useQuota } from "@/hooks/use-quota";
import type { Plan } from "@/models/api";
import type { Quota } from "@/models/plan";
import { formatFileSize } from "@/utils/format";

export type UpgradeReason = "quota" | "fileSize" | "export";

interface Explanation {
    title: string;
    message: string;
}

function explainQuota(quota: Quota | null, plan: Plan): Explanation {
    if (!quota || quota.remainingCount > 0) {
        return { title: t("upgrade.insufficientTitle"), message: t("upgrade.insufficientMessage") };
    }
    return {
        title: plan === "free" ? t("upgrade.freeQuotaTitle") : t("upgrade.quotaTitle", { count: quota.limit }),
        message: t("upgrade.quotaMessage"),
    };
}

function explainFileSize(maxFileSizeBytes: number, plan: Plan): Explanation {
    const size = formatFileSize(maxFileSizeBytes);
    return {
        title: t("upgrade.fileSizeTitle"),
        message: t(plan === "free" ? "upgrade.freeFileSizeMessage" : "upgrade.fileSizeMessage", { size }),
    };
}

/** Names what the plan has blocked and offers the plans that allow it; closes after an upgrade. */
export function UpgradeSheet({ reason }: { reason: UpgradeReason }): ReactNode {
    const account = useAccount();
    const quota = useQuota();
    const maxFileSizeBytes = useMaxFileSizeBytes();
    const { sheet } = useOverlayState();
    useAccountRefresh();

    const plan = account?.plan ?? "free";
    const { title, message } = {
        quota: explainQuota(quota, plan),
        fileSize: explainFileSize(maxFileSizeBytes, plan),
        export: { title: t("upgrade.exportTitle"), message: t("upgrade.exportMessage") },
    }[reason];
    // Pro and Max share one file size limit, so no upgrade helps a paying user with a large file.
    const canUpgradeHelp = reason !== "fileSize" || plan === "free";

    return (
        <SheetBody title={title}>
            {reason === "quota" && account && (
                <View className="pt-1">
                    <UsageMeter account={account} />
                </View>
            )}
            <AppText color="foregroundSecondary">{message}</AppText>
            {canUpgradeHelp && <PlanOffers onUpgraded={sheet?.dismiss} />}
        </SheetBody>
    );
}

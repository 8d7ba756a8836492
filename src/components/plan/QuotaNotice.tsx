import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { Notice } from "@/components/ui/Notice";
import { useOverlays } from "@/context/overlay-context";
import { useQuota } from "@/hooks/use-quota";
import type { DocumentRecord } from "@/models/document";
import { formatDayAndMonth } from "@/utils/format";

/** Tells a user with no quota left that AI on `document` must wait for the reset. */
export function QuotaNotice({ document }: { document: DocumentRecord }): ReactNode {
    const { t } = useTranslation();
    const { openSheet } = useOverlays();
    const quota = useQuota();
    if (document.status !== "ready" || document.countedInQuota || !quota?.resetsAt || quota.remainingCount > 0) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="time-outline"
            message={t("quota.notice", { date: formatDayAndMonth(quota.resetsAt) })}
            action={{
                label: t("quota.seePlans"),
                onPress: () => void openSheet(() => <UpgradeSheet reason="quota" />),
            }}
        />
    );
}

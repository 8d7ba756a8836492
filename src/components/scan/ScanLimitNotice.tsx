import { t } from "i18next";
import type { ReactNode } from "react";

import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { Notice } from "@/components/ui/Notice";
import { useOverlays } from "@/context/overlay-context";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import { estimateFittingPageCount, MAX_SCAN_PAGES, type ScanPage } from "@/models/scan-draft";
import { EXTRACTION_LIMITS } from "@/services/extractor/extractor";
import { formatFileSize } from "@/utils/format";

/** A limit is announced once this few pages remain. */
const WARNING_PAGE_COUNT = 3;

function describeSizeLimit(count: number, limit: string): string {
    if (count < 0) {
        return t("scan.limits.sizeExceeded", { limit });
    }
    return count === 0 ? t("scan.limits.sizeFull", { limit }) : t("scan.limits.sizeLeft", { count, limit });
}

/** Warns of the page limit or the plan's size limit, whichever is nearer, shortly before it is reached. */
export function ScanLimitNotice({ pages }: { pages: ScanPage[] }): ReactNode {
    const { openSheet } = useOverlays();
    const maxSizeBytes = useMaxFileSizeBytes();
    const remainingCount = MAX_SCAN_PAGES - pages.length;
    const fittingCount = estimateFittingPageCount(pages, maxSizeBytes);
    if (Math.min(remainingCount, fittingCount) > WARNING_PAGE_COUNT) {
        return null;
    }
    if (remainingCount <= fittingCount) {
        const message =
            remainingCount === 0 ? t("scan.limits.pagesFull") : t("scan.limits.pagesLeft", { count: remainingCount });
        return <Notice tone="warning" message={message} />;
    }
    const upgradeAction = {
        label: t("add.actions.upgrade"),
        onPress: () => void openSheet(() => <UpgradeSheet reason="fileSize" />),
    };
    return (
        <Notice
            tone={fittingCount < 0 ? "danger" : "warning"}
            message={describeSizeLimit(fittingCount, formatFileSize(maxSizeBytes))}
            action={maxSizeBytes < EXTRACTION_LIMITS.file_size ? upgradeAction : undefined}
        />
    );
}

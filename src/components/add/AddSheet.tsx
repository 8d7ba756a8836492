import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "@/components/sheets/MenuSheet";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import { useScanDraft } from "@/hooks/use-scan-draft";
import { formatFileSize } from "@/utils/format";

interface AddSheetProps {
    onPickFile(): void;
    onScan(): void;
    onClose(): void;
}

/** Offers File and Scan, with the plan's size limit and any unfinished scan. */
export function AddSheet({ onPickFile, onScan, onClose }: AddSheetProps): ReactNode {
    const { t } = useTranslation();
    const limit = formatFileSize(useMaxFileSizeBytes());
    const draftPageCount = useScanDraft().data?.pages.length ?? 0;
    return (
        <MenuSheet
            title={t("add.menu.title")}
            onClose={onClose}
            items={[
                {
                    icon: "document-text-outline",
                    label: t("add.menu.file"),
                    description: t("add.menu.fileDescription", { limit }),
                    onPress: onPickFile,
                },
                {
                    icon: "scan-outline",
                    label: t("add.menu.scan"),
                    description:
                        draftPageCount > 0
                            ? t("add.menu.continueScan", { count: draftPageCount })
                            : t("add.menu.scanDescription"),
                    onPress: onScan,
                },
            ]}
        />
    );
}

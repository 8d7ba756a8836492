import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ResultScreenProps } from "@/components/result/ResultRoute";
import { Toolbar } from "@/components/ui/Toolbar";
import { useCopyText } from "@/hooks/use-copy-text";
import { useIsOnline } from "@/hooks/use-is-online";
import { useDeleteResult } from "@/hooks/use-results";
import { useExportResult, useShareResultText } from "@/hooks/use-sharing";
import { formatSectionsAsText } from "@/models/section-text";
import type { ViewerSection } from "@/models/viewer-items";

interface ResultToolbarProps extends ResultScreenProps {
    sections: ViewerSection[];
    note?: string | null;
}

/** Copy, Export PDF, Share and Delete. Copy and Share take the text of `sections`, followed by `note`. */
export function ResultToolbar({ document, result, sections, note }: ResultToolbarProps): ReactNode {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const copyText = useCopyText();
    const shareText = useShareResultText(document, result);
    const { exportResult, isExporting } = useExportResult(document, result);
    const deleteResult = useDeleteResult(result);
    const isEmpty = sections.length === 0;
    const getText = (): string => formatSectionsAsText(sections) + (note ? `\n\n${note}` : "");
    return (
        <Toolbar
            actions={[
                {
                    icon: "copy-outline",
                    label: t("common.copy"),
                    isDisabled: isEmpty,
                    onPress: () => copyText(getText()),
                },
                {
                    icon: "download-outline",
                    label: t("result.exportPdf"),
                    isDisabled: result.status !== "done" || !isOnline,
                    isBusy: isExporting,
                    onPress: exportResult,
                },
                {
                    icon: "share-outline",
                    label: t("common.share"),
                    isDisabled: isEmpty,
                    onPress: () => shareText.mutate(getText()),
                },
                { icon: "trash-outline", label: t("common.delete"), onPress: deleteResult },
            ]}
        />
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { PageToolbar } from "@/components/scan/PageToolbar";
import { ScanLanguageRow } from "@/components/scan/ScanLanguageRow";
import { ScanLimitNotice } from "@/components/scan/ScanLimitNotice";
import { ScanPageImage } from "@/components/scan/ScanPageImage";
import { ScanReviewHeader } from "@/components/scan/ScanReviewHeader";
import { ThumbnailStrip } from "@/components/scan/ThumbnailStrip";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ScanEditor } from "@/hooks/use-scan-editor";
import { useScanLanguage } from "@/hooks/use-scan-language";
import type { RecognitionLanguage } from "@/models/recognition-script";
import { getScanSizeBytes, MAX_SCAN_PAGES, type ScanPage } from "@/models/scan-draft";
import { formatFileSize } from "@/utils/format";

interface ScanReviewProps {
    pages: ScanPage[];
    selectedPageId: string;
    editor: ScanEditor;
    onFinish(language: RecognitionLanguage): void;
}

/** A scan with pages: the selected one large, all as thumbnails, and what they use of the limits. */
export function ScanReview({ pages, selectedPageId, editor, onFinish }: ScanReviewProps): ReactNode {
    const { t } = useTranslation();
    const { languageName, isUnreadable, requireLanguage } = useScanLanguage();
    const maxSizeBytes = useMaxFileSizeBytes();
    const sizeBytes = getScanSizeBytes(pages);
    const isOverLimit = sizeBytes > maxSizeBytes;
    const status = editor.isBusy
        ? t("scan.preparing")
        : t("scan.pageUsage", { pageCount: pages.length, maxPages: MAX_SCAN_PAGES });
    useAnnouncement(status);

    async function finishScan(): Promise<void> {
        const language = await requireLanguage();
        if (language) {
            onFinish(language);
        }
    }

    return (
        <Screen>
            <ScanReviewHeader
                pageCount={pages.length}
                isBusy={editor.isBusy}
                canFinish={!editor.isBusy && !isOverLimit && !isUnreadable}
                onFinish={finishScan}
                onDiscard={editor.discardScan}
            />
            <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 12 }}>
                <ScanLanguageRow />
                {isUnreadable && (
                    <Notice tone="warning" message={t("scan.language.unreadableNotice", { language: languageName })} />
                )}
                <ScanLimitNotice pages={pages} />
                <View
                    accessible
                    role="img"
                    aria-label={t("scan.pageImage", { position: editor.selectedIndex + 1, total: pages.length })}
                    className="min-h-36 grow rounded-card bg-surface p-3"
                >
                    <View className="grow">
                        <ScanPageImage pageId={selectedPageId} resizeMode="contain" />
                    </View>
                </View>
                <View className="flex-row flex-wrap justify-between gap-x-3">
                    <AppText variant="meta" color="foregroundSecondary">
                        {status}
                    </AppText>
                    <AppText variant="meta" color={isOverLimit ? "danger" : "foregroundSecondary"}>
                        {t("scan.sizeUsage", { size: formatFileSize(sizeBytes), limit: formatFileSize(maxSizeBytes) })}
                    </AppText>
                </View>
                <ThumbnailStrip pages={pages} editor={editor} />
            </ScrollView>
            <PageToolbar pageId={selectedPageId} pageCount={pages.length} editor={editor} />
        </Screen>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { CameraDenied } from "@/components/scan/CameraDenied";
import { ScanIntro } from "@/components/scan/ScanIntro";
import { ScanJobView } from "@/components/scan/ScanJobView";
import { ScanReview } from "@/components/scan/ScanReview";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIntakeJob } from "@/hooks/use-intake-job";
import { useScanDraft } from "@/hooks/use-scan-draft";
import { useScanEditor } from "@/hooks/use-scan-editor";
import { MAX_SCAN_PAGES } from "@/models/scan-draft";
import { saveScan } from "@/services/intake/save-scan";

/** Collects photos of pages in a draft that outlives the screen, and turns them into a Document. */
export default function ScanScreen(): ReactNode {
    const { t } = useTranslation();
    const draft = useScanDraft();
    const pages = draft.data?.pages ?? [];
    const editor = useScanEditor(pages);
    const job = useIntakeJob();
    const selectedPage = pages[editor.selectedIndex];

    if (job.isRunning || job.error || job.document) {
        return <ScanJobView job={job} />;
    }
    if (!draft.data) {
        return (
            <Screen>
                <ScreenHeader title={t("scan.title")} />
                {draft.isError && (
                    <EmptyState icon="alert-circle-outline" tone="danger" message={t("scan.draftUnreadable")}>
                        <Button label={t("scan.discard")} onPress={editor.discardScan} />
                    </EmptyState>
                )}
            </Screen>
        );
    }
    if (editor.isCameraDenied) {
        const onPickPhotos = pages.length < MAX_SCAN_PAGES ? editor.pickPhotos : undefined;
        return <CameraDenied onPickPhotos={onPickPhotos} onDismiss={editor.dismissCameraDenial} />;
    }
    if (!selectedPage) {
        return <ScanIntro editor={editor} />;
    }
    return (
        <ScanReview
            pages={pages}
            selectedPageId={selectedPage.id}
            editor={editor}
            onFinish={(language) => job.start((intakeJob) => saveScan({ ...intakeJob, ...language, pages }))}
        />
    );
}

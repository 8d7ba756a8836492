import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { ScanLanguagePrompt } from "@/components/scan/ScanLanguagePrompt";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import type { ScanEditor } from "@/hooks/use-scan-editor";
import { useScanLanguage } from "@/hooks/use-scan-language";
import { MAX_SCAN_PAGES } from "@/models/scan-draft";
import { formatFileSize } from "@/utils/format";

/** A scan without pages: its limits, its language and the two sources of photos. */
export function ScanIntro({ editor }: { editor: ScanEditor }): ReactNode {
    const { t } = useTranslation();
    const limit = formatFileSize(useMaxFileSizeBytes());
    const { isUnreadable } = useScanLanguage();
    return (
        <Screen>
            <ScreenHeader title={t("scan.title")} />
            <ScanLanguagePrompt
                title={t("scan.introTitle")}
                message={t("scan.introMessage", { maxPages: MAX_SCAN_PAGES, limit })}
            >
                <Button
                    icon="camera-outline"
                    label={t("scan.takePhoto")}
                    isDisabled={isUnreadable}
                    isBusy={editor.isBusy}
                    onPress={editor.takePhoto}
                />
                <Button
                    variant="text"
                    label={t("scan.pickPhotos")}
                    isDisabled={isUnreadable || editor.isBusy}
                    onPress={editor.pickPhotos}
                />
            </ScanLanguagePrompt>
        </Screen>
    );
}

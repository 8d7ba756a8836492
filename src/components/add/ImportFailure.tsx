import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { useOverlays } from "@/context/overlay-context";
import { usePickFile } from "@/hooks/use-pick-file";
import type { Tone } from "@/theme/tones";
import { describeFailure, type FailureAction } from "@/utils/intake-failure";

const ILLUSTRATIONS: Record<FailureAction, { icon: IconName; tone: Tone }> = {
    pickAnother: { icon: "alert-circle-outline", tone: "danger" },
    retry: { icon: "refresh-outline", tone: "danger" },
    scan: { icon: "image-outline", tone: "warning" },
    upgrade: { icon: "resize-outline", tone: "warning" },
};

interface ImportFailureProps {
    error: Error;
    onRetry(): void;
    /** Given when other files are waiting, which picking or scanning would drop. */
    onSkip?(): void;
}

/** Says why a file was not added, and offers the step that resolves it. */
export function ImportFailure({ error, onRetry, onSkip }: ImportFailureProps): ReactNode {
    const { t } = useTranslation();
    const { openSheet } = useOverlays();
    const pickFile = usePickFile();
    const { title, message, action } = describeFailure(error);
    const handlers: Record<FailureAction, () => void> = {
        pickAnother: pickFile,
        retry: onRetry,
        scan: () => router.replace("/scan"),
        upgrade: () => void openSheet(() => <UpgradeSheet reason="fileSize" />),
    };
    if (onSkip) {
        return (
            <EmptyState {...ILLUSTRATIONS[action]} title={title} message={message}>
                <Button label={t("add.continueWithoutFile")} onPress={onSkip} />
                {(action === "retry" || action === "upgrade") && (
                    <Button variant="text" label={t(`add.actions.${action}`)} onPress={handlers[action]} />
                )}
            </EmptyState>
        );
    }
    return (
        <EmptyState {...ILLUSTRATIONS[action]} title={title} message={message}>
            <Button label={t(`add.actions.${action}`)} onPress={handlers[action]} />
            {action !== "pickAnother" && (
                <Button variant="text" label={t("add.actions.pickAnother")} onPress={pickFile} />
            )}
        </EmptyState>
    );
}

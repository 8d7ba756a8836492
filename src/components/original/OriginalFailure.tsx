import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { isMissingResource, NetworkError, StorageError } from "@/models/errors";

const ILLUSTRATIONS = {
    offline: { icon: "cloud-offline-outline", tone: "warning" },
    notUploaded: { icon: "cloud-upload-outline", tone: "warning" },
    diskFull: { icon: "alert-circle-outline", tone: "danger" },
    failed: { icon: "alert-circle-outline", tone: "danger" },
} as const;

function getFailureKind(error: Error): keyof typeof ILLUSTRATIONS {
    if (error instanceof NetworkError) {
        return "offline";
    }
    if (error instanceof StorageError) {
        return "diskFull";
    }
    return isMissingResource(error) ? "notUploaded" : "failed";
}

/** Says why an original page cannot be shown. */
export function OriginalFailure({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
    const { t } = useTranslation();
    const kind = getFailureKind(error);
    return (
        <EmptyState
            {...ILLUSTRATIONS[kind]}
            title={t(`original.errors.${kind}.title`)}
            message={t(`original.errors.${kind}.message`)}
        >
            <Button label={t("common.retry")} onPress={onRetry} />
        </EmptyState>
    );
}

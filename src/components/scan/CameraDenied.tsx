import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useServices } from "@/context/services-context";
import { useAndroidBack } from "@/hooks/use-android-back";

interface CameraDeniedProps {
    /** Omitted when the scan is full. */
    onPickPhotos?(): void;
    onDismiss(): void;
}

/** Explains a refused camera permission. Opening Settings dismisses it, so that the user returns to the scan. */
export function CameraDenied({ onPickPhotos, onDismiss }: CameraDeniedProps): ReactNode {
    const { t } = useTranslation();
    const { camera } = useServices();
    const openSettings = useMutation({ mutationFn: () => camera.openSettings(), onSuccess: onDismiss });
    useAndroidBack(useIsFocused() ? onDismiss : null);
    return (
        <Screen>
            <ScreenHeader title={t("scan.title")} onBack={onDismiss} />
            <EmptyState
                icon="camera-outline"
                tone="warning"
                title={t("scan.permission.title")}
                message={t("scan.permission.message")}
            >
                <Button label={t("scan.permission.openSettings")} onPress={openSettings.mutate} />
                {onPickPhotos && <Button variant="text" label={t("scan.pickPhotos")} onPress={onPickPhotos} />}
            </EmptyState>
        </Screen>
    );
}

import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useOverlays } from "@/context/overlay-context";
import { useServices } from "@/context/services-context";
import type { PickedFile } from "@/models/picked-file";
import { registerPickedFiles } from "@/storage/picked-file-storage";

/** Shows the Add screen for `files`. An Add screen that is already showing drops its files for these. */
export function openAddScreen(files: PickedFile[]): void {
    router.navigate({ pathname: "/add", params: { fileKey: registerPickedFiles(files) } });
}

/** Returns a function that opens the document picker and then the Add screen. */
export function usePickFile(): () => void {
    const { t } = useTranslation();
    const { showToast } = useOverlays();
    const { filePicker } = useServices();
    const { mutate } = useMutation({
        mutationFn: () => filePicker.pickDocuments(),
        onSuccess(files) {
            if (files.length > 0) {
                openAddScreen(files);
            }
        },
        onError(error) {
            console.warn("Document picker failed", error);
            showToast(t("add.pickerFailed"), "error");
        },
    });
    return () => mutate();
}

import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FileImport } from "@/components/add/FileImport";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import { getPickedFile } from "@/storage/picked-file-storage";

/** Adds the file that was registered under `fileKey`. Leaving the screen cancels that and deletes the picker's copy. */
export default function AddScreen(): ReactNode {
    const { t } = useTranslation();
    const { fileKey = "" } = useLocalSearchParams<{ fileKey?: string }>();
    const { filePicker } = useServices();
    const { store } = useSession();
    const maxSizeBytes = useMaxFileSizeBytes();
    const file = getPickedFile(fileKey);
    const uri = file?.uri;
    useEffect(() => (uri ? () => void filePicker.releaseFile(uri) : undefined), [filePicker, uri]);

    if (!file) {
        return <Redirect href="/" />;
    }
    return (
        <Screen>
            <ScreenHeader title={t("add.title")} subtitle={file.name ?? undefined} />
            {/* Signing in or upgrading from this screen starts the import again under the new limit. */}
            <FileImport key={`${fileKey}/${store.ownerId}/${maxSizeBytes}`} file={file} />
        </Screen>
    );
}

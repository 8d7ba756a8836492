import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FileImport } from "@/components/add/FileImport";
import { TextAction } from "@/components/controls/TextAction";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import type { DocumentRecord } from "@/models/document";
import type { PickedFile } from "@/models/picked-file";
import { goBack } from "@/utils/navigation";

/** Imports `files` one after the other. A single file opens as a Document; several end in the Library. */
export function ImportQueue({ files }: { files: PickedFile[] }): ReactNode {
    const { t } = useTranslation();
    const { filePicker } = useServices();
    const { store } = useSession();
    const maxSizeBytes = useMaxFileSizeBytes();
    const [fileIndex, setFileIndex] = useState(0);
    useEffect(() => () => files.forEach(({ uri }) => void filePicker.releaseFile(uri)), [filePicker, files]);

    const file = files[fileIndex];
    const isBatch = files.length > 1;

    function startNextFile(): void {
        if (fileIndex + 1 < files.length) {
            setFileIndex(fileIndex + 1);
        } else {
            goBack();
        }
    }

    function openDocument({ id }: DocumentRecord): void {
        router.replace({ pathname: "/documents/[id]", params: { id } });
    }

    return (
        file && (
            <>
                <ScreenHeader
                    title={
                        isBatch ? t("add.batchTitle", { position: fileIndex + 1, total: files.length }) : t("add.title")
                    }
                    subtitle={file.name ?? undefined}
                >
                    {isBatch && (
                        <View className="pr-3">
                            <TextAction label={t("add.skipFile")} onPress={startNextFile} />
                        </View>
                    )}
                </ScreenHeader>
                {/* Signing in or upgrading from this screen starts the import again under the new limit. */}
                <FileImport
                    key={`${fileIndex}/${store.ownerId}/${maxSizeBytes}`}
                    file={file}
                    onAdded={isBatch ? startNextFile : openDocument}
                    onSkip={isBatch ? startNextFile : undefined}
                />
            </>
        )
    );
}

import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ImportQueue } from "@/components/add/ImportQueue";
import { Screen } from "@/components/ui/Screen";
import { getPickedFiles } from "@/storage/picked-file-storage";

/** Adds the files registered under `fileKey`. Leaving the screen cancels that and deletes the picker's copies. */
export default function AddScreen(): ReactNode {
    const { fileKey = "" } = useLocalSearchParams<{ fileKey?: string }>();
    const files = getPickedFiles(fileKey);
    if (!files) {
        return <Redirect href="/" />;
    }
    return (
        <Screen>
            <ImportQueue key={fileKey} files={files} />
        </Screen>
    );
}

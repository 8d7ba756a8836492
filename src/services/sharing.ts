import * as FileSystem from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { guardWrite } from "@/models/errors";

export interface SharedFile {
    uri: string;
    /** The name that the receiving app sees. */
    fileName: string;
    mimeType: string;
}

export interface Sharing {
    shareFile(file: SharedFile): Promise<void>;
    shareText(text: string): Promise<void>;
    /** Deletes the copy that `shareFile` left for the receiving app. */
    clearSharedFiles(): Promise<void>;
}

function getSharedDirectoryUri(): string {
    return `${FileSystem.cacheDirectory}shared/`;
}

function clearSharedFiles(): Promise<void> {
    return FileSystem.deleteAsync(getSharedDirectoryUri(), { idempotent: true });
}

// The copy outlives the call, because on Android the receiving app reads it after the share sheet has closed.
async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
    const sharedUri = getSharedDirectoryUri() + encodeURIComponent(fileName);
    await guardWrite(async () => {
        await clearSharedFiles();
        await FileSystem.makeDirectoryAsync(getSharedDirectoryUri());
        await FileSystem.copyAsync({ from: uri, to: sharedUri });
    });
    await shareAsync(sharedUri, { mimeType, dialogTitle: fileName });
}

/** Opens the system share sheet. */
export const deviceSharing: Sharing = {
    shareFile,
    shareText: async (text) => {
        await Share.share({ message: text });
    },
    clearSharedFiles,
};

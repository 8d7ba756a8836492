import { getDocumentAsync } from "expo-document-picker";
import * as FileSystem from "expo-file-system/legacy";

import { ORIGINAL_FORMATS } from "@/models/document";
import type { PickedFile } from "@/models/picked-file";

/** Files outside the app's store. */
export interface FilePicker {
    /** Opens the system picker for PDF, DOC, DOCX and TXT. Resolves to no files if the user cancels. */
    pickDocuments(): Promise<PickedFile[]>;
    /** Rejects if the file at `uri` cannot be read. */
    getSizeBytes(uri: string): Promise<number>;
    /** Deletes the copy that a picker, the camera or "Open with" made for the app. Never rejects. */
    releaseFile(uri: string): Promise<void>;
}

const MIME_TYPES = [...new Set(Object.values(ORIGINAL_FORMATS).map((format) => format.mimeType))];

async function pickDocuments(): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, multiple: true, copyToCacheDirectory: true });
    return assets?.map(({ uri, name }) => ({ uri, name })) ?? [];
}

async function getSizeBytes(uri: string): Promise<number> {
    const info = await FileSystem.getInfoAsync(uri);
    if (!info.exists || info.isDirectory) {
        throw new Error(`Not a readable file: uri=${uri}`);
    }
    return info.size;
}

async function releaseFile(uri: string): Promise<void> {
    // A content URI is the user's own file in another app, not a copy.
    if (!uri.startsWith("file:")) {
        return;
    }
    await FileSystem.deleteAsync(uri, { idempotent: true }).catch((error: unknown) => {
        console.warn("Picked file was not deleted", error);
    });
}

/** Uses the system document picker. */
export const deviceFilePicker: FilePicker = { pickDocuments, getSizeBytes, releaseFile };

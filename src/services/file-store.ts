import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import * as FileSystem from "expo-file-system/legacy";

import { guardWrite, NetworkError } from "@/models/errors";
import type { ByteSource } from "@/services/extractor/extractor";

/** Private files. Paths are relative, because the iOS app container moves on every update. Writes are atomic. */
export interface FileStore {
    exists(path: string): Promise<boolean>;
    readText(path: string): Promise<string>;
    open(path: string): Promise<ByteSource>;
    /** Returns a URI that `Image` and the share sheet can read. */
    getUri(path: string): Promise<string>;
    writeText(path: string, text: string): Promise<void>;
    writeBytes(path: string, bytes: Uint8Array): Promise<void>;
    writeBase64(path: string, base64: string): Promise<void>;
    /** Copies the file at `uri`, which is outside the store, to `path`. */
    importFile(uri: string, path: string): Promise<void>;
    /** Moves a file or a directory. */
    move(sourcePath: string, targetPath: string): Promise<void>;
    /** Removes a file or a directory; a missing one is not an error. */
    remove(path: string): Promise<void>;
    /** Sends the file as the body of a PUT request. */
    upload(path: string, url: string, headers: Record<string, string>): Promise<{ status: number; body: string }>;
}

// plugins/with-backup-exclusion.js names this directory too.
const ROOT_DIRECTORY = "clearleaf";

function resolveUri(path: string): string {
    return `${FileSystem.documentDirectory}${ROOT_DIRECTORY}/${path}`;
}

async function moveToPath(sourceUri: string, path: string): Promise<void> {
    const targetUri = resolveUri(path);
    await FileSystem.makeDirectoryAsync(targetUri.slice(0, targetUri.lastIndexOf("/")), { intermediates: true });
    await FileSystem.moveAsync({ from: sourceUri, to: targetUri });
}

function writeAtomically(path: string, write: (temporaryUri: string) => Promise<void>): Promise<void> {
    const temporaryUri = `${FileSystem.cacheDirectory}${randomUUID()}`;
    return guardWrite(async () => {
        try {
            await write(temporaryUri);
            await moveToPath(temporaryUri, path);
        } finally {
            await FileSystem.deleteAsync(temporaryUri, { idempotent: true });
        }
    });
}

async function openFile(path: string): Promise<ByteSource> {
    const uri = resolveUri(path);
    const info = await FileSystem.getInfoAsync(uri);
    if (!info.exists) {
        throw new Error(`File not found: path=${path}`);
    }
    return {
        sizeBytes: info.size,
        readBase64: (position, length) => FileSystem.readAsStringAsync(uri, { encoding: "base64", position, length }),
    };
}

async function uploadFile(path: string, url: string, headers: Record<string, string>): ReturnType<FileStore["upload"]> {
    try {
        return await FileSystem.uploadAsync(url, resolveUri(path), {
            httpMethod: "PUT",
            headers,
            // A background session waits for the network indefinitely, which would stall the upload queue.
            sessionType: FileSystem.FileSystemSessionType.FOREGROUND,
        });
    } catch (error) {
        throw new NetworkError(`No response: PUT ${url}`, { cause: error });
    }
}

/** Keeps files in the app's document directory. */
export const deviceFileStore: FileStore = {
    exists: async (path) => (await FileSystem.getInfoAsync(resolveUri(path))).exists,
    readText: (path) => FileSystem.readAsStringAsync(resolveUri(path)),
    open: openFile,
    getUri: async (path) => resolveUri(path),
    writeText: (path, text) => writeAtomically(path, (uri) => FileSystem.writeAsStringAsync(uri, text)),
    writeBytes: (path, bytes) => writeAtomically(path, async (uri) => new File(uri).write(bytes)),
    writeBase64: (path, base64) =>
        writeAtomically(path, (uri) => FileSystem.writeAsStringAsync(uri, base64, { encoding: "base64" })),
    importFile: (sourceUri, path) => writeAtomically(path, (uri) => FileSystem.copyAsync({ from: sourceUri, to: uri })),
    move: (sourcePath, targetPath) => guardWrite(() => moveToPath(resolveUri(sourcePath), targetPath)),
    remove: (path) => FileSystem.deleteAsync(resolveUri(path), { idempotent: true }),
    upload: uploadFile,
};

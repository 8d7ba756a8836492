import { randomUUID } from "expo-crypto";

import type { PickedFile } from "@/models/picked-file";

// Any link can set a route's parameters, so the Add route takes a key to this map and never a URI.
const filesByKey = new Map<string, PickedFile[]>();

/** Keeps `files` in memory for the Add screen and returns their key. */
export function registerPickedFiles(files: PickedFile[]): string {
    const key = randomUUID();
    filesByKey.set(key, files);
    return key;
}

/** Returns the files that were registered under `key` since the app started. */
export function getPickedFiles(key: string): PickedFile[] | undefined {
    return filesByKey.get(key);
}

const incomingFileListeners = new Set<() => void>();
let incomingFile: PickedFile | null = null;

/** Holds a file from another app until the main screens can add it; null clears it. */
export function setIncomingFile(file: PickedFile | null): void {
    incomingFile = file;
    incomingFileListeners.forEach((listener) => listener());
}

/** Returns the file from another app that is waiting to be added. */
export function getIncomingFile(): PickedFile | null {
    return incomingFile;
}

/** Calls `listener` when the incoming file changes; returns the unsubscribe function. */
export function subscribeToIncomingFile(listener: () => void): () => void {
    incomingFileListeners.add(listener);
    return () => incomingFileListeners.delete(listener);
}

import { createStore, delMany, get, keys, set } from "idb-keyval";

import { guardWrite, NetworkError } from "@/models/errors";
import type { FileStore } from "@/services/file-store";

const database = createStore("clearleaf", "files");

async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, database);
    if (!blob) {
        throw new Error(`File not found: path=${path}`);
    }
    return blob;
}

function writeBlob(path: string, blob: Blob): Promise<void> {
    return guardWrite(() => set(path, blob, database));
}

/** Returns `path` itself if it is a file, or the files beneath it if it is a directory. */
async function listFiles(path: string): Promise<string[]> {
    return (await keys<string>(database)).filter((key) => key === path || key.startsWith(`${path}/`));
}

function encodeBase64(blob: Blob): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result).split(",")[1] ?? "");
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
}

async function importFile(uri: string, path: string): Promise<void> {
    await writeBlob(path, await (await fetch(uri)).blob());
}

/** Keeps files in IndexedDB, keyed by path. */
export const browserFileStore: FileStore = {
    exists: async (path) => (await get(path, database)) !== undefined || (await listFiles(path)).length > 0,
    readText: async (path) => (await readBlob(path)).text(),
    async open(path) {
        const blob = await readBlob(path);
        return {
            sizeBytes: blob.size,
            readBase64: (position, length) => encodeBase64(blob.slice(position, position + length)),
        };
    },
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    writeBase64: (path, base64) => importFile(`data:application/octet-stream;base64,${base64}`, path),
    importFile,
    async move(sourcePath, targetPath) {
        const paths = await listFiles(sourcePath);
        for (const path of paths) {
            await writeBlob(targetPath + path.slice(sourcePath.length), await readBlob(path));
        }
        await delMany(paths, database);
    },
    remove: async (path) => delMany(await listFiles(path), database),
    async upload(path, url, headers) {
        const body = await readBlob(path);
        const response = await fetch(url, { method: "PUT", headers, body }).catch((error: unknown) => {
            throw new NetworkError(`No response: PUT ${url}`, { cause: error });
        });
        return { status: response.status, body: await response.text() };
    },
};

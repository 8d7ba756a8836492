import { inflateSync } from "fflate";

/** Decodes standard base64 to bytes. */
export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
    const binary = atob(base64);
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) {
        bytes[index] = binary.charCodeAt(index);
    }
    return bytes;
}

/** Returns the bytes of the file that the build compressed and embedded in the page under `path`. */
export function readResource(path: string): Uint8Array<ArrayBuffer> {
    const base64 = document.getElementById(path)?.textContent;
    if (!base64) {
        throw new Error(`Embedded resource not found: path=${path}`);
    }
    return inflateSync(decodeBase64(base64));
}

const workerUrlByPath = new Map<string, string>();

/** Starts the embedded script `path` as a classic worker, which, unlike a module worker, may start from file://. */
export function startWorker(path: string): Worker {
    const url =
        workerUrlByPath.get(path) ?? URL.createObjectURL(new Blob([readResource(path)], { type: "text/javascript" }));
    workerUrlByPath.set(path, url);
    return new Worker(url);
}

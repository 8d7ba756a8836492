import { NetworkError, StorageError } from "@/models/errors";

/** A FileStore in memory. `externalFiles` holds what `importFile` can read; `isFull` makes writes fail. */
export function createMemoryFileStore() {
    const buffersByPath = new Map<string, Buffer>();
    const listFiles = (path) => [...buffersByPath.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

    function read(path) {
        const buffer = buffersByPath.get(path);
        if (!buffer) {
            throw new Error(`File not found: path=${path}`);
        }
        return buffer;
    }

    async function write(path, buffer) {
        if (fileStore.isFull) {
            throw new StorageError(`No space left: path=${path}`);
        }
        buffersByPath.set(path, buffer);
    }

    const fileStore = {
        isFull: false,
        externalFiles: new Map<string, Buffer>(),
        listPaths: () => [...buffersByPath.keys()],
        exists: async (path) => listFiles(path).length > 0,
        readText: async (path) => read(path).toString(),
        open: async (path) => ({
            sizeBytes: read(path).length,
            readBase64: async (position, length) => read(path).toString("base64", position, position + length),
        }),
        getUri: async (path) => `memory://${path}`,
        writeText: (path, text) => write(path, Buffer.from(text)),
        writeBytes: (path, bytes) => write(path, Buffer.from(bytes)),
        writeBase64: (path, base64) => write(path, Buffer.from(base64, "base64")),
        importFile: (uri, path) => write(path, fileStore.externalFiles.get(uri)),
        async move(sourcePath, targetPath) {
            for (const path of listFiles(sourcePath)) {
                buffersByPath.set(targetPath + path.slice(sourcePath.length), read(path));
                buffersByPath.delete(path);
            }
        },
        remove: async (path) => listFiles(path).forEach((key) => buffersByPath.delete(key)),
        async upload(path, url, headers) {
            const response = await fetch(new Request(url, { method: "PUT", headers, body: read(path) })).catch(
                (error) => {
                    throw new NetworkError(`No response: PUT ${url}`, { cause: error });
                },
            );
            return { status: response.status, body: await response.text() };
        },
    };
    return fileStore;
}

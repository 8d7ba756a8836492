import { deserializeError, ExtractionError } from "../errors";
import type { ParsedDocument } from "../sections";
import type { ParserMessage, ParserRequest } from "./parser-worker";
import { readResource, startWorker } from "./resources";

/** Parses a Word or text file in a worker of its own, whose termination returns all the memory that it used. */
export async function parseInWorker(
    format: ParserRequest["format"],
    bytes: Uint8Array<ArrayBuffer>,
    onProgress: (fraction: number) => void,
): Promise<ParsedDocument> {
    const request: ParserRequest =
        format === "doc" || format === "rtf"
            ? { format, bytes, anydocWasm: readResource("anydoc.wasm") }
            : { format, bytes };
    const worker = startWorker("parser-worker.js");
    try {
        return await new Promise((resolve, reject) => {
            worker.onerror = (event) => reject(new ExtractionError("internal_error", event.message));
            worker.onmessage = ({ data: message }: MessageEvent<ParserMessage>) => {
                switch (message.type) {
                    case "progress":
                        return onProgress(message.fraction);
                    case "result":
                        return resolve(message.document);
                    case "error":
                        return reject(deserializeError(message.error));
                }
            };
            worker.postMessage(request, [bytes.buffer]);
        });
    } finally {
        worker.terminate();
    }
}

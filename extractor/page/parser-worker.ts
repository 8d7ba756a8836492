import { initSync } from "@firecrawl/anydoc-wasm";
import { type SerializedError, serializeError } from "../errors";
import type { ParsedDocument } from "../sections";
import { readText } from "../text/read-text";
import { readDoc } from "../word/doc/read-doc";
import { readDocx } from "../word/docx/read-docx";

export type ParserRequest =
    | { format: "docx" | "txt"; bytes: Uint8Array }
    | { format: "doc" | "rtf"; bytes: Uint8Array; anydocWasm: Uint8Array<ArrayBuffer> };

export type ParserMessage =
    | { type: "progress"; fraction: number }
    | { type: "result"; document: ParsedDocument }
    | { type: "error"; error: SerializedError };

function postToPage(message: ParserMessage): void {
    self.postMessage(message);
}

async function parseFile(request: ParserRequest): Promise<ParsedDocument> {
    switch (request.format) {
        case "txt":
            return readText(request.bytes);
        case "docx":
            return readDocx(request.bytes, (fraction) => postToPage({ type: "progress", fraction }));
        case "doc":
        case "rtf":
            initSync({ module: request.anydocWasm });
            return readDoc(request.bytes, request.format);
    }
}

self.addEventListener("message", async (event: MessageEvent<ParserRequest>) => {
    try {
        postToPage({ type: "result", document: await parseFile(event.data) });
    } catch (error) {
        postToPage({ type: "error", error: serializeError(error, "malformed_file") });
    }
});

import { type ConvertErrorCode, type Document, toDocument } from "@firecrawl/anydoc-wasm";
import { ExtractionError, toExtractionError } from "../../errors";
import { createDocument } from "../../flow/create-document";
import type { ParsedDocument } from "../../sections";
import { AnydocConverter } from "./anydoc-converter";
import { OLE_SECTOR_SIZE, prepareDoc } from "./prepare-doc";
import { prepareRtf } from "./prepare-rtf";

/** Reads a Word 97-2003 or RTF file. anydoc's WebAssembly module must be initialized. */
export function readDoc(bytes: Uint8Array, format: "doc" | "rtf"): ParsedDocument {
    try {
        const prepared = format === "doc" ? prepareDoc(bytes) : prepareRtf(bytes);
        const document = parseFile(prepared.bytes, format);
        const converter = new AnydocConverter(document.notes, prepared.headingLevels);
        return createDocument({
            sourceType: "doc",
            blocks: converter.convertBlocks(document.blocks),
            endnotes: converter.notes.endnotes,
            declaredPageCount: prepared.declaredPageCount,
        });
    } catch (cause) {
        const error = toExtractionError(cause, "malformed_file");
        const isTruncated = format === "doc" && bytes.length % OLE_SECTOR_SIZE !== 0;
        if (isTruncated && (error.reason === "malformed_file" || error.reason === "unknown_format")) {
            throw new ExtractionError("truncated_file", error.message);
        }
        throw error;
    }
}

function parseFile(bytes: Uint8Array, format: "doc" | "rtf"): Document {
    try {
        return toDocument(bytes, format);
    } catch (error) {
        const { code } = error as { code?: ConvertErrorCode };
        throw toExtractionError(error, code === "resourceLimit" ? "unpacked_size" : "malformed_file");
    }
}

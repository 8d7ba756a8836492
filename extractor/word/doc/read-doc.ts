import { type ConvertErrorCode, type Document, formatFromBytes, toDocument } from "@firecrawl/anydoc-wasm";
import { ExtractionError } from "../../errors";
import { createDocument } from "../../flow/create-document";
import type { ParsedDocument } from "../../sections";
import { AnydocConverter } from "./anydoc-converter";

/** The name, in UTF-16, of the OLE stream that holds a password-protected DOCX. */
const ENCRYPTED_PACKAGE_NAME = [..."EncryptedPackage"].join("\0");
/** The class names that Word 6 and Word 95 write. */
const WORD_95_CLASS_NAME = /Word\.Document\.[67]|MSWordDoc\0/;
const OLE_SECTOR_SIZE = 512;

/** Reads a Word 97-2003 or RTF file. anydoc's WebAssembly module must be initialized. */
export function readDoc(bytes: Uint8Array): ParsedDocument {
    const document = parseFile(bytes);
    const converter = new AnydocConverter(document.notes);
    const blocks = converter.convertBlocks(document.blocks);
    return createDocument({ sourceType: "doc", blocks, endnotes: converter.notes.endnotes });
}

function parseFile(bytes: Uint8Array): Document {
    const format = formatFromBytes(bytes);
    if (format !== undefined && format !== "doc" && format !== "rtf") {
        throw new ExtractionError("unknown_format", `The OLE file has format=${format}`);
    }
    try {
        return toDocument(bytes, format);
    } catch (error) {
        throw convertError(error as Error & { code?: ConvertErrorCode }, bytes, format === "rtf");
    }
}

function convertError(error: Error & { code?: ConvertErrorCode }, bytes: Uint8Array, isRtf: boolean): ExtractionError {
    const content = new TextDecoder("latin1").decode(bytes);
    if (error.code === "encrypted" || content.includes(ENCRYPTED_PACKAGE_NAME)) {
        return new ExtractionError("encrypted_word_file", error.message);
    }
    if (error.code === "resourceLimit") {
        return new ExtractionError("unpacked_size", error.message);
    }
    if (!isRtf && bytes.length % OLE_SECTOR_SIZE !== 0) {
        return new ExtractionError("truncated_file", error.message);
    }
    if (error.message.includes("FIB magic") && WORD_95_CLASS_NAME.test(content)) {
        return new ExtractionError("word_95", error.message);
    }
    return new ExtractionError("malformed_file", error.message);
}

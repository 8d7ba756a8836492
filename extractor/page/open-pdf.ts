import {
    getDocument,
    PasswordResponses,
    type PDFDocumentProxy,
    PDFWorker,
    VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { ExtractionError } from "../errors";
import { readResource, startWorker } from "./resources";

const TRAILER_LENGTH = 1024;

class CMapReaderFactory {
    async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
        return { cMapData: readResource(`cmaps/${name}.bcmap`), isCompressed: true };
    }
}

class StandardFontDataFactory {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return readResource(`standard_fonts/${filename}`);
    }
}

class WasmFactory {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return readResource(`wasm/${filename}`);
    }
}

let worker: PDFWorker | undefined;

/** Opens a PDF with the page's embedded resources; `bytes` is transferred to the pdf.js worker and becomes empty. */
export async function openPdf(bytes: Uint8Array, password?: string): Promise<PDFDocumentProxy> {
    const isTruncated = !new TextDecoder("latin1").decode(bytes.subarray(-TRAILER_LENGTH)).includes("%%EOF");
    worker ??= PDFWorker.create({ port: startWorker("pdf-worker.js"), verbosity: VerbosityLevel.ERRORS });
    const loadingTask = getDocument({
        data: bytes,
        password,
        worker,
        isEvalSupported: false,
        useWorkerFetch: false,
        useSystemFonts: false,
        verbosity: VerbosityLevel.ERRORS,
        CMapReaderFactory,
        StandardFontDataFactory,
        WasmFactory,
    });
    try {
        return await loadingTask.promise;
    } catch (error) {
        await loadingTask.destroy();
        throw convertOpenError(error as Error & { code?: number }, isTruncated);
    }
}

function convertOpenError(error: Error & { code?: number }, isTruncated: boolean): ExtractionError {
    if (error.name !== "PasswordException") {
        return new ExtractionError(isTruncated ? "truncated_file" : "malformed_file", error.message);
    }
    const isWrongPassword = error.code === PasswordResponses.INCORRECT_PASSWORD;
    return new ExtractionError(isWrongPassword ? "wrong_password" : "password_required", error.message);
}

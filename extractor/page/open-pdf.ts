import {
    getDocument,
    PasswordResponses,
    type PDFDocumentProxy,
    PDFWorker,
    VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { ExtractionError } from "../errors";
import { readResource, startWorker } from "./resources";

/** Allows for what some servers and mail programs append to a PDF. */
const TAIL_SIZE_BYTES = 256 * 1024;
/** pdf.js decodes every image of a page whose ruling lines are read. Bitmap glyphs stay below this size. */
const MAX_READ_IMAGE_PIXEL_COUNT = 250_000;
const LARGE_PDF_SIZE_BYTES = 5 * 1024 * 1024;
const LARGE_PDF_PAGE_COUNT = 200;

/** A PDF that is opened for reading omits its large images. */
export type PdfPurpose = "reading" | "rendering";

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

let workerThread: Worker | undefined;

/** Opens a PDF with the page's embedded resources; `bytes` is transferred to the pdf.js worker and becomes empty. */
export async function openPdf(bytes: Uint8Array, purpose: PdfPurpose, password?: string): Promise<PDFDocumentProxy> {
    if (isTruncated(bytes)) {
        throw new ExtractionError("truncated_file", "The PDF has no trailer after its last object");
    }
    workerThread ??= startWorker("pdf-worker.js");
    const loadingTask = getDocument({
        data: bytes,
        password,
        worker: PDFWorker.create({ port: workerThread, verbosity: VerbosityLevel.ERRORS }),
        maxImageSize: purpose === "reading" ? MAX_READ_IMAGE_PIXEL_COUNT : -1,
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
        throw convertOpenError(error as Error & { code?: number });
    }
}

/** Closes `pdf`. After a large one it also ends the worker, which returns its memory without waiting for a collection. */
export async function closePdf(pdf: PDFDocumentProxy): Promise<void> {
    const { length: sizeBytes } = await pdf.getDownloadInfo();
    await pdf.destroy();
    if (sizeBytes >= LARGE_PDF_SIZE_BYTES || pdf.numPages >= LARGE_PDF_PAGE_COUNT) {
        workerThread?.terminate();
        workerThread = undefined;
    }
}

/** pdf.js opens some files that are cut off, and gives the missing pages as blank ones. */
function isTruncated(bytes: Uint8Array): boolean {
    const end = bytes.findLastIndex((byte) => byte !== 0) + 1;
    const tail = new TextDecoder("latin1").decode(bytes.subarray(Math.max(0, end - TAIL_SIZE_BYTES), end));
    const trailerIndex = Math.max(...["trailer", "startxref", "%%EOF"].map((keyword) => tail.lastIndexOf(keyword)));
    return trailerIndex <= tail.lastIndexOf("endobj");
}

function convertOpenError(error: Error & { code?: number }): ExtractionError {
    if (error.name !== "PasswordException") {
        return new ExtractionError("malformed_file", error.message);
    }
    const isWrongPassword = error.code === PasswordResponses.INCORRECT_PASSWORD;
    return new ExtractionError(isWrongPassword ? "wrong_password" : "password_required", error.message);
}

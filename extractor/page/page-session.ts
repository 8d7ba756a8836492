import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { completeDocument } from "../document/complete-document";
import { detectFormat } from "../document/detect-format";
import { toExtractionError } from "../errors";
import { analyzeLayout } from "../layout/analyze-layout";
import { convertRecognizedPage } from "../layout/recognized-page";
import { assertWithinLimit } from "../limits";
import { readPdfPages } from "../pdf/read-pdf-pages";
import type { PageMethods, PageParams, PageResult, ReadingProgress, RenderedPage } from "../protocol";
import type { ExtractedDocument, ParsedDocument } from "../sections";
import { createScanPdf } from "./create-scan-pdf";
import { closePdf, openPdf, type PdfPurpose } from "./open-pdf";
import { parseInWorker } from "./parse-in-worker";
import { renderPdfPage } from "./render-pdf-page";
import { decodeBase64 } from "./resources";

interface CurrentFile {
    bytes: Uint8Array<ArrayBuffer>;
    openedPdf?: { pdf: PDFDocumentProxy; purpose: PdfPurpose; password?: string };
    /** What `readDocument` read from a PDF. */
    pdfContent?: Awaited<ReturnType<typeof readPdfPages>>;
    /** What `readDocument` read from a Word or text file. */
    parsedDocument?: ParsedDocument;
}

/** Implements the host's calls, and holds the current file between them. */
export class PageSession implements PageMethods {
    private file: CurrentFile = { bytes: new Uint8Array() };

    constructor(private readonly onProgress: (progress: ReadingProgress) => void) {}

    async createFile({ sizeBytes }: PageParams<"createFile">): Promise<void> {
        await this.releaseFile();
        this.file = { bytes: new Uint8Array(sizeBytes) };
    }

    async writeFile({ position, base64 }: PageParams<"writeFile">): Promise<void> {
        this.file.bytes.set(decodeBase64(base64), position);
    }

    async readDocument({ password }: PageParams<"readDocument">): Promise<PageResult<"readDocument">> {
        const format = detectFormat(this.file.bytes);
        if (format !== "pdf") {
            this.file.parsedDocument = await parseInWorker(format, this.file.bytes, (fraction) =>
                this.onProgress({ fraction }),
            );
            return { pageNumbersToRecognize: [] };
        }
        const pdf = await this.getPdf("reading", password);
        assertWithinLimit("page_count", pdf.numPages);
        try {
            this.file.pdfContent = await readPdfPages(pdf, (completedCount) =>
                this.onProgress({ fraction: completedCount / pdf.numPages, pageCount: pdf.numPages }),
            );
        } catch (error) {
            throw toExtractionError(error, "malformed_file");
        }
        return { pageNumbersToRecognize: this.file.pdfContent.pageNumbersToRecognize };
    }

    async renderPage({ pageNumber, width, password }: PageParams<"renderPage">): Promise<RenderedPage> {
        const pdf = await this.getPdf("rendering", password);
        try {
            return { ...(await renderPdfPage(pdf, pageNumber, width)), pageCount: pdf.numPages };
        } catch (error) {
            throw toExtractionError(error, "malformed_file");
        }
    }

    async setRecognizedPage({ pageNumber, page }: PageParams<"setRecognizedPage">): Promise<void> {
        const content = this.getPdfContent();
        content.pages[pageNumber - 1] = convertRecognizedPage(page, pageNumber);
        content.pageNumbersToRecognize = content.pageNumbersToRecognize.filter((other) => other !== pageNumber);
    }

    async finishDocument(): Promise<ExtractedDocument> {
        const { parsedDocument } = this.file;
        if (parsedDocument) {
            await this.releaseFile();
            return completeDocument(parsedDocument, []);
        }
        const { pages, pageNumbersToRecognize } = this.getPdfContent();
        await this.releaseFile();
        const sections = analyzeLayout(pages);
        return completeDocument({ sourceType: "pdf", pageCount: pages.length, sections }, pageNumbersToRecognize);
    }

    async extractScan({ pages }: PageParams<"extractScan">): Promise<ExtractedDocument> {
        const sections = analyzeLayout(pages.map((page, index) => convertRecognizedPage(page, index + 1)));
        const unreadablePages = pages.flatMap((page, index) => (page.lines.length === 0 ? [index + 1] : []));
        return completeDocument({ sourceType: "scan", pageCount: pages.length, sections }, unreadablePages);
    }

    async createScanPdf({ imageSizesBytes }: PageParams<"createScanPdf">): Promise<string> {
        let position = 0;
        const jpegs = imageSizesBytes.map((sizeBytes) => {
            position += sizeBytes;
            return this.file.bytes.slice(position - sizeBytes, position);
        });
        await this.releaseFile();
        try {
            return await createScanPdf(jpegs);
        } catch (error) {
            throw toExtractionError(error, "malformed_file");
        }
    }

    /** Opens the current file, or opens it again if it is open for the other purpose. */
    private async getPdf(purpose: PdfPurpose, password = this.file.openedPdf?.password): Promise<PDFDocumentProxy> {
        const { openedPdf } = this.file;
        if (openedPdf?.purpose === purpose) {
            return openedPdf.pdf;
        }
        const bytes = openedPdf ? await openedPdf.pdf.getData() : this.file.bytes;
        await this.closeOpenedPdf();
        const pdf = await openPdf(bytes, purpose, password);
        this.file.openedPdf = { pdf, purpose, password };
        return pdf;
    }

    private async closeOpenedPdf(): Promise<void> {
        const { openedPdf } = this.file;
        this.file.openedPdf = undefined;
        if (openedPdf) {
            await closePdf(openedPdf.pdf);
        }
    }

    private async releaseFile(): Promise<void> {
        await this.closeOpenedPdf();
        this.file = { bytes: new Uint8Array() };
    }

    private getPdfContent(): NonNullable<CurrentFile["pdfContent"]> {
        if (!this.file.pdfContent) {
            throw new Error("readDocument has not read a PDF");
        }
        return this.file.pdfContent;
    }
}

import { ExtractionError, toExtractionError } from "../../../extractor/errors";
import { assertWithinLimit } from "../../../extractor/limits";
import type {
    ByteSource,
    ExtractedDocument,
    ExtractFileOptions,
    Extractor,
    RecognizedPage,
    RenderedPage,
    RenderPageOptions,
} from "./extractor";
import type { OpenPage, PageConnection } from "./page-connection";
import { PageQueue } from "./page-queue";

/** One MiB as base64. */
export const CHUNK_SIZE_BYTES = 768 * 1024;

/** The Extractor for any transport that can load the extractor page and exchange strings with it. */
export class ExtractorClient implements Extractor {
    private readonly queue: PageQueue;
    /** The PDF that the page has open for `renderPage`. */
    private renderedPdf?: { connection: PageConnection; source: ByteSource };

    constructor(openPage: OpenPage) {
        this.queue = new PageQueue(openPage);
    }

    async extractFile(source: ByteSource, options: ExtractFileOptions): Promise<ExtractedDocument> {
        const { fileName, password, signal, onProgress } = options;
        const extract = async (connection: PageConnection): Promise<ExtractedDocument> => {
            await this.sendFile(connection, [source], (fraction) => onProgress?.({ stage: "loading", fraction }));
            onProgress?.({ stage: "reading", fraction: 0 });
            const { pageNumbersToRecognize } = await connection.call("readDocument", { password }, (progress) =>
                onProgress?.({ stage: "reading", ...progress }),
            );
            await recognizePages(connection, pageNumbersToRecognize, options);
            return connection.call("finishDocument", {});
        };
        try {
            assertWithinLimit("file_size", source.sizeBytes);
            return await this.queue.run(extract, { signal, isInterruptible: true });
        } catch (cause) {
            const { reason, message, document } = toExtractionError(cause, "internal_error");
            throw new ExtractionError(reason, `${fileName}: ${message}`, document);
        }
    }

    extractScan(pages: RecognizedPage[], { signal }: { signal?: AbortSignal } = {}): Promise<ExtractedDocument> {
        return this.queue.run((connection) => connection.call("extractScan", { pages }), {
            signal,
            isInterruptible: true,
        });
    }

    createScanPdf(jpegSources: ByteSource[], { signal }: { signal?: AbortSignal } = {}): Promise<string> {
        const createPdf = async (connection: PageConnection): Promise<string> => {
            await this.sendFile(connection, jpegSources);
            return connection.call("createScanPdf", { imageSizesBytes: jpegSources.map((jpeg) => jpeg.sizeBytes) });
        };
        return this.queue.run(createPdf, { signal, isInterruptible: true });
    }

    renderPage(source: ByteSource, pageNumber: number, options: RenderPageOptions): Promise<RenderedPage> {
        const { width, password, signal } = options;
        const render = async (connection: PageConnection): Promise<RenderedPage> => {
            if (this.renderedPdf?.connection !== connection || this.renderedPdf.source !== source) {
                await this.sendFile(connection, [source]);
            }
            // A failed attempt to open the PDF consumes its bytes, so only a success is remembered.
            this.renderedPdf = undefined;
            const page = await connection.call("renderPage", { pageNumber, width, password });
            this.renderedPdf = { connection, source };
            return page;
        };
        return this.queue.run(render, { signal, isInterruptible: false });
    }

    /** Unloads the page now rather than after the idle timeout. */
    close(): void {
        this.queue.unloadPage();
    }

    /** Makes the concatenation of `sources` the page's current file; each chunk is acknowledged before the next. */
    private async sendFile(
        connection: PageConnection,
        sources: ByteSource[],
        onProgress?: (fraction: number) => void,
    ): Promise<void> {
        const sizeBytes = sources.reduce((sum, source) => sum + source.sizeBytes, 0);
        this.renderedPdf = undefined;
        onProgress?.(0);
        await connection.call("createFile", { sizeBytes });
        let sentBytes = 0;
        for (const source of sources) {
            for (let position = 0; position < source.sizeBytes; position += CHUNK_SIZE_BYTES) {
                const length = Math.min(CHUNK_SIZE_BYTES, source.sizeBytes - position);
                const base64 = await readChunk(source, position, length);
                await connection.call("writeFile", { position: sentBytes, base64 });
                sentBytes += length;
                onProgress?.(sentBytes / sizeBytes);
            }
        }
    }
}

async function readChunk(source: ByteSource, position: number, length: number): Promise<string> {
    let base64: string;
    try {
        base64 = await source.readBase64(position, length);
    } catch (error) {
        throw toExtractionError(error, "read_failed");
    }
    if (base64.length < Math.ceil(length / 3) * 4) {
        throw new ExtractionError("read_failed", `Short read: position=${position}, length=${length}`);
    }
    return base64;
}

async function recognizePages(
    connection: PageConnection,
    pageNumbers: number[],
    { recognizePage, onProgress }: ExtractFileOptions,
): Promise<void> {
    if (!recognizePage) {
        return;
    }
    for (const [index, pageNumber] of pageNumbers.entries()) {
        onProgress?.({ stage: "recognizing", fraction: index / pageNumbers.length });
        const image = await renderIfWellFormed(connection, pageNumber);
        const page = image && (await recognizePage({ image, pageNumber, index, count: pageNumbers.length }));
        if (page === "skip_remaining") {
            return;
        }
        if (page && page.lines.length > 0) {
            await connection.call("setRecognizedPage", { pageNumber, page });
        }
    }
}

/** Returns null for a page that is too damaged to draw, which then stays in `unreadablePages`. */
async function renderIfWellFormed(connection: PageConnection, pageNumber: number): Promise<RenderedPage | null> {
    try {
        return await connection.call("renderPage", { pageNumber });
    } catch (error) {
        if (error instanceof ExtractionError && error.code === "corrupt_file") {
            return null;
        }
        throw error;
    }
}

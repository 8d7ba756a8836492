import type { SerializedError } from "./errors";
import type { RecognizedPage } from "./layout/recognized-page";
import type { ExtractedDocument } from "./sections";

/** A JPEG and its size in pixels. */
export interface PageImage {
    base64: string;
    width: number;
    height: number;
}

export interface RenderedPage extends PageImage {
    /** The number of pages in the PDF. */
    pageCount: number;
}

export interface ReadingProgress {
    /** The completed part, from 0 to 1. */
    fraction: number;
    /** Known in advance only for a PDF. */
    pageCount?: number;
}

/** The methods that the host calls on the page, one at a time. The page holds one current file. */
export interface PageMethods {
    /** Replaces the current file with an empty one of `sizeBytes`, releasing everything read from the previous one. */
    createFile(params: { sizeBytes: number }): Promise<void>;
    writeFile(params: { position: number; base64: string }): Promise<void>;
    /** Parses the current file, reporting progress. */
    readDocument(params: { password?: string }): Promise<{ pageNumbersToRecognize: number[] }>;
    /** Renders a page of the current PDF, `width` pixels wide or else at the resolution for text recognition. */
    renderPage(params: { pageNumber: number; width?: number; password?: string }): Promise<RenderedPage>;
    /** Replaces one of `pageNumbersToRecognize` with its recognized text. */
    setRecognizedPage(params: { pageNumber: number; page: RecognizedPage }): Promise<void>;
    /** Returns the document that `readDocument` parsed, and releases the current file. */
    finishDocument(params: Record<string, never>): Promise<ExtractedDocument>;
    extractScan(params: { pages: RecognizedPage[] }): Promise<ExtractedDocument>;
    /** Returns a base64 PDF of the JPEGs that the current file holds back to back. */
    createScanPdf(params: { imageSizesBytes: number[] }): Promise<string>;
}

export type PageMethod = keyof PageMethods;
export type PageParams<Method extends PageMethod> = Parameters<PageMethods[Method]>[0];
export type PageResult<Method extends PageMethod> = Awaited<ReturnType<PageMethods[Method]>>;

/** A message from the host to the page, sent as JSON. */
export interface PageRequest<Method extends PageMethod = PageMethod> {
    method: Method;
    params: PageParams<Method>;
}

/** A message from the page to the host, sent as JSON. A result's JSON arrives in one or more parts. */
export type PageMessage =
    | { type: "ready" }
    | { type: "progress"; progress: ReadingProgress }
    | { type: "result"; jsonPart: string; isLastPart: boolean }
    | { type: "error"; error: SerializedError };

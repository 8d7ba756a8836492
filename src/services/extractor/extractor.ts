import type { ComponentType } from "react";
import type { RecognizedPage } from "../../../extractor/layout/recognized-page";
import type { PageImage, RenderedPage } from "../../../extractor/protocol";
import type { ExtractedDocument } from "../../../extractor/sections";

export { ExtractionError } from "../../../extractor/errors";
export type { ExtractionErrorCode, ExtractionErrorReason } from "../../../extractor/errors";
export { EXTRACTION_LIMITS } from "../../../extractor/limits";
export type { ExtractedSection } from "../../../extractor/sections";
export type { ExtractedDocument, PageImage, RecognizedPage, RenderedPage };

/** A file that can be read in parts, so that it is never in the app's memory as a whole. */
export interface ByteSource {
    sizeBytes: number;
    /** Returns `length` bytes from `position` as base64; the range is always inside the file. */
    readBase64(position: number, length: number): Promise<string>;
}

export interface ExtractionProgress {
    /** The stages come in this order; only a PDF with pages to recognize has `recognizing`. */
    stage: "loading" | "reading" | "recognizing";
    /** The completed part of the stage, from 0 to 1. */
    fraction: number;
    /** Set while a PDF is in the `reading` stage. */
    pageCount?: number;
}

/** A PDF page that is only an image or has a garbled text layer: number `index`, from 0, of `count` such pages. */
export interface PageToRecognize {
    image: PageImage;
    pageNumber: number;
    index: number;
    count: number;
}

export interface ExtractFileOptions {
    /** Names the file in error messages; the file's signature, not its name, selects the parser. */
    fileName: string;
    /** The user password of a PDF. */
    password?: string;
    signal?: AbortSignal;
    onProgress?(progress: ExtractionProgress): void;
    /** Returns the page's text, null to leave this page unread, or "skip_remaining" to leave all the rest unread. */
    recognizePage?(page: PageToRecognize): Promise<RecognizedPage | null | "skip_remaining">;
}

export interface RenderPageOptions {
    /** The image's width in pixels. */
    width: number;
    password?: string;
    /** Drops the request if it has not started yet. */
    signal?: AbortSignal;
}

/** Offline document extraction. Operations run one at a time, in call order, and reject with an ExtractionError. */
export interface Extractor {
    extractFile(source: ByteSource, options: ExtractFileOptions): Promise<ExtractedDocument>;
    /** Analyzes the layout of recognized pages; a page without lines is reported in `unreadablePages`. */
    extractScan(pages: RecognizedPage[], options?: { signal?: AbortSignal }): Promise<ExtractedDocument>;
    /** Returns a base64 PDF with one page for each JPEG. EXIF orientation is ignored, so the JPEGs must be upright. */
    createScanPdf(jpegSources: ByteSource[], options?: { signal?: AbortSignal }): Promise<string>;
    /** Renders a PDF page as a JPEG; consecutive calls with the same `source` object send the file only once. */
    renderPage(source: ByteSource, pageNumber: number, options: RenderPageOptions): Promise<RenderedPage>;
}

/** An Extractor, and the invisible component that must be mounted once for it to work. */
export interface HostedExtractor {
    extractor: Extractor;
    ExtractorHost: ComponentType;
}

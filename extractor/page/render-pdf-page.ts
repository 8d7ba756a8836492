import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { PageImage } from "../protocol";

/** About 200 dots per inch on A4, which gives body text the glyph height that text recognizers need. */
const RECOGNITION_PIXEL_COUNT = 4_000_000;
/** iOS draws nothing on a canvas of more than 16.7 million pixels. */
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_QUALITY = 0.85;

/** Renders a page as a JPEG that is `width` pixels wide or, without `width`, sized for text recognition. */
export async function renderPdfPage(pdf: PDFDocumentProxy, pageNumber: number, width?: number): Promise<PageImage> {
    const page = await pdf.getPage(pageNumber);
    const pageSize = page.getViewport({ scale: 1 });
    const getScale = (pixelCount: number): number => Math.sqrt(pixelCount / (pageSize.width * pageSize.height));
    const scale = width
        ? Math.min(width / pageSize.width, getScale(MAX_PIXEL_COUNT))
        : getScale(RECOGNITION_PIXEL_COUNT);
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement("canvas");
    canvas.width = Math.max(1, Math.round(viewport.width));
    canvas.height = Math.max(1, Math.round(viewport.height));
    try {
        // The "display" intent waits for requestAnimationFrame, which a hidden WebView may never fire.
        await page.render({ canvas, viewport, intent: "print" }).promise;
        const [, base64] = canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",");
        return { base64, width: canvas.width, height: canvas.height };
    } finally {
        // Safari frees a canvas's pixels promptly only when it is resized.
        canvas.width = 0;
        canvas.height = 0;
        page.cleanup();
    }
}

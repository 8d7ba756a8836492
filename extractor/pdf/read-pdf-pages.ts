import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { LayoutPage } from "../layout/layout-page";

export interface PdfPages {
    /** Every page, in order. A page to recognize keeps whatever text it has, for use when recognition is not possible. */
    pages: LayoutPage[];
    /** The 1-based pages that are only an image or whose text layer is garbled. */
    pageNumbersToRecognize: number[];
}

/** Reads the positioned text of every page of pdf. */
export async function readPdfPages(
    pdf: PDFDocumentProxy,
    onProgress: (completedPageCount: number) => void,
): Promise<PdfPages> {
    const pages: LayoutPage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const page = await pdf.getPage(pageNumber);
        const { width, height } = page.getViewport({ scale: 1 });
        const { items } = await page.getTextContent();
        const spans = items
            .flatMap((item) => ("str" in item && item.str.trim() ? [item] : []))
            .map((item, sourceIndex) => {
                const [left, y] = item.transform.slice(4) as [number, number];
                const baseline = height - y;
                const style = {
                    fontSize: item.height,
                    fontId: item.fontName,
                    isBold: false,
                    isItalic: false,
                    isMonospace: false,
                };
                return {
                    text: item.str,
                    left,
                    right: left + item.width,
                    top: baseline - item.height,
                    bottom: baseline,
                    baseline,
                    style,
                    sourceIndex,
                };
            });
        pages.push({
            pageNumber,
            width,
            height,
            spans,
            rulings: [],
            shapes: [],
            taggedElements: [],
            isRecognized: false,
        });
        page.cleanup();
        onProgress(pageNumber);
    }
    return {
        pages,
        pageNumbersToRecognize: pages.filter((page) => page.spans.length === 0).map((page) => page.pageNumber),
    };
}

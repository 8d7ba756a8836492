import { extractText, getDocumentProxy } from "unpdf";

/** The part of pdf.js's document that the tests use; unpdf's own declaration does not resolve under NodeNext. */
interface PdfDocument {
    numPages: number;
    getOutline(): Promise<unknown>;
    getPage(pageNumber: number): Promise<{
        getViewport(options: { scale: number }): { width: number; height: number };
        getTextContent(): Promise<{ items: { str: string; transform: number[] }[] }>;
    }>;
}

/** Opens a PDF with pdf.js. */
export function parsePdf(pdf: Buffer): Promise<PdfDocument> {
    return getDocumentProxy(new Uint8Array(pdf)) as Promise<PdfDocument>;
}

/** Returns the text of each page of a PDF, with white space collapsed. */
export async function readPages(pdf: Buffer): Promise<string[]> {
    const { text } = await extractText(new Uint8Array(pdf));
    return text.map((page) => page.replace(/\s+/g, " "));
}

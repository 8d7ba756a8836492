import { extractText } from "unpdf";

/** Returns the text of each page of a PDF, with white space collapsed. */
export async function readPages(pdf: Buffer): Promise<string[]> {
    const { text } = await extractText(new Uint8Array(pdf));
    return text.map((page) => page.replace(/\s+/g, " "));
}

import { PDFDocument } from "pdf-lib";

/** The width of A4 in points. */
const PAGE_WIDTH = 595;

/** Returns a base64 PDF with one page for each JPEG, which is embedded without being encoded again. */
export async function createScanPdf(jpegs: Uint8Array[]): Promise<string> {
    const pdf = await PDFDocument.create({ updateMetadata: false });
    for (const jpeg of jpegs) {
        const image = await pdf.embedJpg(jpeg);
        const { width, height } = image.scale(PAGE_WIDTH / image.width);
        pdf.addPage([width, height]).drawImage(image, { width, height });
    }
    return encodeBase64(await pdf.save({ objectsPerTick: Infinity }));
}

function encodeBase64(bytes: Uint8Array): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result).split(",")[1]);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    });
}

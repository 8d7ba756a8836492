import { createHash, randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";

import JSZip from "jszip";
import { PDFDocument, PDFHexString } from "pdf-lib";

import { getSamplePath } from "./app";

export const MEGABYTE = 1024 * 1024;
export const NOTICE_PHOTO_PATH = getSamplePath("heating-notice.jpg");

const A4_SIZE = [595, 842];

export function createFile(name, content) {
    return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

export function readSample(fileName) {
    return readFileSync(getSamplePath(fileName));
}

function loadLease() {
    return PDFDocument.load(readSample("residential-lease.pdf"));
}

/** The sample lease, with an attachment of `paddingBytes`. */
export async function createPaddedPdf(paddingBytes) {
    const pdf = await loadLease();
    await pdf.attach(randomBytes(paddingBytes), "padding.bin");
    return createFile("Residential lease.pdf", await pdf.save());
}

/** A sample Word file, with a part of `paddingBytes`. */
export async function createPaddedDocx(paddingBytes) {
    const zip = await JSZip.loadAsync(readSample("mietvertrag.docx"));
    zip.file("word/media/padding.bin", randomBytes(paddingBytes));
    return createFile("Mietvertrag.docx", await zip.generateAsync({ type: "nodebuffer" }));
}

/** The sample lease, asking for `password` by security handler revision 5. Its crypt filter is Identity. */
export async function createProtectedPdf(password) {
    const pdf = await loadLease();
    const toHexString = (bytes) => PDFHexString.of(bytes.toString("hex"));
    const salts = randomBytes(16);
    const hash = createHash("sha256").update(password).update(salts.subarray(0, 8)).digest();
    const encryption = pdf.context.obj({
        Filter: "Standard",
        V: 5,
        R: 5,
        Length: 256,
        P: -4,
        CF: {},
        U: toHexString(Buffer.concat([hash, salts])),
        UE: toHexString(randomBytes(32)),
        O: toHexString(randomBytes(48)),
        OE: toHexString(randomBytes(32)),
        Perms: toHexString(randomBytes(16)),
    });
    pdf.context.trailerInfo.Encrypt = pdf.context.register(encryption);
    pdf.context.trailerInfo.ID = pdf.context.obj([toHexString(salts), toHexString(salts)]);
    return createFile("Signed lease.pdf", await pdf.save({ useObjectStreams: false }));
}

/** A PDF of `textPageCount` pages of text, then `photoPageCount` pages that hold only the photo of a notice. */
export async function createMixedPdf({ textPageCount, photoPageCount }) {
    const pdf = await PDFDocument.create();
    for (let pageNumber = 1; pageNumber <= textPageCount; pageNumber++) {
        const text = "Please find enclosed the notice that was put up in the entrance hall last week.";
        pdf.addPage(A4_SIZE).drawText(text, { x: 60, y: 500, size: 12 });
    }
    const photo = await pdf.embedJpg(new Uint8Array(readFileSync(NOTICE_PHOTO_PATH)));
    for (let pageNumber = 1; pageNumber <= photoPageCount; pageNumber++) {
        pdf.addPage(A4_SIZE).drawImage(photo, { width: A4_SIZE[0], height: A4_SIZE[1] });
    }
    return createFile("Letter from the landlord.pdf", await pdf.save());
}

/** The notice as a phone's camera stores it: 12 megapixels in landscape, with the EXIF orientation 6. */
export async function createSidewaysPhoto(page) {
    const base64 = await page.evaluate(
        async (uprightBase64) => {
            const blob = await (await fetch(`data:image/jpeg;base64,${uprightBase64}`)).blob();
            const canvas = Object.assign(document.createElement("canvas"), { width: 4032, height: 3024 });
            const context = canvas.getContext("2d");
            context.setTransform(0, -1, 1, 0, 0, canvas.height);
            context.drawImage(await createImageBitmap(blob), 0, 0, canvas.height, canvas.width);
            return canvas.toDataURL("image/jpeg").split(",")[1];
        },
        readFileSync(NOTICE_PHOTO_PATH, "base64"),
    );
    const jpeg = Buffer.from(base64, "base64");
    const exifSegment = Buffer.from("ffe100224578696600004d4d002a00000008000101120003000000010006000000000000", "hex");
    const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
    return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

/** A photo of random grey pixels, which stays large after compression. */
export async function createNoisePhoto(page, sideLength) {
    const base64 = await page.evaluate((length) => {
        const canvas = Object.assign(document.createElement("canvas"), { width: length, height: length });
        const pixels = new ImageData(length, length);
        for (let index = 0; index < pixels.data.length; index += 4) {
            pixels.data.fill(Math.random() * 255, index, index + 3).fill(255, index + 3, index + 4);
        }
        canvas.getContext("2d").putImageData(pixels, 0, 0);
        return canvas.toDataURL("image/jpeg").split(",")[1];
    }, sideLength);
    return { name: "noise.jpg", mimeType: "image/jpeg", buffer: Buffer.from(base64, "base64") };
}

import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString, PDFName, StandardFonts } from "pdf-lib";

const PASSWORD_PADDING = Buffer.from("28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a", "hex");

/** Creates a PDF with one page for each item: a line of text, or a JPEG that fills the page. */
export async function createPdf(pageContents: (string | Uint8Array)[]) {
    const pdf = await PDFDocument.create();
    const font = await pdf.embedFont(StandardFonts.Helvetica);
    for (const content of pageContents) {
        const page = pdf.addPage([600, 800]);
        if (typeof content === "string") {
            page.drawText(content, { x: 50, y: 600, size: 12, font });
        } else {
            page.drawImage(await pdf.embedJpg(content), { width: 600, height: 800 });
        }
    }
    return pdf.save();
}

/** Creates a one-page PDF with the standard security handler, revision 2. An empty password leaves only the owner's. */
export async function createEncryptedPdf(text: string, userPassword: string) {
    const ownerEntry = Buffer.alloc(32, 1);
    const fileId = Buffer.alloc(16, 2);
    const paddedPassword = Buffer.concat([Buffer.from(userPassword), PASSWORD_PADDING]).subarray(0, 32);
    const key = computeMd5(paddedPassword, ownerEntry, Buffer.from([0xc0, 0xff, 0xff, 0xff]), fileId).subarray(0, 5);

    const pdf = await PDFDocument.create({ updateMetadata: false });
    const { context } = pdf;
    const page = pdf.addPage([600, 800]);
    page.node.setFontDictionary(PDFName.of("F1"), (await pdf.embedFont(StandardFonts.Helvetica)).ref);
    const contentRef = context.nextRef();
    const objectKey = computeMd5(key, Buffer.from([contentRef.objectNumber, 0, 0, 0, 0])).subarray(0, 10);
    context.assign(
        contentRef,
        context.stream(applyRc4(objectKey, Buffer.from(`BT /F1 12 Tf 50 600 Td (${text}) Tj ET`))),
    );
    page.node.set(PDFName.of("Contents"), contentRef);

    const toHexString = (bytes: Uint8Array) => PDFHexString.of(Buffer.from(bytes).toString("hex"));
    const userEntry = toHexString(applyRc4(key, PASSWORD_PADDING));
    context.trailerInfo.ID = context.obj([toHexString(fileId), toHexString(fileId)]);
    context.trailerInfo.Encrypt = context.register(
        context.obj({ Filter: "Standard", V: 1, R: 2, P: -64, O: toHexString(ownerEntry), U: userEntry }),
    );
    return pdf.save({ useObjectStreams: false });
}

function computeMd5(...parts: Uint8Array[]) {
    return createHash("md5").update(Buffer.concat(parts)).digest();
}

/** Node's OpenSSL no longer offers RC4. */
function applyRc4(key: Uint8Array, data: Uint8Array) {
    const state = Array.from({ length: 256 }, (_, index) => index);
    let swapIndex = 0;
    const swap = (index: number, increment: number) => {
        swapIndex = (swapIndex + state[index] + increment) % 256;
        [state[index], state[swapIndex]] = [state[swapIndex], state[index]];
    };
    state.forEach((_, index) => swap(index, key[index % key.length]));
    swapIndex = 0;
    return Uint8Array.from(data, (byte, position) => {
        const index = (position + 1) % 256;
        swap(index, 0);
        return byte ^ state[(state[index] + state[swapIndex]) % 256];
    });
}

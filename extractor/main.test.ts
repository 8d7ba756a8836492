import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { type ChromiumExtractor, createBufferSource, launchChromiumExtractor } from "../scripts/chromium-extractor";
import type { ExtractFileOptions, RecognizedPage } from "../src/services/extractor/extractor";
import { createDoc } from "./testing/doc-factory";
import { createDocx, createParagraph } from "./testing/docx-factory";
import { toOutline } from "./testing/outline";
import { createEncryptedPdf, createPdf } from "./testing/pdf-factory";

const SENTENCE = "The rent is due on the first day.";
const SCANNED_SENTENCE = "The deposit is returned in a month.";

let chromium: ChromiumExtractor;
let jpeg: Uint8Array;

function extractBytes(bytes: Uint8Array, options: Partial<ExtractFileOptions> = {}) {
    return chromium.extractor.extractFile(createBufferSource(bytes), { fileName: "file.pdf", ...options });
}

function createRecognizedPage(...texts: string[]): RecognizedPage {
    const frame = { left: 100, top: 400, width: 500, height: 30 };
    return { width: 1200, height: 1600, lines: texts.map((text) => ({ text, frame, words: [{ text, frame }] })) };
}

function getOpenPage() {
    return chromium.browser
        .contexts()
        .flatMap((context) => context.pages())
        .slice(-1)[0];
}

beforeAll(async () => {
    chromium = await launchChromiumExtractor();
    const page = await chromium.browser.newPage({ viewport: { width: 600, height: 800 } });
    jpeg = new Uint8Array(await page.screenshot({ type: "jpeg" }));
    await page.close();
});

afterAll(() => chromium.close());

describe("formats", () => {
    it.each([
        ["pdf", () => createPdf([SENTENCE])],
        ["docx", () => createDocx(createParagraph(SENTENCE))],
        ["doc", () => createDoc(`${SENTENCE}\r`)],
        ["doc", () => Buffer.from(String.raw`{\rtf1 ${SENTENCE}\par}`)],
        ["txt", () => Buffer.from(SENTENCE)],
    ])("reads %s by its signature, whatever its name", async (sourceType, createFile) => {
        expect(await extractBytes(await createFile(), { fileName: "file.bin" })).toMatchObject({
            sourceType,
            pageCount: 1,
            sections: [{ kind: "paragraph", text: SENTENCE, page: 1 }],
            unreadablePages: [],
        });
    });

    it("decodes Windows-1252 text", async () => {
        const bytes = Buffer.from("Le d\xe9p\xf4t est de 950 \x80 et il est rendu dans l\x92ann\xe9e.", "latin1");
        expect(toOutline(await extractBytes(bytes))).toEqual([
            "paragraph Le dépôt est de 950 € et il est rendu dans l’année.",
        ]);
    });

    it("transfers a file and a result of several chunks intact", async () => {
        const paragraphs = Array.from(
            { length: 9000 },
            (_, index) => `Row ${index} costs 5 € 😀. ${SENTENCE.repeat(3)}`,
        );
        const { sections } = await extractBytes(Buffer.from(paragraphs.join("\n\n")));
        expect(sections.map((section) => section.text)).toEqual(paragraphs);
    });

    it.each([
        ["residential-lease.pdf", "en"],
        ["mietvertrag.docx", "de"],
        ["contrat-de-maintenance.docx", "fr"],
        ["informe-arbolado-urbano.pdf", "es"],
        ["house-rules.txt", "en"],
    ])("finds every kind of Section, and the language, in the sample %s", async (fileName, language) => {
        const { sections, detectedLanguage } = await extractBytes(await readFile(`dev/samples/${fileName}`));
        expect(new Set(sections.map((section) => section.kind))).toEqual(
            new Set(["heading", "paragraph", "list", "table"]),
        );
        expect(detectedLanguage).toBe(language);
    });
});

describe("passwords", () => {
    it("opens a PDF that has only an owner password", async () => {
        expect(toOutline(await extractBytes(await createEncryptedPdf(SENTENCE, "")))).toEqual([
            `paragraph ${SENTENCE}`,
        ]);
    });

    it.each([
        [undefined, "password_required"],
        ["wrong", "wrong_password"],
    ])("refuses the password %s as %s", async (password, reason) => {
        const extraction = extractBytes(await createEncryptedPdf(SENTENCE, "secret"), { password });
        await expect(extraction).rejects.toMatchObject({ code: "password_protected", reason });
    });

    it("opens a PDF with its user password", async () => {
        const document = await extractBytes(await createEncryptedPdf(SENTENCE, "secret"), { password: "secret" });
        expect(toOutline(document)).toEqual([`paragraph ${SENTENCE}`]);
    });
});

describe("pages without text", () => {
    it("recognizes an image-only page between text pages", async () => {
        const recognizePage = vi.fn(async () => createRecognizedPage(SCANNED_SENTENCE));
        const document = await extractBytes(await createPdf([SENTENCE, jpeg, "Keys are returned."]), { recognizePage });
        expect(document.sections.find((section) => section.text === SCANNED_SENTENCE)?.page).toBe(2);
        expect(document.unreadablePages).toEqual([]);
        expect(recognizePage.mock.calls).toMatchObject([
            [{ pageNumber: 2, index: 0, count: 1, image: { base64: expect.stringMatching(/^\/9j\//) } }],
        ]);
    });

    it("lists a page on which recognition finds nothing", async () => {
        const recognizePage = async () => createRecognizedPage();
        expect((await extractBytes(await createPdf([SENTENCE, jpeg]), { recognizePage })).unreadablePages).toEqual([2]);
    });

    it("fails with no_text and the page count when no page has text", async () => {
        await expect(extractBytes(await createPdf([jpeg, jpeg]))).rejects.toMatchObject({
            code: "no_text",
            document: { sourceType: "pdf", pageCount: 2 },
        });
    });
});

describe("scans and page images", () => {
    it("extracts recognized pages and lists the empty ones", async () => {
        expect(
            await chromium.extractor.extractScan([createRecognizedPage(), createRecognizedPage(SENTENCE)]),
        ).toMatchObject({
            sourceType: "scan",
            sections: [{ text: SENTENCE, page: 2 }],
            unreadablePages: [1],
        });
    });

    it("creates a PDF whose pages render in the proportions of the images", async () => {
        const base64 = await chromium.extractor.createScanPdf([createBufferSource(jpeg), createBufferSource(jpeg)]);
        const page = await chromium.extractor.renderPage(createBufferSource(Buffer.from(base64, "base64")), 2, {
            width: 600,
        });
        expect(page).toMatchObject({ width: 600, height: 800, pageCount: 2 });
    });
});

describe("failures", () => {
    it.each([
        ["truncated_file", async () => (await createPdf([SENTENCE])).slice(0, 300)],
        [
            "truncated_file",
            async () => Buffer.concat([await createPdf([SENTENCE]), Buffer.from("9 0 obj 1 endobj 10 0")]),
        ],
        ["malformed_file", () => Buffer.from("%PDF-1.7\nnothing\n%%EOF")],
        ["malformed_file", () => createDocx("<w:p>")],
        ["empty_file", () => new Uint8Array()],
        ["page_count", () => createPdf(Array(3001).fill(""))],
    ])("reports %s and then reads the next file", async (reason, createFile) => {
        await expect(extractBytes(await createFile())).rejects.toMatchObject({ reason });
        expect((await extractBytes(await createPdf([SENTENCE]))).sections).toHaveLength(1);
    });

    it("cancels in the middle of parsing and then reads the next file", async () => {
        const controller = new AbortController();
        const extraction = extractBytes(createDocx(Array(50_000).fill(createParagraph(SENTENCE))), {
            signal: controller.signal,
            onProgress: ({ stage, fraction }) => stage === "reading" && fraction > 0 && controller.abort(),
        });
        await expect(extraction).rejects.toMatchObject({ code: "cancelled" });
        expect((await extractBytes(Buffer.from(SENTENCE))).sections).toHaveLength(1);
    });

    it("cannot reach the network", async () => {
        const handleRequest = vi.fn((_, response) => response.end());
        const server = createServer(handleRequest);
        await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
        await extractBytes(Buffer.from(SENTENCE));
        const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
        const request = getOpenPage().evaluate((target) => fetch(target, { mode: "no-cors" }), url);
        await expect(request.finally(() => server.close())).rejects.toThrow("Failed to fetch");
        expect(handleRequest).not.toHaveBeenCalled();
    });
});

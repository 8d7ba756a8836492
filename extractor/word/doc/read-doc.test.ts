import { initSync } from "@firecrawl/anydoc-wasm";
import { readFile } from "node:fs/promises";
import { beforeAll, describe, expect, it } from "vitest";
import { createDoc, createOleFile } from "../../testing/doc-factory";
import { toOutline } from "../../testing/outline";
import { readDoc } from "./read-doc";

function readRtf(content: string) {
    return toOutline(readDoc(new TextEncoder().encode(String.raw`{\rtf1\ansi ${content}}`), "rtf"));
}

beforeAll(async () => {
    initSync({ module: await readFile("node_modules/@firecrawl/anydoc-wasm/anydoc_wasm_bg.wasm") });
});

describe("DOC", () => {
    it("reads paragraphs in any script", () => {
        const document = readDoc(createDoc("Rent is due.\rАренда 租金.\r"), "doc");
        expect(toOutline(document)).toEqual(["paragraph Rent is due.", "paragraph Аренда 租金."]);
    });

    it("leaves out a tracked deletion", () => {
        const document = readDoc(createDoc("The rent is 900950 euros.\r", { deletedText: "900" }), "doc");
        expect(toOutline(document)).toEqual(["paragraph The rent is 950 euros."]);
    });

    it("reads text boxes after the body", () => {
        const document = readDoc(createDoc("Body.\r", { textBoxText: "In the box.\r" }), "doc");
        expect(toOutline(document)).toEqual(["paragraph Body.", "paragraph In the box."]);
    });

    it("takes the page count from the document properties", () => {
        expect(readDoc(createDoc("Body.\r", { pageCount: 2 }), "doc").pageCount).toBe(2);
    });

    it.each([
        ["Word 95", createDoc("Body.\r", { identifier: 0xa5dc }), "word_95"],
        ["an encrypted DOC", createDoc("Body.\r", { flags: 0x0100 }), "encrypted_word_file"],
        ["an encrypted DOCX", createOleFile({ EncryptedPackage: new Uint8Array(8) }), "encrypted_word_file"],
        ["a spreadsheet", createOleFile({ Workbook: new Uint8Array(8) }), "unknown_format"],
        ["a file that is cut off", createDoc("Body.\r".repeat(1000)).slice(0, 7000), "truncated_file"],
    ])("refuses %s", (_, file, reason) => {
        expect(() => readDoc(file, "doc")).toThrow(expect.objectContaining({ reason }));
    });
});

describe("RTF", () => {
    it("reads headings and tables", () => {
        const table = String.raw`\trowd\cellx1000\cellx2000\pard\intbl Rent\cell 950\cell\row`;
        expect(readRtf(String.raw`\pard\outlinelevel1 Fees\par ${table}`)).toEqual(["heading2 Fees", "table Rent|950"]);
    });

    it("reads a footnote", () => {
        expect(readRtf(String.raw`Rent{\footnote Monthly.}\par`)).toEqual([
            "paragraph Rent¹",
            "paragraph <¹> Monthly.",
        ]);
    });

    it("leaves out deleted and hidden text", () => {
        const content = String.raw`Pay {\deleted\revauthdel1 900}{\revised 950}{\v draft}{\v0  euros.}\par`;
        expect(readRtf(content)).toEqual(["paragraph Pay 950 euros."]);
    });

    it("refuses a file that is cut off", () => {
        const file = new TextEncoder().encode(String.raw`{\rtf1\ansi The rent is`);
        expect(() => readDoc(file, "rtf")).toThrow(expect.objectContaining({ reason: "truncated_file" }));
    });
});

import { describe, expect, it } from "vitest";
import { getExportFileName } from "../../src/modules/exports/file-name.js";

describe("getExportFileName", () => {
    it.each([
        ["Mietvertrag Lindenstraße", "Mietvertrag Lindenstraße – summary.pdf"],
        ["Q1/Q2: results?", "Q1 Q2 results – summary.pdf"],
        ["../.hidden", "hidden – summary.pdf"],
        ["invoice\u202Efdp.exe", "invoice fdp.exe – summary.pdf"],
        ["???", "Document – summary.pdf"],
    ])("turns the title %j into %j", (title, expected) => {
        expect(getExportFileName(title, "summary")).toBe(expected);
    });

    it("keeps a long title within 255 bytes", () => {
        expect(Buffer.byteLength(getExportFileName("約".repeat(120), "translation"))).toBeLessThanOrEqual(255);
    });
});

import { createFileName } from "@/utils/file-name";

it.each([
    ["Mietvertrag Lindenstraße", "Mietvertrag Lindenstraße – summary.pdf"],
    ["../Q1/Q2: profit?", "Q1 Q2 profit – summary.pdf"],
    ["???", "Clearleaf – summary.pdf"],
])("names the export of %s", (title, expected) => {
    expect(createFileName(title, " – summary.pdf")).toBe(expected);
});

it("keeps the name of a long Chinese title within 255 bytes", () => {
    expect(Buffer.byteLength(createFileName("合".repeat(120), " – translation.pdf"))).toBeLessThanOrEqual(255);
});

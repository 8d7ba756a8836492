import { getTitleFromFileName } from "@/models/picked-file";

it.each([
    ["Lease.pdf", "Lease"],
    ["REPORT v1.2.DOCX", "REPORT v1.2"],
    ["arXiv 2401.01234", "arXiv 2401.01234"],
    ["Ku\u0308ndigung.doc", "Kündigung"],
    [" a\n\u202eb\0.txt", "a b"],
    [".pdf", null],
    [null, null],
])("titles %j as %j", (fileName, expectedTitle) => {
    expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

it("cuts a title at 120 units without splitting a character", () => {
    expect(getTitleFromFileName(`${"a".repeat(119)}𠮷.pdf`)).toBe("a".repeat(119));
});

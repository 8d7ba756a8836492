import { chooseTitle, getTitleFromFileName } from "@/models/picked-file";

it.each([
    ["Lease.pdf", "Lease"],
    ["REPORT v1.2.DOCX", "REPORT v1.2"],
    ["arXiv 2401.01234", "arXiv 2401.01234"],
    ["Ku\u0308ndigung.doc", "Kündigung"],
    [" a\n\u202eb\0.txt", "a b"],
    ["residential-lease-2027-03.pdf", "Residential lease 2027-03"],
    ["Annual_Report.pdf", "Annual Report"],
    ["Müller-Schmidt.docx", "Müller-Schmidt"],
    [".pdf", null],
    [null, null],
])("titles %j as %j", (fileName, expectedTitle) => {
    expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

it("cuts a title at 120 units without splitting a character", () => {
    expect(getTitleFromFileName(`${"a".repeat(119)}𠮷.pdf`)).toBe("a".repeat(119));
});

it.each([
    ["1706.03762v7.pdf", "Attention"],
    ["Scan 0042.pdf", "Attention"],
    ["document (3).docx", "Attention"],
    [null, "Attention"],
    ["Hafenweg.pdf", "Hafenweg"],
    ["合同 2027.pdf", "合同 2027"],
])("chooses between the name %j and the heading", (fileName, expectedTitle) => {
    expect(chooseTitle(fileName, "Attention")).toBe(expectedTitle);
});

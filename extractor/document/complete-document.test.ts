import { expect, it } from "vitest";
import type { ExtractedSection } from "../sections";
import { completeDocument } from "./complete-document";

function createSection(text: string): ExtractedSection {
    return { kind: "paragraph", text, page: 1 };
}

function completeSections(sections: ExtractedSection[], { pageCount = 1, unreadablePages = [] as number[] } = {}) {
    return completeDocument({ sourceType: "pdf", pageCount, sections }, unreadablePages).sections;
}

it("removes NUL and lone surrogates and keeps surrogate pairs", () => {
    expect(completeSections([createSection("a\0b\ud800c 😀")])).toEqual([createSection("abc 😀")]);
});

it("sanitizes markers and table cells", () => {
    const [section] = completeSections([
        { kind: "table", marker: "1\0", text: "", tableCells: [["a\0", ""]], page: 1 },
    ]);
    expect(section).toMatchObject({ marker: "1", tableCells: [["a", ""]] });
});

it("moves a marker that the server would refuse into the text", () => {
    const marker = "1.".repeat(51);
    expect(completeSections([{ ...createSection("a"), marker }])).toEqual([createSection(`${marker} a`)]);
});

it("drops Sections without text", () => {
    const emptyTable: ExtractedSection = { kind: "table", text: "", tableCells: [["", " "]], page: 1 };
    expect(completeSections([createSection("\0"), emptyTable, createSection("a")])).toEqual([createSection("a")]);
});

it.each([
    ["blank_document", [], {}],
    ["unreadable_pages", [], { unreadablePages: [1] }],
    ["page_count", [createSection("a")], { pageCount: 3001 }],
    ["character_count", [createSection("a".repeat(6_000_001))], {}],
    ["section_count", Array(100_001).fill(createSection("a")), {}],
])("fails with %s", (reason, sections, options) => {
    expect(() => completeSections(sections, options)).toThrow(expect.objectContaining({ reason }));
});

import { describe, expect, it } from "vitest";
import { getChunkContext } from "../../src/modules/translation/chunk-context.js";
import { planChunks } from "../../src/modules/translation/chunks.js";
import { listSegments, rebuildSection } from "../../src/modules/translation/segments.js";
import { buildSections } from "../support/factories.js";

function buildTable(rowCount: number) {
    return { kind: "table" as const, tableCells: Array.from({ length: rowCount }, (_, row) => [`Row ${row}`, "1.5"]) };
}

function listSegmentCounts(...parameters: Parameters<typeof planChunks>) {
    return planChunks(...parameters).map(({ segments }) => segments.length);
}

describe("planChunks", () => {
    it("puts at most 6,000 characters in a chunk", () => {
        expect(listSegmentCounts(buildSections(["a".repeat(3000), "b".repeat(3000), "c"]), 16)).toEqual([2, 1]);
    });

    it("puts at most 32 segments in a chunk", () => {
        expect(listSegmentCounts(buildSections([buildTable(70)]), 16)).toEqual([32, 32, 6]);
    });

    it("makes no segment of a cell without letters", () => {
        expect(listSegmentCounts(buildSections([buildTable(1)]), 16)).toEqual([1]);
    });

    it("does not split a table that fits in a chunk of its own", () => {
        expect(listSegmentCounts(buildSections([buildTable(20), buildTable(20)]), 16)).toEqual([20, 20]);
    });

    it("stops at the size of a batch", () => {
        expect(listSegmentCounts(buildSections([buildTable(70)]), 2)).toEqual([32, 32]);
    });

    it("skips the segments that are already translated", () => {
        expect(listSegmentCounts(buildSections([buildTable(70)]), 16, 64)).toEqual([6]);
    });
});

describe("rebuildSection", () => {
    it.each([
        ["a space between Chinese sentences in German", "好。".repeat(4000), "de", "A B"],
        ["no space between English sentences in Japanese", "Good. ".repeat(1500), "ja", "AB"],
        ["the line breaks of the source", "Good.\n".repeat(1500), "ja", "A\nB"],
    ])("puts %s", (_separator, text, language, expected) => {
        const translations = ["A", "B"].map((letter) => ({ text: letter, warnings: [] }));

        expect(rebuildSection(buildSections([text])[0]!, translations, language).text).toBe(expected);
    });

    it("merges the warnings of a table's cells by code", () => {
        const translations = ["0", "1"].map((value) => ({
            text: "Zeile",
            warnings: [{ code: "number_mismatch" as const, values: [value] }],
        }));

        const { warnings } = rebuildSection(buildSections([buildTable(2)])[0]!, translations, "de");

        expect(warnings).toEqual([{ code: "number_mismatch", values: ["0", "1"] }]);
    });
});

describe("getChunkContext", () => {
    it("lists only the headings that enclose the chunk", () => {
        const sections = buildSections([
            { kind: "heading", level: 1, text: "Lease" },
            { kind: "heading", level: 2, text: "Parties" },
            { kind: "heading", level: 3, text: "Tenant" },
            { kind: "heading", level: 2, text: "Rent" },
            "It is due monthly.",
        ]);

        expect(getChunkContext(listSegments(sections[4]!)[0]!, sections).headingPath).toEqual(["Lease", "Rent"]);
    });

    it("gives a chunk inside a table its header row", () => {
        const sections = buildSections([buildTable(70)]);

        expect(getChunkContext(listSegments(sections[0]!)[32]!, sections).precedingText).toBe("Row 0 | 1.5");
    });
});

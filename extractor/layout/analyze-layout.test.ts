import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { ExtractedSection } from "../sections";
import { analyzeLayout } from "./analyze-layout";
import type { LayoutPage, TaggedElement, TextSpan } from "./layout-page";
import {
    BOLD,
    createGrid,
    createHorizontal,
    createPage,
    createSpan,
    createVertical,
    REGULAR,
} from "./testing/factories";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
const WORD = /w[a-j]{4}/gi;

/** Returns a function that yields a different five-letter word on each call. */
function createWordSource() {
    let count = 0;
    return () =>
        `w${String(count++)
            .padStart(4, "0")
            .replace(/\d/g, (digit) => "abcdefghij"[Number(digit)])}`;
}

function getOutputWords(sections: ExtractedSection[]) {
    return sections.flatMap(({ text, tableCells = [] }) => [text, ...tableCells.flat()].join(" ").match(WORD) ?? []);
}

function getInputWords(pages: LayoutPage[]) {
    return pages.flatMap((page) => page.spans.flatMap((span) => span.text.match(WORD) ?? []));
}

// Coordinates lie on a coarse grid, so that spans and rulings often align, touch and overlap.
const x = fc.integer({ min: 0, max: 22 }).map((step) => 30 + step * 25);
const y = fc.integer({ min: 0, max: 30 }).map((step) => 190 + step * 6);
const scatteredSpan = fc.record({
    left: x,
    baseline: fc.oneof(y, fc.constantFrom(30, 60, 740, 770)),
    prefix: fc.constantFrom("", "", "", "• ", "4.2 ", "(a) ", "12 ", "Table 1. ", "שלום "),
    wordCount: fc.constantFrom(1, 1, 1, 2, 7),
    suffix: fc.constantFrom("", "", ".", "-", " ..... 7"),
    fontSize: fc.constantFrom(10, 10, 10, 7, 16),
    font: fc.constantFrom(REGULAR, BOLD),
    isRotated: fc.constantFrom(undefined, undefined, undefined, undefined, true),
    contentId: fc.constantFrom("a", "b", "c", "d", "e"),
});
const ruling = fc.oneof(
    fc.tuple(y, x).map(([position, start]) => createHorizontal(position, start, start + 300)),
    y.map((position) => createHorizontal(position, 50, 450)),
    fc.tuple(x, y).map(([position, start]) => createVertical(position, start, start + 90)),
);
const contentIds = fc.subarray(["a", "b", "c", "d", "e", "missing"]);
const taggedElement: fc.Arbitrary<TaggedElement> = fc.oneof(
    fc.record({ kind: fc.constantFrom("heading", "list"), level: fc.constant(1), contentIds }),
    fc.record({ kind: fc.constantFrom("paragraph", "note", "group"), contentIds }),
    fc.record({
        kind: fc.constant("table"),
        rows: fc.array(fc.array(contentIds, { maxLength: 3 }), { minLength: 1, maxLength: 3 }),
    }),
);
const scatteredPage = fc.record({
    spans: fc.array(scatteredSpan, { maxLength: 60, size: "max" }),
    rulings: fc.tuple(fc.array(ruling), fc.constantFrom([], createGrid(6, 4))).map((groups) => groups.flat()),
    shapes: fc.array(
        fc.tuple(x, y).map(([left, top]) => ({ left, top, right: left + 150, bottom: top + 90 })),
        { maxLength: 2 },
    ),
    taggedElements: fc.oneof(fc.constant<TaggedElement[]>([]), fc.array(taggedElement, { maxLength: 5 })),
});
const scatteredDocument = fc.array(scatteredPage, { minLength: 1, maxLength: 3 }).map((pages) => {
    const getWord = createWordSource();
    return pages.map(({ spans, ...rest }, index) => {
        const textSpans = spans.map(({ left, baseline, prefix, wordCount, suffix, ...style }) =>
            createSpan(prefix + Array.from({ length: wordCount }, getWord).join(" ") + suffix, left, baseline, style),
        );
        return createPage(textSpans, { ...rest, pageNumber: index + 1 });
    });
});

/**
 * Sets paragraphs of lineCounts full lines and a short last one in columns, on pages with a header and a page number.
 */
function typesetDocument(lineCounts: number[], columnCount: number) {
    const linesPerColumn = 14;
    const getWord = createWordSource();
    const paragraphs = lineCounts.map((lineCount) => [
        ...Array.from({ length: lineCount }, () => Array.from({ length: 5 }, getWord).join(" ")),
        `${getWord()}.`,
    ]);
    const capitalized = paragraphs.map(([first, ...rest]) => [first.replace("w", "W"), ...rest]);
    const spansByPage: TextSpan[][] = [];
    capitalized.flat().forEach((text, index) => {
        const columnIndex = Math.floor(index / linesPerColumn);
        const pageIndex = Math.floor(columnIndex / columnCount);
        spansByPage[pageIndex] ??= [createSpan("Annual report", 50, 40), createSpan(`${pageIndex + 1}`, 300, 770)];
        spansByPage[pageIndex].push(
            createSpan(text, 50 + (columnIndex % columnCount) * 165, 200 + (index % linesPerColumn) * 12),
        );
    });
    const pages = spansByPage.map((spans, index) => createPage(spans, { pageNumber: index + 1 }));
    return { pages, expectedTexts: capitalized.map((lines) => lines.join(" ")) };
}

describe("analyzeLayout", () => {
    it("gives no Sections for pages without text", () => {
        expect(analyzeLayout([createPage([])])).toEqual([]);
    });

    it("neither loses nor repeats a word, wherever the text and the rulings are", () => {
        const property = fc.property(scatteredDocument, (pages) => {
            expect(getOutputWords(analyzeLayout(pages)).sort()).toEqual(getInputWords(pages).sort());
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    it("gives only rectangular tables and Sections with text", () => {
        const isWellFormed = ({ text, tableCells }: ExtractedSection) =>
            tableCells ? tableCells.every((row) => row.length > 0 && row.length === tableCells[0].length) : text !== "";
        fc.assert(
            fc.property(scatteredDocument, (pages) => analyzeLayout(pages).every(isWellFormed)),
            PROPERTY_OPTIONS,
        );
    });

    it("restores the paragraphs that columns and pages divide, without the running text", () => {
        const lineCounts = fc.array(fc.integer({ min: 2, max: 20 }), { minLength: 15, maxLength: 25 });
        const property = fc.property(lineCounts, fc.integer({ min: 1, max: 3 }), (counts, columnCount) => {
            const { pages, expectedTexts } = typesetDocument(counts, columnCount);
            expect(analyzeLayout(pages).map((section) => section.text)).toEqual(expectedTexts);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

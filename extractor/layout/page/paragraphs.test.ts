import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { BOLD, createColumn, createLines, createSpan, FULL_LINE } from "../testing/factories";
import { splitIntoParagraphs } from "./paragraphs";

const SENTENCE_END = "and the landlord then repairs the house.";
const SENTENCE_START = "The tenant pays the rent to the landlord";

const getLineCounts = (spans: TextSpan[]) => splitIntoParagraphs(createLines(spans)).map((lines) => lines.length);

describe("splitIntoParagraphs", () => {
    it("keeps full lines together across the end of a sentence", () => {
        expect(getLineCounts(createColumn([FULL_LINE, SENTENCE_END, SENTENCE_START]))).toEqual([3]);
    });

    it("splits at a wider line distance", () => {
        const spans = [...createColumn([FULL_LINE, FULL_LINE, SENTENCE_END]), createSpan(SENTENCE_START, 50, 242)];
        expect(getLineCounts(spans)).toEqual([3, 1]);
    });

    it("keeps double-spaced lines together", () => {
        expect(getLineCounts([200, 224, 248, 272].map((y) => createSpan(FULL_LINE, 50, y)))).toEqual([4]);
    });

    it("splits after a short line", () => {
        expect(getLineCounts(createColumn([FULL_LINE, "in cash.", SENTENCE_START]))).toEqual([2, 1]);
    });

    it("splits at a first-line indent", () => {
        expect(
            getLineCounts([...createColumn([FULL_LINE, SENTENCE_END]), createSpan(SENTENCE_START, 62, 224)]),
        ).toEqual([2, 1]);
    });

    it("splits where the weight changes", () => {
        expect(
            getLineCounts([createSpan(SENTENCE_START, 50, 200, { font: BOLD }), createSpan(SENTENCE_START, 50, 212)]),
        ).toEqual([1, 1]);
    });

    it("starts an item at a clause number after a finished sentence", () => {
        expect(getLineCounts(createColumn([SENTENCE_END, `4.2 ${SENTENCE_START}`]))).toEqual([1, 1]);
    });

    it("does not start an item at a wrapped cross-reference", () => {
        expect(getLineCounts(createColumn([`4.1 ${SENTENCE_START}`, `4.2 ${FULL_LINE}`]))).toEqual([2]);
    });

    it("ends a hanging list item where the text returns to the margin", () => {
        const spans = [
            createSpan(`(a) ${FULL_LINE}`, 70, 200),
            createSpan(FULL_LINE, 90, 212),
            createSpan(FULL_LINE, 50, 224),
        ];
        expect(getLineCounts(spans)).toEqual([2, 1]);
    });

    it("splits after each entry of a table of contents", () => {
        expect(getLineCounts(createColumn(["Rent ............ 3", "Term ............ 4"]))).toEqual([1, 1]);
    });
});

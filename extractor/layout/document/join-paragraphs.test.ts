import { describe, expect, it } from "vitest";
import type { TextRole } from "../blocks";
import { createBlock, createColumn, createSpan, FULL_LINE, getContents } from "../testing/factories";
import { joinParagraphs } from "./join-paragraphs";

const UNFINISHED = createBlock([createSpan(FULL_LINE, 50, 700)]);
const JOINED = `${FULL_LINE} in cash.`;

const createOnNextPage = (text: string, role: TextRole = "paragraph") =>
    createBlock([createSpan(text, 50, 100)], role, 2);

describe("joinParagraphs", () => {
    it("joins a sentence across a column break", () => {
        expect(getContents(joinParagraphs([UNFINISHED, createBlock([createSpan("in cash.", 300, 100)])]))).toEqual([
            JOINED,
        ]);
    });

    it("keeps the first page of a paragraph that crosses a page break", () => {
        expect(joinParagraphs([UNFINISHED, createOnNextPage("in cash.")])).toMatchObject([{ pageNumber: 1 }]);
    });

    it("joins a sentence that continues with a capital", () => {
        expect(joinParagraphs([UNFINISHED, createOnNextPage("Monday.")])).toHaveLength(1);
    });

    it("moves a footnote and a caption after the sentence that they interrupt", () => {
        const note = createBlock([createSpan("1 Note.", 50, 740)], "note");
        const blocks = [UNFINISHED, note, createOnNextPage("Figure 1.", "caption"), createOnNextPage("in cash.")];
        expect(getContents(joinParagraphs(blocks))).toEqual([JOINED, "1 Note.", "Figure 1."]);
    });

    it("joins a sentence around small print", () => {
        const smallPrint = createBlock([createSpan("All rights reserved.", 50, 740, { fontSize: 7 })]);
        expect(getContents(joinParagraphs([UNFINISHED, smallPrint, createOnNextPage("in cash.")]))).toEqual([
            JOINED,
            "All rights reserved.",
        ]);
    });

    it("does not join after a finished paragraph", () => {
        expect(
            joinParagraphs([createBlock(createColumn([FULL_LINE, "in cash."])), createOnNextPage("Keys are lent.")]),
        ).toHaveLength(2);
    });

    it("does not join across a heading", () => {
        expect(
            joinParagraphs([UNFINISHED, createOnNextPage("Keys", "heading"), createOnNextPage("in cash.")]),
        ).toHaveLength(3);
    });
});

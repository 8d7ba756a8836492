import { describe, expect, it } from "vitest";
import { createFragments, createLines, createSpan } from "../testing/factories";

const getTexts = (lines: { text: string }[]) => lines.map((line) => line.text);

describe("buildFragments", () => {
    it("joins touching spans without a space and others with one", () => {
        const spans = [createSpan("re", 50, 100), createSpan("nt", 60, 100), createSpan("due", 73, 100)];
        expect(getTexts(createFragments(spans))).toEqual(["rent due"]);
    });

    it("ends a fragment at a wide gap", () => {
        expect(createFragments([createSpan("Rent", 50, 100), createSpan("900", 90, 100)])).toHaveLength(2);
    });

    it("keeps a highly raised note reference on its line", () => {
        const spans = [createSpan("rent", 50, 100), createSpan("12", 70, 93, { fontSize: 7 })];
        expect(getTexts(createFragments(spans))).toEqual(["rent12"]);
    });

    it("separates the label of a footnote from its text", () => {
        const spans = [createSpan("1", 50, 96, { fontSize: 6 }), createSpan("See", 53, 100)];
        expect(getTexts(createFragments(spans))).toEqual(["1 See"]);
    });

    it("puts no space into the gaps of justified Chinese", () => {
        expect(getTexts(createFragments([createSpan("合同", 50, 100), createSpan("期限", 63, 100)]))).toEqual([
            "合同期限",
        ]);
    });
});

describe("groupIntoLines", () => {
    it("orders fragments by position whatever their source order", () => {
        const spans = [createSpan("c", 50, 112), createSpan("b", 150, 100), createSpan("a", 50, 101)];
        expect(getTexts(createLines(spans))).toEqual(["a b", "c"]);
    });
});

import { describe, expect, it } from "vitest";
import type { Block } from "../blocks";
import { BOLD, createBlock, createSpan } from "../testing/factories";
import { assignHeadingLevels, assignListDepths } from "./levels";

const createHeading = (text: string, fontSize: number) =>
    createBlock([createSpan(text, 50, 100, { fontSize, font: BOLD })], "heading");
const createItem = (label: string, left = 50) => createBlock([createSpan(`${label} Text`, left, 100)], "list");
const getLevels = (blocks: Block[]) => blocks.map((block) => (block.kind === "text" ? block.level : undefined));

describe("assignHeadingLevels", () => {
    it("ranks headings by size", () => {
        expect(getLevels(assignHeadingLevels([18, 14, 11, 14].map((size) => createHeading("Rent", size))))).toEqual([
            1, 2, 3, 2,
        ]);
    });

    it("ranks headings of one size by their numbers", () => {
        expect(
            getLevels(
                assignHeadingLevels(["1.", "1.1", "1.1.1", "2."].map((label) => createHeading(`${label} Rent`, 10))),
            ),
        ).toEqual([1, 2, 3, 1]);
    });

    it("keeps a level from the structure tree", () => {
        expect(getLevels(assignHeadingLevels([{ ...createHeading("Rent", 18), level: 3 }]))).toEqual([3]);
    });
});

describe("assignListDepths", () => {
    it("nests clauses by the style of their labels", () => {
        const labels = ["4.", "4.1", "(a)", "(i)", "(ii)", "(b)", "4.2", "5."];
        expect(getLevels(assignListDepths(labels.map((label) => createItem(label))))).toEqual([1, 2, 3, 4, 4, 3, 2, 1]);
    });

    it("nests equal bullets by their indent", () => {
        expect(getLevels(assignListDepths([50, 70, 70, 50].map((left) => createItem("•", left))))).toEqual([
            1, 2, 2, 1,
        ]);
    });

    it("starts again after a heading", () => {
        expect(
            getLevels(assignListDepths([createItem("1."), createHeading("Rent", 14), createItem("(a)", 70)])),
        ).toEqual([1, undefined, 1]);
    });
});

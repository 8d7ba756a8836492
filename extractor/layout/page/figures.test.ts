import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { createColumn, createFragments, createPage, createSpan, FULL_LINE } from "../testing/factories";
import { findFigures } from "./figures";

function findLabels(spans: TextSpan[]) {
    const figures = findFigures(
        [{ left: 50, top: 180, right: 300, bottom: 350 }],
        createFragments(spans),
        createPage([]),
        10,
    );
    return figures.map((figure) => figure.lines.map((line) => line.text));
}

describe("findFigures", () => {
    it("collects the labels of a drawing without its caption", () => {
        expect(findLabels([...createColumn(["30", "20", "10"]), createSpan("Figure 1. Sales", 50, 360)])).toEqual([
            ["30", "20", "10"],
        ]);
    });

    it("does not take a framed paragraph for a figure", () => {
        expect(findLabels(createColumn([FULL_LINE, FULL_LINE, FULL_LINE]))).toEqual([]);
    });
});

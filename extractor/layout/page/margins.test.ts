import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { BOLD, createColumn, createFragments, createPage, createSpan, FULL_LINE } from "../testing/factories";
import { splitMargins } from "./margins";

function findMarginTexts(span: TextSpan) {
    const { header, footer } = splitMargins(createFragments([span, ...createColumn([FULL_LINE])]), createPage([]), 10);
    return [...header, ...footer].map((line) => line.text);
}

describe("splitMargins", () => {
    it("finds a header", () => {
        expect(findMarginTexts(createSpan("Annual Report", 50, 50))).toEqual(["Annual Report"]);
    });

    it("finds a page number", () => {
        expect(findMarginTexts(createSpan("12", 300, 770))).toEqual(["12"]);
    });

    it("leaves a bold heading at the top of the body", () => {
        expect(findMarginTexts(createSpan("Results", 50, 85, { font: BOLD }))).toEqual([]);
    });

    it("leaves the last line of a paragraph from the previous page", () => {
        expect(findMarginTexts(createSpan("of the lease.", 50, 60))).toEqual([]);
    });
});

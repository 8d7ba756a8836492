import { describe, expect, it } from "vitest";
import type { TaggedElement, TextSpan } from "../layout-page";
import { createColumn, createPage, createSpan, FULL_LINE, getContents } from "../testing/factories";
import { readTaggedBlocks } from "./tagged-blocks";

const HEADING: TaggedElement = { kind: "heading", level: 2, contentIds: ["Rent"] };

/** Uses the text of each span as its marked-content ID. */
function readContents(spans: TextSpan[], taggedElements: TaggedElement[]) {
    const page = createPage(
        spans.map((span) => ({ ...span, contentId: span.text })),
        { taggedElements },
    );
    const blocks = readTaggedBlocks(page, 10);
    return blocks && getContents(blocks);
}

describe("readTaggedBlocks", () => {
    it("follows the order of the tree", () => {
        expect(
            readContents(createColumn(["Pay.", "Rent"]), [HEADING, { kind: "paragraph", contentIds: ["Pay."] }]),
        ).toEqual(["Rent", "Pay."]);
    });

    it("keeps text that the tree omits", () => {
        const elements: TaggedElement[] = [HEADING, { kind: "paragraph", contentIds: [FULL_LINE] }];
        expect(readContents(createColumn(["Rent", FULL_LINE, "Note"]), elements)).toEqual(["Rent", FULL_LINE, "Note"]);
    });

    it("splits text without a role by its geometry", () => {
        const spans = [createSpan("Rent", 50, 100), createSpan("One.", 50, 130), createSpan("Two.", 50, 160)];
        expect(readContents(spans, [HEADING, { kind: "group", contentIds: ["One.", "Two."] }])).toEqual([
            "Rent",
            "One.",
            "Two.",
        ]);
    });

    it("places the cells after a merged cell in their columns", () => {
        const spans = [
            createSpan("a", 50, 100),
            createSpan("b", 150, 100),
            createSpan("c", 250, 100),
            createSpan("d", 150, 120),
            createSpan("e", 250, 120),
        ];
        const table: TaggedElement = {
            kind: "table",
            rows: [
                [["a"], ["b"], ["c"]],
                [["d"], ["e"]],
            ],
        };
        expect(readContents(spans, [table])).toEqual([
            [
                ["a", "b", "c"],
                ["", "d", "e"],
            ],
        ]);
    });

    it("ignores a tree that holds little of the text", () => {
        expect(readContents(createColumn(["Rent", FULL_LINE]), [HEADING])).toBeUndefined();
    });
});

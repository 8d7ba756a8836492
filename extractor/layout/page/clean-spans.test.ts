import { describe, expect, it } from "vitest";
import type { TextSpan } from "../layout-page";
import { createLines, createSpan, REGULAR } from "../testing/factories";
import { cleanSpans } from "./clean-spans";

const cleanLines = (spans: TextSpan[]) => createLines(cleanSpans(spans)).map((line) => line.text);

describe("cleanSpans", () => {
    it("removes the second copy of overprinted text", () => {
        expect(cleanLines([createSpan("Title", 50, 100), createSpan("Title", 50.3, 100)])).toEqual(["Title"]);
    });

    it("attaches a drop cap to the first line", () => {
        const spans = [
            createSpan("T", 50, 112, { fontSize: 30 }),
            createSpan("he rent", 67, 100),
            createSpan("is due", 67, 112),
        ];
        expect(cleanLines(spans)).toEqual(["The rent", "is due"]);
    });

    it("composes a letter with the accent printed over it", () => {
        expect(cleanLines([createSpan("f¨", 50, 100), createSpan("ur", 55, 100)])).toEqual(["für"]);
    });

    it("decodes the bullets of a dingbat font", () => {
        const font = { ...REGULAR };
        const spans = [100, 112].flatMap((y) => [createSpan("q", 50, y, { font }), createSpan("item", 70, y)]);
        expect(cleanLines(spans)).toEqual(["• item", "• item"]);
    });
});

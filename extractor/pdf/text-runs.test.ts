import { describe, expect, it } from "vitest";
import { findMainRotation, readTextRuns } from "./text-runs";

function readRuns(items: { str: string; dir: string; y: number }[]) {
    const textItems = items.map(({ y, ...item }) => ({
        ...item,
        transform: [10, 0, 0, 10, 500, y],
        width: 10,
        height: item.str.length * 10,
        fontName: "f1",
        hasEOL: false,
    }));
    return readTextRuns({ items: textItems, styles: {}, lang: null });
}

describe("findMainRotation", () => {
    it("turns a page that is set in a vertical font", () => {
        expect(findMainRotation(readRuns([{ str: "縦書きの文", dir: "ttb", y: 700 }]), 0)).toBe(270);
    });

    it("turns a page whose upright glyphs are stacked one by one", () => {
        expect(
            findMainRotation(
                readRuns([..."縦書きの文"].map((str, index) => ({ str, dir: "ltr", y: 700 - index * 10 }))),
                0,
            ),
        ).toBe(270);
    });

    it("ignores a page rotation that the text contradicts", () => {
        expect(findMainRotation(readRuns([{ str: "Rent", dir: "ltr", y: 700 }]), 90)).toBe(0);
    });
});

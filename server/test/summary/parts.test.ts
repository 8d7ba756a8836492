import { expect, it } from "vitest";
import { planParts } from "../../src/modules/summary/parts.js";
import { buildSections } from "../support/factories.js";

it("divides a single long Section into parts within the limit, losing nothing", () => {
    const text = "A sentence of the report. ".repeat(40_000);

    const texts = planParts(buildSections([text])).map((passages) => passages.map((passage) => passage.text).join(""));

    expect(texts.map(({ length }) => length <= 400_000)).toEqual([true, true, true]);
    expect(texts.join("")).toBe(text);
});

it("sends markers and table cells as text", () => {
    const tableCells = [
        ["Item", "Amount"],
        ["Rent", "900"],
    ];

    const [passages] = planParts(
        buildSections([
            { marker: "4.2", text: "Rent" },
            { kind: "table", tableCells },
        ]),
    );

    expect(passages?.map(({ text }) => text)).toEqual(["4.2 Rent", "Item | Amount\nRent | 900"]);
});

it("bounds the passages of a part, whose IDs outweigh very short texts", () => {
    const parts = planParts(buildSections(Array<string>(100_000).fill("word")));

    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThanOrEqual(20_000);
});

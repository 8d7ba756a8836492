import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { splitText } from "../src/split-text.js";

describe("splitText", () => {
    it.each([
        ["sentences", "One is here. Two is here. Three.", 26, ["One is here. Two is here. ", "Three."]],
        ["Chinese sentences", "今天下雨。明天晴天。", 7, ["今天下雨。", "明天晴天。"]],
        ["words", "alpha beta gamma", 13, ["alpha beta ", "gamma"]],
        ["characters of two code units", "𝐀𝐁𝐂", 5, ["𝐀𝐁", "𝐂"]],
    ])("splits between %s", (_boundary, text, maxLength, expected) => {
        expect(splitText(text, maxLength)).toEqual(expected);
    });

    it("loses no character and keeps the limit", () => {
        const property = fc.property(fc.string({ unit: "grapheme", size: "large" }), (text) => {
            const pieces = splitText(text, 20);
            return pieces.join("") === text && pieces.every(({ length }) => length <= 20);
        });

        expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
    });
});

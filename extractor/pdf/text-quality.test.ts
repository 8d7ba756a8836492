import { describe, expect, it } from "vitest";
import { isGarbledText } from "./text-quality";

describe("isGarbledText", () => {
    it.each([
        ["control characters", "\u0001\u0002\u0003\u0004 \u0005\u0006\u0007 ".repeat(5)],
        ["a wrong encoding", '7K#H$ W%H&Q D@Q\\W !"#$% S^D`V '.repeat(3)],
        ["words with unmapped glyphs", "एक शोध रत \ufffdवद्याथ\ufffd है और वह पढ़ता है"],
        ["Devanagari in drawing order", "एक शोध रत िवद्यार्थी है और वह पढ़ता है"],
    ])("detects %s", (_, text) => {
        expect(isGarbledText(text)).toBe(true);
    });

    it.each([
        ["prose", "The tenant pays the rent on the first day of each month."],
        ["private-use bullets", "\uf0b7 Rent \uf0b7 Deposit \uf0b7 Parking \uf0b7 Insurance"],
        ["figures", "$1,450.00 (12.5%) $2,900.00 (25.0%) #1 #2"],
        ["Hindi", "एक शोध रत विद्यार्थी है और वह पढ़ता है"],
    ])("accepts %s", (_, text) => {
        expect(isGarbledText(text)).toBe(false);
    });
});

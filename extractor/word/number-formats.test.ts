import { expect, it } from "vitest";
import { formatNumber } from "./number-formats";

it.each([
    ["lowerLetter", 28, "bb"],
    ["upperRoman", 1949, "MCMXLIX"],
    ["decimalZero", 7, "07"],
    ["ordinal", 22, "22nd"],
    ["cardinalText", 42, "Forty-two"],
    ["ordinalText", 20, "Twentieth"],
    ["ordinalText", 21, "Twenty-first"],
    ["chineseCounting", 10, "十"],
    ["chineseCountingThousand", 105, "一百零五"],
    ["japaneseCounting", 105, "百五"],
    ["hebrew1", 15, "טו"],
    ["russianLower", 3, "в"],
    ["decimalEnclosedCircle", 21, "21"],
    ["lowerLetter", 1_000_000_000, "1000000000"],
    ["constructor", 3, "3"],
    ["none", 3, ""],
])("formats %s %i as %s", (format, value, expected) => {
    expect(formatNumber(value, format)).toBe(expected);
});

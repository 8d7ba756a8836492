import { describe, expect, it } from "vitest";
import { getDecimalDepth, getLabelStyle, parseHeadingMarker, parseMarker } from "./list-markers";

describe("parseMarker", () => {
    it.each(["•", "-", "1.", "12)", "4.2", "4.2.1.", "A.1", "(a)", "(iv)", "III.", "[7]", "§ 3", "第三条", "（一）"])(
        "splits off %s",
        (label) => {
            expect(parseMarker(`${label} Rent is due`)).toEqual({ label, text: "Rent is due" });
        },
    );

    it.each(["2027 was warm", "3 keys", "z. B. heute", "-5 degrees", "1,450.00 is due", "(see below) now"])(
        "finds none in %s",
        (text) => {
            expect(parseMarker(text)).toBeUndefined();
        },
    );
});

describe("parseHeadingMarker", () => {
    it("accepts a number without punctuation", () => {
        expect(parseHeadingMarker("3 Results")).toEqual({ label: "3", text: "Results" });
    });
});

describe("getDecimalDepth", () => {
    it("counts the components of a decimal label", () => {
        expect(["4.", "4.2", "4.2.1.", "(a)"].map(getDecimalDepth)).toEqual([1, 2, 3, 0]);
    });
});

describe("getLabelStyle", () => {
    it("reads (i) as a letter after (h)", () => {
        expect(getLabelStyle("(i)", ["(h)"])).toBe("(a)");
    });

    it("reads (i) as a numeral after another letter", () => {
        expect(getLabelStyle("(i)", ["(b)"])).toBe("(i)");
    });
});

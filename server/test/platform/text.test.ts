import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sanitizeJson, sanitizeText } from "../../src/text.js";

describe("sanitizeText", () => {
    it("drops NUL, replaces a lone surrogate and keeps a pair", () => {
        expect(sanitizeText("a\0\udc00📄")).toBe("a\uFFFD📄");
    });
});

describe("sanitizeJson", () => {
    it("keeps an escaped surrogate pair", () => {
        expect(JSON.parse(sanitizeJson(String.raw`"\uD83D\udcc4"`))).toBe("📄");
    });

    it("agrees with sanitizeText on strings of escapes and their look-alikes", () => {
        const unit = fc.constantFrom("\0", "\ud800", "\udc00", "\\", "u0000", "ud800", '"', "a");

        fc.assert(
            fc.property(fc.string({ unit }), (text) => {
                expect(JSON.parse(sanitizeJson(JSON.stringify(text)))).toBe(sanitizeText(text));
            }),
            { seed: 1, numRuns: 2000 },
        );
    });
});

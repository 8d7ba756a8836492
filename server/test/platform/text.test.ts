import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sanitizeJson } from "../../src/text.js";

describe("sanitizeJson", () => {
    it("keeps an escaped surrogate pair", () => {
        expect(JSON.parse(sanitizeJson(String.raw`"\uD83D\udcc4"`))).toBe("📄");
    });

    it("changes only NUL and lone surrogates among escapes and similar text", () => {
        const unit = fc.constantFrom("\0", "\ud800", "\udc00", "\\", "u0000", "ud800", '"', "a");

        fc.assert(
            fc.property(fc.string({ unit }), (text) => {
                expect(JSON.parse(sanitizeJson(JSON.stringify(text)))).toBe(text.toWellFormed().replaceAll("\0", ""));
            }),
            { seed: 1, numRuns: 2000 },
        );
    });
});

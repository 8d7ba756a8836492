import { OPS } from "pdfjs-dist/legacy/build/pdf.mjs";
import { describe, expect, it } from "vitest";
import { repairRuns } from "./glyph-repair";

function repairText(text: string, glyphs: (string | number)[]) {
    const entries = glyphs.map((glyph) => (typeof glyph === "number" ? glyph : { unicode: glyph }));
    const run = { text, fontId: "f1", fontSize: 10, x: 0, y: 0, length: 50, angle: 0 };
    return repairRuns([run], { fnArray: [OPS.showText], argsArray: [[entries]] })[0].text;
}

describe("repairRuns", () => {
    it("restores the words of letter-spaced text from its space glyphs", () => {
        expect(repairText("T H E E N D", [..."THE END"])).toBe("THE END");
    });

    it("restores the words of letter-spaced text from its wider advances", () => {
        expect(repairText("T H E E N D", ["T", -150, "H", -150, "E", -500, "E", -150, "N", -150, "D"])).toBe("THE END");
    });

    it("restores the letter order of an Arabic ligature", () => {
        expect(repairText("سالم", ["م", "لا", "س"])).toBe("سلام");
    });

    it("keeps Arabic letters that are separate glyphs", () => {
        expect(repairText("سالم", ["م", "ل", "ا", "س"])).toBe("سالم");
    });
});

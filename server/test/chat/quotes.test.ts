import { describe, expect, it } from "vitest";
import { findQuote } from "../../src/modules/chat/answering/quotes.js";
import { splitIntoPassages } from "../../src/modules/chat/retrieval/passages.js";
import type { Section } from "../../src/modules/documents/schemas.js";

function buildPassage(fields: Partial<Section>) {
    const section: Section = { id: "", order: 0, kind: "paragraph", text: "", page: 1, ...fields };
    return { section, text: splitIntoPassages(section).join("") };
}

describe("findQuote", () => {
    it.each([
        ["case", "The TENANT pays.", "the tenant pays", "The TENANT pays"],
        ["spacing", "three\u00a0 months’\nnotice", "three months' notice", "three\u00a0 months’\nnotice"],
        ["a ligature", "a ﬁxed term", "fixed term", "ﬁxed term"],
        ["Unicode form", "le de\u0301po\u0302t est", "dépôt", "de\u0301po\u0302t"],
        ["character width", "賃料は９５０円とする", "950円", "９５０円"],
        ["number format", "Die Miete: 1.250,50 Euro", "1,250.50 Euro", "1.250,50 Euro"],
    ])("returns the Section's own spelling when the quote differs in %s", (_name, text, quote, expected) => {
        expect(findQuote(buildPassage({ text }), quote)).toBe(expected);
    });

    it.each([
        ["another number", "The rent is 590 euros"],
        ["an omitted word", "The rent is payable"],
        ["an ellipsis", "The rent … euros"],
        ["only punctuation", "."],
        ["nothing", ""],
    ])("does not find a quote with %s", (_name, quote) => {
        const passage = buildPassage({ text: "The rent is 950 euros. The rent is not payable in cash." });

        expect(findQuote(passage, quote)).toBeUndefined();
    });

    it.each([
        ["the end of a longer number", "The rent is 1,950 euros.", "950 euros"],
        ["the start of a longer number", "The rent is 9500 euros.", "The rent is 950"],
        ["a number with a decimal separator", "The rate is 1.5 percent.", "15 percent"],
    ])("does not take %s for the quoted number", (_name, text, quote) => {
        expect(findQuote(buildPassage({ text }), quote)).toBeUndefined();
    });

    it("cuts a quote after 15 words", () => {
        const text = "a b c d e f g h i j k l m n o p q";

        expect(findQuote(buildPassage({ text }), text)).toBe("a b c d e f g h i j k l m n o");
    });

    it("reduces a quote that spans cells to its longest cell", () => {
        const passage = buildPassage({ kind: "table", tableCells: [["Heating and water", "120"]] });

        expect(findQuote(passage, "Heating and water 120")).toBe("Heating and water");
    });
});

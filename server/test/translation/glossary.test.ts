import { describe, expect, it } from "vitest";
import { extendGlossary, findIgnoredTerms, selectEntries } from "../../src/modules/translation/glossary.js";
import { sampleEvenly } from "../../src/modules/translation/initial-glossary.js";
import { countTerms, createTermPattern } from "../../src/modules/translation/term-matching.js";

function buildGlossary(...terms: string[]) {
    return terms.map((term) => ({ term, rendering: term }));
}

function findIgnored(rendering: string, language: string, translatedText: string, sourceText = "The lease agreement.") {
    return findIgnoredTerms([{ term: "lease agreement", rendering }], sourceText, translatedText, language);
}

describe("findIgnoredTerms", () => {
    it.each([
        ["a case ending", "Mietvertrag", "de", "Ende des Mietvertrags"],
        ["a plural with an umlaut", "Mietvertrag", "de", "Alle Mietverträge"],
        ["a compound", "Mietvertrag", "de", "Der Gewerbemietvertrag"],
        ["endings on each word", "арендный договор", "ru", "по арендному договору"],
        ["a changed preposition", "contrat de bail", "fr", "les contrats du bail"],
        ["a changed stem ending", "vuokrasopimus", "fi", "vuokrasopimuksen ehdot"],
        ["an attached preposition", "عقد الإيجار", "ar", "بعقد إيجار جديد"],
        ["an attached particle", "임대차 계약", "ko", "임대차 계약을 체결한다"],
        ["text without spaces", "租赁协议", "zh-Hans", "本租赁协议生效"],
        ["a noun class prefix", "mkataba", "sw", "mikataba yote"],
    ])("accepts %s", (_form, rendering, language, translatedText) => {
        expect(findIgnored(rendering, language, translatedText)).toEqual([]);
    });

    it.each([
        ["Mietvertrag", "de", "Der Pachtvertrag"],
        ["Mietvertrag", "de", "Die Mietvereinbarung"],
        ["contrat de bail", "fr", "le contrat de location"],
        ["租赁协议", "zh-Hans", "本租赁合同生效"],
    ])("reports a synonym of %s", (rendering, language, translatedText) => {
        expect(findIgnored(rendering, language, translatedText)).toEqual(["lease agreement"]);
    });

    it("accepts a pronoun for a repetition", () => {
        const sourceText = "The lease agreement and the lease agreement's annex";

        expect(findIgnored("Mietvertrag", "de", "Der Mietvertrag und sein Anhang", sourceText)).toEqual([]);
    });
});

describe("countTerms", () => {
    it.each([
        ["a plural", "Two lease agreements", ["lease agreement"]],
        ["capitals and a line break", "LEASE\nAGREEMENT", ["lease agreement"]],
        ["only the longest term", "the lease agreement", ["lease agreement"]],
        ["no term inside a word", "Please release it", []],
        ["a defined term", "during the Term", ["Term"]],
        ["no defined term in lower case", "a technical term", []],
        ["a Latin term inside Chinese", "使用API进行", ["API"]],
        ["no acronym in a capitalized word", "It is due.", []],
    ])("finds %s", (_case, text, expected) => {
        const counts = countTerms(text, buildGlossary("lease", "lease agreement", "Term", "API", "IT"));

        expect([...counts.keys()].map(({ term }) => term)).toEqual(expected);
    });
});

describe("createTermPattern", () => {
    it.each([
        ["договор аренды", "по договору аренды", true],
        ["租赁协议", "本租赁协议生效", true],
        ["C++ (compiler)", "a C++ (compiler) flag", true],
        ["lease agreement", "they agreed on the lease", false],
        ["rent", "the current year", false],
        ["IT", "an item", false],
        ["API 接口", "使用API接口", true],
        ["long term lease", "a long-term lease", true],
        ["aaaa aaaa", "aaaaaaaa", false],
    ])("for %s in %s gives %s", (term, text, expected) => {
        expect(createTermPattern(term).test(text)).toBe(expected);
    });
});

describe("extendGlossary", () => {
    it("keeps the earliest rendering", () => {
        const glossary = [{ term: "tenant", rendering: "Mieter" }];

        expect(extendGlossary(glossary, [{ term: "Tenant", rendering: "Pächter" }])).toEqual(glossary);
    });

    it("leaves out empty and overlong entries", () => {
        expect(extendGlossary([], buildGlossary("", "12", "x".repeat(121)))).toEqual([]);
    });
});

it("selects for a request only the entries that occur in it", () => {
    expect(selectEntries(buildGlossary("tenant", "landlord"), "Both tenants sign.", "en")).toEqual(
        buildGlossary("tenant"),
    );
});

it("samples a long document to its end within the limit", () => {
    const texts = Array.from({ length: 100 }, (_, index) => String(index).padStart(10));

    expect(sampleEvenly(texts, 40).map(Number)).toEqual([24, 49, 74, 99]);
});

import { describe, expect, it } from "vitest";
import type { LanguageCode } from "../../src/languages.js";
import { findMisalignedIndexes } from "../../src/modules/translation/validation/alignment.js";
import { validateSegments } from "../../src/modules/translation/validation/validate-segments.js";

const ENGLISH =
    "The tenant must keep the rooms clean and must tell the landlord about any damage as soon as it is found.";
const GERMAN =
    "Der Mieter muss die Räume sauber halten und dem Vermieter jeden Schaden melden, sobald er entdeckt wird.";
const CHINESE = "承租人必须保持房间清洁，并在发现任何损坏后立即通知出租人。";

function listCodes(
    sourceText: string,
    translatedText: string,
    isUnchanged = false,
    targetLanguage: LanguageCode = "de",
) {
    const output = { sourceText, translatedText, isUnchanged };
    const [segment] = validateSegments([output], { sourceLanguage: "en", targetLanguage });
    return segment?.warnings.map(({ code }) => code);
}

function findMisaligned(sourceTexts: string[], translatedTexts: string[]) {
    const pairs = sourceTexts.map((sourceText, index) => ({
        sourceText,
        translatedText: translatedTexts[index] ?? "",
    }));
    return [...findMisalignedIndexes(pairs)].sort();
}

describe("unchanged text", () => {
    it.each([
        ["a name", "Harbour Street Holdings Ltd"],
        ["a word spelled the same", "Information"],
        [
            "a reference",
            "Meyer A and Chen L. 2019. On the stability of layered soils under repeated heavy loads. Soil Letters.",
        ],
        ["code", "for (const row of rows) { total += row.amount * rates[row.currency]; } return round(total, digits);"],
        ["text in the target language", GERMAN],
    ])("accepts %s that the model declares unchanged", (_kind, text) => {
        expect(listCodes(text, "", true)).toEqual([]);
    });

    it.each(["https://example.test/terms", "E = mc²", "ISO 9001", "max_retry_count", "config.json", GERMAN])(
        "accepts an undeclared copy of %s",
        (text) => {
            expect(listCodes(text, text)).toEqual([]);
        },
    );

    it.each([ENGLISH, "Payment terms", "DEFINITIONS", "付款条件"])("refuses an undeclared copy of %s", (text) => {
        expect(listCodes(text, text)).toEqual(["untranslated"]);
    });

    it("refuses a copy that differs only in case, spacing and punctuation", () => {
        expect(listCodes('The "rent" is due.', "the „Rent“ is  due")).toEqual(["untranslated"]);
    });

    it("keeps the target language's punctuation around a name", () => {
        const output = { sourceText: '"NATO", 1.5', translatedText: "„NATO“, 1,5", isUnchanged: false };

        expect(validateSegments([output], { sourceLanguage: "en", targetLanguage: "de" })).toEqual([
            { text: "„NATO“, 1,5", warnings: [] },
        ]);
    });

    it("is not mistaken for the gap that a shift leaves", () => {
        const outputs = [
            { sourceText: "Signed by him", translatedText: "Von Miller unterschrieben", isUnchanged: false },
            { sourceText: "John Miller", translatedText: "", isUnchanged: true },
        ];

        const segments = validateSegments(outputs, { sourceLanguage: "en", targetLanguage: "de" });

        expect(segments.flatMap(({ warnings }) => warnings)).toEqual([]);
    });

    it("refuses foreign prose even if the model declares it unchanged", () => {
        expect(listCodes(ENGLISH, "", true)).toEqual(["untranslated"]);
    });

    it.each(["", "..."])("refuses %j as a translation", (text) => {
        expect(listCodes("ISO 9001", text)).toEqual(["untranslated"]);
    });
});

describe("length", () => {
    it("accepts a dense script", () => {
        expect(listCodes(ENGLISH, CHINESE, false, "zh-Hans")).toEqual([]);
    });

    it("accepts an expanded abbreviation", () => {
        expect(listCodes("GDP", "валовой внутренний продукт", false, "ru")).toEqual([]);
    });

    it("reports a paragraph that lost most of its sentences", () => {
        expect(listCodes(`${ENGLISH} `.repeat(3), GERMAN)).toEqual(["length_mismatch"]);
    });

    it("reports an added explanation", () => {
        expect(listCodes("Rent", `Miete. ${GERMAN}`)).toEqual(["length_mismatch"]);
    });
});

describe("findMisalignedIndexes", () => {
    it("finds a shift by the names and numbers that moved", () => {
        const sourceTexts = ["Summary", "Offices", "Lisbon has 12 desks", "Porto has 30 desks"];

        expect(findMisaligned(sourceTexts, ["摘要", "Lisbon有12张桌子", "Porto有30张桌子"])).toEqual([1, 2]);
    });

    it("finds a shift by lengths alone", () => {
        const sourceTexts = ["Duties", ENGLISH, "Repairs", ENGLISH.toUpperCase()];

        expect(findMisaligned(sourceTexts, [CHINESE, "维修", CHINESE])).toEqual([0, 1, 2]);
    });

    it("finds one translation given for two segments", () => {
        const otherText =
            "The landlord must heat the building in winter and must repair the roof whenever it starts to leak.";

        expect(findMisaligned([ENGLISH, otherText], [CHINESE, CHINESE])).toEqual([0, 1]);
    });

    it("accepts the segments around a dropped one", () => {
        expect(findMisaligned(["Duties", ENGLISH, "Repairs", "Keys"], ["义务", CHINESE, "", "钥匙"])).toEqual([]);
    });

    it("accepts a name that replaces a pronoun", () => {
        const sourceTexts = ["Miller signs first.", "He then pays."];

        expect(findMisaligned(sourceTexts, ["Miller unterschreibt zuerst.", "Danach zahlt Miller."])).toEqual([]);
    });
});

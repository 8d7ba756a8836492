import { expect, it } from "vitest";
import { findChangedNumbers } from "../../src/modules/translation/validation/numbers.js";

it.each([
    ["separators", "1,250.50 euros", "de", "1.250,50 Euro"],
    ["a narrow space as separator", "1,250,000.5 euros", "fr", "1\u202f250\u202f000,5 euros"],
    ["Swiss apostrophes", "12,500 francs", "de", "12’500 Franken"],
    ["Indian grouping", "1,250,000 rupees", "hi", "12,50,000 रुपये"],
    ["labels that look like a scale abbreviation", "nodes i7 t2", "de", "Knoten i7 t2"],
    ["no grouping", "1,250 euros", "es", "1250 euros"],
    ["dropped zero cents", "1,200.00 euros", "de", "1.200 Euro"],
    ["Arabic digits", "1,250.5 euros", "ar", "١٬٢٥٠٫٥ يورو"],
    ["Bengali digits", "in 2025", "bn", "২০২৫ সালে"],
    ["full-width digits", "45 days", "ja", "４５日"],
    ["a month in digits", "March 21, 2025", "de", "21.03.2025"],
    ["a reordered date", "2025-03-21", "fr", "21 mars 2025"],
    ["a Japanese date", "21 March 2025", "ja", "2025年3月21日"],
    ["a 24-hour time", "at 5:30 p.m.", "de", "um 17.30 Uhr"],
    ["added minutes", "at 5 pm", "de", "um 17:00 Uhr"],
    ["myriads", "1.5 million people", "zh-Hans", "150万人"],
    ["compound myriads", "150 million yen", "ja", "1億5000万円"],
    ["Korean compound myriads", "150 million won", "ko", "1억 5천만 원"],
    ["myriads with a remainder", "45,000 yen", "ja", "4万5000円"],
    ["the long scale", "3 billion", "de", "3 Milliarden"],
    ["a scale of two words", "3 billion", "es", "3 mil millones"],
    ["thousands of millions", "3 billion", "es", "3000 millones"],
    ["a unit that looks like a scale word", "5 t of sand", "da", "5 t sand"],
    ["lakhs", "2.5 million people", "hi", "25 लाख लोग"],
    ["a scale word in digits", "30 to 50 thousand", "de", "30.000 bis 50.000"],
    ["a Buddhist year", "in 2025", "th", "ในปี 2568"],
    ["Han numerals", "Article 23", "zh-Hans", "第二十三条"],
    ["Roman numerals", "the 19 century", "fr", "le XIXe siècle"],
    ["a small count in words", "within 3 days", "de", "binnen drei Tagen"],
    ["words in digits", "within thirty days", "ja", "30日以内"],
    ["a decade in words", "in the 1970s", "de", "in den Siebzigern"],
    ["a completed range of years", "1990–95", "de", "1990 bis 1995"],
    ["a superscript unit", "40 m2", "de", "40 m²"],
    ["spaces in a list", "see 13,14,15", "de", "siehe 13, 14, 15"],
    ["a typographic minus sign", "at -15 °C", "de", "bei −15 °C"],
    ["a minus sign before a currency", "a balance of -$250", "fr", "un solde de -250 $"],
    ["a trailing minus sign", "at -15 °C", "ar", "عند 15- درجة"],
    ["an accounting minus sign", "a change of -250", "ja", "増減は△250"],
    ["a number with both signs, reordered", "from 15 to -15", "de", "bis -15 ab 15"],
    ["a range in words", "pages 15-30 and 40 -50", "de", "Seiten 15 bis 30 und 40 bis 50"],
    ["a range of percentages in words", "by 15%-30%", "de", "um 15 bis 30 %"],
    ["a dropped hyphen", "type B-52", "de", "Typ B52"],
] as const)("accepts %s", (_format, sourceText, targetLanguage, translatedText) => {
    expect(findChangedNumbers(sourceText, translatedText, { sourceLanguage: "en", targetLanguage })).toEqual([]);
});

it.each([
    ["a changed digit", "1,250 euros", "1.350 Euro", ["1,250"]],
    ["a changed small number", "within 3 days", "binnen 4 Tagen", ["3"]],
    ["a lost decimal separator", "1.5 percent", "15 Prozent", ["1.5"]],
    ["thousands read as a fraction", "1,500 euros", "1,5 Euro", ["1,500"]],
    ["added zeros", "2,500 euros", "2.500.000 Euro", ["2,500"]],
    ["an omitted number", "within 45 days", "binnen Tagen", ["45"]],
    ["another century", "in 1995", "im Jahr 2095", ["1995"]],
    ["a changed clause number", "clause 4.2.1", "Klausel 4.2.3", ["4.2.1"]],
    ["one of two equal numbers changed", "50 and 50", "50 und 60", ["50"]],
    [
        "the last digit of a long number",
        "no. 12345678901234567890",
        "Nr. 12345678901234567891",
        ["12345678901234567890"],
    ],
    ["a false friend of a scale word", "3 billion", "3 Billionen", ["3"]],
    ["a wrong scale", "1.5 million", "15.000.000", ["1.5"]],
    ["a lost minus sign", "at -15 °C", "bei 15 °C", ["-15"]],
    ["a lost minus sign of a small number", "a change of −3", "eine Änderung von 3", ["−3"]],
    ["a lost minus sign before a currency", "a balance of -$1,250.50", "ein Saldo von 1.250,50 $", ["-$1,250.50"]],
    ["one of two minus signs lost", "(-0.5, -0.5)", "(-0,5; 0,5)", ["-0.5"]],
])("reports %s", (_change, sourceText, translatedText, expected) => {
    const languages = { sourceLanguage: "en", targetLanguage: "de" } as const;

    expect(findChangedNumbers(sourceText, translatedText, languages)).toEqual(expected);
});

it("reports millions translated as myriads", () => {
    const languages = { sourceLanguage: "en", targetLanguage: "zh-Hans" } as const;

    expect(findChangedNumbers("30 million people", "30万人", languages)).toEqual(["30"]);
});

import { expect, it } from "vitest";
import { detectLanguage } from "./detect-language";

const ENGLISH =
    "The tenant must pay the rent on the first day of each month and keep the apartment clean and in good repair. ";
const GERMAN =
    "Der Mieter muss die Miete am ersten Tag des Monats zahlen und die Wohnung sauber und in gutem Zustand halten. ";

it.each([
    ["en", ENGLISH],
    ["de", GERMAN],
    ["zh-Hans", "承租人应当在每月五日前支付租金，押金应当在合同终止后退还。"],
    ["zh-Hant", "承租人應當在每月五日前支付租金，押金應當在合約終止後退還。"],
    ["ja", "借主は毎月五日までに家賃を支払わなければならない。"],
    ["ar", "يدفع المستأجر الإيجار في اليوم الأول من كل شهر ويعاد مبلغ التأمين خلال ثلاثين يوما من انتهاء العقد"],
    ["he", "השוכר ישלם את דמי השכירות בתחילת כל חודש והפיקדון יוחזר בתוך שלושים ימים"],
    [
        "fil",
        "Ang nangungupahan ay dapat magbayad ng upa sa unang araw ng bawat buwan at panatilihing malinis ang kanyang tirahan.",
    ],
])("detects %s", (language, text) => {
    expect(detectLanguage(text)).toBe(language);
});

it("prefers the body's language to that of an abstract", () => {
    expect(detectLanguage(ENGLISH.repeat(25) + GERMAN.repeat(200))).toBe("de");
});

it.each(["Invoice 42", "12.50 13.75 ".repeat(100), "Section 1 ".repeat(100)])(
    "gives null for too few words",
    (text) => {
        expect(detectLanguage(text)).toBeNull();
    },
);

import { listLanguages, matchLanguage } from "@/utils/languages";

it.each([
    ["de-AT", "de"],
    ["zh-TW", "zh-Hant"],
    ["zh-Hans-HK", "zh-Hans"],
    ["nb-NO", "no"],
    ["iw-IL", "he"],
    ["tlh", null],
])("matches the tag %s to %s", (tag, expected) => {
    expect(matchLanguage(tag)).toBe(expected);
});

it("offers at least 100 languages", () => {
    expect(listLanguages().length).toBeGreaterThanOrEqual(100);
});

it("has an English name for every language", () => {
    expect(listLanguages().filter(({ code, englishName }) => englishName === code)).toEqual([]);
});

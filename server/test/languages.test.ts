import { expect, it } from "vitest";
import { getLanguageDirection, getLanguageName, LANGUAGE_CODES } from "../src/languages.js";

it("has an English name for every target language", () => {
    expect(LANGUAGE_CODES.filter((code) => getLanguageName(code) === code)).toEqual([]);
});

it("knows which target languages are written from right to left", () => {
    const codes = LANGUAGE_CODES.filter((code) => getLanguageDirection(code) === "rtl");

    expect(codes).toEqual(["ar", "dv", "fa", "he", "ps", "sd", "ug", "ur", "yi"]);
});

import { existsSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { getLanguageScript, LANGUAGE_CODES } from "../../src/languages.js";
import {
    getScriptFont,
    listFallbackFonts,
    readFontFaces,
    resolveFontFile,
    SERIF_FONT,
} from "../../src/modules/exports/fonts.js";

const TARGET_SCRIPTS = [...new Set(LANGUAGE_CODES.map(getLanguageScript))];

/** ISO 15924 codes that name a variant or a mixture, and so are not a Unicode script. */
const SAMPLE_BY_SCRIPT: Record<string, string> = { Hans: "简", Hant: "繁", Jpan: "あア語", Kore: "한" };
const BASIC_PLANE = Array.from({ length: 0xd800 }, (_value, codePoint) => String.fromCodePoint(codePoint)).join("");

/** Returns the first letters that Unicode assigns to `script`. */
function getSampleLetters(script: string) {
    const letters = SAMPLE_BY_SCRIPT[script] ?? BASIC_PLANE.match(new RegExp(`[\\p{L}&&\\p{sc=${script}}]`, "gv"));
    return [...(letters ?? "")].slice(0, 20);
}

/** Returns the file that the @font-face rules choose for `letter`. */
function findFontFile(fontFaces: string, letter: string) {
    const faces = [...fontFaces.matchAll(/url\((.+?)\)[^}]*unicode-range: ([^;]+);/g)];
    const face = faces.find(([, , ranges = ""]) => {
        const characterClass = ranges.replace(/(?:U\+)?([\da-f]+)/gi, "\\u{$1}").replaceAll(",", "");
        return new RegExp(`[${characterClass}]`, "u").test(letter);
    });
    return face?.[1] && resolveFontFile(face[1]);
}

describe("the bundled fonts", () => {
    it.each(TARGET_SCRIPTS)("have a file for the letters of the target script %s", async (script) => {
        const fontFaces = await readFontFaces(getScriptFont(script) ?? SERIF_FONT);
        const letters = getSampleLetters(script);

        const missingLetters = letters.filter((letter) => !existsSync(findFontFile(fontFaces, letter) ?? ""));

        expect(letters).not.toEqual([]);
        expect(missingLetters).toEqual([]);
    });

    it("include the font of a script that is only quoted in the text", () => {
        const families = listFallbackFonts("The Thai word is สัญญา.").map(({ family }) => family);

        expect(families).toContain("Noto Sans Thai");
    });

    it.each(["/fastify/package.json", "/@fontsource/literata/files/../package.json"])("do not serve %s", (urlPath) => {
        expect(resolveFontFile(urlPath)).toBeUndefined();
    });
});

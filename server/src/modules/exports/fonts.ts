import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

/** A font of a Fontsource package, which splits it into files by Unicode range. */
export interface Font {
    family: string;
    packageName: string;
    stylesheetNames: string[];
}

interface ScriptFont extends Font {
    /** Matches the characters for which the font is loaded. */
    characters: RegExp;
}

function defineFont(family: string, stylesheetNames = ["400.css", "600.css"]): Font {
    return { family, packageName: `@fontsource/${family.toLowerCase().replaceAll(" ", "-")}`, stylesheetNames };
}

function defineScriptFont(script: string, name: string): [string, ScriptFont] {
    return [script, { ...defineFont(`Noto Sans ${name}`), characters: new RegExp(`\\p{Script=${script}}`, "u") }];
}

function defineCjkFont(script: string, region: string, characters: RegExp): [string, ScriptFont] {
    const packageName = `@fontsource-variable/noto-sans-${region.toLowerCase()}`;
    return [
        script,
        { family: `Noto Sans ${region} Variable`, packageName, stylesheetNames: ["index.css"], characters },
    ];
}

/** For reading text in the Latin, Cyrillic and Greek scripts. */
export const SERIF_FONT = defineFont("Literata");
/** For tables and labels in those scripts, and for their letters that the serif lacks. */
export const SANS_FONT = defineFont("Noto Sans");

const SYMBOL_FONTS = ["Symbols", "Symbols 2", "Math"].map((name) => defineFont(`Noto Sans ${name}`, ["400.css"]));

/** No CJK font has every ideograph, so they stand in for each other. */
const IDEOGRAPHS = /[\p{Script=Han}\u3000-\u30ff\uff00-\uffef]/u;

/** By ISO 15924 code. */
const FONT_BY_SCRIPT = new Map([
    defineScriptFont("Arab", "Arabic"),
    defineScriptFont("Armn", "Armenian"),
    defineScriptFont("Beng", "Bengali"),
    defineScriptFont("Deva", "Devanagari"),
    defineScriptFont("Ethi", "Ethiopic"),
    defineScriptFont("Geor", "Georgian"),
    defineScriptFont("Gujr", "Gujarati"),
    defineScriptFont("Guru", "Gurmukhi"),
    defineScriptFont("Hebr", "Hebrew"),
    defineScriptFont("Khmr", "Khmer"),
    defineScriptFont("Knda", "Kannada"),
    defineScriptFont("Laoo", "Lao"),
    defineScriptFont("Mlym", "Malayalam"),
    defineScriptFont("Mtei", "Meetei Mayek"),
    defineScriptFont("Mymr", "Myanmar"),
    defineScriptFont("Orya", "Oriya"),
    defineScriptFont("Sinh", "Sinhala"),
    defineScriptFont("Taml", "Tamil"),
    defineScriptFont("Telu", "Telugu"),
    defineScriptFont("Thaa", "Thaana"),
    defineScriptFont("Thai", "Thai"),
    defineCjkFont("Hans", "SC", IDEOGRAPHS),
    defineCjkFont("Hant", "TC", IDEOGRAPHS),
    defineCjkFont("Jpan", "JP", IDEOGRAPHS),
    defineCjkFont("Kore", "KR", /[\p{Script=Hangul}\p{Script=Han}]/u),
]);

const ALL_FONTS = [SERIF_FONT, SANS_FONT, ...FONT_BY_SCRIPT.values(), ...SYMBOL_FONTS];

/** Returns the font of a script other than Latin, Cyrillic and Greek, if one is bundled. */
export function getScriptFont(script: string): Font | undefined {
    return FONT_BY_SCRIPT.get(script);
}

/** Returns the fonts that `text` may need, with the sans-serif first and the symbol fonts last. */
export function listFallbackFonts(text: string): Font[] {
    const scriptFonts = [...FONT_BY_SCRIPT.values()].filter(({ characters }) => characters.test(text));
    return [SANS_FONT, ...scriptFonts, ...SYMBOL_FONTS];
}

/** Returns the @font-face rules of a font, whose URLs are paths that `resolveFontFile` accepts. */
export async function readFontFaces({ packageName, stylesheetNames }: Font): Promise<string> {
    const stylesheets = await Promise.all(
        stylesheetNames.map((name) => readFile(require.resolve(`${packageName}/${name}`), "utf8")),
    );
    const rules = stylesheets.join("\n").replaceAll("url(./", `url(/${packageName}/`);
    // This package labels its one complete file as the Latin subset, which would exclude every mathematical sign.
    return packageName.endsWith("-math") ? rules.replace(/unicode-range:[^;]+;/, "") : rules;
}

/** Returns the file that a URL path names, if it belongs to a bundled font. */
export function resolveFontFile(urlPath: string): string | undefined {
    const font = ALL_FONTS.find(({ packageName }) => path.posix.dirname(urlPath) === `/${packageName}/files`);
    return font && require.resolve(urlPath.slice(1));
}

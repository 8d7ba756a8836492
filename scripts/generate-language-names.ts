import { readFileSync, writeFileSync } from "node:fs";

const INTERFACE_LANGUAGES = ["en", "es", "de", "fr", "zh"];

function getDisplayName(code: string, locale: string): string {
    // A locale without data falls back to English and not to the machine's language.
    return new Intl.DisplayNames([locale, "en"], { type: "language" }).of(code) ?? code;
}

function getNames(code: string): Record<string, string> {
    const names = INTERFACE_LANGUAGES.map((locale) => [locale, getDisplayName(code, locale)]);
    return { native: getDisplayName(code, code), ...Object.fromEntries(names) };
}

const openApi = JSON.parse(readFileSync("server/openapi.json", "utf8"));
const codes: string[] = openApi.components.schemas.LanguageCode.enum;
const lines = codes.map((code) => `  ${JSON.stringify(code)}: ${JSON.stringify(getNames(code))}`);
writeFileSync("src/locales/language-names.json", `{\n${lines.join(",\n")}\n}\n`);

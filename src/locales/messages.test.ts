import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { RESOURCES } from "@/locales/i18n";

const SOURCE_DIRECTORY = path.join(__dirname, "..");
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const INTERPOLATION_PATTERN = /\{\{.*?\}\}/g;
const SUBSTITUTION_PATTERN = /\$\{[^{}]*\}/g;
const KEY_LITERAL_PATTERN = /(?<=["`])\w+\.[\w.*]+(?=["`])/g;

function flattenMessages(group, prefix = "") {
    return Object.entries(group).flatMap(([name, value]) =>
        typeof value === "string" ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
    );
}

function getMessages(language) {
    return new Map(flattenMessages(RESOURCES[language].translation));
}

const ENGLISH_MESSAGES = getMessages("en");
const BASE_KEYS = [...new Set([...ENGLISH_MESSAGES.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, "")))];

function listExpectedKeys(language) {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    return BASE_KEYS.flatMap((key) =>
        ENGLISH_MESSAGES.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );
}

/** Returns the keys of `language` for which `getProperty` differs between the translation and the English text. */
function listMismatchedKeys(language, getProperty) {
    return [...getMessages(language)]
        .filter(([key, text]) => {
            const englishText = ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other")) ?? "";
            return getProperty(text) !== getProperty(englishText);
        })
        .map(([key]) => key);
}

/** Returns a pattern for each dotted literal in src/. A template's substitution matches any one key segment. */
function listKeyPatterns() {
    const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter((filePath) => /(?<!\.test|\.d)\.tsx?$/.test(filePath))
        .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8"))
        .join("\n");
    const literals = [source, source.replace(SUBSTITUTION_PATTERN, "*")].flatMap((text) =>
        text.match(KEY_LITERAL_PATTERN),
    );
    return literals.map((literal) => new RegExp(`^${literal.replaceAll(".", "\\.").replaceAll("*", "\\w+")}$`));
}

describe.each(Object.keys(RESOURCES))("%s.json", (language) => {
    it("has every key, in each plural form of its language", () => {
        const messages = getMessages(language);
        expect(listExpectedKeys(language).filter((key) => !messages.get(key))).toEqual([]);
    });

    it("has no extra key or plural form", () => {
        const expectedKeys = listExpectedKeys(language);
        expect([...getMessages(language).keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
    });

    it("has the interpolation variables and formats of the English text", () => {
        const getInterpolations = (text) => text.match(INTERPOLATION_PATTERN)?.sort().join();
        expect(listMismatchedKeys(language, getInterpolations)).toEqual([]);
    });

    it("has the paragraph count of the English text", () => {
        expect(listMismatchedKeys(language, (text) => text.split("\n").length)).toEqual([]);
    });
});

it("has no key that the source does not use", () => {
    const patterns = listKeyPatterns();
    expect(BASE_KEYS.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

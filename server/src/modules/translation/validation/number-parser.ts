import { getScaleWords, type ScaleWord } from "./scale-words.js";

const NUMBER_TOKEN = /\d+(?:[.,'’٫٬，．]\d+|[^\S\n]\d{3}(?!\d))*/g;
const INTEGER = /^\d+$/;
/** Covers groups of three and India's groups of two, with an optional fraction after another separator. */
const GROUPED_NUMBER =
    /^([1-9]\d{0,2}(?:(?<separator>\D)(?:\d{2,3}\k<separator>)*\d{3}))(?:(?!\k<separator>)\D(\d+))?$/;
const DECIMAL_NUMBER = /^(\d+)[.,٫．](\d+)$/;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;
const DIGIT = /\p{Nd}/u;
const AFTERNOON_SUFFIX = /^(?:[:.]\d\d)?\s?p\.?\s?m\b/;
const MINUTES_SUFFIX = /^(?::|\s?h\s?)\d\d/;
const SUFFIX_LENGTH = 24;
const HOURS_ON_CLOCK = 12;
const BUDDHIST_ERA_OFFSET = 543;
const BUDDHIST_ERA_LANGUAGES = new Set(["th", "lo", "km"]);
const SIGNIFICANT_DIGITS = 12;

export interface ParsedNumber {
    /** As written in the text. */
    text: string;
    /** The canonical values that the number may denote, the literal one first. */
    values: string[];
    /** The values of its groups of digits, in case it is a date, a time or a list. */
    parts: string[];
}

/** Finds the numbers of `text` in any digits and any local format. */
export function parseNumbers(text: string, language: string): ParsedNumber[] {
    const asciiText = text.replace(NON_ASCII_DIGIT, convertDigit);
    const hasSameIndexes = asciiText.length === text.length;
    return [...asciiText.matchAll(NUMBER_TOKEN)].flatMap(({ 0: token, index }) => {
        const end = index + token.length;
        const tokenText = hasSameIndexes ? text.slice(index, end) : token;
        const parts = token.split(/\D/).map((digits) => formatValue(digits));
        const value = parseValue(token);
        if (value === null) {
            return parts.map((part) => ({ text: tokenText, values: [part], parts: [part] }));
        }
        const suffix = asciiText.slice(end, end + SUFFIX_LENGTH).toLowerCase();
        const alternatives = [
            ...listScaledValues(token, value, suffix, getScaleWords(language)),
            ...listCalendarValues(Number(value), suffix, language),
        ];
        return [{ text: tokenText, values: [value, ...alternatives.map(String)], parts }];
    });
}

/** Unicode encodes each set of decimal digits as a run of ten code points from zero. */
function convertDigit(digit: string): string {
    const codePoint = digit.codePointAt(0) ?? 0;
    let firstCodePoint = codePoint;
    while (DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) {
        firstCodePoint--;
    }
    return String((codePoint - firstCodePoint) % 10);
}

/** Returns null for a token that is several numbers, such as "31.12.2025". Reads "1,500" and "1.500" as 1500. */
function parseValue(token: string): string | null {
    if (INTEGER.test(token)) {
        return formatValue(token);
    }
    const [, groups, , groupedFraction] = GROUPED_NUMBER.exec(token) ?? [];
    if (groups) {
        return formatValue(groups.replace(/\D/g, ""), groupedFraction);
    }
    const [, integer, fraction] = DECIMAL_NUMBER.exec(token) ?? [];
    return integer ? formatValue(integer, fraction) : null;
}

/** Values are strings, because an account number can have more digits than a double. */
function formatValue(integer: string, fraction = ""): string {
    const significantFraction = fraction.replace(/0+$/, "");
    return integer.replace(/^0+(?=\d)/, "") + (significantFraction ? `.${significantFraction}` : "");
}

/** Makes "1.5 million" equal to "150万" and to "1,500,000". */
function listScaledValues(token: string, value: string, suffix: string, scaleWords: ScaleWord[]): number[] {
    const followingText = suffix.trimStart();
    const multipliers = scaleWords.filter(({ word }) => startsWithWord(followingText, word));
    const factors = DECIMAL_NUMBER.test(token) ? [Number(value), Number(token.replace(/\D/, "."))] : [Number(value)];
    return multipliers.flatMap(({ multiplier }) =>
        factors.map((factor) => Number((factor * multiplier).toPrecision(SIGNIFICANT_DIGITS))),
    );
}

/** A scale word can have an ending, but the abbreviation "m" is not the start of "months". */
function startsWithWord(text: string, word: string): boolean {
    const isAbbreviation = /^[a-z]{1,2}$/.test(word);
    return text.startsWith(word) && !(isAbbreviation && /\p{L}/u.test(text.charAt(word.length)));
}

/** Makes "3 p.m." equal to "15:00", and the Buddhist year 2568 equal to 2025. */
function listCalendarValues(value: number, suffix: string, language: string): number[] {
    if (value < HOURS_ON_CLOCK && AFTERNOON_SUFFIX.test(suffix)) {
        return [value + HOURS_ON_CLOCK];
    }
    if (value > HOURS_ON_CLOCK && MINUTES_SUFFIX.test(suffix)) {
        return [value - HOURS_ON_CLOCK];
    }
    return BUDDHIST_ERA_LANGUAGES.has(language) && value > BUDDHIST_ERA_OFFSET ? [value - BUDDHIST_ERA_OFFSET] : [];
}

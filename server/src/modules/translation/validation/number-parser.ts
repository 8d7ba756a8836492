import { getScaleWords, isAbbreviation, matchScaleWords, type ScaleWord } from "./scale-words.js";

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
/** A decade or an ordinal: "1970s", "70er", "19th", "19e", "20世纪", "70年代". */
const ORDINAL_SUFFIX = /^(?:['’]?s|st|nd|rd|th|er|e|ème)\b|^\s?(?:世[纪紀]|年代|세기|년대)/;
/** The rest of a range whose scale word applies to both ends: "30 to 50 thousand". */
const RANGE_END = /^\s?[^\d\s]{1,4}\s?\d[\d.,]*/;
/** Plain text writes "m²" as "m2". */
const UNIT_EXPONENT = /(?<=[mм])[23]\b/g;
/** A dash that starts a number, unlike those of "15-30", "15 -30" and "B-52". A currency sign can follow it. */
const MINUS_PREFIX = /(?<=^|[([=:<>≤≥]|(?<![\d%]\s*)\s)[-−–]\p{Sc}?$/u;
/** What can stand for a minus sign in some language: any dash, or a triangle or parenthesis in accounts. */
const SIGN_PREFIX = /(?:[\p{Pd}−△▲(（负負]|零下|マイナス)[\p{Sc}\s\p{Bidi_Control}]{0,3}$/u;
const SIGN_SUFFIX = /^[%٪\p{Bidi_Control}]*[\p{Pd}−](?![\p{L}\p{N}])/u;
const PREFIX_LENGTH = 8;
const SUFFIX_LENGTH = 32;
const HOURS_ON_CLOCK = 12;
const BUDDHIST_ERA_OFFSET = 543;
const BUDDHIST_ERA_LANGUAGES = new Set(["th", "lo", "km"]);
const SIGNIFICANT_DIGITS = 12;
const MIN_COMPOUND_MULTIPLIER = 1e4;

interface UnsignedNumber {
    /** As written in the text. */
    text: string;
    /** The canonical values that the number may denote, the literal one first. */
    values: string[];
    /** Those of `values` that follow from a scale word after the number; empty if there is none. */
    scaledValues: string[];
    /** The values of its groups of digits, in case it is a date, a time or a list. */
    parts: string[];
    /** Many languages write ordinals and decades in words. */
    isOrdinal: boolean;
}

export interface ParsedNumber extends UnsignedNumber {
    /** "ambiguous" is next to a character that may or may not be a minus sign. */
    sign: "negative" | "ambiguous" | "none";
}

/** Finds the numbers of `text` in any digits and any local format. */
export function parseNumbers(text: string, language: string): ParsedNumber[] {
    const scaleWords = getScaleWords(language);
    const asciiText = text.replace(NON_ASCII_DIGIT, convertDigit).replace(UNIT_EXPONENT, " ");
    const displayText = asciiText.length === text.length ? text : asciiText;
    const numbers: ParsedNumber[] = [];
    let previousEnd = 0;
    for (const { 0: token, index } of asciiText.matchAll(NUMBER_TOKEN)) {
        const end = index + token.length;
        const suffix = asciiText.slice(end, end + SUFFIX_LENGTH).toLowerCase();
        const prefix = asciiText.slice(Math.max(0, index - PREFIX_LENGTH), index);
        const tokenNumbers = parseToken(token, displayText.slice(index, end), suffix, language).map((number) =>
            addSign(number, prefix, suffix),
        );
        const compound = joinCompound(numbers.at(-1), asciiText.slice(previousEnd, index), tokenNumbers[0], scaleWords);
        if (compound) {
            numbers.splice(-1, 1, compound);
        } else {
            numbers.push(...tokenNumbers);
        }
        previousEnd = end;
    }
    return numbers;
}

function addSign(number: UnsignedNumber, prefix: string, suffix: string): ParsedNumber {
    const minus = MINUS_PREFIX.exec(prefix)?.[0];
    if (minus) {
        return { ...number, text: minus + number.text, sign: "negative" };
    }
    return { ...number, sign: SIGN_PREFIX.test(prefix) || SIGN_SUFFIX.test(suffix) ? "ambiguous" : "none" };
}

function parseToken(token: string, text: string, suffix: string, language: string): UnsignedNumber[] {
    const parts = token.split(/\D/).map((digits) => formatValue(digits));
    const value = parseValue(token);
    if (value === null) {
        return parts.map((part) => ({ text, values: [part], scaledValues: [], parts: [], isOrdinal: false }));
    }

    const scaleWords = getScaleWords(language);
    const ownScaleWords = matchScaleWords(suffix, scaleWords);
    const rangeScaleWords = matchScaleWords(suffix.replace(RANGE_END, ""), scaleWords);
    const values = [
        value,
        ...listScaledValues(token, value, [...ownScaleWords, ...rangeScaleWords]),
        ...listCalendarValues(Number(value), suffix, language).map(String),
    ];
    const certainScaleWords = ownScaleWords.filter(({ word }) => !isAbbreviation(word));
    const scaledValues = listScaledValues(token, value, certainScaleWords);
    return [{ text, values, scaledValues, parts, isOrdinal: ORDINAL_SUFFIX.test(suffix) }];
}

/** Joins "1億" and "5000万" into one number, if only the scale word of `first` stands between them. */
function joinCompound(
    first: ParsedNumber | undefined,
    gap: string,
    second: ParsedNumber | undefined,
    scaleWords: ScaleWord[],
): ParsedNumber | null {
    const scaleWord = scaleWords.find(({ word }) => word === gap.trim() && !isAbbreviation(word));
    if (!first || !second || !scaleWord || scaleWord.multiplier < MIN_COMPOUND_MULTIPLIER) {
        return null;
    }
    // Of "千" and "千万", the longer word applies.
    const [firstValue = 0, secondValue = 0] = [first, second].map(({ values, scaledValues }) =>
        Math.max(Number(values[0]), ...scaledValues.map(Number)),
    );
    if (secondValue >= scaleWord.multiplier) {
        return null;
    }
    const values = [String(firstValue + secondValue)];
    const parts = [...first.parts, ...second.parts];
    return { ...first, text: first.text + gap + second.text, values, scaledValues: values, parts, isOrdinal: false };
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

/** Makes "1.5 million" equal to "150万" and to "1,500,000". Before a scale word, "1.234" can also be a fraction. */
function listScaledValues(token: string, value: string, scaleWords: ScaleWord[]): string[] {
    const factors = DECIMAL_NUMBER.test(token) ? [Number(value), Number(token.replace(/\D/, "."))] : [Number(value)];
    return scaleWords.flatMap(({ multiplier }) =>
        factors.map((factor) => String(Number((factor * multiplier).toPrecision(SIGNIFICANT_DIGITS)))),
    );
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

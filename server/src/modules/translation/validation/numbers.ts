import type { LanguagePair } from "../language-pair.js";
import { parseNumbers, type ParsedNumber } from "./number-parser.js";
import { listSpelledValues } from "./spelled-numbers.js";

/** A translation may write a month or a small count as a word. */
const MAX_SPELLED_VALUE = 12;
const YEAR = /^(1[5-9]|20)\d\d$/;
const FALLBACK_LANGUAGE = "en";

type Matcher = (first: ParsedNumber, second: ParsedNumber) => boolean;

/** From strict to lenient, so that a lenient match does not take the partner of an exact one. */
const MATCHERS: Matcher[] = [
    (first, second) => first.values[0] === second.values[0] && first.sign === second.sign,
    (first, second) => first.values[0] === second.values[0],
    (first, second) => first.values.some((value) => second.values.includes(value)),
    (first, second) => isAbbreviatedYear(first, second) || isAbbreviatedYear(second, first),
];

/**
 * Returns the numbers of `sourceText` that `translatedText` changes or omits, as the source writes them. Numbers that
 * only the translation has are not reported, since it may write "thirty" or "March" in digits.
 */
export function findChangedNumbers(sourceText: string, translatedText: string, languages: LanguagePair): string[] {
    const sourceNumbers = parseNumbers(sourceText, languages.sourceLanguage ?? FALLBACK_LANGUAGE);
    const translatedNumbers = parseNumbers(translatedText, languages.targetLanguage);
    const missing = new Set(sourceNumbers);
    const added = new Set(translatedNumbers);
    for (const matcher of MATCHERS) {
        removePairs(missing, added, matcher);
    }
    removeSplitNumbers(missing, added);
    removeSplitNumbers(added, missing);
    removeSpelledNumbers(missing, translatedText);
    removeSpelledNumbers(added, sourceText);

    const required = [...missing].filter((number) => !canOmit(number, translatedNumbers));
    // "17:00" for "5 p.m." adds a zero, which replaces nothing.
    const replacementCount = [...added].filter(({ values }) => values[0] !== "0").length;
    const changed = replacementCount > required.length ? [...missing] : required;
    return [...new Set(changed.map(({ text }) => text))];
}

function removePairs(missing: Set<ParsedNumber>, added: Set<ParsedNumber>, isMatch: Matcher): void {
    for (const number of missing) {
        for (const candidate of added) {
            if (isMatch(number, candidate) && !hasOtherScale(number, candidate) && !hasLostSign(number, candidate)) {
                missing.delete(number);
                added.delete(candidate);
                break;
            }
        }
    }
}

/** Tells "3 billion" from "3 Billionen", and "30 million" from "30万". */
function hasOtherScale(first: ParsedNumber, second: ParsedNumber): boolean {
    const haveScaleWords = first.scaledValues.length > 0 && second.scaledValues.length > 0;
    return haveScaleWords && !first.scaledValues.some((value) => second.scaledValues.includes(value));
}

function hasLostSign(source: ParsedNumber, translation: ParsedNumber): boolean {
    return source.sign === "negative" && translation.sign === "none";
}

/** Matches "1990–95" with "1990–1995", and "the 1990s" with "die 90er". */
function isAbbreviatedYear(year: ParsedNumber, abbreviation: ParsedNumber): boolean {
    return YEAR.test(year.text) && abbreviation.text === year.text.slice(2);
}

/** Matches a number of `numbers` with its parts in `others`, such as "9.30" with "9:30". */
function removeSplitNumbers(numbers: Set<ParsedNumber>, others: Set<ParsedNumber>): void {
    for (const number of numbers) {
        const partners = number.parts.map((part) => [...others].find(({ values }) => values.includes(part)));
        if (partners.length > 1 && partners.every((partner) => partner !== undefined)) {
            numbers.delete(number);
            partners.forEach((partner) => others.delete(partner));
        }
    }
}

function removeSpelledNumbers(numbers: Set<ParsedNumber>, otherText: string): void {
    const spelledValues = new Set(listSpelledValues(otherText));
    for (const number of numbers) {
        if (number.values.some((value) => spelledValues.has(value))) {
            numbers.delete(number);
        }
    }
}

/** A number need not appear in digits if it is small or an ordinal, or if the translation merges its repetitions. */
function canOmit({ values: [value], isOrdinal }: ParsedNumber, translatedNumbers: ParsedNumber[]): boolean {
    const isSmall = Number.isInteger(Number(value)) && Number(value) <= MAX_SPELLED_VALUE;
    return isSmall || isOrdinal || translatedNumbers.some(({ values }) => values[0] === value);
}

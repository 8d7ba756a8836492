import { getWordTerms, splitWords } from "./terms.js";

/** Interrogatives and pronouns are rare in documents, so IDF alone would rank them as informative. */
const ENGLISH_FUNCTION_WORDS = new Set(
    splitWords(`
        a an and are as at be by can could did do does for from had has have how i if in is it its me my of on or
        that the their there they this to was we were what when where which who whom why will with would you your
    `),
);

/** Returns the distinct index terms to look up for a question or a list of keywords. */
export function getQueryTerms(query: string): Set<string> {
    const contentWords = splitWords(query).filter((word) => !ENGLISH_FUNCTION_WORDS.has(word));
    return new Set(contentWords.flatMap(getWordTerms));
}

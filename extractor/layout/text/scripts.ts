const CJK_CHARACTERS = "\\u2e80-\\u312f\\u3190-\\u9fff\\uf900-\\ufaff\\uff00-\\uff9f\\u{20000}-\\u{3ffff}";
/** Thai, Lao, Tibetan, Myanmar and Khmer, which have spaces between phrases but not between words. */
const SOUTHEAST_ASIAN_CHARACTERS = "\\u0e00-\\u109f\\u1780-\\u17ff";

const CJK_CHARACTER = new RegExp(`[${CJK_CHARACTERS}]`, "u");
const UNSPACED_CHARACTER = new RegExp(`[${CJK_CHARACTERS}${SOUTHEAST_ASIAN_CHARACTERS}]`, "u");
const UNSPACED_END = new RegExp(`${UNSPACED_CHARACTER.source}$`, "u");
const UNSPACED_START = new RegExp(`^${UNSPACED_CHARACTER.source}`, "u");
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

/** Returns whether text has a Chinese or Japanese character. */
export function hasCjkCharacter(text: string): boolean {
    return CJK_CHARACTER.test(text);
}

/** Returns whether text has a character of a script that is written without spaces between words. */
export function hasUnspacedCharacter(text: string): boolean {
    return UNSPACED_CHARACTER.test(text);
}

/** Returns whether text has a character of a right-to-left script. */
export function hasRightToLeftCharacter(text: string): boolean {
    return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** Returns the separator between two words: a space, or nothing within a script that is written without spaces. */
export function getWordSeparator(before: string, after: string): string {
    return UNSPACED_START.test(after) && UNSPACED_END.test(before.slice(-2)) ? "" : " ";
}

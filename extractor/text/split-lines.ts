import { assertWithinLimit } from "../limits";

/** Windows (also doubled by a transfer), classic Mac OS, Unix and Unicode line endings, and Word's vertical tab. */
const LINE_ENDING = /\r\r\n|\r\n|[\r\v\x85\u2028\u2029]/g;
/** Terminal colour codes, padding, the DOS end-of-file mark, and zero-width spaces. */
const INVISIBLE_CONTENT = /\x1b\[[\d;]*m|[\0\x1a\u200b\ufeff]+/g;
/** No page holds more lines, so the line count gives a lower bound of the page count. */
const MAX_LINES_PER_PAGE = 100;

/** Returns the lines between form feeds, with one empty line for each run of blank ones; refuses over-limit text. */
export function splitLines(text: string): string[][] {
    const visibleText = text.replace(INVISIBLE_CONTENT, "");
    countMatches(visibleText, /\S{1,100}/g, (_, characterCount) =>
        assertWithinLimit("character_count", characterCount),
    );
    countMatches(visibleText, /\f/g, (formFeedCount) => assertWithinLimit("page_count", formFeedCount));
    const normalizedText = visibleText.replace(LINE_ENDING, "\n").replaceAll("\u00a0", " ").normalize("NFC");
    countMatches(normalizedText, /\S.*/g, (lineCount) =>
        assertWithinLimit("page_count", Math.ceil(lineCount / MAX_LINES_PER_PAGE)),
    );
    return normalizedText.split("\f").map((page) =>
        page
            .replace(/\n\s*\n/g, "\n\n")
            .split("\n")
            .map((line) => line.trimEnd()),
    );
}

/** Reports the running totals after each match, so that `onMatch` can throw before the rest of the text is read. */
function countMatches(
    text: string,
    pattern: RegExp,
    onMatch: (matchCount: number, characterCount: number) => void,
): void {
    let matchCount = 0;
    let characterCount = 0;
    for (const [match] of text.matchAll(pattern)) {
        matchCount += 1;
        characterCount += match.length;
        onMatch(matchCount, characterCount);
    }
}

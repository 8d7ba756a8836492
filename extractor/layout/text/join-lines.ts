import { getWordSeparator, hasRightToLeftCharacter } from "./scripts";

/** What a document shows about its own spelling. */
export interface Vocabulary {
    /** The words as they are spelled away from line ends. */
    words: ReadonlySet<string>;
    /** Whether the document divides words at line ends; if not, a hyphen there belongs to a compound. */
    dividesWords: boolean;
}

const SOFT_HYPHEN = "\u00ad";
const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const HYPHENATED_END = /(-?\p{L}+)[-‐\u00ad]$/u;
const FIRST_WORD = /^\p{L}+/u;
/** A hyphen before one of these words is suspended, as in "pre- and post-war". */
const CONJUNCTIONS = new Set(["and", "or", "und", "oder", "bzw", "sowie", "och", "og"]);
const UNSPACED_END = /[^\s][-‐–—/]$/;
/** Shorter parts are too often words by chance, as in "in-formation". */
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_WORD_LENGTH = 40;
/** Fonts draw the Thai vowel sara am as two glyphs, with any tone mark between them. */
const DECOMPOSED_SARA_AM = /\u0e4d([\u0e48-\u0e4b]?)\u0e32/g;
const MIN_HYPHENATED_LINE_SHARE = 0.04;
const SPACED_LEADER = /\.(?: \.){4,}/g;

/** Collects the words of lineTexts, without the halves of words that a line end divides. */
export function collectVocabulary(lineTexts: readonly string[]): Vocabulary {
    const words = new Set<string>();
    const dividedWords: string[] = [];
    let head: string | undefined;
    for (const text of lineTexts) {
        const lineWords: string[] = text.match(WORD) ?? [];
        if (head !== undefined) {
            dividedWords.push(head + (lineWords.shift() ?? ""));
        }
        head = HYPHENATED_END.test(text.slice(-2)) ? lineWords.pop() : undefined;
        lineWords.forEach((word) => words.add(word));
    }
    const isFrequent = dividedWords.length >= lineTexts.length * MIN_HYPHENATED_LINE_SHARE;
    return { words, dividesWords: isFrequent || dividedWords.some((word) => words.has(word)) };
}

/** Joins the lines of a paragraph, removing each line-end hyphen at which a word continues. */
export function joinLines(lineTexts: readonly string[], vocabulary: Vocabulary): string {
    const joined = lineTexts
        .map((text, index) =>
            index + 1 < lineTexts.length ? terminateLine(text, lineTexts[index + 1], vocabulary) : text,
        )
        .join("")
        .replaceAll(SOFT_HYPHEN, "")
        .replace(SPACED_LEADER, (leader) => leader.replaceAll(" ", ""))
        .replace(DECOMPOSED_SARA_AM, "$1\u0e33");
    return restoreMirroredParentheses(joined);
}

function terminateLine(text: string, nextText: string, vocabulary: Vocabulary): string {
    if (!UNSPACED_END.test(text.slice(-2)) && !text.endsWith(SOFT_HYPHEN)) {
        return text + getWordSeparator(text, nextText);
    }
    const head = HYPHENATED_END.exec(text.slice(-MAX_WORD_LENGTH))?.[1];
    const tail = FIRST_WORD.exec(nextText)?.[0];
    if (head === undefined || tail === undefined || text.endsWith(SOFT_HYPHEN)) {
        return text;
    }
    if (hasWord(vocabulary, head.replace("-", "") + tail)) {
        return text.slice(0, -1);
    }
    if (CONJUNCTIONS.has(tail)) {
        return `${text} `;
    }
    return isCompound(head, tail, vocabulary) ? text : text.slice(0, -1);
}

function isCompound(head: string, tail: string, vocabulary: Vocabulary): boolean {
    const isWord = (part: string): boolean => part.length >= MIN_COMPOUND_PART_LENGTH && hasWord(vocabulary, part);
    const changesCase = /\p{Ll}$/u.test(head) !== /^\p{Ll}/u.test(tail);
    if (changesCase || head.length === 1 || hasWord(vocabulary, `${head}-${tail}`)) {
        return true;
    }
    if (head.startsWith("-")) {
        return isWord(head.slice(1));
    }
    return vocabulary.dividesWords ? isWord(head) && isWord(tail) : isWord(head) || isWord(tail);
}

function hasWord({ words }: Vocabulary, word: string): boolean {
    return words.has(word) || words.has(word.toLowerCase());
}

/** Some producers store the parentheses of right-to-left text as they are drawn, so that each pair is reversed. */
function restoreMirroredParentheses(text: string): string {
    const isMirrored = hasRightToLeftCharacter(text) && /^(?:\)\()+$/.test(text.replace(/[^()]/g, ""));
    return isMirrored ? text.replace(/[()]/g, (parenthesis) => (parenthesis === "(" ? ")" : "(")) : text;
}

import { getWordSeparator } from "./scripts";

/** The words of a document as it spells them away from line ends. */
export type Vocabulary = ReadonlySet<string>;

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

/** Collects the words of lineTexts, without the halves of words that a line end divides. */
export function collectVocabulary(lineTexts: readonly string[]): Vocabulary {
    const vocabulary = new Set<string>();
    let startsWithinWord = false;
    for (const text of lineTexts) {
        const endsWithinWord = /[-‐\u00ad]/.test(text.slice(-1));
        const words = text.match(WORD) ?? [];
        words.slice(startsWithinWord ? 1 : 0, endsWithinWord ? -1 : undefined).forEach((word) => vocabulary.add(word));
        startsWithinWord = endsWithinWord;
    }
    return vocabulary;
}

/** Joins the lines of a paragraph, removing each line-end hyphen at which a word continues. */
export function joinLines(lineTexts: readonly string[], vocabulary: Vocabulary): string {
    return lineTexts
        .map((text, index) =>
            index + 1 < lineTexts.length ? terminateLine(text, lineTexts[index + 1], vocabulary) : text,
        )
        .join("")
        .replaceAll(SOFT_HYPHEN, "")
        .replace(DECOMPOSED_SARA_AM, "$1\u0e33");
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
    const changesCase = /\p{Ll}$/u.test(head) !== /^\p{Ll}/u.test(tail);
    const isWord = (part: string): boolean => part.length >= MIN_COMPOUND_PART_LENGTH && hasWord(vocabulary, part);
    return (
        changesCase ||
        head.length === 1 ||
        (head.startsWith("-") && isWord(head.slice(1))) ||
        hasWord(vocabulary, `${head}-${tail}`) ||
        (isWord(head) && isWord(tail))
    );
}

function hasWord(vocabulary: Vocabulary, word: string): boolean {
    return vocabulary.has(word) || vocabulary.has(word.toLowerCase());
}

export interface TextRange {
    start: number;
    end: number;
}

// Only these ranges hold characters that fold; skipping the rest keeps a long Russian or Chinese text fast.
const FOLDABLE_PATTERN =
    /[\u00a0-\u0390\u03ac-\u03b0\u03c2\u03ca-\u03ce\u0451\u0591-\u05c7\u0622-\u0626\u064b-\u065f\u1e00-\u209f\ufb00-\uffef]/g;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const EQUIVALENTS: Record<string, string> = {
    ß: "ss",
    ς: "σ",
    ı: "i",
    ł: "l",
    ø: "o",
    đ: "d",
    "‘": "'",
    "’": "'",
    "“": '"',
    "”": '"',
    "–": "-",
};

// `normalize` calls into the platform on Hermes, so each distinct character is folded once.
const foldedByCharacter = new Map<string, string>();

function foldCharacter(character: string): string {
    let folded = foldedByCharacter.get(character);
    if (folded === undefined) {
        folded = EQUIVALENTS[character] ?? character.normalize("NFKD").replace(DIACRITIC_PATTERN, "").normalize("NFC");
        foldedByCharacter.set(character, folded);
    }
    return folded;
}

/** Returns `text` in a form that compares equal across case, accents, quote styles and line breaks. */
export function foldText(text: string): string {
    return text.toLowerCase().replace(FOLDABLE_PATTERN, foldCharacter).replaceAll("\n", " ");
}

/** Returns the items of which `getText` contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
    const words = foldText(query).split(" ").filter(Boolean);
    if (words.length === 0) {
        return items;
    }
    return items.filter((item) => {
        const text = foldText(getText(item));
        return words.every((word) => text.includes(word));
    });
}

/** Returns where `query` occurs in `text`, ignoring case and accents, as offsets into the unfolded `text`. */
export function findRanges(text: string, query: string): TextRange[] {
    const foldedQuery = foldText(query.trim());
    const foldedText = foldText(text);
    if (foldedQuery === "" || !foldedText.includes(foldedQuery)) {
        return [];
    }
    const sourceOffsets: number[] = [];
    for (let offset = 0; offset < text.length; offset++) {
        sourceOffsets.push(...Array<number>(foldText(text.charAt(offset)).length).fill(offset));
    }
    const ranges: TextRange[] = [];
    for (let index = foldedText.indexOf(foldedQuery); index !== -1;) {
        const endIndex = index + foldedQuery.length;
        ranges.push({ start: sourceOffsets[index] ?? 0, end: sourceOffsets[endIndex] ?? text.length });
        index = foldedText.indexOf(foldedQuery, endIndex);
    }
    return ranges;
}

const SENTENCE_END = /[.!?:;…。！？：；؟।॥][)\]"'”’»«“」』）]*(?:\d{1,3}|[*†‡])?$/u;
const DECIMAL_END = /\d\.\d+$/;
const LOWERCASE_START = /^[("'“‘]?\p{Ll}/u;
const CAPTION_LABELS =
    "fig(?:ure|ura|uur)?|tab(?:le|leau|elle|ella|la|ela|el)?|abb(?:ildung)?|diagram|chart|graph|gráfico|exhibit|plate|photo|image|illustration|map|listing|algorithm|рис(?:унок)?|таблица|图|圖|図|表|그림|표|شكل|جدول";
const CAPTION_START = new RegExp(`^(?:${CAPTION_LABELS})(?:\\.? ?(?:[A-Z]?[.-]?\\d|[IVX]+\\b)|:)`, "iu");
const SOURCE_NOTE_START = /^(?:sources?|quelle|fuente|fonte|источник|资料来源|出典) ?[:：]./iu;
const PAGE_NUMBER = /^(?:\d{1,4}|(?=[ivxl])l?x{0,3}(?:ix|iv|v?i{0,3}))$/i;
const LEADER = /(?:[.·…_] ?){4}\s*(?:\d{1,4}|[ivxl]+)$/i;
const NUMERIC_VALUE = /^[^\p{L}]*\d[^\p{L}]*$/u;
const MATH_SYMBOL = /[=≠≤≥≈≡∈∉⊂⊆∪∩∑∏∫∂√∀∃→↦⇒⇔◦∘{}]/;

/** Returns whether text ends with sentence-final punctuation, before any closing quote or footnote reference. */
export function endsSentence(text: string): boolean {
    const ending = text.slice(-8);
    return SENTENCE_END.test(ending) && !DECIMAL_END.test(ending);
}

/** Returns whether text starts with a lowercase letter, after any opening quote or bracket. */
export function startsLowercase(text: string): boolean {
    return LOWERCASE_START.test(text);
}

/** Returns whether text starts like the caption or the source note of a figure or a table. */
export function startsCaption(text: string): boolean {
    return CAPTION_START.test(text) || SOURCE_NOTE_START.test(text);
}

/** Returns whether text is an Arabic or Roman page number. */
export function isPageNumber(text: string): boolean {
    return PAGE_NUMBER.test(text);
}

/** Returns whether text ends with a dot leader and a page number. */
export function endsWithLeader(text: string): boolean {
    return LEADER.test(text.slice(-16));
}

/** Returns whether text has digits and no letters. */
export function isNumericValue(text: string): boolean {
    return NUMERIC_VALUE.test(text);
}

/** Returns whether text has a mathematical relation or operator. */
export function hasMathSymbol(text: string): boolean {
    return MATH_SYMBOL.test(text);
}

/** Returns whether text has several letters, none of them lowercase. */
export function isUppercase(text: string): boolean {
    return !/\p{Ll}|\p{Lo}/u.test(text) && /\p{Lu}{3}/u.test(text);
}

/** Returns the number of letters in text. */
export function countLetters(text: string): number {
    return text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
}

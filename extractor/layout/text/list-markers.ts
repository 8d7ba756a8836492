/** A bullet or a label at the start of a list item, a clause or a heading. */
export interface Marker {
    label: string;
    /** The text after the label. */
    text: string;
}

const BULLET_GLYPHS = "•◦▪▫■□●○◆◇♦❖►▶▸➢➤➔⮚✓✔☐☒‣⁃∙·・";
const BULLET = new RegExp(`^[${BULLET_GLYPHS}*o–—-]$`);
const ROMAN_NUMERAL = "(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3})";
const ORDINAL = `(?:\\p{Nd}{1,3}|[a-zA-Zа-я]|aa|bb|cc|${ROMAN_NUMERAL}|${ROMAN_NUMERAL.toUpperCase()})`;
const CJK_NUMERAL = "[一二三四五六七八九十百〇零\\p{Nd}]{1,5}";

/** Labels that only count when a space follows. */
const SPACED_LABELS = [
    "[*–—−-]",
    "(?:\\d{1,2}|[A-Z])(?:\\.\\d{1,2}){1,5}\\.?",
    `\\(${ORDINAL}\\)`,
    // The lookahead excludes abbreviations and initials such as "z. B.".
    `${ORDINAL}[.)](?! \\p{L}\\.(?: |$))`,
    "\\[\\d{1,3}\\]",
    "§ ?\\d{1,4}[a-z]?\\.?(?= \\p{Lu})",
];
const UNSPACED_LABELS = [
    `[${BULLET_GLYPHS}]`,
    "[①-⑳]",
    `第${CJK_NUMERAL}[章节節条條款項编部](?= )`,
    `[（(]${CJK_NUMERAL}[）)](?=\\p{Lo})`,
    `（${CJK_NUMERAL}）`,
    `${CJK_NUMERAL}[、．](?!\\p{Nd})`,
];
const MARKER = new RegExp(`^(?:(${SPACED_LABELS.join("|")}) |(${UNSPACED_LABELS.join("|")}) ?)(?=\\S)`, "u");
/** A heading's number needs no punctuation, because its style already sets it apart from a quantity. */
const BARE_HEADING_NUMBER = /^(\d{1,2}) (?=[\p{Lu}\p{Lo}])/u;
const DOTTED_NUMBER = /^(?:\d+|[A-Z])(?:\.\d+)+\.?$/;
const ROMAN_LABEL = new RegExp(`^\\(?${ROMAN_NUMERAL}[.)]$`, "i");

/** Splits the list marker from the start of text. */
export function parseMarker(text: string): Marker | undefined {
    const match = MARKER.exec(text);
    return match ? { label: match[1] ?? match[2], text: text.slice(match[0].length) } : undefined;
}

/** Splits the number from the start of a heading's text. */
export function parseHeadingMarker(text: string): Marker | undefined {
    const match = BARE_HEADING_NUMBER.exec(text);
    return match ? { label: match[1], text: text.slice(match[0].length) } : parseMarker(text);
}

/** Returns whether text is a single bullet glyph. */
export function isBullet(text: string): boolean {
    return BULLET.test(text);
}

/** Returns whether text is a bullet or a label and nothing else. */
export function isMarkerOnly(text: string): boolean {
    return isBullet(text) || parseMarker(`${text} X`)?.label === text;
}

/** Returns the number of components of a decimal label: 1 for `4.`, 2 for `4.2`, and 0 for any other label. */
export function getDecimalDepth(label: string): number {
    return DOTTED_NUMBER.test(label) || /^\d+\.?$/.test(label) ? label.replace(/\.$/, "").split(".").length : 0;
}

/**
 * Returns a key that is equal for the labels of one list, such as `(a)` for `(c)`. A label like `(i)` counts as a
 * letter only when one of precedingLabels is the letter before it.
 */
export function getLabelStyle(label: string, precedingLabels: readonly string[]): string {
    const previousLetterLabel = label.replace(/[a-z]/i, (letter) => String.fromCharCode(letter.charCodeAt(0) - 1));
    if (ROMAN_LABEL.test(label) && !precedingLabels.includes(previousLetterLabel)) {
        return label.replace(/[ivx]+/, "i").replace(/[IVX]+/, "I");
    }
    return label
        .replace(/(\.\d+)\.$/, "$1")
        .replace(/\p{Nd}+/gu, "1")
        .replace(/[a-zа-я]+/, "a")
        .replace(/[A-Z]+/, "A")
        .replace(/[一二三四五六七八九十百〇零]+/, "一")
        .replace(/[①-⑳]/, "①");
}

import { getWordSeparator, hasCjkCharacter, hasUnspacedCharacter } from "../layout/text/scripts";

const PLAIN_ASCII = /^[ -~]*$/;
/** Ligatures, Arabic and vertical presentation forms, and the Kangxi radicals that some fonts map Han characters to. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]/g;
const VERTICAL_FORMS = /[\ufe10-\ufe19\ufe30-\ufe48]/g;
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\ufeff]/gu;
/** The glyphs of the Symbol and Wingdings fonts map to this private-use range, at their code plus 0xf000. */
const SYMBOL_FONT_GLYPHS = /[\uf020-\uf0ff]/g;
/** The codes that are common in running text; any other glyph of those fonts is taken for a bullet. */
const SYMBOLS_BY_CODE: Record<number, string> = {
    0x20: " ",
    0x28: "(",
    0x29: ")",
    0x2b: "+",
    0x2d: "−",
    0x3c: "<",
    0x3d: "=",
    0x3e: ">",
    0x44: "Δ",
    0x57: "Ω",
    0x61: "α",
    0x62: "β",
    0x64: "δ",
    0x67: "γ",
    0x6d: "μ",
    0x73: "σ",
    0xa3: "≤",
    0xae: "→",
    0xb0: "°",
    0xb1: "±",
    0xb3: "≥",
    0xb4: "×",
    0xe0: "→",
    0xfb: "✗",
    0xfc: "✓",
    0xfe: "☒",
};
const FULL_WIDTH_OFFSET = 0xfee0;
/** Unmapped glyphs decode to control characters. One alone is usually a bracket or a bullet; more are lost words. */
const UNMAPPED_GLYPHS_IN_TEXT = /\p{Cc}{2,}/gu;
/** Word maps each letter of an equation to two copies of it. */
const DOUBLED_MATH_LETTER = /([\u{1d400}-\u{1d7ff}])\1/gu;
/** Old-style digits and small capitals in the private-use range of the Adobe Glyph List. */
const ADOBE_GLYPH_VARIANTS = /[\uf730-\uf739\uf761-\uf77a]/g;
const ADOBE_VARIANT_OFFSET = 0xf700;
/** Real spaces in these scripts separate phrases, so pieces this short on average come from justification. */
const MAX_JUSTIFIED_PIECE_LENGTH = { cjk: 2.5, other: 9 };
const MIN_JUSTIFIED_PIECE_COUNT = 4;

/** Replaces the glyph variants in text with the characters that a user would type, and trims it. */
export function normalizeGlyphText(text: string): string {
    if (PLAIN_ASCII.test(text)) {
        return text.trim();
    }
    const normalized = text
        .replace(UNMAPPED_GLYPHS_IN_TEXT, "\ufffd")
        .replace(/\s+/g, " ")
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(PRESENTATION_FORMS, (character) => character.normalize("NFKC"))
        .replace(VERTICAL_FORMS, convertVerticalForm)
        .replace(SYMBOL_FONT_GLYPHS, (glyph) => SYMBOLS_BY_CODE[glyph.charCodeAt(0) & 0xff] ?? "•")
        .trim()
        .replace(DOUBLED_MATH_LETTER, "$1")
        .replace(ADOBE_GLYPH_VARIANTS, (character) =>
            String.fromCharCode(character.charCodeAt(0) - ADOBE_VARIANT_OFFSET),
        );
    return removeJustificationSpaces(normalized);
}

function convertVerticalForm(character: string): string {
    return character
        .normalize("NFKC")
        .replace(/[!(),:;?]/, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + FULL_WIDTH_OFFSET));
}

/** Removes the spaces that pdf.js infers from the stretched gaps of Chinese, Japanese or Thai text. */
function removeJustificationSpaces(text: string): string {
    if (!hasUnspacedCharacter(text)) {
        return text;
    }
    const pieces = text.split(" ");
    const maxLength = hasCjkCharacter(text) ? MAX_JUSTIFIED_PIECE_LENGTH.cjk : MAX_JUSTIFIED_PIECE_LENGTH.other;
    const isJustified =
        pieces.length >= MIN_JUSTIFIED_PIECE_COUNT && pieces.join("").length <= pieces.length * maxLength;
    return isJustified ? pieces.reduce((joined, piece) => joined + getWordSeparator(joined, piece) + piece) : text;
}

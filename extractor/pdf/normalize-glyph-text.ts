const PLAIN_ASCII = /^[ -~]*$/;
/** Ligatures, Arabic and vertical presentation forms, and the Kangxi radicals that some fonts map Han characters to. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]/g;
const VERTICAL_FORMS = /[\ufe10-\ufe19\ufe30-\ufe48]/g;
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\ufeff]/gu;
/** Word draws bullets in the Symbol and Wingdings fonts, whose glyphs map to this private-use range. */
const SYMBOL_FONT_BULLET = /^[\uf021-\uf0ff](?= |$)/;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces the glyph variants in text with the characters that a user would type, and trims it. */
export function normalizeGlyphText(text: string): string {
    if (PLAIN_ASCII.test(text)) {
        return text.trim();
    }
    return text
        .replace(/\s+/g, " ")
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(PRESENTATION_FORMS, (character) => character.normalize("NFKC"))
        .replace(VERTICAL_FORMS, convertVerticalForm)
        .trim()
        .replace(SYMBOL_FONT_BULLET, "•");
}

function convertVerticalForm(character: string): string {
    return character
        .normalize("NFKC")
        .replace(/[!(),:;?]/, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + FULL_WIDTH_OFFSET));
}

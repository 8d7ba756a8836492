import { OPS, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { Font } from "../layout/layout-page";
import type { OperatorList } from "./graphics";

/** Weight words, their abbreviations, URW's "Medi", and the names of TeX's bold fonts. */
const BOLD_NAME =
    /bold|black|heavy|demi|medi(?!um)|[-_ .](bd|blk|sb|b)(it|i|cn)?$|^(cm|ec|sf|lm)(bx|b\d|ssbx|sx)|^Lin\w+T[BZ]/i;
const ITALIC_NAME = /ital|oblique|kursiv|[-_ .](bd|bold|b)?it?$|^(cm|ec|sf)(ti|mi|sl|bxti|bi)/i;
const MONOSPACE_NAME = /mono(?!type)|courier|consol|menlo|typewriter|^(cm|ec|sf|tx)tt/i;
const SUBSET_PREFIX = /^[A-Z]{6}\+/;

/** Returns the traits that a PostScript font name states. */
export function parseFontName(fontName: string): Font {
    const name = fontName.replace(SUBSET_PREFIX, "");
    return { isBold: BOLD_NAME.test(name), isItalic: ITALIC_NAME.test(name), isMonospace: MONOSPACE_NAME.test(name) };
}

/**
 * The fonts of one document by pdf.js font ID. pdf.js reveals a font's name only with the operator list of a page
 * that uses it, so a Font starts as regular and receives its traits then.
 */
export class FontRegistry {
    private readonly fonts = new Map<string, Font>();
    private readonly resolvedFonts = new Set<Font>();

    getFont(fontId: string): Font {
        const font = this.fonts.get(fontId) ?? parseFontName("");
        this.fonts.set(fontId, font);
        return font;
    }

    isResolved(font: Font): boolean {
        return this.resolvedFonts.has(font);
    }

    /** Reads the names of the fonts that the operators of page select. */
    async resolveFonts(page: PDFPageProxy, { fnArray, argsArray }: OperatorList): Promise<void> {
        const fontIds = new Set<string>(
            argsArray.filter((_, index) => fnArray[index] === OPS.setFont).map(([id]) => id),
        );
        for (const fontId of fontIds) {
            // A font that failed to load resolves to its error message.
            const loadedFont = await new Promise<{ name?: string }>((resolve) => page.commonObjs.get(fontId, resolve));
            Object.assign(this.getFont(fontId), parseFontName(loadedFont.name ?? ""));
            this.resolvedFonts.add(this.getFont(fontId));
        }
    }
}

import { type Font, getScriptFont, listFallbackFonts, readFontFaces, SANS_FONT, SERIF_FONT } from "./fonts.js";
import { PRINT_RULES } from "./print-rules.js";

const SERIF_LINE_HEIGHT = 1.5;
/** The other scripts stack marks above and below their letters, or fill the whole em square. */
const TALL_LINE_HEIGHT = 1.8;

/** Returns the style sheet of a PDF that shows `text`, with a font stack for each `data-script` value in `scripts`. */
export async function buildStylesheet(text: string, scripts: string[]): Promise<string> {
    const fallbackFonts = listFallbackFonts(text);
    const scriptFonts = scripts.map(getScriptFont).filter((font) => font !== undefined);
    const fonts = new Set([SERIF_FONT, ...scriptFonts, ...fallbackFonts]);
    const fontFaces = await Promise.all([...fonts].map(readFontFaces));
    const scriptRules = scripts.map((script) => buildScriptRule(script, fallbackFonts));
    return [...fontFaces, ...scriptRules, PRINT_RULES].join("\n");
}

/** The script's own font comes first, as the same ideograph has different forms in Chinese and Japanese. */
function buildScriptRule(script: string, fallbackFonts: Font[]): string {
    const font = getScriptFont(script);
    const formatStack = (first: Font): string => [first, ...fallbackFonts].map(({ family }) => `"${family}"`).join();
    return `[data-script="${script}"] {
        --reading-fonts: ${formatStack(font ?? SERIF_FONT)};
        --label-fonts: ${formatStack(font ?? SANS_FONT)};
        --line-height: ${font ? TALL_LINE_HEIGHT : SERIF_LINE_HEIGHT};
    }`;
}

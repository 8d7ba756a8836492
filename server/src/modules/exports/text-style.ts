import { getLanguageDirection, getLanguageScript } from "../../languages.js";
import { html, type Markup } from "./markup.js";

const UNDETERMINED_LANGUAGE = "und";
const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thaana}]/u;
const LETTER = /\p{L}/u;

/** What decides the font, the direction and the line breaking of text. */
export interface TextStyle {
    language: string;
    script: string;
    direction: "ltr" | "rtl";
}

/** Returns the style of a language, which may be unknown. */
export function getTextStyle(tag: string | null): TextStyle {
    const language = tag ?? UNDETERMINED_LANGUAGE;
    return { language, script: getLanguageScript(language), direction: getLanguageDirection(language) };
}

/** Returns the attributes of an element whose content is in `style`. */
export function renderStyleAttributes(style: TextStyle, direction: string = style.direction): Markup {
    return html`lang="${style.language}" dir="${direction}" data-script="${style.script}"`;
}

/** Returns the `dir` of a paragraph or cell. "auto" alone would turn an Arabic sentence that starts with a Latin name. */
export function getTextDirection(text: string, { direction }: TextStyle): string {
    return direction === "rtl" && (RIGHT_TO_LEFT_LETTER.test(text) || !LETTER.test(text)) ? "rtl" : "auto";
}

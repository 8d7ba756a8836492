import { getDominant } from "../collections";
import type { Font, LayoutPage } from "../layout-page";

/** The type of a document's running text, against which headings and notes stand out. */
export interface BodyStyle {
    fontSize: number;
    font: Font;
}

/** Returns the font size and the font of most characters of pages, which must have text. */
export function findBodyStyle(pages: readonly LayoutPage[]): BodyStyle {
    const spans = pages.flatMap((page) => page.spans);
    const fontSize = getDominant(spans, (span) => span.fontSize);
    const font = getDominant(
        spans.filter((span) => span.fontSize === fontSize),
        (span) => span.font,
    );
    return { fontSize, font };
}

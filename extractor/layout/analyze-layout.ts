import type { ExtractedSection } from "../sections";
import type { LayoutPage } from "./layout-page";

/** Converts the positioned text of pages to Sections in reading order. */
export function analyzeLayout(pages: LayoutPage[]): ExtractedSection[] {
    return pages
        .filter((page) => page.spans.length > 0)
        .map((page) => ({
            kind: "paragraph",
            text: page.spans.map((span) => span.text).join(" "),
            page: page.pageNumber,
        }));
}

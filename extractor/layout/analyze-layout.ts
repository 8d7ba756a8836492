import type { ExtractedSection } from "../sections";
import { findBodyStyle, findProseStyle } from "./document/body-style";
import { createSections } from "./document/create-sections";
import { joinParagraphs } from "./document/join-paragraphs";
import { joinTables } from "./document/join-tables";
import { assignHeadingLevels, assignListDepths } from "./document/levels";
import { assignRoles } from "./document/roles";
import { removeRunningText } from "./document/running-text";
import type { LayoutPage } from "./layout-page";
import { cleanSpans } from "./page/clean-spans";
import { segmentPage } from "./page/segment-page";
import { readTaggedBlocks } from "./page/tagged-blocks";
import { normalizeDirection } from "./page/text-direction";

/** Converts the positioned text of pages to Sections in reading order. */
export function analyzeLayout(pages: LayoutPage[]): ExtractedSection[] {
    if (pages.every((page) => page.spans.length === 0)) {
        return [];
    }
    const cleanPages = pages.map((page) => normalizeDirection({ ...page, spans: cleanSpans(page.spans) }));
    const overallStyle = findBodyStyle(cleanPages.flatMap((page) => page.spans));
    const blocksByPage = removeRunningText(cleanPages, overallStyle.fontSize).map(
        (page) => readTaggedBlocks(page, overallStyle.fontSize) ?? segmentPage(page, overallStyle.fontSize),
    );
    const bodyStyle = findProseStyle(blocksByPage.flat(), overallStyle);
    const blocks = blocksByPage.flatMap((pageBlocks) => assignRoles(pageBlocks, bodyStyle));
    return createSections(assignListDepths(assignHeadingLevels(joinParagraphs(joinTables(blocks)))));
}

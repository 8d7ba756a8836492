import type { ExtractedSection } from "../sections";
import { findBodyStyle } from "./document/body-style";
import { joinContinuations } from "./document/continuations";
import { createSections } from "./document/create-sections";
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
    const body = findBodyStyle(cleanPages);
    const blocks = removeRunningText(cleanPages, body.fontSize).flatMap((page) =>
        assignRoles(readTaggedBlocks(page, body.fontSize) ?? segmentPage(page, body.fontSize), body),
    );
    return createSections(assignListDepths(assignHeadingLevels(joinContinuations(blocks))));
}

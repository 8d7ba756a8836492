import { getBounds, getHeight } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { parseMarker } from "../text/list-markers";
import { endsSentence, isPageNumber, startsLowercase } from "../text/text-patterns";
import { isBold } from "./font-style";
import { groupIntoLines, type Line, splitAtWideGaps, startsWithNoteLabel } from "./lines";

export interface PageZones {
    header: Line[];
    body: Line[];
    footer: Line[];
}

/** A header or a footer lies within this share of the page's height from its edge. */
const MARGIN_HEIGHT_SHARE = 0.12;
const MIN_MARGIN_GAP_EM = 0.9;
const MAX_MARGIN_HEIGHT_EM = 2.6;
/** Larger text at the top of a page is a title. */
const MAX_MARGIN_FONT_SIZE_RATIO = 1.1;
const SMALL_FONT_SIZE_RATIO = 0.88;
const MAX_MARGIN_TEXT_LENGTH = 60;
const MAX_PAGE_NUMBER_SIZE_RATIO = 1.4;
/** Headers set up to three parts at the left, the center and the right. */
const MIN_SPREAD_GAP_EM = 6;
const MAX_SPREAD_PART_COUNT = 3;
/** This close to the edge, even bold or long text is not part of the body. */
const OUTER_MARGIN_HEIGHT_SHARE = 0.075;

/** Separates the fragments that stand apart from the body at the top and at the bottom of page. */
export function splitMargins(fragments: Line[], page: LayoutPage, bodyFontSize: number): PageZones {
    const header = findMarginBand(fragments, (line) => [line.top, line.bottom], page.height, bodyFontSize);
    const rest = fragments.filter((fragment) => !header.includes(fragment));
    const footer = findMarginBand(
        rest,
        (line) => [page.height - line.bottom, page.height - line.top],
        page.height,
        bodyFontSize,
    );
    return { header, body: rest.filter((fragment) => !footer.includes(fragment)), footer };
}

/** getDistances returns how far the near and the far side of a fragment are from the page's edge. */
function findMarginBand(
    fragments: Line[],
    getDistances: (line: Line) => [number, number],
    pageHeight: number,
    bodyFontSize: number,
): Line[] {
    const sorted = [...fragments].sort((first, second) => getDistances(first)[0] - getDistances(second)[0]);
    let bandEnd = -Infinity;
    const count = sorted.findIndex((fragment, index) => {
        const [near, far] = getDistances(fragment);
        const isAfterGap = index > 0 && near - bandEnd >= bodyFontSize * MIN_MARGIN_GAP_EM;
        bandEnd = Math.max(bandEnd, far);
        return isAfterGap;
    });
    const band = sorted.slice(0, Math.max(count, 0));
    const isMargin =
        getHeight(getBounds(band)) <= bodyFontSize * MAX_MARGIN_HEIGHT_EM &&
        band.every((line) => getDistances(line)[1] <= pageHeight * MARGIN_HEIGHT_SHARE) &&
        groupIntoLines(band).every((line) =>
            isMarginText(line, bodyFontSize, getDistances(line)[1] <= pageHeight * OUTER_MARGIN_HEIGHT_SHARE),
        );
    return isMargin ? band : [];
}

/**
 * Returns whether line looks like a header or a footer, and not like a heading or the first or last line of the body.
 */
function isMarginText(line: Line, bodyFontSize: number, isInOuterMargin: boolean): boolean {
    if (isPageNumber(line.text) && line.fontSize <= bodyFontSize * MAX_PAGE_NUMBER_SIZE_RATIO) {
        return true;
    }
    if (parseMarker(line.text) || startsWithNoteLabel(line)) {
        return false;
    }
    const fragments = splitAtWideGaps(line);
    const isSpread = fragments.some(
        (fragment, index) =>
            index > 0 && fragment.left - fragments[index - 1].right >= line.fontSize * MIN_SPREAD_GAP_EM,
    );
    if (
        (isSpread && fragments.length <= MAX_SPREAD_PART_COUNT) ||
        line.fontSize <= bodyFontSize * SMALL_FONT_SIZE_RATIO
    ) {
        return true;
    }
    const isSentencePart = startsLowercase(line.text) || endsSentence(line.text);
    const isPlainAndShort = !isBold([line]) && line.text.length <= MAX_MARGIN_TEXT_LENGTH;
    return (
        !isSentencePart &&
        (isInOuterMargin || isPlainAndShort) &&
        line.fontSize <= bodyFontSize * MAX_MARGIN_FONT_SIZE_RATIO
    );
}

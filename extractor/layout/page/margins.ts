import { getBounds, getHeight } from "../geometry";
import type { LayoutPage } from "../layout-page";
import type { Line } from "./lines";

export interface PageZones {
    header: Line[];
    body: Line[];
    footer: Line[];
}

/** A header or a footer lies within this share of the page's height from its edge. */
const MARGIN_HEIGHT_SHARE = 0.11;
const MIN_MARGIN_GAP_EM = 0.9;
const MAX_MARGIN_HEIGHT_EM = 2.6;
/** Larger text at the top of a page is a title. */
const MAX_MARGIN_FONT_SIZE_RATIO = 1.15;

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
        band.every(
            (line) =>
                getDistances(line)[1] <= pageHeight * MARGIN_HEIGHT_SHARE &&
                line.fontSize <= bodyFontSize * MAX_MARGIN_FONT_SIZE_RATIO,
        );
    return isMargin ? band : [];
}

import { type Box, containsCenter, getArea, getBounds, getHeight, getWidth, isNear } from "../geometry";
import type { Line } from "./lines";

/** Drawn parts closer than this many points belong to one figure. */
const MAX_PART_DISTANCE = 8;
const MIN_FIGURE_SIZE = 45;
/** Text covers less of a figure's area than of a text box or a shaded panel. */
const MAX_TEXT_AREA_SHARE = 0.14;
const MAX_PAGE_AREA_SHARE = 0.6;
/** Axis labels lie within this many points of the plot. */
const LABEL_MARGIN = 14;

/** Returns the areas of charts and diagrams: clusters of drawn parts with sparse text. */
export function findFigures(parts: readonly Box[], fragments: readonly Line[], pageArea: number): Box[] {
    let clusters: Box[] = [];
    for (const part of parts.filter((box) => getArea(box) <= pageArea * MAX_PAGE_AREA_SHARE)) {
        const nearClusters = clusters.filter((cluster) => isNear(cluster, part, MAX_PART_DISTANCE));
        clusters = [
            ...clusters.filter((cluster) => !nearClusters.includes(cluster)),
            getBounds([part, ...nearClusters]),
        ];
    }
    return clusters
        .filter(
            (cluster) =>
                Math.min(getWidth(cluster), getHeight(cluster)) >= MIN_FIGURE_SIZE && hasSparseText(cluster, fragments),
        )
        .map(({ left, top, right, bottom }) => ({
            left: left - LABEL_MARGIN,
            top,
            right: right + LABEL_MARGIN,
            bottom: bottom + LABEL_MARGIN,
        }));
}

function hasSparseText(area: Box, fragments: readonly Line[]): boolean {
    const textArea = fragments.reduce(
        (sum, fragment) => sum + (containsCenter(area, fragment) ? getArea(fragment) : 0),
        0,
    );
    return textArea <= getArea(area) * MAX_TEXT_AREA_SHARE;
}

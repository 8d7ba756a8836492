import type { Figure } from "../blocks";
import { countMatches } from "../collections";
import { type Box, containsCenter, getArea, getBounds, getHeight, getTotalArea, getWidth, isNear } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { isNumericValue, startsCaption } from "../text/text-patterns";
import { groupIntoLines, type Line } from "./lines";

/** Drawn parts closer than this many points belong to one figure. */
const MAX_PART_DISTANCE = 14;
const MIN_FIGURE_SIZE = 45;
/** Text covers less of a figure's area than of a text box or a shaded panel. */
const MAX_TEXT_AREA_SHARE = 0.14;
const MAX_PAGE_AREA_SHARE = 0.6;
/** Axis labels lie within this many points of the plot. */
const LABEL_MARGIN = 18;
const MIN_LABEL_COUNT = 3;
const MIN_LABEL_SHARE = 0.7;
const MAX_LABEL_LENGTH = 30;
/** Text this much smaller than the body is a label at any length; text this much larger is a title. */
const SMALL_LABEL_SIZE_RATIO = 0.7;
const MAX_LABEL_SIZE_RATIO = 1.3;
/** Bounds the time spent on a map or a scatter plot. */
const MAX_PART_COUNT = 5000;
const MIN_DIAGRAM_SHAPE_COUNT = 2;

/** Returns the charts and diagrams of page: clusters of drawn parts with sparse, short labels among fragments. */
export function findFigures(
    drawings: readonly Box[],
    fragments: readonly Line[],
    page: LayoutPage,
    bodyFontSize: number,
): Figure[] {
    const parts = [...page.shapes, ...drawings].filter(
        (part) => getArea(part) <= page.width * page.height * MAX_PAGE_AREA_SHARE,
    );
    const figures: Figure[] = [];
    let remaining = fragments;
    for (const cluster of clusterParts(parts)) {
        const area = {
            ...cluster,
            left: cluster.left - LABEL_MARGIN,
            right: cluster.right + LABEL_MARGIN,
            bottom: cluster.bottom + LABEL_MARGIN,
        };
        const inside = remaining.filter((fragment) => containsCenter(area, fragment));
        const labels = inside.filter((fragment) => isLabel(fragment, bodyFontSize));
        const isSparse = getTotalArea(inside) <= getArea(area) * MAX_TEXT_AREA_SHARE;
        const hasLabels = labels.length >= Math.max(MIN_LABEL_COUNT, inside.length * MIN_LABEL_SHARE);
        if (isSparse && hasLabels && !isPanel(cluster, labels, page.shapes)) {
            figures.push({
                kind: "figure",
                lines: groupIntoLines(labels),
                sourceIndex: labels[0].sourceIndex,
                ...getBounds(labels),
            });
            remaining = remaining.filter((fragment) => !labels.includes(fragment));
        }
    }
    return figures;
}

/** Returns whether cluster is boxes around words, such as a sidebar, with neither values nor curves and arrows. */
function isPanel(cluster: Box, labels: Line[], shapes: readonly Box[]): boolean {
    return (
        !labels.some(({ text }) => isNumericValue(text)) &&
        countMatches(shapes, (shape) => containsCenter(cluster, shape)) < MIN_DIAGRAM_SHAPE_COUNT
    );
}

function clusterParts(parts: readonly Box[]): Box[] {
    let clusters: Box[] = [];
    for (const part of parts.slice(0, MAX_PART_COUNT)) {
        const nearClusters = clusters.filter((cluster) => isNear(cluster, part, MAX_PART_DISTANCE));
        clusters = [
            ...clusters.filter((cluster) => !nearClusters.includes(cluster)),
            getBounds([part, ...nearClusters]),
        ];
    }
    return clusters.filter((cluster) => Math.min(getWidth(cluster), getHeight(cluster)) >= MIN_FIGURE_SIZE);
}

function isLabel({ text, fontSize }: Line, bodyFontSize: number): boolean {
    const isShort = text.length <= MAX_LABEL_LENGTH || fontSize < bodyFontSize * SMALL_LABEL_SIZE_RATIO;
    return isShort && fontSize <= bodyFontSize * MAX_LABEL_SIZE_RATIO && !startsCaption(text);
}

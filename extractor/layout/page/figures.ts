import type { Figure } from "../blocks";
import { type Box, containsCenter, getArea, getBounds, getHeight, getWidth, isNear } from "../geometry";
import type { LayoutPage } from "../layout-page";
import { startsCaption } from "../text/text-patterns";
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

/** Returns the charts and diagrams of page: clusters of drawn parts with sparse, short labels among fragments. */
export function findFigures(
    parts: readonly Box[],
    fragments: readonly Line[],
    page: LayoutPage,
    bodyFontSize: number,
): Figure[] {
    const figures: Figure[] = [];
    let remaining = fragments;
    for (const cluster of clusterParts(
        parts.filter((part) => getArea(part) <= page.width * page.height * MAX_PAGE_AREA_SHARE),
    )) {
        const area = {
            ...cluster,
            left: cluster.left - LABEL_MARGIN,
            right: cluster.right + LABEL_MARGIN,
            bottom: cluster.bottom + LABEL_MARGIN,
        };
        const inside = remaining.filter((fragment) => containsCenter(area, fragment));
        const labels = inside.filter((fragment) => isLabel(fragment, bodyFontSize));
        const textArea = inside.reduce((sum, fragment) => sum + getArea(fragment), 0);
        if (
            labels.length >= Math.max(MIN_LABEL_COUNT, inside.length * MIN_LABEL_SHARE) &&
            textArea <= getArea(area) * MAX_TEXT_AREA_SHARE
        ) {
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

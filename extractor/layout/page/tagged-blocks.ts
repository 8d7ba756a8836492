import { type Block, createTextBlock } from "../blocks";
import { countCharacters, getLast, groupBy, splitIntoRuns } from "../collections";
import { type Box, getBounds } from "../geometry";
import type { LayoutPage, TaggedElement, TextSpan } from "../layout-page";
import { alignTaggedRows } from "../tables/tagged-tables";
import { createTable } from "../tables/table-cells";
import { buildFragments, groupIntoLines, type Line } from "./lines";
import { insertByPosition, segmentPage } from "./segment-page";

/** A tree that holds less of the page's text is not trusted. */
const MIN_TAGGED_TEXT_SHARE = 0.7;

/**
 * Returns the blocks of page as its structure tree gives them, or undefined if the tree is missing or says too little.
 */
export function readTaggedBlocks(page: LayoutPage, bodyFontSize: number): Block[] | undefined {
    // Some producers tag every line or every page as a paragraph, which says less than the geometry.
    if (page.taggedElements.every((element) => element.kind === "paragraph" || element.kind === "group")) {
        return undefined;
    }
    const remainingSpans = groupBy(page.spans, (span) => span.contentId);
    const takeSpans = (contentIds: string[]): TextSpan[] =>
        contentIds.flatMap((contentId) => {
            const spans = remainingSpans.get(contentId) ?? [];
            remainingSpans.delete(contentId);
            return spans;
        });
    const textBounds = getBounds(page.spans);
    const blocks = mergeGroups(page.taggedElements).flatMap((element): Block[] => {
        if (element.kind === "table") {
            const table = createTable(alignTaggedRows(element.rows.map((cells) => cells.map(takeSpans))));
            return table.rows.length > 0 ? [{ ...table, pageNumber: page.pageNumber }] : [];
        }
        if (element.kind === "group") {
            return segmentPage({ ...page, spans: takeSpans(element.contentIds) }, bodyFontSize, false);
        }
        const lines = buildElementLines(takeSpans(element.contentIds));
        const level = "level" in element ? element.level : undefined;
        return lines.length > 0
            ? [
                  {
                      ...createTextBlock(lines, element.kind, page.pageNumber, getColumn(lines, textBounds)),
                      level,
                      isTagged: true,
                  },
              ]
            : [];
    });
    const untaggedSpans = [...remainingSpans.values()]
        .flat()
        .sort((first, second) => first.sourceIndex - second.sourceIndex);
    if (countCharacters(untaggedSpans) > countCharacters(page.spans) * (1 - MIN_TAGGED_TEXT_SHARE)) {
        return undefined;
    }
    const untaggedBlocks = segmentPage({ ...page, spans: untaggedSpans }, bodyFontSize);
    const { top } = getBounds(blocks);
    const isAbove = (block: Block): boolean => block.bottom <= top;
    return [
        ...untaggedBlocks.filter(isAbove),
        ...insertByPosition(
            blocks,
            untaggedBlocks.filter((block) => !isAbove(block)),
        ),
    ];
}

/** Merges consecutive groups, so that their geometry is analyzed together. */
function mergeGroups(elements: TaggedElement[]): TaggedElement[] {
    const runs = splitIntoRuns(elements, (element, [first]) => element.kind !== "group" || first.kind !== "group");
    return runs.map((run) =>
        run.length === 1
            ? run[0]
            : { kind: "group", contentIds: run.flatMap((group) => (group.kind === "group" ? group.contentIds : [])) },
    );
}

/** Builds the lines of one element, which can continue at the top of the next column. */
function buildElementLines(spans: TextSpan[]): Line[] {
    const columns = splitIntoRuns(buildFragments(spans), (fragment, run) => fragment.bottom < getLast(run).top);
    return columns.flatMap(groupIntoLines);
}

/**
 * The tree does not give columns: wrapped lines show their column's right edge, and a single line gets that of the
 * page.
 */
function getColumn(lines: Line[], textBounds: Box): Box {
    return lines.length > 1 ? { ...textBounds, right: getBounds(lines.slice(-2)).right } : textBounds;
}

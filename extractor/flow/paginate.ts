import type { FlowBlock, PageBreak } from "./flow-block";

/** An A4 or Letter page of 11-point text. */
const CHARACTERS_PER_LINE = 90;
const LINES_PER_PAGE = 48;
const PARAGRAPH_SPACING_LINES = 0.5;
/** A declared page count that differs from the computed one by more than this factor comes from a template. */
const MAX_PAGE_COUNT_RATIO = 2.5;

export interface Pagination {
    /** The page on which each block starts. */
    pages: number[];
    pageCount: number;
}

/**
 * Assigns pages from the breaks that Word recorded. Without those it estimates them from the amount of text, scaled to
 * `declaredPageCount`, the count in the file's properties.
 */
export function paginate(blocks: FlowBlock[], declaredPageCount = 0): Pagination {
    const hasRenderedBreaks = blocks.some(
        (block) => block.leadingBreaks?.includes("rendered") || block.trailingBreaks?.includes("rendered"),
    );
    const { positions, endPosition } = measurePositions(blocks, !hasRenderedBreaks);
    const computedCount = Math.floor(endPosition) + 1;
    const explicitCount = hasRenderedBreaks
        ? computedCount
        : Math.floor(measurePositions(blocks, false).endPosition) + 1;
    const isDeclaredCountPlausible =
        declaredPageCount >= Math.max(explicitCount, computedCount / MAX_PAGE_COUNT_RATIO) &&
        declaredPageCount <= computedCount * MAX_PAGE_COUNT_RATIO;
    const pageCount = isDeclaredCountPlausible ? declaredPageCount : computedCount;
    const scale = hasRenderedBreaks ? 1 : pageCount / computedCount;
    return { pages: positions.map((position) => Math.floor(position * scale) + 1), pageCount };
}

/** Returns where each block starts and where the last text ends, in pages from 0. */
function measurePositions(blocks: FlowBlock[], estimatesHeight: boolean): { positions: number[]; endPosition: number } {
    let position = 0;
    let endPosition = 0;
    let isAtPageStart = true;
    const applyBreak = (pageBreak: PageBreak): void => {
        // Word also records a rendered break where an explicit one has just started the page.
        if (pageBreak === "explicit" || !isAtPageStart) {
            position = Math.floor(position) + 1;
        }
        isAtPageStart = pageBreak !== "rendered";
    };
    const positions = blocks.map((block) => {
        block.leadingBreaks?.forEach(applyBreak);
        const startPosition = position;
        const lineCount = estimateLineCount(block);
        if (lineCount > 0) {
            isAtPageStart = false;
            position += estimatesHeight ? lineCount / LINES_PER_PAGE : 0;
            endPosition = position;
        }
        for (const pageBreak of block.trailingBreaks ?? []) {
            applyBreak(pageBreak);
            endPosition = pageBreak === "rendered" ? position : endPosition;
        }
        return startPosition;
    });
    return { positions, endPosition };
}

function estimateLineCount(block: FlowBlock): number {
    const countLines = (text: string): number => Math.ceil(text.length / CHARACTERS_PER_LINE);
    if (block.kind === "table") {
        return block.rows.reduce((lineCount, row) => lineCount + countLines(row.join(" ")), 0);
    }
    return block.text === "" ? 0 : countLines(block.text) + PARAGRAPH_SPACING_LINES;
}

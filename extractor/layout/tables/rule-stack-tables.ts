import type { Table } from "../blocks";
import { getLast, getShare, splitIntoRuns } from "../collections";
import { type Box, containsCenter, getBounds, getHeight, getOverlapX, getOverlapY, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines, isSameLine, type Line } from "../page/lines";
import { startsCaption } from "../text/text-patterns";
import { buildAlignedTable, splitIntoCellFragments } from "./aligned-tables";
import { getRulingBounds, type Ruling } from "./rulings";
import { isPlausibleTable } from "./table-plausibility";

/** The text between two consecutive rules. */
interface Band extends Box {
    lines: Line[];
}

/** The rules of one table start and end within this many points of each other. */
const RULE_ALIGNMENT_TOLERANCE = 6;
const MIN_RULE_LENGTH = 60;
/** A line that fills this share of the rules' width without a gap is prose. */
const MIN_PROSE_WIDTH_SHARE = 0.7;
/** A band in which more lines than this consist only of long fragments holds text columns. */
const MAX_COLUMN_TEXT_LINE_COUNT = 12;
const MIN_COLUMN_TEXT_WIDTH_EM = 14;
/** The points of a band's height that its text may leave empty. */
const MAX_BAND_PADDING = 45;
const MAX_OUTER_ROW_GAP_EM = 1.2;
const MIN_OUTER_ROW_FILLED_SHARE = 0.6;
const MAX_TITLE_LINE_COUNT = 3;
const MIN_GRID_LINE_COUNT = 4;
const GRID_LINE_SPACING_TOLERANCE = 1;
const MIN_WRAPPED_CELL_INDENT_EM = 2;
const MAX_WRAPPED_CELL_GAP_EM = 0.5;
const MIN_LABELLED_LINE_SHARE = 0.5;

/** Returns the tables that have horizontal rules or stripes of equal extent and no vertical lines. */
export function findRuleStackTables(horizontals: readonly Ruling[], spans: readonly TextSpan[]): Table[] {
    const stacks = groupAlignedRules(horizontals);
    const fragments = stacks.length > 0 ? buildFragments(spans) : [];
    return stacks.flatMap((rules) => {
        const { start: left, end: right } = rules[0];
        const getLines = (top: number, bottom: number): Line[] =>
            groupIntoLines(fragments.filter((fragment) => containsCenter({ left, right, top, bottom }, fragment)));
        const bands = rules.slice(1).map(({ position: bottom }, index): Band => {
            const top = rules[index].position;
            return { left, right, top, bottom, lines: getLines(top, bottom) };
        });
        const rowRulings = horizontals.filter(({ start, end }) => start < right && end > left);
        return splitIntoRuns(bands, (band, [first]) => !isTabular(band) || !isTabular(first))
            .filter((run) => isTabular(run[0]) && run.some(({ lines }) => lines.length > 0))
            .flatMap((run) => {
                const bounds = getBounds(run);
                const innerRows = run.map(({ lines }) => lines).filter((lines) => lines.length > 0);
                const above = takeOuterRows(getLines(0, bounds.top).reverse(), bounds, innerRows.flat()).reverse();
                const below = takeOuterRows(getLines(bounds.bottom, Infinity), bounds, innerRows.flat());
                const rows = [above, ...innerRows, below].filter((lines) => lines.length > 0);
                return rows.length > 1 && !hasLabelsOutside(rows.flat(), fragments)
                    ? [buildAlignedTable(rows.flat(), rowRulings)]
                    : [];
            })
            .filter((table) => isPlausibleTable(table, true));
    });
}

/** Returns the bounds of each stack of evenly spaced rules, such as the grid lines of a chart. */
export function findGridLineAreas(horizontals: readonly Ruling[]): Box[] {
    const getSpacing = (rules: Ruling[]): number => rules[1].position - rules[0].position;
    return groupAlignedRules(horizontals)
        .flatMap((rules) =>
            splitIntoRuns(
                rules,
                (rule, run) =>
                    run.length > 1 &&
                    Math.abs(getSpacing([getLast(run), rule]) - getSpacing(run)) > GRID_LINE_SPACING_TOLERANCE,
            ),
        )
        .filter((run) => run.length >= MIN_GRID_LINE_COUNT)
        .map((run) => getRulingBounds({ horizontals: run, verticals: [] }));
}

/** Groups the rules of equal extent, the longest first. */
function groupAlignedRules(horizontals: readonly Ruling[]): Ruling[][] {
    const groups: Ruling[][] = [];
    for (const rule of horizontals.filter(({ start, end }) => end - start >= MIN_RULE_LENGTH)) {
        const group = groups.find(
            ([first]) =>
                Math.max(Math.abs(first.start - rule.start), Math.abs(first.end - rule.end)) <=
                RULE_ALIGNMENT_TOLERANCE,
        );
        if (group) {
            group.push(rule);
        } else {
            groups.push([rule]);
        }
    }
    const getLength = ([rule]: Ruling[]): number => rule.end - rule.start;
    return groups.filter((group) => group.length > 1).sort((first, second) => getLength(second) - getLength(first));
}

function isTabular(band: Band): boolean {
    const { lines } = band;
    if (
        getHeight(band) - (lines.length > 0 ? getLast(lines).bottom - lines[0].top : 0) >
        MAX_BAND_PADDING + getHeight(band) / 4
    ) {
        return false;
    }
    const rows = lines.map(splitIntoCellFragments);
    const isProse = (row: Line[] | undefined): boolean =>
        row?.length === 1 && getWidth(row[0]) >= getWidth(band) * MIN_PROSE_WIDTH_SHARE;
    const isColumnText = (row: Line[]): boolean =>
        row.every((fragment) => getWidth(fragment) >= fragment.fontSize * MIN_COLUMN_TEXT_WIDTH_EM);
    return (
        !rows.some((row, index) => isProse(row) && (rows.length <= 2 || isProse(rows[index + 1]))) &&
        rows.filter(isColumnText).length <= Math.max(MAX_COLUMN_TEXT_LINE_COUNT, rows.length / 2) &&
        (lines.length <= MAX_TITLE_LINE_COUNT || rows.some((row) => row.length > 1)) &&
        lines.every((line) => isWithin(line, band) && !startsCaption(line.text))
    );
}

function isWithin(line: Line, bounds: Box): boolean {
    return getOverlapX(line, bounds) >= getWidth(line) - line.fontSize;
}

/**
 * Returns the first of outerLines, ordered away from bounds, that are rows like innerLines but have no rule beyond
 * them.
 */
function takeOuterRows(outerLines: Line[], bounds: Box, innerLines: Line[]): Line[] {
    const columnCount = Math.max(...innerLines.map((line) => splitIntoCellFragments(line).length));
    const count = outerLines.findIndex((line, index) => {
        const isAdjacent = -getOverlapY(line, outerLines[index - 1] ?? bounds) <= line.fontSize * MAX_OUTER_ROW_GAP_EM;
        const isRow = splitIntoCellFragments(line).length >= Math.max(2, columnCount * MIN_OUTER_ROW_FILLED_SHARE);
        const isWrappedCell =
            index > 0 &&
            line.left > outerLines[0].left + line.fontSize * MIN_WRAPPED_CELL_INDENT_EM &&
            -getOverlapY(line, outerLines[index - 1]) < line.fontSize * MAX_WRAPPED_CELL_GAP_EM;
        return !isAdjacent || !(isRow || isWrappedCell) || !isWithin(line, bounds) || startsCaption(line.text);
    });
    return count < 0 ? outerLines : outerLines.slice(0, count);
}

/**
 * Returns whether lines continue rows that start left of the rules, as in a statement that only underlines its
 * figures.
 */
function hasLabelsOutside(lines: Line[], fragments: Line[]): boolean {
    const fragmentsByNextIndex = new Map(
        fragments.map((fragment) => [getLast(fragment.spans).sourceIndex + 1, fragment]),
    );
    const hasLabel = (line: Line): boolean => {
        const previous = fragmentsByNextIndex.get(line.sourceIndex);
        return previous !== undefined && isSameLine(previous, line) && previous.right < line.left;
    };
    return getShare(lines, hasLabel) >= MIN_LABELLED_LINE_SHARE;
}

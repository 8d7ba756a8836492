import type { Table } from "../blocks";
import { getLast, getShare, splitIntoRuns } from "../collections";
import { type Box, containsCenter, getHeight, getOverlapX, getWidth } from "../geometry";
import type { TextSpan } from "../layout-page";
import { buildFragments, groupIntoLines, type Line } from "../page/lines";
import { startsCaption } from "../text/text-patterns";
import { buildAlignedTable, splitIntoCellFragments } from "./aligned-tables";
import { buildGridTable } from "./grid-tables";
import { findConnectedRulings, getRulingBounds, type Ruling, type RulingSet } from "./rulings";
import { getTableSpans } from "./table-cells";
import { isPlausibleTable } from "./table-test";

export interface RuledTables {
    tables: Table[];
    /** The spans outside all tables. */
    spans: TextSpan[];
    /** The bounds of the connected rulings that are not tables. */
    drawings: Box[];
}

/** The rules of one table start and end within this many points of each other. */
const RULE_ALIGNMENT_TOLERANCE = 6;
const MIN_RULE_LENGTH = 60;
/** A line that fills this share of the rules' width without a gap is prose. */
const MIN_PROSE_WIDTH_SHARE = 0.7;
const MAX_PROSE_LINE_SHARE = 0.25;
const MAX_EMPTY_BAND_HEIGHT = 30;

/** Extracts the tables that rulings draw: full grids first, then stacks of horizontal rules. */
export function findRuledTables(pageSpans: TextSpan[], rulings: RulingSet, shapes: readonly Box[]): RuledTables {
    const result: RuledTables = { tables: [], spans: pageSpans, drawings: [] };
    const addTable = (table: Table): void => {
        const tableSpans = new Set(getTableSpans(table));
        result.tables.push(table);
        result.spans = result.spans.filter((span) => !tableSpans.has(span));
    };
    for (const component of findConnectedRulings(rulings)) {
        const bounds = getRulingBounds(component);
        const spans = result.spans.filter((span) => containsCenter(bounds, span));
        const table = spans.length > 0 && !hasPlot(bounds, shapes) ? buildGridTable(component, spans) : undefined;
        if (table && !hasUnruledColumns(table)) {
            addTable(table);
        } else {
            result.drawings.push(bounds);
        }
    }
    for (const rules of groupAlignedRules(rulings.horizontals)) {
        findRuleStackTables(rules, result.spans, rulings.horizontals)
            .filter((table) => !hasPlot(table, shapes))
            .forEach(addTable);
    }
    return result;
}

/** Returns whether bounds holds a curve that is larger than an icon and smaller than a frame around it. */
function hasPlot(bounds: Box, shapes: readonly Box[]): boolean {
    return shapes.some(
        (shape) =>
            containsCenter(bounds, shape) &&
            getWidth(shape) > getWidth(bounds) * 0.25 &&
            getHeight(shape) > getHeight(bounds) * 0.25 &&
            getHeight(shape) < getHeight(bounds) * 0.95,
    );
}

/** Returns whether a grid is only a frame with row rules around columns of aligned text. */
function hasUnruledColumns(table: Table): boolean {
    return (
        table.rows[0].length === 1 &&
        getShare(table.rows.flat(2), (line) => splitIntoCellFragments(line).length > 1) > 0.3
    );
}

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
    return groups
        .filter((group) => group.length > 1)
        .sort((first, second) => second[0].end - second[0].start - (first[0].end - first[0].start));
}

/** Returns the tables between rules of equal extent; a band of prose or a caption separates two tables. */
function findRuleStackTables(rules: Ruling[], spans: TextSpan[], horizontals: readonly Ruling[]): Table[] {
    const bands = rules.slice(1).map((rule, index) => {
        const bounds = { left: rule.start, right: rule.end, top: rules[index].position, bottom: rule.position };
        const lines = groupIntoLines(buildFragments(spans.filter((span) => containsCenter(bounds, span))));
        return { lines, isTabular: isTabularBand(lines, bounds) };
    });
    const rowRulings = horizontals.filter(
        ({ start, end }) =>
            start < rules[0].end && end > rules[0].start && end - start >= (rules[0].end - rules[0].start) * 0.1,
    );
    return splitIntoRuns(bands, (band, run) => !band.isTabular || !run[0].isTabular)
        .filter((run) => run[0].isTabular && run.filter(({ lines }) => lines.length > 0).length > 1)
        .map((run) =>
            buildAlignedTable(
                run.flatMap(({ lines }) => lines),
                rowRulings,
            ),
        )
        .filter((table) => isPlausibleTable(table, true));
}

function isTabularBand(lines: Line[], bounds: Box): boolean {
    if (lines.length === 0) {
        return getHeight(bounds) <= MAX_EMPTY_BAND_HEIGHT;
    }
    const isProse = (line: Line): boolean =>
        splitIntoCellFragments(line).length === 1 && getWidth(line) >= getWidth(bounds) * MIN_PROSE_WIDTH_SHARE;
    const isInside = (line: Line): boolean => getOverlapX(line, bounds) >= getWidth(line) - line.fontSize;
    const inkHeight = getLast(lines).bottom - lines[0].top;
    return (
        getShare(lines, isProse) <= MAX_PROSE_LINE_SHARE &&
        lines.every((line) => isInside(line) && !startsCaption(line.text)) &&
        inkHeight > getHeight(bounds) - 60
    );
}

import { type Block, getPlainText, isFloat, type TextBlock } from "../blocks";
import { getHeadingFontSize, isBold, isSameFontSize } from "../page/font-style";
import { getDecimalDepth, getLabelStyle, isBullet, parseHeadingMarker, parseMarker } from "../text/list-markers";
import { isUppercase } from "../text/text-patterns";

interface HeadingStyle {
    fontSize: number;
    /** The number of components of the heading's decimal number; 0 without one. */
    decimalDepth: number;
    /** Orders headings of one size: capitals above bold above the rest. */
    emphasis: number;
}

interface OpenList {
    labelStyle: string;
    lastLabel: string;
    indent: number;
}

const MAX_LEVEL = 6;
const MIN_NESTING_INDENT_EM = 0.8;

/** Sets the level of each heading from the headings above it that are more prominent. */
export function assignHeadingLevels(blocks: Block[]): Block[] {
    let ancestors: { style: HeadingStyle; level: number }[] = [];
    return blocks.map((block) => {
        if (block.kind === "table" || block.role !== "heading") {
            return block;
        }
        const style = getHeadingStyle(block);
        ancestors = ancestors.filter((ancestor) => outranks(ancestor.style, style));
        const level = Math.min(block.level ?? (ancestors.at(-1)?.level ?? 0) + 1, MAX_LEVEL);
        ancestors.push({ style, level });
        return { ...block, level };
    });
}

/** Sets the depth of each list item from its label style and its indent. */
export function assignListDepths(blocks: Block[]): Block[] {
    let openLists: OpenList[] = [];
    return blocks.map((block) => {
        if (block.kind === "table" || isFloat(block)) {
            return block;
        }
        const [line] = block.lines;
        const indent = line.left - block.column.left;
        const tolerance = line.fontSize * MIN_NESTING_INDENT_EM;
        const label = parseMarker(line.text)?.label;
        if (block.role !== "list" || label === undefined) {
            // A paragraph closes the lists that it is not indented within, except numbered clauses.
            const isOpen = (list: OpenList): boolean =>
                list.indent + tolerance < indent || getDecimalDepth(list.lastLabel) > 1;
            openLists = block.role === "heading" ? [] : openLists.filter(isOpen);
            return block;
        }
        const labelStyle = getLabelStyle(
            label,
            openLists.map((list) => list.lastLabel),
        );
        const siblingIndex = findSiblingList(openLists, { labelStyle, lastLabel: label, indent }, tolerance);
        openLists = [...openLists.slice(0, siblingIndex), { labelStyle, lastLabel: label, indent }];
        return { ...block, level: Math.min(block.level ?? openLists.length, MAX_LEVEL) };
    });
}

/** Returns the index of the open list that item continues or replaces, or their count if it starts a nested list. */
function findSiblingList(openLists: OpenList[], item: OpenList, tolerance: number): number {
    const depth = getDecimalDepth(item.lastLabel);
    const index = openLists.findIndex((list) => {
        const listDepth = getDecimalDepth(list.lastLabel);
        if (depth > 1) {
            return listDepth === 0 || listDepth >= depth;
        }
        const canNestInItself = isBullet(item.lastLabel) || /^\(?[1a][.)]$/.test(item.lastLabel);
        const isSameList =
            list.labelStyle === item.labelStyle && !(canNestInItself && item.indent > list.indent + tolerance);
        return (
            isSameList ||
            (item.labelStyle === "1." && listDepth > 1 && item.indent <= list.indent + tolerance) ||
            (list.indent > item.indent + tolerance && listDepth <= 1)
        );
    });
    return index < 0 ? openLists.length : index;
}

function getHeadingStyle({ lines }: TextBlock): HeadingStyle {
    const text = getPlainText(lines);
    return {
        fontSize: getHeadingFontSize(lines),
        decimalDepth: getDecimalDepth(parseHeadingMarker(text)?.label ?? ""),
        emphasis: (isUppercase(text) ? 2 : 0) + (isBold(lines) ? 1 : 0),
    };
}

function outranks(first: HeadingStyle, second: HeadingStyle): boolean {
    if (first.decimalDepth > 0 && second.decimalDepth > 0 && first.decimalDepth !== second.decimalDepth) {
        return first.decimalDepth < second.decimalDepth;
    }
    if (!isSameFontSize(first.fontSize, second.fontSize)) {
        return first.fontSize > second.fontSize;
    }
    if (first.decimalDepth > 0 && second.decimalDepth > 0) {
        return false;
    }
    return first.emphasis === second.emphasis ? first.decimalDepth > 1 : first.emphasis > second.emphasis;
}

import { formatNumber } from "../number-formats";
import { readFormatting, type StyleSheet } from "./styles";
import { findChild, findChildren, getFlag, getValue, parseInteger, type XmlElement } from "./xml";

const LEVEL_COUNT = 9;

interface LevelDefinition {
    format: string;
    /** The label, in which `%2` stands for the number of the second level. */
    template: string;
    start: number;
    /** The level restarts after an item whose level index is below this. */
    restartBelowIndex: number;
    /** "Legal style numbering": every part of the label is in decimal digits. */
    isLegal: boolean;
    styleId?: string;
    indent?: number;
}

interface ListDefinition {
    levels: (LevelDefinition | undefined)[];
    /** Shared by all the lists of one `w:abstractNum`, which is how Word continues numbering across them. */
    counters: (number | undefined)[];
    /** The `w:startOverride` values by level index; each applies once, to the list's first item of that level. */
    pendingStarts: Map<number, number>;
}

export interface ListItemLabel {
    /** Empty when the level shows nothing. */
    marker: string;
    /** From 1. */
    level: number;
    indent?: number;
}

/** Computes the labels that Word shows for the definitions in `numbering.xml`. */
export class Numbering {
    private readonly listById = new Map<string, ListDefinition>();

    /** `elements` are the part's `w:abstractNum` and `w:num` elements. */
    constructor(elements: XmlElement[], styles: StyleSheet) {
        const indexElements = (name: string, idName: string): Map<string | undefined, XmlElement> =>
            new Map(elements.filter((element) => element.name === name).map((item) => [item.attributes[idName], item]));
        const abstractLists = indexElements("w:abstractNum", "abstractNumId");
        const lists = indexElements("w:num", "numId");
        const getAbstractList = (list?: XmlElement): XmlElement | undefined =>
            abstractLists.get(getValue(list, "w:abstractNumId"));
        const countersByAbstractList = new Map<XmlElement | undefined, ListDefinition["counters"]>();

        for (const list of lists.values()) {
            // A definition with a numStyleLink is empty, and stands for the one that its list style names.
            const listStyle = styles.getFormatting(getValue(getAbstractList(list), "w:numStyleLink"));
            const abstractList = getAbstractList(lists.get(listStyle.numberingId)) ?? getAbstractList(list);
            const counters = countersByAbstractList.get(abstractList) ?? [];
            countersByAbstractList.set(abstractList, counters);
            this.listById.set(list.attributes.numId, { ...readList(list, abstractList), counters });
        }
    }

    /** Returns the index of the level of list `numberingId` that is linked to the paragraph style `styleId`. */
    findLinkedLevel(numberingId: string, styleId: string | undefined): number | undefined {
        const index = this.listById
            .get(numberingId)
            ?.levels.findIndex((level) => styleId && level?.styleId === styleId);
        return index === -1 ? undefined : index;
    }

    /** Counts the next item at level `index` of list `numberingId`, and returns its label. */
    addItem(numberingId: string, index: number): ListItemLabel | undefined {
        const list = this.listById.get(numberingId);
        const level = list?.levels[index];
        if (!list || !level) {
            return undefined;
        }
        advanceCounters(list, index);
        return { marker: formatLabel(list, level), level: index + 1, indent: level.indent };
    }
}

function readList(list: XmlElement, abstractList: XmlElement | undefined): Omit<ListDefinition, "counters"> {
    const pendingStarts = new Map<number, number>();
    const levels = Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const hasIndex = ({ attributes }: XmlElement): boolean => Number(attributes.ilvl ?? 0) === index;
        const override = findChildren(list, "w:lvlOverride").find(hasIndex);
        const element = findChild(override, "w:lvl") ?? findChildren(abstractList, "w:lvl").find(hasIndex);
        const startOverride = parseInteger(getValue(override, "w:startOverride"));
        if (startOverride !== undefined) {
            pendingStarts.set(index, startOverride);
        }
        return element && readLevel(element, index);
    });
    return { levels, pendingStarts };
}

function readLevel(element: XmlElement, index: number): LevelDefinition {
    return {
        format: getValue(element, "w:numFmt") ?? "decimal",
        template: getValue(element, "w:lvlText") ?? "",
        start: parseInteger(getValue(element, "w:start")) ?? 0,
        restartBelowIndex: parseInteger(getValue(element, "w:lvlRestart")) ?? index,
        isLegal: getFlag(element, "w:isLgl") ?? false,
        styleId: getValue(element, "w:pStyle"),
        indent: readFormatting(element).indent,
    };
}

function advanceCounters({ levels, counters, pendingStarts }: ListDefinition, itemIndex: number): void {
    levels.forEach((level, index) => {
        if (!level) {
            return;
        }
        if (index > itemIndex) {
            counters[index] = itemIndex < level.restartBelowIndex ? undefined : counters[index];
            return;
        }
        // A level above the item that has had no item of its own counts as having had its first.
        const increment = index === itemIndex ? 1 : 0;
        const counter = counters[index];
        counters[index] = pendingStarts.get(index) ?? (counter === undefined ? level.start : counter + increment);
        pendingStarts.delete(index);
    });
}

function formatLabel({ levels, counters }: ListDefinition, level: LevelDefinition): string {
    if (level.format === "bullet") {
        // Most bullets are private-use characters of a symbol font, or an "o" in Courier.
        return /^[\p{P}\p{S}]$/u.test(level.template) && level.template !== "§" ? level.template : "•";
    }
    const formatPart = (_: string, levelNumber: string): string => {
        const index = Number(levelNumber) - 1;
        const { format = "decimal", start = 0 } = levels[index] ?? {};
        const isForcedDecimal = level.isLegal && format !== "decimalZero";
        return formatNumber(counters[index] ?? start, isForcedDecimal ? "decimal" : format);
    };
    return level.template.replace(/%([1-9])/g, formatPart).trim();
}

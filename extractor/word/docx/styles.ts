import { findChild, getFlag, getValue, parseInteger, type XmlElement } from "./xml";

/** The value of `w:outlineLvl` that means body text. */
const BODY_OUTLINE_LEVEL = 9;
const MAX_INHERITANCE_DEPTH = 20;

/** The properties of a paragraph or run that bear on structure. An undefined one is inherited. */
export interface Formatting {
    /** From 1; null for body text. */
    outlineLevel?: number | null;
    numberingId?: string;
    numberingLevel?: number;
    /** In twentieths of a point. */
    indent?: number;
    hasPageBreakBefore?: boolean;
    isBold?: boolean;
    isHidden?: boolean;
    /** In half points. */
    fontSize?: number;
}

/** Reads the formatting that a style, paragraph, run or numbering level sets itself. */
export function readFormatting(element: XmlElement | undefined): Formatting {
    const paragraph = findChild(element, "w:pPr");
    const run = findChild(element, "w:rPr");
    const outlineIndex = parseInteger(getValue(paragraph, "w:outlineLvl"));
    const indent = findChild(paragraph, "w:ind")?.attributes;
    return {
        outlineLevel: outlineIndex === undefined ? undefined : toOutlineLevel(outlineIndex),
        numberingId: getValue(paragraph, "w:numPr", "w:numId"),
        numberingLevel: parseInteger(getValue(paragraph, "w:numPr", "w:ilvl")),
        indent: parseInteger(indent?.left ?? indent?.start),
        hasPageBreakBefore: getFlag(paragraph, "w:pageBreakBefore"),
        isBold: getFlag(run, "w:b") ?? getFlag(run, "w:bCs"),
        isHidden: getFlag(run, "w:vanish"),
        fontSize: parseInteger(getValue(run, "w:sz")),
    };
}

function toOutlineLevel(outlineIndex: number): number | null {
    return outlineIndex >= 0 && outlineIndex < BODY_OUTLINE_LEVEL ? outlineIndex + 1 : null;
}

/** Returns `base` with the properties that each of `overrides` defines replaced, in order. */
export function mergeFormatting(base: Formatting, ...overrides: Formatting[]): Formatting {
    const merged: Record<string, unknown> = { ...base };
    for (const override of overrides) {
        for (const [name, value] of Object.entries(override)) {
            merged[name] = value === undefined ? merged[name] : value;
        }
    }
    return merged;
}

/** The styles of `styles.xml`, resolved through `w:basedOn`. */
export class StyleSheet {
    readonly defaultParagraphStyleId?: string;
    private readonly styleById: Map<string, XmlElement>;
    private readonly formattingById = new Map<string, Formatting>();

    constructor(styles: XmlElement[]) {
        this.styleById = new Map(styles.map((style) => [style.attributes.styleId, style]));
        this.defaultParagraphStyleId = styles.find(
            ({ attributes }) => attributes.type === "paragraph" && ["1", "true"].includes(attributes.default),
        )?.attributes.styleId;
    }

    getFormatting(styleId: string | undefined): Formatting {
        if (styleId === undefined) {
            return {};
        }
        const formatting = this.formattingById.get(styleId) ?? this.resolveFormatting(styleId, 0);
        this.formattingById.set(styleId, formatting);
        return formatting;
    }

    private resolveFormatting(styleId: string, depth: number): Formatting {
        const style = this.styleById.get(styleId);
        const parentId = getValue(style, "w:basedOn");
        const inherited = parentId && depth < MAX_INHERITANCE_DEPTH ? this.resolveFormatting(parentId, depth + 1) : {};
        const builtIn = { outlineLevel: getBuiltInOutlineLevel(getValue(style, "w:name") ?? styleId) };
        return mergeFormatting(inherited, readFormatting(style), builtIn);
    }
}

/** Built-in styles keep their English names in every language of Word; only their IDs are localized. */
function getBuiltInOutlineLevel(styleName: string): number | undefined {
    if (/^(title|toc ?heading)$/i.test(styleName)) {
        return 1;
    }
    return parseInteger(/^heading ?([1-9])$/i.exec(styleName)?.[1]);
}

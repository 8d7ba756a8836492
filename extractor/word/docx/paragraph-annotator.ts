import type { ListItemLabel, Numbering } from "./numbering";
import { type Formatting, readFormatting } from "./styles";
import { findAncestor, findChild, getValue, type XmlElement } from "./xml";

/** What mammoth's document model lacks about a paragraph. It travels as JSON in a bookmark's name. */
export interface ParagraphAnnotation extends Pick<Formatting, "outlineLevel" | "indent" | "hasPageBreakBefore"> {
    label?: ListItemLabel;
    /** The index of the Word section that the paragraph ends. */
    endedSectionIndex?: number;
    /** The ID of the footnote or endnote that holds the paragraph. */
    noteId?: string;
}

/** Numbers the paragraphs and Word sections of one part, in document order. */
export class ParagraphAnnotator {
    /** The `w:type` of each Word section so far, which says whether the section starts on a new page. */
    readonly sectionTypes: (string | undefined)[] = [];

    constructor(private readonly numbering: Numbering) {}

    /** Records a `w:sectPr` and returns its section's index. */
    addSection(properties: XmlElement): number {
        return this.sectionTypes.push(getValue(properties, "w:type")) - 1;
    }

    /** `formatting` is the paragraph's own merged with that of its style, `styleId`. */
    addParagraph(paragraph: XmlElement, formatting: Formatting, styleId?: string): ParagraphAnnotation {
        const own = readFormatting(paragraph);
        const sectionProperties = findChild(paragraph, "w:pPr", "w:sectPr");
        // Word does not number a paragraph that holds only a section break.
        const isNumbered = !sectionProperties || hasText(paragraph);
        const label = isNumbered ? this.addListItem(formatting, own, styleId) : undefined;
        return {
            label,
            outlineLevel: formatting.outlineLevel,
            indent: own.indent ?? label?.indent ?? formatting.indent,
            hasPageBreakBefore: formatting.hasPageBreakBefore,
            endedSectionIndex: sectionProperties && this.addSection(sectionProperties),
            noteId: findAncestor(paragraph, "w:footnote", "w:endnote")?.attributes.id,
        };
    }

    private addListItem(
        { numberingId, numberingLevel }: Formatting,
        own: Formatting,
        styleId?: string,
    ): ListItemLabel | undefined {
        if (numberingId === undefined) {
            return undefined;
        }
        const levelIndex = own.numberingLevel ?? this.numbering.findLinkedLevel(numberingId, styleId) ?? numberingLevel;
        return this.numbering.addItem(numberingId, levelIndex ?? 0);
    }
}

function hasText(element: XmlElement): boolean {
    return element.name === "w:t" || element.children.some(hasText);
}

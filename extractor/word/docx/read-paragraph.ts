import { type FlowParagraph, normalizeWhitespace, type PageBreak } from "../../flow/flow-block";
import type { NoteKind } from "../notes";
import { toScriptCharacters } from "../script-characters";
import { RENDERED_BREAK_BOOKMARK } from "./body-rewriter";
import type { MammothElement } from "./mammoth-reader";
import type { ParagraphAnnotation } from "./paragraph-annotator";

/** Only numbers change their meaning on the baseline: 10³ against 103. */
const NUMERIC_TEXT = /^[\d+\-−() ]+$/;

type Run = Extract<MammothElement, { type: "run" }>;
/** Returns the text that stands in the paragraph for a reference to a note. */
export type ResolveNote = (kind: NoteKind, noteId: string) => string;

export interface AnnotatedParagraph {
    paragraph: FlowParagraph & { trailingBreaks: PageBreak[] };
    annotation: ParagraphAnnotation;
}

/** Converts the children of a mammoth paragraph. */
export function readParagraph(children: MammothElement[], resolveNote: ResolveNote): AnnotatedParagraph {
    const leadingBreaks: PageBreak[] = [];
    const trailingBreaks: PageBreak[] = [];
    let annotation: ParagraphAnnotation = {};
    let text = "";
    let hasText = false;
    let isProminent = true;

    const appendText = (value: string, run?: Run): void => {
        text += value;
        hasText ||= value.trim() !== "";
        if (isProminent && /[\p{L}\p{N}]/u.test(value)) {
            isProminent = run?.isBold ?? false;
        }
    };
    const appendBreak = (pageBreak: PageBreak): void => {
        (hasText ? trailingBreaks : leadingBreaks).push(pageBreak);
    };
    const visit = (element: MammothElement, run?: Run): void => {
        switch (element.type) {
            case "text":
                return appendText(formatText(element.value, run), run);
            case "tab":
                return appendText(" ");
            case "checkbox":
                return appendText(element.checked ? "☒" : "☐");
            case "noteReference":
                text += resolveNote(element.noteType, element.noteId);
                return;
            case "break":
                appendText("\n");
                return element.breakType === "page" ? appendBreak("explicit") : undefined;
            case "bookmarkStart":
                if (element.name === RENDERED_BREAK_BOOKMARK) {
                    return appendBreak("rendered");
                }
                annotation = JSON.parse(element.name);
                return;
            default:
                return element.children.forEach((child) => visit(child, element.type === "run" ? element : run));
        }
    };
    children.forEach((child) => visit(child));

    const { label, indent, outlineLevel, hasPageBreakBefore } = annotation;
    const paragraph: AnnotatedParagraph["paragraph"] = {
        kind: "paragraph",
        text: normalizeWhitespace(text),
        marker: label?.marker || undefined,
        listLevel: label?.level,
        indent,
        outlineLevel: outlineLevel ?? undefined,
        isProminent,
        leadingBreaks: hasPageBreakBefore ? ["paragraph", ...leadingBreaks] : leadingBreaks,
        trailingBreaks,
    };
    return { paragraph, annotation };
}

function formatText(value: string, run?: Run): string {
    const position = run?.verticalAlignment;
    if ((position === "superscript" || position === "subscript") && NUMERIC_TEXT.test(value)) {
        return toScriptCharacters(value, position);
    }
    // Word shows a line feed inside a text element as a space.
    return value.replace(/[\r\n]/g, " ");
}

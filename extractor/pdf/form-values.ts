import type { TextRun } from "./text-runs";

/** The properties of a pdf.js annotation that hold a filled-in value. */
export interface FormAnnotation {
    subtype?: string;
    rect: number[];
    hidden?: boolean;
    password?: boolean;
    fieldType?: string;
    fieldValue?: string | string[] | null;
    options?: { exportValue: string; displayValue: string }[];
    checkBox?: boolean;
    radioButton?: boolean;
    exportValue?: string;
    buttonValue?: string | null;
    contentsObj?: { str: string };
}

const FORM_FONT_ID = "form";
const AVERAGE_CHARACTER_WIDTH_EM = 0.5;
/** The baseline of a value lies this far below the middle of its field's first line. */
const BASELINE_OFFSET_EM = 0.3;
const MAX_FIRST_LINE_HEIGHT_EM = 2.2;

/** Returns the filled-in values of annotations as text of size fontSize at the position of each field. */
export function readFormValues(annotations: readonly FormAnnotation[], fontSize: number): TextRun[] {
    return annotations.flatMap((annotation) => {
        const text = getDisplayedValue(annotation).replace(/\s+/g, " ").trim();
        if (text === "" || annotation.hidden || annotation.password) {
            return [];
        }
        const [left, bottom, right, top] = annotation.rect;
        const firstLineHeight = Math.min(top - bottom, fontSize * MAX_FIRST_LINE_HEIGHT_EM);
        const y = top - firstLineHeight / 2 - fontSize * BASELINE_OFFSET_EM;
        const length = Math.min(right - left, text.length * fontSize * AVERAGE_CHARACTER_WIDTH_EM);
        return [{ text, fontId: FORM_FONT_ID, fontSize, x: left, y, length, angle: 0 }];
    });
}

function getDisplayedValue(annotation: FormAnnotation): string {
    if (annotation.subtype === "FreeText") {
        return annotation.contentsObj?.str ?? "";
    }
    if (annotation.checkBox || annotation.radioButton) {
        const checkedValue = annotation.checkBox ? annotation.exportValue : annotation.buttonValue;
        return annotation.fieldValue === checkedValue ? "☒" : "☐";
    }
    if (annotation.fieldType !== "Tx" && annotation.fieldType !== "Ch") {
        return "";
    }
    return [annotation.fieldValue ?? []]
        .flat()
        .map((value) => annotation.options?.find((option) => option.exportValue === value)?.displayValue ?? value)
        .join(", ");
}

import { OPS } from "pdfjs-dist/legacy/build/pdf.mjs";
import { countCharacters, getDominant } from "../layout/collections";
import { getTotalArea } from "../layout/geometry";
import type { LayoutPage, TextSpan } from "../layout/layout-page";
import type { OperatorList, PageGraphics } from "./graphics";
import type { TextRun } from "./text-runs";

/** A scanned page can carry this much real text, such as a page number or a scanner's stamp. */
const MAX_STAMP_CHARACTER_COUNT = 80;
const MIN_SCAN_AREA_SHARE = 0.7;
/** This many curved shapes are text converted to outlines; beside a stamp it takes more, as a drawing has many too. */
const MIN_OUTLINE_COUNT = { withoutText: 30, withStamp: 1000 };
const INVISIBLE_RENDERING_MODE = 3;
/** The font sizes of a recognized text layer are estimates that vary by this fraction within one paragraph. */
const RECOGNIZED_SIZE_TOLERANCE = 0.25;

/** Returns whether spans are no more text than a scanned page may carry. */
export function hasOnlyStamp(spans: readonly TextSpan[]): boolean {
    return countCharacters(spans) <= MAX_STAMP_CHARACTER_COUNT;
}

/** Returns whether page shows its content only as images or as outlined text. */
export function isImageOnly(page: LayoutPage, { images, shapes }: PageGraphics): boolean {
    if (page.spans.length === 0) {
        return images.length > 0 || shapes.length >= MIN_OUTLINE_COUNT.withoutText;
    }
    const isCovered = getTotalArea(images) >= page.width * page.height * MIN_SCAN_AREA_SHARE;
    return hasOnlyStamp(page.spans) && (isCovered || shapes.length >= MIN_OUTLINE_COUNT.withStamp);
}

/** Returns whether most text of operators is invisible, as the recognized text layer of a searchable scan is. */
export function hasRecognizedTextLayer({ fnArray, argsArray }: OperatorList): boolean {
    let isInvisible = false;
    let invisibleMajority = 0;
    fnArray.forEach((operator, index) => {
        if (operator === OPS.setTextRenderingMode) {
            isInvisible = argsArray[index][0] === INVISIBLE_RENDERING_MODE;
        } else if (operator === OPS.showText) {
            invisibleMajority += isInvisible ? 1 : -1;
        }
    });
    return invisibleMajority > 0;
}

/** Gives all runs that are near the commonest font size exactly that size. */
export function levelFontSizes(runs: TextRun[]): TextRun[] {
    const fontSize = runs.length > 0 ? getDominant(runs, (run) => Math.round(run.fontSize)) : 0;
    return runs.map((run) =>
        Math.abs(run.fontSize - fontSize) <= fontSize * RECOGNIZED_SIZE_TOLERANCE ? { ...run, fontSize } : run,
    );
}

import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { getMedian } from "../layout/collections";
import { ASCENT_EM, DESCENT_EM, type TextSpan } from "../layout/layout-page";
import type { FontRegistry } from "./fonts";
import { createRotation, getPointBounds, type Matrix, multiplyMatrices, transformPoint } from "./matrix";
import { findMainRotation, type TextRun } from "./text-runs";

/** Text that deviates further from the page's main direction counts as rotated. */
const MAX_SKEW_DEGREES = 8;
/** Later stages divide by the font size. */
const MIN_FONT_SIZE = 1;

export interface PageView {
    width: number;
    height: number;
    rotation: number;
    /** Maps PDF user space to layout coordinates. */
    transform: Matrix;
}

/** Returns the view of page in which most of runs are horizontal, without the skew of a scan's text layer. */
export function createPageView(page: PDFPageProxy, runs: readonly TextRun[]): PageView {
    const { width, height, rotation, transform } = page.getViewport({
        scale: 1,
        rotation: findMainRotation(runs, page.rotate),
    });
    const skews = runs
        .map((run) => getDeviation(run, rotation))
        .filter((degrees) => Math.abs(degrees) <= MAX_SKEW_DEGREES);
    return { width, height, rotation, transform: multiplyMatrices(createRotation(-getMedian(skews), 0, 0), transform) };
}

/** Converts runs to spans in the layout coordinates of view. */
export function createTextSpans(runs: readonly TextRun[], view: PageView, fonts: FontRegistry): TextSpan[] {
    const scale = Math.hypot(view.transform[0], view.transform[1]);
    return runs.map((run, sourceIndex) => {
        const { x, y } = transformPoint(view.transform, run.x, run.y);
        const fontSize = Math.max(Math.round(run.fontSize * scale * 10) / 10, MIN_FONT_SIZE);
        const span: TextSpan = {
            text: run.text,
            left: x,
            top: y - fontSize * ASCENT_EM,
            right: x + run.length * scale,
            bottom: y + fontSize * DESCENT_EM,
            baseline: y,
            fontSize,
            font: fonts.getFont(run.fontId),
            sourceIndex,
            contentId: run.contentId,
        };
        const degrees = getDeviation(run, view.rotation);
        return Math.abs(degrees) <= MAX_SKEW_DEGREES ? span : rotateSpan(span, degrees);
    });
}

/** Returns the counter-clockwise angle of run in a view that is turned by rotation, from -180 to 180 degrees. */
function getDeviation(run: TextRun, rotation: number): number {
    return ((run.angle - rotation + 540) % 360) - 180;
}

function rotateSpan(span: TextSpan, degrees: number): TextSpan {
    const rotation = createRotation(degrees, span.left, span.baseline);
    const corners = [0, span.right - span.left].flatMap((x) =>
        [span.top, span.bottom].map((y) => transformPoint(rotation, x, y - span.baseline)),
    );
    const bounds = getPointBounds(corners);
    return { ...span, ...bounds, baseline: bounds.bottom, isRotated: true };
}

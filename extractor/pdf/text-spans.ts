import { ASCENT_EM, DESCENT_EM, type TextSpan } from "../layout/layout-page";
import type { FontRegistry } from "./fonts";
import { getPointBounds, type Matrix, transformPoint } from "./matrix";
import type { TextRun } from "./text-runs";

/** Text that deviates further from the page's main direction counts as rotated. */
const MAX_SKEW_DEGREES = 8;

export interface PageView {
    rotation: number;
    /** Maps PDF user space to layout coordinates. */
    transform: Matrix;
}

/** Converts runs to spans in the layout coordinates of view. */
export function createTextSpans(runs: readonly TextRun[], view: PageView, fonts: FontRegistry): TextSpan[] {
    const scale = Math.hypot(view.transform[0], view.transform[1]);
    return runs.map((run, sourceIndex) => {
        const { x, y } = transformPoint(view.transform, run.x, run.y);
        const fontSize = Math.round(run.fontSize * scale * 10) / 10;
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
        const degrees = ((run.angle - view.rotation + 540) % 360) - 180;
        return Math.abs(degrees) <= MAX_SKEW_DEGREES ? span : rotateSpan(span, degrees);
    });
}

function rotateSpan(span: TextSpan, degrees: number): TextSpan {
    const cosine = Math.cos((degrees * Math.PI) / 180);
    const sine = Math.sin((degrees * Math.PI) / 180);
    const rotation = [cosine, -sine, sine, cosine, span.left, span.baseline];
    const corners = [0, span.right - span.left].flatMap((x) =>
        [span.top, span.bottom].map((y) => transformPoint(rotation, x, y - span.baseline)),
    );
    const bounds = getPointBounds(corners);
    return { ...span, ...bounds, baseline: bounds.bottom, isRotated: true };
}

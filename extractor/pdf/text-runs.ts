import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { getDominant } from "../layout/collections";
import { hasCjkCharacter } from "../layout/text/scripts";
import { normalizeGlyphText } from "./normalize-glyph-text";

export type TextContent = Awaited<ReturnType<PDFPageProxy["getTextContent"]>>;

/** A pdf.js text item in PDF user space, where y grows upwards. */
export interface TextRun {
    text: string;
    fontId: string;
    fontSize: number;
    /** The start of the baseline. */
    x: number;
    y: number;
    length: number;
    /** The writing direction in degrees counter-clockwise from the x axis, from 0 to 360. */
    angle: number;
    contentId?: string;
}

const DOWNWARD_ANGLE = 270;
/** Upright CJK glyphs placed one by one form a vertical line when each is this far below the one before. */
const STACKED_GLYPH_ADVANCE_EM = { min: 0.8, max: 1.3 };
const STACKED_GLYPH_MAX_OFFSET_EM = 0.1;
const MIN_STACKED_GLYPH_SHARE = 0.5;

/** Returns the visible text items of content, each with its direction and its marked-content ID. */
export function readTextRuns(content: TextContent): TextRun[] {
    const runs: TextRun[] = [];
    const contentIds: (string | undefined)[] = [];
    for (const item of content.items) {
        if (!("str" in item)) {
            if (item.type === "endMarkedContent") {
                contentIds.pop();
            } else {
                contentIds.push(item.id ?? contentIds.at(-1));
            }
            continue;
        }
        const text = normalizeGlyphText(item.str);
        const [a, b, c, d, x, y] = item.transform as number[];
        const isVertical = item.dir === "ttb";
        // Dividing the determinant by the advance's scale excludes the slant of an oblique font.
        const fontSize = Math.abs(a * d - b * c) / Math.hypot(a, b);
        if (text === "" || !(fontSize > 0)) {
            continue;
        }
        const radians = isVertical ? Math.atan2(-d, -c) : Math.atan2(b, a);
        const angle = ((radians * 180) / Math.PI + 360) % 360;
        const length = isVertical ? item.height : item.width;
        runs.push({ text, fontId: item.fontName, fontSize, x, y, length, angle, contentId: contentIds.at(-1) });
    }
    return turnStackedGlyphs(runs);
}

/** Returns the page rotation in degrees at which most characters of runs read from left to right. */
export function findMainRotation(runs: readonly TextRun[], defaultRotation: number): number {
    return runs.length === 0 ? defaultRotation : getDominant(runs, (run) => (Math.round(run.angle / 90) * 90) % 360);
}

function turnStackedGlyphs(runs: TextRun[]): TextRun[] {
    const stackedCount = runs.filter((run, index) => index > 0 && isStackedBelow(run, runs[index - 1])).length;
    if (stackedCount <= runs.length * MIN_STACKED_GLYPH_SHARE) {
        return runs;
    }
    return runs.map((run) =>
        run.text.length === 1 && run.angle === 0
            ? { ...run, angle: DOWNWARD_ANGLE, y: run.y + run.fontSize, length: run.fontSize }
            : run,
    );
}

function isStackedBelow(run: TextRun, previous: TextRun): boolean {
    const advanceEm = (previous.y - run.y) / run.fontSize;
    return (
        run.text.length === 1 &&
        run.angle === 0 &&
        advanceEm >= STACKED_GLYPH_ADVANCE_EM.min &&
        advanceEm <= STACKED_GLYPH_ADVANCE_EM.max &&
        Math.abs(run.x - previous.x) <= run.fontSize * STACKED_GLYPH_MAX_OFFSET_EM &&
        hasCjkCharacter(run.text)
    );
}

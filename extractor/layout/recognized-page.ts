import type { LayoutPage } from "./layout-page";

export interface RecognizedFrame {
    left: number;
    top: number;
    width: number;
    height: number;
}

export interface RecognizedWord {
    text: string;
    frame: RecognizedFrame;
}

export interface RecognizedLine extends RecognizedWord {
    words: RecognizedWord[];
}

/** A text recognizer's output for one image, in pixels. */
export interface RecognizedPage {
    width: number;
    height: number;
    lines: RecognizedLine[];
}

/** Converts a text recognizer's output to the input of layout analysis. */
export function convertRecognizedPage(page: RecognizedPage, pageNumber: number): LayoutPage {
    const font = { isBold: false, isItalic: false, isMonospace: false };
    const spans = page.lines.map(({ text, frame }, sourceIndex) => ({
        text,
        left: frame.left,
        top: frame.top,
        right: frame.left + frame.width,
        bottom: frame.top + frame.height,
        baseline: frame.top + frame.height,
        fontSize: frame.height,
        font,
        sourceIndex,
    }));
    return {
        pageNumber,
        width: page.width,
        height: page.height,
        spans,
        rulings: [],
        shapes: [],
        taggedElements: [],
        isRecognized: true,
    };
}

import { getLast, splitIntoRuns } from "./collections";
import { getBounds, getOverlapX } from "./geometry";
import { ASCENT_EM, DESCENT_EM, type Font, type LayoutPage, type TextSpan } from "./layout-page";
import { estimateBaseline, estimateFontSizes } from "./recognition/font-metrics";
import { straightenPage, type Word } from "./recognition/straighten-page";
import { getWordSeparator } from "./text/scripts";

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

/** Recognizers report no fonts. */
const UNKNOWN_FONT: Font = { isBold: false, isItalic: false, isMonospace: false };
/** A wider gap between two words may separate cells or columns, so it ends a span. */
const MAX_WORD_GAP_EM = 0.9;
/** The characters that recognizers read a round bullet as. */
const MISREAD_BULLET = /^[®©¢°*]$/;

/** Converts a text recognizer's output to the input of layout analysis. */
export function convertRecognizedPage(page: RecognizedPage, pageNumber: number): LayoutPage {
    const { width, height, lines } = straightenPage(page);
    const spans = estimateFontSizes(lines.map(restoreBullet))
        .flatMap(({ words, fontSize }) =>
            splitIntoRuns(words, (word, run) => -getOverlapX(word, getLast(run)) > fontSize * MAX_WORD_GAP_EM).map(
                (run) => ({ run, fontSize }),
            ),
        )
        .map(({ run, fontSize }, sourceIndex) => createSpan(run, fontSize, sourceIndex));
    return { pageNumber, width, height, spans, rulings: [], shapes: [], taggedElements: [], isRecognized: true };
}

function createSpan(words: Word[], fontSize: number, sourceIndex: number): TextSpan {
    const { left, right } = getBounds(words);
    const baseline = estimateBaseline(words, fontSize);
    const text = words
        .map((word) => word.text)
        .reduce((joined, word) => joined + getWordSeparator(joined, word) + word);
    const top = baseline - fontSize * ASCENT_EM;
    const bottom = baseline + fontSize * DESCENT_EM;
    return { text, left, top, right, bottom, baseline, fontSize, font: UNKNOWN_FONT, sourceIndex };
}

function restoreBullet(words: Word[]): Word[] {
    const [first, second] = words;
    const isBullet = first && second && MISREAD_BULLET.test(first.text) && /^\p{L}/u.test(second.text);
    return isBullet ? [{ ...first, text: "•" }, ...words.slice(1)] : words;
}

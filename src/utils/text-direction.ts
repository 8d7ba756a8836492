import type { TextStyle } from "react-native";

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LEFT_TO_RIGHT_PATTERN = /[A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]/g;
const SAMPLE_LENGTH = 300;

/** Tells whether most letters of `text` run right to left; the first letter alone misleads after a Latin name. */
export function isRightToLeft(text: string): boolean {
    const sample = text.slice(0, SAMPLE_LENGTH);
    return (sample.match(RIGHT_TO_LEFT_PATTERN)?.length ?? 0) > (sample.match(LEFT_TO_RIGHT_PATTERN)?.length ?? 0);
}

/** Returns the style that aligns `text` by its own direction and not by the interface's. */
export function getDirectionStyle(text: string): TextStyle {
    return isRightToLeft(text)
        ? { textAlign: "right", writingDirection: "rtl" }
        : { textAlign: "left", writingDirection: "ltr" };
}

import { hasCjkCharacter } from "./scripts";

/** Typical advances in a proportional font, in em. */
const NARROW_CHARACTERS = { pattern: /[ iljtfrI.,:;'’!()|-]/, width: 0.3 };
const WIDE_CHARACTERS = { pattern: /[mwMW%@—]/, width: 0.82 };
const CAPITALS = { pattern: /\p{Lu}/u, width: 0.68 };
const COMBINING_MARKS = { pattern: /\p{Mn}/u, width: 0 };
const CHARACTER_CLASSES = [NARROW_CHARACTERS, WIDE_CHARACTERS, CAPITALS, COMBINING_MARKS];
const DEFAULT_WIDTH_EM = 0.52;

/** Returns the approximate width of text in em. */
export function estimateTextWidth(text: string): number {
    let width = 0;
    for (const character of text) {
        width += hasCjkCharacter(character)
            ? 1
            : (CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_WIDTH_EM);
    }
    return width;
}

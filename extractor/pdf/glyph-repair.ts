import { OPS } from "pdfjs-dist/legacy/build/pdf.mjs";
import { getMedian } from "../layout/collections";
import type { OperatorList } from "./graphics";
import type { TextRun } from "./text-runs";

/** The characters that a page paints, in content order and without spaces. */
interface GlyphStream {
    characters: string;
    /** The same characters, with those of each ligature reversed. */
    reversedLigatureCharacters: string;
    /** The indexes of the characters that follow a word space. */
    wordStarts: Set<number>;
}

/** pdf.js puts a space between all letters of tracked text, which hides the real word spaces. */
const LETTER_SPACED_TEXT = /^(?:\S{1,2} )?(?:\S ){3}|(?: \p{L}){5} /u;
/** pdf.js reverses right-to-left text character by character, which transposes the letters of a ligature. */
const ARABIC_PHRASE = /[\u0621-\u0652\u0671-\u06d3][\u0621-\u0652\u0671-\u06d3 ]+/g;
const MIN_TRACKED_LETTER_SHARE = 0.6;
/** A TJ adjustment that exceeds the array's tracking by this many thousandths of an em is a word space. */
const WORD_SPACE_ADJUSTMENT = 200;

/** Returns whether the text of run may hold a pdf.js artifact that repairRuns corrects. */
export function needsGlyphRepair(run: TextRun): boolean {
    return isLetterSpaced(run.text) || run.text.search(ARABIC_PHRASE) >= 0;
}

/** Corrects letter-spaced text and Arabic ligatures in runs from the glyphs that operators paint. */
export function repairRuns(runs: TextRun[], operators: OperatorList): TextRun[] {
    if (!runs.some(needsGlyphRepair)) {
        return runs;
    }
    const stream = readGlyphStream(operators);
    return runs.map((run) => {
        const text = isLetterSpaced(run.text) ? restoreWordSpaces(run.text, stream) : run.text;
        return { ...run, text: text.replace(ARABIC_PHRASE, (phrase) => restoreLigatures(phrase, stream)) };
    });
}

function isLetterSpaced(text: string): boolean {
    if (!LETTER_SPACED_TEXT.test(text)) {
        return false;
    }
    const tokens = text.split(" ");
    return tokens.filter((token) => /^\p{L}$/u.test(token)).length >= tokens.length * MIN_TRACKED_LETTER_SHARE;
}

function readGlyphStream({ fnArray, argsArray }: OperatorList): GlyphStream {
    const stream: GlyphStream = { characters: "", reversedLigatureCharacters: "", wordStarts: new Set() };
    for (const [glyphs] of argsArray.filter((_, index) => fnArray[index] === OPS.showText)) {
        const entries = glyphs as (number | { unicode: string })[];
        const tracking = getTracking(entries);
        for (const entry of entries) {
            if (typeof entry === "number" ? -entry >= tracking + WORD_SPACE_ADJUSTMENT : entry.unicode.trim() === "") {
                stream.wordStarts.add(stream.characters.length);
            } else if (typeof entry !== "number") {
                stream.characters += entry.unicode;
                stream.reversedLigatureCharacters += reverseText(entry.unicode);
            }
        }
    }
    return stream;
}

/** Returns the advance that a TJ array adds after most of its glyphs, in thousandths of an em. */
function getTracking(entries: (number | { unicode: string })[]): number {
    const advances = entries.flatMap((entry, index) => {
        const next = entries[index + 1];
        return typeof entry === "number" || next === undefined ? [] : [typeof next === "number" ? -next : 0];
    });
    return getMedian(advances);
}

function restoreWordSpaces(text: string, stream: GlyphStream): string {
    const letters = text.replaceAll(" ", "");
    const start = stream.characters.indexOf(letters);
    if (start < 0) {
        return text;
    }
    return letters
        .split("")
        .map((letter, index) => (index > 0 && stream.wordStarts.has(start + index) ? ` ${letter}` : letter))
        .join("");
}

function restoreLigatures(phrase: string, stream: GlyphStream): string {
    const paintedLetters = reverseText(phrase.replaceAll(" ", ""));
    const start = stream.characters.indexOf(paintedLetters);
    if (start < 0) {
        return phrase;
    }
    let index = start + paintedLetters.length;
    return phrase.replace(/\S/g, () => stream.reversedLigatureCharacters[--index]);
}

function reverseText(text: string): string {
    return text.split("").reverse().join("");
}

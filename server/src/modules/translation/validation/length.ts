/** How many Latin letters one character of another script stands for. */
const SCRIPT_WEIGHTS: [RegExp, number][] = [
    [/\p{sc=Han}/gu, 3],
    [/\p{sc=Hang}/gu, 2.3],
    [/[\p{sc=Hira}\p{sc=Kana}\p{sc=Ethi}]/gu, 1.5],
    [/[\p{sc=Arab}\p{sc=Hebr}]/gu, 1.2],
    [/[\p{sc=Taml}\p{sc=Mlym}\p{sc=Mymr}\p{sc=Khmr}]/gu, 0.8],
];
const MAX_LENGTH_RATIO = 1.75;
/** Added to both lengths, because short texts vary most: "GDP" is "Bruttoinlandsprodukt". */
const LENGTH_SMOOTHING = 40;

/** Returns the length of `text` in Latin-letter equivalents, without spaces and punctuation. */
export function getWeightedLength(text: string): number {
    const letters = text.replace(/[^\p{L}\p{M}\p{N}]+/gu, "");
    return SCRIPT_WEIGHTS.reduce(
        (length, [script, weight]) => length + (letters.match(script)?.length ?? 0) * (weight - 1),
        letters.length,
    );
}

/** Returns the absolute logarithm of the ratio of two weighted lengths: 0 if they are equal. */
export function getLengthDeviation(sourceLength: number, translatedLength: number): number {
    return Math.abs(Math.log((translatedLength + LENGTH_SMOOTHING) / (sourceLength + LENGTH_SMOOTHING)));
}

/** Tells whether `translatedText` is neither too short nor too long to be a translation of `sourceText`. */
export function hasPlausibleLength(sourceText: string, translatedText: string): boolean {
    const deviation = getLengthDeviation(getWeightedLength(sourceText), getWeightedLength(translatedText));
    return deviation <= Math.log(MAX_LENGTH_RATIO);
}

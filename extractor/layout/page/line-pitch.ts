import { getQuantile } from "../collections";
import { getWidth } from "../geometry";
import { endsSentence, startsLowercase } from "../text/text-patterns";
import { isSameFontSize } from "./font-style";
import type { Line } from "./lines";

/** Double spacing is about 2.4 em. */
const PITCH_EM = { min: 0.9, default: 1.3, max: 2.6 };
const MIN_WRAPPED_LINE_WIDTH_EM = 10;
const MIN_SAMPLE_COUNT = 2;
/** Below the median, because the samples include the wider gaps after headings. */
const USUAL_PITCH_QUANTILE = 0.35;

/** Returns, for each of lines, the usual distance between the baselines of a paragraph in its font size. */
export function measureLinePitches(lines: readonly Line[]): number[] {
    const samples = lines.slice(1).flatMap((line, index) => {
        const pitchEm = (line.baseline - lines[index].baseline) / line.fontSize;
        const isSample = pitchEm > PITCH_EM.min && pitchEm <= PITCH_EM.max && wrapsTo(lines[index], line);
        return isSample ? [{ fontSize: line.fontSize, pitchEm }] : [];
    });
    const measurePitch = (fontSize: number): number => {
        const pitchesEm = samples
            .filter((sample) => isSameFontSize(sample.fontSize, fontSize))
            .map(({ pitchEm }) => pitchEm);
        return (
            fontSize *
            (pitchesEm.length >= MIN_SAMPLE_COUNT ? getQuantile(pitchesEm, USUAL_PITCH_QUANTILE) : PITCH_EM.default)
        );
    };
    const fontSizes = [...new Set(lines.map((line) => line.fontSize))];
    const pitches = fontSizes.map(measurePitch);
    return lines.map((line) => pitches[fontSizes.indexOf(line.fontSize)]);
}

function wrapsTo(line: Line, next: Line): boolean {
    return (
        getWidth(line) >= line.fontSize * MIN_WRAPPED_LINE_WIDTH_EM &&
        isSameFontSize(line.fontSize, next.fontSize) &&
        (startsLowercase(next.text) || !endsSentence(line.text))
    );
}

import { getLengthDeviation, getWeightedLength } from "./length.js";

/** A model that merges or splits segments files each following translation under a nearby ID. */
const OFFSETS = [-2, -1, 1, 2];
/** Numbers and longer words: names, codes and cognates that survive translation. */
const ANCHOR = /\p{Nd}+|\p{L}{4,}/gu;
/** The evidence from anchors of one segment, in units of length deviation. It suffices alone. */
const ANCHOR_EVIDENCE = 1.2;
const MIN_RUN_EVIDENCE = 1;
/** A shift ends in a missing translation, so less evidence suffices before one. */
const MIN_GAP_EVIDENCE = 0.4;
/** Subtracted for each segment, so that random differences in length do not add up over a long run. */
const LENGTH_NOISE = 0.1;
/** Short neighbors can be synonyms with the same translation. */
const MIN_DUPLICATE_LENGTH = 40;

export interface TextPair {
    sourceText: string;
    /** Empty if the model returned no translation. */
    translatedText: string;
}

interface Profile extends TextPair {
    sourceLength: number;
    translatedLength: number;
    sourceAnchors: Set<string>;
    translatedAnchors: Set<string>;
}

/** Returns the indexes of the pairs of one response whose translation belongs to another pair's source. */
export function findMisalignedIndexes(pairs: TextPair[]): Set<number> {
    const profiles = pairs.map(createProfile);
    const listEvidence = (offset: number): number[] =>
        profiles.map((profile, index) => getShiftEvidence(profile, profiles[index + offset]));
    const forwardEvidence = listEvidence(1);
    return new Set([
        ...OFFSETS.flatMap((offset) => findRunIndexes(listEvidence(offset))),
        ...pairs.flatMap(({ translatedText }, index) =>
            translatedText === "" ? findIndexesBeforeGap(forwardEvidence.slice(0, index)) : [],
        ),
    ]);
}

function createProfile(pair: TextPair): Profile {
    return {
        ...pair,
        sourceLength: getWeightedLength(pair.sourceText),
        translatedLength: getWeightedLength(pair.translatedText),
        sourceAnchors: new Set(pair.sourceText.toLowerCase().match(ANCHOR)),
        translatedAnchors: new Set(pair.translatedText.toLowerCase().match(ANCHOR)),
    };
}

/** Is positive if the translation of `own` fits the source of `neighbor` better than its own, and else negative. */
function getShiftEvidence(own: Profile, neighbor: Profile | undefined): number {
    if (!neighbor || own.translatedText === "") {
        return 0;
    }
    const anchors = [...own.translatedAnchors];
    const hasOwnAnchor = anchors.some((anchor) => own.sourceAnchors.has(anchor) && !neighbor.sourceAnchors.has(anchor));
    const repeatsNeighbor = anchors.every((anchor) => neighbor.translatedAnchors.has(anchor));
    const hasMovedAnchor = anchors.some(
        (anchor) =>
            neighbor.sourceAnchors.has(anchor) &&
            !own.sourceAnchors.has(anchor) &&
            (repeatsNeighbor || !neighbor.translatedAnchors.has(anchor)),
    );
    if (hasOwnAnchor !== hasMovedAnchor) {
        return hasMovedAnchor ? ANCHOR_EVIDENCE : -ANCHOR_EVIDENCE;
    }
    if (isDuplicate(own, neighbor)) {
        return ANCHOR_EVIDENCE;
    }
    return (
        getLengthDeviation(own.sourceLength, own.translatedLength) -
        getLengthDeviation(neighbor.sourceLength, own.translatedLength)
    );
}

function isDuplicate(own: Profile, neighbor: Profile): boolean {
    return (
        own.translatedLength >= MIN_DUPLICATE_LENGTH &&
        own.translatedText === neighbor.translatedText &&
        own.sourceText !== neighbor.sourceText
    );
}

/** Returns the indexes within each run of consecutive values whose sum reaches MIN_RUN_EVIDENCE. */
function findRunIndexes(evidence: number[]): number[] {
    const indexes: number[] = [];
    let run: number[] = [];
    let sum = 0;
    for (const [index, value] of evidence.entries()) {
        run.push(index);
        sum += value - LENGTH_NOISE;
        if (sum >= MIN_RUN_EVIDENCE) {
            indexes.push(...run.splice(0));
            // The cap ends a long run as quickly as a short one.
            sum = MIN_RUN_EVIDENCE;
        } else if (sum <= 0) {
            run = [];
            sum = 0;
        }
    }
    return indexes;
}

/** Returns the indexes of the suffix of `evidence` with the greatest sum, if that reaches MIN_GAP_EVIDENCE. */
function findIndexesBeforeGap(evidence: number[]): number[] {
    let start = evidence.length;
    let maxSum = MIN_GAP_EVIDENCE;
    let sum = 0;
    for (let index = evidence.length - 1; index >= 0; index--) {
        sum += evidence[index] ?? 0;
        if (sum > maxSum) {
            start = index;
            maxSum = sum;
        }
    }
    return [...evidence.keys()].slice(start);
}

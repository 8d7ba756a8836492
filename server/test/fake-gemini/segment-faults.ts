import type { SegmentFault } from "./behavior.js";
import { pickRandomItem } from "./random.js";
import type { ResponderContext } from "./responder.js";

/** A shorter text has no implausibly short translation. */
const MIN_SHORTENED_LENGTH = 120;
const SHORTENED_RATIO = 0.1;
const ADDED_COMMENT = " As a translator, I would like to add a remark.";

/** Draws the fault of one segment, if any. */
export function chooseSegmentFault({ behavior, random, counts }: ResponderContext): SegmentFault | undefined {
    const { segmentFaults, segmentFaultRate, maxSegmentFaultCount = Infinity } = behavior;
    const fault = pickRandomItem(segmentFaults, random, segmentFaultRate);
    return fault && counts.segmentFaultCount++ < maxSegmentFaultCount ? fault : undefined;
}

/** Applies one of the faults that change the text of a single segment. */
export function applySegmentFault(fault: SegmentFault | undefined, sourceText: string, translation: string): string {
    switch (fault) {
        case "empty":
            return "";
        case "echo":
            return sourceText;
        case "shorten":
            return translation.length < MIN_SHORTENED_LENGTH
                ? translation
                : translation.slice(0, translation.length * SHORTENED_RATIO);
        case "lengthen":
            return translation + ADDED_COMMENT.repeat(Math.ceil(translation.length / 20) + 2);
        case "alter_number":
            return translation.replace(/\d+/, (digits) => String(BigInt(digits) + 1n));
        default:
            return translation;
    }
}

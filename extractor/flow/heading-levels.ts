import { splitIntoRuns } from "../layout/collections";
import type { FlowBlock, FlowParagraph } from "./flow-block";
import { getMarkerPattern, getNumberDepth, isBullet } from "./typed-marker";

const MAX_LEVEL = 6;
const MAX_STYLED_HEADING_LENGTH = 250;
const MAX_INFERRED_HEADING_LENGTH = 100;
/** A heading-styled paragraph of this length that is punctuated as a sentence is a clause. */
const MIN_CLAUSE_LENGTH = 80;
const MIN_NUMBERED_CLAUSE_LENGTH = 50;
/** More consecutive prominent paragraphs than a title, a subtitle and a heading are a cover page or an address. */
const MAX_CONSECUTIVE_HEADING_COUNT = 3;

const SENTENCE_END = /([.,;!。，；！]["”’)\]]?|[,;] (and|or))$/;
const LEAD_IN_END = /[:：]$/;

/** Returns the level of each paragraph that is a heading, by its style or else by how it is set apart. */
export function findHeadingLevels(blocks: FlowBlock[]): Map<FlowBlock, number> {
    const levels = new Map<FlowBlock, number>();
    const inferredHeadings = findInferredHeadings(blocks);
    let styledLevel = 0;
    for (const block of blocks) {
        if (block.kind !== "paragraph") {
            continue;
        }
        if (block.outlineLevel !== undefined && !isClause(block)) {
            styledLevel = Math.min(block.outlineLevel, MAX_LEVEL);
            levels.set(block, styledLevel);
        } else if (inferredHeadings.has(block)) {
            levels.set(block, Math.min(Math.max(getNumberDepth(block.marker), styledLevel + 1), MAX_LEVEL));
        }
    }
    return levels;
}

/** Contracts give whole clauses a heading style, for its numbering. */
function isClause({ text, marker }: FlowParagraph): boolean {
    const minLength = marker ? MIN_NUMBERED_CLAUSE_LENGTH : MIN_CLAUSE_LENGTH;
    const isSentence = SENTENCE_END.test(text) || LEAD_IN_END.test(text);
    return text.length > MAX_STYLED_HEADING_LENGTH || (isSentence && text.length >= minLength);
}

function findInferredHeadings(blocks: FlowBlock[]): Set<FlowBlock> {
    const runs = splitIntoRuns(blocks, (block, [first]) => isHeadingCandidate(block) !== isHeadingCandidate(first));
    // The last run has no body after it, so it cannot hold headings.
    return new Set(runs.slice(0, -1).flatMap((run) => selectHeadings(run.filter(isHeadingCandidate))));
}

function selectHeadings(candidates: FlowParagraph[]): FlowParagraph[] {
    const patterns = candidates.map(({ marker }) => marker && getMarkerPattern(marker));
    // Adjacent candidates with the same kind of number are the items of a list.
    const headings = candidates.filter(
        (_, index) => !patterns[index] || ![patterns[index - 1], patterns[index + 1]].includes(patterns[index]),
    );
    return headings.length <= MAX_CONSECUTIVE_HEADING_COUNT ? headings : headings.slice(-1);
}

/** "Governing Law." is a title; "Pay the rent." is a sentence. */
function isTitleWithFullStop(text: string): boolean {
    return /^[^.]+\.$/.test(text) && !/(^|\s)\p{Ll}{4}/u.test(text);
}

function isHeadingCandidate(block: FlowBlock): block is FlowParagraph {
    if (block.kind !== "paragraph" || !block.isProminent || block.outlineLevel !== undefined) {
        return false;
    }
    const { text, marker } = block;
    return (
        text.length <= MAX_INFERRED_HEADING_LENGTH &&
        /\p{L}/u.test(text) &&
        !/^\p{Ll}+(\s|$)/u.test(text) &&
        (!SENTENCE_END.test(text) || (getNumberDepth(marker) > 0 && isTitleWithFullStop(text))) &&
        !(marker !== undefined && isBullet(marker))
    );
}

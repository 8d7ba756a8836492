import { setImmediate } from "node:timers/promises";
import type { Section } from "../../documents/schemas.js";
import { splitIntoPassages } from "./passages.js";
import { PostingsBuilder, type PostingsTable } from "./postings.js";
import { splitWords } from "./terms.js";

/** A passage's first words are its marker, run-in title or topic, so they count more than the rest. */
const LEAD_WORD_COUNT = 8;
const LEAD_WORD_FREQUENCY = 3;

/** The least that a passage counts for, which bounds the size of the labels around very short Sections. */
const MIN_PASSAGE_SIZE = 20;

/** Indexing a very long Document takes seconds, so it lets other jobs run after this many characters. */
const CHARACTERS_PER_SLICE = 100_000;

const MAX_UNSTYLED_HEADING_LENGTH = 80;
const UNSTYLED_HEADING = /\p{L}{2}.*(?<![,;。，；])$/u;

/** The unit of retrieval: a whole Section, or a part of a long one. */
export interface Passage {
    section: Section;
    text: string;
    /** The characters that the passage counts for in the context. */
    size: number;
    /** The nearest heading before the passage, as an index into `passages`. */
    headingIndex: number | undefined;
}

/** The search index of one Document. It holds no statistics of a scope, so every scope can share it. */
export interface DocumentIndex {
    /** All of the Document's Sections, or in a narrowed index those of its passages. */
    sections: readonly Section[];
    passages: Passage[];
    postings: PostingsTable;
    /** The number of terms in each passage. */
    termCounts: number[];
    totalTermCount: number;
    /** The sum of the passages' sizes. */
    size: number;
}

/** Builds the search index of a Document's Sections, markers included. */
export function buildDocumentIndex(sections: readonly Section[]): Promise<DocumentIndex> {
    return indexPassages(sections, createPassages(sections));
}

/** Builds an index of the `selected` passages alone, which keeps no reference to the rest of `index`. */
export function narrowIndex(index: DocumentIndex, selected: Set<Passage>): Promise<DocumentIndex> {
    const entries = [...index.passages.entries()].filter(([, passage]) => selected.has(passage));
    const newIndexByOld = new Map<number | undefined, number>(
        entries.map(([oldIndex], newIndex) => [oldIndex, newIndex]),
    );
    const passages = entries.map(([, passage]) => ({
        ...passage,
        headingIndex: newIndexByOld.get(passage.headingIndex),
    }));
    return indexPassages([...new Set(passages.map(({ section }) => section))], passages);
}

async function indexPassages(sections: readonly Section[], passages: Passage[]): Promise<DocumentIndex> {
    const builder = new PostingsBuilder();
    const termCounts: number[] = [];
    let sliceSize = 0;
    for (const [passageIndex, passage] of passages.entries()) {
        termCounts.push(addPassage(builder, passage, passageIndex));
        sliceSize += passage.size;
        if (sliceSize >= CHARACTERS_PER_SLICE) {
            sliceSize = 0;
            await setImmediate();
        }
    }
    return {
        sections,
        passages,
        postings: builder.build(),
        termCounts,
        totalTermCount: termCounts.reduce((total, termCount) => total + termCount, 0),
        size: passages.reduce((total, passage) => total + passage.size, 0),
    };
}

/** Returns the passage's number of terms. */
function addPassage(builder: PostingsBuilder, { section, text }: Passage, passageIndex: number): number {
    let termCount = 0;
    splitWords(`${section.marker ?? ""} ${text}`).forEach((word, wordIndex) => {
        termCount += builder.addWord(word, passageIndex, wordIndex < LEAD_WORD_COUNT ? LEAD_WORD_FREQUENCY : 1);
    });
    return termCount;
}

function createPassages(sections: readonly Section[]): Passage[] {
    const passages: Passage[] = [];
    let lastHeadingIndex: number | undefined;
    for (const section of sections) {
        let headingIndex = lastHeadingIndex;
        if (isHeading(section)) {
            headingIndex = undefined;
            lastHeadingIndex = passages.length;
        }
        for (const text of splitIntoPassages(section)) {
            const size = Math.max(text.length + (section.marker?.length ?? 0), MIN_PASSAGE_SIZE);
            passages.push({ section, text, size, headingIndex });
        }
    }
    return passages;
}

/** Plain text and many contracts mark no headings, so a short paragraph that does not run on counts as one. */
function isHeading({ kind, text }: Section): boolean {
    if (kind !== "paragraph") {
        return kind === "heading";
    }
    return text.length < MAX_UNSTYLED_HEADING_LENGTH && UNSTYLED_HEADING.test(text);
}

import { getWordTerms } from "./terms.js";

const NO_POSTINGS = new Uint32Array();

/** An inverted index in one buffer, which takes half the memory of an array per term. */
export interface PostingsTable {
    idByTerm: Map<string, number>;
    /** The postings of term ID `n` are `values` from `offsets[n]` up to `offsets[n + 1]`. */
    offsets: Uint32Array;
    values: Uint32Array;
}

/** Returns a term's consecutive pairs of passage index and term frequency. */
export function getPostings({ idByTerm, offsets, values }: PostingsTable, term: string): Uint32Array {
    const termId = idByTerm.get(term);
    return termId === undefined ? NO_POSTINGS : values.subarray(offsets[termId], offsets[termId + 1]);
}

interface TermEntry {
    id: number;
    passageCount: number;
    lastPassageIndex: number;
    /** Where the term's latest frequency is in the builder's postings. */
    lastPostingIndex: number;
}

/** Collects the words of passages, in ascending passage order, into a PostingsTable. */
export class PostingsBuilder {
    private readonly idByTerm = new Map<string, number>();
    private readonly terms: TermEntry[] = [];
    /** Most words recur, so each word's terms are derived and looked up once. */
    private readonly termsByWord = new Map<string, TermEntry[]>();
    /** Consecutive triples of term ID, passage index and term frequency. */
    private readonly postings: number[] = [];

    /** Adds `frequency` occurrences of each term of `word`, and returns the number of those terms. */
    addWord(word: string, passageIndex: number, frequency: number): number {
        const terms = this.termsByWord.get(word) ?? this.registerWord(word);
        for (const term of terms) {
            if (term.lastPassageIndex === passageIndex) {
                this.postings[term.lastPostingIndex]! += frequency;
            } else {
                term.passageCount++;
                term.lastPassageIndex = passageIndex;
                term.lastPostingIndex = this.postings.push(term.id, passageIndex, frequency) - 1;
            }
        }
        return terms.length;
    }

    /** Groups the collected postings by term, with a counting sort. */
    build(): PostingsTable {
        const { idByTerm, postings, terms } = this;
        const offsets = new Uint32Array(terms.length + 1);
        for (const { id, passageCount } of terms) {
            offsets[id + 1] = offsets[id]! + 2 * passageCount;
        }
        const values = new Uint32Array(offsets[terms.length]!);
        const cursors = offsets.slice();
        for (let index = 0; index < postings.length; index += 3) {
            const termId = postings[index]!;
            values[cursors[termId]!++] = postings[index + 1]!;
            values[cursors[termId]!++] = postings[index + 2]!;
        }
        return { idByTerm, offsets, values };
    }

    private registerWord(word: string): TermEntry[] {
        const terms = getWordTerms(word).map((term) => this.terms[this.idByTerm.get(term) ?? this.registerTerm(term)]!);
        this.termsByWord.set(word, terms);
        return terms;
    }

    private registerTerm(term: string): number {
        const id = this.terms.length;
        this.terms.push({ id, passageCount: 0, lastPassageIndex: -1, lastPostingIndex: -1 });
        this.idByTerm.set(term, id);
        return id;
    }
}

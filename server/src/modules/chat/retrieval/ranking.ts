import type { DocumentIndex, Passage } from "./document-index.js";
import { getPostings } from "./postings.js";
import { getQueryTerms } from "./query.js";
import { isWholeWord } from "./terms.js";

const BM25_K1 = 1.6;
const BM25_B = 0.7;

/** The fraction of a heading's score that each passage under it receives. */
const HEADING_SCORE_WEIGHT = 0.4;

/** A whole word counts more than one of its n-grams, which unrelated words can share. */
const WHOLE_WORD_WEIGHT = 2;

export interface RankedPassage {
    index: DocumentIndex;
    passage: Passage;
    score: number;
}

interface ScopeStatistics {
    weightByTerm: Map<string, number>;
    meanTermCount: number;
}

/** Ranks every passage of a scope by BM25, best first, with IDF and mean length pooled over the scope. */
export function rankPassages(indexes: DocumentIndex[], query: string): RankedPassage[] {
    const statistics = getScopeStatistics(indexes, getQueryTerms(query));
    const ranking: RankedPassage[] = [];
    for (const index of indexes) {
        const scores = scorePassages(index, statistics);
        index.passages.forEach((passage, passageIndex) => {
            const headingScore = passage.headingIndex === undefined ? 0 : (scores[passage.headingIndex] ?? 0);
            ranking.push({ index, passage, score: (scores[passageIndex] ?? 0) + HEADING_SCORE_WEIGHT * headingScore });
        });
    }
    return ranking.sort((first, second) => second.score - first.score);
}

function getScopeStatistics(indexes: DocumentIndex[], terms: Set<string>): ScopeStatistics {
    const sumOverScope = (getValue: (index: DocumentIndex) => number): number =>
        indexes.reduce((total, index) => total + getValue(index), 0);
    const passageCount = sumOverScope((index) => index.passages.length);
    const weightByTerm = new Map<string, number>();
    for (const term of terms) {
        const matchCount = sumOverScope((index) => getPostings(index.postings, term).length / 2);
        const idf = Math.log(1 + (passageCount - matchCount + 0.5) / (matchCount + 0.5));
        weightByTerm.set(term, isWholeWord(term) ? WHOLE_WORD_WEIGHT * idf : idf);
    }
    return { weightByTerm, meanTermCount: sumOverScope((index) => index.totalTermCount) / passageCount };
}

function scorePassages(index: DocumentIndex, { weightByTerm, meanTermCount }: ScopeStatistics): Float64Array {
    const scores = new Float64Array(index.passages.length);
    for (const [term, weight] of weightByTerm) {
        const postings = getPostings(index.postings, term);
        for (let offset = 0; offset < postings.length; offset += 2) {
            const passageIndex = postings[offset] ?? 0;
            const frequency = postings[offset + 1] ?? 0;
            const relativeLength = (index.termCounts[passageIndex] ?? 0) / meanTermCount;
            const saturation = frequency + BM25_K1 * (1 - BM25_B + BM25_B * relativeLength);
            scores[passageIndex] = (scores[passageIndex] ?? 0) + (weight * frequency * (BM25_K1 + 1)) / saturation;
        }
    }
    return scores;
}

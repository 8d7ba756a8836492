import type { AnswerInput, ModelAnswer, Turn } from "../../src/modules/chat/prompts/answer.js";
import type { KeywordsInput } from "../../src/modules/chat/prompts/keywords.js";
import { findBestSentence, getFirstWords, getKeywords, scoreTexts } from "./chat-overlap.js";
import type { ResponderContext, Responders } from "./responder.js";

const QUOTE_WORD_COUNT = 12;
const MAX_STATEMENT_COUNT = 3;
/** Sections that score at least this fraction of the best one are cited too. */
const MIN_RELATIVE_SCORE = 0.85;
/** A question with no subject, such as "What is this about?", is answered from the first Sections this long. */
const MIN_OVERVIEW_LENGTH = 80;
const TABLE_HEADER = /^.* \| .*\n/;
const FIGURES_QUESTION = /\b(dates|amounts)\b/i;
const DATE_OR_AMOUNT = /\d{4}|\p{Sc}/u;

interface Candidate {
    document: AnswerInput["documents"][number];
    sectionId: string;
    text: string;
    /** The text with its marker and heading. */
    searchText: string;
}

export const chatResponders: Responders = {
    Answer: respondWithAnswer,
    AnswerWithoutQuotes: respondWithAnswer,
    SearchKeywords: respondWithKeywords,
};

/** Cannot translate, so every language gets the question's own words. */
function respondWithKeywords({ input }: ResponderContext): unknown {
    const { documents, history, question } = JSON.parse(input) as KeywordsInput;
    const languages = new Set(documents.map(({ language }) => language ?? "und"));
    return { searches: [...languages].map((language) => ({ language, keywords: getSubject(question, history) })) };
}

function respondWithAnswer({ input, behavior }: ResponderContext): ModelAnswer {
    const { documents, history, question } = JSON.parse(input) as AnswerInput;
    const keywords = getSubject(question, history);
    const candidates = documents.flatMap(listCandidates);
    const matches = keywords.length > 0 ? findMatches(candidates, keywords) : findOverview(candidates, question);
    const statements = pickCited(matches, documents.length).map(({ document, sectionId, text }) => {
        const sentence = findBestSentence(text.replace(TABLE_HEADER, ""), keywords);
        const statement = sentence.replaceAll(" | ", ", ");
        const citation = {
            sectionId: behavior.inventCitation ? "D99-1" : sectionId,
            quote: behavior.inventQuote ? "words that no Section holds" : getFirstWords(sentence, QUOTE_WORD_COUNT),
        };
        return { text: documents.length > 1 ? `${document.title}: ${statement}` : statement, citations: [citation] };
    });
    const silentDocuments = documents.filter((document) => !matches.some((match) => match.document === document));
    return {
        statements,
        documentIdsWithoutAnswer: silentDocuments.map(({ id }) => id),
        notFoundText: statements.length > 0 ? "" : getNotFoundText(documents),
    };
}

/** A follow-up with no subject of its own, such as "And when is that?", takes the previous question's. */
function getSubject(question: string, history: Turn[]): string[] {
    const keywords = getKeywords(question);
    const isFollowUp = keywords.length === 0 && /\b(it|that|they|those)\b/i.test(question);
    return isFollowUp ? getKeywords(history.at(-1)?.question ?? "") : keywords;
}

function listCandidates(document: Candidate["document"]): Candidate[] {
    let heading = "";
    return document.sections.flatMap(({ id, isHeading, marker = "", text }) => {
        if (isHeading) {
            heading = `${marker} ${text}`;
            return [];
        }
        return [{ document, sectionId: id, text, searchText: `${heading} ${marker} ${text}` }];
    });
}

function findOverview(candidates: Candidate[], question: string): Candidate[] {
    const preferred = candidates.filter(({ text }) =>
        FIGURES_QUESTION.test(question) ? DATE_OR_AMOUNT.test(text) : text.length >= MIN_OVERVIEW_LENGTH,
    );
    return preferred.length > 0 ? preferred : candidates;
}

function findMatches(candidates: Candidate[], keywords: string[]): Candidate[] {
    const scores = scoreTexts(
        candidates.map(({ searchText }) => searchText),
        keywords,
    );
    const minScore = Math.max(...scores) * MIN_RELATIVE_SCORE;
    return candidates
        .map((candidate, index) => ({ ...candidate, score: scores[index] ?? 0 }))
        .filter(({ score }) => score > 0 && score >= minScore)
        .sort((first, second) => second.score - first.score);
}

/** One Document gives its best few matches, and a Channel the best match of each member. */
function pickCited(matches: Candidate[], documentCount: number): Candidate[] {
    if (documentCount === 1) {
        return matches.slice(0, MAX_STATEMENT_COUNT);
    }
    return matches.filter((match) => match === matches.find(({ document }) => document === match.document));
}

function getNotFoundText(documents: AnswerInput["documents"]): string {
    if (documents.some(({ isComplete }) => !isComplete)) {
        return "This was not found in the passages searched.";
    }
    return documents.length > 1 ? "These documents do not say." : "The document does not say.";
}

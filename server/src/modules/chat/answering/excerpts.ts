import type { GeminiClient } from "../../../gemini/client.js";
import type { Section } from "../../documents/schemas.js";
import { splitText } from "../../translation/split-text.js";
import type { AnswerInput, Turn } from "../prompts/answer.js";
import { KEYWORDS_PROMPT, type KeywordsInput } from "../prompts/keywords.js";
import { fitsContext, selectPassages } from "../retrieval/context.js";
import type { DocumentIndex, Passage } from "../retrieval/document-index.js";

/** Enough for the model to recognize a Document's language and subject. */
const OPENING_PASSAGE_COUNT = 5;
const MAX_OPENING_LENGTH = 300;

/** A Document of a thread's scope. */
export interface Member {
    id: string;
    title: string;
    language: string | null;
    index: DocumentIndex;
}

export interface Question {
    text: string;
    history: Turn[];
    members: Member[];
}

/** What the model is shown of one member. Short labels stand for UUIDs, which cost tokens and get miscopied. */
export interface Excerpt {
    member: Member;
    label: string;
    passages: Passage[];
    isComplete: boolean;
}

/** Chooses what the model reads: the whole scope if it fits, else the passages that a keyword search ranks best. */
export async function chooseExcerpts(gemini: GeminiClient, question: Question): Promise<Excerpt[]> {
    const indexes = question.members.map((member) => member.index);
    const selected = fitsContext(indexes) ? undefined : selectPassages(indexes, await rewriteQuery(gemini, question));
    return question.members.map((member, memberIndex) => {
        const passages = member.index.passages.filter((passage) => selected?.has(passage) ?? true);
        const isComplete = passages.length === member.index.passages.length;
        return { member, label: `D${memberIndex + 1}`, passages, isComplete };
    });
}

/** Returns the label by which the model cites a Section of `excerpt`. */
export function getSectionLabel(excerpt: Excerpt, section: Section): string {
    return `${excerpt.label}-${section.order}`;
}

/** Converts an excerpt to its form in the prompt. */
export function toPromptDocument(excerpt: Excerpt): AnswerInput["documents"][number] {
    return {
        id: excerpt.label,
        title: excerpt.member.title,
        isComplete: excerpt.isComplete,
        sections: excerpt.passages.map(({ section, text }) => ({
            id: getSectionLabel(excerpt, section),
            isHeading: section.kind === "heading" || undefined,
            marker: section.marker,
            text,
        })),
    };
}

/** A failure is not caught: searching on without keywords would report another language's answer as not found. */
async function rewriteQuery(gemini: GeminiClient, { text, history, members }: Question): Promise<string> {
    const input: KeywordsInput = {
        documents: members.map(({ title, language, index }) => ({ title, language, opening: getOpening(index) })),
        history,
        question: text,
    };
    const { searches } = await gemini.generate({ ...KEYWORDS_PROMPT, input: JSON.stringify(input) });
    return [text, ...searches.flatMap((search) => search.keywords)].join(" ");
}

function getOpening({ passages }: DocumentIndex): string {
    const texts = passages.slice(0, OPENING_PASSAGE_COUNT).map((passage) => passage.text);
    return splitText(texts.join("\n"), MAX_OPENING_LENGTH)[0] ?? "";
}

import type { GeminiClient } from "../../../gemini/client.js";
import type { Section } from "../../documents/schemas.js";
import type { AnswerInput } from "../prompts/answer.js";
import { fitsContext, selectPassages } from "../retrieval/context.js";
import { narrowIndex, type DocumentIndex, type Passage } from "../retrieval/document-index.js";
import type { Member, Question } from "./question.js";
import { rewriteQuery } from "./rewrite-query.js";

/** The characters of whole indexes that one question holds at once. */
const MAX_HELD_INDEX_SIZE = 4_000_000;

/** What the model is shown of one member. Short labels stand for UUIDs, which cost tokens and get miscopied. */
export interface Excerpt {
    member: Member;
    label: string;
    passages: Passage[];
    isComplete: boolean;
}

type UnlabeledExcerpt = Omit<Excerpt, "label">;

/** Chooses what the model reads: the whole scope if it fits, else the passages that a keyword search ranks best. */
export async function chooseExcerpts(gemini: GeminiClient, question: Question): Promise<Excerpt[]> {
    const { members } = question;
    const excerpts =
        (await loadWholeScope(members)) ?? (await searchScope(members, await rewriteQuery(gemini, question)));
    return excerpts.map((excerpt, memberIndex) => ({ ...excerpt, label: `D${memberIndex + 1}` }));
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

/** Returns null as soon as the members exceed the context. */
async function loadWholeScope(members: Member[]): Promise<UnlabeledExcerpt[] | null> {
    const loaded: { member: Member; index: DocumentIndex }[] = [];
    for (const member of members) {
        loaded.push({ member, index: await member.loadIndex() });
        if (!fitsContext(loaded.map(({ index }) => index))) {
            return null;
        }
    }
    return loaded.map(({ member, index }) => ({ member, passages: index.passages, isComplete: true }));
}

/** Past MAX_HELD_INDEX_SIZE, a member is narrowed to its own best passages before the next one is loaded. */
async function searchScope(members: Member[], query: string): Promise<UnlabeledExcerpt[]> {
    const loaded: { member: Member; index: DocumentIndex; passageCount: number }[] = [];
    let totalSize = 0;
    for (const member of members) {
        const wholeIndex = await member.loadIndex();
        totalSize += wholeIndex.size;
        const isHeldWhole = totalSize <= MAX_HELD_INDEX_SIZE || fitsContext([wholeIndex]);
        const index = isHeldWhole ? wholeIndex : await narrowIndex(wholeIndex, selectPassages([wholeIndex], query));
        loaded.push({ member, index, passageCount: wholeIndex.passages.length });
    }
    const indexes = loaded.map(({ index }) => index);
    const selected = selectPassages(indexes, query);
    return loaded.map(({ member, index, passageCount }) => {
        const passages = index.passages.filter((passage) => selected.has(passage));
        return { member, passages, isComplete: passages.length === passageCount };
    });
}

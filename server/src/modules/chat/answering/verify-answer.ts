import type { Section } from "../../documents/schemas.js";
import type { ModelAnswer } from "../prompts/answer.js";
import type { Answer, Citation, Statement } from "../schemas.js";
import { getClauseNumber } from "./clause-number.js";
import { type Excerpt, getSectionLabel } from "./excerpts.js";
import { findQuote, truncateQuote } from "./quotes.js";

/** The not-found sentence is the only uncited text that is shown, so it has no room for an answer. */
const MAX_NOT_FOUND_LENGTH = 300;

export interface Verification {
    /** Absent if the model's answer must not be shown. */
    answer?: Answer;
    /** What to tell the model when asking again. Empty if the answer passed every check. */
    corrections: string[];
}

interface Source {
    excerpt: Excerpt;
    section: Section;
}

/** Checks the model's answer against the excerpts that it was sent, and resolves its citations. */
export async function verifyAnswer(modelAnswer: ModelAnswer, excerpts: Excerpt[]): Promise<Verification> {
    const sourceByLabel = new Map(
        excerpts.flatMap((excerpt) =>
            excerpt.passages.map(({ section }) => [getSectionLabel(excerpt, section), { excerpt, section }] as const),
        ),
    );
    const violations = findViolations(modelAnswer, sourceByLabel);
    if (violations.length > 0) {
        return { corrections: violations };
    }

    const corrections: string[] = [];
    const statements: Statement[] = [];
    for (const statement of modelAnswer.statements) {
        const citationByLabel = new Map<string, Citation>();
        for (const { sectionId, quote } of statement.citations) {
            const source = sourceByLabel.get(sectionId);
            if (!source || citationByLabel.has(sectionId)) {
                continue;
            }
            const citation = await createCitation(source, quote ?? "");
            citationByLabel.set(sectionId, citation);
            if (quote !== undefined && !citation.isVerified) {
                corrections.push(`The quote ${JSON.stringify(citation.quote)} is not in section ${sectionId}.`);
            }
        }
        statements.push({ text: statement.text.trim(), citations: [...citationByLabel.values()] });
    }
    return { answer: createAnswer(modelAnswer, statements, excerpts), corrections };
}

function findViolations({ statements, notFoundText }: ModelAnswer, sourceByLabel: Map<string, Source>): string[] {
    if (statements.length === 0) {
        const isSentence = notFoundText.trim() !== "" && notFoundText.length <= MAX_NOT_FOUND_LENGTH;
        return isSentence ? [] : ['With no statements, "notFoundText" must be one short sentence.'];
    }
    return statements.flatMap(({ text, citations }, index) => {
        if (text.trim() === "") {
            return [`Statement ${index + 1} had no text.`];
        }
        return citations
            .filter(({ sectionId }) => !sourceByLabel.has(sectionId))
            .map(({ sectionId }) => `There is no section ${JSON.stringify(sectionId)} in the input.`);
    });
}

async function createCitation({ excerpt, section }: Source, quote: string): Promise<Citation> {
    const passages = excerpt.passages.filter((passage) => passage.section === section);
    const foundQuote = passages.map((passage) => findQuote(passage, quote)).find(Boolean);
    return {
        documentId: excerpt.member.id,
        sectionId: section.id,
        sectionOrder: section.order,
        quote: foundQuote ?? truncateQuote(quote),
        isVerified: foundQuote !== undefined,
        marker: getClauseNumber(await excerpt.member.loadSections(), section),
        page: section.page,
    };
}

function createAnswer(modelAnswer: ModelAnswer, statements: Statement[], excerpts: Excerpt[]): Answer {
    const isNotFound = statements.length === 0;
    const citedIds = new Set(statements.flatMap(({ citations }) => citations.map((citation) => citation.documentId)));
    const isSilent = ({ member, label, isComplete }: Excerpt): boolean =>
        isComplete && !citedIds.has(member.id) && (isNotFound || modelAnswer.documentIdsWithoutAnswer.includes(label));
    const getIds = (subset: Excerpt[]): string[] => subset.map((excerpt) => excerpt.member.id);
    return {
        text: isNotFound ? modelAnswer.notFoundText.trim() : statements.map(({ text }) => text).join("\n\n"),
        statements,
        isNotFound,
        silentDocumentIds: excerpts.length > 1 ? getIds(excerpts.filter(isSilent)) : [],
        partlySearchedDocumentIds: getIds(excerpts.filter((excerpt) => !excerpt.isComplete)),
    };
}

import type { GeminiClient } from "../../../gemini/client.js";
import { retryOnInvalidResponse } from "../../../gemini/invalid-response.js";
import { splitText } from "../../../split-text.js";
import type { Section } from "../../documents/schemas.js";
import { KEYWORDS_PROMPT, type KeywordsInput } from "../prompts/keywords.js";
import { splitIntoPassages } from "../retrieval/passages.js";
import type { Question } from "./question.js";

/** Enough for the model to recognize a Document's language and subject. */
const OPENING_SECTION_COUNT = 5;
const MAX_OPENING_LENGTH = 300;

/**
 * Returns the question with standalone keywords in each member's language. A failure is not caught: searching without
 * the keywords would report another language's answer as not found.
 */
export async function rewriteQuery(gemini: GeminiClient, { text, history, members }: Question): Promise<string> {
    const input: KeywordsInput = { documents: [], history, question: text };
    for (const { title, language, loadSections } of members) {
        input.documents.push({ title, language, opening: getOpening(await loadSections()) });
    }
    const request = { ...KEYWORDS_PROMPT, input: JSON.stringify(input) };
    const { searches } = await retryOnInvalidResponse(() => gemini.generate(request));
    return [text, ...searches.flatMap((search) => search.keywords)].join(" ");
}

function getOpening(sections: readonly Section[]): string {
    const texts = sections.slice(0, OPENING_SECTION_COUNT).map((section) => splitIntoPassages(section)[0]);
    return splitText(texts.join("\n"), MAX_OPENING_LENGTH)[0] ?? "";
}

import { z } from "zod";
import { getLanguageName } from "../../../languages.js";

export const termListSchema = z.array(z.object({ term: z.string(), rendering: z.string() }));

export const TERM_RULES = `A term is a noun or noun phrase that would confuse a reader if it were translated in two \
ways: a defined term, a technical concept, a party, a role or a product. Everyday words are not terms, and neither is \
a word that the document uses in several senses or also as a verb. Spell "term" as the document does, in its base \
form, with capitals only if it has them in the middle of a sentence. "rendering" is one translation in its base form, \
with no article, alternative or comment.`;

/** Names the source language as a hint, since a document can mix languages and detection can be wrong. */
export function describeSourceLanguage(sourceLanguage: string | null): string {
    return sourceLanguage === null
        ? "Recognize the document's language from its text."
        : `The document is mainly in ${getLanguageName(sourceLanguage)}, and may have passages in other languages.`;
}

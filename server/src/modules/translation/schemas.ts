import { z } from "zod";
import { languageCodeSchema, languageTagSchema } from "../../languages.js";
import { idSchema } from "../../schemas.js";
import { MAX_TERM_LENGTH } from "./glossary.js";

export const translateBodySchema = z.object({
    id: idSchema,
    targetLanguage: languageCodeSchema,
    sourceLanguage: languageTagSchema.optional().describe("Overrides the Document's detected language."),
    keepTermsConsistent: z.boolean().default(true),
});
export type TranslateBody = z.infer<typeof translateBodySchema>;

const phraseSchema = z
    .string()
    .trim()
    .min(1)
    .max(MAX_TERM_LENGTH)
    .refine((phrase) => /\p{L}/u.test(phrase), "must contain a letter");

export const glossaryEditSchema = z.object({ term: phraseSchema, rendering: phraseSchema });

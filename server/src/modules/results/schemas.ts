import { z } from "zod";
import { aiErrorCodeSchema } from "../../gemini/ai-error.js";
import { languageCodeSchema } from "../../languages.js";
import { timestampSchema } from "../../schemas.js";
import { sectionKindSchema } from "../documents/schemas.js";

export const summaryLengthSchema = z.enum(["short", "standard", "detailed"]).meta({ id: "SummaryLength" });
export type SummaryLength = z.infer<typeof summaryLengthSchema>;

export const resultSchema = z
    .object({
        id: z.uuid(),
        documentId: z.uuid(),
        kind: z.enum(["translation", "summary"]),
        sourceLanguage: z.string().nullable(),
        targetLanguage: languageCodeSchema,
        summaryLength: summaryLengthSchema.nullable(),
        keepTermsConsistent: z.boolean(),
        status: z.enum(["queued", "running", "done", "failed"]),
        errorCode: aiErrorCodeSchema.nullable(),
        completedCount: z.int(),
        totalCount: z.int().describe("The number of source Sections of a translation, or of parts of a summary."),
        revision: z.int().describe("Rises on every change of the Result or its content."),
        createdAt: timestampSchema,
    })
    .meta({ id: "Result" });
export type ResultResponse = z.infer<typeof resultSchema>;

const sectionWarningSchema = z
    .object({
        code: z.enum(["untranslated", "blocked", "number_mismatch", "term_mismatch", "length_mismatch", "misaligned"]),
        values: z.array(z.string()).describe("The numbers or terms of the original that the warning concerns."),
    })
    .meta({ id: "SectionWarning" });
export type SectionWarning = z.infer<typeof sectionWarningSchema>;

const resultSectionSchema = z
    .object({
        order: z.int(),
        kind: sectionKindSchema,
        level: z.int().optional(),
        marker: z.string().optional(),
        text: z.string(),
        tableCells: z.array(z.array(z.string())).optional(),
        page: z.int(),
        sourceSectionIds: z.array(z.string()),
        warnings: z.array(sectionWarningSchema),
        revision: z.int(),
    })
    .meta({ id: "ResultSection" });
export type ResultSection = z.infer<typeof resultSectionSchema>;

/** A ResultSection before it is committed, which gives it its revision. */
export type SectionContent = Omit<ResultSection, "revision">;

const glossaryEntrySchema = z.object({ term: z.string(), rendering: z.string() }).meta({ id: "GlossaryEntry" });
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;

export const resultChangesSchema = z
    .object({
        result: resultSchema,
        sections: z.array(resultSectionSchema).describe("The Sections that changed after `afterRevision`."),
        glossary: z.array(glossaryEntrySchema).nullable().describe("Null when unchanged after `afterRevision`."),
    })
    .meta({ id: "ResultChanges" });
export type ResultChanges = z.infer<typeof resultChangesSchema>;

export const resultListSchema = z.object({ results: z.array(resultSchema) });

import { z } from "zod";
import { languageTagSchema } from "../../languages.js";
import { idSchema, MAX_INTEGER, timestampSchema } from "../../schemas.js";

const MAX_TITLE_LENGTH = 120;
const MAX_MARKER_LENGTH = 100;
const EARLIEST_CREATION_DATE = new Date("1970-01-01T00:00:00Z");

const sourceTypeSchema = z.enum(["pdf", "doc", "docx", "txt", "scan"]).meta({ id: "SourceType" });
const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
const pageSchema = z.int().min(1).max(MAX_INTEGER);

export const sectionKindSchema = z.enum(["heading", "paragraph", "list", "table"]).meta({ id: "SectionKind" });

export const sectionSchema = z
    .object({
        id: idSchema,
        order: z.int().min(0),
        kind: sectionKindSchema,
        level: z.int().min(1).max(MAX_INTEGER).optional(),
        marker: z.string().max(MAX_MARKER_LENGTH).optional(),
        text: z.string(),
        tableCells: z.array(z.array(z.string())).optional(),
        page: pageSchema,
    })
    .meta({ id: "Section" });

export const sectionListSchema = z.object({ sections: z.array(sectionSchema).min(1) });

export const documentSchema = z
    .object({
        id: idSchema,
        title: z.string(),
        sourceType: sourceTypeSchema,
        fileSizeBytes: z.int(),
        pageCount: z.int(),
        detectedLanguage: z.string().nullable(),
        unreadablePages: z.array(z.int()),
        countedInQuota: z.boolean(),
        hasFile: z.boolean(),
        hasSections: z.boolean(),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
    })
    .meta({ id: "Document" });

export const documentListSchema = z.object({ documents: z.array(documentSchema), deletedIds: z.array(idSchema) });

export const createDocumentSchema = z.object({
    id: idSchema,
    title: titleSchema,
    sourceType: sourceTypeSchema,
    fileSizeBytes: z.int().min(0),
    pageCount: pageSchema,
    detectedLanguage: languageTagSchema.nullable(),
    unreadablePages: z.array(pageSchema),
    createdAt: timestampSchema.refine((value) => new Date(value) >= EARLIEST_CREATION_DATE, "Must not precede 1970"),
});

export const updateDocumentSchema = z.object({
    title: titleSchema.optional(),
    detectedLanguage: languageTagSchema.nullable().optional(),
});

export type SourceType = z.infer<typeof sourceTypeSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type DocumentResponse = z.infer<typeof documentSchema>;
export type DocumentList = z.infer<typeof documentListSchema>;
export type CreateDocumentRequest = z.infer<typeof createDocumentSchema>;
export type UpdateDocumentRequest = z.infer<typeof updateDocumentSchema>;

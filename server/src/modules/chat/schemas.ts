import { z } from "zod";
import { aiErrorCodeSchema } from "../../gemini/ai-error.js";
import { idSchema, timestampSchema } from "../../schemas.js";

const MAX_QUESTION_LENGTH = 2_000;

const citationSchema = z
    .object({
        documentId: idSchema,
        sectionId: idSchema,
        sectionOrder: z.int(),
        quote: z.string().describe("If isVerified, an exact substring of the Section's text or of one of its cells"),
        isVerified: z.boolean(),
        marker: z.string().nullable().describe("The number of the Section, or of the clause or heading that holds it"),
        page: z.int(),
    })
    .meta({ id: "Citation" });

const statementSchema = z.object({ text: z.string(), citations: z.array(citationSchema) }).meta({ id: "Statement" });

const answerSchema = z.object({
    text: z.string().describe("The whole Message as plain text"),
    statements: z.array(statementSchema),
    isNotFound: z.boolean(),
    silentDocumentIds: z.array(idSchema).describe("Channel members that were read whole and had nothing to say"),
    partlySearchedDocumentIds: z.array(idSchema).describe("Documents of which only some passages were read"),
});

const messageSchema = z
    .object({
        id: idSchema,
        threadId: idSchema,
        role: z.enum(["user", "assistant"]),
        questionId: idSchema.nullable(),
        status: z.enum(["sending", "sent", "failed"]),
        errorCode: aiErrorCodeSchema.nullable(),
        ...answerSchema.shape,
        revision: z.int(),
        createdAt: timestampSchema,
    })
    .meta({ id: "Message" });

const threadSchema = z
    .object({ id: idSchema, scope: z.enum(["document", "channel"]), revision: z.int() })
    .meta({ id: "Thread" });

export const threadListSchema = z.object({ threads: z.array(threadSchema) });

export const threadChangesSchema = z
    .object({
        revision: z.int(),
        clearedAtRevision: z.int().describe("Every Message up to this revision was deleted"),
        messages: z.array(messageSchema),
    })
    .meta({ id: "ThreadChanges" });

export const sendMessageSchema = z.object({ id: idSchema, text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH) });

export type Citation = z.infer<typeof citationSchema>;
export type Statement = z.infer<typeof statementSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type MessageResponse = z.infer<typeof messageSchema>;
export type ThreadList = z.infer<typeof threadListSchema>;
export type ThreadChanges = z.infer<typeof threadChangesSchema>;
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;

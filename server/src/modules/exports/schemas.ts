import { z } from "zod";
import { languageTagSchema } from "../../languages.js";

export const exportRequestSchema = z.object({
    layout: z.enum(["single", "bilingual"]).describe("A summary has only the single layout, and ignores this"),
    locale: languageTagSchema.optional().describe("The language of the PDF's labels; English if it has none"),
});

export type ExportRequest = z.infer<typeof exportRequestSchema>;

import { z } from "zod";
import { languageCodeSchema } from "../../languages.js";
import { idSchema } from "../../schemas.js";
import { summaryLengthSchema } from "../results/schemas.js";

export const summarizeBodySchema = z.object({
    id: idSchema,
    length: summaryLengthSchema,
    targetLanguage: languageCodeSchema,
});
export type SummarizeBody = z.infer<typeof summarizeBodySchema>;

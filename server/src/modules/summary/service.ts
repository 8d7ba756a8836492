import type { AppContext } from "../../context.js";
import type { ResultResponse } from "../results/schemas.js";
import { createResult } from "../results/service.js";
import { MAX_PART_SIZE } from "./parts.js";
import type { SummarizeBody } from "./schemas.js";

/** Starts a summary of the user's Document. */
export function startSummary(
    context: AppContext,
    userId: string,
    documentId: string,
    { id, length, targetLanguage }: SummarizeBody,
): Promise<ResultResponse> {
    return createResult(context, userId, documentId, (document) => ({
        id,
        kind: "summary",
        sourceLanguage: document.detectedLanguage,
        targetLanguage,
        summaryLength: length,
        // An estimate, until the job has planned the parts.
        totalCount: Math.max(1, Math.ceil(document.characterCount / MAX_PART_SIZE)),
        keepTermsConsistent: false,
        glossaryState: "closed",
    }));
}

import type { AppContext } from "../../context.js";
import { getOwnedDocument } from "../documents/ownership.js";
import type { ResultResponse } from "../results/schemas.js";
import { createResult, getDetectedLanguage } from "../results/service.js";
import { MAX_PART_LENGTH } from "./parts.js";
import type { SummarizeBody } from "./schemas.js";

/** Starts a summary of the user's Document. */
export async function startSummary(
    context: AppContext,
    userId: string,
    documentId: string,
    { id, length, targetLanguage }: SummarizeBody,
): Promise<ResultResponse> {
    const document = await getOwnedDocument(userId, documentId);
    return createResult(context, document, {
        id,
        kind: "summary",
        sourceLanguage: getDetectedLanguage(document),
        targetLanguage,
        summaryLength: length,
        // An estimate, until the job has planned the parts.
        totalCount: Math.max(1, Math.ceil(document.characterCount / MAX_PART_LENGTH)),
        keepTermsConsistent: false,
        glossaryState: "closed",
    });
}

import { isAiError } from "../../gemini/ai-error.js";
import type { GeminiClient } from "../../gemini/client.js";
import type { LanguageCode } from "../../languages.js";
import { dividePassages, type Passage } from "./parts.js";
import type { Summary, SummaryFormat } from "./prompts/summary.js";
import { requestSummary } from "./request-summary.js";

/** Two divisions into four narrow a block down to a sixteenth of the text, in at most 20 more requests. */
const SUBPART_COUNT = 4;
const MAX_DIVISION_DEPTH = 2;

export interface PassageSummaries {
    /** One for all of the passages, or one for each subpart that Gemini accepted. */
    summaries: Summary[];
    /** The orders of the Sections whose passages were left out. */
    blockedOrders: number[];
    /** The passages were divided, so `summaries` have the format "part". */
    isDivided: boolean;
}

/** Summarizes `passages` in one request. If Gemini blocks it, divides them and leaves out what stays blocked. */
export async function summarizePassages(
    gemini: GeminiClient,
    passages: Passage[],
    format: SummaryFormat,
    targetLanguage: LanguageCode,
    depth = 0,
): Promise<PassageSummaries> {
    try {
        const summary = await requestSummary(gemini, { passages }, format, targetLanguage);
        return { summaries: [summary], blockedOrders: [], isDivided: false };
    } catch (error) {
        if (!isAiError(error, "blocked")) {
            throw error;
        }
    }
    if (depth === MAX_DIVISION_DEPTH) {
        return { summaries: [], blockedOrders: passages.map(({ id }) => id), isDivided: true };
    }
    // A single passage is requested again as it is: a block for recitation depends on the output, so it can pass.
    const subparts = dividePassages(passages, SUBPART_COUNT).map((subpart) =>
        summarizePassages(gemini, subpart, "part", targetLanguage, depth + 1),
    );
    return concatenateSummaries(await Promise.all(subparts));
}

/** Joins the summaries of consecutive parts. */
export function concatenateSummaries(parts: PassageSummaries[]): PassageSummaries {
    return {
        summaries: parts.flatMap(({ summaries }) => summaries),
        blockedOrders: parts.flatMap(({ blockedOrders }) => blockedOrders),
        isDivided: true,
    };
}

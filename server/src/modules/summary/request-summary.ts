import { AiError } from "../../gemini/ai-error.js";
import type { GeminiClient } from "../../gemini/client.js";
import { retryOnInvalidResponse } from "../../gemini/invalid-response.js";
import type { LanguageCode } from "../../languages.js";
import { buildSummaryRequest, type Summary, type SummaryFormat, type SummarySource } from "./prompts/summary.js";

/** Requests a summary whose every key point cites a passage of `source`, and asks again if it gets none. */
export function requestSummary(
    gemini: GeminiClient,
    source: SummarySource,
    format: SummaryFormat,
    targetLanguage: LanguageCode,
): Promise<Summary> {
    const request = buildSummaryRequest(source, format, targetLanguage);
    const passageIds = new Set(listPassageIds(source));
    return retryOnInvalidResponse(async () => validateSummary(await gemini.generate(request), passageIds));
}

function listPassageIds(source: SummarySource): number[] {
    return "passages" in source
        ? source.passages.map(({ id }) => id)
        : source.parts.flatMap(({ keyPoints }) => keyPoints.flatMap(({ passageIds }) => passageIds));
}

/** Drops empty text and invented citations. A text with nothing to say, such as a title page, has no key points. */
function validateSummary(summary: Summary, passageIds: Set<number>): Summary {
    const overview = summary.overview.map((paragraph) => paragraph.trim()).filter(Boolean);
    const keyPoints = summary.keyPoints
        .map((point) => ({
            text: point.text.trim(),
            passageIds: [...new Set(point.passageIds)].filter((id) => passageIds.has(id)),
        }))
        .filter(({ text }) => text !== "");
    const uncitedCount = keyPoints.filter((point) => point.passageIds.length === 0).length;
    if (overview.length === 0 || uncitedCount > 0) {
        throw new AiError(
            "invalid_response",
            `Summary has ${overview.length} overview paragraphs and ${uncitedCount} key points without a citation`,
        );
    }
    return { overview, keyPoints };
}

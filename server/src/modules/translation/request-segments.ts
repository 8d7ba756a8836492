import { isAiError } from "../../gemini/ai-error.js";
import type { GeminiClient } from "../../gemini/client.js";
import type { Section } from "../documents/schemas.js";
import type { GlossaryEntry, SectionWarning } from "../results/schemas.js";
import { selectEntries } from "./glossary.js";
import type { LanguagePair } from "./language-pair.js";
import { buildTranslationRequest, describeProblem, type ChunkContext } from "./prompts/translation.js";
import type { TranslatedSegment } from "./segments.js";
import { validateSegments } from "./validation/validate-segments.js";

const PROBE_SEGMENT: RequestedSegment = { kind: "paragraph", text: "The meeting starts after lunch.", problems: [] };

export interface RequestOptions {
    gemini: GeminiClient;
    languages: LanguagePair;
    glossary: GlossaryEntry[];
    context: ChunkContext | null;
}

export interface RequestedSegment {
    kind: Section["kind"];
    text: string;
    /** The warnings of the segment's previous translation. */
    problems: SectionWarning[];
}

export interface SegmentResponse {
    /** One for each requested segment, validated except against the glossary. */
    translations: TranslatedSegment[];
    newTerms: GlossaryEntry[];
}

/**
 * Translates `segments` in one request. If that is blocked or its output is unusable, it narrows the cause down to
 * single segments, which keep their source text and get a warning. It rejects if the content is not the cause.
 */
export async function requestSegments(options: RequestOptions, segments: RequestedSegment[]): Promise<SegmentResponse> {
    const response = await tryRequest(options, segments);
    if (typeof response !== "string") {
        return response;
    }

    const optionsWithoutContext = { ...options, context: null };
    const secondResponse = await tryRequest(optionsWithoutContext, segments);
    if (typeof secondResponse !== "string") {
        return secondResponse;
    }

    // If a harmless sentence fails too, the service is at fault, and the Result must fail so that it can be retried.
    await sendRequest({ ...optionsWithoutContext, glossary: [] }, [PROBE_SEGMENT]);
    return splitRequest(optionsWithoutContext, segments, secondResponse);
}

/** The warning that a segment gets if a request fails for it alone. */
type FailureCode = "blocked" | "untranslated";

async function splitRequest(
    options: RequestOptions,
    segments: RequestedSegment[],
    code: FailureCode,
): Promise<SegmentResponse> {
    if (segments.length === 1) {
        return { translations: segments.map(({ text }) => ({ text, warnings: [{ code, values: [] }] })), newTerms: [] };
    }
    const middle = Math.ceil(segments.length / 2);
    const responses = await Promise.all(
        [segments.slice(0, middle), segments.slice(middle)].map(async (half) => {
            const response = await tryRequest(options, half);
            return typeof response === "string" ? splitRequest(options, half, response) : response;
        }),
    );
    return {
        translations: responses.flatMap(({ translations }) => translations),
        newTerms: responses.flatMap(({ newTerms }) => newTerms),
    };
}

async function tryRequest(
    options: RequestOptions,
    segments: RequestedSegment[],
): Promise<SegmentResponse | FailureCode> {
    try {
        return await sendRequest(options, segments);
    } catch (error) {
        if (isAiError(error, "blocked", "invalid_response")) {
            return error.code === "blocked" ? "blocked" : "untranslated";
        }
        throw error;
    }
}

async function sendRequest(options: RequestOptions, segments: RequestedSegment[]): Promise<SegmentResponse> {
    const { gemini, languages, context } = options;
    const sourceText = segments.map(({ text }) => text).join("\n");
    const output = await gemini.generate(
        buildTranslationRequest({
            ...languages,
            glossary: selectEntries(options.glossary, sourceText, languages.sourceLanguage),
            context,
            segments: segments.map(({ kind, text, problems }, index) => ({
                id: index + 1,
                kind,
                text,
                problems: problems.length > 0 ? problems.map(describeProblem) : undefined,
            })),
        }),
    );

    const outputs = segments.map(({ text }, index) => {
        const entries = output.segments.filter(({ id }) => id === index + 1);
        // Of two entries with one ID, neither is known to be the whole translation.
        const entry = entries.length === 1 ? entries[0] : undefined;
        return { sourceText: text, translatedText: entry?.text.trim() ?? "", isUnchanged: entry?.isUnchanged ?? false };
    });
    return { translations: validateSegments(outputs, languages), newTerms: output.newTerms };
}

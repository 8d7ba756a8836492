import type { GlossaryEntry, SectionWarning } from "../results/schemas.js";
import { selectEntries } from "./glossary.js";
import type { LanguagePair } from "./language-pair.js";
import { requestSegments, type RequestOptions, type SegmentResponse } from "./request-segments.js";
import type { Segment, TranslatedSegment } from "./segments.js";
import { createInflectedCounter } from "./term-matching.js";
import { listWarningsWithTerms } from "./validation/validate-segments.js";

const MAX_REPAIR_ROUNDS = 2;

/** Of two faulty translations of a segment, the one with the lower sum is kept. */
const SEVERITIES: Record<SectionWarning["code"], number> = {
    term_mismatch: 1,
    number_mismatch: 2,
    length_mismatch: 4,
    misaligned: 8,
    untranslated: 16,
    blocked: 16,
};

/** Requests the first translation of a chunk's `segments`, and keeps the new terms that it really uses. */
export async function draftChunk(options: RequestOptions, segments: Segment[]): Promise<SegmentResponse> {
    if (segments.length === 0) {
        return { translations: [], newTerms: [] };
    }
    const { translations, newTerms } = await requestSegments(
        options,
        segments.map(({ section, text }) => ({ kind: section.kind, text, problems: [] })),
    );
    return { translations, newTerms: selectUsedTerms(newTerms, segments, translations, options.languages) };
}

/** Checks `drafts` against `options.glossary`, and requests the segments with warnings again. */
export async function repairChunk(
    options: RequestOptions,
    segments: Segment[],
    drafts: TranslatedSegment[],
): Promise<SegmentResponse> {
    const { sourceLanguage, targetLanguage } = options.languages;
    const glossary = selectEntries(options.glossary, joinTexts(segments), sourceLanguage);

    function checkTerms(segment: Segment, translation: TranslatedSegment | undefined): TranslatedSegment {
        if (!translation) {
            throw new Error(`Segment ${segment.index} of Section ${segment.section.id} has no translation`);
        }
        return { ...translation, warnings: listWarningsWithTerms(segment.text, translation, glossary, targetLanguage) };
    }

    const states = segments.map((segment, index) => ({ segment, best: checkTerms(segment, drafts[index]) }));
    const reportedTerms: GlossaryEntry[] = [];
    for (let round = 0; round < MAX_REPAIR_ROUNDS; round++) {
        const failing = states.filter(({ best }) => best.warnings.some(({ code }) => code !== "blocked"));
        if (failing.length === 0) {
            break;
        }
        const { translations, newTerms } = await requestSegments(
            { ...options, glossary },
            failing.map(({ segment, best }) => ({
                kind: segment.section.kind,
                text: segment.text,
                problems: best.warnings,
            })),
        );
        reportedTerms.push(...newTerms);
        for (const [index, state] of failing.entries()) {
            const candidate = checkTerms(state.segment, translations[index]);
            if (getSeverity(candidate) <= getSeverity(state.best)) {
                state.best = candidate;
            }
        }
    }
    const translations = states.map(({ best }) => best);
    return { translations, newTerms: selectUsedTerms(reportedTerms, segments, translations, options.languages) };
}

/** A model can report a term that is not in the source, or a rendering that it did not use. */
function selectUsedTerms(
    entries: GlossaryEntry[],
    segments: Segment[],
    translations: TranslatedSegment[],
    { sourceLanguage, targetLanguage }: LanguagePair,
): GlossaryEntry[] {
    const occurringEntries = selectEntries(entries, joinTexts(segments), sourceLanguage);
    const countRenderings = createInflectedCounter(joinTexts(translations), targetLanguage);
    return occurringEntries.filter(({ rendering }) => countRenderings(rendering) > 0);
}

function joinTexts(items: { text: string }[]): string {
    return items.map(({ text }) => text).join("\n");
}

function getSeverity({ warnings }: TranslatedSegment): number {
    return warnings.reduce((severity, { code }) => severity + SEVERITIES[code], 0);
}

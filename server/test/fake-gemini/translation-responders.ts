import type { GlossaryEntry } from "../../src/modules/results/schemas.js";
import type { GlossaryInput, GlossaryOutput } from "../../src/modules/translation/prompts/glossary.js";
import type { TranslationInput, TranslationOutput } from "../../src/modules/translation/prompts/translation.js";
import type { ResponderContext, Responders } from "./responder.js";
import { applySegmentFault, chooseSegmentFault } from "./segment-faults.js";
import { findTerms, inventRendering, KNOWN_TERMS, renderTerms } from "./terms.js";

export const translationResponders: Responders = { Glossary: respondToGlossary, Translation: respondToTranslation };

function respondToGlossary(context: ResponderContext): GlossaryOutput {
    const { excerpts } = JSON.parse(context.input) as GlossaryInput;
    return { terms: shouldReportTerms(context) ? chooseRenderings(findTerms(excerpts), context) : [] };
}

function respondToTranslation(context: ResponderContext): TranslationOutput {
    const { targetLanguage, glossary, segments } = JSON.parse(context.input) as TranslationInput;
    const { random } = context;
    const texts = segments.map(({ text }) => text);
    const foundTerms = findTerms(texts, glossary.length === 0);
    const newTerms = chooseRenderings(
        foundTerms.filter((term) => !glossary.some((entry) => entry.term.toLowerCase() === term)),
        context,
    );
    const translateText = (text: string, entries = [...glossary, ...newTerms]): string =>
        `[${targetLanguage}] ${renderTerms(text, entries)}`;

    // As with a real model, a shift displaces all of the following segments.
    let offset = 0;
    const translatedSegments = segments.flatMap(({ id, text: sourceText }, index) => {
        const fault = chooseSegmentFault(context);
        offset = fault === "shift" ? 1 : offset;
        const shiftedText = texts[index + offset];
        if (fault === "drop" || shiftedText === undefined) {
            return [];
        }
        const text =
            fault === "ignore_glossary"
                ? translateText(
                      shiftedText,
                      glossary.map(({ term }) => ({ term, rendering: inventRendering(random) })),
                  )
                : applySegmentFault(fault, sourceText, translateText(shiftedText));
        return [{ id, isUnchanged: false, text }];
    });
    return { segments: translatedSegments, newTerms: shouldReportTerms(context) ? newTerms : [] };
}

function shouldReportTerms({ behavior, counts }: ResponderContext): boolean {
    return counts.callCount > behavior.reportTermsAfterCalls;
}

function chooseRenderings(terms: string[], { behavior, random }: ResponderContext): GlossaryEntry[] {
    return terms.map((term) => ({
        term,
        rendering: behavior.driftTerms && KNOWN_TERMS.includes(term) ? inventRendering(random) : term,
    }));
}

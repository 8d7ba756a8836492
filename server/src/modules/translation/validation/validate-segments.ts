import type { GlossaryEntry, SectionWarning } from "../../results/schemas.js";
import { findIgnoredTerms } from "../glossary.js";
import type { LanguagePair } from "../language-pair.js";
import type { TranslatedSegment } from "../segments.js";
import { findMisalignedIndexes, type TextPair } from "./alignment.js";
import { hasPlausibleLength } from "./length.js";
import { findChangedNumbers } from "./numbers.js";
import { canStayUnchanged } from "./unchanged.js";

const UNTRANSLATED: SectionWarning = { code: "untranslated", values: [] };
/** In fewer words, other capitals or punctuation can be the whole translation: "Software update", "Software-Update". */
const MIN_COPY_WORD_COUNT = 4;

/** What the model returned for one segment. */
export interface SegmentOutput extends TextPair {
    /** The model declared that the segment needs no translation. */
    isUnchanged: boolean;
}

/** Validates the segments of one response, in their order. A segment without a translation keeps its source text. */
export function validateSegments(outputs: SegmentOutput[], languages: LanguagePair): TranslatedSegment[] {
    const misalignedIndexes = findMisalignedIndexes(outputs.map(toTextPair));
    return outputs.map((output, index) => {
        const { sourceText, translatedText } = output;
        if (!hasWord(translatedText) || translatedText === sourceText) {
            const isIntended = output.isUnchanged || translatedText === sourceText;
            const isAccepted = isIntended && canStayUnchanged(sourceText, output.isUnchanged, languages);
            return { text: sourceText, warnings: isAccepted ? [] : [UNTRANSLATED] };
        }
        if (isReformattedCopy(output) && !canStayUnchanged(sourceText, output.isUnchanged, languages)) {
            return { text: sourceText, warnings: [UNTRANSLATED] };
        }
        return { text: translatedText, warnings: listWarnings(output, misalignedIndexes.has(index), languages) };
    });
}

/** Returns the warnings of `translation`, with one more if it ignores an entry of `glossary`. */
export function listWarningsWithTerms(
    sourceText: string,
    translation: TranslatedSegment,
    glossary: GlossaryEntry[],
    targetLanguage: string,
): SectionWarning[] {
    if (translation.text === sourceText) {
        return translation.warnings;
    }
    const values = findIgnoredTerms(glossary, sourceText, translation.text, targetLanguage);
    return values.length > 0 ? [...translation.warnings, { code: "term_mismatch", values }] : translation.warnings;
}

/** A segment that is declared unchanged has no text, but is not the missing translation that ends a shift. */
function toTextPair({ sourceText, translatedText, isUnchanged }: SegmentOutput): TextPair {
    return { sourceText, translatedText: isUnchanged && translatedText === "" ? sourceText : translatedText };
}

function hasWord(text: string): boolean {
    return /[\p{L}\p{N}]/u.test(text);
}

/** Tells whether a sentence came back with only its capitals, spacing or punctuation changed. */
function isReformattedCopy({ sourceText, translatedText }: TextPair): boolean {
    const [sourceWords = [], translatedWords = []] = [sourceText, translatedText].map(
        (text) => text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [],
    );
    return sourceWords.length >= MIN_COPY_WORD_COUNT && sourceWords.join("") === translatedWords.join("");
}

function listWarnings(pair: TextPair, isMisaligned: boolean, languages: LanguagePair): SectionWarning[] {
    if (isMisaligned) {
        return [{ code: "misaligned", values: [] }];
    }
    const warnings: SectionWarning[] = [];
    if (!hasPlausibleLength(pair.sourceText, pair.translatedText)) {
        warnings.push({ code: "length_mismatch", values: [] });
    }
    const changedNumbers = findChangedNumbers(pair.sourceText, pair.translatedText, languages);
    if (changedNumbers.length > 0) {
        warnings.push({ code: "number_mismatch", values: changedNumbers });
    }
    return warnings;
}

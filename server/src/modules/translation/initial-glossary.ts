import type { GeminiClient } from "../../gemini/client.js";
import type { Section } from "../documents/schemas.js";
import type { GlossaryEntry } from "../results/schemas.js";
import { extendGlossary, selectEntries } from "./glossary.js";
import type { LanguagePair } from "./language-pair.js";
import { buildGlossaryRequest } from "./prompts/glossary.js";
import { listSegments } from "./segments.js";

const MAX_SAMPLE_LENGTH = 400_000;

/** Asks for the terms of the whole document, and keeps those that occur in it. */
export async function requestInitialGlossary(
    gemini: GeminiClient,
    sections: readonly Section[],
    languages: LanguagePair,
): Promise<GlossaryEntry[]> {
    const texts = sections.flatMap(listSegments).map(({ text }) => text);
    const excerpts = sampleEvenly(texts, MAX_SAMPLE_LENGTH);
    const { terms } = await gemini.generate(buildGlossaryRequest({ ...languages, excerpts }));
    return selectEntries(extendGlossary([], terms), excerpts.join("\n"), languages.sourceLanguage);
}

/** Picks items of `texts` from start to end, with a total length of at most `maxLength`. */
export function sampleEvenly(texts: string[], maxLength: number): string[] {
    const totalLength = texts.reduce((length, text) => length + text.length, 0);
    const sample: string[] = [];
    let readLength = 0;
    let sampleLength = 0;
    for (const text of texts) {
        readLength += text.length;
        if ((sampleLength + text.length) / maxLength <= readLength / totalLength || totalLength <= maxLength) {
            sample.push(text);
            sampleLength += text.length;
        }
    }
    return sample;
}

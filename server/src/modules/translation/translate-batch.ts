import type { GlossaryEntry } from "../results/schemas.js";
import type { Chunk } from "./chunks.js";
import { extendGlossary } from "./glossary.js";
import type { ChunkContext } from "./prompts/translation.js";
import type { RequestOptions } from "./request-segments.js";
import type { TranslatedSegment } from "./segments.js";
import { draftChunk, repairChunk } from "./translate-chunk.js";

export interface BatchOptions extends Omit<RequestOptions, "context"> {
    /** Whether the chunks' new terms join the glossary. */
    acceptsNewTerms: boolean;
    getContext: (chunk: Chunk) => ChunkContext | null;
}

export interface TranslatedChunk extends Chunk {
    /** One for each segment. */
    translations: TranslatedSegment[];
    newTerms: GlossaryEntry[];
}

/**
 * Translates `chunks` concurrently and yields them in order, each as soon as it can be. A chunk is repaired against the
 * terms of all chunks up to itself, so the outcome is that of translating them one by one. If a chunk fails, those
 * before it are still yielded, and the caller aborts the remaining requests.
 */
export async function* translateBatch(options: BatchOptions, chunks: Chunk[]): AsyncGenerator<TranslatedChunk> {
    let runningGlossary = Promise.resolve(options.glossary);
    const translatedChunks = chunks.map(async (chunk) => {
        const requestOptions = { ...options, context: options.getContext(chunk) };
        const glossaryBefore = runningGlossary;
        const draft = draftChunk(requestOptions, chunk.segments);
        const glossaryAfter = Promise.all([glossaryBefore, draft]).then(([glossary, { newTerms }]) =>
            extendGlossary(glossary, options.acceptsNewTerms ? newTerms : []),
        );
        runningGlossary = glossaryAfter;

        const [{ length: knownTermCount }, glossary, { translations: drafts }] = await Promise.all([
            glossaryBefore,
            glossaryAfter,
            draft,
        ]);
        const translations = await repairChunk({ ...requestOptions, glossary }, chunk.segments, drafts);
        return { ...chunk, translations, newTerms: glossary.slice(knownTermCount) };
    });

    // A chunk can fail before its turn, or after the caller has stopped. Neither is an unhandled rejection.
    void Promise.allSettled(translatedChunks);
    for (const translatedChunk of translatedChunks) {
        yield await translatedChunk;
    }
}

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
 * Translates `chunks` concurrently and yields them in order, each as soon as it can be. Consecutive chunks that are
 * ready together are yielded as one, to share a transaction. If a chunk fails, those before it are still yielded, and
 * the caller aborts the remaining requests.
 */
export async function* translateBatch(options: BatchOptions, chunks: Chunk[]): AsyncGenerator<TranslatedChunk> {
    const readyChunks = new Map<number, TranslatedChunk>();
    const tasks = startChunks(options, chunks).map(async (promise, index) => readyChunks.set(index, await promise));
    // A chunk can fail before its turn, or after the caller has stopped. Neither is an unhandled rejection.
    void Promise.allSettled(tasks);

    for (let index = 0; index < tasks.length;) {
        await tasks[index];
        const group: TranslatedChunk[] = [];
        for (let chunk = readyChunks.get(index); chunk; chunk = readyChunks.get(++index)) {
            group.push(chunk);
        }
        yield mergeChunks(group);
    }
}

/**
 * Requests all drafts at once. A chunk's repair waits only for the drafts before it, whose new terms it must follow.
 * A term that only a repair reports joins the glossary on commit, and the final audit applies it to the other chunks.
 */
function startChunks(options: BatchOptions, chunks: Chunk[]): Promise<TranslatedChunk>[] {
    let runningGlossary = Promise.resolve(options.glossary);
    return chunks.map(async (chunk) => {
        const requestOptions = { ...options, context: options.getContext(chunk) };
        const draftPromise = draftChunk(requestOptions, chunk.segments);
        runningGlossary = Promise.all([runningGlossary, draftPromise]).then(([glossary, { newTerms }]) =>
            extendGlossary(glossary, options.acceptsNewTerms ? newTerms : []),
        );

        const [glossary, draft] = await Promise.all([runningGlossary, draftPromise]);
        const repair = await repairChunk({ ...requestOptions, glossary }, chunk.segments, draft.translations);
        const newTerms = options.acceptsNewTerms ? [...draft.newTerms, ...repair.newTerms] : [];
        return { ...chunk, translations: repair.translations, newTerms };
    });
}

function mergeChunks(chunks: TranslatedChunk[]): TranslatedChunk {
    return {
        segments: chunks.flatMap(({ segments }) => segments),
        completedSections: chunks.flatMap(({ completedSections }) => completedSections),
        translations: chunks.flatMap(({ translations }) => translations),
        newTerms: chunks.flatMap(({ newTerms }) => newTerms),
    };
}

import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Document } from "../../documents/model.js";
import { assertHasSections } from "../../documents/ownership.js";
import type { Section } from "../../documents/schemas.js";
import { loadSections } from "../../documents/sections.js";
import { buildDocumentIndex, type DocumentIndex } from "./document-index.js";

const CACHE_SIZE_BYTES = 256 * 1024 * 1024;
/** Also bounds how long a deleted Document's text stays in a worker's memory. */
const CACHE_TTL_MS = 10 * 60_000;

const BYTES_PER_CHARACTER = 2;
const BYTES_PER_TERM = 80;
const BYTES_PER_PASSAGE = 300;

/** Building an index takes several times the memory that the finished index does. */
const MAX_CONCURRENT_BUILDS = 2;
const limitBuilds = pLimit(MAX_CONCURRENT_BUILDS);

/** Keyed by the hash of the Sections, so an entry cannot be stale. */
const indexCache = new LRUCache<string, DocumentIndex, Document>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: estimateIndexBytes,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    // Concurrent questions share one build, which finishes even if its entry is evicted meanwhile.
    fetchMethod: (_hash, _staleIndex, { context }) =>
        limitBuilds(async () => buildDocumentIndex(await loadSections(context))),
    ignoreFetchAbort: true,
});

/** Returns a Document's search index, from the cache if it was used recently. */
export function loadDocumentIndex(document: Document): Promise<DocumentIndex> {
    assertHasSections(document);
    return indexCache.forceFetch(document.sectionsHash, { context: document });
}

/** Returns a Document's Sections, from its cached index if there is one. */
export async function loadIndexedSections(document: Document): Promise<readonly Section[]> {
    assertHasSections(document);
    return indexCache.peek(document.sectionsHash)?.sections ?? loadSections(document);
}

/** Estimates the memory that an index retains, its Sections included. */
function estimateIndexBytes({ postings, passages, size }: DocumentIndex): number {
    return (
        postings.values.byteLength +
        postings.idByTerm.size * BYTES_PER_TERM +
        passages.length * BYTES_PER_PASSAGE +
        size * BYTES_PER_CHARACTER
    );
}

import type { Section } from "../documents/schemas.js";
import { listSegments, MAX_CHUNK_LENGTH, type Segment } from "./segments.js";

const MAX_CHUNK_SEGMENTS = 32;
/** Bounds one commit, since Sections without letters add no segment. */
const MAX_CHUNK_SECTIONS = 500;

/** The segments of one request, and the unit of commit. */
export interface Chunk {
    segments: Segment[];
    /** The Sections that have no segment in a later chunk, including those without any segment. */
    completedSections: Section[];
}

/**
 * Groups the segments of `sections` into at most `maxChunkCount` chunks, in order. A Section spans chunks only if it
 * does not fit in one. The first `skippedSegmentCount` segments of the first Section are already translated.
 */
export function planChunks(sections: readonly Section[], maxChunkCount: number, skippedSegmentCount = 0): Chunk[] {
    const chunks: Chunk[] = [];
    for (const chunk of generateChunks(sections, skippedSegmentCount)) {
        if (chunks.push(chunk) === maxChunkCount) {
            break;
        }
    }
    return chunks;
}

function* generateChunks(sections: readonly Section[], skippedSegmentCount: number): Generator<Chunk> {
    let chunk: Chunk = { segments: [], completedSections: [] };
    for (const [sectionIndex, section] of sections.entries()) {
        const segments = listSegments(section).slice(sectionIndex === 0 ? skippedSegmentCount : 0);
        const groupSize = fitsInChunk(segments) ? segments.length : 1;
        for (let start = 0; start < segments.length; start += groupSize) {
            const group = segments.slice(start, start + groupSize);
            if (!fitsInChunk([...chunk.segments, ...group])) {
                yield chunk;
                chunk = { segments: [], completedSections: [] };
            }
            chunk.segments.push(...group);
        }
        if (chunk.completedSections.push(section) === MAX_CHUNK_SECTIONS) {
            yield chunk;
            chunk = { segments: [], completedSections: [] };
        }
    }
    if (chunk.completedSections.length > 0) {
        yield chunk;
    }
}

function fitsInChunk(segments: Segment[]): boolean {
    return (
        segments.length <= MAX_CHUNK_SEGMENTS &&
        segments.reduce((length, { text }) => length + text.length, 0) <= MAX_CHUNK_LENGTH
    );
}

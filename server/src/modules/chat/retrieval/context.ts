import type { DocumentIndex, Passage } from "./document-index.js";
import { rankPassages } from "./ranking.js";

const MAX_CONTEXT_SIZE = 200_000;

/** The fraction of the context that is divided equally among the members before rank alone decides. */
const RESERVED_FRACTION = 0.5;

/** Tells whether all Documents together are short enough to be sent whole. */
export function fitsContext(indexes: DocumentIndex[]): boolean {
    return indexes.reduce((total, index) => total + index.size, 0) <= MAX_CONTEXT_SIZE;
}

/** Selects the best passages for `query` that fit `maxSize`, each with its heading, with a share for every member. */
export function selectPassages(indexes: DocumentIndex[], query: string, maxSize = MAX_CONTEXT_SIZE): Set<Passage> {
    const ranking = rankPassages(indexes, query);
    const selected = new Set<Passage>();
    const sizeByMember = new Map<DocumentIndex, number>();
    let totalSize = 0;

    for (const maxMemberSize of [(maxSize * RESERVED_FRACTION) / indexes.length, maxSize]) {
        for (const { index, passage } of ranking) {
            if (selected.has(passage)) {
                continue;
            }
            const heading = passage.headingIndex === undefined ? undefined : index.passages[passage.headingIndex];
            const size = passage.size + (heading && !selected.has(heading) ? heading.size : 0);
            const memberSize = (sizeByMember.get(index) ?? 0) + size;
            if (memberSize <= maxMemberSize && totalSize + size <= maxSize) {
                selected.add(passage).add(heading ?? passage);
                sizeByMember.set(index, memberSize);
                totalSize += size;
            }
        }
    }
    return selected;
}

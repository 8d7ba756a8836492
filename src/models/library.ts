import type { SourceType } from "@/models/api";
import type { DocumentRecord } from "@/models/document";
import type { ResultRecord } from "@/models/result";
import { filterByQuery } from "@/utils/text-search";

export const LIBRARY_FILTERS = ["all", "pdf", "word", "text", "scan"] as const;

export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

const FILTERS_BY_SOURCE_TYPE: Record<SourceType, LibraryFilter> = {
    pdf: "pdf",
    doc: "word",
    docx: "word",
    txt: "text",
    scan: "scan",
};

/** Returns the Documents of the type `filter` whose title contains every word of `query`. */
export function filterLibrary(documents: DocumentRecord[], filter: LibraryFilter, query: string): DocumentRecord[] {
    const documentsOfType = documents.filter(
        ({ sourceType }) => filter === "all" || FILTERS_BY_SOURCE_TYPE[sourceType] === filter,
    );
    return filterByQuery(documentsOfType, query, (document) => document.title);
}

/** Groups `results` by Document ID, keeping their order. */
export function groupResultsByDocument(results: ResultRecord[]): Map<string, ResultRecord[]> {
    const resultsByDocumentId = new Map<string, ResultRecord[]>();
    for (const result of results) {
        resultsByDocumentId.set(result.documentId, [...(resultsByDocumentId.get(result.documentId) ?? []), result]);
    }
    return resultsByDocumentId;
}

import type { GlossaryEntry, Result, ResultSection } from "@/models/api";

/** The phone's copy of a Result. */
export interface ResultRecord extends Result {
    /** The revisions that have a content file, in ascending order. */
    contentRevisions: number[];
}

export interface ResultContent {
    revision: number;
    sections: ResultSection[];
    glossary: GlossaryEntry[];
}

/** Tells whether the server is still working on `result`. */
export function isResultActive(result: Result): boolean {
    return result.status === "queued" || result.status === "running";
}

/** Returns the completed fraction of `result`, from 0 to 1. */
export function getResultProgress(result: Result): number {
    return result.totalCount === 0 ? 0 : result.completedCount / result.totalCount;
}

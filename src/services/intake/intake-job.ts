import { Mutex } from "async-mutex";

import { normalizeTitle } from "@/models/picked-file";
import { ExtractionError, type ExtractedDocument } from "@/services/extractor/extractor";
import type { Services } from "@/services/services";
import type { Store } from "@/storage/store";

export type IntakeProgress =
    | { stage: "loading" | "reading"; fraction: number; pageCount?: number }
    | { stage: "recognizing"; pageIndex: number; pageCount: number }
    | { stage: "saving" };

/** What importing a file and saving a scan have in common. */
export interface IntakeJob {
    services: Pick<Services, "extractor" | "filePicker" | "textRecognizer">;
    store: Store;
    maxSizeBytes: number;
    signal: AbortSignal;
    onProgress(progress: IntakeProgress): void;
}

/** The file is larger than the user's plan allows. */
export class PlanLimitError extends Error {
    constructor(
        readonly sizeBytes: number,
        readonly maxSizeBytes: number,
    ) {
        super(`sizeBytes=${sizeBytes} exceeds maxSizeBytes=${maxSizeBytes}`);
    }
}

const workDirectoryLock = new Mutex();

/** Runs `work` with exclusive use of a directory that is empty before and after, also after a killed run. */
export function runInWorkDirectory<Value>(store: Store, work: (directory: string) => Promise<Value>): Promise<Value> {
    const directory = `${store.directory}/intake`;
    return workDirectoryLock.runExclusive(async () => {
        await store.files.remove(directory);
        try {
            return await work(directory);
        } finally {
            await store.files.remove(directory);
        }
    });
}

/** Throws a PlanLimitError if `sizeBytes` exceeds the job's limit. */
export function assertWithinPlan({ maxSizeBytes }: IntakeJob, sizeBytes: number): void {
    if (sizeBytes > maxSizeBytes) {
        throw new PlanLimitError(sizeBytes, maxSizeBytes);
    }
}

/** Throws an ExtractionError with the code `cancelled` if the job's signal is aborted. */
export function assertNotCancelled({ signal }: IntakeJob): void {
    if (signal.aborted) {
        throw new ExtractionError("cancelled", "The job's signal was aborted");
    }
}

/** Returns a document without Sections if `error` reports a well-formed one with no text, and otherwise throws it. */
export function recoverTextlessDocument(error: unknown): ExtractedDocument {
    if (error instanceof ExtractionError && error.document) {
        return { ...error.document, detectedLanguage: null, sections: [], unreadablePages: [] };
    }
    throw error;
}

/** Returns the first heading on page 1 as a title, or null if there is none. */
export function getHeadingTitle({ sections }: ExtractedDocument): string | null {
    return normalizeTitle(sections.find(({ kind, page }) => kind === "heading" && page === 1)?.text);
}

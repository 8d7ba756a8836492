import { ExtractionError, toExtractionError } from "../../../extractor/errors";
import { type OpenPage, PageConnection } from "./page-connection";

export const IDLE_TIMEOUT_MS = 60_000;

interface RunOptions {
    signal?: AbortSignal;
    /** Whether `signal` also stops the operation after it has started, which unloads the page. */
    isInterruptible: boolean;
}

/** Runs operations on the extractor page one at a time, loading the page on demand and unloading it when idle. */
export class PageQueue {
    private connection?: PageConnection;
    private lastOperation: Promise<unknown> = Promise.resolve();
    private idleTimer?: ReturnType<typeof setTimeout>;

    constructor(private readonly openPage: OpenPage) {}

    /** Runs `operation` after all earlier ones; an abort rejects at once, whether it is queued or running. */
    run<Result>(operation: (connection: PageConnection) => Promise<Result>, options: RunOptions): Promise<Result> {
        const result = this.lastOperation.then(() => this.runNow(operation, options));
        this.lastOperation = Promise.allSettled([result]);
        return rejectOnAbort(result, options.signal);
    }

    /** Unloads the page and so frees its memory; the next operation loads it again. */
    unloadPage(): void {
        clearTimeout(this.idleTimer);
        this.connection?.close(createCancelledError());
    }

    private async runNow<Result>(
        operation: (connection: PageConnection) => Promise<Result>,
        { signal, isInterruptible }: RunOptions,
    ): Promise<Result> {
        if (signal?.aborted) {
            throw createCancelledError();
        }
        clearTimeout(this.idleTimer);
        if (!this.connection || this.connection.isClosed) {
            this.connection = new PageConnection(this.openPage);
        }
        try {
            return await rejectOnAbort(operation(this.connection), isInterruptible ? signal : undefined);
        } catch (cause) {
            const error = toExtractionError(cause, "internal_error");
            if (error.code === "cancelled" || error.code === "extractor_failed") {
                this.unloadPage();
            }
            throw error;
        } finally {
            if (!this.connection.isClosed) {
                this.idleTimer = setTimeout(() => this.unloadPage(), IDLE_TIMEOUT_MS);
            }
        }
    }
}

function createCancelledError(): ExtractionError {
    return new ExtractionError("cancelled", "The operation was cancelled");
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
    return new Promise((resolve, reject) => {
        const handleAbort = (): void => reject(createCancelledError());
        if (signal?.aborted) {
            handleAbort();
        }
        signal?.addEventListener("abort", handleAbort);
        promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", handleAbort));
    });
}

import type { Logger } from "pino";

const POLL_INTERVAL_MS = 1000;

export interface CancellationOptions {
    logger: Logger;
    /** The job's own signal, which aborts on shutdown. */
    signal: AbortSignal;
    /** Polled while the work runs, since another process can stop or delete the job's record. */
    isCancelled: () => Promise<boolean>;
}

/** Calls `work` with a signal that aborts on shutdown, on cancellation, and when `work` settles. */
export async function runWithCancellation<Output>(
    { logger, signal, isCancelled }: CancellationOptions,
    work: (signal: AbortSignal) => Promise<Output>,
): Promise<Output> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();

    async function pollCancellation(): Promise<void> {
        try {
            if (await isCancelled()) {
                abort();
            }
        } catch (error) {
            logger.warn({ err: error }, "Checking a job for cancellation failed");
        }
    }

    signal.throwIfAborted();
    signal.addEventListener("abort", abort);
    const timer = setInterval(() => void pollCancellation(), POLL_INTERVAL_MS);
    try {
        return await work(controller.signal);
    } finally {
        clearInterval(timer);
        signal.removeEventListener("abort", abort);
        abort();
    }
}

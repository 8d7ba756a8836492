import type { Runner } from "graphile-worker";
import pRetry from "p-retry";
import type { Logger } from "pino";

const MAX_RESTART_DELAY_MS = 5000;

/** Starts a worker pool, and starts a new one whenever it exits by itself, as it can during a database outage. */
export async function superviseRunner(
    logger: Logger,
    startRunner: () => Promise<Runner>,
): Promise<{ stop: () => Promise<void> }> {
    const shutdown = new AbortController();
    let runner = await startRunner();
    let restart = Promise.resolve();

    async function restartRunner(): Promise<void> {
        runner = await startRunner();
        restartOnExit();
    }

    function restartOnExit(): void {
        const handleExit = (): void => {
            if (shutdown.signal.aborted) {
                return;
            }
            logger.warn("A worker pool exited and is being restarted");
            restart = pRetry(restartRunner, {
                retries: Infinity,
                maxTimeout: MAX_RESTART_DELAY_MS,
                signal: shutdown.signal,
                onFailedAttempt: ({ error }) => logger.error({ err: error }, "Restarting a worker pool failed"),
            }).catch((error: unknown) => logger.warn({ err: error }, "Restarting a worker pool was abandoned"));
        };
        runner.promise.then(handleExit, handleExit);
    }

    restartOnExit();
    return {
        stop: async () => {
            shutdown.abort();
            await restart;
            await runner.stop().catch((error: unknown) => logger.warn({ err: error }, "Stopping a worker pool failed"));
        },
    };
}

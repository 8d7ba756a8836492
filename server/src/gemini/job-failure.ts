import type { Logger } from "pino";
import type { JobExecution } from "../plugins/queue.js";
import { AiError, type AiErrorCode } from "./ai-error.js";

/**
 * Logs a job's `error` and returns the code with which its Result or Message fails. Rethrows instead if the queue is
 * to run the job again: after a shutdown, or after an error other than an AiError while attempts are left.
 */
export function classifyJobError(
    error: unknown,
    { signal, isLastAttempt }: JobExecution,
    logger: Logger,
    logMessage: string,
): AiErrorCode {
    const isAiFailure = error instanceof AiError;
    if (signal.aborted || (!isAiFailure && !isLastAttempt)) {
        throw error;
    }
    const errorCode = isAiFailure ? error.code : "internal_error";
    logger[isAiFailure ? "warn" : "error"]({ err: error, errorCode }, logMessage);
    return errorCode;
}

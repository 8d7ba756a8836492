import { loadConfig } from "./config.js";
import { createContext, type AppContext } from "./context.js";
import { ConfigurationError } from "./errors.js";
import { assertDatabaseReachable } from "./plugins/database.js";
import { assertMigrated } from "./plugins/migrations.js";

/** Shorter than the 30 seconds after which most process supervisors send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point; a {@link ConfigurationError} prints one line and exits with status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
    try {
        await start();
    } catch (error) {
        console.error(error instanceof ConfigurationError ? error.message : error);
        process.exit(1);
    }
}

/** Creates the production dependencies from the environment, and checks that the database is ready. */
export async function createProductionContext(): Promise<AppContext> {
    const context = createContext(loadConfig(process.env));
    await assertDatabaseReachable(context.database);
    await assertMigrated(context.database);
    return context;
}

/**
 * Calls `stop` and closes the database on SIGINT, SIGTERM or an uncaught error, then exits. Later signals are ignored,
 * because a process under npm receives each one twice: from its process group and forwarded by npm.
 */
export function stopOnShutdown({ logger, database }: AppContext, stop: () => Promise<unknown>): void {
    let isStopping = false;

    function exitWithError(error: unknown): never {
        logger.error({ err: error }, "Shutdown failed");
        process.exit(1);
    }

    function shutDown(): void {
        if (isStopping) {
            return;
        }
        isStopping = true;
        logger.info("Shutting down");
        setTimeout(
            () => exitWithError(new Error(`Still running after ${SHUTDOWN_TIMEOUT_MS} ms`)),
            SHUTDOWN_TIMEOUT_MS,
        );
        stop()
            .then(() => database.close())
            .then(() => process.exit(), exitWithError);
    }

    process.on("SIGINT", shutDown);
    process.on("SIGTERM", shutDown);
    process.on("uncaughtException", (error) => {
        logger.error({ err: error }, "Uncaught error");
        process.exitCode = 1;
        shutDown();
    });
}

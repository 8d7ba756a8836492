import closeWithGrace from "close-with-grace";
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

/** Calls `stop` and closes the database on a termination signal or an uncaught error, then exits. */
export function stopOnShutdown({ logger, database }: AppContext, stop: () => Promise<unknown>): void {
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
        logger[err ? "error" : "info"]({ err, signal }, "Shutting down");
        await stop();
        await database.close();
    });
}

import { Sequelize } from "sequelize";
import type { DatabaseConfig } from "../config.js";
import { ConfigurationError } from "../errors.js";
import { modules } from "../modules/index.js";

export const CONNECTION_TIMEOUT_MS = 5000;
const POOL_ACQUIRE_TIMEOUT_MS = 20_000;
/** Releases the row locks of a process that lost its network connection inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Creates the connection pool and binds every model to it. */
export function createDatabase(config: DatabaseConfig): Sequelize {
    const database = new Sequelize(config.url, {
        logging: false,
        define: { underscored: true, timestamps: false },
        // Reads outside a transaction get half of the connections, to the same server, so that no poll waits for a
        // connection behind a burst of uploads.
        replication: { read: [{}], write: {} },
        pool: { max: Math.ceil(config.poolSize / 2), acquire: POOL_ACQUIRE_TIMEOUT_MS },
        dialectOptions: {
            keepAlive: true,
            connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
            idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        },
    });
    for (const { initModels } of modules) {
        initModels?.(database);
    }
    return database;
}

/** Throws a one-line {@link ConfigurationError} if the database refuses a connection. */
export async function assertDatabaseReachable(database: Sequelize): Promise<void> {
    try {
        await database.authenticate();
    } catch (error) {
        const { host, port } = database.config;
        const reason = (error as Error).message || "connection refused";
        throw new ConfigurationError(
            `Cannot connect to PostgreSQL at ${host}:${port} (${reason}): start it, or set DATABASE_URL.`,
            { cause: error },
        );
    }
}

import pLimit, { type LimitFunction } from "p-limit";
import { Sequelize, type Options } from "sequelize";
import type { DatabaseConfig } from "../config.js";
import { ConfigurationError } from "../errors.js";
import { modules } from "../modules/index.js";

export const CONNECTION_TIMEOUT_MS = 5000;
const POOL_ACQUIRE_TIMEOUT_MS = 20_000;
/** Releases the row locks of a process that lost its network connection inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/**
 * Queues transactions beyond a limit. A burst of writes would otherwise take every connection and most of the event
 * loop, and each poll would wait behind it.
 */
class TransactionLimitedSequelize extends Sequelize {
    private readonly limit: LimitFunction;

    constructor(config: DatabaseConfig, options: Options) {
        super(config.url, options);
        this.limit = pLimit(config.transactionConcurrency);
    }

    // The assertion restores the overloads, of which Parameters<> sees only the last.
    override transaction = ((...parameters: Parameters<Sequelize["transaction"]>) =>
        this.limit(() => super.transaction(...parameters))) as Sequelize["transaction"];
}

/** Creates the connection pool and binds every model to it. */
export function createDatabase(config: DatabaseConfig): Sequelize {
    const database = new TransactionLimitedSequelize(config, {
        logging: false,
        define: { underscored: true, timestamps: false },
        pool: { max: config.poolSize, acquire: POOL_ACQUIRE_TIMEOUT_MS },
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

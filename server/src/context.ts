import type { FileStorage } from "@flystorage/file-storage";
import type { DestinationStream, Logger } from "pino";
import type { Sequelize } from "sequelize";
import type { Config } from "./config.js";
import { createLogger } from "./logger.js";
import { rejectEveryReceipt, type ReceiptVerifier } from "./modules/billing/receipt-verifier.js";
import { createDatabase } from "./plugins/database.js";
import { createMailer, type Mailer } from "./plugins/mail.js";
import { createStorage } from "./plugins/storage.js";

/** The dependencies of routes, services and jobs. */
export interface AppContext {
    config: Config;
    logger: Logger;
    database: Sequelize;
    storage: FileStorage;
    mailer: Mailer;
    receiptVerifier: ReceiptVerifier;
}

export interface ContextOptions {
    receiptVerifier?: ReceiptVerifier;
    logDestination?: DestinationStream;
}

/** Creates the dependencies from `config`; none of them connects before its first use. */
export function createContext(config: Config, options: ContextOptions = {}): AppContext {
    return {
        config,
        logger: createLogger(config.logLevel, options.logDestination),
        database: createDatabase(config.database),
        storage: createStorage(config.storage),
        mailer: createMailer(config.mail),
        receiptVerifier: options.receiptVerifier ?? rejectEveryReceipt,
    };
}

import path from "node:path";
import { pathToFileURL } from "node:url";
import { runMigrations as migrateQueueSchema } from "graphile-worker";
import type { QueryInterface, Sequelize, Transaction } from "sequelize";
import { SequelizeStorage, Umzug } from "umzug";
import type { DatabaseConfig } from "../config.js";
import { ConfigurationError } from "../errors.js";

/** A forward-only schema change, applied in one transaction. */
export type Migration = (parameters: { queryInterface: QueryInterface; transaction: Transaction }) => Promise<unknown>;

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

async function applyMigration(database: Sequelize, filePath: string): Promise<void> {
    const { up } = (await import(pathToFileURL(filePath).href)) as { up: Migration };
    await database.transaction((transaction) => up({ queryInterface: database.getQueryInterface(), transaction }));
}

function createMigrator(database: Sequelize): Umzug {
    return new Umzug({
        migrations: {
            glob: ["*.{ts,js}", { cwd: MIGRATIONS_DIRECTORY }],
            // The name omits the extension, so that the source and the build record the same migration.
            resolve: ({ name }) => ({
                name: path.parse(name).name,
                up: () => applyMigration(database, path.join(MIGRATIONS_DIRECTORY, name)),
            }),
        },
        storage: new SequelizeStorage({ sequelize: database, tableName: "migrations" }),
        logger: undefined,
    });
}

/** Brings the job queue's schema and the application's up to date, and returns the names of the applied migrations. */
export async function runMigrations(database: Sequelize, config: DatabaseConfig): Promise<string[]> {
    await migrateQueueSchema({ connectionString: config.url });
    const migrations = await createMigrator(database).up();
    return migrations.map(({ name }) => name);
}

/** Throws a one-line {@link ConfigurationError} if a migration has not been applied. */
export async function assertMigrated(database: Sequelize): Promise<void> {
    const [migration] = await createMigrator(database).pending();
    if (migration) {
        throw new ConfigurationError(`Migration ${migration.name} is pending: run "npm run migrate".`);
    }
}

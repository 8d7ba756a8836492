import pg from "pg";
import { QueryTypes, Sequelize } from "sequelize";
import { assertDatabaseReachable } from "../src/plugins/database.js";

/** Returns `url` with another database name. */
export function replaceDatabaseName(url: string, name: string): string {
    return Object.assign(new URL(url), { pathname: name }).href;
}

/** Returns the database name in a connection URL. */
export function getDatabaseName(url: string): string {
    return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Runs `action` on the maintenance database of the PostgreSQL server that `url` points at. */
async function withMaintenanceDatabase<Result>(
    url: string,
    action: (database: Sequelize) => Promise<Result>,
): Promise<Result> {
    const database = new Sequelize(replaceDatabaseName(url, "postgres"), { logging: false });
    try {
        await assertDatabaseReachable(database);
        return await action(database);
    } finally {
        await database.close();
    }
}

/** Creates the database that `url` names, unless it exists. */
export async function createDatabaseIfMissing(url: string): Promise<void> {
    const name = getDatabaseName(url);
    await withMaintenanceDatabase(url, async (database) => {
        const rows = await database.query("SELECT datname FROM pg_database WHERE datname = $name", {
            type: QueryTypes.SELECT,
            bind: { name },
        });
        if (rows.length === 0) {
            await database.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
        }
    });
}

/** Drops the database that `url` names, closing its connections. */
export async function dropDatabase(url: string): Promise<void> {
    await withMaintenanceDatabase(url, (database) =>
        database.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(url))} WITH (FORCE)`),
    );
}

import { QueryTypes } from "sequelize";
import { getUserDirectory } from "../../src/modules/documents/file-cleanup.js";
import { listScheduledTasks } from "../../src/plugins/workers.js";
import type { TestServer } from "./test-server.js";

const BOOKKEEPING_TABLES = ["migrations", "worker_heartbeats"];

/** Runs a registered scheduled task now. */
export async function runScheduledTask({ context }: TestServer, name: string): Promise<void> {
    const task = listScheduledTasks().find((candidate) => candidate.name === name);
    if (!task) {
        throw new Error(`No scheduled task is named ${name}.`);
    }
    await task.run(context);
}

/** Returns the paths of a user's stored files. */
export async function listStoredFiles({ context }: TestServer, user: { id: string }): Promise<string[]> {
    const directory = getUserDirectory(user.id);
    if (!(await context.storage.directoryExists(directory))) {
        return [];
    }
    const entries = await context.storage.list(directory).toArray();
    return entries.map(({ path }) => path);
}

/** Returns the rows, as text, of every application table that has any. */
export async function dumpTables({ context }: TestServer): Promise<Record<string, string[]>> {
    const dump: Record<string, string[]> = {};
    const tableNames = await context.database.getQueryInterface().showAllTables();
    for (const tableName of tableNames.filter((name) => !BOOKKEEPING_TABLES.includes(name))) {
        const rows = await context.database.query<{ text: string }>(`SELECT t::text AS text FROM "${tableName}" AS t`, {
            type: QueryTypes.SELECT,
        });
        if (rows.length > 0) {
            dump[tableName] = rows.map(({ text }) => text);
        }
    }
    return dump;
}

/** Returns the task names of the user's waiting and running jobs. */
export async function listUserJobs({ context }: TestServer, user: { id: string }): Promise<string[]> {
    const jobs = await context.database.query<{ name: string }>(
        "SELECT task_identifier AS name FROM graphile_worker.jobs WHERE starts_with(key, $userId)",
        { type: QueryTypes.SELECT, bind: { userId: user.id } },
    );
    return jobs.map(({ name }) => name);
}

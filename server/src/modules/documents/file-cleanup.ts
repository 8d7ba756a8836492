import { subHours } from "date-fns/subHours";
import type { Transaction } from "sequelize";
import { z } from "zod";
import type { AppContext } from "../../context.js";
import { defineJob, enqueueJob, handleJob, type JobHandler } from "../../plugins/queue.js";
import { idSchema } from "../../schemas.js";
import { Document } from "./model.js";

const ROOT_DIRECTORY = "documents";
/** A younger file may belong to an upload that has not committed yet. */
const MIN_ORPHAN_AGE_HOURS = 1;

const deleteFileJob = defineJob({
    name: "delete_file",
    pool: "maintenance",
    payloadSchema: z.object({ path: z.string() }),
});

const deleteUserFilesJob = defineJob({
    name: "delete_user_files",
    pool: "maintenance",
    payloadSchema: z.object({ userId: idSchema }),
});

/** Returns the storage directory that holds all of a user's files. */
export function getUserDirectory(userId: string): string {
    return `${ROOT_DIRECTORY}/${userId}`;
}

/** Deletes a stored file once the transaction has committed. */
export function enqueueFileDeletion(context: AppContext, path: string, transaction: Transaction): Promise<void> {
    return enqueueJob(context, deleteFileJob, { path }, { transaction });
}

/** Deletes all of a user's stored files once the transaction has committed. */
export function enqueueUserFileDeletion(context: AppContext, userId: string, transaction: Transaction): Promise<void> {
    return enqueueJob(context, deleteUserFilesJob, { userId }, { transaction });
}

/** Creates the handlers of the two deletion jobs. */
export function createFileDeletionHandlers({ storage }: AppContext): JobHandler[] {
    return [
        handleJob(deleteFileJob, ({ path }) => storage.deleteFile(path)),
        handleJob(deleteUserFilesJob, ({ userId }) => storage.deleteDirectory(getUserDirectory(userId))),
    ];
}

async function deleteOrphansInDirectory({ storage }: AppContext, directory: string): Promise<void> {
    const entries = await storage.list(directory, { deep: false }).toArray();
    const paths = entries.filter(({ isFile }) => isFile).map(({ path }) => path);
    const documents = await Document.findAll({ where: { storagePath: paths }, attributes: ["storagePath"], raw: true });
    const referencedPaths = new Set(documents.map(({ storagePath }) => storagePath));
    const cutoffTime = subHours(new Date(), MIN_ORPHAN_AGE_HOURS).getTime();
    for (const path of paths) {
        if (!referencedPaths.has(path) && (await storage.lastModified(path)) < cutoffTime) {
            await storage.deleteFile(path);
        }
    }
}

/** Deletes the files that no Document refers to, which a crash or a storage outage leaves behind. */
export async function deleteOrphanedFiles(context: AppContext): Promise<void> {
    if (!(await context.storage.directoryExists(ROOT_DIRECTORY))) {
        return;
    }
    for await (const entry of context.storage.list(ROOT_DIRECTORY, { deep: false })) {
        if (entry.isDirectory) {
            await deleteOrphansInDirectory(context, entry.path);
        }
    }
}

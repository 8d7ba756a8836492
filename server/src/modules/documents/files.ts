import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { User } from "../account/model.js";
import { lockUser } from "../account/service.js";
import { enqueueFileDeletion, getUserDirectory } from "./file-cleanup.js";
import { assertFileSize } from "./limits.js";
import { getOwnedDocument } from "./ownership.js";

function throwStorageUnavailable(cause: unknown): never {
    throw new ApiError("service_unavailable", "File storage is unavailable. Retry the request.", { cause });
}

async function attachFile(context: AppContext, userId: string, documentId: string, storagePath: string): Promise<void> {
    await context.database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        const document = await getOwnedDocument(userId, documentId, transaction);
        if (document.storagePath) {
            await enqueueFileDeletion(context, document.storagePath, transaction);
        }
        await document.update({ storagePath }, { transaction });
    });
}

/** Stores a Document's original under a new path, so that an interrupted upload never replaces a complete file. */
export async function saveFile(context: AppContext, user: User, documentId: string, content: Buffer): Promise<void> {
    assertFileSize(user, content.length);
    const storagePath = `${getUserDirectory(user.id)}/${randomUUID()}`;
    await context.storage
        .write(storagePath, content, { mimeType: "application/octet-stream" })
        .catch(throwStorageUnavailable);
    try {
        await attachFile(context, user.id, documentId, storagePath);
    } catch (error) {
        // After any other error the transaction may have committed, so the file is left to the orphan clean-up.
        if (error instanceof ApiError) {
            await context.storage.deleteFile(storagePath).catch(throwStorageUnavailable);
        }
        throw error;
    }
}

/** Returns a Document's original. */
export async function readFile({ storage }: AppContext, userId: string, documentId: string): Promise<Buffer> {
    const { storagePath } = await getOwnedDocument(userId, documentId);
    if (!storagePath) {
        throw new ApiError("not_found", `The file of Document ${documentId} has not been uploaded.`);
    }
    return storage.readToBuffer(storagePath).catch(throwStorageUnavailable);
}

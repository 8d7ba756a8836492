import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { lockUser } from "../account/service.js";
import { enqueueFileDeletion } from "./file-cleanup.js";
import { assertFileSize, assertPageCount } from "./limits.js";
import { Document } from "./model.js";
import { getOwnedDocument } from "./ownership.js";
import type { CreateDocumentRequest, DocumentList, DocumentResponse, UpdateDocumentRequest } from "./schemas.js";
import { assertNotDeleted, createTombstone, isDeleted, listDeletedIds } from "./tombstones.js";

function serializeDocument(document: Document): DocumentResponse {
    return {
        id: document.id,
        title: document.title,
        sourceType: document.sourceType,
        fileSizeBytes: document.fileSizeBytes,
        pageCount: document.pageCount,
        detectedLanguage: document.detectedLanguage,
        unreadablePages: document.unreadablePages,
        countedInQuota: document.countedInQuota,
        hasFile: document.storagePath !== null,
        hasSections: document.sectionsHash !== null,
        createdAt: document.createdAt.toISOString(),
        updatedAt: document.updatedAt.toISOString(),
    };
}

/** Creates a Document under the client's ID; repeating the request returns the stored Document unchanged. */
export function createDocument(
    { database }: AppContext,
    userId: string,
    request: CreateDocumentRequest,
): Promise<DocumentResponse> {
    return database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        await assertNotDeleted({ userId, kind: "document", id: request.id }, transaction);
        const existingDocument = await Document.findByPk(request.id, { transaction });
        if (existingDocument?.userId === userId) {
            return serializeDocument(existingDocument);
        }
        if (existingDocument) {
            throw new ApiError("not_found", `Document ${request.id} does not exist.`);
        }
        assertFileSize(user, request.fileSizeBytes);
        assertPageCount(request);
        const values = { ...request, userId, createdAt: new Date(request.createdAt) };
        return serializeDocument(await Document.create(values, { transaction }));
    });
}

/** Returns the user's Documents, newest first, and the IDs of those that they deleted. */
export async function listDocuments(userId: string): Promise<DocumentList> {
    const documents = await Document.findAll({ where: { userId }, order: [["createdAt", "DESC"], "id"], raw: true });
    return { documents: documents.map(serializeDocument), deletedIds: await listDeletedIds(userId, "document") };
}

/** Changes a Document's title or detected language. */
export async function updateDocument(
    userId: string,
    id: string,
    changes: UpdateDocumentRequest,
): Promise<DocumentResponse> {
    const document = await getOwnedDocument(userId, id);
    return serializeDocument(await document.update(changes));
}

/** Deletes a Document, everything derived from it and its file, and leaves a tombstone; it can be repeated. */
export async function deleteDocument(context: AppContext, userId: string, id: string): Promise<void> {
    await context.database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        if (await isDeleted({ userId, kind: "document", id }, transaction)) {
            return;
        }
        const document = await getOwnedDocument(userId, id, transaction);
        await document.destroy({ transaction });
        await createTombstone({ userId, kind: "document", id }, transaction);
        if (document.storagePath) {
            await enqueueFileDeletion(context, document.storagePath, transaction);
        }
    });
}

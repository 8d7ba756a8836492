import { withId } from "@/api/client";
import { needsUpload, type DocumentRecord } from "@/models/document";
import { ApiError, isPermanentRefusal } from "@/models/errors";
import { getOriginalPath, getSectionsPath, readSections, removeDocuments } from "@/storage/document-storage";
import { attemptEach } from "@/sync/attempt-each";
import type { Connection } from "@/sync/connection";

async function createOnServer({ api, store }: Connection, document: DocumentRecord): Promise<void> {
    const { id, title, sourceType, fileSizeBytes, pageCount, detectedLanguage, unreadablePages, createdAt } = document;
    await api.POST("/documents", {
        body: { id, title, sourceType, fileSizeBytes, pageCount, detectedLanguage, unreadablePages, createdAt },
    });
    await store.documents.update(id, () => ({ isOnServer: true }));
}

/** Makes sure that the server has the Document and its Sections, which is all that an AI action needs. */
export function uploadDocumentText(connection: Connection, documentId: string): Promise<void> {
    const { api, store } = connection;
    return connection.runExclusive(`document:${documentId}`, async () => {
        const document = store.documents.get(documentId);
        if (!document) {
            return;
        }
        if (!document.isOnServer) {
            await createOnServer(connection, document);
        }
        // A Document that another phone is still uploading has no Sections here.
        if (!document.hasSections && (await store.files.exists(getSectionsPath(store, documentId)))) {
            const sections = await readSections(store, documentId);
            await api.PUT("/documents/{id}/sections", { ...withId(documentId), body: { sections } });
            await store.documents.update(documentId, () => ({ hasSections: true, uploadErrorCode: null }));
        }
    });
}

async function uploadChanges({ api, store }: Connection, documentId: string): Promise<void> {
    const sentChanges = store.documents.get(documentId)?.pendingChanges;
    if (!sentChanges) {
        return;
    }
    await api.PATCH("/documents/{id}", { ...withId(documentId), body: sentChanges });
    await store.documents.update(documentId, ({ pendingChanges }) => ({
        pendingChanges: pendingChanges === sentChanges ? null : pendingChanges,
    }));
}

async function uploadOriginal(connection: Connection, documentId: string): Promise<void> {
    const { store } = connection;
    const path = getOriginalPath(store, documentId);
    if (store.documents.get(documentId)?.hasFile === false && (await store.files.exists(path))) {
        await connection.uploadFile(path, `/documents/${documentId}/file`);
        await store.documents.update(documentId, () => ({ hasFile: true }));
    }
}

async function pushDocument(connection: Connection, document: DocumentRecord): Promise<void> {
    if (document.uploadErrorCode === null) {
        await uploadDocumentText(connection, document.id);
        await uploadChanges(connection, document.id);
        await uploadOriginal(connection, document.id);
    } else if (document.isOnServer) {
        await uploadChanges(connection, document.id);
    }
}

/** Uploads whatever the server lacks. A permanent refusal is recorded on its Document and does not stop the rest. */
export async function pushDocuments(connection: Connection): Promise<void> {
    const { store } = connection;
    await attemptEach(store.documents.getAll().filter(needsUpload), async (document) => {
        try {
            await pushDocument(connection, document);
        } catch (error) {
            if (error instanceof ApiError && error.code === "gone") {
                await removeDocuments(store, [document.id]);
            } else if (isPermanentRefusal(error)) {
                await store.documents.update(document.id, () => ({ uploadErrorCode: error.code }));
            } else {
                throw error;
            }
        }
    });
}

import { getData, withId } from "@/api/client";
import type { ServerDocument } from "@/models/api";
import type { DocumentRecord } from "@/models/document";
import { getOriginalPath, getSectionsPath, removeDocuments } from "@/storage/document-storage";
import { canWriteDocumentFiles } from "@/storage/store";
import type { Connection } from "@/sync/connection";

// The flags only ever turn true, so a list that was read before an upload finished cannot undo it.
function mergeDocument({ updatedAt, ...remote }: ServerDocument, local: DocumentRecord | undefined): DocumentRecord {
    return {
        ...remote,
        ...local?.pendingChanges,
        status: "ready",
        isOnServer: true,
        hasFile: remote.hasFile || local?.hasFile === true,
        hasSections: remote.hasSections || local?.hasSections === true,
        countedInQuota: remote.countedInQuota || local?.countedInQuota === true,
        pendingChanges: local?.pendingChanges ?? null,
        uploadErrorCode: local?.uploadErrorCode ?? null,
    };
}

/** Brings the Library up to date. A Document is dropped only on its tombstone, never because the list lacks it. */
export async function pullDocuments({ api, store }: Connection): Promise<void> {
    const { documents, deletedIds } = await getData(api.GET("/documents"));
    await removeDocuments(store, deletedIds);
    await store.documents.putAll(() =>
        documents
            .filter(({ id, hasSections }) => (hasSections || store.documents.get(id)) && !store.deletions.get(id))
            .map((document) => mergeDocument(document, store.documents.get(document.id))),
    );
}

/** Downloads the Sections of `documentId` unless the phone has them. */
export function downloadSections(connection: Connection, documentId: string): Promise<void> {
    const { api, store } = connection;
    const path = getSectionsPath(store, documentId);
    return connection.runExclusive(path, async () => {
        if (await store.files.exists(path)) {
            return;
        }
        const { sections } = await getData(api.GET("/documents/{id}/sections", withId(documentId)));
        if (canWriteDocumentFiles(store, documentId)) {
            await store.files.writeText(path, JSON.stringify(sections));
        }
    });
}

/** Returns the path of the original of `documentId`, after downloading it if the phone lacks it. */
export function downloadOriginal(connection: Connection, documentId: string): Promise<string> {
    const { api, store } = connection;
    const path = getOriginalPath(store, documentId);
    return connection.runExclusive(path, async () => {
        if (await store.files.exists(path)) {
            return path;
        }
        const body = await getData(api.GET("/documents/{id}/file", { ...withId(documentId), parseAs: "arrayBuffer" }));
        if (canWriteDocumentFiles(store, documentId)) {
            await store.files.writeBytes(path, new Uint8Array(body));
        }
        return path;
    });
}

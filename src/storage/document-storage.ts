import { randomUUID } from "expo-crypto";

import type { Section } from "@/models/api";
import type { DocumentChanges, DocumentRecord } from "@/models/document";
import { removeChannelMembers } from "@/storage/channel-storage";
import { removeThreads } from "@/storage/message-storage";
import { removeResults } from "@/storage/result-storage";
import { getDocumentDirectory, type Store } from "@/storage/store";

export interface NewDocument extends Pick<
    DocumentRecord,
    "title" | "sourceType" | "fileSizeBytes" | "pageCount" | "detectedLanguage" | "unreadablePages"
> {
    /** No Sections makes a failed Document. */
    sections: Omit<Section, "id" | "order">[];
    /** The path of the original in the file store; the file is moved from there. */
    originalPath: string;
}

/** Returns the path of the original file of `documentId`. */
export function getOriginalPath(store: Store, documentId: string): string {
    return `${getDocumentDirectory(store, documentId)}/original`;
}

/** Returns the path of the JSON array of the Sections of `documentId`. */
export function getSectionsPath(store: Store, documentId: string): string {
    return `${getDocumentDirectory(store, documentId)}/sections.json`;
}

/** Reads the Sections of `documentId` from the phone. */
export async function readSections(store: Store, documentId: string): Promise<Section[]> {
    return JSON.parse(await store.files.readText(getSectionsPath(store, documentId))) as Section[];
}

/** Saves a Document's files, then its record. On failure the original stays at `originalPath`. */
export async function addDocument(
    store: Store,
    { sections, originalPath, ...fields }: NewDocument,
): Promise<DocumentRecord> {
    const document: DocumentRecord = {
        ...fields,
        id: randomUUID(),
        status: sections.length > 0 ? "ready" : "failed",
        createdAt: new Date().toISOString(),
        countedInQuota: false,
        isOnServer: false,
        hasFile: false,
        hasSections: false,
        pendingChanges: null,
        uploadErrorCode: null,
    };
    const identifiedSections: Section[] = sections.map((section, order) => ({ ...section, id: randomUUID(), order }));
    const storedOriginalPath = getOriginalPath(store, document.id);
    try {
        await store.files.writeText(getSectionsPath(store, document.id), JSON.stringify(identifiedSections));
        await store.files.move(originalPath, storedOriginalPath);
        await store.documents.put(document);
        if (!store.documents.get(document.id)) {
            throw new Error(`Store was closed while saving: documentId=${document.id}`);
        }
    } catch (error) {
        if (await store.files.exists(storedOriginalPath)) {
            await store.files.move(storedOriginalPath, originalPath);
        }
        await store.files.remove(getDocumentDirectory(store, document.id));
        throw error;
    }
    return document;
}

/** Applies `changes` on the phone and queues them for the server. */
export function editDocument(store: Store, documentId: string, changes: DocumentChanges): Promise<void> {
    return store.documents.update(documentId, ({ pendingChanges }) => ({
        ...changes,
        pendingChanges: { ...pendingChanges, ...changes },
    }));
}

/** Removes Documents from the phone, with their files, Results, chat history and Channel memberships. */
export async function removeDocuments(store: Store, documentIds: string[]): Promise<void> {
    const storedIds = documentIds.filter((id) => store.documents.get(id));
    if (storedIds.length === 0) {
        return;
    }
    await store.documents.remove(storedIds);
    const results = store.results.getAll().filter((result) => storedIds.includes(result.documentId));
    await removeResults(store, results);
    await removeThreads(store, storedIds);
    await removeChannelMembers(store, storedIds);
    await store.readingPositions.remove(storedIds);
    await Promise.all(storedIds.map((id) => store.files.remove(getDocumentDirectory(store, id))));
}

/** Removes a Document from the phone and queues its deletion for the server. */
export async function deleteDocument(store: Store, documentId: string): Promise<void> {
    // The files go first, so that deleting frees space even when the disk is too full to record the deletion.
    await store.files.remove(getDocumentDirectory(store, documentId));
    await store.deletions.put({ id: documentId, kind: "document" });
    await removeDocuments(store, [documentId]);
}

/** Moves the Documents of `guestStore` into `store`. Repeating it completes an interrupted move. */
export async function adoptDocuments(store: Store, guestStore: Store): Promise<void> {
    for (const document of guestStore.documents.getAll()) {
        // The record goes first: writing it can fail on a full disk, and moving a directory cannot.
        await store.documents.put(document);
        await store.readingPositions.putAll(() =>
            guestStore.readingPositions.getAll().filter(({ id }) => id === document.id),
        );
        const guestDirectory = getDocumentDirectory(guestStore, document.id);
        if (await store.files.exists(guestDirectory)) {
            await store.files.move(guestDirectory, getDocumentDirectory(store, document.id));
        }
        await guestStore.documents.remove([document.id]);
        await guestStore.readingPositions.remove([document.id]);
    }
}

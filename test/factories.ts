import { randomUUID } from "node:crypto";

import { addDocument } from "@/storage/document-storage";
import { saveResultChanges } from "@/storage/result-storage";
import { openStore } from "@/storage/store";
import { createConnection } from "@/sync/connection";

import { createMemoryFileStore } from "./memory-file-store";
import { API_URL } from "./stub-server";

export function createAccount(overrides = {}) {
    return {
        id: randomUUID(),
        email: "reader@example.com",
        plan: "free",
        planExpiresAt: null,
        defaultLanguage: null,
        quota: { used: 0, limit: 2, resetsAt: "2027-02-04T12:00:00.000Z" },
        maxFileSizeBytes: 5 * 1024 * 1024,
        canExport: false,
        ...overrides,
    };
}

export function createServerDocument(overrides = {}) {
    return {
        id: randomUUID(),
        title: "Lease",
        sourceType: "pdf",
        fileSizeBytes: 8,
        pageCount: 1,
        detectedLanguage: "en",
        unreadablePages: [],
        countedInQuota: false,
        hasFile: true,
        hasSections: true,
        createdAt: "2027-01-04T12:00:00.000Z",
        updatedAt: "2027-01-04T12:00:00.000Z",
        ...overrides,
    };
}

export function createResult(overrides = {}) {
    return {
        id: randomUUID(),
        documentId: randomUUID(),
        kind: "translation",
        sourceLanguage: "en",
        targetLanguage: "de",
        summaryLength: null,
        keepTermsConsistent: true,
        status: "done",
        errorCode: null,
        completedCount: 1,
        totalCount: 1,
        revision: 1,
        createdAt: "2027-01-04T12:00:00.000Z",
        ...overrides,
    };
}

export function createResultSection(overrides = {}) {
    return {
        order: 0,
        kind: "paragraph",
        text: "Die Miete ist monatlich fällig.",
        page: 1,
        sourceSectionIds: [],
        warnings: [],
        revision: 1,
        ...overrides,
    };
}

/** Adds a Document to `store` as the Add flow would; the server does not have it. */
export async function addTestDocument(store, overrides = {}) {
    await store.files.writeText("picked-file", "original");
    return addDocument(store, {
        title: "Lease",
        sourceType: "pdf",
        fileSizeBytes: 8,
        pageCount: 1,
        detectedLanguage: "en",
        unreadablePages: [],
        sections: [{ kind: "paragraph", text: "The rent is due monthly.", page: 1 }],
        originalPath: "picked-file",
        ...overrides,
    });
}

/** Adds a Document to `store` that the server has in full. */
export async function addUploadedDocument(store, overrides = {}) {
    const { id } = await addTestDocument(store, overrides);
    await store.documents.update(id, () => ({ isOnServer: true, hasSections: true, hasFile: true }));
    return store.documents.get(id);
}

export async function addTestResult(store, { sections = [createResultSection()], glossary = null, ...overrides }) {
    const result = createResult(overrides);
    await saveResultChanges(store, { result, sections, glossary });
    return result;
}

export async function createTestConnection() {
    const store = await openStore(randomUUID(), createMemoryFileStore());
    return createConnection({ store, apiUrl: API_URL, token: "token" });
}

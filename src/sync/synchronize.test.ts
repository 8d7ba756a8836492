import { NetworkError } from "@/models/errors";
import { deleteDocument, editDocument, readSections } from "@/storage/document-storage";
import { downloadLibrary, synchronize } from "@/sync/synchronize";

import {
    addTestDocument,
    addTestResult,
    addUploadedDocument,
    createAccount,
    createServerDocument,
    createTestConnection,
} from "../../test/factories";
import { createErrorResponse, stubServer } from "../../test/stub-server";

async function connect(handlers = {}) {
    const connection = await createTestConnection();
    const server = stubServer({
        "GET /me": () => createAccount({ id: connection.store.ownerId }),
        "GET /documents": () => ({ documents: [], deletedIds: [] }),
        "GET /channels": () => ({ channels: [], deletedIds: [] }),
        "GET /results": () => ({ results: [] }),
        "GET /threads": () => ({ threads: [] }),
        "POST /documents": ({ body }) => createServerDocument(body),
        "PATCH /documents/:id": ({ id, body }) => createServerDocument({ id, ...body }),
        "PUT /documents/:id/sections": () => undefined,
        "PUT /documents/:id/file": () => undefined,
        "DELETE /documents/:id": () => undefined,
        ...handlers,
    });
    return { connection, store: connection.store, server };
}

describe("uploads", () => {
    it("sends a new Document's record, Sections and file", async () => {
        const { connection, store, server } = await connect();
        await addTestDocument(store);

        await synchronize(connection);

        const writes = server.requests.map(({ route }) => route).filter((route) => !route.startsWith("GET"));
        expect(writes).toEqual(["POST /documents", "PUT /documents/:id/sections", "PUT /documents/:id/file"]);
    });

    it("resumes an interrupted upload at the step that failed", async () => {
        const { connection, store, server } = await connect({ "PUT /documents/:id/file": undefined });
        const { id } = await addTestDocument(store);
        await expect(synchronize(connection)).rejects.toThrow(NetworkError);
        server.handlers["PUT /documents/:id/file"] = () => undefined;

        await synchronize(connection);

        expect(store.documents.get(id).hasFile).toBe(true);
        expect(server.getRequests("PUT /documents/:id/sections")).toHaveLength(1);
    });

    it("records a permanent refusal and does not repeat the upload", async () => {
        const { connection, store, server } = await connect({
            "POST /documents": () => createErrorResponse(413, "file_too_large"),
        });
        const { id } = await addTestDocument(store);

        await synchronize(connection);
        await synchronize(connection);

        expect(store.documents.get(id).uploadErrorCode).toBe("file_too_large");
        expect(server.getRequests("POST /documents")).toHaveLength(1);
    });

    it("uploads later Documents although an earlier one keeps failing", async () => {
        const { connection, store, server } = await connect();
        const failingDocument = await addTestDocument(store);
        const { id } = await addTestDocument(store);
        server.handlers["PUT /documents/:id/sections"] = (request) =>
            request.id === failingDocument.id ? createErrorResponse(503, "service_unavailable") : undefined;

        await expect(synchronize(connection)).rejects.toMatchObject({ status: 503 });

        expect(store.documents.get(id).hasFile).toBe(true);
    });

    it("does not upload a Document without text", async () => {
        const { connection, store, server } = await connect();
        await addTestDocument(store, { sections: [] });

        await synchronize(connection);

        expect(server.getRequests("POST /documents")).toEqual([]);
    });

    it("keeps a rename that is made while an earlier one is in flight", async () => {
        const { connection, store, server } = await connect();
        const { id } = await addUploadedDocument(store);
        await editDocument(store, id, { title: "First" });
        server.handlers["PATCH /documents/:id"] = () => editDocument(store, id, { title: "Second" });
        server.handlers["GET /documents"] = () => ({
            documents: [createServerDocument({ id, title: "First" })],
            deletedIds: [],
        });

        await synchronize(connection);

        expect(store.documents.get(id)).toMatchObject({ title: "Second", pendingChanges: { title: "Second" } });
    });
});

describe("deletions", () => {
    it("keeps a Document that the server's list lacks", async () => {
        const { connection, store } = await connect();
        const { id } = await addUploadedDocument(store);

        await synchronize(connection);

        expect(store.documents.get(id)).toBeDefined();
    });

    it("drops a Document on its tombstone", async () => {
        const { connection, store, server } = await connect();
        const { id } = await addUploadedDocument(store);
        server.handlers["GET /documents"] = () => ({ documents: [], deletedIds: [id] });

        await synchronize(connection);

        expect(store.documents.getAll()).toEqual([]);
    });

    it("does not restore a Document whose deletion has not reached the server", async () => {
        const { connection, store, server } = await connect({ "DELETE /documents/:id": undefined });
        const { id } = await addUploadedDocument(store);
        server.handlers["GET /documents"] = () => ({ documents: [createServerDocument({ id })], deletedIds: [] });
        await deleteDocument(store, id);

        await expect(synchronize(connection)).rejects.toThrow(NetworkError);

        expect(store.documents.getAll()).toEqual([]);
    });

    it("drops a Result that another phone deleted", async () => {
        const { connection, store } = await connect();
        await addTestResult(store, { documentId: (await addUploadedDocument(store)).id });

        await synchronize(connection);

        expect(store.results.getAll()).toEqual([]);
    });
});

describe("downloads", () => {
    it("stores the Sections of a Document that another phone added", async () => {
        const document = createServerDocument();
        const sections = [{ id: "section", order: 0, kind: "paragraph", text: "Rent", page: 1 }];
        const { connection, store } = await connect({
            "GET /documents": () => ({ documents: [document], deletedIds: [] }),
            "GET /documents/:id/sections": () => ({ sections }),
        });
        await synchronize(connection);

        await downloadLibrary(connection, [document.id]);

        expect(await readSections(store, document.id)).toEqual(sections);
    });

    it("does not list a Document whose Sections another phone is still uploading", async () => {
        const documents = [createServerDocument({ hasSections: false })];
        const { connection, store } = await connect({ "GET /documents": () => ({ documents, deletedIds: [] }) });

        await synchronize(connection);

        expect(store.documents.getAll()).toEqual([]);
    });
});

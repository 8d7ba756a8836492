import { afterAll, describe, expect, it } from "vitest";
import { MEGABYTE } from "../../src/modules/account/plans.js";
import type { DocumentList } from "../../src/modules/documents/schemas.js";
import {
    buildDocumentRequest,
    buildSections,
    createDocument,
    createUser,
    type TestUser,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(() => server.close());

async function listDocuments(user: TestUser) {
    return (await server.request(user, "GET", "/documents")).json<DocumentList>();
}

async function createDeletedDocument() {
    const user = await createUser();
    const { id } = await createDocument(user);
    await server.request(user, "DELETE", `/documents/${id}`);
    return { user, id };
}

describe("POST /documents", () => {
    it("returns the new Document, uncounted and without content", async () => {
        const request = buildDocumentRequest({ unreadablePages: [1] });

        const response = await server.request(await createUser(), "POST", "/documents", request);

        expect(response.json()).toMatchObject({
            ...request,
            countedInQuota: false,
            hasFile: false,
            hasSections: false,
        });
    });

    it("accepts every one of concurrent identical requests", async () => {
        const user = await createUser();
        const request = buildDocumentRequest();

        const responses = await Promise.all([1, 2, 3].map(() => server.request(user, "POST", "/documents", request)));

        expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    });

    it("does not undo a rename when it is repeated", async () => {
        const user = await createUser();
        const { id } = await createDocument(user, { title: "Renamed" });

        const response = await server.request(user, "POST", "/documents", buildDocumentRequest({ id }));

        expect(response.json()).toMatchObject({ title: "Renamed" });
    });

    it.each(["$1 $name :id ?", "'; -- \\", "<b>契約</b> 📄"])("stores the title %j as text", async (title) => {
        const user = await createUser();

        await server.request(user, "POST", "/documents", buildDocumentRequest({ title }));

        expect((await listDocuments(user)).documents).toMatchObject([{ title }]);
    });

    it.each([
        { overrides: { title: " " }, code: "validation_failed" },
        { overrides: { title: "x".repeat(121) }, code: "validation_failed" },
        { overrides: { fileSizeBytes: 5 * MEGABYTE + 1 }, code: "file_too_large" },
        { overrides: { pageCount: 3001 }, code: "document_too_long" },
        { overrides: { sourceType: "scan", pageCount: 51 }, code: "document_too_long" },
    ] as const)("answers $code for $overrides", async ({ overrides, code }) => {
        const response = await server.request(
            await createUser(),
            "POST",
            "/documents",
            buildDocumentRequest(overrides),
        );

        expect(response.json()).toMatchObject({ code });
    });

    it("accepts a Pro Document at the size and page limits", async () => {
        const request = buildDocumentRequest({ fileSizeBytes: 25 * MEGABYTE, pageCount: 3000 });

        const response = await server.request(await createUser({ plan: "pro" }), "POST", "/documents", request);

        expect(response.statusCode).toBe(200);
    });
});

describe("GET /documents", () => {
    it("lists the newest first", async () => {
        const user = await createUser();
        await createDocument(user, { title: "Old", createdAt: "2026-01-01T00:00:00.000Z" });
        await createDocument(user, { title: "New", createdAt: "2026-02-01T00:00:00.000Z" });

        expect((await listDocuments(user)).documents).toMatchObject([{ title: "New" }, { title: "Old" }]);
    });
});

describe("PATCH /documents/:id", () => {
    it("changes only the given field", async () => {
        const user = await createUser();
        const { id } = await createDocument(user, { detectedLanguage: "de" });

        await server.request(user, "PATCH", `/documents/${id}`, { title: "Renamed" });

        expect((await listDocuments(user)).documents).toMatchObject([{ title: "Renamed", detectedLanguage: "de" }]);
    });
});

describe("DELETE /documents/:id", () => {
    it("replaces the Document with a tombstone", async () => {
        const { user, id } = await createDeletedDocument();

        expect(await listDocuments(user)).toEqual({ documents: [], deletedIds: [id] });
    });

    it("can be repeated", async () => {
        const { user, id } = await createDeletedDocument();

        expect((await server.request(user, "DELETE", `/documents/${id}`)).statusCode).toBe(204);
    });

    it("makes every later write answer 410", async () => {
        const { user, id } = await createDeletedDocument();

        const responses = await Promise.all([
            server.request(user, "POST", "/documents", buildDocumentRequest({ id })),
            server.request(user, "PATCH", `/documents/${id}`, { title: "Renamed" }),
            server.request(user, "PUT", `/documents/${id}/file`, Buffer.from("content")),
            server.request(user, "PUT", `/documents/${id}/sections`, { sections: buildSections(["Text"]) }),
        ]);

        expect(responses.map(({ statusCode }) => statusCode)).toEqual([410, 410, 410, 410]);
    });
});

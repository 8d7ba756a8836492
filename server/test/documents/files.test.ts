import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { MEGABYTE } from "../../src/modules/account/plans.js";
import { getUserDirectory } from "../../src/modules/documents/file-cleanup.js";
import { createStorage } from "../../src/plugins/storage.js";
import { createDocument, createUser, type TestUser } from "../support/factories.js";
import { startFakeS3 } from "../support/fake-s3.js";
import { listStoredFiles, runScheduledTask } from "../support/inspection.js";
import { startTestServer } from "../support/test-server.js";

const TWO_HOURS_MS = 2 * 3600_000;

vi.stubEnv("AWS_ACCESS_KEY_ID", "test");
vi.stubEnv("AWS_SECRET_ACCESS_KEY", "test");
const fakeS3 = await startFakeS3();
const server = await startTestServer();
const STORAGE_BY_DRIVER = {
    local: server.context.storage,
    s3: createStorage({ driver: "s3", bucket: "files", region: "us-east-1", endpoint: fakeS3.url }),
};
afterEach(async () => {
    vi.useRealTimers();
    fakeS3.isAvailable = true;
    await server.stopWorkers();
});
afterAll(async () => {
    await server.close();
    fakeS3.close();
});

async function selectStorage(driver: keyof typeof STORAGE_BY_DRIVER) {
    server.context.storage = STORAGE_BY_DRIVER[driver];
    await server.startWorkers();
}

const putFile = (user: TestUser, id: string, content: Buffer) =>
    server.request(user, "PUT", `/documents/${id}/file`, content);
const getFile = (user: TestUser, id: string) => server.request(user, "GET", `/documents/${id}/file`);

async function createDocumentWithFile(content = Buffer.from("original")) {
    const user = await createUser();
    const { id } = await createDocument(user);
    return { user, id, response: await putFile(user, id, content) };
}

describe.each(["local", "s3"] as const)("files in %s storage", (driver) => {
    beforeEach(() => selectStorage(driver));

    it("returns the uploaded bytes", async () => {
        const content = randomBytes(200_000);

        const { user, id } = await createDocumentWithFile(content);

        expect((await getFile(user, id)).rawPayload.equals(content)).toBe(true);
    });

    it("keeps one file after a repeated upload", async () => {
        const { user, id } = await createDocumentWithFile();

        await putFile(user, id, Buffer.from("replacement"));

        await expect.poll(() => listStoredFiles(server, user)).toHaveLength(1);
    });

    it("deletes the file with its Document", async () => {
        const { user, id } = await createDocumentWithFile();

        await server.request(user, "DELETE", `/documents/${id}`);

        await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
    });

    it("deletes the files with their account", async () => {
        const { user } = await createDocumentWithFile();

        await server.request(user, "DELETE", "/me");

        await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
    });

    it("deletes an old orphan and keeps an old file that a Document refers to", async () => {
        const { user } = await createDocumentWithFile();
        const referencedPaths = await listStoredFiles(server, user);
        await server.context.storage.write(`${getUserDirectory(user.id)}/orphan.txt`, "orphan");
        vi.setSystemTime(Date.now() + TWO_HOURS_MS);

        await runScheduledTask(server, "delete_orphaned_files");

        expect(await listStoredFiles(server, user)).toEqual(referencedPaths);
    });

    it("keeps a new unreferenced file, whose upload may still commit", async () => {
        const user = await createUser();
        await server.context.storage.write(`${getUserDirectory(user.id)}/new.txt`, "new");

        await runScheduledTask(server, "delete_orphaned_files");

        expect(await listStoredFiles(server, user)).toHaveLength(1);
    });
});

describe("while storage is down", () => {
    beforeEach(() => selectStorage("s3"));

    it("answers an upload with 503 and keeps the earlier file", async () => {
        const { user, id } = await createDocumentWithFile();
        fakeS3.isAvailable = false;

        const response = await putFile(user, id, Buffer.from("replacement"));

        fakeS3.isAvailable = true;
        expect(response.json()).toMatchObject({ code: "service_unavailable" });
        expect((await getFile(user, id)).body).toBe("original");
    });

    it("answers a download with 503", async () => {
        const { user, id } = await createDocumentWithFile();
        fakeS3.isAvailable = false;

        expect((await getFile(user, id)).json()).toMatchObject({ code: "service_unavailable" });
    });

    it("deletes an account, and its files once storage is back", async () => {
        const { user } = await createDocumentWithFile();
        fakeS3.isAvailable = false;
        const logError = vi.spyOn(server.context.logger, "error").mockClear();

        await server.request(user, "DELETE", "/me");

        await vi.waitUntil(() => logError.mock.calls.length > 0, { timeout: 30_000 });
        fakeS3.isAvailable = true;
        await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
    });
});

describe("upload limits", () => {
    beforeEach(() => selectStorage("local"));

    function streamFile(user: TestUser, id: string, body: Readable, headers = {}) {
        return server.app.inject({
            method: "PUT",
            url: `/documents/${id}/file`,
            headers: { authorization: `Bearer ${user.token}`, "content-type": "application/octet-stream", ...headers },
            body,
        });
    }

    it("accepts 5 MB on Free", async () => {
        const { response } = await createDocumentWithFile(Buffer.alloc(5 * MEGABYTE));

        expect(response.statusCode).toBe(204);
    });

    it.each([
        { plan: "free", limitMegabytes: 5 },
        { plan: "pro", limitMegabytes: 25 },
    ] as const)(
        "refuses a declared size over the limit of $plan without its body",
        async ({ plan, limitMegabytes }) => {
            const user = await createUser({ plan });
            const { id } = await createDocument(user);
            const stalledBody = new Readable({ read: () => undefined });

            const response = await streamFile(user, id, stalledBody, {
                "content-length": limitMegabytes * MEGABYTE + 1,
            });

            expect(response.json()).toEqual({
                code: "file_too_large",
                message: expect.stringContaining(`${limitMegabytes} MB`),
            });
        },
    );

    it("refuses a chunked body over the plan's limit", async () => {
        const user = await createUser();
        const { id } = await createDocument(user);

        const response = await streamFile(user, id, Readable.from([Buffer.alloc(5 * MEGABYTE + 1)]));

        expect(response.json()).toMatchObject({ code: "file_too_large" });
    });

    it("stops reading a chunked body that does not end", async () => {
        const user = await createUser({ plan: "pro" });
        const { id } = await createDocument(user);
        const endlessBody = new Readable({ read: () => undefined });
        endlessBody.push(Buffer.alloc(26 * MEGABYTE));

        expect((await streamFile(user, id, endlessBody)).statusCode).toBe(413);
    });

    it("refuses a JSON body", async () => {
        const user = await createUser();
        const { id } = await createDocument(user);

        const response = await server.request(user, "PUT", `/documents/${id}/file`, {});

        expect(response.json()).toMatchObject({ code: "unsupported_media_type" });
    });
});

import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { lockUser } from "../../src/modules/account/service.js";
import type { ResultResponse } from "../../src/modules/results/schemas.js";
import { buildSections, createDocument, createUser, type TestUser } from "../support/factories.js";
import { buildChunkSections } from "../translation/contract.js";
import { startResultHarness } from "./harness.js";

const harness = await startResultHarness();
const { server, gemini, startTranslation, waitUntilFinished, sendAction, getChanges, getUsedQuota } = harness;

const SECTIONS = buildSections(["The rent is due."]);

function postTranslation(user: TestUser, documentId: string, body: object = {}) {
    const url = `/documents/${documentId}/translate`;
    return server.request(user, "POST", url, { id: randomUUID(), targetLanguage: "de", ...body });
}

async function listResults(user: TestUser) {
    return (await server.request(user, "GET", "/results")).json<{ results: ResultResponse[] }>().results;
}

async function countLockWaits() {
    const sql = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    return (await server.context.database.query(sql, { type: "SELECT" })).length;
}

describe("POST /documents/:id/translate", () => {
    it("returns a queued Result in the Document's detected language", async () => {
        const user = await createUser();
        const { id: documentId } = await createDocument(user);

        expect((await postTranslation(user, documentId)).json()).toMatchObject({
            documentId,
            kind: "translation",
            status: "queued",
            sourceLanguage: "en",
            keepTermsConsistent: true,
            summaryLength: null,
            errorCode: null,
        });
    });

    it("creates one Result for concurrent requests with one ID", async () => {
        const user = await createUser();
        const document = await createDocument(user);
        const id = randomUUID();

        const responses = await Promise.all([1, 2, 3].map(() => postTranslation(user, document.id, { id })));

        expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
        expect(await listResults(user)).toHaveLength(1);
    });

    it("charges a Document once for several Results", async () => {
        const { user, documentId } = await startTranslation(SECTIONS);

        await postTranslation(user, documentId, { targetLanguage: "fr" });

        expect(await getUsedQuota(user)).toBe(1);
    });

    it("creates no Result when the quota is spent", async () => {
        const { user } = await startTranslation(SECTIONS);
        await startTranslation(SECTIONS, {}, user);

        const response = await postTranslation(user, (await createDocument(user)).id);

        expect(response.statusCode).toBe(402);
        expect(await listResults(user)).toHaveLength(2);
    });

    it("refuses a sixth active Result without charging its Document", async () => {
        gemini.setBehavior({ failures: ["hang"] });
        const { user, documentId } = await startTranslation(SECTIONS);
        await Promise.all([2, 3, 4, 5].map(() => postTranslation(user, documentId)));

        const response = await postTranslation(user, (await createDocument(user)).id);

        expect(response.json()).toMatchObject({ code: "too_many_results" });
        expect(await getUsedQuota(user)).toBe(1);
    });

    it("refuses an ID that belongs to another Document", async () => {
        const { id, user } = await startTranslation(SECTIONS);

        const response = await postTranslation(user, (await createDocument(user)).id, { id });

        expect(response.statusCode).toBe(409);
    });

    it("refuses the ID of another user's Result", async () => {
        const { id } = await startTranslation(SECTIONS);
        const user = await createUser();

        const response = await postTranslation(user, (await createDocument(user)).id, { id });

        expect(response.statusCode).toBe(404);
    });

    it.each([{ targetLanguage: "xx" }, { sourceLanguage: "not a tag" }])("refuses %o", async (body) => {
        const user = await createUser();

        const response = await postTranslation(user, (await createDocument(user)).id, body);

        expect(response.statusCode).toBe(400);
    });

    it("counts the Sections that were uploaded while the request waited", async () => {
        const user = await createUser();
        const { id: documentId } = await createDocument(user);
        const sections = buildSections(["First.", "Second."]);
        const transaction = await server.context.database.transaction();
        await lockUser(user.id, transaction);
        const upload = server.request(user, "PUT", `/documents/${documentId}/sections`, { sections }).then();
        await expect.poll(countLockWaits).toBe(1);
        const translation = postTranslation(user, documentId).then();
        await expect.poll(countLockWaits).toBe(2);

        await transaction.commit();
        await upload;

        expect((await translation).json()).toMatchObject({ totalCount: 2 });
    });
});

describe("GET /results/:id", () => {
    it("returns only the Sections after a revision", async () => {
        server.context.config.translationBatchSize = 1;
        const started = await startTranslation(buildChunkSections(3));
        const { sections } = await waitUntilFinished(started);

        const changes = await getChanges(started, sections[0]?.revision);

        expect(changes.sections).toEqual(sections.slice(1));
    });

    it("returns no content to a client that is up to date", async () => {
        const started = await startTranslation(buildChunkSections(3));
        const { result } = await waitUntilFinished(started);

        expect(await getChanges(started, result.revision)).toEqual({ result, sections: [], glossary: null });
    });
});

describe("other routes", () => {
    it.each(["retry", "stop"] as const)("returns a done Result unchanged on %s", async (action) => {
        const started = await startTranslation(SECTIONS);
        const { result } = await waitUntilFinished(started);

        expect((await sendAction(started, action)).json()).toEqual(result);
    });

    it("no longer lists a deleted Result", async () => {
        const { id, user } = await startTranslation(SECTIONS);

        await server.request(user, "DELETE", `/results/${id}`);

        expect(await listResults(user)).toEqual([]);
    });

    it("does not list another user's Results", async () => {
        await startTranslation(SECTIONS);

        expect(await listResults(await createUser())).toEqual([]);
    });
});

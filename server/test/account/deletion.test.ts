import { afterAll, afterEach, describe, expect, it } from "vitest";
import { verifyFakeReceipt } from "../../dev/fake-store.js";
import { startMailServer } from "../../dev/mail-server.js";
import { createSession } from "../../src/modules/auth/sessions.js";
import { startFakeGemini } from "../fake-gemini/index.js";
import { createDocument, createUser } from "../support/factories.js";
import { dumpTables, listStoredFiles, listUserJobs } from "../support/inspection.js";
import { buildClauses, createScenarios } from "../support/scenarios.js";
import { createSignInClient } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const [gemini, mailServer] = await Promise.all([startFakeGemini(), startMailServer()]);
const server = await startTestServer({
    env: { GEMINI_BASE_URL: gemini.url, SMTP_URL: mailServer.url },
    receiptVerifier: verifyFakeReceipt,
    withWorkers: true,
});
const { send, createPopulatedAccount, startTranslation, waitForProgress } = createScenarios(server);
const { requestCode, signIn } = createSignInClient(server, mailServer);
afterEach(async () => {
    gemini.setBehavior({});
    await server.context.database.query("DELETE FROM users; DELETE FROM usage_counters; DELETE FROM sign_in_attempts");
    await server.startWorkers();
});
afterAll(() => Promise.all([server.close(), gemini.close(), mailServer.close()]));

const listUsedTables = async () => Object.keys(await dumpTables(server));

describe("DELETE /me", () => {
    it("leaves no row but the revoked token hashes", async () => {
        const { user } = await createPopulatedAccount();
        await send(user, "POST", "/purchases", { store: "apple", receipt: "fake:clearleaf.pro.monthly:1" });
        await send(user, "DELETE", `/documents/${(await createDocument(user)).id}`);

        await send(user, "DELETE", "/me");

        expect(await listUsedTables()).toEqual(["revoked_tokens"]);
    });

    it("leaves no row, job or file when a translation was running", async () => {
        const { user } = await createPopulatedAccount();
        gemini.setBehavior({ failures: ["hang"], failOnText: "Clause 200 " });
        await waitForProgress(await startTranslation(buildClauses(2000), user, { keepTermsConsistent: false }));

        await send(user, "DELETE", "/me");

        await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
        await server.stopWorkers();
        expect(await listUsedTables()).toEqual(["revoked_tokens"]);
        expect(await listUserJobs(server, user)).toEqual([]);
    });

    it("removes the account's waiting jobs", async () => {
        await server.stopWorkers();
        const { user } = await startTranslation();

        await send(user, "DELETE", "/me");

        expect(await listUserJobs(server, user)).toEqual([]);
    });

    it("deletes the address's pending codes and counter, leaving only the IP address's counter", async () => {
        const user = await createUser();
        await requestCode(user.email);

        await send(user, "DELETE", "/me");

        expect(await dumpTables(server)).toEqual({
            revoked_tokens: expect.any(Array),
            usage_counters: [expect.any(String)],
        });
    });

    it("tells a second phone that the account was deleted", async () => {
        const user = await createUser();
        const otherPhone = { token: await createSession(user.id) };

        await send(user, "DELETE", "/me");

        expect((await server.request(otherPhone, "GET", "/me")).json()).toMatchObject({ code: "account_deleted" });
    });

    it("gives the same address an empty library at its next sign-in", async () => {
        const { user } = await createPopulatedAccount();
        await send(user, "DELETE", "/me");

        const response = await server.request(await signIn(user.email), "GET", "/documents");

        expect(response.json()).toEqual({ documents: [], deletedIds: [] });
    });

    it("keeps another account's files", async () => {
        const [deletedAccount, keptAccount] = await Promise.all([createPopulatedAccount(), createPopulatedAccount()]);

        await send(deletedAccount.user, "DELETE", "/me");

        await expect.poll(() => listStoredFiles(server, deletedAccount.user)).toEqual([]);
        expect(await listStoredFiles(server, keptAccount.user)).toHaveLength(1);
    });

    it("leaves no file of uploads that run at the same time", async () => {
        const user = await createUser();
        const { id } = await createDocument(user);
        const uploadFile = () => server.request(user, "PUT", `/documents/${id}/file`, Buffer.alloc(1_000_000));

        await Promise.all([uploadFile(), uploadFile(), send(user, "DELETE", "/me"), uploadFile()]);

        await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
    });
});

import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { startFakeGemini } from "../fake-gemini/index.js";
import { buildDocumentRequest } from "../support/factories.js";
import { buildSampleRequest, buildUrl, OPERATIONS, type Operation } from "../support/openapi.js";
import { createScenarios, type PopulatedAccount } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const PUBLIC_OPERATION_IDS = ["getHealth", "getSignInPage", "startSignIn", "verifySignInCode", "createSession"];
const PRIVATE_OPERATIONS = OPERATIONS.filter(({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId));
const ID_OPERATIONS = OPERATIONS.filter(({ path }) => path.includes("{id}"));
const LIST_OPERATIONS = PRIVATE_OPERATIONS.filter(({ method, path }) => method === "GET" && !path.includes("{id}"));

const gemini = await startFakeGemini();
const server = await startTestServer({
    env: { GEMINI_BASE_URL: gemini.url, AI_REQUESTS_PER_MINUTE: "1000" },
    withWorkers: true,
});
const { createPopulatedAccount } = createScenarios(server);
const [owner, otherAccount] = await Promise.all([createPopulatedAccount(), createPopulatedAccount()]);
afterAll(() => Promise.all([server.close(), gemini.close()]));

function sendSample(sender: { token: string } | null, operation: Operation, target: PopulatedAccount) {
    const request = buildSampleRequest(operation, target);
    return server.request(sender, operation.method, buildUrl(operation, request), request.body);
}

describe("a request without a token", () => {
    it.each(PRIVATE_OPERATIONS)("is refused by $method $path", async (operation) => {
        const response = await sendSample(null, operation, owner);

        expect(response.json()).toMatchObject({ code: "unauthorized" });
    });
});

describe("an ID in the path", () => {
    it.each(ID_OPERATIONS)("is not found for another user by $method $path", async (operation) => {
        const response = await sendSample(otherAccount.user, operation, owner);

        expect(response.json()).toMatchObject({ code: "not_found" });
    });

    it.each(ID_OPERATIONS)("is accepted for its owner by $method $path", async (operation) => {
        const account = await createPopulatedAccount();

        const response = await sendSample(account.user, operation, account);

        expect(response.statusCode, response.body).toBeLessThan(300);
    });
});

describe("another user's ID in a body", () => {
    const { documentId, documentIds, channelId } = otherAccount;
    const resultFields = { id: owner.resultId, targetLanguage: "de", length: "short" };

    it.each([
        ["a Document", "POST", "/documents", buildDocumentRequest({ id: owner.documentId })],
        ["a Channel", "POST", "/channels", { id: owner.channelId, name: "Name", documentIds }],
        ["new members", "POST", "/channels", { id: randomUUID(), name: "Name", documentIds: owner.documentIds }],
        ["changed members", "PATCH", `/channels/${channelId}`, { documentIds: owner.documentIds }],
        ["a translation", "POST", `/documents/${documentId}/translate`, resultFields],
        ["a summary", "POST", `/documents/${documentId}/summarize`, resultFields],
    ] as const)("is not found as %s", async (_description, method, url, body) => {
        const response = await server.request(otherAccount.user, method, url, body);

        expect(response.json()).toMatchObject({ code: "not_found" });
    });
});

describe("a list", () => {
    it.each(LIST_OPERATIONS)("from $path holds no ID of another user", async (operation) => {
        const response = await sendSample(otherAccount.user, operation, otherAccount);

        const ownerIds = [owner.user.id, owner.documentId, owner.resultId, owner.channelId];
        expect(response.statusCode).toBe(200);
        expect(ownerIds.filter((id) => response.body.includes(id))).toEqual([]);
    });
});

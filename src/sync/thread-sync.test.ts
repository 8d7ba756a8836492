import { randomUUID } from "node:crypto";

import { ApiError, NetworkError } from "@/models/errors";
import { groupIntoTurns } from "@/models/message";
import { addChannel } from "@/storage/channel-storage";
import { deleteDocument } from "@/storage/document-storage";
import { addQuestion, updateThread } from "@/storage/message-storage";
import { clearThread, pullThread, pullThreads, sendQuestion } from "@/sync/thread-sync";

import { acceptQuestion, addTurn, createThreadChanges, createTurn } from "../../test/chat-factories";
import { addTestDocument, addUploadedDocument, createAccount, createTestConnection } from "../../test/factories";
import { createErrorResponse, stubServer } from "../../test/stub-server";

const SEND_ROUTE = "POST /threads/:id/messages";
const POLL_ROUTE = "GET /threads/:id/messages";

let connection;
let store;
let server;
let threadId;

beforeEach(async () => {
    connection = await createTestConnection();
    store = connection.store;
    threadId = (await addUploadedDocument(store)).id;
    server = stubServer({
        "GET /me": () => createAccount({ id: store.ownerId }),
        "POST /documents": () => ({}),
        "PUT /documents/:id/sections": () => undefined,
        "POST /channels": () => ({}),
        [SEND_ROUTE]: acceptQuestion(),
    });
});

async function addUnsentQuestion(scopeId = threadId) {
    const id = randomUUID();
    await addQuestion(store, scopeId, id, "Are pets allowed?");
    return id;
}

describe("sendQuestion", () => {
    it("uploads a new Channel and its members before the question", async () => {
        const document = await addTestDocument(store);
        const channel = await addChannel(store, { name: "Flat hunt", documentIds: [threadId, document.id] });

        await sendQuestion(connection, channel.id, await addUnsentQuestion(channel.id));

        expect(server.requests.map((request) => request.route).slice(0, 4)).toEqual([
            "POST /documents",
            "PUT /documents/:id/sections",
            "POST /channels",
            SEND_ROUTE,
        ]);
    });

    it("replaces the unsent question with the server's turn", async () => {
        await sendQuestion(connection, threadId, await addUnsentQuestion());

        expect(groupIntoTurns(store.messages.getAll())).toMatchObject([
            { question: { text: "Are pets allowed?", status: "sent" }, answer: { status: "sending" } },
        ]);
    });

    it("marks the Document as counted", async () => {
        await sendQuestion(connection, threadId, await addUnsentQuestion());

        expect(store.documents.get(threadId).countedInQuota).toBe(true);
    });

    it("does not count the Document when the server refuses the question", async () => {
        server.handlers[SEND_ROUTE] = () => createErrorResponse(402, "quota_exceeded");

        await expect(sendQuestion(connection, threadId, await addUnsentQuestion())).rejects.toThrow(ApiError);

        expect(store.documents.get(threadId).countedInQuota).toBe(false);
    });

    it("keeps a refused question with the reason", async () => {
        server.handlers[SEND_ROUTE] = () => createErrorResponse(429, "rate_limited");
        const questionId = await addUnsentQuestion();

        await expect(sendQuestion(connection, threadId, questionId)).rejects.toThrow(ApiError);

        expect(store.messages.get(questionId)).toMatchObject({ status: "failed", refusalCode: "rate_limited" });
    });

    it("does not skip turns that another phone added before it", async () => {
        server.handlers[SEND_ROUTE] = acceptQuestion({ status: "sending", revision: 5 });
        server.handlers[POLL_ROUTE] = () => createThreadChanges();
        await updateThread(store, threadId, { revision: 2 });
        await sendQuestion(connection, threadId, await addUnsentQuestion());

        await pullThread(connection, threadId);

        expect(server.getRequests(POLL_ROUTE)[0].query).toEqual({ afterRevision: "2" });
    });
});

describe("pullThread", () => {
    it("asks only for what changed since the last pull", async () => {
        server.handlers[POLL_ROUTE] = () => createThreadChanges(createTurn(threadId, { revision: 2 }));

        await pullThread(connection, threadId);
        await pullThread(connection, threadId);

        expect(server.getRequests(POLL_ROUTE).map(({ query }) => query.afterRevision)).toEqual(["0", "2"]);
    });

    it("drops the turns that another phone cleared and keeps an unsent question", async () => {
        await addTurn(store, threadId, { revision: 2 });
        const questionId = await addUnsentQuestion();
        server.handlers[POLL_ROUTE] = () => createThreadChanges([], { revision: 3, clearedAtRevision: 3 });

        await pullThread(connection, threadId);

        expect(store.messages.getAll().map((message) => message.id)).toEqual([questionId]);
    });

    it("keeps the draft", async () => {
        await updateThread(store, threadId, { draft: "Is there a" });
        server.handlers[POLL_ROUTE] = () => createThreadChanges(createTurn(threadId));

        await pullThread(connection, threadId);

        expect(store.threads.get(threadId)).toEqual({ id: threadId, revision: 1, draft: "Is there a" });
    });

    it("stores nothing for a Document that was deleted during the request", async () => {
        server.handlers[POLL_ROUTE] = async () => {
            await deleteDocument(store, threadId);
            return createThreadChanges(createTurn(threadId));
        };

        await pullThread(connection, threadId);

        expect([store.messages.getAll(), store.threads.getAll()]).toEqual([[], []]);
    });
});

describe("pullThreads", () => {
    it("downloads the history that another phone wrote", async () => {
        const messages = createTurn(threadId);
        server.handlers["GET /threads"] = () => ({ threads: [{ id: threadId, scope: "document", revision: 1 }] });
        server.handlers[POLL_ROUTE] = () => createThreadChanges(messages);

        await pullThreads(connection);

        expect(store.messages.getAll()).toEqual(messages);
    });

    it("skips a thread that has not changed", async () => {
        await updateThread(store, threadId, { revision: 4 });
        server.handlers["GET /threads"] = () => ({ threads: [{ id: threadId, scope: "document", revision: 4 }] });

        await pullThreads(connection);

        expect(server.requests).toHaveLength(1);
    });
});

describe("clearThread", () => {
    it("removes the history of that thread only", async () => {
        await addTurn(store, threadId);
        const otherMessages = await addTurn(store, (await addUploadedDocument(store)).id);
        server.handlers["DELETE /threads/:id/messages"] = () => undefined;

        await clearThread(connection, threadId);

        expect(store.messages.getAll()).toEqual(otherMessages);
    });

    it("keeps the history when the server is unreachable", async () => {
        const messages = await addTurn(store, threadId);

        await expect(clearThread(connection, threadId)).rejects.toThrow(NetworkError);

        expect(store.messages.getAll()).toEqual(messages);
    });
});

it("sorts a new question last when the phone's clock is behind the server's", async () => {
    await addTurn(store, threadId, {}, { createdAt: new Date(Date.now() + 3_600_000).toISOString() });

    const questionId = await addUnsentQuestion();

    expect(groupIntoTurns(store.messages.getAll()).at(-1).question.id).toBe(questionId);
});

import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createDocument, createUser } from "../support/factories.js";
import { RENT_QUESTION, startChatServer } from "./chat-server.js";

const { server, gemini, openThread, createLeaseThread, getUsedQuota } = await startChatServer();

describe("POST /threads/:id/messages", () => {
    it("returns the question with a pending answer", async () => {
        const { thread } = await createLeaseThread();
        const id = randomUUID();

        const response = await thread.send(RENT_QUESTION, id);

        expect(response.json()).toMatchObject({
            revision: 1,
            messages: [
                { id, role: "user", text: RENT_QUESTION, status: "sent", questionId: null },
                { role: "assistant", questionId: id, status: "sending" },
            ],
        });
    });

    it("makes one question and one answer of concurrent repeats", async () => {
        const { thread } = await createLeaseThread();
        const id = randomUUID();

        await Promise.all([1, 2, 3].map(() => thread.ask(RENT_QUESTION, id)));

        expect((await thread.getChanges()).messages).toHaveLength(2);
    });

    it("returns the finished answer to a late repeat", async () => {
        const { thread } = await createLeaseThread();
        const id = randomUUID();
        const answer = await thread.ask(RENT_QUESTION, id);

        const response = await thread.send(RENT_QUESTION, id);

        expect(response.json()).toMatchObject({ messages: [{ id }, answer] });
    });

    it("charges quota for the first question only", async () => {
        const { user, thread } = await createLeaseThread();

        await thread.ask();
        await thread.ask();

        expect(await getUsedQuota(user)).toBe(1);
    });

    it("stores nothing when the quota is used up", async () => {
        const { user, thread } = await createLeaseThread();
        await openThread(user, (await createDocument(user)).id).ask();
        await openThread(user, (await createDocument(user)).id).ask();

        const response = await thread.send();

        expect(response.json()).toMatchObject({ code: "quota_exceeded" });
        expect(await thread.getChanges()).toEqual({ revision: 0, clearedAtRevision: 0, messages: [] });
    });

    it.each([
        ["a blank question", " \n"],
        ["a question of 2,001 characters", "x".repeat(2001)],
    ])("refuses %s", async (_name, text) => {
        const { thread } = await createLeaseThread();

        expect((await thread.send(text)).json()).toMatchObject({ code: "validation_failed" });
    });

    it("refuses a Document whose Sections are not uploaded", async () => {
        const user = await createUser();
        const thread = openThread(user, (await createDocument(user, { sections: [] })).id);

        expect((await thread.send()).json()).toMatchObject({ code: "sections_missing" });
    });

    it("does not reveal another thread's Message with the same ID", async () => {
        const id = randomUUID();
        await (await createLeaseThread()).thread.ask(RENT_QUESTION, id);
        const { thread } = await createLeaseThread();

        expect((await thread.send(RENT_QUESTION, id)).json()).toMatchObject({ code: "conflict" });
    });

    it("counts against the AI requests per minute", async () => {
        server.context.config.limits.aiRequestsPerMinute = 1;
        const { thread } = await createLeaseThread();
        await thread.ask();

        expect((await thread.send()).json()).toMatchObject({ code: "rate_limited" });
    });
});

describe("GET /threads/:id/messages", () => {
    it("lists Messages oldest first", async () => {
        const { thread } = await createLeaseThread();
        const first = await thread.ask();
        const second = await thread.ask();

        const { messages } = await thread.getChanges();

        expect(messages.map(({ id }) => id)).toEqual([first.questionId, first.id, second.questionId, second.id]);
    });

    it("returns only what changed after the revision", async () => {
        const { thread } = await createLeaseThread();
        const answer = await thread.ask();

        expect(await thread.getChanges(1)).toEqual({ revision: 2, clearedAtRevision: 0, messages: [answer] });
    });
});

describe("DELETE /threads/:id/messages", () => {
    it("tells other phones up to which revision the thread was cleared", async () => {
        const { thread } = await createLeaseThread();
        await thread.ask();

        await thread.clear();

        expect(await thread.getChanges()).toEqual({ revision: 3, clearedAtRevision: 3, messages: [] });
    });

    it("gives later Messages a higher revision", async () => {
        const { thread } = await createLeaseThread();
        await thread.ask();
        await thread.clear();

        await thread.ask();

        expect(await thread.getChanges()).toMatchObject({
            clearedAtRevision: 3,
            messages: [{ revision: 4 }, { revision: 5 }],
        });
    });

    it("ends the job of an answer that is being written", async () => {
        const { thread } = await createLeaseThread();
        gemini.setBehavior({ failures: ["hang"] });
        await thread.send();
        await expect.poll(() => gemini.requests).toHaveLength(1);

        await thread.clear();

        const sql = "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'answer_question'";
        await expect.poll(() => server.context.database.query(sql, { type: "SELECT" })).toEqual([]);
    });
});

describe("GET /threads", () => {
    it("lists only the user's threads that had a Message", async () => {
        await (await createLeaseThread()).thread.ask();
        const { user, thread } = await createLeaseThread();
        await createDocument(user);
        await thread.ask();

        const response = await server.request(user, "GET", "/threads");

        expect(response.json()).toEqual({ threads: [{ id: thread.id, scope: "document", revision: 2 }] });
    });
});

describe.each(["GET", "POST", "DELETE"] as const)("%s on a thread's Messages", (method) => {
    const body = method === "POST" ? { id: randomUUID(), text: RENT_QUESTION } : undefined;

    it("refuses another user's thread", async () => {
        const { thread } = await createLeaseThread();
        await thread.ask();

        const response = await server.request(await createUser(), method, `/threads/${thread.id}/messages`, body);

        expect(response.statusCode).toBe(404);
    });

    it("reports a deleted Document as gone", async () => {
        const { user, thread } = await createLeaseThread();
        await thread.ask();
        await server.request(user, "DELETE", `/documents/${thread.id}`);

        const response = await server.request(user, method, `/threads/${thread.id}/messages`, body);

        expect(response.statusCode).toBe(410);
    });
});

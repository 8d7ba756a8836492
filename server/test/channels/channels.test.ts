import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import type { ChannelList } from "../../src/modules/channels/schemas.js";
import { createDocument, createUser, type TestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(() => server.close());

async function createDocumentIds(user: TestUser, count: number) {
    const documents = await Promise.all(Array.from({ length: count }, () => createDocument(user)));
    return documents.map(({ id }) => id);
}

async function buildRequest(user: TestUser, memberCount = 3) {
    return { id: randomUUID(), name: "Flat hunt", documentIds: await createDocumentIds(user, memberCount) };
}

async function createUserWithChannel() {
    const user = await createUser();
    const channel = await buildRequest(user);
    await server.request(user, "POST", "/channels", channel);
    return { user, channel, url: `/channels/${channel.id}` };
}

async function listChannels(user: TestUser) {
    return (await server.request(user, "GET", "/channels")).json<ChannelList>();
}

describe("POST /channels", () => {
    it("keeps the members in the given order", async () => {
        const user = await createUser();
        const request = await buildRequest(user, 20);

        const response = await server.request(user, "POST", "/channels", request);

        expect(response.json()).toEqual({ ...request, createdAt: expect.any(String) });
    });

    it("makes one Channel of concurrent repeats", async () => {
        const user = await createUser();
        const request = await buildRequest(user);

        const responses = await Promise.all([1, 2, 3].map(() => server.request(user, "POST", "/channels", request)));

        expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
        expect((await listChannels(user)).channels).toHaveLength(1);
    });

    it("charges no quota", async () => {
        const { user } = await createUserWithChannel();

        const response = await server.request(user, "GET", "/me");

        expect(response.json()).toMatchObject({ quota: { used: 0 } });
    });

    it.each([1, 21])("refuses %i members", async (memberCount) => {
        const user = await createUser();

        const response = await server.request(user, "POST", "/channels", await buildRequest(user, memberCount));

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });

    it("refuses the same member twice", async () => {
        const user = await createUser();
        const request = await buildRequest(user, 1);
        const documentIds = [...request.documentIds, ...request.documentIds];

        const response = await server.request(user, "POST", "/channels", { ...request, documentIds });

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });

    it.each([" ", "x".repeat(61)])("refuses the name '%s'", async (name) => {
        const user = await createUser();

        const response = await server.request(user, "POST", "/channels", { ...(await buildRequest(user)), name });

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });

    it("creates nothing from another user's Documents", async () => {
        const user = await createUser();

        const response = await server.request(user, "POST", "/channels", await buildRequest(await createUser()));

        expect(response.statusCode).toBe(404);
        expect((await listChannels(user)).channels).toEqual([]);
    });

    it("does not reveal another user's Channel with the same ID", async () => {
        const { channel } = await createUserWithChannel();
        const user = await createUser();

        const response = await server.request(user, "POST", "/channels", {
            ...(await buildRequest(user)),
            id: channel.id,
        });

        expect(response.statusCode).toBe(404);
    });

    it("leaves out a member that was deleted meanwhile", async () => {
        const user = await createUser();
        const request = await buildRequest(user);
        await server.request(user, "DELETE", `/documents/${request.documentIds[0]}`);

        const response = await server.request(user, "POST", "/channels", request);

        expect(response.json()).toMatchObject({ documentIds: request.documentIds.slice(1) });
    });

    it("does not restore a deleted Channel", async () => {
        const { user, channel, url } = await createUserWithChannel();
        await server.request(user, "DELETE", url);

        const response = await server.request(user, "POST", "/channels", channel);

        expect(response.statusCode).toBe(410);
    });
});

describe("PATCH /channels/:id", () => {
    it("renames a Channel and keeps its members", async () => {
        const { user, channel, url } = await createUserWithChannel();

        const response = await server.request(user, "PATCH", url, { name: "Offers" });

        expect(response.json()).toMatchObject({ name: "Offers", documentIds: channel.documentIds });
    });

    it("replaces the members", async () => {
        const { user, channel, url } = await createUserWithChannel();
        const documentIds = [...(await createDocumentIds(user, 1)), channel.documentIds[0]];

        const response = await server.request(user, "PATCH", url, { documentIds });

        expect(response.json()).toMatchObject({ name: channel.name, documentIds });
    });

    it("refuses another user's Channel", async () => {
        const { url } = await createUserWithChannel();

        const response = await server.request(await createUser(), "PATCH", url, { name: "Mine" });

        expect(response.statusCode).toBe(404);
    });
});

describe("DELETE /channels/:id", () => {
    it("lists the Channel as deleted", async () => {
        const { user, channel, url } = await createUserWithChannel();

        await server.request(user, "DELETE", url);

        expect(await listChannels(user)).toEqual({ channels: [], deletedIds: [channel.id] });
    });

    it("can be repeated", async () => {
        const { user, url } = await createUserWithChannel();
        await server.request(user, "DELETE", url);

        const response = await server.request(user, "DELETE", url);

        expect(response.statusCode).toBe(204);
    });

    it("keeps the Documents", async () => {
        const { user, url } = await createUserWithChannel();

        await server.request(user, "DELETE", url);

        expect((await server.request(user, "GET", "/documents")).json()).toHaveProperty("documents.length", 3);
    });

    it("refuses another user's Channel", async () => {
        const { url } = await createUserWithChannel();

        const response = await server.request(await createUser(), "DELETE", url);

        expect(response.statusCode).toBe(404);
    });
});

describe("deleting a Document", () => {
    it("removes it from its Channels", async () => {
        const { user, channel } = await createUserWithChannel();

        await server.request(user, "DELETE", `/documents/${channel.documentIds[0]}`);

        expect((await listChannels(user)).channels).toMatchObject([{ documentIds: channel.documentIds.slice(1) }]);
    });
});

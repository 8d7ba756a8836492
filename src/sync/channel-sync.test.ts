import { randomUUID } from "node:crypto";

import { NetworkError } from "@/models/errors";
import { addChannel, deleteChannel, editChannel } from "@/storage/channel-storage";
import { deleteDocument } from "@/storage/document-storage";
import { pullChannels, pushChannels } from "@/sync/channel-sync";
import { pushDeletions } from "@/sync/deletion-sync";

import { addMembers, addTestChannel, addTurn, createServerChannel } from "../../test/chat-factories";
import { addTestDocument, createTestConnection } from "../../test/factories";
import { createErrorResponse, stubServer } from "../../test/stub-server";

let connection;
let store;
let server;

beforeEach(async () => {
    connection = await createTestConnection();
    store = connection.store;
    server = stubServer({ "POST /channels": () => ({}), "PATCH /channels/:id": () => ({}) });
});

const getBodies = (route) => server.getRequests(route).map((request) => request.body);

function listChannels(channels, deletedIds = []) {
    server.handlers["GET /channels"] = () => ({ channels, deletedIds });
}

describe("pushChannels", () => {
    it("creates a new Channel on the server once", async () => {
        const { id, name, documentIds } = await addTestChannel(store, { isOnServer: false });

        await pushChannels(connection);
        await pushChannels(connection);

        expect(getBodies("POST /channels")).toEqual([{ id, name, documentIds }]);
    });

    it("waits until the server has every member", async () => {
        const documentIds = [...(await addMembers(store)), (await addTestDocument(store)).id];
        await addChannel(store, { name: "Flat hunt", documentIds });

        await pushChannels(connection);

        expect(server.requests).toEqual([]);
    });

    it("keeps a new Channel that fell below two members on the phone", async () => {
        const { id, documentIds } = await addTestChannel(store, { isOnServer: false });
        await deleteDocument(store, documentIds[0]);

        await pushChannels(connection);

        expect(store.channels.get(id)).toMatchObject({ isOnServer: false, documentIds: [documentIds[1]] });
    });

    it("keeps an edit pending while the server is unreachable", async () => {
        const { id } = await addTestChannel(store);
        await editChannel(store, id, { name: "Leases" });
        server.handlers = {};

        await expect(pushChannels(connection)).rejects.toThrow(NetworkError);

        expect(store.channels.get(id).pendingChanges).toEqual({ name: "Leases" });
    });

    it("keeps an edit pending that was made during the request", async () => {
        const { id } = await addTestChannel(store);
        await editChannel(store, id, { name: "First" });
        server.handlers["PATCH /channels/:id"] = () => editChannel(store, id, { name: "Second" });

        await pushChannels(connection);

        expect(store.channels.get(id).pendingChanges).toEqual({ name: "Second" });
    });

    it("leaves a deleted Document out of a pending member edit", async () => {
        const { id, documentIds } = await addTestChannel(store);
        const [addedId] = await addMembers(store, ["Lindenstraße"]);
        await editChannel(store, id, { documentIds: [...documentIds, addedId] });
        await deleteDocument(store, documentIds[0]);

        await pushChannels(connection);

        expect(getBodies("PATCH /channels/:id")).toEqual([{ documentIds: [documentIds[1], addedId] }]);
    });

    it("sends a new name while a member edit has too few Documents", async () => {
        const { id, documentIds } = await addTestChannel(store);
        await editChannel(store, id, { name: "Leases", documentIds });
        await deleteDocument(store, documentIds[0]);

        await pushChannels(connection);

        expect(getBodies("PATCH /channels/:id")).toEqual([{ name: "Leases" }]);
    });

    it("drops an edited Channel that another phone deleted", async () => {
        const { id } = await addTestChannel(store);
        await editChannel(store, id, { name: "Leases" });
        server.handlers["PATCH /channels/:id"] = () => createErrorResponse(410, "gone");

        await pushChannels(connection);

        expect(store.channels.getAll()).toEqual([]);
    });

    it("uploads the other Channels after one is refused", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
        const refused = await addTestChannel(store, { isOnServer: false });
        await addTestChannel(store, { isOnServer: false });
        server.handlers["POST /channels"] = ({ body }) =>
            body.id === refused.id ? createErrorResponse(404, "not_found") : {};

        await pushChannels(connection);

        expect(store.channels.getAll().map((channel) => channel.isOnServer)).toEqual([false, true]);
    });
});

describe("pullChannels", () => {
    it("stores a Channel that another phone created", async () => {
        const remote = createServerChannel();
        listChannels([remote]);

        await pullChannels(connection);

        expect(store.channels.getAll()).toEqual([{ ...remote, isOnServer: true, pendingChanges: null }]);
    });

    it("keeps a pending name and takes the server's members", async () => {
        const { id } = await addTestChannel(store);
        await editChannel(store, id, { name: "Leases" });
        const documentIds = [randomUUID(), randomUUID()];
        listChannels([createServerChannel({ id, documentIds })]);

        await pullChannels(connection);

        expect(store.channels.get(id)).toMatchObject({ name: "Leases", documentIds });
    });

    it("keeps an edit that was uploaded while the list was in flight", async () => {
        const { id } = await addTestChannel(store);
        server.handlers["GET /channels"] = async () => {
            await editChannel(store, id, { name: "Leases" });
            await pushChannels(connection);
            return { channels: [createServerChannel({ id })], deletedIds: [] };
        };

        await pullChannels(connection);

        expect(store.channels.get(id).name).toBe("Leases");
    });

    it("keeps a Channel that the list lacks", async () => {
        const channel = await addTestChannel(store);
        listChannels([]);

        await pullChannels(connection);

        expect(store.channels.getAll()).toEqual([channel]);
    });

    it("drops a Channel and its history on its tombstone", async () => {
        const { id } = await addTestChannel(store);
        await addTurn(store, id);
        listChannels([], [id]);

        await pullChannels(connection);

        expect([store.channels.getAll(), store.messages.getAll()]).toEqual([[], []]);
    });

    it("does not restore a Channel whose deletion is pending", async () => {
        const { id } = await addTestChannel(store);
        await deleteChannel(store, id);
        listChannels([createServerChannel({ id })]);

        await pullChannels(connection);

        expect(store.channels.getAll()).toEqual([]);
    });

    it("does not restore a member whose deletion is pending", async () => {
        const { id, documentIds } = await addTestChannel(store);
        await deleteDocument(store, documentIds[0]);
        listChannels([createServerChannel({ id, documentIds })]);

        await pullChannels(connection);

        expect(store.channels.get(id).documentIds).toEqual([documentIds[1]]);
    });
});

it("sends the deletion of a Channel to the server", async () => {
    const { id } = await addTestChannel(store);
    await deleteChannel(store, id);
    server.handlers["DELETE /channels/:id"] = () => undefined;

    await pushDeletions(connection);

    expect(server.getRequests("DELETE /channels/:id")).toMatchObject([{ id }]);
});

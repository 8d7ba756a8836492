import type { Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { lockUser } from "../account/service.js";
import { getOwnedDocuments } from "../documents/ownership.js";
import { assertNotDeleted, createTombstone, isDeleted, listDeletedIds } from "../documents/tombstones.js";
import { Channel, ChannelMember } from "./model.js";
import type { ChannelList, ChannelResponse, CreateChannelRequest, UpdateChannelRequest } from "./schemas.js";

/** Returns the user's Channel with its members; throws `gone` if they deleted it and `not_found` if it is not theirs. */
export async function getOwnedChannel(userId: string, id: string, transaction?: Transaction): Promise<Channel> {
    const channel = await Channel.findOne({ where: { id, userId }, include: "members", transaction });
    if (!channel) {
        await assertNotDeleted({ userId, kind: "channel", id }, transaction);
        throw new ApiError("not_found", `Channel ${id} does not exist.`);
    }
    return channel;
}

/** Returns the user's Channels, newest first, and the IDs of those that they deleted. */
export async function listChannels(userId: string): Promise<ChannelList> {
    const channels = await Channel.findAll({ where: { userId }, include: "members", order: [["createdAt", "DESC"]] });
    return { channels: channels.map(serializeChannel), deletedIds: await listDeletedIds(userId, "channel") };
}

/** Creates a Channel; repeating the request returns the existing one unchanged. */
export function createChannel(
    { database }: AppContext,
    userId: string,
    { id, name, documentIds }: CreateChannelRequest,
): Promise<ChannelResponse> {
    return database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        await assertNotDeleted({ userId, kind: "channel", id }, transaction);
        if (!(await Channel.findByPk(id, { transaction }))) {
            await Channel.create({ id, userId, name }, { transaction });
            await replaceMembers(userId, id, documentIds, transaction);
        }
        return serializeChannel(await getOwnedChannel(userId, id, transaction));
    });
}

/** Renames a Channel, replaces its members, or both. */
export function updateChannel(
    { database }: AppContext,
    userId: string,
    id: string,
    { name, documentIds }: UpdateChannelRequest,
): Promise<ChannelResponse> {
    return database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        const channel = await getOwnedChannel(userId, id, transaction);
        await channel.update({ name: name ?? channel.name }, { transaction });
        if (documentIds) {
            await replaceMembers(userId, id, documentIds, transaction);
        }
        return serializeChannel(await channel.reload({ transaction }));
    });
}

/** Deletes a Channel with its thread, and keeps its Documents; deleting it again has no effect. */
export async function deleteChannel({ database }: AppContext, userId: string, id: string): Promise<void> {
    await database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        if (await isDeleted({ userId, kind: "channel", id }, transaction)) {
            return;
        }
        const channel = await getOwnedChannel(userId, id, transaction);
        await channel.destroy({ transaction });
        await createTombstone({ userId, kind: "channel", id }, transaction);
    });
}

/** Leaves out deleted Documents, as a phone that was offline can send a member that another phone has deleted. */
async function replaceMembers(
    userId: string,
    channelId: string,
    documentIds: string[],
    transaction: Transaction,
): Promise<void> {
    const deletedIds = new Set(await listDeletedIds(userId, "document", transaction));
    const memberIds = documentIds.filter((id) => !deletedIds.has(id));
    await getOwnedDocuments(userId, memberIds, transaction);
    await ChannelMember.destroy({ where: { channelId }, transaction });
    await ChannelMember.bulkCreate(
        memberIds.map((documentId, position) => ({ channelId, documentId, position })),
        { transaction },
    );
}

function serializeChannel({ id, name, documentIds, createdAt }: Channel): ChannelResponse {
    return { id, name, documentIds, createdAt: createdAt.toISOString() };
}

import type { Transaction } from "sequelize";
import { getOwnedChannel } from "../channels/service.js";
import { Document } from "../documents/model.js";
import { assertNotDeleted } from "../documents/tombstones.js";

/** What a thread is about: one Document, or the members of a Channel. */
export interface Scope {
    documentId: string | null;
    channelId: string | null;
    documentIds: string[];
}

/** Resolves a thread's ID; throws `gone` if the user deleted its scope and `not_found` if it is not theirs. */
export async function getOwnedScope(userId: string, id: string, transaction?: Transaction): Promise<Scope> {
    if ((await Document.count({ where: { id, userId }, transaction })) > 0) {
        return { documentId: id, channelId: null, documentIds: [id] };
    }
    await assertNotDeleted({ userId, kind: "document", id }, transaction);
    const { documentIds } = await getOwnedChannel(userId, id, transaction);
    return { documentId: null, channelId: id, documentIds };
}

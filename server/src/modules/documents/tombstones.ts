import type { InferAttributes, Transaction } from "sequelize";
import { ApiError } from "../../errors.js";
import { Tombstone } from "./model.js";

type TombstoneKey = InferAttributes<Tombstone>;

/** Records a deletion; recording it twice has no further effect. */
export async function createTombstone(key: TombstoneKey, transaction: Transaction): Promise<void> {
    await Tombstone.bulkCreate([key], { ignoreDuplicates: true, transaction });
}

/** Returns whether the user has deleted the record. */
export async function isDeleted(key: TombstoneKey, transaction?: Transaction): Promise<boolean> {
    return (await Tombstone.count({ where: key, transaction })) > 0;
}

/** Throws `gone` if the user has deleted the record. */
export async function assertNotDeleted(key: TombstoneKey, transaction?: Transaction): Promise<void> {
    if (await isDeleted(key, transaction)) {
        throw new ApiError("gone", `The ${key.kind} ${key.id} was deleted.`);
    }
}

/** Returns the IDs of the user's deleted records of one kind. */
export async function listDeletedIds(
    userId: string,
    kind: TombstoneKey["kind"],
    transaction?: Transaction,
): Promise<string[]> {
    const tombstones = await Tombstone.findAll({ where: { userId, kind }, attributes: ["id"], raw: true, transaction });
    return tombstones.map(({ id }) => id);
}

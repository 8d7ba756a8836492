import type { Transaction } from "sequelize";
import { ApiError } from "../../errors.js";
import { User } from "./model.js";

/** Returns the user's current row, locked until the transaction ends; take this lock before any other. */
export async function lockUser(userId: string, transaction: Transaction): Promise<User> {
    // NO KEY UPDATE does not block the foreign key checks of concurrent inserts.
    const user = await User.findByPk(userId, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
    if (!user) {
        throw new ApiError("account_deleted", "The account was deleted.");
    }
    return user;
}

/** Returns the account of a normalized email address, creating it on the Free plan if needed. */
export async function findOrCreateUser(email: string, transaction?: Transaction): Promise<User> {
    await User.bulkCreate([{ email }], { ignoreDuplicates: true, transaction });
    return User.findOne({ where: { email }, rejectOnEmpty: true, transaction });
}

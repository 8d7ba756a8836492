import { QueryTypes, type Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";

type DatabaseContext = Pick<AppContext, "database">;

/** A fixed-window counter in PostgreSQL, which all processes share. */
export interface Counter {
    key: string;
    /** The end of the window, used if this increment opens a new one. */
    expiresAt: Date;
    /** The account whose deletion also deletes the counter. */
    userId?: string;
}

/** Adds `amount` atomically, and returns the total and the end of the current window. */
export async function incrementCounter(
    { database }: DatabaseContext,
    { key, expiresAt, userId }: Counter,
    amount: number,
): Promise<{ total: number; expiresAt: Date }> {
    const row = await database.query<{ total: number; expiresAt: Date }>(
        `INSERT INTO usage_counters AS counter (key, user_id, total, expires_at)
         VALUES ($key, $userId, $amount, $expiresAt)
         ON CONFLICT (key) DO UPDATE SET
            total = CASE WHEN counter.expires_at > $now THEN counter.total + $amount ELSE $amount END,
            expires_at = CASE WHEN counter.expires_at > $now THEN counter.expires_at ELSE $expiresAt END
         RETURNING total::float8, expires_at AS "expiresAt"`,
        {
            type: QueryTypes.SELECT,
            plain: true,
            bind: { key, userId: userId ?? null, amount, expiresAt, now: new Date() },
        },
    );
    if (!row) {
        throw new Error("The upsert into usage_counters returned no row.");
    }
    return row;
}

/** Returns the total of the counter's current window. */
export async function readCounter(
    { database }: DatabaseContext,
    key: string,
    transaction?: Transaction,
): Promise<number> {
    const row = await database.query<{ total: number }>(
        "SELECT total::float8 FROM usage_counters WHERE key = $key AND expires_at > $now",
        { type: QueryTypes.SELECT, plain: true, bind: { key, now: new Date() }, transaction },
    );
    return row?.total ?? 0;
}

/** Counts one request and throws `rate_limited` if it is past `limit`; `description` names the unit and window. */
export async function enforceRateLimit(
    context: DatabaseContext,
    { limit, description, ...counter }: Counter & { limit: number; description: string },
): Promise<void> {
    const { total, expiresAt } = await incrementCounter(context, counter, 1);
    if (total > limit) {
        const retryAfterSeconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
        throw new ApiError("rate_limited", `The limit is ${limit} ${description}.`, { retryAfterSeconds });
    }
}

/** Deletes one counter. */
export async function deleteCounter(
    { database }: DatabaseContext,
    key: string,
    transaction: Transaction,
): Promise<void> {
    await database.query("DELETE FROM usage_counters WHERE key = $key", { bind: { key }, transaction });
}

/** Deletes the counters whose window has ended. */
export async function deleteExpiredCounters({ database }: DatabaseContext): Promise<void> {
    await database.query("DELETE FROM usage_counters WHERE expires_at < now()");
}

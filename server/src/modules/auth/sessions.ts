import { randomBytes } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { Op, type Sequelize, type Transaction } from "sequelize";
import { ApiError } from "../../errors.js";
import { computeHash } from "../../hash.js";
import { User } from "../account/model.js";
import { RevokedToken, Session, SignInAttempt } from "./model.js";

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_DAYS = 90;
const REVOKED_TOKEN_RETENTION_DAYS = 30;

/** Returns a random 256-bit secret in base64url. */
export function generateToken(): string {
    return randomBytes(TOKEN_BYTES).toString("base64url");
}

/** Starts a session and returns its bearer token, of which only the hash is stored. */
export async function createSession(userId: string, transaction?: Transaction): Promise<string> {
    const token = generateToken();
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS);
    await Session.create({ tokenHash: computeHash(token), userId, expiresAt }, { transaction });
    return token;
}

/** Runs on every request, so it is plain SQL: the same query through `include` takes twice the CPU time. */
async function findSession(
    database: Sequelize,
    tokenHash: string,
): Promise<{ user: User; expiresAt: Date } | undefined> {
    const user = await database.query(
        `SELECT users.*, sessions.expires_at AS "sessionExpiresAt"
         FROM sessions JOIN users ON users.id = sessions.user_id WHERE token_hash = $1`,
        { model: User, mapToModel: true, plain: true, bind: [tokenHash] },
    );
    return user ? { user, expiresAt: user.get("sessionExpiresAt") as Date } : undefined;
}

/** Returns the user of a bearer token, and extends its session at most once a day. */
export async function authenticateToken(database: Sequelize, token: string): Promise<User> {
    const now = new Date();
    const tokenHash = computeHash(token);
    const session = await findSession(database, tokenHash);
    if (!session && (await RevokedToken.findByPk(tokenHash))) {
        throw new ApiError("account_deleted", "The account was deleted.");
    }
    if (!session || session.expiresAt <= now) {
        throw new ApiError("unauthorized", "The bearer token is unknown or has expired.");
    }
    if (session.expiresAt < addDays(now, SESSION_LIFETIME_DAYS - 1)) {
        await Session.update({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) }, { where: { tokenHash } });
    }
    return session.user;
}

/** Ends the session of one bearer token. */
export async function deleteSession(token: string): Promise<void> {
    await Session.destroy({ where: { tokenHash: computeHash(token) } });
}

/** Marks all of the user's tokens as belonging to a deleted account. */
export async function revokeSessions(userId: string, transaction: Transaction): Promise<void> {
    const sessions = await Session.findAll({ where: { userId }, transaction });
    const expiresAt = addDays(new Date(), REVOKED_TOKEN_RETENTION_DAYS);
    await RevokedToken.bulkCreate(
        sessions.map(({ tokenHash }) => ({ tokenHash, expiresAt })),
        { transaction },
    );
}

/** Deletes the expired sessions, revoked tokens and sign-in codes. */
export async function deleteExpiredCredentials(): Promise<void> {
    const where = { expiresAt: { [Op.lt]: new Date() } };
    await Session.destroy({ where });
    await RevokedToken.destroy({ where });
    await SignInAttempt.destroy({ where });
}

import { randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { literal, Op, type Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { computeHash } from "../../hash.js";
import { serializeAccount } from "../account/serializer.js";
import { findOrCreateUser } from "../account/service.js";
import { deleteCounter } from "../limits/counters.js";
import { renderCodeMail } from "./code-mail.js";
import { SignInAttempt } from "./model.js";
import { getAddressCounterKey, limitCodeRequests, refundCodeRequest } from "./rate-limits.js";
import type {
    StartRequest,
    StartResponse,
    TokenRequest,
    TokenResponse,
    VerifyRequest,
    VerifyResponse,
} from "./schemas.js";
import { createSession, generateToken } from "./sessions.js";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESS_COUNT = 5;
const AUTHORIZATION_CODE_LIFETIME_MINUTES = 5;

/** Includes the attempt's token, which is not stored, so that the million possible codes cannot be tried offline. */
function computeCodeHash(attemptToken: string, code: string): string {
    return computeHash(`${attemptToken}:${code}`);
}

/** Throws unless `redirectUri` is in the configured allowlist. */
export function assertRedirectUri({ config }: AppContext, redirectUri: string): void {
    if (!config.http.redirectUris.includes(redirectUri)) {
        throw new ApiError("validation_failed", "The redirect URI is not listed in REDIRECT_URIS.");
    }
}

/** Emails a code, and returns the token with which the same page can submit it. */
export async function startSignIn(
    context: AppContext,
    { email, redirectUri, codeChallenge, locale }: StartRequest,
    ipAddress: string,
): Promise<StartResponse> {
    assertRedirectUri(context, redirectUri);
    await limitCodeRequests(context, email, ipAddress);
    const attemptToken = generateToken();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    try {
        await context.mailer.sendMail(renderCodeMail(email, code, locale));
    } catch (cause) {
        await refundCodeRequest(context, email);
        throw new ApiError("service_unavailable", "The sign-in code could not be sent. Retry the request.", { cause });
    }
    await SignInAttempt.create({
        tokenHash: computeHash(attemptToken),
        email,
        codeHash: computeCodeHash(attemptToken, code),
        redirectUri,
        codeChallenge,
        expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
    });
    return { attemptToken };
}

/** Exchanges a correct emailed code, once, for an authorization code. */
export async function verifyCode({ attemptToken, code }: VerifyRequest): Promise<VerifyResponse> {
    const where = { tokenHash: computeHash(attemptToken), authorizationCodeHash: null };
    // The guess is counted before it is compared, so that concurrent requests cannot exceed the limit.
    const [, [attempt]] = await SignInAttempt.update(
        { guessCount: literal("guess_count + 1") },
        { where: { ...where, expiresAt: { [Op.gt]: new Date() } }, returning: true },
    );
    if (!attempt) {
        throw new ApiError("expired_code", "The code has expired or was already used.");
    }
    if (attempt.guessCount > MAX_GUESS_COUNT) {
        throw new ApiError("too_many_attempts", `A code allows ${MAX_GUESS_COUNT} attempts.`);
    }
    if (attempt.codeHash !== computeCodeHash(attemptToken, code)) {
        throw new ApiError("invalid_code", "The code is wrong.");
    }
    const authorizationCode = generateToken();
    const expiresAt = addMinutes(new Date(), AUTHORIZATION_CODE_LIFETIME_MINUTES);
    const [updatedCount] = await SignInAttempt.update(
        { authorizationCodeHash: computeHash(authorizationCode), expiresAt },
        { where },
    );
    if (updatedCount === 0) {
        throw new ApiError("expired_code", "The code was already used.");
    }
    return { authorizationCode };
}

/** Exchanges an authorization code and its PKCE verifier, once, for a session; creates the account if it is new. */
export function exchangeAuthorizationCode({ database }: AppContext, request: TokenRequest): Promise<TokenResponse> {
    return database.transaction(async (transaction) => {
        const attempt = await SignInAttempt.findOne({
            where: {
                authorizationCodeHash: computeHash(request.code),
                codeChallenge: computeHash(request.codeVerifier),
                redirectUri: request.redirectUri,
                expiresAt: { [Op.gt]: new Date() },
            },
            lock: true,
            transaction,
        });
        if (!attempt) {
            throw new ApiError("invalid_grant", "code is expired, used, or not for this codeVerifier and redirectUri.");
        }
        await attempt.destroy({ transaction });
        const user = await findOrCreateUser(attempt.email, transaction);
        return { token: await createSession(user.id, transaction), account: serializeAccount(user) };
    });
}

/** Deletes the pending codes and the rate limit counter of an address. */
export async function deleteSignInRecords(context: AppContext, email: string, transaction: Transaction): Promise<void> {
    await SignInAttempt.destroy({ where: { email }, transaction });
    await deleteCounter(context, getAddressCounterKey(email), transaction);
}

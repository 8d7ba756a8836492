import type { MailServer } from "../../dev/mail-server.js";
import { computeHash } from "../../src/hash.js";
import type { StartResponse, TokenResponse, VerifyResponse } from "../../src/modules/auth/schemas.js";
import type { TestServer } from "./test-server.js";

export const REDIRECT_URI = "clearleaf://auth";
export const CODE_VERIFIER = "v".repeat(43);
export const CODE_CHALLENGE = computeHash(CODE_VERIFIER);

/** Builds a valid body for `POST /auth/start`. */
export function buildStartRequest(email: string) {
    return { email, redirectUri: REDIRECT_URI, codeChallenge: CODE_CHALLENGE };
}

/** Returns the steps of the sign-in flow, each of which runs the ones before it. */
export function createSignInClient(server: TestServer, mailServer: MailServer) {
    async function requestCode(email: string) {
        const response = await server.request(null, "POST", "/auth/start", buildStartRequest(email));
        const code = mailServer.getLatestMail(email.trim().toLowerCase())?.code ?? "";
        return { attemptToken: response.json<StartResponse>().attemptToken, code };
    }

    async function requestAuthorization(email: string) {
        const response = await server.request(null, "POST", "/auth/verify", await requestCode(email));
        const { authorizationCode } = response.json<VerifyResponse>();
        return { code: authorizationCode, codeVerifier: CODE_VERIFIER, redirectUri: REDIRECT_URI };
    }

    async function signIn(email: string) {
        const response = await server.request(null, "POST", "/auth/token", await requestAuthorization(email));
        return response.json<TokenResponse>();
    }

    return { requestCode, requestAuthorization, signIn };
}

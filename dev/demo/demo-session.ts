import { createHash, randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { createApiClient, getData, type ApiClient } from "../../src/api/client";
import { ApiError } from "../../src/models/errors";
import { getSignInCode, grantPlan } from "./control-client";

export const DEMO_EMAIL = "demo@clearleaf.test";

const REDIRECT_URI = "clearleaf-dev://auth";
const CACHE_DIRECTORY = path.join(__dirname, "../../node_modules/.cache/clearleaf");

async function requestToken(apiUrl: string): Promise<string> {
    const api = createApiClient(apiUrl);
    const codeVerifier = randomBytes(32).toString("base64url");
    const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
    const { attemptToken } = await getData(
        api.POST("/auth/start", { body: { email: DEMO_EMAIL, redirectUri: REDIRECT_URI, codeChallenge } }),
    );
    const { authorizationCode } = await getData(
        api.POST("/auth/verify", { body: { attemptToken, code: await getSignInCode(apiUrl, DEMO_EMAIL) } }),
    );
    const { token } = await getData(
        api.POST("/auth/token", { body: { code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI } }),
    );
    return token;
}

async function isAuthorized(api: ApiClient): Promise<boolean> {
    try {
        await api.GET("/me");
        return true;
    } catch (error) {
        if (error instanceof ApiError && error.status === 401) {
            return false;
        }
        throw error;
    }
}

/** Returns a client for the demo account. Its token is cached, because an address gets only 5 codes in 15 minutes. */
export async function openDemoSession(apiUrl: string): Promise<ApiClient> {
    const tokenPath = path.join(CACHE_DIRECTORY, `demo-token-${new URL(apiUrl).port}`);
    if (existsSync(tokenPath)) {
        const api = createApiClient(apiUrl, await readFile(tokenPath, "utf8"));
        if (await isAuthorized(api)) {
            return api;
        }
    }
    await grantPlan(apiUrl, DEMO_EMAIL, "pro");
    const token = await requestToken(apiUrl);
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(tokenPath, token, { mode: 0o600 });
    return createApiClient(apiUrl, token);
}

import { AuthRequest, makeRedirectUri } from "expo-auth-session";

import { createApiClient, getData } from "@/api/client";
import type { Account } from "@/models/api";

export const SIGN_IN_REDIRECT_PATH = "auth";

/** Opens the server's sign-in page in a browser session and redeems its code. Resolves to null if the user cancels. */
export async function requestSignIn(
    apiUrl: string,
    interfaceLanguage: string,
): Promise<{ token: string; account: Account } | null> {
    const api = createApiClient(apiUrl);
    // An unreachable server is reported in the app and not as the browser's error page.
    await api.GET("/health");

    const redirectUri = makeRedirectUri({ path: SIGN_IN_REDIRECT_PATH });
    const request = new AuthRequest({
        clientId: "clearleaf",
        redirectUri,
        extraParams: { ui_locales: interfaceLanguage },
    });
    const response = await request.promptAsync(
        { authorizationEndpoint: `${apiUrl}/auth/sign-in` },
        // The page keeps no cookie, and an ephemeral session spares the user iOS's consent dialog.
        { preferEphemeralSession: true },
    );
    if (response.type === "error") {
        throw new Error(`Browser session failed: error=${response.error?.code}`);
    }
    if (response.type !== "success" || !response.params.code || !request.codeVerifier) {
        return null;
    }
    const body = { code: response.params.code, codeVerifier: request.codeVerifier, redirectUri };
    return getData(api.POST("/auth/token", { body }));
}

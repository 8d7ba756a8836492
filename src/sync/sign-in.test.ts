import { openAuthSessionAsync } from "expo-web-browser";

import { NetworkError } from "@/models/errors";
import { requestSignIn } from "@/sync/sign-in";

import { API_URL, stubServer } from "../../test/stub-server";

jest.mock("expo-web-browser");
jest.mock("expo-linking", () => ({ createURL: (path) => `clearleaf://${path}` }));
jest.mock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (array) => jest.requireActual("node:crypto").randomFillSync(array),
    digestStringAsync: async (_algorithm, text) =>
        jest.requireActual("node:crypto").createHash("sha256").update(text).digest("base64"),
}));

function stubSignInServer() {
    return stubServer({ "GET /health": () => ({}), "POST /auth/token": () => ({ token: "token" }) });
}

function redirectWithState(getState) {
    openAuthSessionAsync.mockImplementation(async (url) => ({
        type: "success",
        url: `clearleaf://auth?code=authorization-code&state=${getState(new URL(url).searchParams.get("state"))}`,
    }));
}

it("redeems the redirect's code with the PKCE verifier", async () => {
    const server = stubSignInServer();
    redirectWithState((state) => state);

    await requestSignIn(API_URL, "en");

    expect(server.getRequests("POST /auth/token")[0].body).toEqual({
        code: "authorization-code",
        codeVerifier: expect.stringMatching(/^\w{43,}$/),
        redirectUri: "clearleaf://auth",
    });
});

it("refuses a redirect with another request's state", async () => {
    stubSignInServer();
    redirectWithState(() => "other");

    await expect(requestSignIn(API_URL, "en")).rejects.toThrow("state_mismatch");
});

it("resolves to null when the user closes the browser", async () => {
    stubSignInServer();
    openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

    expect(await requestSignIn(API_URL, "en")).toBeNull();
});

it("reports an unreachable server", async () => {
    stubServer();

    await expect(requestSignIn(API_URL, "en")).rejects.toThrow(NetworkError);
});

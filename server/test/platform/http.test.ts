import { afterAll, describe, expect, it, vi } from "vitest";
import { startMailServer } from "../../dev/mail-server.js";
import { Document } from "../../src/modules/documents/model.js";
import { buildDocumentRequest, createUser, generateEmail } from "../support/factories.js";
import { createSignInClient } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const ALLOWED_ORIGIN = "http://localhost:8081";

const logLines: string[] = [];
const mailServer = await startMailServer();
const server = await startTestServer({
    env: { LOG_LEVEL: "debug", SMTP_URL: mailServer.url, CORS_ORIGINS: ALLOWED_ORIGIN },
    logDestination: { write: (line) => logLines.push(line) },
});
const user = await createUser();
afterAll(() => Promise.all([server.close(), mailServer.close()]));

function postRawBody(body: string, contentType = "application/json") {
    const headers = { authorization: `Bearer ${user.token}`, "content-type": contentType };
    return server.app.inject({ method: "POST", url: "/documents", headers, body });
}

describe("GET /health", () => {
    it.each(["GET", "HEAD"] as const)("answers %s without a token", async (method) => {
        expect((await server.request(null, method, "/health")).statusCode).toBe(200);
    });
});

describe("the error format", () => {
    it.each([
        ["an unknown route", "not_found", () => server.request(null, "GET", "/unknown")],
        ["a malformed path", "validation_failed", () => server.request(user, "GET", "/documents/%zz/file")],
        ["malformed JSON", "validation_failed", () => postRawBody("{")],
        ["a __proto__ key", "validation_failed", () => postRawBody('{"__proto__": {}}')],
        ["another media type", "unsupported_media_type", () => postRawBody("text", "text/plain")],
        ["an oversized body", "payload_too_large", () => postRawBody(JSON.stringify("x".repeat(100_000)))],
    ])("applies to %s", async (_description, code, sendRequest) => {
        expect((await sendRequest()).json()).toEqual({ code, message: expect.any(String) });
    });

    it("hides the cause of an unexpected error", async () => {
        vi.spyOn(Document, "findAll").mockRejectedValueOnce(new Error("Internal detail"));

        const response = await server.request(user, "GET", "/documents");

        expect(response.json()).toEqual({ code: "internal_error", message: expect.not.stringContaining("detail") });
    });
});

describe("CORS", () => {
    it.each([
        [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
        ["http://localhost:9999", undefined],
    ])("answers a preflight from %s with %s", async (origin, expectedHeader) => {
        const headers = { origin, "access-control-request-method": "DELETE" };

        const response = await server.app.inject({ method: "OPTIONS", url: "/me", headers });

        expect(response.headers["access-control-allow-origin"]).toBe(expectedHeader);
    });
});

describe("logs", () => {
    it("hold no address, code, token or query string of a sign-in", async () => {
        const email = generateEmail();
        const { token } = await createSignInClient(server, mailServer).signIn(email);
        await server.request({ token }, "GET", "/me?state=private-state");

        const secrets = [email, `"${mailServer.getLatestMail(email)?.code}"`, token, "private-state"];

        expect(logLines.join()).toContain("/auth/token");
        expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
    });

    it("hold the cause of a failed query but not its parameters", async () => {
        await server.context.database.query("ALTER TABLE documents ADD CONSTRAINT test_check CHECK (page_count <> 7)");

        await server.request(
            user,
            "POST",
            "/documents",
            buildDocumentRequest({ title: "Private title", pageCount: 7 }),
        );

        expect(logLines.join()).toContain("test_check");
        expect(logLines.join()).not.toContain("Private title");
    });
});

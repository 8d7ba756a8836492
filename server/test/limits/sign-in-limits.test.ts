import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { startMailServer } from "../../dev/mail-server.js";
import { buildApp } from "../../src/app.js";
import { generateEmail } from "../support/factories.js";
import { dumpTables, runScheduledTask } from "../support/inspection.js";
import { buildStartRequest } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const PROXY_ADDRESS = "10.0.0.1";
const CODES_PER_IP = 30;

const mailServer = await startMailServer();
const server = await startTestServer({ env: { SMTP_URL: mailServer.url, TRUSTED_PROXIES: "10.0.0.0/8" } });
afterAll(() => Promise.all([server.close(), mailServer.close()]));

interface CodeRequest {
    remoteAddress: string;
    forwardedFor?: string;
    email?: string;
}

function requestCode({ remoteAddress, forwardedFor, email = generateEmail() }: CodeRequest, app = server.app) {
    const headers = forwardedFor ? { "x-forwarded-for": forwardedFor } : {};
    return app.inject({ method: "POST", url: "/auth/start", remoteAddress, headers, body: buildStartRequest(email) });
}

function requestCodes(count: number, request: CodeRequest) {
    return Promise.all(Array.from({ length: count }, () => requestCode(request)));
}

const expireCounters = () => server.context.database.query("UPDATE usage_counters SET expires_at = '2000-01-01'");

describe("sign-in code limits", () => {
    it("sends 5 of 8 concurrent codes to one address", async () => {
        const responses = await requestCodes(8, { remoteAddress: "192.0.2.1", email: generateEmail() });

        expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(5);
    });

    it("names the limit and when to retry", async () => {
        const request = { remoteAddress: "192.0.2.2", email: generateEmail() };
        await requestCodes(5, request);

        const response = await requestCode(request);

        expect(response.json()).toEqual({ code: "rate_limited", message: expect.stringContaining("5 sign-in codes") });
        expect(Number(response.headers["retry-after"])).toBeGreaterThan(800);
    });

    it("sends 30 codes for one IP address", async () => {
        const responses = await requestCodes(CODES_PER_IP + 2, { remoteAddress: "192.0.2.3" });

        expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(CODES_PER_IP);
    });

    it("counts the addresses of one IPv6 network together", async () => {
        await requestCodes(CODES_PER_IP, { remoteAddress: "2001:db8::1" });

        expect((await requestCode({ remoteAddress: "2001:db8::2" })).statusCode).toBe(429);
    });

    it("counts the clients behind a trusted proxy separately", async () => {
        await requestCodes(CODES_PER_IP, { remoteAddress: PROXY_ADDRESS, forwardedFor: "192.0.2.4" });

        expect((await requestCode({ remoteAddress: PROXY_ADDRESS, forwardedFor: "192.0.2.5" })).statusCode).toBe(200);
    });

    it("ignores the addresses that a client prepends behind a trusted proxy", async () => {
        await requestCodes(CODES_PER_IP, { remoteAddress: PROXY_ADDRESS, forwardedFor: "192.0.2.6" });

        const response = await requestCode({ remoteAddress: PROXY_ADDRESS, forwardedFor: "192.0.2.7, 192.0.2.6" });

        expect(response.statusCode).toBe(429);
    });

    it("ignores X-Forwarded-For from an untrusted peer", async () => {
        await requestCodes(CODES_PER_IP, { remoteAddress: "192.0.2.8" });

        expect((await requestCode({ remoteAddress: "192.0.2.8", forwardedFor: "192.0.2.9" })).statusCode).toBe(429);
    });

    it("is shared with a second API instance", async () => {
        const secondApp = await buildApp(server.context);
        onTestFinished(() => secondApp.close());
        const request = { remoteAddress: "192.0.2.10", email: generateEmail() };
        await requestCodes(5, request);

        expect((await requestCode(request, secondApp)).statusCode).toBe(429);
    });

    it("sends codes again after the window", async () => {
        const request = { remoteAddress: "192.0.2.11", email: generateEmail() };
        await requestCodes(6, request);
        await expireCounters();

        expect((await requestCode(request)).statusCode).toBe(200);
    });

    it("has its expired counters deleted on a schedule", async () => {
        await requestCode({ remoteAddress: "192.0.2.12" });
        await expireCounters();

        await runScheduledTask(server, "delete_expired_counters");

        expect(await dumpTables(server)).not.toHaveProperty("usage_counters");
    });
});

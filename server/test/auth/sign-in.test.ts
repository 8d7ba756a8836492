import { afterAll, describe, expect, it } from "vitest";
import { startMailServer } from "../../dev/mail-server.js";
import { SignInAttempt } from "../../src/modules/auth/model.js";
import { generateEmail } from "../support/factories.js";
import { dumpTables, runScheduledTask } from "../support/inspection.js";
import { buildStartRequest, createSignInClient } from "../support/sign-in.js";
import { startTestServer } from "../support/test-server.js";

const mailServer = await startMailServer();
const server = await startTestServer({ env: { SMTP_URL: mailServer.url, SIGN_IN_CODES_PER_IP: "1000" } });
const { requestCode, requestAuthorization, signIn } = createSignInClient(server, mailServer);
afterAll(() => Promise.all([server.close(), mailServer.close()]));

const postStart = (body: object) => server.request(null, "POST", "/auth/start", body);
const postVerify = (body: object) => server.request(null, "POST", "/auth/verify", body);
const postToken = (body: object) => server.request(null, "POST", "/auth/token", body);
const expireAttempts = (email: string) => SignInAttempt.update({ expiresAt: new Date(0) }, { where: { email } });

describe("sign-in", () => {
    it("creates a Free account and a working token", async () => {
        const email = generateEmail();

        const session = await signIn(email);

        const response = await server.request(session, "GET", "/me");
        expect(response.json()).toMatchObject({ email, plan: "free", quota: { used: 0, limit: 2 } });
    });

    it("finds the same account whatever the case and padding of the address", async () => {
        const email = generateEmail();
        const firstSession = await signIn(email);

        const secondSession = await signIn(` ${email.toUpperCase()} `);

        expect(secondSession.account.id).toBe(firstSession.account.id);
    });

    it("stores no code or token in plain text", async () => {
        const { attemptToken, code } = await requestCode(generateEmail());
        const authorization = await requestAuthorization(generateEmail());
        const { token } = await signIn(generateEmail());

        const dump = JSON.stringify(await dumpTables(server));

        expect([attemptToken, `,${code},`, authorization.code, token].filter((value) => dump.includes(value))).toEqual(
            [],
        );
    });
});

describe("POST /auth/start", () => {
    it("writes the email in the requested language", async () => {
        const email = generateEmail();

        await postStart({ ...buildStartRequest(email), locale: "de" });

        expect(mailServer.getLatestMail(email)?.subject).toBe("Dein Anmeldecode für Clearleaf");
    });

    it("refuses a redirect URI outside the allowlist", async () => {
        const response = await postStart({ ...buildStartRequest(generateEmail()), redirectUri: "other://auth" });

        expect(response.json()).toMatchObject({ code: "validation_failed" });
    });

    it.each(["", "name", "a@example.test,b@example.test", "a@example.test\r\nBcc: b@example.test"])(
        "refuses the address %j",
        async (email) => {
            const response = await postStart(buildStartRequest(email));

            expect(response.json()).toMatchObject({ code: "validation_failed" });
        },
    );
});

describe("POST /auth/verify", () => {
    it("refuses a wrong code", async () => {
        const attempt = await requestCode(generateEmail());

        const response = await postVerify({ ...attempt, code: "wrong" });

        expect(response.json()).toMatchObject({ code: "invalid_code" });
    });

    it("accepts the right code on the fifth guess", async () => {
        const attempt = await requestCode(generateEmail());
        await Promise.all(Array.from({ length: 4 }, () => postVerify({ ...attempt, code: "wrong" })));

        const response = await postVerify(attempt);

        expect(response.statusCode).toBe(200);
    });

    it("refuses the right code after five wrong guesses", async () => {
        const attempt = await requestCode(generateEmail());
        await Promise.all(Array.from({ length: 5 }, () => postVerify({ ...attempt, code: "wrong" })));

        const response = await postVerify(attempt);

        expect(response.json()).toMatchObject({ code: "too_many_attempts" });
    });

    it("accepts a code once among concurrent requests", async () => {
        const attempt = await requestCode(generateEmail());

        const responses = await Promise.all([postVerify(attempt), postVerify(attempt), postVerify(attempt)]);

        expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400]);
    });

    it("refuses an expired code", async () => {
        const email = generateEmail();
        const attempt = await requestCode(email);
        await expireAttempts(email);

        const response = await postVerify(attempt);

        expect(response.json()).toMatchObject({ code: "expired_code" });
    });
});

describe("POST /auth/token", () => {
    it.each([{ codeVerifier: "x".repeat(43) }, { redirectUri: "other://auth" }, { code: "unknown" }])(
        "refuses a request with %j",
        async (overrides) => {
            const authorization = await requestAuthorization(generateEmail());

            const response = await postToken({ ...authorization, ...overrides });

            expect(response.json()).toMatchObject({ code: "invalid_grant" });
        },
    );

    it("accepts an authorization code once among concurrent requests", async () => {
        const authorization = await requestAuthorization(generateEmail());

        const responses = await Promise.all([postToken(authorization), postToken(authorization)]);

        expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
    });

    it("refuses an expired authorization code", async () => {
        const email = generateEmail();
        const authorization = await requestAuthorization(email);
        await expireAttempts(email);

        const response = await postToken(authorization);

        expect(response.json()).toMatchObject({ code: "invalid_grant" });
    });
});

describe("scheduled clean-up", () => {
    it("deletes only the expired codes", async () => {
        const emails = [generateEmail(), generateEmail()] as const;
        await Promise.all(emails.map(requestCode));
        await expireAttempts(emails[0]);

        await runScheduledTask(server, "delete_expired_credentials");

        expect(await SignInAttempt.findAll({ where: { email: [...emails] } })).toMatchObject([{ email: emails[1] }]);
    });
});

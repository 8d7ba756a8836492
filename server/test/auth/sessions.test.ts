import { addDays } from "date-fns/addDays";
import { afterAll, describe, expect, it } from "vitest";
import { RevokedToken, Session } from "../../src/modules/auth/model.js";
import { createSession } from "../../src/modules/auth/sessions.js";
import { createUser } from "../support/factories.js";
import { runScheduledTask } from "../support/inspection.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(() => server.close());

async function createUserWithSessionExpiry(expiresAt: Date) {
    const user = await createUser();
    await Session.update({ expiresAt }, { where: { userId: user.id } });
    return user;
}

describe("sessions", () => {
    it("refuses an unknown token", async () => {
        const response = await server.request({ token: "unknown" }, "GET", "/me");

        expect(response.json()).toMatchObject({ code: "unauthorized" });
    });

    it("refuses an expired token", async () => {
        const user = await createUserWithSessionExpiry(new Date(0));

        const response = await server.request(user, "GET", "/me");

        expect(response.json()).toMatchObject({ code: "unauthorized" });
    });

    it("extends a session that is in use", async () => {
        const user = await createUserWithSessionExpiry(addDays(new Date(), 1));

        await server.request(user, "GET", "/me");

        const session = await Session.findOne({ where: { userId: user.id }, rejectOnEmpty: true });
        expect(session.expiresAt.getTime()).toBeGreaterThan(addDays(new Date(), 89).getTime());
    });

    it("ends the session at sign-out", async () => {
        const user = await createUser();

        await server.request(user, "POST", "/auth/signout");

        expect((await server.request(user, "GET", "/me")).statusCode).toBe(401);
    });

    it("keeps another phone's session at sign-out", async () => {
        const user = await createUser();
        const otherPhone = { token: await createSession(user.id) };

        await server.request(user, "POST", "/auth/signout");

        expect((await server.request(otherPhone, "GET", "/me")).statusCode).toBe(200);
    });
});

describe("scheduled clean-up", () => {
    it("deletes only the expired sessions", async () => {
        const expiredUser = await createUserWithSessionExpiry(new Date(0));
        const activeUser = await createUser();

        await runScheduledTask(server, "delete_expired_credentials");

        const sessions = await Session.findAll({ where: { userId: [expiredUser.id, activeUser.id] } });
        expect(sessions).toMatchObject([{ userId: activeUser.id }]);
    });

    it("deletes revoked tokens after their retention period", async () => {
        await RevokedToken.create({ tokenHash: "expired", expiresAt: new Date(0) });

        await runScheduledTask(server, "delete_expired_credentials");

        expect(await RevokedToken.count()).toBe(0);
    });
});

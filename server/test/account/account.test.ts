import { afterAll, describe, expect, it } from "vitest";
import { MEGABYTE } from "../../src/modules/account/plans.js";
import { createUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(() => server.close());

describe("GET /me", () => {
    it.each([
        { plan: "free", quota: { limit: 2 }, maxFileSizeBytes: 5 * MEGABYTE, canExport: false },
        { plan: "pro", quota: { limit: 50 }, maxFileSizeBytes: 25 * MEGABYTE, canExport: true },
        { plan: "max", quota: { limit: null }, maxFileSizeBytes: 25 * MEGABYTE, canExport: true },
    ] as const)("reports the limits of $plan", async (expected) => {
        const user = await createUser({ plan: expected.plan });

        const response = await server.request(user, "GET", "/me");

        expect(response.json()).toMatchObject(expected);
    });

    it("reports an expired plan as Free", async () => {
        const user = await createUser({ plan: "pro", planExpiresAt: new Date(0) });

        const response = await server.request(user, "GET", "/me");

        expect(response.json()).toMatchObject({ plan: "free", planExpiresAt: null, canExport: false });
    });
});

describe("PATCH /me", () => {
    it("stores the default language", async () => {
        const user = await createUser();

        await server.request(user, "PATCH", "/me", { defaultLanguage: "de" });

        expect((await server.request(user, "GET", "/me")).json()).toMatchObject({ defaultLanguage: "de" });
    });

    it("does not change the plan", async () => {
        const user = await createUser();

        const response = await server.request(user, "PATCH", "/me", { defaultLanguage: "de", plan: "max" });

        expect(response.json()).toMatchObject({ plan: "free" });
    });
});

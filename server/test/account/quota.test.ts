import { afterAll, describe, expect, it } from "vitest";
import { chargeQuota, getPeriodEnd } from "../../src/modules/account/quota.js";
import { createDocument, createUser, type TestUser } from "../support/factories.js";
import { createScenarios } from "../support/scenarios.js";
import { startTestServer } from "../support/test-server.js";

const FUTURE = new Date("2999-01-01");
const PAST = new Date("2000-01-01");

const server = await startTestServer();
const { getUsedQuota } = createScenarios(server);
afterAll(() => server.close());

function chargeDocuments(user: TestUser, documents: { id: string }[]) {
    const documentIds = documents.map(({ id }) => id);
    return server.context.database.transaction((transaction) => chargeQuota(user.id, documentIds, transaction));
}

describe("getPeriodEnd", () => {
    it.each([
        ["2027-01-31", "2027-01-31T00:00:00Z", "2027-02-28"],
        ["2027-01-31", "2027-02-27T23:59:59Z", "2027-02-28"],
        ["2027-01-31", "2027-02-28T00:00:00Z", "2027-03-31"],
        ["2027-01-31", "2028-02-01T00:00:00Z", "2028-02-29"],
        ["2027-01-15", "2027-12-20T00:00:00Z", "2028-01-15"],
    ])("for a start on %s, at %s, is %s", (periodStart, now, expected) => {
        expect(getPeriodEnd(periodStart, new Date(now))).toEqual(new Date(expected));
    });
});

describe("chargeQuota", () => {
    it("counts a Document once", async () => {
        const user = await createUser();
        const document = await createDocument(user);
        await chargeDocuments(user, [document]);

        await chargeDocuments(user, [document]);

        expect(await getUsedQuota(user)).toBe(1);
    });

    it("charges none of several Documents that do not all fit", async () => {
        const user = await createUser();
        const documents = await Promise.all([createDocument(user), createDocument(user), createDocument(user)]);

        await expect(chargeDocuments(user, documents)).rejects.toMatchObject({ code: "quota_exceeded" });

        expect(await getUsedQuota(user)).toBe(0);
    });

    it("allows a counted Document when the quota is used up", async () => {
        const user = await createUser({ docsUsedThisPeriod: 1, quotaResetsAt: FUTURE });
        const document = await createDocument(user);
        await chargeDocuments(user, [document]);

        await expect(chargeDocuments(user, [document])).resolves.toMatchObject({ docsUsedThisPeriod: 2 });
    });

    it("starts from zero in a new period", async () => {
        const user = await createUser({ docsUsedThisPeriod: 2, quotaResetsAt: PAST });

        await chargeDocuments(user, [await createDocument(user)]);

        expect(await getUsedQuota(user)).toBe(1);
    });

    it.each([
        { plan: "free", planExpiresAt: null, docsUsedThisPeriod: 2 },
        { plan: "pro", planExpiresAt: null, docsUsedThisPeriod: 50 },
        { plan: "max", planExpiresAt: PAST, docsUsedThisPeriod: 2 },
    ] as const)("refuses a new Document for %j", async (attributes) => {
        const user = await createUser({ ...attributes, quotaResetsAt: FUTURE });

        const charge = chargeDocuments(user, [await createDocument(user)]);

        await expect(charge).rejects.toMatchObject({ code: "quota_exceeded" });
    });

    it("has no limit on Max", async () => {
        const user = await createUser({ plan: "max", docsUsedThisPeriod: 1000, quotaResetsAt: FUTURE });

        await chargeDocuments(user, [await createDocument(user)]);

        expect(await getUsedQuota(user)).toBe(1001);
    });

    it("refuses a Document without Sections", async () => {
        const user = await createUser();

        const charge = chargeDocuments(user, [await createDocument(user, { sections: [] })]);

        await expect(charge).rejects.toMatchObject({ code: "sections_missing" });
    });

    it("refunds nothing when the Document is deleted", async () => {
        const user = await createUser();
        const document = await createDocument(user);
        await chargeDocuments(user, [document]);

        await server.request(user, "DELETE", `/documents/${document.id}`);

        expect(await getUsedQuota(user)).toBe(1);
    });
});

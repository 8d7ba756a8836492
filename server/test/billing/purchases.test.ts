import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";
import type { Account } from "../../src/modules/account/schemas.js";
import { grantPlan } from "../../src/modules/billing/entitlements.js";
import { Purchase } from "../../src/modules/billing/model.js";
import type { ReceiptVerifier, VerifiedReceipt } from "../../src/modules/billing/receipt-verifier.js";
import { createUser, type TestUser } from "../support/factories.js";
import { runScheduledTask } from "../support/inspection.js";
import { startTestServer } from "../support/test-server.js";

const YESTERDAY = addDays(new Date(), -1);
const NEXT_MONTH = addDays(new Date(), 30);

const subscriptions = new Map<string, VerifiedReceipt>();
const receiptVerifier = vi.fn<ReceiptVerifier>((_store, receipt) =>
    Promise.resolve(subscriptions.get(receipt) ?? null),
);
const server = await startTestServer({ receiptVerifier });
beforeEach(() => void receiptVerifier.mockReset());
afterAll(() => server.close());

function createSubscription(overrides: Partial<VerifiedReceipt> = {}) {
    const subscription = {
        transactionId: randomUUID(),
        productId: "clearleaf.pro.monthly",
        expiresAt: NEXT_MONTH,
        isRefunded: false,
        ...overrides,
    };
    subscriptions.set(subscription.transactionId, subscription);
    return subscription;
}

function submitReceipt(user: TestUser, { transactionId }: { transactionId: string }) {
    return server.request(user, "POST", "/purchases", { store: "apple", receipt: transactionId });
}

async function createSubscriber(overrides?: Partial<VerifiedReceipt>) {
    const user = await createUser();
    const subscription = createSubscription(overrides);
    await submitReceipt(user, subscription);
    return { user, subscription };
}

async function getPlan(user: TestUser) {
    return (await server.request(user, "GET", "/me")).json<Account>().plan;
}

describe("POST /purchases", () => {
    it("applies the plan of a verified receipt", async () => {
        const response = await submitReceipt(await createUser(), createSubscription());

        expect(response.json()).toMatchObject({ plan: "pro", planExpiresAt: NEXT_MONTH.toISOString() });
    });

    it("records a restored receipt once", async () => {
        const { user, subscription } = await createSubscriber();

        await submitReceipt(user, subscription);

        expect(await Purchase.count({ where: { userId: user.id } })).toBe(1);
    });

    it("records nothing for a receipt that the store rejects", async () => {
        const user = await createUser();

        const response = await submitReceipt(user, { transactionId: "unknown" });

        expect(response.json()).toMatchObject({ code: "invalid_receipt" });
        expect(await Purchase.count({ where: { userId: user.id } })).toBe(0);
    });

    it("refuses an unknown product", async () => {
        const response = await submitReceipt(await createUser(), createSubscription({ productId: "other" }));

        expect(response.json()).toMatchObject({ code: "invalid_receipt" });
    });

    it("refuses a receipt that another account uses", async () => {
        const { subscription } = await createSubscriber();

        const response = await submitReceipt(await createUser(), subscription);

        expect(response.json()).toMatchObject({ code: "invalid_receipt" });
    });

    it("keeps the higher of two plans", async () => {
        const { user } = await createSubscriber({ productId: "clearleaf.max.monthly" });

        const response = await submitReceipt(user, createSubscription());

        expect(response.json()).toMatchObject({ plan: "max" });
    });

    it("answers 503 while the store is unreachable", async () => {
        receiptVerifier.mockRejectedValue(new Error("Connection refused"));

        const response = await submitReceipt(await createUser(), createSubscription());

        expect(response.json()).toMatchObject({ code: "service_unavailable" });
    });
});

describe("the scheduled refresh", () => {
    it.each([
        { change: { isRefunded: true }, state: "refunded" },
        { change: { expiresAt: YESTERDAY }, state: "expired" },
    ])("returns a user to Free when the Purchase is $state", async ({ change, state }) => {
        const { user, subscription } = await createSubscriber();
        Object.assign(subscription, change);

        await runScheduledTask(server, "refresh_purchases");

        expect(await getPlan(user)).toBe("free");
        expect(await Purchase.findOne({ where: { userId: user.id } })).toMatchObject({ state });
    });

    it("restores the plan after a late renewal", async () => {
        const { user, subscription } = await createSubscriber({ expiresAt: YESTERDAY });
        subscription.expiresAt = NEXT_MONTH;

        await runScheduledTask(server, "refresh_purchases");

        expect(await getPlan(user)).toBe("pro");
    });

    it("keeps the plan while the store is unreachable", async () => {
        const { user } = await createSubscriber();
        receiptVerifier.mockRejectedValue(new Error("Connection refused"));

        await runScheduledTask(server, "refresh_purchases");

        expect(await getPlan(user)).toBe("pro");
    });

    it("keeps a granted plan after a refund", async () => {
        const { user, subscription } = await createSubscriber({ productId: "clearleaf.max.monthly" });
        await grantPlan(server.context.database, user.id, { plan: "pro", planExpiresAt: null });
        subscription.isRefunded = true;

        await runScheduledTask(server, "refresh_purchases");

        expect(await getPlan(user)).toBe("pro");
    });

    it("falls back to the granted plan when a higher one has expired", async () => {
        const user = await createUser({ plan: "max", planExpiresAt: YESTERDAY, grantedPlan: "pro" });

        await runScheduledTask(server, "refresh_purchases");

        expect(await getPlan(user)).toBe("pro");
    });
});

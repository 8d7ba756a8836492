import { comingSoonBilling } from "@/services/billing";

import { createAccount } from "./factories";

/** Far in the future, so that the period is current whenever the tests run. Shown as "February 4". */
const RESETS_AT = "2099-02-04T12:00:00.000Z";

const PAID_LIMITS = { maxFileSizeBytes: 25 * 1024 * 1024, canExport: true };
const DOCUMENT_LIMITS = { free: 2, pro: 50, max: null };

export const RECEIPT = { store: "apple", receipt: "receipt" };

export function createPlanAccount({ plan = "free", used = 0, ...overrides } = {}) {
    return createAccount({
        plan,
        quota: { used, limit: DOCUMENT_LIMITS[plan], resetsAt: RESETS_AT },
        ...(plan === "free" ? {} : PAID_LIMITS),
        ...overrides,
    });
}

/** A store in which both plans are on sale. */
export function createOpenBilling(overrides = {}) {
    return {
        listProducts: async () =>
            (await comingSoonBilling.listProducts()).map((product) => ({ ...product, price: "$7.99" })),
        purchase: jest.fn(async () => RECEIPT),
        restore: async () => [RECEIPT],
        ...overrides,
    };
}

import type { AppContext } from "../src/context.js";
import { PLANS, type Plan } from "../src/modules/account/plans.js";
import { findOrCreateUser } from "../src/modules/account/service.js";
import { grantPlan } from "../src/modules/billing/entitlements.js";

export const TEST_LOGINS = PLANS.map((plan) => ({ email: `${plan}@clearleaf.test`, plan }));

/** Grants a plan without expiry, creating the account if needed. */
export async function seedUser(
    { database }: AppContext,
    { email, plan }: { email: string; plan: Plan },
): Promise<void> {
    const user = await findOrCreateUser(email);
    await grantPlan(database, user.id, { plan, planExpiresAt: null });
}

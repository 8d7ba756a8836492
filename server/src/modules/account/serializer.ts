import type { User } from "./model.js";
import { getEffectivePlan, getPlanLimits } from "./plans.js";
import { getQuota } from "./quota.js";
import type { Account } from "./schemas.js";

/** Describes a user with the plan and the quota that apply now. */
export function serializeAccount(user: User): Account {
    const plan = getEffectivePlan(user);
    const { maxFileSizeBytes, canExport } = getPlanLimits(user);
    const quota = getQuota(user);
    return {
        id: user.id,
        email: user.email,
        plan,
        planExpiresAt: plan === "free" ? null : (user.planExpiresAt?.toISOString() ?? null),
        defaultLanguage: user.defaultLanguage,
        quota: { ...quota, resetsAt: quota.resetsAt.toISOString() },
        maxFileSizeBytes,
        canExport,
    };
}

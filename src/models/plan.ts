import type { Account, Plan } from "@/models/api";

const PLANS_ASCENDING: Plan[] = ["free", "pro", "max"];

/** The usage of a plan that has a monthly limit. */
export interface Quota {
    usedCount: number;
    remainingCount: number;
    limit: number;
    /** Null when the stored period has ended and the server has not been reached since. */
    resetsAt: string | null;
}

/** Tells whether `plan` offers more than `currentPlan`. */
export function isUpgrade(plan: Plan, currentPlan: Plan): boolean {
    return PLANS_ASCENDING.indexOf(plan) > PLANS_ASCENDING.indexOf(currentPlan);
}

/** Returns the quota that applies at `now`, or null if the plan is unlimited. */
export function getQuota({ quota: { used, limit, resetsAt } }: Account, now: Date = new Date()): Quota | null {
    if (limit === null) {
        return null;
    }
    if (new Date(resetsAt) <= now) {
        return { usedCount: 0, remainingCount: limit, limit, resetsAt: null };
    }
    // `used` exceeds `limit` after a paid plan expires in mid-period.
    const usedCount = Math.min(used, limit);
    return { usedCount, remainingCount: limit - usedCount, limit, resetsAt };
}

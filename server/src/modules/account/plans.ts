import { z } from "zod";

export const MEGABYTE = 1024 * 1024;

/** The plans in ascending order. */
export const PLANS = ["free", "pro", "max"] as const;

export const planSchema = z.enum(PLANS).meta({ id: "Plan" });

export type Plan = z.infer<typeof planSchema>;

export interface PlanHolder {
    plan: Plan;
    planExpiresAt: Date | null;
}

interface PlanLimits {
    /** Null means unlimited. */
    documentsPerPeriod: number | null;
    maxFileSizeBytes: number;
    canExport: boolean;
    /** A lower number runs first. */
    jobPriority: number;
}

const LIMITS_BY_PLAN: Record<Plan, PlanLimits> = {
    free: { documentsPerPeriod: 2, maxFileSizeBytes: 5 * MEGABYTE, canExport: false, jobPriority: 1 },
    pro: { documentsPerPeriod: 50, maxFileSizeBytes: 25 * MEGABYTE, canExport: true, jobPriority: 1 },
    max: { documentsPerPeriod: null, maxFileSizeBytes: 25 * MEGABYTE, canExport: true, jobPriority: 0 },
};

/** Returns the plan that applies now: an expired plan is Free. */
export function getEffectivePlan({ plan, planExpiresAt }: PlanHolder): Plan {
    return planExpiresAt && planExpiresAt <= new Date() ? "free" : plan;
}

/** Returns the limits of the plan that applies now. */
export function getPlanLimits(user: PlanHolder): PlanLimits {
    return LIMITS_BY_PLAN[getEffectivePlan(user)];
}

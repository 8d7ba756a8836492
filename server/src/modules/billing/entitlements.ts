import { Op, type Sequelize, type Transaction } from "sequelize";
import { User } from "../account/model.js";
import { getEffectivePlan, PLANS, type Plan, type PlanHolder } from "../account/plans.js";
import { lockUser } from "../account/service.js";
import { Purchase } from "./model.js";

export const PLAN_BY_PRODUCT_ID = new Map<string, Plan>([
    ["clearleaf.pro.monthly", "pro"],
    ["clearleaf.max.monthly", "max"],
]);

function getExpiryTime({ planExpiresAt }: PlanHolder): number {
    return planExpiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

function compareEntitlements(first: PlanHolder, second: PlanHolder): number {
    return PLANS.indexOf(first.plan) - PLANS.indexOf(second.plan) || getExpiryTime(first) - getExpiryTime(second);
}

/** Sets a locked user's plan to the highest unexpired one among the granted plan and the active Purchases. */
export async function recomputePlan(user: User, transaction: Transaction): Promise<User> {
    const purchases = await Purchase.findAll({ where: { userId: user.id, state: "active" }, transaction });
    const entitlements: PlanHolder[] = [
        { plan: user.grantedPlan, planExpiresAt: user.grantedPlanExpiresAt },
        ...purchases.map(({ productId, expiresAt }) => ({
            plan: PLAN_BY_PRODUCT_ID.get(productId) ?? "free",
            planExpiresAt: expiresAt,
        })),
    ];
    const highest = entitlements
        .filter((entitlement) => getEffectivePlan(entitlement) !== "free")
        .sort(compareEntitlements)
        .at(-1);
    return user.update(highest ?? { plan: "free", planExpiresAt: null }, { transaction });
}

/** Gives a user a plan without a Purchase; granting Free withdraws an earlier grant. */
export function grantPlan(database: Sequelize, userId: string, grant: PlanHolder): Promise<User> {
    return database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        await user.update({ grantedPlan: grant.plan, grantedPlanExpiresAt: grant.planExpiresAt }, { transaction });
        return recomputePlan(user, transaction);
    });
}

/** Moves each user whose plan has expired to their next entitlement, or to Free. */
export async function recomputeExpiredPlans(database: Sequelize): Promise<void> {
    const users = await User.findAll({ where: { planExpiresAt: { [Op.lte]: new Date() } }, attributes: ["id"] });
    for (const { id } of users) {
        await database.transaction(async (transaction) => recomputePlan(await lockUser(id, transaction), transaction));
    }
}

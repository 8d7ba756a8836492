import { utc } from "@date-fns/utc";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import type { Transaction } from "sequelize";
import { ApiError } from "../../errors.js";
import { Document } from "../documents/model.js";
import { assertHasSections, getOwnedDocuments } from "../documents/ownership.js";
import type { User } from "./model.js";
import { getPlanLimits } from "./plans.js";
import { lockUser } from "./service.js";

interface Quota {
    used: number;
    limit: number | null;
    resetsAt: Date;
}

/** Returns the first monthly anniversary of `periodStart` after `now`, clamped to the last day of a shorter month. */
export function getPeriodEnd(periodStart: string, now: Date): Date {
    const monthCount = differenceInCalendarMonths(now, periodStart, { in: utc });
    const anniversary = addMonths(periodStart, monthCount, { in: utc });
    const periodEnd = anniversary > now ? anniversary : addMonths(periodStart, monthCount + 1, { in: utc });
    return new Date(periodEnd);
}

/** Returns the user's usage in the current period. */
export function getQuota(user: User): Quota {
    const now = new Date();
    const isCurrentPeriod = user.quotaResetsAt !== null && now < user.quotaResetsAt;
    return {
        used: isCurrentPeriod ? user.docsUsedThisPeriod : 0,
        limit: getPlanLimits(user).documentsPerPeriod,
        resetsAt: getPeriodEnd(user.quotaPeriodStart, now),
    };
}

/** Charges all of the uncounted Documents or none of them, and returns the user's locked row. */
export async function chargeQuota(
    userId: string,
    documentIds: readonly string[],
    transaction: Transaction,
): Promise<User> {
    const user = await lockUser(userId, transaction);
    const documents = await getOwnedDocuments(userId, documentIds, transaction);
    documents.forEach(assertHasSections);
    const uncountedIds = documents.filter((document) => !document.countedInQuota).map(({ id }) => id);
    if (uncountedIds.length === 0) {
        return user;
    }
    const { used, limit, resetsAt } = getQuota(user);
    if (limit !== null && used + uncountedIds.length > limit) {
        throw new ApiError(
            "quota_exceeded",
            `${used} of ${limit} Documents are used this period, and the request needs ${uncountedIds.length} more.`,
        );
    }
    await Document.update({ countedInQuota: true }, { where: { id: uncountedIds }, transaction });
    return user.update({ docsUsedThisPeriod: used + uncountedIds.length, quotaResetsAt: resetsAt }, { transaction });
}

import { utc } from "@date-fns/utc";
import { addMinutes } from "date-fns/addMinutes";
import { endOfDay } from "date-fns/endOfDay";
import type { Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { User } from "../account/model.js";
import { getEffectivePlan } from "../account/plans.js";
import { enforceRateLimit, incrementCounter, readCounter } from "./counters.js";

function getDailyBudgetKey(userId: string): string {
    return `daily_characters:${userId}`;
}

function getDailyLimit({ config }: AppContext, user: User): number {
    return config.limits.dailyCharacters[getEffectivePlan(user)];
}

/** Returns an `onRequest` hook that counts the request against the user's AI requests per minute. */
export function limitAiRequests(context: AppContext): (request: { user: User }) => Promise<void> {
    return async ({ user }) => {
        await enforceRateLimit(context, {
            key: `ai_requests:${user.id}`,
            userId: user.id,
            expiresAt: addMinutes(new Date(), 1),
            limit: context.config.limits.aiRequestsPerMinute,
            description: "AI requests a minute",
        });
    };
}

/** Throws `daily_limit_reached` if the user's characters for the current UTC day are spent. */
export async function assertDailyBudget(context: AppContext, user: User, transaction?: Transaction): Promise<void> {
    const limit = getDailyLimit(context, user);
    if ((await readCounter(context, getDailyBudgetKey(user.id), transaction)) >= limit) {
        throw new ApiError("daily_limit_reached", `The limit is ${limit} characters a day; it resets at 00:00 UTC.`);
    }
}

/** Counts characters that are about to be sent to Gemini, and returns whether they fit the user's daily budget. */
export async function consumeDailyBudget(
    context: AppContext,
    userId: string,
    characterCount: number,
): Promise<boolean> {
    const user = await User.findByPk(userId);
    if (!user) {
        return false;
    }
    const expiresAt = new Date(endOfDay(new Date(), { in: utc }));
    const counter = { key: getDailyBudgetKey(userId), userId, expiresAt };
    const { total } = await incrementCounter(context, counter, characterCount);
    return total <= getDailyLimit(context, user);
}

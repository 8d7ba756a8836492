import type { AppContext } from "../context.js";
import { consumeDailyBudget } from "../modules/limits/ai-limits.js";
import { AiError } from "./ai-error.js";
import { createGeminiClient, type GeminiClient } from "./client.js";

/** Creates the client of one job: its requests count against the user's daily budget, and abort with `signal`. */
export function createUserGeminiClient(context: AppContext, userId: string, signal: AbortSignal): GeminiClient {
    const gemini = createGeminiClient(context.config.gemini);
    return {
        async generate(request) {
            if (!signal.aborted && !(await consumeDailyBudget(context, userId, request.input.length))) {
                throw new AiError("daily_limit_reached", `User ${userId} has reached the daily character limit`);
            }
            return gemini.generate({ ...request, signal });
        },
    };
}

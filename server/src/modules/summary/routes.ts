import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema } from "../../schemas.js";
import { limitAiRequests } from "../limits/ai-limits.js";
import { resultSchema } from "../results/schemas.js";
import { summarizeBodySchema } from "./schemas.js";
import { startSummary } from "./service.js";

/** Registers the route that starts a summary. */
export function registerSummaryRoutes(app: App, context: AppContext): void {
    app.post(
        "/documents/:id/summarize",
        {
            onRequest: limitAiRequests(context),
            schema: {
                operationId: "summarizeDocument",
                summary: "Start a summary; repeatable by its ID",
                params: idParamsSchema,
                body: summarizeBodySchema,
                response: { 200: resultSchema },
            },
        },
        ({ user, params, body }) => startSummary(context, user.id, params.id, body),
    );
}

import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema, noContentSchema, revisionQuerySchema } from "../../schemas.js";
import { limitAiRequests } from "../limits/ai-limits.js";
import { resultChangesSchema, resultListSchema, resultSchema } from "./schemas.js";
import { deleteResult, getResultChanges, listResults, retryResult, stopResult } from "./service.js";

/** Registers the routes that translations and summaries share. */
export function registerResultRoutes(app: App, context: AppContext): void {
    app.get(
        "/results",
        { schema: { operationId: "listResults", summary: "List the Results", response: { 200: resultListSchema } } },
        ({ user }) => listResults(user.id),
    );

    app.get(
        "/results/:id",
        {
            schema: {
                operationId: "getResultChanges",
                summary: "Get a Result with the content that changed after a revision",
                params: idParamsSchema,
                querystring: revisionQuerySchema,
                response: { 200: resultChangesSchema },
            },
        },
        ({ user, params, query }) => getResultChanges(user.id, params.id, query.afterRevision),
    );

    app.post(
        "/results/:id/retry",
        {
            onRequest: limitAiRequests(context),
            schema: {
                operationId: "retryResult",
                summary: "Resume a failed or stopped Result, at no quota charge",
                params: idParamsSchema,
                response: { 200: resultSchema },
            },
        },
        ({ user, params }) => retryResult(context, user.id, params.id),
    );

    app.post(
        "/results/:id/stop",
        {
            schema: {
                operationId: "stopResult",
                summary: "Stop a Result and keep its content",
                params: idParamsSchema,
                response: { 200: resultSchema },
            },
        },
        ({ user, params }) => stopResult(context, user.id, params.id),
    );

    app.delete(
        "/results/:id",
        {
            schema: {
                operationId: "deleteResult",
                summary: "Delete a Result",
                params: idParamsSchema,
                response: { 204: noContentSchema },
            },
        },
        async ({ user, params }, reply) => {
            await deleteResult(user.id, params.id);
            return reply.code(204).send();
        },
    );
}

import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema } from "../../schemas.js";
import { limitAiRequests } from "../limits/ai-limits.js";
import { resultSchema } from "../results/schemas.js";
import { glossaryEditSchema, translateBodySchema } from "./schemas.js";
import { editGlossary, startTranslation } from "./service.js";

/** Registers the routes that start a translation and edit its glossary. */
export function registerTranslationRoutes(app: App, context: AppContext): void {
    app.post(
        "/documents/:id/translate",
        {
            onRequest: limitAiRequests(context),
            schema: {
                operationId: "translateDocument",
                summary: "Start a translation; repeatable by its ID",
                params: idParamsSchema,
                body: translateBodySchema,
                response: { 200: resultSchema },
            },
        },
        ({ user, params, body }) => startTranslation(context, user.id, params.id, body),
    );

    app.put(
        "/results/:id/glossary",
        {
            onRequest: limitAiRequests(context),
            schema: {
                operationId: "editGlossary",
                summary: "Set a term's rendering and translate again the Sections that hold the term",
                params: idParamsSchema,
                body: glossaryEditSchema,
                response: { 200: resultSchema },
            },
        },
        ({ user, params, body }) => editGlossary(context, user.id, params.id, body),
    );
}

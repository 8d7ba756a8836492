import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema, noContentSchema, revisionQuerySchema } from "../../schemas.js";
import { limitAiRequests } from "../limits/ai-limits.js";
import { sendQuestion } from "./questions.js";
import { sendMessageSchema, threadChangesSchema, threadListSchema } from "./schemas.js";
import { clearThread, getThreadChanges, listThreads } from "./threads.js";

/** Registers the routes under /threads, where a thread's ID is its Document's or Channel's. */
export function registerChatRoutes(app: App, context: AppContext): void {
    app.get(
        "/threads",
        {
            schema: {
                operationId: "listThreads",
                summary: "List the threads that ever had a Message",
                response: { 200: threadListSchema },
            },
        },
        (request) => listThreads(request.user.id),
    );

    app.post(
        "/threads/:id/messages",
        {
            onRequest: limitAiRequests(context),
            schema: {
                operationId: "sendMessage",
                summary: "Ask a question; repeating it restarts its answer if that failed",
                params: idParamsSchema,
                body: sendMessageSchema,
                response: { 200: threadChangesSchema },
            },
        },
        (request) => sendQuestion(context, request.user.id, request.params.id, request.body),
    );

    app.get(
        "/threads/:id/messages",
        {
            schema: {
                operationId: "getThreadChanges",
                summary: "Get the Messages that were added or changed after a revision",
                params: idParamsSchema,
                querystring: revisionQuerySchema,
                response: { 200: threadChangesSchema },
            },
        },
        (request) => getThreadChanges(request.user.id, request.params.id, request.query.afterRevision),
    );

    app.delete(
        "/threads/:id/messages",
        {
            schema: {
                operationId: "clearThread",
                summary: "Delete every Message of a thread",
                params: idParamsSchema,
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            await clearThread(context, request.user.id, request.params.id);
            return reply.code(204).send();
        },
    );
}

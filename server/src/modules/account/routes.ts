import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { noContentSchema } from "../../schemas.js";
import { deleteAccount } from "./deletion.js";
import { accountSchema, updateAccountSchema } from "./schemas.js";
import { serializeAccount } from "./serializer.js";

/** Registers the routes of the signed-in user's account. */
export function registerAccountRoutes(app: App, context: AppContext): void {
    app.get(
        "/me",
        {
            schema: {
                operationId: "getAccount",
                summary: "Get the account with its plan and quota",
                response: { 200: accountSchema },
            },
        },
        (request) => serializeAccount(request.user),
    );

    app.patch(
        "/me",
        {
            schema: {
                operationId: "updateAccount",
                summary: "Set the default target language",
                body: updateAccountSchema,
                response: { 200: accountSchema },
            },
        },
        async (request) => serializeAccount(await request.user.update(request.body)),
    );

    app.delete(
        "/me",
        {
            schema: {
                operationId: "deleteAccount",
                summary: "Delete the account and all of its data",
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            await deleteAccount(context, request.user.id);
            return reply.code(204).send();
        },
    );
}

import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema, noContentSchema } from "../../schemas.js";
import { channelListSchema, channelSchema, createChannelSchema, updateChannelSchema } from "./schemas.js";
import { createChannel, deleteChannel, listChannels, updateChannel } from "./service.js";

/** Registers the routes under /channels. */
export function registerChannelRoutes(app: App, context: AppContext): void {
    app.get(
        "/channels",
        {
            schema: {
                operationId: "listChannels",
                summary: "List the user's Channels and the IDs of deleted ones",
                response: { 200: channelListSchema },
            },
        },
        (request) => listChannels(request.user.id),
    );

    app.post(
        "/channels",
        {
            schema: {
                operationId: "createChannel",
                summary: "Create a Channel; safe to repeat",
                body: createChannelSchema,
                response: { 200: channelSchema },
            },
        },
        (request) => createChannel(context, request.user.id, request.body),
    );

    app.patch(
        "/channels/:id",
        {
            schema: {
                operationId: "updateChannel",
                summary: "Rename a Channel or replace its members",
                params: idParamsSchema,
                body: updateChannelSchema,
                response: { 200: channelSchema },
            },
        },
        (request) => updateChannel(context, request.user.id, request.params.id, request.body),
    );

    app.delete(
        "/channels/:id",
        {
            schema: {
                operationId: "deleteChannel",
                summary: "Delete a Channel and its thread; safe to repeat",
                params: idParamsSchema,
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            await deleteChannel(context, request.user.id, request.params.id);
            return reply.code(204).send();
        },
    );
}

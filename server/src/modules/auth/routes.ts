import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { parseBearerToken, PUBLIC_ACCESS } from "../../plugins/authentication.js";
import { noContentSchema } from "../../schemas.js";
import {
    startRequestSchema,
    startResponseSchema,
    tokenRequestSchema,
    tokenResponseSchema,
    verifyRequestSchema,
    verifyResponseSchema,
} from "./schemas.js";
import { deleteSession } from "./sessions.js";
import { exchangeAuthorizationCode, startSignIn, verifyCode } from "./sign-in.js";

/** Registers the routes that start and end a session. */
export function registerAuthRoutes(app: App, context: AppContext): void {
    app.post(
        "/auth/start",
        {
            schema: {
                operationId: "startSignIn",
                summary: "Email a sign-in code",
                security: PUBLIC_ACCESS,
                body: startRequestSchema,
                response: { 200: startResponseSchema },
            },
        },
        (request) => startSignIn(context, request.body, request.ip),
    );

    app.post(
        "/auth/verify",
        {
            schema: {
                operationId: "verifySignInCode",
                summary: "Exchange the emailed code for an authorization code",
                security: PUBLIC_ACCESS,
                body: verifyRequestSchema,
                response: { 200: verifyResponseSchema },
            },
        },
        (request) => verifyCode(request.body),
    );

    app.post(
        "/auth/token",
        {
            schema: {
                operationId: "createSession",
                summary: "Exchange an authorization code for a bearer token",
                security: PUBLIC_ACCESS,
                body: tokenRequestSchema,
                response: { 200: tokenResponseSchema },
            },
        },
        (request) => exchangeAuthorizationCode(context, request.body),
    );

    app.post(
        "/auth/signout",
        { schema: { operationId: "signOut", summary: "End the session", response: { 204: noContentSchema } } },
        async (request, reply) => {
            await deleteSession(parseBearerToken(request.headers.authorization));
            return reply.code(204).send();
        },
    );
}

import type { AppContext } from "../context.js";
import { ApiError } from "../errors.js";
import type { App } from "../module.js";
import type { User } from "../modules/account/model.js";
import { authenticateToken } from "../modules/auth/sessions.js";

declare module "fastify" {
    interface FastifyRequest {
        /** The signed-in user; not set on public routes. */
        user: User;
    }
}

/** The value of `schema.security` that makes a route public, both in OpenAPI and at run time. */
export const PUBLIC_ACCESS = [];

/** Extracts the token of an `Authorization: Bearer` header. */
export function parseBearerToken(header: string | undefined): string {
    const token = /^Bearer (\S+)$/i.exec(header ?? "")?.[1];
    if (!token) {
        throw new ApiError("unauthorized", "The Authorization header must hold a bearer token.");
    }
    return token;
}

/** Requires a valid session on every route that is not public, before its body is read. */
export function registerAuthentication(app: App, { database }: AppContext): void {
    app.decorateRequest("user");
    app.addHook("onRequest", async (request, reply) => {
        reply.header("cache-control", "no-store");
        if (request.is404 || request.routeOptions.schema?.security?.length === 0) {
            return;
        }
        request.user = await authenticateToken(database, parseBearerToken(request.headers.authorization));
    });
}

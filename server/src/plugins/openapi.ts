import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { apiErrorSchema } from "../errors.js";
import type { App } from "../module.js";

/** Collects the route schemas for `app.swagger()`, adding the error response that every route can return. */
export async function registerOpenApi(app: App): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: { title: "Clearleaf API", version: "1.0.0" },
            components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
            security: [{ bearerToken: [] }],
        },
        transform: ({ schema, ...route }) =>
            jsonSchemaTransform({
                ...route,
                schema: { ...schema, response: { ...(schema?.response as object), default: apiErrorSchema } },
            }),
        transformObject: jsonSchemaTransformObject,
    });
}

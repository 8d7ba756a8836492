import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { fastify, type FastifyBaseLogger } from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { AppContext } from "./context.js";
import type { App } from "./module.js";
import { modules } from "./modules/index.js";
import { registerAuthentication } from "./plugins/authentication.js";
import { registerErrorHandlers, sendError } from "./plugins/error-handler.js";
import { registerJsonParser } from "./plugins/json-parser.js";
import { registerOpenApi } from "./plugins/openapi.js";

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** Allows the largest upload over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const CORS_MAX_AGE_SECONDS = 3600;
const CONTENT_SECURITY_POLICY = {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
};

/** Closes the connection of a request that is in progress at shutdown, as keep-alive would otherwise delay the exit. */
function closeConnectionsOnShutdown(app: App): void {
    let isClosing = false;
    app.addHook("preClose", (done) => {
        isClosing = true;
        done();
    });
    app.addHook("onSend", (_request, reply, _payload, done) => {
        if (isClosing) {
            reply.header("connection", "close");
        }
        done();
    });
}

/** Builds the HTTP API without listening or connecting to anything. */
export async function buildApp(context: AppContext): Promise<App> {
    const { corsOrigins, trustedProxies } = context.config.http;
    const logger: FastifyBaseLogger = context.logger;
    const app = fastify({
        loggerInstance: logger,
        trustProxy: trustedProxies,
        bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        frameworkErrors: sendError,
    }).withTypeProvider<ZodTypeProvider>();
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);

    await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
        // A browser client opens the sign-in page as a popup, which reports back through window.opener.
        crossOriginOpenerPolicy: false,
    });
    await app.register(cors, {
        origin: corsOrigins,
        methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: ["content-disposition", "retry-after"],
        maxAge: CORS_MAX_AGE_SECONDS,
    });
    await registerOpenApi(app);
    registerErrorHandlers(app);
    registerJsonParser(app);
    registerAuthentication(app, context);
    closeConnectionsOnShutdown(app);

    for (const { registerRoutes } of modules) {
        await app.register((scope: App, _options, done) => {
            registerRoutes?.(scope, context);
            done();
        });
    }
    await app.ready();
    return app;
}

import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { z } from "zod";
import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { PUBLIC_ACCESS } from "../../plugins/authentication.js";
import { selectLocale } from "./messages.js";
import { renderSignInPage } from "./page.js";
import { signInQuerySchema } from "./schemas.js";
import { assertRedirectUri } from "./sign-in.js";

const require = createRequire(import.meta.url);

const ASSETS = [
    { name: "sign-in.css", mediaType: "text/css; charset=utf-8", specifier: "#assets/sign-in.css" },
    { name: "sign-in.js", mediaType: "text/javascript; charset=utf-8", specifier: "#assets/sign-in.js" },
    { name: "logo.svg", mediaType: "image/svg+xml", specifier: "#assets/logo.svg" },
    {
        name: "literata.woff2",
        mediaType: "font/woff2",
        specifier: "@fontsource/literata/files/literata-latin-600-normal.woff2",
    },
];

/** Registers the sign-in page and the files that it loads. */
export function registerPageRoutes(app: App, context: AppContext): void {
    app.get(
        "/auth/sign-in",
        {
            schema: {
                operationId: "getSignInPage",
                summary: "Show the sign-in page",
                security: PUBLIC_ACCESS,
                querystring: signInQuerySchema,
                response: { 200: { content: { "text/html": { schema: z.string() } } } },
            },
        },
        ({ query }, reply) => {
            assertRedirectUri(context, query.redirect_uri);
            reply.type("text/html; charset=utf-8");
            return renderSignInPage(selectLocale(query.ui_locales));
        },
    );

    for (const { name, mediaType, specifier } of ASSETS) {
        app.get(`/auth/assets/${name}`, { schema: { hide: true, security: PUBLIC_ACCESS } }, async (_request, reply) =>
            reply.type(mediaType).send(await readFile(require.resolve(specifier))),
        );
    }
}

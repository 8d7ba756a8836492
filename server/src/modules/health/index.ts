import { z } from "zod";
import type { ServerModule } from "../../module.js";
import { PUBLIC_ACCESS } from "../../plugins/authentication.js";

export const healthModule: ServerModule = {
    registerRoutes: (app, { database }) => {
        app.get(
            "/health",
            {
                logLevel: "warn",
                schema: {
                    operationId: "getHealth",
                    summary: "Check that the API and its database answer",
                    security: PUBLIC_ACCESS,
                    response: { 200: z.object({ status: z.enum(["ok"]) }) },
                },
            },
            async () => {
                await database.authenticate();
                return { status: "ok" as const };
            },
        );
    },
};

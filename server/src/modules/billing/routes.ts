import { z } from "zod";
import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { accountSchema } from "../account/schemas.js";
import { serializeAccount } from "../account/serializer.js";
import { recordPurchase } from "./service.js";

/** Registers the route through which the app reports a bought or restored subscription. */
export function registerBillingRoutes(app: App, context: AppContext): void {
    app.post(
        "/purchases",
        {
            schema: {
                operationId: "recordPurchase",
                summary: "Verify a store receipt and apply its plan",
                body: z.object({ store: z.enum(["apple", "google"]), receipt: z.string().min(1) }),
                response: { 200: accountSchema },
            },
        },
        async (request) => serializeAccount(await recordPurchase(context, request.user.id, request.body)),
    );
}

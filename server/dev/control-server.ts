import { fastify } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { AppContext } from "../src/context.js";
import type { App } from "../src/module.js";
import { planSchema } from "../src/modules/account/plans.js";
import { emailSchema } from "../src/modules/account/schemas.js";
import { fakeGeminiBehaviorSchema, type FakeGemini } from "../test/fake-gemini/index.js";
import type { MailServer } from "./mail-server.js";
import { seedUser } from "./test-logins.js";

/** Builds the HTTP interface through which acceptance tests read mail, set plans and steer the fake Gemini. */
export function buildControlServer(context: AppContext, mailServer: MailServer, fakeGemini: FakeGemini): App {
    const app = fastify().withTypeProvider<ZodTypeProvider>();
    app.setValidatorCompiler(validatorCompiler);

    app.get("/mail/latest", { schema: { querystring: z.object({ to: emailSchema }) } }, ({ query }, reply) => {
        return mailServer.getLatestMail(query.to) ?? reply.code(404).send({ message: `No mail for ${query.to}.` });
    });

    app.put(
        "/plan",
        { schema: { body: z.object({ email: emailSchema, plan: planSchema }) } },
        async ({ body }, reply) => {
            await seedUser(context, body);
            return reply.code(204).send();
        },
    );

    app.put("/gemini", { schema: { body: fakeGeminiBehaviorSchema } }, ({ body }, reply) => {
        fakeGemini.setBehavior(body);
        return reply.code(204).send();
    });

    app.get("/gemini", () => ({ isFake: context.config.gemini.baseUrl === fakeGemini.url }));

    return app;
}

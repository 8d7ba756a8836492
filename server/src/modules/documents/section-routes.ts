import { z } from "zod";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { App } from "../../module.js";
import { idParamsSchema, noContentSchema } from "../../schemas.js";
import { assertSectionCount, MAX_SECTIONS_BODY_BYTES } from "./limits.js";
import { getOwnedDocument } from "./ownership.js";
import { sectionListSchema, sectionSchema } from "./schemas.js";
import { loadSectionsJson, saveSections } from "./sections.js";
import { assertUploadTarget } from "./upload-target.js";

const unvalidatedSectionListSchema = z.object({ sections: z.custom<unknown[]>(Array.isArray) });

/** Stops at the first invalid Section, where the route's validator would collect an issue for every one of them. */
function precheckSections(body: unknown): void {
    const sections = unvalidatedSectionListSchema.safeParse(body).data?.sections ?? [];
    assertSectionCount(sections.length);
    const invalidIndex = sections.findIndex((section) => !z.validate(sectionSchema, section));
    if (invalidIndex !== -1) {
        throw new ApiError("validation_failed", `body/sections/${invalidIndex} does not match the Section schema.`);
    }
}

/** Registers the upload and download of a Document's Sections. */
export function registerSectionRoutes(app: App, context: AppContext): void {
    app.put(
        "/documents/:id/sections",
        {
            bodyLimit: MAX_SECTIONS_BODY_BYTES,
            onRequest: assertUploadTarget,
            preValidation: (request, _reply, done) => {
                precheckSections(request.body);
                done();
            },
            schema: {
                operationId: "uploadDocumentSections",
                summary: "Store a Document's Sections",
                params: idParamsSchema,
                body: sectionListSchema,
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            await saveSections(context, request.user.id, request.params.id, request.body.sections);
            return reply.code(204).send();
        },
    );

    app.get(
        "/documents/:id/sections",
        {
            schema: {
                operationId: "getDocumentSections",
                summary: "Get a Document's Sections",
                params: idParamsSchema,
                response: { 200: sectionListSchema },
            },
        },
        async (request, reply) => {
            // The stored JSON was validated at upload, so it is sent without being parsed and serialized again.
            const sectionsJson = await loadSectionsJson(await getOwnedDocument(request.user.id, request.params.id));
            return reply.type("application/json").send(`{"sections":${sectionsJson}}` as never);
        },
    );
}

import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { App } from "../../module.js";
import { binarySchema, idParamsSchema, noContentSchema } from "../../schemas.js";
import { readFile, saveFile } from "./files.js";
import { assertFileSize, assertSectionCount, MAX_FILE_BODY_BYTES, MAX_SECTIONS_BODY_BYTES } from "./limits.js";
import { getOwnedDocument } from "./ownership.js";
import { sectionListSchema, sectionSchema } from "./schemas.js";
import { loadSectionsJson, saveSections } from "./sections.js";

const FILE_MEDIA_TYPE = "application/octet-stream";

const unvalidatedSectionListSchema = z.object({ sections: z.custom<unknown[]>(Array.isArray) });

/** Refuses an upload to a Document that is not the user's before its body is read. */
async function assertUploadTarget(request: FastifyRequest): Promise<void> {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) {
        throw new ApiError("validation_failed", "params/id must be a UUID.");
    }
    await getOwnedDocument(request.user.id, params.data.id);
}

/** Stops at the first invalid Section, where the route's validator would collect an issue for every one of them. */
function precheckSections(body: unknown): void {
    const sections = unvalidatedSectionListSchema.safeParse(body).data?.sections ?? [];
    assertSectionCount(sections.length);
    const invalidIndex = sections.findIndex((section) => !z.validate(sectionSchema, section));
    if (invalidIndex !== -1) {
        throw new ApiError("validation_failed", `body/sections/${invalidIndex} does not match the Section schema.`);
    }
}

/** Registers the upload and download of a Document's original file. */
export function registerFileRoutes(app: App, context: AppContext): void {
    app.addContentTypeParser(FILE_MEDIA_TYPE, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

    app.put(
        "/documents/:id/file",
        {
            bodyLimit: MAX_FILE_BODY_BYTES,
            onRequest: async (request) => {
                await assertUploadTarget(request);
                assertFileSize(request.user, Number(request.headers["content-length"] ?? 0));
            },
            schema: {
                operationId: "uploadDocumentFile",
                summary: "Store a Document's original file",
                consumes: [FILE_MEDIA_TYPE],
                params: idParamsSchema,
                body: binarySchema,
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            if (!Buffer.isBuffer(request.body)) {
                throw new ApiError("unsupported_media_type", `Content-Type must be ${FILE_MEDIA_TYPE}.`);
            }
            await saveFile(context, request.user, request.params.id, request.body);
            return reply.code(204).send();
        },
    );

    app.get(
        "/documents/:id/file",
        {
            schema: {
                operationId: "downloadDocumentFile",
                summary: "Download a Document's original file",
                params: idParamsSchema,
                response: { 200: { content: { [FILE_MEDIA_TYPE]: { schema: binarySchema } } } },
            },
        },
        (request) => readFile(context, request.user.id, request.params.id),
    );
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

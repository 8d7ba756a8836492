import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import type { App } from "../../module.js";
import { binarySchema, idParamsSchema, noContentSchema } from "../../schemas.js";
import { readFile, saveFile } from "./files.js";
import { assertFileSize, MAX_FILE_BODY_BYTES } from "./limits.js";
import { assertUploadTarget } from "./upload-target.js";

const FILE_MEDIA_TYPE = "application/octet-stream";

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

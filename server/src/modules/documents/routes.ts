import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { idParamsSchema, noContentSchema } from "../../schemas.js";
import { createDocumentSchema, documentListSchema, documentSchema, updateDocumentSchema } from "./schemas.js";
import { createDocument, deleteDocument, listDocuments, updateDocument } from "./service.js";

/** Registers the routes of Document records. */
export function registerDocumentRoutes(app: App, context: AppContext): void {
    app.post(
        "/documents",
        {
            schema: {
                operationId: "createDocument",
                summary: "Create a Document under the client's ID",
                body: createDocumentSchema,
                response: { 200: documentSchema },
            },
        },
        (request) => createDocument(context, request.user.id, request.body),
    );

    app.get(
        "/documents",
        {
            schema: {
                operationId: "listDocuments",
                summary: "List the Documents and the IDs of deleted ones",
                response: { 200: documentListSchema },
            },
        },
        (request) => listDocuments(request.user.id),
    );

    app.patch(
        "/documents/:id",
        {
            schema: {
                operationId: "updateDocument",
                summary: "Rename a Document or correct its language",
                params: idParamsSchema,
                body: updateDocumentSchema,
                response: { 200: documentSchema },
            },
        },
        (request) => updateDocument(request.user.id, request.params.id, request.body),
    );

    app.delete(
        "/documents/:id",
        {
            schema: {
                operationId: "deleteDocument",
                summary: "Delete a Document with its file, Results and chat",
                params: idParamsSchema,
                response: { 204: noContentSchema },
            },
        },
        async (request, reply) => {
            await deleteDocument(context, request.user.id, request.params.id);
            return reply.code(204).send();
        },
    );
}

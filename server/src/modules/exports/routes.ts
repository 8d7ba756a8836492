import contentDisposition from "content-disposition";
import type { AppContext } from "../../context.js";
import type { App } from "../../module.js";
import { binarySchema, idParamsSchema } from "../../schemas.js";
import { PdfRenderer } from "./pdf-renderer.js";
import { exportRequestSchema } from "./schemas.js";
import { exportResult } from "./service.js";

/** Registers the PDF export route. */
export function registerExportRoutes(app: App, context: AppContext): void {
    const renderer = new PdfRenderer(context.config);
    app.addHook("onClose", () => renderer.close());

    app.post(
        "/results/:id/export",
        {
            schema: {
                operationId: "exportResult",
                summary: "Render a finished Result as a PDF; Pro and Max only",
                params: idParamsSchema,
                body: exportRequestSchema,
                response: { 200: { content: { "application/pdf": { schema: binarySchema } } } },
            },
        },
        async (request, reply) => {
            const { fileName, pdf } = await exportResult(renderer, request.user, request.params.id, request.body);
            return reply.type("application/pdf").header("content-disposition", contentDisposition(fileName)).send(pdf);
        },
    );
}

import { ApiError } from "../../errors.js";
import type { User } from "../account/model.js";
import { getPlanLimits } from "../account/plans.js";
import { getOwnedDocument } from "../documents/ownership.js";
import { loadSections } from "../documents/sections.js";
import { listResultSections } from "../results/content.js";
import { getOwnedResult } from "../results/service.js";
import { getExportFileName } from "./file-name.js";
import type { PdfRenderer } from "./pdf-renderer.js";
import { buildPdfSource } from "./result-html.js";
import type { ExportRequest } from "./schemas.js";

/** Renders a finished Result of a Pro or Max user as a PDF. */
export async function exportResult(
    renderer: PdfRenderer,
    user: User,
    resultId: string,
    { layout, locale }: ExportRequest,
): Promise<{ fileName: string; pdf: Buffer }> {
    const { documentId, kind, status, sourceLanguage, targetLanguage, createdAt } = await getOwnedResult(
        user.id,
        resultId,
    );
    if (!getPlanLimits(user).canExport) {
        throw new ApiError("plan_required", "PDF export needs the Pro or Max plan.");
    }
    if (status !== "done") {
        throw new ApiError("result_not_ready", `Result ${resultId} has status ${status}, and export needs done.`);
    }

    const document = await getOwnedDocument(user.id, documentId);
    const isBilingual = layout === "bilingual" && kind === "translation";
    const pdf = await renderer.render(async () =>
        buildPdfSource({
            title: document.title,
            kind,
            sourceLanguage: sourceLanguage ?? document.detectedLanguage,
            targetLanguage,
            createdAt,
            sections: await listResultSections(resultId),
            originalSections: isBilingual ? await loadSections(document) : undefined,
            locale,
        }),
    );
    return { fileName: getExportFileName(document.title, kind), pdf };
}

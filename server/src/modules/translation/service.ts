import type { Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { lockUser } from "../account/service.js";
import { getOwnedDocument } from "../documents/ownership.js";
import { loadSections } from "../documents/sections.js";
import { loadGlossary, saveGlossaryEntries } from "../results/content.js";
import { ResultCheckpoint, ResultSectionRow, type Result } from "../results/model.js";
import type { GlossaryEntry, ResultResponse } from "../results/schemas.js";
import { createResult, getOwnedResult, restartResult, serializeResult } from "../results/service.js";
import { MAX_GLOSSARY_SIZE } from "./glossary.js";
import type { TranslateBody } from "./schemas.js";
import { listTexts } from "./segments.js";
import { createTermPattern, getTermKey } from "./term-matching.js";

/** Starts a translation of the user's Document. */
export function startTranslation(
    context: AppContext,
    userId: string,
    documentId: string,
    body: TranslateBody,
): Promise<ResultResponse> {
    return createResult(context, userId, documentId, (document) => ({
        ...body,
        kind: "translation",
        sourceLanguage: body.sourceLanguage ?? document.detectedLanguage,
        totalCount: document.sectionCount,
        glossaryState: body.keepTermsConsistent ? "pending" : "closed",
    }));
}

/**
 * Sets a term's rendering and translates again the Sections that hold the term. A failed or stopped Result stays so,
 * and translates them when it is retried.
 */
export function editGlossary(
    context: AppContext,
    userId: string,
    resultId: string,
    entry: GlossaryEntry,
): Promise<ResultResponse> {
    return context.database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        const result = await getOwnedResult(userId, resultId, transaction);
        if (result.kind !== "translation") {
            throw new ApiError("conflict", `Result ${resultId} is a summary, which has no glossary.`);
        }
        if (await saveRendering(result, entry, transaction)) {
            const staleCount = await markSectionsStale(result, entry.term, transaction);
            const hasWork = result.status === "done" ? staleCount > 0 : result.status !== "failed";
            if (hasWork) {
                await restartResult(context, user, result, transaction);
            }
        }
        return serializeResult(result);
    });
}

/** Returns whether the glossary changed. */
async function saveRendering(result: Result, entry: GlossaryEntry, transaction: Transaction): Promise<boolean> {
    const glossary = await loadGlossary(result.id, transaction);
    const index = glossary.findIndex(({ term }) => getTermKey(term) === getTermKey(entry.term));
    if (glossary[index]?.rendering === entry.rendering) {
        return false;
    }
    const position = index >= 0 ? index : glossary.length;
    if (position >= MAX_GLOSSARY_SIZE) {
        throw new ApiError("validation_failed", `The limit is ${MAX_GLOSSARY_SIZE} terms in a glossary.`);
    }
    await result.update({ revision: result.revision + 1 }, { transaction });
    await saveGlossaryEntries(result, [entry], position, transaction);
    return true;
}

/** Returns how many committed Sections became stale. */
async function markSectionsStale(result: Result, term: string, transaction: Transaction): Promise<number> {
    const document = await getOwnedDocument(result.userId, result.documentId, transaction);
    const pattern = createTermPattern(term);
    const orders = (await loadSections(document, transaction))
        .filter((section) => listTexts(section).some((text) => pattern.test(text.normalize())))
        .map(({ order }) => order);
    const where = { resultId: result.id };
    const [staleCount] = await ResultSectionRow.update(
        { isStale: true },
        { where: { ...where, order: orders, isStale: false }, transaction },
    );
    // A partly translated Section starts over: it may hold the term, and the stale Sections now come before it.
    await ResultCheckpoint.destroy({ where, transaction });
    const completedCount = await ResultSectionRow.count({ where: { ...where, isStale: false }, transaction });
    await result.update({ completedCount }, { transaction });
    return staleCount;
}

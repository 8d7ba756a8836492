import type { Transaction } from "sequelize";
import { ApiError } from "../../errors.js";
import { Document } from "./model.js";
import { assertNotDeleted } from "./tombstones.js";

async function rejectMissingDocument(userId: string, id: string, transaction?: Transaction): Promise<never> {
    await assertNotDeleted({ userId, kind: "document", id }, transaction);
    throw new ApiError("not_found", `Document ${id} does not exist.`);
}

/** Returns the user's Document; throws `gone` if they deleted it and `not_found` if it is not theirs. */
export async function getOwnedDocument(userId: string, id: string, transaction?: Transaction): Promise<Document> {
    const document = await Document.findOne({ where: { id, userId }, transaction });
    return document ?? rejectMissingDocument(userId, id, transaction);
}

/** Does what {@link getOwnedDocument} does for several IDs in one query; the order is unspecified. */
export async function getOwnedDocuments(
    userId: string,
    ids: readonly string[],
    transaction?: Transaction,
): Promise<Document[]> {
    const documents = await Document.findAll({ where: { id: [...ids], userId }, transaction });
    const missingId = ids.find((id) => !documents.some((document) => document.id === id));
    return missingId ? rejectMissingDocument(userId, missingId, transaction) : documents;
}

/** Throws `sections_missing` unless the Document's Sections have been uploaded. */
export function assertHasSections(document: Document): asserts document is Document & { sectionsHash: string } {
    if (document.sectionsHash === null) {
        throw new ApiError("sections_missing", `The Sections of Document ${document.id} have not been uploaded.`);
    }
}

import { Op, type Transaction } from "sequelize";
import { GlossaryEntryRow, ResultCheckpoint, ResultSectionRow, type Result } from "./model.js";
import type { GlossaryEntry, ResultSection, SectionContent } from "./schemas.js";

/** Returns the Result's Sections that changed after `afterRevision`, in order. */
export async function listResultSections(resultId: string, afterRevision = 0): Promise<ResultSection[]> {
    const rows = await ResultSectionRow.findAll({
        attributes: ["content", "revision"],
        where: { resultId, revision: { [Op.gt]: afterRevision } },
        order: ["order"],
        raw: true,
    });
    return rows.map(({ content, revision }) => ({ ...content, revision }));
}

/** Inserts or replaces `sections` at the current revision of `result`. */
export async function saveResultSections(
    { id: resultId, revision }: Result,
    sections: SectionContent[],
    transaction: Transaction,
): Promise<void> {
    await ResultSectionRow.bulkCreate(
        sections.map((content) => ({ resultId, order: content.order, content, revision, isStale: false })),
        { updateOnDuplicate: ["content", "revision", "isStale"], returning: false, transaction },
    );
}

/** Returns the Result's glossary, earliest entry first. */
export function loadGlossary(resultId: string, transaction?: Transaction): Promise<GlossaryEntry[]> {
    return GlossaryEntryRow.findAll({
        attributes: ["term", "rendering"],
        where: { resultId },
        order: ["position"],
        raw: true,
        transaction,
    });
}

/** Inserts or replaces the glossary's entries from `firstPosition` on, at the current revision of `result`. */
export async function saveGlossaryEntries(
    result: Result,
    entries: GlossaryEntry[],
    firstPosition: number,
    transaction: Transaction,
): Promise<void> {
    if (entries.length === 0) {
        return;
    }
    await GlossaryEntryRow.bulkCreate(
        entries.map((entry, index) => ({ ...entry, resultId: result.id, position: firstPosition + index })),
        { updateOnDuplicate: ["rendering"], returning: false, transaction },
    );
    await result.update({ glossaryRevision: result.revision }, { transaction });
}

/** Returns the contents of the Result's checkpoints by position, in ascending order. */
export async function loadCheckpoints<Content>(resultId: string): Promise<Map<number, Content>> {
    const rows = await ResultCheckpoint.findAll({ where: { resultId }, order: ["position"], raw: true });
    return new Map(rows.map(({ position, content }) => [position, content as Content]));
}

import { LRUCache } from "lru-cache";
import type { Transaction } from "sequelize";
import type { AppContext } from "../../context.js";
import { ApiError } from "../../errors.js";
import { computeHash } from "../../hash.js";
import { lockUser } from "../account/service.js";
import { assertCharacterCount, countCharacters } from "./limits.js";
import { DocumentContent, type Document } from "./model.js";
import { assertHasSections, getOwnedDocument } from "./ownership.js";
import type { Section } from "./schemas.js";

const CACHE_SIZE_CHARACTERS = 64_000_000;
const CACHE_TTL_MS = 5 * 60_000;

/** Keyed by the hash of the content, so an entry cannot be stale. */
const sectionCache = new LRUCache<string, readonly Section[]>({
    maxSize: CACHE_SIZE_CHARACTERS,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
});

function findStructureError(section: Section, index: number): string | undefined {
    const { order, kind, tableCells } = section;
    if (order !== index) {
        return `order is ${order}, expected ${index}`;
    }
    if ((kind === "table") !== (tableCells !== undefined)) {
        return "tableCells is required for a table and not allowed otherwise";
    }
    if (tableCells && (!tableCells[0]?.length || tableCells.some((row) => row.length !== tableCells[0]?.length))) {
        return "tableCells must be rectangular and not empty";
    }
    return undefined;
}

function validateStructure(sections: readonly Section[]): void {
    for (const [index, section] of sections.entries()) {
        const error = findStructureError(section, index);
        if (error) {
            throw new ApiError("validation_failed", `body/sections/${index}: ${error}.`);
        }
    }
    if (new Set(sections.map(({ id }) => id)).size < sections.length) {
        throw new ApiError("validation_failed", "body/sections: every id must be unique.");
    }
}

/** Stores a Document's Sections; once the Document is counted in the quota, only identical content is accepted. */
export async function saveSections(
    { database }: Pick<AppContext, "database">,
    userId: string,
    documentId: string,
    sections: readonly Section[],
): Promise<void> {
    const characterCount = countCharacters(sections);
    assertCharacterCount(characterCount);
    validateStructure(sections);
    const sectionsJson = JSON.stringify(sections);
    const sectionsHash = computeHash(sectionsJson);
    await database.transaction(async (transaction) => {
        await lockUser(userId, transaction);
        const document = await getOwnedDocument(userId, documentId, transaction);
        if (document.sectionsHash === sectionsHash) {
            return;
        }
        if (document.countedInQuota) {
            throw new ApiError("sections_locked", `Document ${documentId} is counted, so its Sections are final.`);
        }
        await DocumentContent.upsert({ documentId, sectionsJson }, { returning: false, transaction });
        await document.update({ sectionsHash, sectionCount: sections.length, characterCount }, { transaction });
    });
}

/** Returns a Document's Sections as an unparsed JSON array. */
export async function loadSectionsJson(document: Document, transaction?: Transaction): Promise<string> {
    assertHasSections(document);
    const content = await DocumentContent.findByPk(document.id, { raw: true, transaction });
    if (!content) {
        throw new ApiError("gone", `The document ${document.id} was deleted.`);
    }
    return content.sectionsJson;
}

/** Returns a Document's Sections in order; callers share the array and must not modify it. */
export async function loadSections(document: Document, transaction?: Transaction): Promise<readonly Section[]> {
    assertHasSections(document);
    const cachedSections = sectionCache.get(document.sectionsHash);
    if (cachedSections) {
        return cachedSections;
    }
    const json = await loadSectionsJson(document, transaction);
    const sections = JSON.parse(json) as Section[];
    sectionCache.set(computeHash(json), sections, { size: json.length });
    return sections;
}

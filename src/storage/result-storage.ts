import type { ResultChanges } from "@/models/api";
import type { ResultContent, ResultRecord } from "@/models/result";
import { canWriteDocumentFiles, getDocumentDirectory, type Store } from "@/storage/store";

type StoredChanges = Omit<ResultChanges, "result">;
type ResultIdentity = Pick<ResultRecord, "id" | "documentId">;

const EMPTY_CONTENT: ResultContent = { revision: 0, sections: [], glossary: [] };

function getResultDirectory(store: Store, result: ResultIdentity): string {
    return `${getDocumentDirectory(store, result.documentId)}/results/${result.id}`;
}

function getChangesPath(store: Store, result: ResultIdentity, revision: number): string {
    return `${getResultDirectory(store, result)}/${revision}.json`;
}

/** Stores one response of the server. Its content gets a file of its own, so nothing stored earlier is rewritten. */
export async function saveResultChanges(store: Store, { result, sections, glossary }: ResultChanges): Promise<void> {
    const storedRevision = store.results.get(result.id)?.revision ?? -1;
    const isDeleted = (): boolean =>
        !canWriteDocumentFiles(store, result.documentId) || !!store.deletions.get(result.id);
    if (result.revision <= storedRevision || isDeleted()) {
        return;
    }
    const hasContent = sections.length > 0 || glossary !== null;
    if (hasContent) {
        const changes: StoredChanges = { sections, glossary };
        await store.files.writeText(getChangesPath(store, result, result.revision), JSON.stringify(changes));
    }
    await store.results.putAll(() => {
        const revisions = store.results.get(result.id)?.contentRevisions ?? [];
        const contentRevisions = hasContent ? [...revisions, result.revision] : revisions;
        return isDeleted() ? [] : [{ ...result, contentRevisions }];
    });
}

/** Reads the content of `result`, loading only the files that are newer than `base`. */
export async function readResultContent(
    store: Store,
    result: ResultRecord,
    base: ResultContent = EMPTY_CONTENT,
): Promise<ResultContent> {
    const revisions = result.contentRevisions.filter((revision) => revision > base.revision);
    const files = await Promise.all(
        revisions.map((revision) => store.files.readText(getChangesPath(store, result, revision))),
    );
    const sectionsByOrder = new Map(base.sections.map((section) => [section.order, section]));
    let glossary = base.glossary;
    for (const json of files) {
        const changes = JSON.parse(json) as StoredChanges;
        changes.sections.forEach((section) => sectionsByOrder.set(section.order, section));
        glossary = changes.glossary ?? glossary;
    }
    return {
        revision: revisions.at(-1) ?? base.revision,
        sections: [...sectionsByOrder.values()].sort((first, second) => first.order - second.order),
        glossary,
    };
}

/** Removes Results and their content from the phone. */
export async function removeResults(store: Store, results: ResultIdentity[]): Promise<void> {
    const ids = results.map((result) => result.id);
    await store.results.remove(ids);
    await store.readingPositions.remove(ids);
    await Promise.all(results.map((result) => store.files.remove(getResultDirectory(store, result))));
}

/** Removes a Result from the phone and queues its deletion for the server. */
export async function deleteResult(store: Store, result: ResultIdentity): Promise<void> {
    await store.deletions.put({ id: result.id, kind: "result" });
    await removeResults(store, [result]);
}

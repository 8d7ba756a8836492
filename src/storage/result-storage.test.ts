import { deleteResult, readResultContent, saveResultChanges } from "@/storage/result-storage";

import { addTestDocument, addTestResult, createResultSection, createTestConnection } from "../../test/factories";

async function createStoreWithResult(overrides = {}) {
    const { store } = await createTestConnection();
    const result = await addTestResult(store, { documentId: (await addTestDocument(store)).id, ...overrides });
    const saveRevision = (revision, sections) =>
        saveResultChanges(store, { result: { ...result, revision }, sections, glossary: null });
    const readContent = () => readResultContent(store, store.results.get(result.id));
    return { store, result, saveRevision, readContent };
}

it("replaces a Section with its later revision", async () => {
    const { saveRevision, readContent } = await createStoreWithResult();

    await saveRevision(2, [createResultSection({ order: 1, text: "Zweiter" }), createResultSection({ text: "Neu" })]);

    expect((await readContent()).sections.map((section) => section.text)).toEqual(["Neu", "Zweiter"]);
});

it("keeps the glossary when a response says that it is unchanged", async () => {
    const glossary = [{ term: "rent", rendering: "Miete" }];
    const { saveRevision, readContent } = await createStoreWithResult({ glossary });

    await saveRevision(2, [createResultSection({ order: 1 })]);

    expect((await readContent()).glossary).toEqual(glossary);
});

it("ignores a response that is older than the stored revision", async () => {
    const { store, result, saveRevision } = await createStoreWithResult({ revision: 5 });

    await saveRevision(4, []);

    expect(store.results.get(result.id).revision).toBe(5);
});

it("does not bring a deleted Result back through a late response", async () => {
    const { store, result, saveRevision } = await createStoreWithResult();
    await deleteResult(store, result);

    await saveRevision(2, [createResultSection()]);

    expect(store.results.getAll()).toEqual([]);
});

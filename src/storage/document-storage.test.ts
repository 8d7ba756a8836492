import AsyncStorage from "@react-native-async-storage/async-storage";

import { StorageError } from "@/models/errors";
import { deleteDocument, readSections } from "@/storage/document-storage";
import { closeStore } from "@/storage/store";

import { addTestDocument, addTestResult, createTestConnection } from "../../test/factories";

it("numbers a new Document's Sections in order", async () => {
    const { store } = await createTestConnection();
    const sections = ["First", "Second"].map((text) => ({ kind: "paragraph", text, page: 1 }));

    const { id } = await addTestDocument(store, { sections });

    expect(await readSections(store, id)).toMatchObject([
        { order: 0, text: "First" },
        { order: 1, text: "Second" },
    ]);
});

it("marks a Document without Sections as failed", async () => {
    const { store } = await createTestConnection();

    expect((await addTestDocument(store, { sections: [] })).status).toBe("failed");
});

it("leaves only the picked file when the record cannot be saved", async () => {
    const { store } = await createTestConnection();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));

    await expect(addTestDocument(store)).rejects.toThrow(StorageError);

    expect(store.files.listPaths()).toEqual(["picked-file"]);
});

it("does not report a Document as saved after the session has ended", async () => {
    const { store } = await createTestConnection();
    await closeStore(store);

    await expect(addTestDocument(store)).rejects.toThrow("Store was closed");
});

it("deletes a Document's files and Results with it", async () => {
    const { store } = await createTestConnection();
    const { id } = await addTestDocument(store);
    await addTestResult(store, { documentId: id });

    await deleteDocument(store, id);

    expect([store.files.listPaths(), store.results.getAll()]).toEqual([[], []]);
});

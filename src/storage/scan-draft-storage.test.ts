import { adoptScanDraft, getScanPagePath, readScanDraft, updateScanDraft } from "@/storage/scan-draft-storage";
import { eraseStore, openStore } from "@/storage/store";

import { createMemoryFileStore } from "../../test/memory-file-store";

async function openStores() {
    const files = createMemoryFileStore();
    return { files, store: await openStore("user", files), guestStore: await openStore("guest", files) };
}

async function addPage(store, id) {
    await store.files.writeText(getScanPagePath(store, id), id);
    await updateScanDraft(store, ({ pages }) => ({ pages: [...pages, { id }] }));
}

async function readPageIds(store) {
    return (await readScanDraft(store)).pages.map((page) => page.id);
}

it("keeps both of two concurrent changes", async () => {
    const { store } = await openStores();

    await Promise.all([addPage(store, "a"), addPage(store, "b")]);

    expect(await readPageIds(store)).toEqual(["a", "b"]);
});

it("moves a guest's draft into the account", async () => {
    const { store, guestStore } = await openStores();
    await addPage(guestStore, "a");

    await adoptScanDraft(store, guestStore);

    expect(await store.files.readText(getScanPagePath(store, "a"))).toBe("a");
    expect(await readPageIds(guestStore)).toEqual([]);
});

it("keeps the account's own draft at sign-in", async () => {
    const { store, guestStore } = await openStores();
    await Promise.all([addPage(store, "a"), addPage(guestStore, "b")]);

    await adoptScanDraft(store, guestStore);

    expect(await readPageIds(store)).toEqual(["a"]);
});

it("writes nothing into an erased store", async () => {
    const { files, store } = await openStores();
    await addPage(store, "a");
    await eraseStore(store);

    await updateScanDraft(store, () => ({ capture: null }));

    expect(files.listPaths()).toEqual([]);
});

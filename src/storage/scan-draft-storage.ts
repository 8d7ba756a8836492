import { Mutex } from "async-mutex";

import type { ScanDraft } from "@/models/scan-draft";
import type { Store } from "@/storage/store";

const writeLock = new Mutex();

function getDraftDirectory(store: Store): string {
    return `${store.directory}/scan-draft`;
}

function getDraftPath(store: Store): string {
    return `${getDraftDirectory(store)}/draft.json`;
}

/** Returns the path of the JPEG of the page `pageId`. */
export function getScanPagePath(store: Store, pageId: string): string {
    return `${getDraftDirectory(store)}/${pageId}.jpg`;
}

/** Reads the unfinished scan of `store`, which has no pages if there is none. */
export async function readScanDraft(store: Store): Promise<ScanDraft> {
    const path = getDraftPath(store);
    if (!(await store.files.exists(path))) {
        return { pages: [], capture: null };
    }
    return JSON.parse(await store.files.readText(path)) as ScanDraft;
}

/** Merges the fields that `getChanges` returns into the draft, then deletes the JPEGs of the pages that left it. */
export function updateScanDraft(store: Store, getChanges: (draft: ScanDraft) => Partial<ScanDraft>): Promise<void> {
    return writeLock.runExclusive(async () => {
        if (store.isClosed) {
            return;
        }
        const previousDraft = await readScanDraft(store);
        const draft = { ...previousDraft, ...getChanges(previousDraft) };
        await store.files.writeText(getDraftPath(store), JSON.stringify(draft));
        const removedPages = previousDraft.pages.filter(({ id }) => !draft.pages.some((page) => page.id === id));
        await Promise.all(removedPages.map(({ id }) => store.files.remove(getScanPagePath(store, id))));
    });
}

/** Deletes the draft and its JPEGs. */
export function removeScanDraft(store: Store): Promise<void> {
    return writeLock.runExclusive(() => store.files.remove(getDraftDirectory(store)));
}

/** Moves the guest's unfinished scan into `store`, unless that has pages of its own. */
export async function adoptScanDraft(store: Store, guestStore: Store): Promise<void> {
    if ((await readScanDraft(guestStore)).pages.length === 0 || (await readScanDraft(store)).pages.length > 0) {
        return;
    }
    await removeScanDraft(store);
    await store.files.move(getDraftDirectory(guestStore), getDraftDirectory(store));
}

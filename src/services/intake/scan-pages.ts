import { randomUUID } from "expo-crypto";

import { StorageError } from "@/models/errors";
import { MAX_SCAN_PAGES, type ScanPage } from "@/models/scan-draft";
import type { IntakeServices } from "@/services/intake/intake-services";
import { getScanPagePath, readScanDraft, updateScanDraft } from "@/storage/scan-draft-storage";
import type { Store } from "@/storage/store";

export interface ScanContext {
    services: Pick<IntakeServices, "camera" | "filePicker" | "imageConverter">;
    store: Store;
    /** Called after each page has been saved in the draft. */
    onPageSaved(pageId: string): Promise<void>;
}

/** The photos that did not become pages. */
export interface SkippedPhotos {
    unreadableCount: number;
    excessCount: number;
}

/** The camera or the photo picker did not open, or did not deliver. */
export class CaptureError extends Error {}

const QUARTER_TURN_DEGREES = 90;

async function savePage(
    { services, store, onPageSaved }: ScanContext,
    sourceUri: string,
    { replacedPageId, rotationDegrees }: { replacedPageId: string | null; rotationDegrees?: number },
): Promise<void> {
    const { uri, width, height } = await services.imageConverter.convertToPage(sourceUri, rotationDegrees);
    const id = randomUUID();
    const path = getScanPagePath(store, id);
    await store.files.importFile(uri, path).finally(() => services.filePicker.releaseFile(uri));
    const newPage: ScanPage = { id, width, height, sizeBytes: (await store.files.open(path)).sizeBytes };
    await updateScanDraft(store, ({ pages }) => ({
        pages: replacedPageId
            ? pages.map((page) => (page.id === replacedPageId ? newPage : page))
            : [...pages, newPage],
    }));
    await onPageSaved(id);
}

async function savePhotos(context: ScanContext, uris: string[], replacedPageId: string | null): Promise<SkippedPhotos> {
    const { pages } = await readScanDraft(context.store);
    // Not every Android photo picker enforces its selection limit.
    const acceptedUris = uris.slice(0, replacedPageId ? 1 : MAX_SCAN_PAGES - pages.length);
    let unreadableCount = 0;
    for (const uri of acceptedUris) {
        try {
            await savePage(context, uri, { replacedPageId });
        } catch (error) {
            if (error instanceof StorageError) {
                throw error;
            }
            console.warn("Photo could not be decoded", error);
            unreadableCount++;
        }
    }
    return { unreadableCount, excessCount: uris.length - acceptedUris.length };
}

/** Appends the photos that `getPhotos` returns to the draft, or puts the first in place of `replacedPageId`. */
export async function capturePages(
    context: ScanContext,
    getPhotos: () => Promise<string[]>,
    replacedPageId: string | null,
): Promise<SkippedPhotos> {
    const { services, store } = context;
    await updateScanDraft(store, () => ({ capture: { replacedPageId } }));
    let uris: string[] = [];
    try {
        uris = await getPhotos().catch((error: unknown) => {
            throw new CaptureError("The camera or the photo picker failed", { cause: error });
        });
        return await savePhotos(context, uris, replacedPageId);
    } finally {
        await Promise.all(uris.map((uri) => services.filePicker.releaseFile(uri)));
        await updateScanDraft(store, () => ({ capture: null }));
    }
}

/** Completes a capture during which the system ended the app. Resolves to null if there was none. */
export async function resumeCapture(context: ScanContext): Promise<SkippedPhotos | null> {
    const { capture } = await readScanDraft(context.store);
    return capture && capturePages(context, () => context.services.camera.getPendingPhotos(), capture.replacedPageId);
}

/** Turns the page `pageId` a quarter clockwise. */
export async function rotatePage(context: ScanContext, pageId: string): Promise<void> {
    const uri = await context.store.files.getUri(getScanPagePath(context.store, pageId));
    await savePage(context, uri, { replacedPageId: pageId, rotationDegrees: QUARTER_TURN_DEGREES });
}

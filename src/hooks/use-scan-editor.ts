import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOverlays } from "@/context/overlay-context";
import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import { useErrorReporter } from "@/hooks/use-error-reporter";
import { useOnMount } from "@/hooks/use-on-mount";
import { useReloadScanDraft } from "@/hooks/use-scan-draft";
import { MAX_SCAN_PAGES, movePage, type ScanPage } from "@/models/scan-draft";
import {
    CaptureError,
    capturePages,
    resumeCapture,
    rotatePage,
    type ScanContext,
    type SkippedPhotos,
} from "@/services/intake/scan-pages";
import { removeScanDraft, updateScanDraft } from "@/storage/scan-draft-storage";

export interface ScanEditor {
    /** The selected page, or the last if none is; -1 without pages. */
    selectedIndex: number;
    isBusy: boolean;
    isCameraDenied: boolean;
    dismissCameraDenial(): void;
    selectPage(pageId: string): void;
    takePhoto(replacedPageId?: string): void;
    pickPhotos(): void;
    rotatePage(pageId: string): void;
    movePage(pageId: string, offset: number): void;
    deletePage(pageId: string): void;
    discardScan(): void;
}

type Edit = () => Promise<SkippedPhotos | null | void>;

/** Runs edits of the draft, shows their failures and reloads it after each. */
function useDraftEdits(): { isBusy: boolean; runEdit(edit: Edit): void } {
    const { t } = useTranslation();
    const { showToast } = useOverlays();
    const reportError = useErrorReporter();
    const { isPending, mutate } = useMutation({
        mutationFn: (edit: Edit) => edit(),
        onSuccess(skipped) {
            if (skipped?.unreadableCount) {
                showToast(t("scan.unreadablePhotos", { count: skipped.unreadableCount }), "error");
            } else if (skipped?.excessCount) {
                showToast(t("scan.excessPhotos", { count: skipped.excessCount, maxPages: MAX_SCAN_PAGES }), "error");
            }
        },
        onError: (error) =>
            error instanceof CaptureError ? showToast(t("scan.cameraFailed"), "error") : reportError(error),
        onSettled: useReloadScanDraft(),
    });
    return { isBusy: isPending, runEdit: mutate };
}

/** Edits the draft that holds `pages`, starting with any capture that the system interrupted. */
export function useScanEditor(pages: ScanPage[]): ScanEditor {
    const services = useServices();
    const { store } = useSession();
    const reloadDraft = useReloadScanDraft();
    const { isBusy, runEdit } = useDraftEdits();
    const [selectedPageId, selectPage] = useState<string | undefined>();
    const [isCameraDenied, setIsCameraDenied] = useState(false);
    const { camera } = services;
    const foundIndex = pages.findIndex((page) => page.id === selectedPageId);
    const selectedIndex = foundIndex >= 0 ? foundIndex : pages.length - 1;
    const context: ScanContext = {
        services,
        store,
        onPageSaved: (pageId) => reloadDraft().then(() => selectPage(pageId)),
    };

    useOnMount(() => runEdit(() => resumeCapture(context)));

    async function takePhoto(replacedPageId: string | null): Promise<SkippedPhotos | null> {
        const isGranted = await camera.requestPermission();
        setIsCameraDenied(!isGranted);
        return isGranted ? capturePages(context, () => camera.takePhoto(), replacedPageId) : null;
    }

    function editPages(getPages: (currentPages: ScanPage[]) => ScanPage[]): void {
        runEdit(() => updateScanDraft(store, (draft) => ({ pages: getPages(draft.pages) })));
    }

    return {
        selectedIndex,
        isBusy,
        isCameraDenied,
        dismissCameraDenial: () => setIsCameraDenied(false),
        selectPage,
        takePhoto: (replacedPageId) => runEdit(() => takePhoto(replacedPageId ?? null)),
        pickPhotos() {
            setIsCameraDenied(false);
            runEdit(() => capturePages(context, () => camera.pickPhotos(MAX_SCAN_PAGES - pages.length), null));
        },
        rotatePage: (pageId) => runEdit(() => rotatePage(context, pageId)),
        movePage(pageId, offset) {
            selectPage(pageId);
            editPages((currentPages) => movePage(currentPages, pageId, offset));
        },
        deletePage(pageId) {
            selectPage(pages[selectedIndex + 1]?.id);
            editPages((currentPages) => currentPages.filter((page) => page.id !== pageId));
        },
        discardScan: () => runEdit(() => removeScanDraft(store)),
    };
}

import { router } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useOverlayState } from "@/context/overlay-context";
import { useSession } from "@/context/session-context";
import { useOnMount } from "@/hooks/use-on-mount";
import { openAddScreen } from "@/hooks/use-pick-file";
import type { PickedFile } from "@/models/picked-file";
import { getIncomingFile, setIncomingFile, subscribeToIncomingFile } from "@/storage/picked-file-storage";
import { readScanDraft } from "@/storage/scan-draft-storage";
import type { Store } from "@/storage/store";

async function resumeInterruptedScan(store: Store): Promise<void> {
    if ((await readScanDraft(store)).capture) {
        router.navigate("/scan");
    }
}

/** Returns the file from another app that is waiting to be added. */
export function useIncomingFile(): PickedFile | null {
    return useSyncExternalStore(subscribeToIncomingFile, getIncomingFile);
}

/** Opens Add for a file from another app, and Scan if the system ended the app while the camera was open. */
export function usePendingIntake(): void {
    const { store } = useSession();
    const { sheet } = useOverlayState();
    const incomingFile = useIncomingFile();

    useOnMount(() => {
        if (!incomingFile) {
            resumeInterruptedScan(store).catch((error: unknown) => console.warn("Scan draft is unreadable", error));
        }
    });

    useEffect(() => {
        if (incomingFile) {
            setIncomingFile(null);
            sheet?.dismiss();
            openAddScreen([incomingFile]);
        }
    }, [incomingFile, sheet]);
}

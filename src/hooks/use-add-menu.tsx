import { router } from "expo-router";

import { AddSheet } from "@/components/add/AddSheet";
import { useOverlays } from "@/context/overlay-context";
import { usePickFile } from "@/hooks/use-pick-file";

/** Returns a function that opens the sheet with the choices File and Scan. */
export function useAddMenu(): () => void {
    const { openSheet } = useOverlays();
    const pickFile = usePickFile();
    return () =>
        void openSheet((close) => (
            <AddSheet onPickFile={pickFile} onScan={() => router.push("/scan")} onClose={() => close(null)} />
        ));
}

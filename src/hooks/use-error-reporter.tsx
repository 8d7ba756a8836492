import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { useOverlays } from "@/context/overlay-context";
import { ApiError } from "@/models/errors";
import { getErrorMessage } from "@/utils/error-message";

/** Returns a function that shows an error to the user: the upgrade sheet for a 402, otherwise a toast. */
export function useErrorReporter(): (error: unknown) => void {
    const { openSheet, showToast } = useOverlays();
    return (error) => {
        if (error instanceof ApiError && error.status === 402) {
            const reason = error.code === "quota_exceeded" ? "quota" : "export";
            void openSheet(() => <UpgradeSheet reason={reason} />);
        } else if (!(error instanceof ApiError && error.status === 401)) {
            showToast(getErrorMessage(error), "error");
        }
    };
}

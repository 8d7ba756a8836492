import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/services-context";
import { useSession } from "@/context/session-context";
import { useMaxFileSizeBytes } from "@/hooks/use-account";
import { useRequestSync } from "@/hooks/use-sync";
import type { DocumentRecord } from "@/models/document";
import type { IntakeJob, IntakeProgress } from "@/services/intake/intake-job";
import { playCompletionHaptic } from "@/utils/haptics";
import { getFailureReason, getPasswordState } from "@/utils/intake-failure";

type RunJob = (job: IntakeJob) => Promise<DocumentRecord>;

export interface IntakeJobState {
    isRunning: boolean;
    progress: IntakeProgress;
    error: Error | null;
    document: DocumentRecord | undefined;
    /** `onSaved` is not called if the caller has unmounted. */
    start(run: RunJob, onSaved?: (document: DocumentRecord) => void): void;
    /** Aborts a running job and forgets its outcome. */
    reset(): void;
}

const INITIAL_PROGRESS: IntakeProgress = { stage: "loading", fraction: 0 };

/** Runs one import or scan at a time, and aborts it when the caller unmounts. */
export function useIntakeJob(): IntakeJobState {
    const services = useServices();
    const { store } = useSession();
    const maxSizeBytes = useMaxFileSizeBytes();
    const requestSync = useRequestSync();
    const [progress, setProgress] = useState<IntakeProgress>(INITIAL_PROGRESS);
    const controllerRef = useRef<AbortController>(null);
    const mutation = useMutation({
        mutationFn({ run, signal }: { run: RunJob; signal: AbortSignal }) {
            setProgress(INITIAL_PROGRESS);
            return run({ services, store, maxSizeBytes, signal, onProgress: setProgress });
        },
        onSuccess(document) {
            requestSync();
            if (document.status === "ready") {
                playCompletionHaptic();
            }
        },
        onError(error, { signal }) {
            if (!signal.aborted && !getPasswordState(error) && getFailureReason(error) === "internal_error") {
                console.warn("Intake job failed", error);
            }
        },
    });
    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        isRunning: mutation.isPending,
        progress,
        error: mutation.error,
        document: mutation.data,
        start(run, onSaved) {
            controllerRef.current?.abort();
            controllerRef.current = new AbortController();
            mutation.mutate({ run, signal: controllerRef.current.signal }, { onSuccess: onSaved });
        },
        reset() {
            controllerRef.current?.abort();
            mutation.reset();
        },
    };
}

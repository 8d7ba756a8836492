import { useState } from "react";

import { useIntakeJob, type IntakeJobState } from "@/hooks/use-intake-job";
import { useOnMount } from "@/hooks/use-on-mount";
import type { DocumentRecord } from "@/models/document";
import type { PickedFile } from "@/models/picked-file";
import type { RecognitionScript } from "@/models/recognition-script";
import { importFile } from "@/services/intake/import-file";

/** An import that waits to be told the script of `pageCount` pages; null skips them. */
export interface ScriptRequest {
    pageCount: number;
    respond(script: RecognitionScript | null): void;
}

interface FileImport extends Pick<IntakeJobState, "progress" | "error"> {
    scriptRequest: ScriptRequest | null;
    /** Starts again, with the last password. */
    retry(): void;
    submitPassword(password: string): void;
}

/** Imports `file`, starting when the caller mounts, and calls `onAdded` with the saved Document. */
export function useFileImport(file: PickedFile, onAdded: (document: DocumentRecord) => void): FileImport {
    const { progress, error, isRunning, start } = useIntakeJob();
    const [lastPassword, setLastPassword] = useState<string>();
    const [scriptRequest, setScriptRequest] = useState<ScriptRequest | null>(null);

    function requestScript(pageCount: number): Promise<RecognitionScript | null> {
        return new Promise((resolve) => {
            const respond: ScriptRequest["respond"] = (script) => {
                setScriptRequest(null);
                resolve(script);
            };
            setScriptRequest({ pageCount, respond });
        });
    }

    function startImport(password?: string): void {
        setLastPassword(password);
        start((job) => importFile({ ...job, file, password, requestScript }), onAdded);
    }

    useOnMount(startImport);

    return {
        progress,
        error,
        scriptRequest: isRunning ? scriptRequest : null,
        retry: () => startImport(lastPassword),
        submitPassword: startImport,
    };
}

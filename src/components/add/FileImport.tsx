import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ImagePagesPrompt } from "@/components/add/ImagePagesPrompt";
import { ImportFailure } from "@/components/add/ImportFailure";
import { IntakeProgressView } from "@/components/add/IntakeProgressView";
import { PasswordForm } from "@/components/add/PasswordForm";
import { useFileImport } from "@/hooks/use-file-import";
import type { DocumentRecord } from "@/models/document";
import { getTitleFromFileName, type PickedFile } from "@/models/picked-file";
import { getPasswordState } from "@/utils/intake-failure";
import { goBack } from "@/utils/navigation";

interface FileImportProps {
    file: PickedFile;
    onAdded(document: DocumentRecord): void;
    /** Given when other files are waiting. */
    onSkip?(): void;
}

/** Imports `file` and asks whatever that needs. */
export function FileImport({ file, onAdded, onSkip }: FileImportProps): ReactNode {
    const { t } = useTranslation();
    const { progress, error, scriptRequest, retry, submitPassword } = useFileImport(file, onAdded);
    const passwordState = getPasswordState(error);
    if (passwordState) {
        return <PasswordForm wasRejected={passwordState === "wrong"} onSubmit={submitPassword} />;
    }
    if (error) {
        return <ImportFailure error={error} onRetry={retry} onSkip={onSkip} />;
    }
    if (scriptRequest) {
        return <ImagePagesPrompt request={scriptRequest} />;
    }
    const title = getTitleFromFileName(file.name) ?? t("add.progress.unnamedFile");
    return <IntakeProgressView title={title} progress={progress} onCancel={goBack} />;
}

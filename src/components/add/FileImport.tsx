import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ImagePagesPrompt } from "@/components/add/ImagePagesPrompt";
import { ImportFailure } from "@/components/add/ImportFailure";
import { IntakeProgressView } from "@/components/add/IntakeProgressView";
import { PasswordForm } from "@/components/add/PasswordForm";
import { useFileImport } from "@/hooks/use-file-import";
import { getTitleFromFileName, type PickedFile } from "@/models/picked-file";
import { getPasswordState } from "@/utils/intake-failure";
import { goBack } from "@/utils/navigation";

/** Imports `file`, asks whatever that needs, and replaces the screen with the new Document. */
export function FileImport({ file }: { file: PickedFile }): ReactNode {
    const { t } = useTranslation();
    const { progress, error, document, scriptRequest, retry, submitPassword } = useFileImport(file);
    const passwordState = getPasswordState(error);
    if (passwordState) {
        return <PasswordForm wasRejected={passwordState === "wrong"} onSubmit={submitPassword} />;
    }
    if (error) {
        return <ImportFailure error={error} onRetry={retry} />;
    }
    if (scriptRequest) {
        return <ImagePagesPrompt request={scriptRequest} />;
    }
    const title = getTitleFromFileName(file.name) ?? t("add.progress.unnamedFile");
    return (
        <>
            <IntakeProgressView title={title} progress={progress} onCancel={goBack} />
            {document && <Redirect href={{ pathname: "/documents/[id]", params: { id: document.id } }} />}
        </>
    );
}

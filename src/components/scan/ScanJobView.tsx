import { useIsFocused } from "@react-navigation/native";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IntakeProgressView } from "@/components/add/IntakeProgressView";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAndroidBack } from "@/hooks/use-android-back";
import type { IntakeJobState } from "@/hooks/use-intake-job";
import { describeFailure } from "@/utils/intake-failure";

/** Shows the recognition of a scan or its failure, and replaces the screen with the new Document. */
export function ScanJobView({ job }: { job: IntakeJobState }): ReactNode {
    const { t } = useTranslation();
    const { progress, error, document, reset } = job;
    const failure = error && describeFailure(error);
    // Returning to the pages while they are being saved would allow a second Document of them.
    const isSaving = !error && progress.stage === "saving";
    const returnToPages = (): void => (isSaving ? undefined : reset());
    useAndroidBack(useIsFocused() ? returnToPages : null);
    return (
        <Screen>
            <ScreenHeader title={t("scan.title")} onBack={returnToPages} />
            {failure ? (
                <EmptyState
                    icon="alert-circle-outline"
                    tone="danger"
                    title={failure.title}
                    message={failure.action === "retry" ? failure.message : t("scan.failedMessage")}
                >
                    <Button label={t("scan.backToPages")} onPress={reset} />
                </EmptyState>
            ) : (
                <IntakeProgressView title={t("scan.progressTitle")} progress={progress} onCancel={reset} />
            )}
            {document && <Redirect href={{ pathname: "/documents/[id]", params: { id: document.id } }} />}
        </Screen>
    );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PasswordForm } from "@/components/add/PasswordForm";
import { OriginalFailure } from "@/components/original/OriginalFailure";
import { PageViewer } from "@/components/original/PageViewer";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useOriginalPage } from "@/hooks/use-original-page";
import type { DocumentRecord } from "@/models/document";
import { getPasswordState } from "@/utils/intake-failure";

/** Shows page `pageNumber` of the original of `document`, asking for its password if it has one. */
export function OriginalPage({ document, pageNumber }: { document: DocumentRecord; pageNumber: number }): ReactNode {
    const { t } = useTranslation();
    const { image, error, retry, submitPassword } = useOriginalPage(document.id, pageNumber);
    const passwordState = getPasswordState(error);
    return (
        <Screen>
            <ScreenHeader
                title={t("original.position", { position: pageNumber, total: document.pageCount })}
                subtitle={document.title}
            />
            {passwordState ? (
                <PasswordForm wasRejected={passwordState === "wrong"} onSubmit={submitPassword} />
            ) : (
                <PageViewer
                    image={image}
                    failure={error && <OriginalFailure error={error} onRetry={retry} />}
                    pageNumber={pageNumber}
                    pageCount={document.pageCount}
                    onChangePage={(page) => router.setParams({ page })}
                />
            )}
        </Screen>
    );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useDeleteDocument } from "@/hooks/use-documents";
import type { DocumentRecord } from "@/models/document";
import { goBack } from "@/utils/navigation";

/** The screen of a Document in which no text was found. */
export function FailedDocument({ document }: { document: DocumentRecord }): ReactNode {
    const { t } = useTranslation();
    const deleteDocument = useDeleteDocument(document);
    return (
        <>
            <ScreenHeader title={document.title} />
            <EmptyState
                icon="eye-off-outline"
                tone="warning"
                title={t("document.noTextTitle")}
                message={t("document.noTextMessage", { title: document.title })}
            >
                <Button icon="scan-outline" label={t("document.tryScan")} onPress={() => router.replace("/scan")} />
                <Button variant="dangerText" label={t("common.delete")} onPress={() => deleteDocument(goBack)} />
            </EmptyState>
        </>
    );
}

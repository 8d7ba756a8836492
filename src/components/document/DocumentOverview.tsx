import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ActionTiles } from "@/components/document/ActionTiles";
import { ResultRow } from "@/components/document/ResultRow";
import { TypeIcon } from "@/components/document/TypeIcon";
import { QuotaNotice } from "@/components/plan/QuotaNotice";
import { AppText } from "@/components/ui/AppText";
import { CardGroup } from "@/components/ui/CardGroup";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { useAiActions } from "@/hooks/use-document-actions";
import { useRenameDocument, useRetryUpload } from "@/hooks/use-documents";
import { useDocumentResults } from "@/hooks/use-results";
import type { DocumentRecord } from "@/models/document";
import { getErrorCodeMessage } from "@/utils/error-message";
import { formatFileSize, formatNumberRanges, joinMetadata } from "@/utils/format";
import { getDetectedLanguageName } from "@/utils/languages";

/** The top of the Document screen: title, metadata, AI actions, notices and past Results. */
export function DocumentOverview({ document }: { document: DocumentRecord }): ReactNode {
    const { t } = useTranslation();
    const { id, title, unreadablePages, uploadErrorCode } = document;
    const results = useDocumentResults(id);
    const actions = useAiActions(id);
    const renameDocument = useRenameDocument(document);
    const retryUpload = useRetryUpload(id);
    const metadata = joinMetadata([
        t("common.pageCount", { count: document.pageCount }),
        getDetectedLanguageName(document.detectedLanguage),
        formatFileSize(document.fileSizeBytes),
    ]);
    return (
        <View className="gap-4 px-4 pt-1 pb-2">
            <View className="flex-row items-center gap-3.5">
                <TypeIcon sourceType={document.sourceType} />
                <Pressable
                    role="button"
                    aria-label={t("document.renameLabel", { title })}
                    onPress={renameDocument}
                    className="min-h-11 flex-1 gap-0.5 active:opacity-60"
                >
                    <AppText variant="subtitle" style={{ textAlign: "left" }}>
                        {title}
                        {"\u00a0"}
                        <Icon name="create-outline" size={17} />
                    </AppText>
                    <AppText variant="meta" color="foregroundSecondary">
                        {metadata}
                    </AppText>
                </Pressable>
            </View>
            <ActionTiles actions={actions} />
            <QuotaNotice document={document} />
            {uploadErrorCode && (
                <Notice
                    tone="warning"
                    message={t("document.uploadFailed", { reason: getErrorCodeMessage(uploadErrorCode) })}
                    action={{ label: t("common.retry"), onPress: () => retryUpload.mutate() }}
                />
            )}
            {unreadablePages.length > 0 && (
                <Notice
                    tone="warning"
                    message={t("document.unreadablePages", {
                        count: unreadablePages.length,
                        pages: formatNumberRanges(unreadablePages),
                    })}
                />
            )}
            {results.length > 0 && (
                <CardGroup label={t("document.results")}>
                    {results.map((result) => (
                        <ResultRow key={result.id} result={result} />
                    ))}
                </CardGroup>
            )}
        </View>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useResultState } from "@/hooks/use-result-polling";
import type { DocumentRecord } from "@/models/document";
import { getResultProgress, isResultActive, type ResultRecord } from "@/models/result";
import { getInlineLanguageName, getLanguageName } from "@/utils/languages";
import { getResultName } from "@/utils/result-labels";

const MAX_BADGE_COUNT = 3;

function UnfinishedStatus({ result }: { result: ResultRecord }): ReactNode {
    const { t } = useTranslation();
    if (useResultState(result) !== "active") {
        return <Badge tone="warning" label={t("library.unfinished", { name: getResultName(result) })} />;
    }
    const fraction = getResultProgress(result);
    const language = getInlineLanguageName(result.targetLanguage);
    const label =
        result.kind === "translation" ? t("library.translating", { language, fraction }) : t("library.summarizing");
    return (
        <View className="flex-1 gap-1.5 pt-1">
            <ProgressBar fraction={fraction} label={label} />
            <AppText variant="badge" color="primary">
                {label}
            </AppText>
        </View>
    );
}

/** What a Library row says about its Document: a problem, running work, or the finished Results. */
export function DocumentStatus({
    document,
    results,
}: {
    document: DocumentRecord;
    results: ResultRecord[];
}): ReactNode {
    const { t } = useTranslation();
    const [newestResult] = results;
    const unfinishedResult =
        results.find(isResultActive) ?? (newestResult?.status === "failed" ? newestResult : undefined);
    if (document.status === "failed") {
        return <Badge tone="danger" label={t("library.noText")} />;
    }
    if (unfinishedResult) {
        return <UnfinishedStatus result={unfinishedResult} />;
    }
    if (document.uploadErrorCode) {
        return <Badge tone="warning" label={t("library.notUploaded")} />;
    }
    const labels = results
        .filter((result) => result.status === "done")
        .map((result) => (result.kind === "summary" ? t("library.summary") : getLanguageName(result.targetLanguage)));
    if (labels.length === 0) {
        return <Badge tone="neutral" label={t("library.ready")} />;
    }
    return [...new Set(labels)]
        .slice(0, MAX_BADGE_COUNT)
        .map((label) => (
            <Badge
                key={label}
                label={label}
                icon={label === t("library.summary") ? "sparkles-outline" : "language-outline"}
            />
        ));
}

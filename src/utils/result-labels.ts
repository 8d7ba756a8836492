import { t } from "i18next";

import type { Result } from "@/models/api";
import { getInlineLanguageName } from "@/utils/languages";

/** Names a Result, such as "German translation" or "Short summary". */
export function getResultName(result: Result): string {
    return result.kind === "translation"
        ? t("result.translationName", { language: getInlineLanguageName(result.targetLanguage) })
        : t(`result.summaryNames.${result.summaryLength ?? "standard"}`);
}

/** Describes how far a queued or running Result has come. */
export function getProgressLabel({ status, kind, completedCount, totalCount }: Result): string {
    const counts = { position: Math.min(completedCount + 1, totalCount), total: totalCount };
    if (status === "queued" && completedCount === 0) {
        return t("result.queued");
    }
    if (kind === "translation") {
        return t("result.translatingProgress", counts);
    }
    return totalCount > 1 ? t("result.summarizingProgress", counts) : t("result.summarizing");
}

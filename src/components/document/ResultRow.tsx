import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/controls/ListRow";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useResultState } from "@/hooks/use-result-polling";
import type { ResultRecord } from "@/models/result";
import { formatRecentDate } from "@/utils/format";
import { getResultName } from "@/utils/result-labels";

/** A past or running Result in a Document's list. */
export function ResultRow({ result }: { result: ResultRecord }): ReactNode {
    const { t } = useTranslation();
    const now = useCurrentDate();
    const state = useResultState(result);
    const unfinishedLabel = t(state === "active" ? "result.inProgress" : "result.unfinished");
    return (
        <ListRow
            icon={result.kind === "translation" ? "language-outline" : "sparkles-outline"}
            label={getResultName(result)}
            value={state === "done" ? formatRecentDate(result.createdAt, now) : unfinishedLabel}
            onPress={() => router.push({ pathname: "/results/[id]", params: { id: result.id } })}
        />
    );
}

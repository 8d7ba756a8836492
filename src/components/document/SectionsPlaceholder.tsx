import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { Notice } from "@/components/ui/Notice";
import { NetworkError } from "@/models/errors";
import { getErrorMessage } from "@/utils/error-message";

/** Stands in for text whose `query` is loading or has failed. */
export function SectionsPlaceholder({ query: { error, refetch } }: { query: UseQueryResult }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="px-5 py-3">
            {error ? (
                <Notice
                    tone="warning"
                    message={error instanceof NetworkError ? t("document.notDownloaded") : getErrorMessage(error)}
                    action={{ label: t("common.retry"), onPress: () => refetch() }}
                />
            ) : (
                <TextSkeleton paragraphCount={3} />
            )}
        </View>
    );
}

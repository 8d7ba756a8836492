import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { RowsSkeleton } from "@/components/skeletons/RowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { useIsOnline } from "@/hooks/use-is-online";
import { useFirstSyncState, useRefresh, useRequestSync } from "@/hooks/use-sync";

/** The Library without Documents. It says so if the account may have some that could not be fetched. */
export function EmptyLibrary(): ReactNode {
    const { t } = useTranslation();
    const syncState = useFirstSyncState();
    const isOnline = useIsOnline();
    const refreshProps = useRefresh();
    const requestSync = useRequestSync();
    if (syncState === "running") {
        return <RowsSkeleton />;
    }
    return (
        <>
            {syncState === "failed" && isOnline && (
                <View className="px-4">
                    <Notice
                        tone="warning"
                        message={t("errors.network")}
                        action={{ label: t("common.retry"), onPress: requestSync }}
                    />
                </View>
            )}
            <EmptyState
                icon="document-text-outline"
                message={t("library.empty")}
                refreshControl={refreshProps.onRefresh && <RefreshControl {...refreshProps} />}
            />
        </>
    );
}

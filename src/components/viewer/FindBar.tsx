import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { SearchField } from "@/components/controls/SearchField";
import { AppText } from "@/components/ui/AppText";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Find } from "@/hooks/use-find";

/** Replaces the screen's header while Find is open. */
export function FindBar({ find }: { find: Find }): ReactNode {
    const { t } = useTranslation();
    const { query, matchCount, activeMatchIndex, setQuery, moveBy } = find;
    const position =
        matchCount > 0
            ? t("viewer.matchPosition", { position: activeMatchIndex + 1, total: matchCount })
            : t("viewer.noMatches");
    const status = query?.trim() ? position : "";
    useAnnouncement(status);
    useAndroidBack(useIsFocused() ? () => setQuery(null) : null);
    return (
        <View className="border-b border-divider">
            <View className="min-h-14 flex-row items-center gap-1 pr-4 pl-1">
                <IconButton icon="close" label={t("common.close")} color="foreground" onPress={() => setQuery(null)} />
                <View className="flex-1">
                    <SearchField
                        label={t("viewer.findPlaceholder")}
                        value={query ?? ""}
                        onChange={setQuery}
                        onSubmit={() => moveBy(1)}
                        autoFocus
                    />
                </View>
            </View>
            <View className="flex-row items-center pr-2 pl-5">
                <AppText role="status" variant="metaStrong" color="foregroundSecondary" className="flex-1">
                    {status}
                </AppText>
                <IconButton
                    icon="chevron-up"
                    label={t("viewer.previousMatch")}
                    isDisabled={matchCount === 0}
                    onPress={() => moveBy(-1)}
                />
                <IconButton
                    icon="chevron-down"
                    label={t("viewer.nextMatch")}
                    isDisabled={matchCount === 0}
                    onPress={() => moveBy(1)}
                />
            </View>
        </View>
    );
}

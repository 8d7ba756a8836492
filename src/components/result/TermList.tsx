import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SearchField } from "@/components/controls/SearchField";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { GlossaryEntry } from "@/models/api";
import { filterByQuery } from "@/utils/text-search";

interface TermListProps {
    glossary: GlossaryEntry[];
    isEditable: boolean;
    onEdit(entry: GlossaryEntry): void;
}

/** A searchable list of terms and their renderings. */
export function TermList({ glossary, isEditable, onEdit }: TermListProps): ReactNode {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const [query, setQuery] = useState("");
    return (
        <>
            <View className="gap-3 px-4 pt-1 pb-2">
                <SearchField label={t("terms.search")} value={query} onChange={setQuery} />
                <AppText variant="meta" color="foregroundSecondary">
                    {t("terms.explanation")}
                </AppText>
            </View>
            <FlashList
                data={filterByQuery(glossary, query, ({ term, rendering }) => `${term} ${rendering}`)}
                keyExtractor={(entry) => entry.term}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                focusable
                contentContainerStyle={{ paddingBottom: bottom + 16 }}
                renderItem={({ item }) => (
                    <Pressable
                        role="button"
                        disabled={!isEditable}
                        onPress={() => onEdit(item)}
                        className="mx-4 flex-row items-center gap-3 border-b border-divider py-3 active:opacity-60"
                    >
                        <View className="flex-1 items-start">
                            <AppText variant="cell" color="foregroundSecondary">
                                {item.term}
                            </AppText>
                            <AppText variant="rowTitle">{item.rendering}</AppText>
                        </View>
                        {isEditable && <Icon name="create-outline" size={18} />}
                    </Pressable>
                )}
                ListEmptyComponent={
                    <AppText color="foregroundSecondary" className="p-8 text-center">
                        {t("terms.noMatch")}
                    </AppText>
                }
            />
        </>
    );
}

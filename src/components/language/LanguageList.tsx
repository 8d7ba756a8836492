import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import { SearchField } from "@/components/controls/SearchField";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { GroupLabel } from "@/components/ui/GroupLabel";
import { Icon } from "@/components/ui/Icon";
import type { LanguageCode } from "@/models/api";
import { listLanguages, type Language } from "@/utils/languages";
import { filterByQuery } from "@/utils/text-search";

export interface LanguageListProps {
    selectedCode: LanguageCode | null;
    /** Listed first. */
    suggestedCodes: LanguageCode[];
    onSelect(code: LanguageCode): void;
    /** Scrolls with the list, and is hidden during a search. */
    header?: ReactNode;
    /** Returns a remark to show at the end of a language's row. */
    getNote?(code: LanguageCode): string | null;
}

interface LanguageRowProps {
    language: Language;
    isSelected: boolean;
    note?: string | null;
    onPress(): void;
}

function LanguageRow({ language, isSelected, note, onPress }: LanguageRowProps): ReactNode {
    const { name, nativeName } = language;
    return (
        <Pressable
            role="radio"
            aria-label={name}
            accessibilityHint={note ?? undefined}
            aria-checked={isSelected}
            onPress={onPress}
            className="mx-4 min-h-13 flex-row items-center gap-2 border-b border-divider py-2 active:opacity-60"
        >
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <AppText variant={isSelected ? "button" : "message"} color={isSelected ? "primary" : "foreground"}>
                    {name}
                </AppText>
                {nativeName.toLowerCase() !== name.toLowerCase() && (
                    <AppText variant="cell" color="foregroundSecondary">
                        {nativeName}
                    </AppText>
                )}
            </View>
            {note ? <Badge tone="neutral" label={note} /> : null}
            {isSelected && <Icon name="checkmark" color="primary" />}
        </Pressable>
    );
}

/** All target languages, searchable by their interface, English and native names. */
export function LanguageList({
    selectedCode,
    suggestedCodes,
    onSelect,
    header,
    getNote,
}: LanguageListProps): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState("");
    const languages = listLanguages();
    const suggestions = [...new Set(suggestedCodes)].flatMap((code) =>
        languages.filter((language) => language.code === code),
    );
    const groups =
        suggestions.length > 0
            ? [t("languages.suggested"), ...suggestions, t("languages.all"), ...languages]
            : languages;
    const matches = filterByQuery(
        languages,
        query,
        ({ name, englishName, nativeName }) => `${name} ${englishName} ${nativeName}`,
    );
    return (
        <View className="flex-1">
            <View className="px-4 pb-1">
                <SearchField label={t("languages.search")} value={query} onChange={setQuery} />
            </View>
            <FlashList<Language | string>
                key={query}
                data={query.trim() === "" ? groups : matches}
                getItemType={(item) => typeof item}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                renderItem={({ item }) =>
                    typeof item === "string" ? (
                        <View className="px-4 pt-5 pb-1">
                            <GroupLabel>{item}</GroupLabel>
                        </View>
                    ) : (
                        <LanguageRow
                            language={item}
                            note={getNote?.(item.code)}
                            isSelected={item.code === selectedCode}
                            onPress={() => {
                                Keyboard.dismiss();
                                onSelect(item.code);
                            }}
                        />
                    )
                }
                ListHeaderComponent={query === "" ? <>{header}</> : null}
                ListEmptyComponent={
                    <AppText color="foregroundSecondary" className="p-8 text-center">
                        {t("languages.noMatch", { query })}
                    </AppText>
                }
            />
        </View>
    );
}

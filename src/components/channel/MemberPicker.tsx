import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useState, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { MemberRow } from "@/components/channel/MemberRow";
import { RowDivider } from "@/components/ui/RowDivider";
import { SearchField } from "@/components/controls/SearchField";
import { AppText } from "@/components/ui/AppText";
import { GroupLabel } from "@/components/ui/GroupLabel";
import { useOverlays } from "@/context/overlay-context";
import { useMemberCandidates } from "@/hooks/use-channels";
import { MAX_MEMBER_COUNT, MIN_MEMBER_COUNT } from "@/models/channel";
import type { DocumentRecord } from "@/models/document";
import { filterByQuery } from "@/utils/text-search";

interface MemberPickerProps extends PropsWithChildren {
    selectedIds: string[];
    onChange(selectedIds: string[]): void;
    listRef?: Ref<FlashListRef<DocumentRecord>>;
}

/** A searchable list of the Library in which to tick a Channel's members, with `children` as fields above it. */
export function MemberPicker({ selectedIds, onChange, listRef, children }: MemberPickerProps): ReactNode {
    const { t } = useTranslation();
    const { showToast } = useOverlays();
    const candidates = useMemberCandidates();
    const [query, setQuery] = useState("");
    // The members at opening come first; later ticks move no row.
    const [initialIds] = useState(selectedIds);
    const sortedCandidates = [
        ...candidates.filter(({ id }) => initialIds.includes(id)),
        ...candidates.filter(({ id }) => !initialIds.includes(id)),
    ];
    const range = { minimum: MIN_MEMBER_COUNT, maximum: MAX_MEMBER_COUNT };

    function toggleMember(id: string): void {
        Keyboard.dismiss();
        if (selectedIds.includes(id)) {
            onChange(selectedIds.filter((selectedId) => selectedId !== id));
        } else if (selectedIds.length < MAX_MEMBER_COUNT) {
            onChange([...selectedIds, id]);
        } else {
            showToast(t("channels.form.tooMany", range), "error");
        }
    }

    const header = (
        <View className="gap-5 px-4 pt-2 pb-2">
            {children}
            <View className="gap-2">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <GroupLabel>{t("channels.members")}</GroupLabel>
                    <AppText variant="meta" color="foregroundSecondary">
                        {t("channels.form.range", range)}
                    </AppText>
                </View>
                <SearchField label={t("channels.form.search")} value={query} onChange={setQuery} />
            </View>
        </View>
    );
    const emptyMessage = (
        <AppText color="foregroundSecondary" className="p-8 text-center">
            {candidates.length > 0 ? t("channels.form.noMatch", { query }) : t("channels.tooFewDocuments", range)}
        </AppText>
    );
    return (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <FlashList
                ref={listRef}
                data={filterByQuery(sortedCandidates, query, (document) => document.title)}
                keyExtractor={(document) => document.id}
                renderItem={({ item }) => (
                    <MemberRow
                        document={item}
                        isSelected={selectedIds.includes(item.id)}
                        onPress={() => toggleMember(item.id)}
                    />
                )}
                ItemSeparatorComponent={RowDivider}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyMessage}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
            />
        </KeyboardAvoidingView>
    );
}

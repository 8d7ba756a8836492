import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { ChipRow } from "@/components/controls/ChipRow";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/controls/FloatingButton";
import { SearchField } from "@/components/controls/SearchField";
import { DocumentRow } from "@/components/library/DocumentRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowDivider } from "@/components/ui/RowDivider";
import { useSession } from "@/context/session-context";
import { useRecords } from "@/hooks/use-records";
import { useRefresh } from "@/hooks/use-sync";
import type { DocumentRecord } from "@/models/document";
import { filterLibrary, groupResultsByDocument, LIBRARY_FILTERS, type LibraryFilter } from "@/models/library";
import type { ResultRecord } from "@/models/result";
import { sortNewestFirst } from "@/utils/sort";

const NO_RESULTS: ResultRecord[] = [];

/** The Library's search box, filter chips and rows. */
export function DocumentList({ documents }: { documents: DocumentRecord[] }): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState("");
    const [filter, setFilter] = useState<LibraryFilter>("all");
    const refreshProps = useRefresh();
    const resultsByDocumentId = groupResultsByDocument(sortNewestFirst(useRecords(useSession().store.results)));
    const matches = filterLibrary(documents, filter, query);

    function showAll(): void {
        setQuery("");
        setFilter("all");
    }

    return (
        <>
            <View className="px-4 pb-1">
                <SearchField label={t("library.search")} value={query} onChange={setQuery} />
            </View>
            <ChipRow<LibraryFilter>
                label={t("library.filterLabel")}
                options={LIBRARY_FILTERS.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            {matches.length === 0 ? (
                <EmptyState icon="search-outline" message={t("library.noMatch")}>
                    <Button variant="text" label={t("library.showAll")} onPress={showAll} />
                </EmptyState>
            ) : (
                <FlashList
                    {...refreshProps}
                    data={matches}
                    keyExtractor={(document) => document.id}
                    renderItem={({ item }) => (
                        <DocumentRow document={item} results={resultsByDocumentId.get(item.id) ?? NO_RESULTS} />
                    )}
                    ItemSeparatorComponent={RowDivider}
                    // Otherwise a new Document would be inserted above the visible area.
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
                />
            )}
        </>
    );
}

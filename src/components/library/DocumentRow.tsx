import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { SwipeToDelete } from "@/components/controls/SwipeToDelete";
import { TypeIcon } from "@/components/document/TypeIcon";
import { DocumentStatus } from "@/components/library/DocumentStatus";
import { AppText } from "@/components/ui/AppText";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useDialogs } from "@/hooks/use-dialogs";
import { useDeleteDocument, useRenameDocument } from "@/hooks/use-documents";
import type { DocumentRecord } from "@/models/document";
import type { ResultRecord } from "@/models/result";
import { formatRecentDate, joinMetadata } from "@/utils/format";
import { getDetectedLanguageName } from "@/utils/languages";

/** A Library row. A swipe, its menu and a screen reader's actions each lead to Delete. */
export function DocumentRow({ document, results }: { document: DocumentRecord; results: ResultRecord[] }): ReactNode {
    const { t } = useTranslation();
    const now = useCurrentDate();
    const { showMenu } = useDialogs();
    const renameDocument = useRenameDocument(document);
    const deleteDocument = useDeleteDocument(document);
    const metadata = joinMetadata([
        t("common.pageCount", { count: document.pageCount }),
        getDetectedLanguageName(document.detectedLanguage),
        formatRecentDate(document.createdAt, now),
    ]);

    function openMenu(): void {
        showMenu({
            title: document.title,
            items: [
                { icon: "create-outline", label: t("document.rename"), onPress: renameDocument },
                { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: deleteDocument },
            ],
        });
    }

    return (
        <SwipeToDelete onDelete={deleteDocument}>
            {(isSwiping) => (
                <View className="flex-row items-center bg-canvas pr-1">
                    <Pressable
                        role="button"
                        disabled={isSwiping}
                        onPress={() => router.push({ pathname: "/documents/[id]", params: { id: document.id } })}
                        onLongPress={openMenu}
                        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
                        onAccessibilityAction={() => deleteDocument()}
                        className="flex-1 flex-row items-center gap-3 py-3.5 pl-4 active:opacity-60"
                    >
                        <TypeIcon sourceType={document.sourceType} />
                        <View className="flex-1 gap-0.5">
                            <AppText variant="rowTitle" numberOfLines={2} style={{ textAlign: "left" }}>
                                {document.title}
                            </AppText>
                            <AppText variant="meta" color="foregroundSecondary">
                                {metadata}
                            </AppText>
                            <View className="flex-row flex-wrap gap-1.5 pt-1">
                                <DocumentStatus document={document} results={results} />
                            </View>
                        </View>
                    </Pressable>
                    <IconButton icon="ellipsis-horizontal" size={20} label={t("common.more")} onPress={openMenu} />
                </View>
            )}
        </SwipeToDelete>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { TypeIcon } from "@/components/document/TypeIcon";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useCurrentDate } from "@/hooks/use-current-date";
import type { DocumentRecord } from "@/models/document";
import { formatRecentDate, joinMetadata } from "@/utils/format";
import { getDetectedLanguageName } from "@/utils/languages";

interface MemberRowProps {
    document: DocumentRecord;
    /** Makes the row a checkbox. */
    isSelected?: boolean;
    onPress(): void;
}

/** A Document as a Channel's member, or as a candidate for one. */
export function MemberRow({ document, isSelected, onPress }: MemberRowProps): ReactNode {
    const { t } = useTranslation();
    const now = useCurrentDate();
    const { title, sourceType, pageCount, detectedLanguage, createdAt } = document;
    const isCheckbox = isSelected !== undefined;
    const metadata = joinMetadata([
        t("common.pageCount", { count: pageCount }),
        getDetectedLanguageName(detectedLanguage),
        formatRecentDate(createdAt, now),
    ]);
    return (
        <Pressable
            role={isCheckbox ? "checkbox" : "button"}
            aria-label={joinMetadata([title, metadata])}
            aria-checked={isSelected}
            onPress={() => onPress()}
            className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surface"
        >
            <TypeIcon sourceType={sourceType} />
            <View className="flex-1 gap-0.5">
                <AppText variant="rowTitle" numberOfLines={2} style={{ textAlign: "left" }}>
                    {title}
                </AppText>
                <AppText variant="meta" color="foregroundSecondary">
                    {metadata}
                </AppText>
            </View>
            {isCheckbox ? (
                <Icon
                    name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                    size={26}
                    color={isSelected ? "primary" : "foregroundSecondary"}
                />
            ) : (
                <Icon name="chevron-forward" size={18} />
            )}
        </Pressable>
    );
}

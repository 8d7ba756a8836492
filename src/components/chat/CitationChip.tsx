import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import { formatCitationLocation } from "@/components/chat/citation-label";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useDocument } from "@/hooks/use-documents";
import type { Citation } from "@/models/api";
import { joinMetadata } from "@/utils/format";
import { openPassage } from "@/utils/navigation";

const TARGET_CLASS_NAME = "min-h-11 max-w-full justify-center";
const CHIP_CLASS_NAME = "flex-row items-center gap-1 rounded-chip px-2.5 py-1";
const MAX_FONT_SCALE = 1.4;

/** Names the Document, clause and page of a citation, and opens that passage. */
export function CitationChip({ citation }: { citation: Citation }): ReactNode {
    const { t } = useTranslation();
    const { documentId, sectionOrder, quote, isVerified } = citation;
    const document = useDocument(documentId);
    const location = formatCitationLocation(citation);

    function openCitedPassage(): void {
        Keyboard.dismiss();
        openPassage(documentId, sectionOrder, isVerified ? quote : undefined);
    }

    if (!document) {
        return (
            <View className={TARGET_CLASS_NAME}>
                <View className={`${CHIP_CLASS_NAME} bg-surface`}>
                    <Icon name="trash-outline" size={14} />
                    <AppText variant="metaStrong" color="foregroundSecondary" className="shrink">
                        {joinMetadata([t("chat.citation.deleted"), location])}
                    </AppText>
                </View>
            </View>
        );
    }

    const textProps = {
        variant: "metaStrong",
        color: isVerified ? "primary" : "warning",
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
    } as const;
    return (
        <Pressable
            role="link"
            aria-label={t(isVerified ? "chat.citation.open" : "chat.citation.openUnverified", {
                title: document.title,
                location,
            })}
            onPress={openCitedPassage}
            className={`${TARGET_CLASS_NAME} active:opacity-60`}
        >
            <View className={`${CHIP_CLASS_NAME} ${isVerified ? "bg-primary-container" : "bg-warning-container"}`}>
                {!isVerified && <Icon name="alert-circle-outline" size={14} color="warning" />}
                <AppText {...textProps} className="max-w-40 shrink">
                    {document.title}
                </AppText>
                <AppText {...textProps} className="shrink-0">
                    ·
                </AppText>
                <AppText {...textProps} className="shrink-0">
                    {joinMetadata([location, !isVerified && t("chat.citation.unverified")])}
                </AppText>
            </View>
        </Pressable>
    );
}

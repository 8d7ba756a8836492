import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useMembers } from "@/hooks/use-channels";
import type { DocumentRecord } from "@/models/document";
import type { ChatScope, MessageRecord } from "@/models/message";

/** More partly searched members than this are not listed by title. */
const MAX_NAMED_MEMBER_COUNT = 3;

function Note({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <View className="flex-row gap-1.5">
            <View className="pt-px">
                <Icon name={icon} size={15} />
            </View>
            <AppText variant="meta" color="foregroundSecondary" className="flex-1">
                {text}
            </AppText>
        </View>
    );
}

/** The limits of an answer: members that had nothing, a partial search, and quotes that were not found. */
export function AnswerNotes({ answer, kind }: { answer: MessageRecord; kind: ChatScope["kind"] }): ReactNode {
    const { t } = useTranslation();
    const silentMembers = useMembers(answer.silentDocumentIds);
    const partlySearchedMembers = useMembers(answer.partlySearchedDocumentIds);
    const isPartlySearched = answer.partlySearchedDocumentIds.length > 0;
    // "These documents do not say" already covers members that were all read whole.
    const showsSilentMembers = silentMembers.length > 0 && (!answer.isNotFound || isPartlySearched);
    const unverifiedCitations = answer.statements
        .flatMap(({ citations }) => citations)
        .filter(({ isVerified }) => !isVerified);
    // The chip of a deleted Document carries no mark for the note to explain.
    const hasUnverifiedCitation = useMembers(unverifiedCitations.map(({ documentId }) => documentId)).length > 0;

    function formatTitles(documents: DocumentRecord[]): string {
        return documents.map(({ title }) => t("chat.quotedTitle", { title })).join(t("chat.titleSeparator"));
    }

    function getPartialSearchText(): string {
        if (kind === "document") {
            return t("chat.partlySearchedDocument");
        }
        return partlySearchedMembers.length > 0 && partlySearchedMembers.length <= MAX_NAMED_MEMBER_COUNT
            ? t("chat.partlySearchedMembers", { titles: formatTitles(partlySearchedMembers) })
            : t("chat.partlySearchedChannel");
    }

    return (
        <>
            {showsSilentMembers && (
                <Note
                    icon="remove-circle-outline"
                    text={t("chat.silentMembers", { titles: formatTitles(silentMembers) })}
                />
            )}
            {isPartlySearched && <Note icon="search-outline" text={getPartialSearchText()} />}
            {hasUnverifiedCitation && <Note icon="alert-circle-outline" text={t("chat.unverifiedNote")} />}
        </>
    );
}

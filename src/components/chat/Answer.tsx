import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerNotes } from "@/components/chat/AnswerNotes";
import { formatAnswerAsText } from "@/components/chat/citation-label";
import { CitationChip } from "@/components/chat/CitationChip";
import { TextAction } from "@/components/controls/TextAction";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/context/session-context";
import { useCopyText } from "@/hooks/use-copy-text";
import type { ChatScope, MessageRecord } from "@/models/message";
import { getDirectionStyle, isRightToLeft } from "@/utils/text-direction";

/** A finished answer: its statements with their citations, or the card that says that nothing was found. */
export function Answer({ answer, kind }: { answer: MessageRecord; kind: ChatScope["kind"] }): ReactNode {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const { documents } = useSession().store;
    const getTitle = (documentId: string): string => documents.get(documentId)?.title ?? t("chat.citation.deleted");

    if (answer.isNotFound) {
        return (
            <View className="gap-2 pb-3">
                <Notice message={answer.text} />
                <AnswerNotes answer={answer} kind={kind} />
            </View>
        );
    }
    return (
        <View className="gap-1">
            {answer.statements.map(({ text, citations }, statementIndex) => (
                <View key={statementIndex}>
                    <AppText variant="message" selectable style={getDirectionStyle(text)}>
                        {text}
                    </AppText>
                    <View className={`flex-wrap gap-x-2 ${isRightToLeft(text) ? "flex-row-reverse" : "flex-row"}`}>
                        {citations.map((citation, citationIndex) => (
                            <CitationChip key={citationIndex} citation={citation} />
                        ))}
                    </View>
                </View>
            ))}
            <AnswerNotes answer={answer} kind={kind} />
            <View className="-mt-1.5 flex-row">
                <TextAction
                    icon="copy-outline"
                    color="foregroundSecondary"
                    label={t("common.copy")}
                    spokenLabel={t("chat.copyAnswer")}
                    onPress={() => copyText(formatAnswerAsText(answer.statements, getTitle))}
                />
            </View>
        </View>
    );
}

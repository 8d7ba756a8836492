import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerNotes } from "@/components/chat/AnswerNotes";
import { CitationChip } from "@/components/chat/CitationChip";
import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { useCopyText } from "@/hooks/use-copy-text";
import type { ChatScope, MessageRecord } from "@/models/message";

/** A finished answer: its statements with their citations, or the card that says that nothing was found. */
export function Answer({ answer, kind }: { answer: MessageRecord; kind: ChatScope["kind"] }): ReactNode {
    const { t } = useTranslation();
    const copyText = useCopyText();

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
                    <AppText variant="message" selectable>
                        {text}
                    </AppText>
                    <View className="flex-row flex-wrap gap-x-2">
                        {citations.map((citation, citationIndex) => (
                            <CitationChip key={citationIndex} citation={citation} />
                        ))}
                    </View>
                </View>
            ))}
            <AnswerNotes answer={answer} kind={kind} />
            <View className="-mt-1 -ml-3">
                <IconButton
                    icon="copy-outline"
                    size={18}
                    label={t("chat.copyAnswer")}
                    onPress={() => copyText(answer.text)}
                />
            </View>
        </View>
    );
}

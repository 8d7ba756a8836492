import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Answer } from "@/components/chat/Answer";
import { UnsentQuestionActions } from "@/components/chat/UnsentQuestionActions";
import { TextSkeleton } from "@/components/skeletons/TextSkeleton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import type { Questions } from "@/hooks/use-questions";
import type { ChatScope, Turn } from "@/models/message";
import { getDirectionStyle } from "@/utils/text-direction";

export interface TurnContext {
    kind: ChatScope["kind"];
    questions: Questions;
    canRetry: boolean;
    isConnectionLost: boolean;
}

type TurnRowProps = TurnContext & { turn: Turn };

function Thinking({ kind }: { kind: ChatScope["kind"] }): ReactNode {
    const { t } = useTranslation();
    const label = t(`chat.thinking.${kind}`);
    return (
        <View>
            <View aria-hidden className="flex-row items-center gap-1.5">
                <Icon name="sparkles-outline" size={15} color="primary" />
                <AppText variant="metaStrong" color="primary" className="flex-1">
                    {label}
                </AppText>
            </View>
            <TextSkeleton label={label} />
        </View>
    );
}

function Reply({ turn: { question, answer }, kind, questions, canRetry, isConnectionLost }: TurnRowProps): ReactNode {
    const { t } = useTranslation();
    const retryQuestion = (): void => questions.retryQuestion(question.id);

    if (questions.sendingIds.includes(question.id) && answer?.status !== "sent") {
        return <Thinking kind={kind} />;
    }
    if (!answer) {
        return (
            <UnsentQuestionActions
                question={question}
                canRetry={canRetry}
                onRetry={retryQuestion}
                onDiscard={() => questions.discardQuestion(question.id)}
            />
        );
    }
    if (answer.status === "sent") {
        return <Answer answer={answer} kind={kind} />;
    }
    if (answer.status === "sending" && !isConnectionLost) {
        return <Thinking kind={kind} />;
    }
    return (
        <View className="pb-3">
            {answer.status === "sending" ? (
                <Notice icon="cloud-offline-outline" message={t("chat.waitingForConnection")} />
            ) : (
                <Notice
                    tone="danger"
                    message={t(`errors.ai.${answer.errorCode ?? "internal_error"}`)}
                    action={{ label: t("common.retry"), isDisabled: !canRetry, onPress: retryQuestion }}
                />
            )}
        </View>
    );
}

/** A question and what followed it: an answer, the wait for one, or a failure with Retry. */
export function TurnRow(props: TurnRowProps): ReactNode {
    const { text } = props.turn.question;
    return (
        <View className="gap-4 px-4 pt-2 pb-1">
            <View className="max-w-[85%] self-end rounded-[18px] rounded-br-[5px] bg-primary px-3.5 py-2.5">
                <AppText variant="message" color="onPrimary" selectable style={getDirectionStyle(text)}>
                    {text}
                </AppText>
            </View>
            <Reply {...props} />
        </View>
    );
}

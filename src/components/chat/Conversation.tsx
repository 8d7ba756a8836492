import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TooFewMembersNotice } from "@/components/channel/TooFewMembersNotice";
import { ChatIntro } from "@/components/chat/ChatIntro";
import { Composer } from "@/components/chat/Composer";
import { TurnList } from "@/components/chat/TurnList";
import { QuotaNote } from "@/components/plan/QuotaNote";
import { useAnswerAnnouncement } from "@/hooks/use-answer-announcement";
import { useIsOnline } from "@/hooks/use-is-online";
import { useQuestions } from "@/hooks/use-questions";
import { useThreadPolling } from "@/hooks/use-thread";
import { hasEnoughMembers } from "@/models/channel";
import type { ChatScope, Turn } from "@/models/message";

/**
 * The history above the input, which follows the keyboard.
 * It must be a direct child of `Screen`, because KeyboardAvoidingView takes its frame as relative to the window.
 */
export function Conversation({ scope, turns }: { scope: ChatScope; turns: Turn[] }): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const isOnline = useIsOnline();
    const questions = useQuestions(scope.id);
    const hasPendingAnswer = turns.some(({ answer }) => answer?.status === "sending");
    const { isConnectionLost } = useThreadPolling(scope, hasPendingAnswer);
    useAnswerAnnouncement(turns.at(-1)?.answer ?? null);

    const isTooSmall = scope.kind === "channel" && !hasEnoughMembers(scope.documentIds);
    // One question at a time, so that a follow-up is answered with the turn before it.
    const canAsk = isOnline && !isTooSmall && !hasPendingAnswer && questions.sendingIds.length === 0;

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
            {turns.length === 0 ? (
                <ChatIntro kind={scope.kind} canAsk={canAsk} onAsk={questions.askQuestion} />
            ) : (
                <TurnList
                    turns={turns}
                    kind={scope.kind}
                    questions={questions}
                    canRetry={canAsk}
                    isConnectionLost={isConnectionLost || !isOnline}
                />
            )}
            <View className="gap-2 border-t border-divider px-4 pt-2.5" style={{ paddingBottom: bottom + 10 }}>
                {isTooSmall ? (
                    <TooFewMembersNotice channelId={scope.id} />
                ) : (
                    <>
                        <QuotaNote documentIds={scope.documentIds} />
                        <Composer scope={scope} canAsk={canAsk} onAsk={questions.askQuestion} />
                    </>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}
